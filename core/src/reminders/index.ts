export * from './notification';
export * from './plan';
