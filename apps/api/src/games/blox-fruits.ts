import { DEFAULT_MARGIN_PCT } from '@evenhand/contracts';
import { bloxvalues } from '../upstream/readers/bloxvalues';
import { bloxvaluesStock } from '../upstream/readers/bloxvalues-stock';
import { fandomCodes } from '../upstream/readers/fandom-codes';
import { fruitybloxStock } from '../upstream/readers/fruityblox-stock';
import { gamersberg } from '../upstream/readers/gamersberg';
import { gamersbergStock } from '../upstream/readers/gamersberg-stock';
import type { GameDefinition } from './definition';
import { BLOX_FRUITS_NICKNAMES } from './nicknames/blox-fruits';
import { termsUnknown } from './terms';

const BLOXVALUES = {
  name: 'bloxvalues.net',
  homepage: 'https://bloxvalues.net',
  terms: termsUnknown('bloxvalues.net'),
};
const GAMERSBERG = {
  name: 'Gamersberg',
  homepage: 'https://www.gamersberg.com',
  terms: termsUnknown('gamersberg.com'),
};

const FRUITS = [
  'Rocket Spin Blade Spring Bomb Smoke Spike Flame Ice Sand Dark Eagle Diamond Light Rubber Ghost',
  'Magma Quake Buddha Love Creation Spider Sound Phoenix Portal Lightning Pain Blizzard Gravity',
  'Mammoth T-Rex Dough Shadow Venom Gas Spirit Tiger Yeti Kitsune Control Dragon',
].flatMap((line) => line.split(' '));
const DEALER = { currency: 'Beli', offsetMinutes: 0, sells: FRUITS };

export const bloxFruits: GameDefinition = {
  id: 'blox-fruits',
  name: 'Blox Fruits',
  unit: null,
  marginPct: DEFAULT_MARGIN_PCT,
  tradeSlots: 4,
  redeemHint: 'In the game, open Settings, choose Redeem Codes, paste the code and tap Redeem.',
  formAxes: [
    {
      id: 'kind',
      name: 'Kind',
      options: [
        { id: 'physical', label: 'Physical', short: '', words: ['phys', 'regular'] },
        { id: 'permanent', label: 'Permanent', short: 'perm', words: ['perma'] },
      ],
    },
  ],
  shops: [
    { ...DEALER, id: 'normal', name: 'Normal dealer', rotationMinutes: 240 },
    { ...DEALER, id: 'mirage', name: 'Mirage dealer', rotationMinutes: 120 },
  ],
  lists: [
    {
      ...BLOXVALUES,
      id: 'bloxvalues',
      reader: bloxvalues,
      urls: ['https://bloxvalues.net/wp-json/bloxcalc/v1/items'],
    },
    {
      ...GAMERSBERG,
      id: 'gamersberg',
      reader: gamersberg,
      urls: ['https://www.gamersberg.com/service/api/v1/game/v2/blox-fruits/all/info'],
    },
    {
      id: 'fruityblox-stock',
      name: 'FruityBlox',
      reader: fruitybloxStock,
      urls: ['https://fruityblox.com/stock'],
      homepage: 'https://fruityblox.com',
      terms: termsUnknown('fruityblox.com'),
    },
    {
      ...GAMERSBERG,
      id: 'gamersberg-stock',
      reader: gamersbergStock,
      urls: ['https://www.gamersberg.com/api/blox-fruits/stock'],
    },
    {
      ...BLOXVALUES,
      id: 'bloxvalues-stock',
      reader: bloxvaluesStock,
      urls: ['https://bloxvalues.net/wp-content/uploads/blox-fruits-calculator/stock.json'],
    },
    {
      id: 'fandom-codes',
      name: 'Blox Fruits Wiki',
      reader: fandomCodes,
      urls: [
        'https://blox-fruits.fandom.com/api.php?action=parse&page=Codes&prop=text&format=json',
      ],
      homepage: 'https://blox-fruits.fandom.com/wiki/Codes',
      terms:
        "Fandom's terms reportedly forbid automated access without written permission, so get " +
        "that first. The wiki's text is under CC BY-SA 3.0.",
      note: 'Text under CC BY-SA 3.0: https://creativecommons.org/licenses/by-sa/3.0/',
    },
  ],
  nicknames: BLOX_FRUITS_NICKNAMES,
};
