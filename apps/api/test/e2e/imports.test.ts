import { DAY, HOUR } from '@evenhand/contracts';
import { describe, expect, test } from 'vitest';
import { loadCatalogueWire } from '../../src/services/values/catalogue';
import { numbered, START, useGame } from '../support/values';

const game = useGame();
const rowsIn = (table) =>
  game.query(
    `select t.* from ${table} t join sources on key = source_key where game_id = $1 order by 1, 2, 3, 4`,
  );

describe('a bad reading changes nothing', () => {
  test.each([
    ['{}', /./],
    ['name,value\nOwl,1\nCrow,lots', /Row 3/],
    ['name,value\nOwl,1\nCrow,2\nOWL,3', /Row 4.*row 2 gives it another price/],
    ['name,value,measured_at\nOwl,1,2027-01-03', /Row 2.*in the future/],
  ])('%j', async (text, message) => {
    await game.read('a', { Owl: 100 });
    game.wait(HOUR);
    await expect(game.sheet('a', text)).rejects.toThrow(message);
    await expect(game.sheet('b', text)).rejects.toThrow(message);
    expect(await game.show('owl')).toMatchObject({
      consensus: 100,
      measuredAt: '2027-01-02T16:00:00.000Z',
    });
    expect(await game.query('select id from sources where game_id = $1')).toEqual([{ id: 'a' }]);
  });

  test('nor does it, or a dry run, create a defined game', async () => {
    game.id = 'adopt-me';
    await expect(game.read('elvebredd', [])).rejects.toThrow('no rows');
    await expect(game.read('elvebredd', { Owl: null })).rejects.toThrow('no prices');
    await expect(game.read('elvebredd', { Owl: Infinity })).rejects.toThrow('not a price');
    await expect(
      game.sheet('a', 'name,value\nOwl,1', '--measured-at', '2028-01-01'),
    ).rejects.toThrow('future');
    expect(await game.sheet('a', 'name,value\nOwl,1', '--dry-run')).toMatchObject({
      id: null,
      newItems: 1,
    });
    expect(await game.query('select id from games where id = $1')).toEqual([]);
  });
});

describe('holds', () => {
  const crashed = numbered(20, (value) => value / 10);

  test('a list that drops 90% at once waits, and is applied at its own date when accepted', async () => {
    await game.read('a', numbered(20));
    game.wait(HOUR);
    const held = await game.read('a', crashed);
    expect(held).toMatchObject({ status: 'held', holdReason: expect.stringContaining('90%') });
    expect(await game.consensus('item 1')).toBe(10);
    expect((await game.imports('show', held.id)).largestMoves[0]).toMatchObject({
      name: 'Item 1',
      from: 10,
      to: 1,
    });
    game.wait(HOUR);
    await game.imports('accept', held.id);
    expect(await game.show('item 1')).toMatchObject({
      consensus: 1,
      measuredAt: '2027-01-02T17:00:00.000Z',
    });
    await expect(game.imports('accept', held.id)).rejects.toThrow('is accepted, not held');
  });

  test('only the newest held read of a list waits, and it can be rejected', async () => {
    await game.read('a', numbered(20));
    await game.read('a', crashed);
    const { id } = await game.read('a', crashed);
    expect(await game.curator('imports', 'list', '--held')).toMatchObject([{ id }]);
    await game.imports('reject', id);
    expect([
      await game.curator('imports', 'list', '--held'),
      await game.consensus('item 1'),
    ]).toEqual([[], 10]);
  });

  test('a list that loses most of its prices is held, and one of 19 items never is', async () => {
    await game.read('a', numbered(20));
    expect(
      (
        await game.read(
          'a',
          numbered(20, (value, at) => (at ? null : value)),
        )
      ).status,
    ).toBe('held');
    expect((await game.read('a', crashed.slice(1))).status).toBe('applied');
  });

  test('a short list is applied with a warning', async () => {
    await game.read('a', numbered(40));
    expect(await game.read('a', numbered(21))).toMatchObject({
      status: 'applied',
      warnings: [expect.stringContaining('21 of the 40')],
    });
  });
});

test('a polled list freezes after 14 days without a change, and thaws with one', async () => {
  for (let day = 0; day <= 17; day++) {
    game.service.clock.now = START + day * DAY;
    await game.read('a', { Owl: 100, Crow: 5 });
  }
  expect(await game.show('owl')).toMatchObject({
    status: 'expired',
    measuredAt: '2027-01-15T16:00:00.000Z',
  });
  await game.read('a', { Owl: 100, Crow: 6 });
  expect(await game.history('owl', 5)).toEqual([100, null, null, null, 100]);
});

