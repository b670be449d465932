import { GAME_DEFINITIONS } from '../../src/games';

/** A Next.js page whose data is split across tags at arbitrary places, after a menu. */
export function nextPage(props) {
  const menu = { items: ['Home', 'Values', 'Trades', 'Help'].map((name, id) => ({ id, name })) };
  const data = `3:${JSON.stringify(menu)}\n7:${JSON.stringify(['$', 'div', null, props])}\n`;
  const tags = data
    .match(/[^]{1,97}/g)
    .map((chunk) => `<script>self.__next_f.push(${JSON.stringify([1, chunk])})</script>`);
  return `<!DOCTYPE html><html><body>${tags.join('')}</body></html>`;
}

export function mm2Block({ id, name, value, demand = 3 }) {
  const heading = name.startsWith('Chroma')
    ? `<b><div class="rainbow">${name}</div> Value: ${value}</b>`
    : `<b>${name}</b><br> Value: ${value}`;
  return `<div class=stackable><img src='img/${id}.png'>${heading}<br>Range: N/A <br>Demand: ${demand} - Rarity: 2<hr>
    <input type=button onclick="stackValue(i${id}.value,'${parseFloat(value)}','${id}');"></div>`;
}

export const eventStream = (records) =>
  [...records.map((record) => JSON.stringify(record)), '[END]']
    .map((data) => `data: ${data}\n\n`)
    .join('');

const toy = { type: 'toys', rarity: 'rare', value: 0.5 };
const otterPrices = ['rvalue', 'nvalue', 'mvalue'].flatMap((level, tens) =>
  ['nopotion', 'ride', 'fly', 'fly&ride'].map((potion, ones) => [
    `${level} - ${potion}`,
    10 * (tens + 1) + ones,
  ]),
);
export const ELVEBREDD_RECORDS = [
  {
    id: 0,
    name: 'Moss Otter',
    type: 'pets',
    rarity: 'ultra rare',
    image: '/images/Moss Otter.png',
    rvalue: 99,
    ...Object.fromEntries(otterPrices),
  },
  { id: 1, name: 'Marsh Egg', type: 'eggs', rarity: 'legendary', rvalue: 7 },
  { ...toy, id: 2, name: 'Reed "[Flute"', image: 'javascript:alert(1)' },
  { ...toy, id: 3, name: 'Kite', rarity: 'none' },
  { ...toy, id: 4, name: 'Kite' },
  { ...toy, id: 5, name: 'Kite' },
  { ...toy, id: 6, name: 'Kite', rarity: 'common', value: 0.1 },
  { id: 7, name: 'Paper Hat', type: 'pet wear', rarity: 'common', value: 0 },
  { ...toy, id: 8, name: 'Mispelt Kite', hidden: true },
  ...['nan', 'Add', 'Big Add', 'Add Small'].map((name, at) => ({ ...toy, id: 9 + at, name })),
];

export const AMVGG_PET = {
  id: 'a1',
  name: 'Moss Otter',
  lastUpdatedAt: '$D2027-01-01T10:00:00.000Z',
  regularValue: '0.08',
  regularDemand: 'High',
  neonValue: '0.14',
  megaValue: '0.2',
  npRegularValue: '0.06',
  npRegularDemand: 'Low',
  nrValue: '0.13',
  mfValue: '0.19',
  rValue: null,
  fValue: '0',
};

const fruit = (name, price = 5000) => ({ name, price });
const rap = (category, configData, value) => ({ category, configData, value });

