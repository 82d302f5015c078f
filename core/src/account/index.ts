export * from './preferences';
export * from './refusal';
export * from './sign-in';
