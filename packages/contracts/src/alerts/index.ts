export * from './events';
export * from './local-time';
export * from './plan';
export * from './schemas';
