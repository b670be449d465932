import { decodeCatalogue, editInventory, encodeCatalogue, entryKey } from '../src';
import { GAME, LISTS, NOW } from './catalogue';

const option = (id, label, short) => ({ id, label, short, words: [] });
const options = [
  option('plain', 'Plain', ''),
  option('golden', 'Golden', 'g'),
  option('neon', 'Neon', 'n'),
];
const priced = (form = '') => ({ form, prices: [{ sourceId: 'a', value: 10, measuredAt: NOW }] });

export const AWKWARD_NAMES = ['=SUM(A1)', '+1 Storage', '@Home', '3-4', 'Café "Olé", Jr.'];

/** `pets_90` has been merged into the Fox. Only the golden Lion has a price. */
export const catalogue = decodeCatalogue(
  encodeCatalogue({
    game: { ...GAME, formAxes: [{ id: 'coat', name: 'Coat', options }] },
    lists: LISTS,
    merged: { pets_90: 'pets_1' },
    families: [
      { name: 'Fox' },
      { name: 'Dragon', items: [priced(), priced('golden'), priced('neon')] },
      { name: 'Lion', items: [{}, priced('golden')] },
      { name: 'Candy', qualifier: 'Knife' },
      { name: 'Candy', qualifier: 'Gun' },
      { name: 'Giant Panda', aliases: ['bigboi'] },
      ...AWKWARD_NAMES.map((name) => ({ name })),
    ].map((family, at) => ({ number: at + 1, items: [priced()], ...family })),
  }),
);

export const edit = (inventory, edits, context = {}) =>
  editInventory(inventory, edits, {
    now: NOW,
    newId: () => crypto.randomUUID(),
    catalogue,
    ...context,
  });

/** Takes `{ 'owned:pets_1': 2 }`, and makes the entries under exactly those ids. */
export function inventoryOf(quantities) {
  const edits = Object.entries(quantities).map(([key, to]) => {
    const [kind, itemId] = key.split(':');
    return { kind, itemId, to };
  });
  return edit([], edits, { catalogue: { item: () => undefined } }).inventory;
}

export const quantitiesOf = (inventory) =>
  Object.fromEntries(
    inventory.filter((entry) => !entry.deleted).map((entry) => [entryKey(entry), entry.quantity]),
  );
