import {
  CatalogueWire,
  DAY,
  decodeCatalogue,
  GameCredits,
  GameList,
  HistoryBatch,
  HOUR,
  ItemHistory,
  ItemValues,
  ageOf,
} from '@evenhand/contracts';
import { expect, test } from 'vitest';
import { START, useGame } from '../support/values';

const game = useGame();
const get = async (path) => (await game.service.get(path)).body;

test('a game is listed, and its lists credited, once it has data', async () => {
  const listed = async () => GameList.parse(await get('/games')).find(({ id }) => id === game.id);
  expect(await listed()).toBeUndefined();
  await game.read('a', { Owl: 1 });
  await expect
    .poll(listed)
    .toMatchObject({ name: 'Test Game', marginPct: 5, shopRotationMinutes: null });
  expect(GameCredits.parse(await get(`/games/${game.id}/credits`))).toMatchObject([
    { id: 'a', kind: 'values' },
  ]);
});

test('a defined game needs no adding, and brings its shop and nicknames', async () => {
  game.id = 'blox-fruits';
  await game.sheet('mine', 'name,form,value\nKitsune,perm,4.1m');
  await expect
    .poll(() => get('/games'))
    .toContainEqual(expect.objectContaining({ id: 'blox-fruits', shopRotationMinutes: 240 }));
  expect(await game.show('kit')).toMatchObject({
    itemId: 'blox-fruits_1_permanent',
    consensus: 4_100_000,
  });
});

test('the catalogue agrees with the item route, and answers 304 until an import', async () => {
  await game.read('a', { Owl: 90 }, { measuredAt: START - 7 * DAY });
  await game.read('a', { Owl: 95 }, { measuredAt: START - DAY });
  await game.read('a', { Owl: 100 });
  const path = `/games/${game.id}/items`;
  const { body, headers } = await game.service.get(path);
  const value = decodeCatalogue(CatalogueWire.parse(body)).value(`${game.id}_1`, START);
  expect(value).toMatchObject({ consensus: 100, yesterdayValue: 95, change7d: { abs: 10 } });
  expect(ItemValues.parse(await get(`/items/${game.id}_1/values`))).toMatchObject(value);

  const status = async () =>
    (await game.service.get(path, { 'if-none-match': headers.get('etag') })).status;
  expect(await status()).toBe(304);
  await game.read('a', { Owl: 101 });
  await expect.poll(status).toBe(200);
});

test('lists that say 100, 102 and 99,999,999 give 102, disputed, with the range', async () => {
  for (const [list, Owl] of Object.entries({ a: 100, b: 102, c: 99_999_999 }))
    await game.read(list, { Owl });
  expect(await game.show('owl')).toMatchObject({
    consensus: 102,
    disputed: true,
    low: 100,
    high: 99_999_999,
    votes: 3,
  });
});

test('80 and 120 give no consensus, and a range on the curve', async () => {
  await game.read('a', { Owl: 80 });
  await game.read('b', { Owl: 120 });
  const { itemId, consensus, sources } = await game.show('owl');
  expect([consensus, sources.map(({ value }) => value)]).toEqual([null, [80, 120]]);
  const history = ItemHistory.parse(await get(`/items/${itemId}/history`));
  expect(history).toHaveLength(30);
  expect(history.at(-1)).toEqual({ itemId, date: '2027-01-02', value: null, low: 80, high: 120 });
  const batch = HistoryBatch.parse(
    await get(`/games/${game.id}/history?items=${itemId},${game.id}_9,__proto__`),
  );
  expect(batch).toEqual({
    firstDate: '2026-12-04',
    items: { [itemId]: [...Array(29).fill(null), [80, 120]] },
  });
});

test('a copy that is 30 h old is old, and ages out at 72 h with no import', async () => {
  await game.read('a', { Owl: 100 }, { measuredAt: START - 30 * HOUR });
  expect(ageOf((await game.show('owl')).measuredAt, START)).toBe('old');
  game.wait(42 * HOUR + 1);
  expect(await game.show('owl')).toMatchObject({
    status: 'expired',
    consensus: null,
    low: 100,
    measuredAt: '2027-01-01T10:00:00.000Z',
  });
  game.wait(90 * DAY);
  expect((await game.show('owl')).low).toBe(100);
});

