export * from './age';
export * from './change';
export { dayPoint } from './consensus';
export { furtherApart, median } from './exact';
export * from './reconcile';
export * from './schemas';
export * from './vote';
