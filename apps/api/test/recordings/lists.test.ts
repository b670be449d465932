import { readdirSync, readFileSync } from 'node:fs';
import { readTable } from '@evenhand/contracts';
import { afterEach, beforeEach, expect, test } from 'vitest';
import * as z from 'zod';
import { pageRecords } from '../../src/upstream/formats/next-page';
import { mm2Block, nextPage, readAs, SHIPPED_LISTS } from '../support/list-samples';
import { startPolling } from '../support/polling';
import { recording } from '../support/recordings';

const text = (path) => readFileSync(recording(path), 'utf8');
const json = (path) => JSON.parse(text(path));

let t;
beforeEach(async () => {
  t = await startPolling();
});
afterEach(() => t.stop());

/** Serves each of a shipped list's pages, by the last word of its address, and reads the list. */
async function poll(id, pageFor) {
  const { urls, game } = SHIPPED_LISTS.find((list) => list.id === id);
  for (const url of urls) t.site.standIn(url, pageFor(url.split(/[/=]/).at(-1)));
  await t.curator('sources', 'enable', id, '--game', game.id);
  const [outcome] = await t.curator('sources', 'read', id, '--game', game.id);
  expect(outcome.status).toBe('applied');
  return outcome;
}

test("both Adopt Me lists are read from pages, without Elvebredd's junk", async () => {
  const page = nextPage({ pets: json('adopt-me/elvebredd/2027-01-02T0016Z.json') });
  expect(await poll('elvebredd', () => page)).toMatchObject({ rows: 12_510, warnings: [] });
  const names = new Set(readAs('elvebredd', page).rows.map((row) => row.name));
  expect(['nan', 'None', 'Add', 'Big Add', 'Add Big'].filter((name) => names.has(name))).toEqual(
    [],
  );

  const records = json('adopt-me/amvgg/2027-01-02T1516Z.json');
  const outcome = await poll('amvgg', (kind) =>
    nextPage({
      items: records.filter((each) => each.kind === kind).map(({ kind, ...own }) => own),
    }),
  );
  expect(outcome).toMatchObject({ rows: 3712, warnings: [] });
  expect((await t.item('fr frost', 'adopt-me')).consensus).toBeCloseTo(365, -1);
});

test("each of BIG Games' 14,192 rows keeps its own identity", async () => {
  const reply = text('ps99/biggames/rap-2026-08-23.json');
  const outcome = await poll('biggames', () => reply);
  const priced = JSON.parse(reply).data.filter(({ value }) => value > 0).length;
  expect(outcome).toMatchObject({ rows: 14_192, priced, ambiguous: 0, warnings: [] });
  const { rows } = readAs('biggames', reply);
  expect(new Set(rows.map((row) => `${row.externalId} ${row.form}`)).size).toBe(14_192);
});

test('no barter price on MM2Values becomes a number', async () => {
  const { rows } = readTable(text('mm2/mm2values/export-2026-07-31.csv'), {
    required: ['source_item_id', 'name', 'value_text', 'page_url'],
  });
  const items = rows.map(({ cells }) => ({
    id: cells.source_item_id,
    name: cells.name.split(' Value:')[0],
    value: cells.value_text,
    page: cells.page_url.split('=')[1],
  }));
  const barter = items.filter(({ value }) => value.includes('X'));
  const read = readAs('mm2values', barter.map(mm2Block).join('')).rows;
  expect(read.map((row) => row.value)).toEqual(Array(465).fill(null));

  const outcome = await poll('mm2values', (page) =>
    items
      .filter((item) => item.page === page)
      .map(mm2Block)
      .join(''),
  );
  const priced = items.filter(({ value }) => /^[\d,.]+$/.test(value) && value !== '0').length;
  expect(outcome).toMatchObject({ rows: 1017, newItems: 1017, priced });
});

test("the samples of the sites' own markup are read", async () => {
  await poll('mm2values', () => text('mm2/mm2values/FIXTURE-two-blocks.html'));
  expect((await t.item('Celestial', 'murder-mystery-2')).consensus).toBe(2175);
  await poll('gamersberg', () => text('blox-fruits/gamersberg/FIXTURE-catalog-sse.txt'));
  expect((await t.item('kit', 'blox-fruits')).consensus).toBe(680_000_000);
  const stock = await poll('fruityblox-stock', () =>
    text('blox-fruits/stock-fruityblox/FIXTURE-stock-page.html'),
  );
  expect(stock.rows).toBe(7);

  const envelope = text('blox-fruits/bloxfruitsvalues/page-data-2026-06-02.html');
  expect(pageRecords(envelope, ['initialItems'], z.object({ name: z.string() }))).toHaveLength(83);
});

const DAILY = 'blox-fruits/bloxfruitsvalues/daily';

const dailySheet = (day) =>
  JSON.stringify(
    Object.entries(json(`${DAILY}/${day}.json`)).map(([name, { Value, Demand }]) => ({
      name: name.replace(/^Permanent /, ''),
      form: name.startsWith('Permanent ') ? 'Permanent' : '',
      value: Value,
      demand: Demand,
    })),
  );

test('replayed at their own dates, a failed day is a gap and a short day a warning', async () => {
  await t.addList('daily', '');
  const reads = new Map();
  for (const day of readdirSync(recording(DAILY))
    .map((file) => file.slice(0, 10))
    .sort()) {
    t.clock.now = Date.parse(`${day}T12:00Z`);
    t.site.serve('/daily', dailySheet(day));
    reads.set(day, await t.run('sources', 'read', '--game', 'demo'));
    if (day !== '2026-09-02') continue;
    const { body } = await t.get(`/items/${(await t.item('Kitsune')).itemId}/history?days=9`);
    expect(body.filter(({ value }) => value !== null).map(({ date }) => date.slice(5))).toEqual([
      '08-25',
      '08-31',
      '09-01',
      '09-02',
    ]);
  }
  expect([...reads.keys()].filter((day) => reads.get(day).code !== 0)).toEqual(['2026-08-28']);
  expect(reads.get('2026-11-16').out).toContain('short');
});

test('Traderie, with its fruits read as Permanent, is flagged as a copy', async () => {
  t.clock.now = Date.parse('2026-08-17T21:00Z');
  const original = json(`${DAILY}/2026-08-17.json`);
  const rows = json('blox-fruits/traderie/daily/2026-08-17.json').items.map(({ name, value }) => ({
    name,
    value,
    form: `Permanent ${name}` in original ? 'Permanent' : '',
  }));
  await t.addList('daily', dailySheet('2026-08-17'));
  await t.addList('traderie', JSON.stringify(rows));
  await t.sources('read');
  expect((await t.source('traderie')).suspectedCopyOf).toBe('daily');
});
