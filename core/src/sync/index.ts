export * from './protocol';
export * from './rows';
