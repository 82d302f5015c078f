export * from './program-day';
export * from './day-content';
export * from './lesson';
export * from './program-record';
