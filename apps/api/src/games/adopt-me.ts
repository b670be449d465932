import { DEFAULT_MARGIN_PCT, SECOND } from '@evenhand/contracts';
import { amvgg } from '../upstream/readers/amvgg';
import { elvebredd } from '../upstream/readers/elvebredd';
import type { GameDefinition } from './definition';
import { ADOPT_ME_NICKNAMES } from './nicknames/adopt-me';
import { termsUnknown } from './terms';

const AMVGG_PAGES = 'pets eggs food gifts houses petwear stickers strollers toys vehicles';

export const adoptMe: GameDefinition = {
  id: 'adopt-me',
  name: 'Adopt Me',
  unit: 'Sharks',
  marginPct: DEFAULT_MARGIN_PCT,
  tradeSlots: 18,
  redeemHint: 'Enter the code at the code kiosk in the Safety Hub on Adoption Island.',
  formAxes: [
    {
      id: 'level',
      name: 'Level',
      options: [
        { id: 'regular', label: 'Regular', short: '', words: ['normal', 'reg'] },
        { id: 'neon', label: 'Neon', short: 'n', words: [] },
        { id: 'mega', label: 'Mega', short: 'm', words: ['mega neon'] },
      ],
    },
    {
      id: 'potion',
      name: 'Potion',
      options: [
        {
          id: 'nopotion',
          label: 'No Potion',
          short: 'np',
          words: ['no pot', 'no pots', 'no potions'],
        },
        { id: 'ride', label: 'Ride', short: 'r', words: ['rideable'] },
        { id: 'fly', label: 'Fly', short: 'f', words: ['flyable'] },
        {
          id: 'flyride',
          label: 'Fly Ride',
          short: 'fr',
          words: ['ride fly', 'fly and ride', 'ride and fly', 'rf'],
        },
      ],
    },
  ],
  shops: [],
  lists: [
    {
      id: 'elvebredd',
      name: 'Elvebredd',
      reader: elvebredd,
      urls: ['https://elvebredd.com/adopt-me-calculator'],
      homepage: 'https://elvebredd.com',
      terms: `${termsUnknown('elvebredd.com')} It often answers servers with 403.`,
    },
    {
      id: 'amvgg',
      name: 'AMVGG',
      reader: amvgg,
      urls: AMVGG_PAGES.split(' ').map((page) => `https://amvgg.com/values/${page}`),
      homepage: 'https://amvgg.com',
      terms: termsUnknown('amvgg.com'),
      pauseMs: 6 * SECOND,
      ownUnit: { startingRatio: 165 },
    },
  ],
  nicknames: ADOPT_ME_NICKNAMES,
};
