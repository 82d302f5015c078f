export * from './program-day';
export * from './program-record';
