export * from './sentences';
export * from './weekly-report';
