export * from './growth';
export * from './milestone';
