export * from './deadline';
export * from './draft';
export * from './labels';
export * from './lists';
export * from './phrases';
export * from './status';
export * from './worry';
