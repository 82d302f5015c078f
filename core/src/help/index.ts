export * from './regions';
export * from './safety-plan';
