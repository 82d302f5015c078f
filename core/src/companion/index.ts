export * from './chat-message';
export * from './conversation';
export * from './protocol';
