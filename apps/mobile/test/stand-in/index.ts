export { createStandInBackend } from './backend';
export { GAME, ITEMS, LISTS, OTHER_GAME } from './catalogue';
export { createMemoryDevice } from './device';
export { CODE } from './live-data';