test('hourly reads add a row only for a day on which a figure changed, and the log stays short', async () => {
  for (let hour = 0; hour < 110; hour++) {
    game.wait(HOUR);
    await game.read('a', { Owl: 100, Crow: hour });
  }
  expect(await game.history('owl', 6)).toEqual(Array(6).fill(100));
  expect([(await rowsIn('figures')).length, (await rowsIn('imports')).length]).toEqual([
    1 + 6,
    100,
  ]);
});

test('imports that run at once take turns', async () => {
  await Promise.all(['a', 'b', 'c', 'a', 'b', 'c'].map((list) => game.read(list, numbered(30))));
  expect([(await game.catalogue()).names.length, (await game.show('item 30')).votes]).toEqual([
    30, 3,
  ]);
});

describe('undo', () => {
  const snapshot = async () => [
    { ...(await loadCatalogueWire(game.service.ctx, game.id)), game: null },
    await rowsIn('figures'),
    await rowsIn('listings'),
  ];

  test('puts back figures, dates, names, forms and nicknames', async () => {
    await game.sheet('a', 'id,name,value\n1,Owl,100\n2,Crow,50\n3,Fox,5');
    const before = await snapshot();
    game.wait(DAY);
    const { id } = await game.sheet(
      'a',
      'id,name,form,value,aliases\n1,Barn Owl,,101,hoot\n1,Barn Owl,neon,9,\n3,Fox,,5,\n4,Junk,,1,',
    );
    await game.imports('undo', id);
    expect(await snapshot()).toEqual(before);
    await expect(game.imports('undo', id)).rejects.toThrow('is undone');
  });

  test('takes back the form options that it added, unless another list has used them since', async () => {
    const labels = async () =>
      (await game.catalogue()).game.formAxes.flatMap(({ options }) =>
        options.map(({ label }) => label),
      );
    await game.imports('undo', (await game.sheet('a', 'name,form,value\nOwl,Goldn,1')).id);
    expect(await labels()).toEqual([]);
    const { id } = await game.sheet('a', 'name,form,value\nOwl,Goldn,1\nOwl,Neon,2');
    await game.sheet('b', 'name,form,value\nCrow,Neon,3');
    await game.imports('undo', id);
    expect([await labels(), await game.consensus('neon crow')]).toEqual([['Normal', 'Neon'], 3]);
  });

  test('of an earlier import names the later ones, and takes them along only when asked', async () => {
    await game.read('a', { Owl: 100 });
    const before = await snapshot();
    const bad = await game.read('a', { Owl: 1 });
    game.wait(DAY);
    const later = await game.read('a', { Owl: 2 });
    await expect(game.imports('undo', bad.id)).rejects.toThrow(`${later.id}. Add --with-later`);
    expect(await game.imports('undo', bad.id, '--with-later')).toEqual({
      undone: [later.id, bad.id],
    });
    expect(await snapshot()).toEqual(before);
  });

  test("keeps what another list has priced since, and never gives an item's id to another", async () => {
    const { id } = await game.read('a', { Owl: 100, Crow: 50 });
    await game.read('b', { Owl: 104 });
    await game.imports('undo', id);
    expect([(await game.catalogue()).names, await game.consensus('owl')]).toEqual([['Owl'], 104]);
    await game.read('a', { Fox: 1, Crow: 50 });
    expect([(await game.show('crow')).itemId, (await game.show('fox')).itemId]).toEqual([
      `${game.id}_2`,
      `${game.id}_3`,
    ]);
  });
});

test('a defined list takes a CSV file as a spreadsheet, and JSON only when told that it is one', async () => {
  game.id = 'murder-mystery-2';
  await game.sheet('mm2values', 'name,value\nSeer,3');
  expect(await game.consensus('seer')).toBe(3);
  const file = game.service.file('sheet.json', '[{"name":"Seer","value":4}]');
  const importJson = (...flags) => game.curator('import', file, '--source', 'mm2values', ...flags);
  await expect(importJson()).rejects.toThrow('Cannot read');
  await importJson('--sheet');
  expect(await game.consensus('seer')).toBe(4);
});
