export * from './exercise-session';
export * from './names';
