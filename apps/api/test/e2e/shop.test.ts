import { isStockConfirmed } from '@evenhand/contracts';
import { and, eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { families } from '../../src/db/schema/items';
import { shops } from '../../src/db/schema/shops';
import { importStock } from '../../src/services/shop/import-stock';
import { stockWanted } from '../../src/services/shop/shops';
import { soldItemIds } from '../../src/services/shop/wares';
import { addOrchard } from '../support/orchard';
import { startService } from '../support/service';

let service;
let game;
beforeAll(async () => void (service = await startService({ definitions: [] })));
beforeEach(async () => {
  game = await addOrchard(service);
  setTime('12:05');
});
afterAll(() => service.stop());

const at = (time) => Date.parse(`2027-01-02T${time}Z`);
const setTime = (time) => (service.clock.now = at(time));
const curate = (...args) => service.curator('shop', ...args, '--game', game);

const importRows = (sourceId, rows, more = {}) =>
  importStock(service.ctx, {
    gameId: game,
    sourceId,
    rows,
    measuredAt: service.clock.now,
    ...more,
  });

/** Reads the main shop's stock from a feed, and gives the outcome. */
async function read(time, feed, names, more = {}) {
  setTime(time);
  const rows = names.split(', ').map((name) => ({ name }));
  return (await importRows(feed, rows, more)).shops[0].outcome;
}

async function stock() {
  const shop = await curate('show');
  const names = shop.items.map((id) => shop.wares.find(({ itemId }) => itemId === id).name);
  return `${isStockConfirmed(shop, service.clock.now) ? '' : 'unconfirmed: '}${names.join(', ')}`;
}

test('the reply has the main shop with the others beside it, and follows the schedule', async () => {
  await importRows('a', [
    { name: 'Apple', price: 5000 },
    { name: 'apple' },
    { name: 'Golden Star-Fruit', shop: 'night stall', price: 9 },
  ]);
  const observedAt = '2027-01-02T12:05:00.000Z';
  setTime('15:59:59');
  expect((await service.get(`/games/${game}/shop`)).body).toMatchObject({
    gameId: game,
    items: [`${game}_1`],
    observedAt,
    confirmedUntil: '2027-01-02T16:00:00.000Z',
    nextRotationAt: '2027-01-02T16:00:00.000Z',
    wares: [{ itemId: `${game}_1`, name: 'Apple', price: 5000, lastSeenAt: observedAt }],
    others: [
      { shopId: 'mirage', items: [`${game}_5_golden`], confirmedUntil: '2027-01-02T14:00:00.000Z' },
    ],
  });
  expect(await stockWanted(service.ctx, game)).toBe(at('14:00'));
  setTime('16:00');
  expect((await service.get(`/games/${game}/shop`)).body.nextRotationAt).toBe(
    '2027-01-02T20:00:00.000Z',
  );
  await read('16:01', 'a', 'Pear');
  await vi.waitFor(
    async () =>
      expect((await service.get(`/games/${game}/shop`)).body.items).toEqual([`${game}_2`]),
    10_000,
  );
});

test('a feed that still shows old stock 90 s after the rotation leaves it unconfirmed and wanted', async () => {
  const both = (name) => importRows('a', [{ name }, { name, shop: 'mirage' }]);
  await both('Apple');
  expect(await stockWanted(service.ctx, game)).toBeNull();
  setTime('16:01:30');
  await both('Apple');
  expect([await stock(), await stockWanted(service.ctx, game)]).toEqual([
    'unconfirmed: Apple',
    at('16:00'),
  ]);
  await both('Pear');
  expect([await stock(), await stockWanted(service.ctx, game)]).toEqual(['Pear', null]);
});

test('a feed that is a rotation behind, or frozen, confirms nothing', async () => {
  for (const feed of ['prompt', 'behind', 'frozen']) await read('08:05', feed, 'Fig');
  await read('12:05', 'prompt', 'Apple, Pear');
  expect(await read('16:05', 'behind', 'pear, APPLE')).toBe('stale');
  expect(await read('16:05', 'frozen', 'Fig')).toBe('stale');
  expect(await read('16:06', 'frozen', 'Fig')).toBe('stale');
  expect(await stock()).toBe('unconfirmed: Apple, Pear');
});

test('a feed that joins a running shop has to change once before it confirms', async () => {
  await read('08:05', 'a', 'Apple');
  expect(await read('12:05', 'new', 'Fig')).toBe('stale');
  expect(await read('12:06', 'new', 'Fig')).toBe('stale');
  expect(await read('12:07', 'new', 'Pear')).toBe('confirmed');
});

test('a stale or late copy does not undo a confirmation', async () => {
  await read('12:05', 'a', 'Apple');
  await read('16:05', 'a', 'Pear');
  expect(await read('16:06', 'a', 'Apple')).toBe('stale');
  expect(await read('16:07', 'b', 'Fig', { measuredAt: at('15:00') })).toBe('late');
  expect(await stock()).toBe('Pear');
});

test("where feeds differ, most feeds win, then the curator's order, and the loser was never seen", async () => {
  for (const feed of ['first', 'second', 'third']) await read('08:05', feed, 'Fig');
  await read('12:05', 'second', 'Pear');
  await read('12:06', 'first', 'Apple');
  expect(await stock()).toBe('Apple');
  await read('12:07', 'third', 'Pear');
  expect(await stock()).toBe('Pear');
  await read('16:05', 'first', 'Plum');
  const seen = (await curate('show')).wares.map(({ name, lastSeenAt }) => [
    name,
    lastSeenAt?.slice(11, 16),
  ]);
  expect(Object.fromEntries(seen)).toEqual({
    Apple: undefined,
    Fig: '08:05',
    Pear: '12:07',
    Plum: '16:05',
  });
});

test("the curator's entry confirms even a repeated stock, and holds for its rotation only", async () => {
  await read('08:05', 'a', 'Apple');
  setTime('12:05');
  expect((await curate('set', 'Apple=1.5k')).wares).toMatchObject([{ price: 1500 }]);
  expect([await read('12:06', 'a', 'Pear'), await stock()]).toEqual(['overruled', 'Apple']);
  expect([await read('16:05', 'a', 'Plum'), await stock()]).toEqual(['confirmed', 'Plum']);
  expect((await curate('show')).wares[0]).toMatchObject({ name: 'Apple', price: 1500 });
  await expect(curate('set', 'Apple=cheap')).rejects.toThrow('"cheap" is not a price');
});

test('a name with no item, or with two, is shown as it is until the curator links it', async () => {
  game = await addOrchard(service, ['Apple', 'Pear', 'Pear']);
  const { warnings } = await importRows('a', [{ name: 'Pomme', price: 7 }, { name: 'Pear' }]);
  expect(warnings).toContain('No single item matches: Pear, Pomme. See "shop link".');
  expect(await curate('show')).toMatchObject({
    items: [],
    unmatched: [{ name: 'Pomme', price: 7 }, { name: 'Pear' }],
  });
  expect((await service.run('shop', 'show', '--game', game)).out).toMatch(/Pomme.*no match/);
  expect(await curate('link', 'pomme', 'Apple')).toMatchObject({
    items: [`${game}_1`],
    unmatched: [{ name: 'Pear' }],
  });
  expect(await read('16:05', 'a', 'Apple, Pear')).toBe('stale');
});

test('stock read before the values finds its items later, and follows a merge', async () => {
  await read('12:05', 'a', 'Quince');
  const { db } = service.ctx;
  await db
    .insert(families)
    .values({ gameId: game, number: 9, name: 'Quince', aliases: [], forms: [''] });
  expect(await soldItemIds(db, game)).toEqual(new Set([`${game}_9`]));
  await db
    .update(families)
    .set({ mergedInto: 2, forms: [] })
    .where(and(eq(families.gameId, game), eq(families.number, 9)));
  expect((await curate('show')).items).toEqual([`${game}_2`]);
});

test('the curator lists a rare ware before it is seen, and forgets a wrong one', async () => {
  await curate('set', 'Apple');
  await curate('sells', 'Star Fruit', 'Fig');
  await expect(curate('forget', 'Apple')).rejects.toThrow('is in stock');
  expect((await curate('forget', 'fig')).wares).toMatchObject([
    { name: 'Apple' },
    { name: 'Star Fruit', lastSeenAt: null },
  ]);
});

test('an empty reading, an unknown shop and a dry run change nothing', async () => {
  await expect(importRows('a', [])).rejects.toThrow('no stock');
  await expect(
    importRows('a', [{ name: 'Fig' }, { name: 'Pear', shop: 'Bazaar' }]),
  ).rejects.toThrow('There is no shop "Bazaar". This game has: normal, mirage.');
  expect(await read('12:05', 'a', 'Fig', { dryRun: true })).toBe('confirmed');
  expect(await curate('show')).toMatchObject({ wares: [], observedAt: null, confirmedUntil: null });
});

test('a game has no shop until the curator defines one', async () => {
  await service.ctx.db.delete(shops).where(eq(shops.gameId, game));
  expect(await service.get(`/games/${game}/shop`)).toMatchObject({
    status: 404,
    body: { error: { code: 'not_found' } },
  });
  expect(await stockWanted(service.ctx, game)).toBeNull();
  await expect(curate('define', 'weekly')).rejects.toThrow('needs --name and --every');
  await expect(curate('define', 'Weekly!', '--name', 'W', '--every', '5')).rejects.toThrow(
    'cannot be the id',
  );
  await expect(curate('define', 'weekly', '--name', 'W', '--every', '0')).rejects.toThrow(
    'whole minutes',
  );
  await curate(
    'define',
    'weekly',
    '--name',
    'Fair',
    '--every',
    '10080',
    '--from',
    '2026-12-07T18:30Z',
  );
  expect(await curate('define', 'weekly', '--currency', 'Gems')).toMatchObject({
    name: 'Fair',
    currency: 'Gems',
    nextRotationAt: '2027-01-04T18:30:00.000Z',
  });
});
