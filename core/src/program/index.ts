export * from './day-content';
export * from './focus';
export * from './lesson';
export * from './plan-day';
export * from './program-record';
export * from './schedule';
export * from './week';
