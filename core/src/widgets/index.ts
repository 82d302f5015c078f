export * from './face';
export * from './snapshot';
