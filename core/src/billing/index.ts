export * from './entitlement';
export * from './leeway';
export * from './plans';
export * from './receipt';
