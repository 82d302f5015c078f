export * from './categories';
export * from './key-figures';
export * from './score';
export * from './sentences';
