import { gzipSync } from 'node:zlib';
import { CatalogueWire, CodeList, decodeCatalogue, GameShops, HOUR } from '@evenhand/contracts';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { casesOf } from '../support/bad-input';
import { LISTS, spoiledList } from '../support/bad-lists';
import { answer } from '../support/list-server';
import { priceSheet, startPolling } from '../support/polling';
import { CURATOR, heapOf, launch } from '../support/processes';

const STEERS_TERMINAL = /(?!\n)[\p{Cc}\p{Bidi_Control}]/u;
let t;

beforeAll(async () => {
  t = await startPolling();
});
afterAll(() => t.stop());

/** Runs a command, which may refuse its input but must not fail on it. */
async function attempt(input, ...args) {
  const { code, out, err } = await t.run(...args, '--json');
  const cause = `${err} from ${JSON.stringify(input).slice(0, 3000)}`;
  expect(JSON.parse(out).error?.code, cause).not.toBe('internal');
  expect(
    t.logs.filter(({ level }) => level === 'error'),
    cause,
  ).toEqual([]);
  expect(out + err, cause).not.toMatch(STEERS_TERMINAL);
  return code === 0;
}

const SERVED = {
  values: ['items', (body) => decodeCatalogue(CatalogueWire.parse(body))],
  codes: ['codes', CodeList.parse],
  stock: ['shop', GameShops.parse],
};

test.each(LISTS)('a spoiled $id is refused, or imported and served', async (list) => {
  const target = [list.id, '--game', list.game.id];
  const [route, read] = SERVED[list.reader.kind];
  if (list.urls.length === 0)
    await t.curator('sources', 'add', ...target, '--kind', list.reader.kind);
  let imported = 0;
  for (const text of casesOf(spoiledList(list), 30)) {
    t.clock.now += HOUR;
    if (!(await attempt(text, 'import', t.file('list', text), '--source', ...target))) continue;
    read((await t.get(`/games/${list.game.id}/${route}`)).body);
    imported += 1;
  }
  expect(imported).toBeGreaterThan(0);
});

test('spoiled nicknames are refused, skipped or added', async () => {
  await t.curator('import', t.file('list', priceSheet(1)), '--game', 'demo', '--source', 'prices');
  const sample = 'name,alias\nItem 1,first\nItem 2,"second, next"\n';
  for (const text of casesOf(spoiledList({ sample }), 60)) {
    await attempt(text, 'items', 'import-aliases', t.file('list', text), '--game', 'demo');
  }
});

test("a list's odd headers and robots.txt fail its read at worst", async () => {
  const name = fc.constantFrom('age', 'retry-after', 'date', 'content-encoding', 'content-type');
  const value = fc.constantFrom(
    '',
    '-1',
    '9'.repeat(400),
    '1e999',
    'NaN',
    'br',
    'gzip',
    '00:00',
    '+275760-09-13T00:00:00Z',
  );
  const reply = fc.tuple(fc.constantFrom(200, 200, 204, 301, 304, 503, 999), name, value, value);
  await t.addList('odd', '');
  for (const each of casesOf(reply, 40)) {
    const [status, header, text, delay] = each;
    t.clock.now += 200 * HOUR;
    t.site.serve(
      '/robots.txt',
      `User-agent: *\0\nUser-agent: *\nCrawl-delay: ${delay}\nDisallow: /${'*o'.repeat(5000)}%`,
    );
    t.site.serve('/odd', answer(status, { [header]: text }, priceSheet(1)));
    await attempt(each, 'sources', 'read', 'odd', '--game', 'demo');
  }
  t.site.serve('/robots.txt', '');
  await t.ctx.pool.query('truncate robots_files, host_waits');
});

test('a compressed reply that never ends is refused within a 128 MB heap', async () => {
  const part = gzipSync(Buffer.alloc(50e6, 'a'));
  await t.addList('endless', (reply) => {
    const pour = () => reply.write(part, (failed) => failed || setImmediate(pour));
    reply.writeHead(200, { 'content-encoding': 'gzip' });
    pour();
  });
  const curator = launch([...CURATOR, 'sources', 'read', 'endless', '--game', 'demo'], {
    ...heapOf(128),
    DATABASE_URL: t.ctx.env.DATABASE_URL,
  });
  expect(await curator.exited).toBe(1);
  expect(curator.errors.at(-1)).toContain('over the limit of 20 MB');
});

test("a list's text stays text in SQL and in the terminal", async () => {
  const sql = "Robert'); delete from games; --";
  const steering = '\x1b]0;title\x07\x9b2J\u202e';
  const inGame = (...args) => t.run(...args, '--game', 'text');
  const rows = [sql, `Owl${steering}`, '{a,"b}\\', '$1 %s'].map((name) => ({
    ...{
      name,
      value: 5,
      category: name,
      aliases: ['NULL', name],
      image_url: 'javascript:alert(1)',
    },
    ...{ code: name, reward: `${name}&#27;[2J` },
  }));
  const file = t.file('list', JSON.stringify(rows));
  await t.curator('games', 'add', 'text', '--name', 'Text');
  const results = [
    await inGame('import', file, '--source', 'prices'),
    await inGame('codes', 'import', file, '--source', 'codes'),
    await inGame('shop', 'define', 'stall', '--name', sql, '--every', '60'),
    await inGame('shop', 'set', sql, `Fox${steering}`),
    await inGame('codes', 'list'),
    await inGame('items', 'show', sql),
    await inGame('trade', '--give', 'text_1', '--get', 'text_2'),
  ];
  expect(results.map(({ err }) => err).join('')).toBe('');
  expect(results.map(({ out }) => out).join('')).not.toMatch(STEERS_TERMINAL);
  const catalogue = decodeCatalogue((await t.get('/games/text/items')).body);
  for (const at of [0, 2, 3]) {
    expect(catalogue.item(`text_${at + 1}`)).toMatchObject({ name: rows[at].name, imageUrl: null });
  }
});
