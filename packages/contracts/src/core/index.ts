export * from './errors';
export * from './fold';
export * from './forms';
export * from './game';
export * from './ids';
export * from './item';
export * from './once-for';
export * from './time';
