import type { GameDefinition } from './definition';

export const GAME_DEFINITIONS: readonly GameDefinition[] = [];
