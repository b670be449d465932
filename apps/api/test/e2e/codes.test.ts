import { HOUR, MINUTE } from '@evenhand/contracts';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { gameSources } from '../../src/services/sources/registry';
import { addOrchard, newReport } from '../support/orchard';
import { startService } from '../support/service';

let service;
let game;
beforeAll(async () => void (service = await startService({ definitions: [] })));
beforeEach(async () => void (game = await addOrchard(service)));
afterAll(() => service.stop());

const curate = (...args) => service.curator('codes', ...args, '--game', game);
const statuses = async () =>
  Object.fromEntries((await curate('list')).map(({ code, status }) => [code, status]));

function readList(source, lines, ...options) {
  service.clock.now += MINUTE;
  const file = service.file('codes.csv', ['code,reward,status,first_seen', ...lines].join('\n'));
  return curate('import', file, '--source', source, ...options);
}

test('codes come newest first, with the expired below the active', async () => {
  expect((await service.get(`/games/${game}/codes`)).body).toEqual([]);
  await readList('wiki', [
    'OLD,Seeds,,2026-01-01',
    'GONE,Hat,expired,2026-12-31',
    'NEW,Gems,,2026-12-01',
  ]);
  await vi.waitFor(async () => {
    const { body } = await service.get(`/games/${game}/codes`);
    expect(body.map(({ code }) => code)).toEqual(['NEW', 'OLD', 'GONE']);
    expect(body[0]).toEqual({
      id: expect.any(String),
      gameId: game,
      code: 'NEW',
      reward: 'Gems',
      firstSeenAt: '2026-12-01T00:00:00.000Z',
      lastWorkedAt: null,
      worksCount: 0,
      failsCount: 0,
      status: 'active',
    });
  }, 10_000);
  expect((await service.get('/games/nothing/codes')).status).toBe(404);
});

test('spellings are one code, and the first active row gives the spelling and the reward', async () => {
  await readList('wiki', ['BIGNEWS,Old title,expired']);
  await readList('blog', ['BiGnEwS,Stale,expired', ' Bignews ,A title', 'bignews,Another']);
  await readList('forum', ['BIGnews,Un titre']);
  expect(await curate('list')).toMatchObject([
    { code: 'Bignews', reward: 'A title', status: 'active' },
  ]);
});

test('a code is expired once every list has dropped it, and active when one takes it back', async () => {
  await readList('wiki', ['A,x', 'B,x', 'C,x']);
  await readList('blog', ['B,x']);
  const short = await readList('wiki', ['C,x']);
  expect(short.warnings).toEqual(['The list gave up 2 of its 3 working codes.']);
  expect(await statuses()).toEqual({ A: 'likely_expired', B: 'active', C: 'active' });
  await readList('wiki', ['A,x', 'C,x']);
  expect((await statuses()).A).toBe('active');
});

test('a list that is no longer read does not keep a code active against one that is', async () => {
  await readList('blog', ['SHARED,x', 'OWN,x']);
  service.clock.now += 73 * HOUR;
  await readList('wiki', ['SHARED,x,expired']);
  expect(await statuses()).toEqual({ SHARED: 'likely_expired', OWN: 'active' });
});

test('reports revive a code that its list calls expired, and the next read leaves it so', async () => {
  await readList('wiki', ['BACK,x,expired']);
  const [{ id }] = await curate('list');
  for (let n = 0; n < 3; n++)
    await service.call('POST', `/codes/${id}/reports`, newReport(service, true));
  await readList('wiki', ['BACK,x,expired']);
  expect(await statuses()).toEqual({ BACK: 'active' });
});

test('a dry run, an empty list and an oversized one leave not even the list behind', async () => {
  expect(await readList('wiki', ['A,x'], '--dry-run')).toMatchObject({ added: 1, dryRun: true });
  await expect(readList('wiki', [])).rejects.toThrow(/no rows/);
  const many = Array.from({ length: 5001 }, (_, n) => `C${n},x`);
  await expect(readList('wiki', many)).rejects.toThrow('5000 rows at most');
  expect([await statuses(), await gameSources(service.ctx, game)]).toEqual([{}, []]);
  expect(await readList('wiki', many.slice(1))).toMatchObject({ added: 5000 });
});

test('an older copy of a list does not undo a newer one', async () => {
  await readList('wiki', ['NEW,x']);
  await expect(readList('wiki', ['OLD,x'], '--measured-at', '2026-12-01')).rejects.toThrow(
    'newer copy',
  );
  expect(await statuses()).toEqual({ NEW: 'active' });
});

test("the curator's codes stand beside each other, and correct a list's reward", async () => {
  await readList('wiki', ['hello,Wrong']);
  await curate('add', 'HELLO', '--reward', "100 gems'); drop table codes; --");
  await curate('add', 'SECOND');
  await readList('wiki', ['hello,Wrong']);
  expect(await curate('list')).toMatchObject([
    { code: 'HELLO', reward: "100 gems'); drop table codes; --", status: 'active' },
    { code: 'SECOND', reward: '', status: 'active' },
  ]);
  expect(await curate('add', 'SECOND', '--expired')).toMatchObject({ status: 'likely_expired' });
  await expect(curate('add', ' \u200b')).rejects.toThrow('1 to 64 characters');
});

test('a hidden code stays hidden through imports and takes no reports, until it is shown again', async () => {
  await readList('wiki', ['RUDE,x']);
  const { id } = await curate('hide', 'rude');
  await readList('wiki', ['RUDE,x']);
  expect(await statuses()).toEqual({});
  expect(await curate('list', '--hidden')).toHaveLength(1);
  expect(
    (await service.call('POST', `/codes/${id}/reports`, newReport(service, true))).status,
  ).toBe(404);
  await curate('unhide', 'RUDE');
  expect((await service.run('codes', 'list', '--game', game)).out).toMatch(
    /RUDE.*active.*1 min ago/,
  );
  await expect(curate('hide', 'NOPE')).rejects.toThrow('has no code "NOPE"');
});
