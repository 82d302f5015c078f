export * from './bands';
export * from './calendar';
export * from './came-true';
export * from './insights';
export * from './progress';
export * from './sentences';
