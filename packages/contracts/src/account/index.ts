export * from './device-state';
export * from './join-settings';
export * from './lists';
export * from './merge';
export * from './pages';
export * from './schemas';
