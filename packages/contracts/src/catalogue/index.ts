export * from './catalogue';
export * from './decode';
export * from './encode';
export type { ListPrice } from './list-columns';
export { CatalogueWire } from './wire';
