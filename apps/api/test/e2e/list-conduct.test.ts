import { DAY, HOUR, MINUTE } from '@evenhand/contracts';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { answer, startListServer } from '../support/list-server';
import { priceSheet, startPolling } from '../support/polling';

let t;
beforeEach(async () => {
  t = await startPolling();
  await t.addList('sheet', priceSheet(100));
});
afterEach(() => t.stop());

const read = (id = 'sheet') => t.sources('read', id);

test('says who is asking, and keeps robots.txt for a day', async () => {
  await read();
  await read();
  expect(t.site.requests.map(({ path }) => path)).toEqual(['/robots.txt', '/sheet', '/sheet']);
  expect(t.site.requests[1].headers['user-agent']).toMatch(/^Evenhand\/.*curator@evenhand.example/);

  t.clock.now += DAY;
  t.site.serve('/robots.txt', answer(500));
  await expect(read()).rejects.toThrow('robots.txt answered 500');
  const rules = '# © us\nUser-agent: *\nAllow: /\n\nUser-agent: Evenhand\nDisallow: /sheet';
  t.site.serve('/robots.txt', rules);
  await expect(read()).rejects.toThrow('does not allow');
  expect(t.site.hits('/sheet')).toBe(2);
});

test('keeps to a crawl delay', async () => {
  t.site.serve('/robots.txt', 'User-agent: *\nCrawl-delay: 120');
  await read();
  await expect(read()).rejects.toThrow('wait until 2027-01-02T16:02');
  t.clock.now += 2 * MINUTE;
  await read();
  expect(t.site.hits('/sheet')).toBe(2);
});

test.each([
  [429, { 'retry-after': '7200' }],
  [503, { 'retry-after': 'Mon, 01 Jan 2024 02:00:00 GMT', date: 'Mon, 01 Jan 2024 00:00:00 GMT' }],
])("a %d's Retry-After holds for later reads of any list on the host", async (status, headers) => {
  await t.addList('other', priceSheet(100));
  t.site.serve('/sheet', answer(status, headers));
  await expect(read()).rejects.toThrow(String(status));
  t.clock.now += HOUR;
  await expect(read('other')).rejects.toThrow('wait until 2027-01-02T18:00');
  expect([t.site.hits('/sheet'), t.site.hits('/other')]).toEqual([1, 0]);
  t.clock.now += HOUR;
  expect(await read('other')).toMatchObject([{ status: 'applied' }]);
});

test('a short 429 is waited out, once', async () => {
  t.site.serve('/sheet', answer(429, { 'retry-after': '0' }));
  await expect(read()).rejects.toThrow('429');
  expect(t.site.hits('/sheet')).toBe(2);
  t.site.serve('/sheet', (reply) => {
    t.site.serve('/sheet', priceSheet(100));
    answer(429, { 'retry-after': '1' })(reply);
  });
  expect(await read()).toMatchObject([{ status: 'applied' }]);
});

test('concurrent reads send one request at a time to a host', async () => {
  const ids = ['a', 'b', 'c', 'd'];
  const open = new Set();
  let most = 0;
  for (const id of ids) {
    await t.addList(id, (reply) => {
      most = Math.max(most, open.add(reply).size);
      setTimeout(() => open.delete(reply.end(priceSheet(100))), 150);
    });
  }
  const outcomes = (await Promise.all(ids.map((id) => read(id)))).flat();
  expect(outcomes.map(({ status }) => status)).toEqual(ids.map(() => 'applied'));
  expect(most).toBe(1);
});

test('follows a redirect within the site, and none that is unsafe or disallowed', async () => {
  const neighbour = await startListServer();
  onTestFinished(() => neighbour.stop());
  t.site.serve('/robots.txt', 'User-agent: *\nDisallow: /private');
  const readVia = (location) => t.site.serve('/sheet', answer(302, { location })) && read();

  expect(await readVia(t.site.serve('/moved', priceSheet(100)))).toMatchObject([{ rows: 25 }]);
  await expect(readVia('/private')).rejects.toThrow('does not allow');
  await expect(readVia('/sheet')).rejects.toThrow('more than 5 times');
  const inside = neighbour.serve('/sheet', priceSheet(1));
  for (const location of [inside, inside.replace('http', 'https'), 'data:text/csv,name']) {
    await expect(readVia(location)).rejects.toThrow('not a public https site');
  }
  expect([t.site.hits('/private'), neighbour.requests.length]).toEqual([0, 0]);
});
