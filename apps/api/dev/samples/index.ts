import { foldWords } from '@evenhand/contracts';
import type { GameDefinition, ListDefinition } from '../../src/games/definition';
import { generalCodes } from '../../src/upstream/readers/general-codes';
import { generalStock } from '../../src/upstream/readers/general-stock';
import { generalValues } from '../../src/upstream/readers/general-values';
import type { Reader } from '../../src/upstream/rows';
import { midnightManor } from './games/midnight-manor';
import { pocketMeadow } from './games/pocket-meadow';
import { relicTides } from './games/relic-tides';
import type { SampleGame } from './sample-game';

export const SAMPLE_GAMES = [pocketMeadow, relicTides, midnightManor];

export const CODE_LIST = 'Code Watch';
export const STOCK_LIST = 'Stock Spotter';

export const listId = (name: string): string => foldWords(name).replaceAll(' ', '-');

/** A sample game's definition, with its lists on the sample list server at `origin`. */
export function sampleDefinition(game: SampleGame, origin: string): GameDefinition {
  const { listNames, items, codes, ...definition } = game;
  const list = (name: string, reader: Reader, path: string): ListDefinition => ({
    id: listId(name),
    name,
    reader,
    urls: [`${origin}/${game.id}/${path}`],
    homepage: `${origin}/${game.id}/${path}`,
    terms: 'An invented list, served from this computer.',
  });
  return {
    ...definition,
    sample: true,
    lists: [
      ...listNames.map((name, position) => list(name, generalValues, `values/${position}`)),
      ...(codes.length > 0 ? [list(CODE_LIST, generalCodes, 'codes')] : []),
      ...(game.shops.length > 0 ? [list(STOCK_LIST, generalStock, 'stock')] : []),
    ],
  };
}
