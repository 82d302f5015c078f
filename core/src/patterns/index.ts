export * from './patterns';
export * from './sentences';
export * from './track-record';
