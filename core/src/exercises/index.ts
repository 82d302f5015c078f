export * from './exercise-session';
