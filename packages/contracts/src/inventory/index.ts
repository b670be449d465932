export * from './csv-export';
export * from './csv-import';
export * from './edits';
export * from './holdings';
export * from './schemas';
export * from './total';
export * from './total-curve';
