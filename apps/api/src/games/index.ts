import { adoptMe } from './adopt-me';
import { bloxFruits } from './blox-fruits';
import type { GameDefinition } from './definition';
import { murderMystery2 } from './murder-mystery-2';
import { petSimulator99 } from './pet-simulator-99';

export const GAME_DEFINITIONS: readonly GameDefinition[] = [
  adoptMe,
  bloxFruits,
  murderMystery2,
  petSimulator99,
];
