import { beforeEach, expect, test } from 'vitest';
import { useGame } from '../support/values';

const game = useGame();
const trade = (...args) => game.curator('trade', ...args);

beforeEach(async () => {
  await game.read('a', { Fox: 100, Otter: 103, Owl: 150, Wolf: 80, Egg: null, 'Luck x2': 100 });
  await game.read('b', { Wolf: 120 });
});

test("a trade is judged on the app's rules, with figures as decimal strings", async () => {
  expect(await trade('--give', 'fox', '--get', 'otter')).toMatchObject({
    verdict: 'FAIR',
    diff: '3',
    pct: '3',
  });
  const loss = {
    verdict: 'LOSS',
    diff: '-50',
    pct: '-25',
    lists: [{ sourceId: 'a', verdict: 'LOSS' }],
  };
  expect(await trade('--give', 'fox x2', '--get', 'owl')).toMatchObject(loss);
  expect(await trade('--give', 'fox', '--give', 'Luck x2', '--get', 'owl')).toMatchObject(loss);
  expect(await trade('--text', 'my 2x fox for their owl, wfl?')).toMatchObject(loss);
});

test('a disputed or unpriced item makes a trade uncertain', async () => {
  expect(await trade('--give', 'fox', '--get', 'wolf')).toMatchObject({
    verdict: 'UNCERTAIN',
    diff: null,
    worst: { diff: '-20' },
    best: { diff: '20' },
  });
  expect(await trade('--give', 'egg', '--get', 'fox')).toMatchObject({
    verdict: 'UNCERTAIN',
    withoutPrice: ['Egg'],
  });
});

test.each([
  [['--give', 'fox'], 'an item on each side'],
  [['--give', 'fox', '--get', 'ottr'], 'Did you mean Otter'],
  [['--give', 'fox x100', '--get', 'owl'], '1 to 99'],
  [['--give', 'fox x0', '--get', 'owl'], '1 to 99'],
  [['--text', 'fox for owl + zzzz'], 'zzzz'],
])('the trade %j is refused', (args, message) => expect(trade(...args)).rejects.toThrow(message));

test("a game's settings change one at a time, and bad ones are refused", async () => {
  const games = (...args) => game.service.curator('games', ...args);
  await games(
    'set',
    game.id,
    '--margin',
    '2.5',
    '--unit',
    'Gems',
    '--slots',
    '4',
    '--redeem',
    'Open Settings',
  );
  expect(await games('set', game.id, '--slots', '')).toMatchObject({
    marginPct: 2.5,
    unit: 'Gems',
    tradeSlots: null,
    redeemHint: 'Open Settings',
  });
  expect((await trade('--give', 'fox', '--get', 'otter')).verdict).toBe('WIN');
  expect(await games('list')).toContainEqual({
    id: game.id,
    name: 'Test Game',
    marginPct: 2.5,
    unit: 'Gems',
    items: 6,
  });
  await expect(games('set', game.id, '--margin', '101')).rejects.toThrow('0 to 100');
  await expect(games('add', game.id, '--name', 'Again')).rejects.toThrow('already');
  await expect(games('add', 'My Game', '--name', 'Mine')).rejects.toThrow('lower-case');
});

test('nicknames are added, imported and removed, and outlast an import', async () => {
  await game.curator('items', 'alias', 'owl', 'hoot', 'HOOT', 'bigboi');
  const sheet = game.service.file(
    'nicknames.csv',
    '\ufeffName;Alias\r\nFox;red one\r\n\r\nUnicorn;uni\r\n',
  );
  expect(await game.curator('items', 'import-aliases', sheet)).toMatchObject({
    added: 1,
    skipped: [expect.stringMatching(/Row 4.*Unicorn/)],
  });
  await game.curator('items', 'alias', 'owl', 'Hoot', '--remove');
  await game.read('a', { Owl: 150, Fox: 100 });
  expect([...(await game.catalogue()).aliases.values()]).toEqual([['red one'], ['bigboi']]);
});

test('without --json, the results read as text', async () => {
  expect((await game.run('items', 'show', 'wolf')).out).toContain(
    'Value: 80 to 120 (disputed), measured just now',
  );
  expect((await game.run('trade', '--give', 'fox', '--get', 'otter')).out).toContain(
    'FAIR, +3 (+3.0%), within normal margin (±5%)',
  );
  expect((await game.run('imports', 'list')).out).toMatch(/b +\| applied +\| just now/);
});
