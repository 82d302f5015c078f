export * from './score';
export * from './sentences';
