export * from './program-day';
