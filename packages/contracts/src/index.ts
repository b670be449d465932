export * from './alerts';
export * from './catalogue';
export * from './codes';
export * from './core';
export * from './inventory';
export * from './shop';
export * from './values';
