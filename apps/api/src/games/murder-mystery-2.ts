import { DEFAULT_MARGIN_PCT, SECOND } from '@evenhand/contracts';
import { mm2values } from '../upstream/readers/mm2values';
import type { GameDefinition } from './definition';
import { MURDER_MYSTERY_NICKNAMES } from './nicknames/murder-mystery-2';
import { termsUnknown } from './terms';

const PAGES = 'ancient unique chroma godly legend rare uncommon common vintage pets misc';

export const murderMystery2: GameDefinition = {
  id: 'murder-mystery-2',
  name: 'Murder Mystery 2',
  unit: null,
  marginPct: DEFAULT_MARGIN_PCT,
  tradeSlots: 4,
  redeemHint: 'In the lobby, open Inventory, paste the code into the code box and tap Redeem.',
  // A chroma is an item of its own, in the game and on its lists.
  formAxes: [],
  shops: [],
  lists: [
    {
      id: 'mm2values',
      name: 'MM2Values',
      reader: mm2values,
      urls: PAGES.split(' ').map((page) => `https://www.mm2values.com/?p=${page}`),
      homepage: 'https://www.mm2values.com',
      terms: termsUnknown('mm2values.com'),
      pauseMs: 2 * SECOND,
    },
  ],
  nicknames: MURDER_MYSTERY_NICKNAMES,
};
