export * from './edits';
export * from './holdings';
export * from './schemas';
