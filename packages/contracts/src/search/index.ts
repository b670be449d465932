export * from './browse';
export { itemInForm, optionsOf } from './form-words';
export { qualifiedName, resolveItem, type Resolution } from './resolve';
export { createSearch, MAX_QUERY_LENGTH, MAX_SEARCH_HITS, type SearchHit } from './search';
