export * from './weekly-email';
