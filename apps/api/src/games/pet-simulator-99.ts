import { DEFAULT_MARGIN_PCT, type FormAxis } from '@evenhand/contracts';
import { bigGames, COLOURS, TIERS } from '../upstream/readers/big-games';
import type { GameDefinition } from './definition';
import { PET_SIMULATOR_NICKNAMES } from './nicknames/pet-simulator-99';

function numberedAxis(name: string, short: string, count: number): FormAxis {
  const id = name.toLowerCase();
  const numbered = Array.from({ length: count }, (_, at) => ({
    id: `${id}${at + 1}`,
    label: `${name} ${at + 1}`,
    short: `${short}${at + 1}`,
    words: [],
  }));
  return {
    id,
    name,
    options: [{ id: `no${id}`, label: `No ${name}`, short: '', words: [] }, ...numbered],
  };
}

export const petSimulator99: GameDefinition = {
  id: 'pet-simulator-99',
  name: 'Pet Simulator 99',
  unit: 'Diamonds',
  marginPct: DEFAULT_MARGIN_PCT,
  tradeSlots: null,
  redeemHint: 'Open the Exclusive Shop, scroll to the end, tap Redeem and paste the code.',
  formAxes: [
    {
      id: 'type',
      name: 'Type',
      options: [
        { id: 'regular', label: 'Regular', short: '', words: ['normal'] },
        { id: 'golden', label: 'Golden', short: 'g', words: ['gold'] },
        { id: 'rainbow', label: 'Rainbow', short: 'rb', words: [] },
      ],
    },
    {
      id: 'shine',
      name: 'Shine',
      options: [
        { id: 'notshiny', label: 'Not Shiny', short: '', words: ['non shiny'] },
        { id: 'shiny', label: 'Shiny', short: 's', words: ['sh'] },
      ],
    },
    numberedAxis('Tier', 't', TIERS),
    numberedAxis('Colour', 'c', COLOURS),
  ],
  shops: [],
  lists: [
    {
      id: 'biggames',
      name: 'BIG Games',
      reader: bigGames,
      urls: ['https://ps99.biggamesapi.io/api/rap'],
      homepage: 'https://www.biggames.io',
      terms:
        'BIG Games offers this feed for non-commercial use, with attribution. Commercial use, ' +
        'which an app with ads is likely to be, needs its written consent.',
      note: 'Recent average sale price (RAP), up to 4 hours behind the game.',
    },
  ],
  nicknames: PET_SIMULATOR_NICKNAMES,
};
