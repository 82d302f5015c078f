export * from './labels';
export * from './status';
export * from './worry';
