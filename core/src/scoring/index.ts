export * from './categories';
export * from './score';
export * from './sentences';
