import { readFileSync } from 'node:fs';
import { HOUR } from '@evenhand/contracts';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { importStock } from '../../src/services/shop/import-stock';
import { addOrchard } from '../support/orchard';
import { recording } from '../support/recordings';
import { startService } from '../support/service';

let service;
beforeAll(async () => void (service = await startService({ definitions: [] })));
afterAll(() => service.stop());

function readings(feed) {
  const lines = readFileSync(recording(`blox-fruits/stock-${feed}/history.jsonl`), 'utf8')
    .trim()
    .split('\n');
  return lines.map((line) => {
    const { committed_at, file } = JSON.parse(line);
    const rows = Object.entries({
      normal: file.normal ?? file.regular,
      mirage: file.mirage,
    }).flatMap(([shop, stock]) =>
      stock.map(({ name, price, beli }) => ({
        shop,
        name: name.replace(/^(.+)-\1$/, '$1'),
        price: price ?? beli,
      })),
    );
    return { sourceId: feed, rows, measuredAt: Date.parse(committed_at) };
  });
}

/** Replays feeds at their own dates, and gives each reading with its outcome for each shop. */
async function replay(feeds, from, to) {
  const gameId = await addOrchard(service, []);
  const due = feeds
    .flatMap(readings)
    .filter(
      ({ rows, measuredAt }) =>
        rows.length > 0 && measuredAt >= Date.parse(from) && measuredAt < Date.parse(to),
    )
    .sort((a, b) => a.measuredAt - b.measuredAt);
  const results = [];
  for (const reading of due) {
    service.clock.now = reading.measuredAt;
    const { shops } = await importStock(service.ctx, { gameId, ...reading });
    const outcomes = Object.fromEntries(shops.map(({ shopId, outcome }) => [shopId, outcome]));
    results.push({
      ...reading,
      ...outcomes,
      time: new Date(reading.measuredAt).toISOString().slice(0, 16),
    });
  }
  return results;
}

const confirmations = (results) =>
  results.filter(({ normal }) => normal === 'confirmed').map(({ time }) => time);

test('FruityBlox confirms no rotation while it is frozen', async () => {
  const results = await replay(['fruityblox'], '2026-10-22T11:00Z', '2026-10-23T15:00Z');
  expect(results).toHaveLength(20);
  expect(confirmations(results)).toEqual(['2026-10-22T11:39', '2026-10-23T14:05']);
});

test('bloxvalues.net confirms no rotation in the 22 days that it is frozen', async () => {
  const results = await replay(['bloxvalues-net'], '2026-11-27T20:00Z', '2026-12-22T00:00Z');
  const [last, next] = results.filter(({ normal, mirage }) =>
    [normal, mirage].includes('confirmed'),
  );
  expect(last.time).toBe('2026-11-27T23:28');
  expect(Math.round((next.measuredAt - last.measuredAt) / (24 * HOUR))).toBe(22);
});

test('beside a live feed, a lagging and then frozen one still confirms nothing', async () => {
  const results = await replay(
    ['fruityblox', 'bloxvalues-net'],
    '2026-11-27T12:00Z',
    '2026-12-02T00:00Z',
  );
  const [lagging, ...frozen] = results.filter(
    ({ sourceId, time }) => sourceId === 'bloxvalues-net' && time > '2026-11-27T22',
  );
  expect(lagging).toMatchObject({ time: '2026-11-27T23:28', normal: 'confirmed', mirage: 'stale' });
  expect(new Set(frozen.flatMap(({ normal, mirage }) => [normal, mirage]))).toEqual(
    new Set(['stale']),
  );
  const live = results.filter(({ sourceId }) => sourceId === 'fruityblox');
  expect(confirmations(live).length / live.length).toBeGreaterThan(0.9);
});

test('the two code lists give 75 codes, 25 of them active, with readable rewards', async () => {
  const game = await addOrchard(service);
  for (const [source, date] of [
    ['list-a', '2026-07-31'],
    ['list-b', '2026-08-26'],
  ]) {
    service.clock.now = Date.parse(date);
    const file = recording(`blox-fruits/codes/${source}-${date}.json`);
    await service.curator('codes', 'import', file, '--game', game, '--source', source);
  }
  const { body: codes } = await service.get(`/games/${game}/codes`);
  expect(codes).toHaveLength(75);
  expect(codes.filter(({ status }) => status === 'active')).toHaveLength(25);
  expect(codes.filter(({ reward }) => !reward || /&#?\w+;/.test(reward))).toEqual([]);
  expect(codes.find(({ code }) => code === 'Bignews').reward).toMatch(/“.+”/);
});
