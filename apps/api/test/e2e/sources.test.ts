import { HOUR, toInstant } from '@evenhand/contracts';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { AMVGG_PET, nextPage, SAMPLES, SHIPPED_LISTS } from '../support/list-samples';
import { answer } from '../support/list-server';
import { priceSheet, startPolling } from '../support/polling';

let t;
beforeEach(async () => {
  t = await startPolling();
});
afterEach(() => t.stop());

test('lists ship switched off, and are not read until their terms have been shown', async () => {
  const listed = await t.curator('sources', 'list');
  expect(listed.map(({ id, enabled }) => [id, enabled])).toEqual(
    SHIPPED_LISTS.map(({ id }) => [id, false]),
  );
  for (const ids of [[], ['biggames']]) {
    await expect(
      t.curator('sources', 'read', ...ids, '--game', 'pet-simulator-99'),
    ).rejects.toThrow('switched off');
  }
  expect(t.site.requests).toEqual([]);

  const { out } = await t.run('sources', 'enable', '--game', 'blox-fruits');
  for (const { terms } of SHIPPED_LISTS.filter(({ game }) => game.id === 'blox-fruits')) {
    expect(out).toContain(terms);
  }
  const after = await t.curator('sources', 'disable', 'fandom-codes', '--game', 'blox-fruits');
  expect(after.filter(({ enabled }) => !enabled).map(({ id }) => id)).toEqual(['fandom-codes']);
});

test('every shipped list is read over HTTP and reaches the routes', async () => {
  for (const { id, urls, game } of SHIPPED_LISTS) {
    for (const url of urls) t.site.standIn(url, SAMPLES[id]);
    await t.curator('sources', 'enable', id, '--game', game.id);
    expect(await t.curator('sources', 'read', id, '--game', game.id)).toMatchObject([
      { sourceId: id, status: 'applied' },
    ]);
  }
  expect(await t.item('fr moss otter', 'adopt-me')).toMatchObject({ low: 13, high: 13.2 });
  expect(await t.item('perm tide', 'blox-fruits')).toMatchObject({ low: 8.8e8, high: 9e8 });
  expect((await t.item('chroma thorn', 'murder-mystery-2')).consensus).toBe(23_000);
  expect((await t.item('t10 swift potion', 'pet-simulator-99')).consensus).toBe(5);
  expect(JSON.stringify((await t.get('/games/blox-fruits/codes')).body)).toContain('High_Tide');
  expect((await t.get('/games/blox-fruits/shop')).body.items).toHaveLength(1);
});

test("a list's pages are one read: an old page dates its own rows, and a bad one fails all", async () => {
  const [pets, ...others] = SHIPPED_LISTS.find(({ id }) => id === 'amvgg').urls;
  const read = () => t.curator('sources', 'read', '--game', 'adopt-me');
  const measuredAt = async (name) => (await t.item(name, 'adopt-me')).measuredAt;
  const start = t.clock.now;
  t.site.standIn(pets, answer(200, { age: 18 * 3600 }, nextPage({ pets: [AMVGG_PET] })));
  others.forEach((url, id) =>
    t.site.standIn(url, nextPage({ items: [{ id, name: `Thing ${id}`, value: '1' }] })),
  );
  await t.curator('sources', 'enable', 'amvgg', '--game', 'adopt-me');
  await read();
  expect(await measuredAt('fr moss otter')).toBe(toInstant(start - 18 * HOUR));

  t.clock.now += HOUR;
  t.site.standIn(others.at(-1), '<html>Just a moment</html>');
  await expect(read()).rejects.toThrow('Page 10');
  expect(await measuredAt('Thing 0')).toBe(toInstant(start));
});

test('a published sheet can feed codes and stock', async () => {
  await t.curator('shop', 'define', 'stall', '--game', 'demo', '--name', 'Stall', '--every', '60');
  await t.addList('prices', priceSheet(100));
  await t.addList('codes', 'code,reward\nHELLO,5 gems\n', 'codes');
  await t.addList('stock', 'name,price\nItem 2,1.5k\n', 'stock');
  expect((await t.sources('read')).map(({ rows }) => rows)).toEqual([25, 1, 1]);
  expect((await t.get('/games/demo/shop')).body.items).toEqual([(await t.item('Item 2')).itemId]);
});

test('a list in another unit is held until the unit is declared, and a copy casts no vote', async () => {
  await t.addList('first', priceSheet(100));
  await t.addList('second', priceSheet(1).replace('Item 1,1', 'Item 1,1.1'));
  expect((await t.sources('read')).map(({ status }) => status)).toEqual(['applied', 'held']);

  await t.sources('set', 'second', '--own-unit');
  await t.sources('read', 'second');
  expect(await t.source('second')).toMatchObject({ health: 'ok', ratio: 100 });
  expect((await t.item('Item 1')).consensus).toBe(105);

  await t.sources('copy', 'second', '--of', 'first');
  expect(await t.item('Item 1')).toMatchObject({ consensus: 100, sources: [{}, {}] });
  await expect(t.sources('copy', 'first', '--of', 'second')).rejects.toThrow('itself a copy');
  await t.sources('copy', 'second', '--clear');
  expect((await t.item('Item 1')).consensus).toBe(105);
  expect((await t.sources('order', 'second')).map(({ id }) => id)).toEqual(['second', 'first']);
});

test('a shipped list keeps its reader at a new address', async () => {
  const sources = (...args) => t.curator('sources', ...args, '--game', 'pet-simulator-99');
  await sources('set', 'biggames', '--url', t.site.serve('/mirror', SAMPLES.biggames));
  expect(await sources('read', 'biggames')).toMatchObject([{ rows: 6 }]);
  t.site.serve('/mirror', '<html>Sign in</html>');
  await expect(sources('read', 'biggames')).rejects.toThrow('a web page, not JSON');
  const [reset] = await sources('set', 'biggames', '--reset-url');
  expect(reset.urls).toEqual([expect.stringContaining('/api/rap')]);
});

test('bad commands say what is wrong and change nothing', async () => {
  await t.sources('add', 'file');
  const before = await t.sources('list');
  for (const [message, ...args] of [
    ['already a list', 'add', 'file'],
    ['cannot be the id', 'add', 'My List'],
    ['http or https', 'add', 'x', '--url', 'prices.csv'],
    ['not of values', 'add', 'x', '--kind', 'codes', '--own-unit'],
    ['above 0', 'set', 'file', '--ratio', '0'],
    ['Name a setting', 'set', 'file'],
    ['has no address', 'enable', 'file'],
    ['has no address', 'read', 'file'],
    ['no list "nope". It has: file', 'disable', 'nope'],
    ['copy of itself', 'copy', 'file', '--of', 'file'],
  ]) {
    await expect(t.sources(...args)).rejects.toThrow(message);
  }
  expect(await t.sources('list')).toEqual(before);
});
