export * from './device-state';
export * from './lists';
export * from './merge';
export * from './schemas';