/** A small reply of our own in each list's format, by list id. */
export const SAMPLES = {
  elvebredd: nextPage({ pets: ELVEBREDD_RECORDS }),
  amvgg: nextPage({
    items: [AMVGG_PET, { id: 'a2', name: 'Paper Hat', value: '0.002', demand: 'Low' }],
  }),
  bloxvalues: JSON.stringify([
    {
      name: 'Tide',
      value_reg: '4.1m',
      value_perm: 9e8,
      category: 'fruit',
      rarity: 'mythical',
      demand: '8/10',
      last_updated: 1798797600,
    },
    { name: 'Pebble', value_reg: -1, value_perm: '2,000,000' },
    { name: 'Old Banner', value_reg: 'Priceless', value_perm: 0 },
  ]),
  gamersberg: eventStream([
    {
      id: 1,
      name: 'Tide',
      tags: ['Physical'],
      rarity: 'Mythical',
      gamersbergvalue: 4e6,
      bloxfruitvalue: 1,
      price: 2,
      demand: 9,
    },
    { id: 2, name: 'Permanent Tide', tags: ['Robux'], rarity: 'Premium', gamersbergvalue: 8.8e8 },
    { id: 3, name: 'Pebble', tags: ['Physical'], gamersbergvalue: 0, fruitybloxvalue: 7000 },
  ]),
  'fruityblox-stock': nextPage({ normal: [fruit('Pebble')], mirage: [fruit('X-Ray', 90_000)] }),
  'gamersberg-stock': JSON.stringify({
    data: [
      {
        normalStock: [
          { ...fruit('Pebble-Pebble'), onSale: true },
          { ...fruit('Tide-Tide'), onSale: false },
        ],
        mirageStock: [{ ...fruit('X-Ray-X-Ray', 90_000), onSale: true }],
      },
    ],
  }),
  'bloxvalues-stock': JSON.stringify([
    { ...fruit('Pebble'), type: 'Regular' },
    { ...fruit('X-Ray', '90,000'), type: 'Mirage' },
  ]),
  'fandom-codes': JSON.stringify({
    parse: {
      text: {
        '*': `<ol><li><code>Open</code> the game</li><li><code>Tap</code> the gift</li></ol>
      <table id="tpt-1"><tr><th></th><th>Code</th><th>Reward</th><th>Date</th></tr>
      <tr><td><input type="checkbox"></td><td><code> High_Tide </code></td><td>Title &#8220;Sailor&#8221;<br>and $5<sup>[1]</sup></td><td>September 3, 2025</td></tr>
      <tr><td></td><td><code>PEBBLES</code></td><td>Stat reset</td><td>Unknown</td></tr>
      <tr><td colspan="4"><code>Tap</code> a code to copy it</td></tr></table>
      <table id="tpt-2"><tr><td></td><td><code>BYGONE</code></td><td>$1</td><td></td></tr></table>`,
      },
    },
  }),
  mm2values: [
    { id: 3, name: 'Thorn &amp; Rose', value: '2,175', demand: 6.5 },
    { id: 4, name: 'Chroma Thorn', value: '23,000' },
    { id: 5, name: 'Twig', value: '2 X (T1) Legend' },
    { id: 6, name: 'Twig', value: '' },
  ]
    .map(mm2Block)
    .join(''),
  biggames: JSON.stringify({
    status: 'ok',
    data: [
      rap('Pet', { id: 'Huge Newt' }, 1_000_000_000_001),
      rap('Pet', { sh: true, cv: 2, id: 'Huge Newt', pt: 1 }, 90),
      rap('Pet', { id: 'Huge Newt', pt: 2 }, 0),
      rap('Pet', { id: 'Huge Newt', pt: 3 }, 70),
      rap('Tower', { id: 'Huge Newt', vr: 'RainbowShiny' }, 12),
      rap('Potion', { id: 'Swift', tn: 10 }, 5),
    ],
  }),
};

export const SHIPPED_LISTS = GAME_DEFINITIONS.flatMap((game) =>
  game.lists.map((list) => ({ ...list, game })),
);

/** Reads a text with a shipped list's reader, as if from one of its pages. */
export function readAs(id, text = SAMPLES[id], page = 0) {
  const { reader, game, urls } = SHIPPED_LISTS.find((list) => list.id === id);
  return reader.read(text, { formAxes: game.formAxes, url: urls[page] });
}