test('a row that turns unpriced stops voting, and a missing row only ages', async () => {
  await game.read('a', { Owl: 100, Crow: 50, Fox: 1 });
  game.wait(DAY);
  await game.read('a', { Owl: null, Fox: 1 });
  expect(await game.show('owl')).toMatchObject({ status: 'unpriced', sources: [] });
  expect(await game.show('crow')).toMatchObject({
    consensus: 50,
    measuredAt: '2027-01-02T16:00:00.000Z',
  });
  expect([
    await game.history('owl', 2),
    await game.history('crow', 2),
    await game.history('fox', 2),
  ]).toEqual([
    [100, null],
    [50, null],
    [1, 1],
  ]);
});

test('dated rows fill the history in any order, and days not read stay empty', async () => {
  await game.sheet(
    'a',
    'name,value,measured_at\nOwl,12,2027-01-02\nOwl,10,2026-12-30\nOwl,10,2027-01-01\nOwl,8,2026-12-03',
  );
  expect(await game.history('owl', 5)).toEqual([null, 10, null, 10, 12]);
  expect(await game.show('owl')).toMatchObject({
    changeTodayPct: 20,
    change7d: null,
    change30d: { abs: 4, pct: 50 },
  });
});

test('an older file adds history and never overwrites a newer value', async () => {
  await game.read('a', { Owl: 100 });
  await game.sheet('a', 'name,value\nOwl,70', '--measured-at', '2027-01-01T12:00Z');
  const { warnings } = await game.sheet(
    'a',
    'name,value\nOwl,80',
    '--measured-at',
    '2027-01-02T12:00Z',
  );
  expect(warnings).toEqual([expect.stringContaining('Left out 1 row')]);
  expect(await game.history('owl', 2)).toEqual([70, 100]);
  expect((await game.show('owl')).measuredAt).toBe('2027-01-02T16:00:00.000Z');
});

test('a list that joins today is not a price move', async () => {
  await game.read('a', { Owl: 100 });
  game.wait(DAY);
  await game.read('a', { Owl: 100 });
  await game.read('b', { Owl: 110 });
  expect(await game.show('owl')).toMatchObject({
    consensus: 105,
    changeTodayAbs: 0,
    yesterdayValue: 100,
  });
});

test('figures are exact, and a list keeps its demand and its own stamp', async () => {
  await game.read('a', [
    { name: 'Owl', value: 0.5700000000000001, demand: 'High', changedAt: START - DAY },
    { name: 'Crow', value: 9_007_199_254_740_991 },
    { name: 'Fox', value: 0 },
  ]);
  expect((await game.show('owl')).sources).toMatchObject([
    { value: 0.57, demand: 'High', changedAt: '2027-01-01T16:00:00.000Z' },
  ]);
  expect([(await game.show('crow')).consensus, (await game.show('fox')).consensus]).toEqual([
    9_007_199_254_740_991, 0,
  ]);
});

test("a list's text stays text", async () => {
  await game.read('a', [
    {
      name: `Bo\0b'); drop table games; --\ud800`,
      value: 1,
      aliases: ['{"a",b}\\'],
      imageUrl: 'javascript:alert(1)',
    },
    { name: '__proto__', value: 2, category: 'constructor' },
  ]);
  const catalogue = await game.catalogue();
  expect(catalogue.names).toEqual([`Bo b'); drop table games; --`, '__proto__']);
  expect(catalogue.familyAt(0)).toMatchObject({ aliases: ['{"a",b}\\'], imageUrl: null });
});

test.each([
  ['/games/nowhere/items', 404],
  ['/games/%00/credits', 404],
  ['/items/%00/values', 404],
  ['/items/GAME_2/values', 404],
  ['/items/GAME_1_neon/history', 404],
  ['/items/GAME_99999999999/history', 404],
  ['/items/GAME_1/history?days=0', 400],
  ['/items/GAME_1/history?days=1e9', 400],
  ['/items/GAME_1/history?days=week', 400],
  ['/games/GAME/history', 400],
  [`/games/GAME/history?items=${'x,'.repeat(200)}x`, 400],
])('%s is refused with %i', async (path, status) => {
  await game.read('a', { Owl: 1 });
  const reply = await game.service.get(path.replace('GAME', game.id));
  expect([reply.status, Object.keys(reply.body.error)]).toEqual([status, ['code', 'message']]);
});

test('a game is as recent as its newest price, however recently that was imported', async () => {
  await game.sheet('a', 'name,value\nOwl,1', '--measured-at', '2026-12-20T10:00:00Z');
  expect((await game.catalogue()).game.updatedAt).toBe('2026-12-20T10:00:00.000Z');
});
