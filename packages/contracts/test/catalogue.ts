import { decodeCatalogue, encodeCatalogue, HOUR, judgeTrade } from '../src';

export const NOW = Date.parse('2027-01-02T16:00:00Z');
export const hoursAgo = (hours) => NOW - hours * HOUR;

export const GAME = {
  id: 'pets',
  name: 'Pets',
  marginPct: 5,
  shopRotationMinutes: null,
  updatedAt: '2027-01-02T15:00:00.000Z',
  unit: null,
  sample: true,
  tradeSlots: null,
  redeemHint: null,
  formAxes: [],
};

export const LISTS = [
  { id: 'a', name: 'List A' },
  { id: 'b', name: 'List B' },
  { id: 'c', name: 'List C' },
  { id: 'copy', name: 'Copy of A', copyOf: 'a' },
];

/** Plain items by name, each with a figure or a vote for each of the lists in turn. */
export function catalogueOf(items, game = {}) {
  const families = Object.entries(items).map(([name, figures], at) => {
    const prices = [figures].flat().flatMap((figure, list) => {
      if (figure === null) return [];
      const vote = typeof figure === 'number' ? { value: figure } : figure;
      return { sourceId: LISTS[list].id, measuredAt: NOW, ...vote };
    });
    return { number: at + 1, name, items: [{ prices }] };
  });
  return decodeCatalogue(encodeCatalogue({ game: { ...GAME, ...game }, lists: LISTS, families }));
}

export const idOf = (catalogue, name) => catalogue.familyAt(catalogue.names.indexOf(name)).id;

/** Judges a trade whose sides are quantities by name. */
export function judge(catalogue, give, get) {
  const lines = Object.entries({ give, get }).flatMap(([side, quantities]) =>
    Object.entries(quantities)
      .filter(([, quantity]) => quantity > 0)
      .map(([name, quantity]) => ({ side, itemId: idOf(catalogue, name), quantity })),
  );
  return judgeTrade(lines, catalogue, NOW);
}
