import { DAY } from '@evenhand/contracts';
import { describe, expect, test } from 'vitest';
import { numbered, useGame } from '../support/values';

const game = useGame();

describe('a list in its own unit', () => {
  const inHundreds = numbered(25, (value) => value / 100);
  const ratio = async () => (await game.curator('reconcile'))[1].ratio;

  async function addBoth() {
    await game.read('a', numbered(25));
    const held = await game.read('b', inHundreds);
    expect(held.holdReason).toMatch(/another unit.*100 on a/);
    await game.imports('accept', held.id, '--own-unit');
  }

  test('is converted, and shows both figures', async () => {
    await addBoth();
    await game.read('b', [...inHundreds, { name: 'Owl', value: 1.234567 }]);
    expect((await game.show('owl')).sources).toMatchObject([
      { value: 123.5, listedValue: 1.234567 },
    ]);
  });

  test('keeps its ratio within 2%, and while the reference is away', async () => {
    await addBoth();
    await game.read(
      'a',
      numbered(25, (value) => value * 1.02),
    );
    expect(await ratio()).toBe(100);
    game.wait(4 * DAY);
    await game.read(
      'b',
      numbered(25, (value) => value / 80),
    );
    expect(await ratio()).toBe(100);
  });

  test('does not move when only its ratio does, and an undo restores the ratio', async () => {
    await addBoth();
    game.wait(DAY);
    await game.read('b', [...inHundreds, { name: 'Owl', value: 2 }]);
    game.wait(DAY);
    const { id } = await game.read(
      'a',
      numbered(25, (value) => value * 1.2),
    );
    await game.read('b', [...inHundreds, { name: 'Owl', value: 2 }]);
    expect(await game.show('owl')).toMatchObject({ consensus: 240, changeTodayAbs: 0 });
    expect(await game.history('owl', 2)).toEqual([200, 240]);
    await game.imports('undo', id);
    expect(await game.history('owl', 2)).toEqual([200, 200]);
  });

  test('does not move when it rescales its figures', async () => {
    await addBoth();
    game.wait(DAY);
    await game.imports(
      'accept',
      (
        await game.read(
          'b',
          numbered(25, (value) => value / 10),
        )
      ).id,
    );
    expect(await game.show('item 5')).toMatchObject({ consensus: 50, changeTodayAbs: 0 });
    expect(await game.history('item 5', 2)).toEqual([50, 50]);
  });

  test('waits while it has no ratio', async () => {
    await game.read('b', { Owl: 1 });
    await game.query('update sources set own_unit = true where game_id = $1');
    expect((await game.read('b', inHundreds)).warnings).toEqual([
      expect.stringContaining('wait for a ratio'),
    ]);
    expect((await game.show('owl')).status).toBe('unpriced');
    await game.read('a', numbered(25));
    expect(await game.consensus('owl')).toBe(100);
  });

  test('is not held again once accepted as it is', async () => {
    await game.read('a', numbered(25));
    await game.imports('accept', (await game.read('b', inHundreds)).id);
    expect((await game.read('b', inHundreds)).status).toBe('applied');
  });
});

test('a copy is flagged from 50 shared items, and once marked casts no vote', async () => {
  await game.read('a', numbered(60));
  expect((await game.read('b', numbered(49))).warnings).toEqual([]);
  expect(
    (
      await game.read(
        'b',
        numbered(60, (value, at) => (at < 4 ? value + 1 : value)),
      )
    ).warnings,
  ).toEqual([]);
  const { warnings } = await game.read(
    'b',
    numbered(60, (value, at) => (at < 3 ? value + 1 : value)),
  );
  expect(warnings).toEqual([expect.stringContaining('b looks like a copy of a')]);
  expect(await game.consensus('item 1')).toBe(10.5);
  await game.query(`update sources set copy_of = 'a' where game_id = $1 and id = 'b'`);
  expect(await game.show('item 1')).toMatchObject({
    votes: 1,
    sources: [{ copyOf: null }, { copyOf: 'a' }],
  });
  expect(await game.history('item 1', 1)).toEqual([10]);
});

test('a reference list that comes second warns of an earlier list in another unit', async () => {
  game.id = 'blox-fruits';
  await game.read('mine', numbered(20));
  expect(
    await game.read(
      'bloxvalues',
      numbered(20, (value) => value * 1e6),
    ),
  ).toMatchObject({
    status: 'applied',
    warnings: [expect.stringMatching(/^mine: .*another unit/)],
  });
});
