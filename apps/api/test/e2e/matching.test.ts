import { DAY } from '@evenhand/contracts';
import { describe, expect, test } from 'vitest';
import { useGame } from '../support/values';

const game = useGame();
const { prices } = game;
const unmatched = () => game.curator('items', 'unmatched');

describe.each([
  ['a', 'b'],
  ['b', 'a'],
])('reading %s before %s', (...order) => {
  async function readBoth(sheets) {
    for (const list of order) {
      await game.sheet(list, `id,name,category,rarity,value\n${sheets[list]}`);
    }
    return Object.values(await prices());
  }

  test('one name is one item, however it is spelt or categorised', async () => {
    expect(
      await readBoth({ a: '1,Traveler’s Gun,guns,,10', b: '7,TRAVELERS-GUN,gifts,,11' }),
    ).toEqual([[10, 11]]);
  });

  test('one name in two rarities that both lists know goes to the curator', async () => {
    const joined = await readBoth({
      a: '1,Cowboy,,rare,10\n2,Laser,,vintage,7\n3,Seer,,godly,3',
      b: '1,Cowboy,,vintage,4\n2,Cane,,rare,9\n3,Seer,,tier 1,3',
    });
    expect(joined.filter((figures) => figures.length > 1)).toEqual([[3, 3]]);
    expect((await unmatched())[0]).toMatchObject({ status: 'ambiguous', name: 'Cowboy' });
  });

  test('category tells equal names apart', async () => {
    await readBoth({ a: '1,Candy,Pet Wear,,10\n2,Candy,Toy,,500', b: '1,Candy,toys,,510' });
    expect(Object.values(await prices()).sort()).toEqual([[10], [500, 510]]);
    expect(await game.show('candy (pet wear)')).toMatchObject({ consensus: 10 });
  });

  test('equal names that nothing tells apart go to the curator', async () => {
    const joined = await readBoth({
      a: '1,Guitar,toy,rare,10\n2,Guitar,toy,epic,500',
      b: '1,Guitar,toy,,11',
    });
    expect(joined.filter((figures) => figures.length > 1)).toEqual([]);
    expect((await unmatched())[0]).toMatchObject({
      status: 'ambiguous',
      name: 'Guitar',
      familyId: null,
    });
  });

  test('a namesake is not joined by elimination, nor by a rarity against its category', async () => {
    const joined = await readBoth({
      a: '1,Bat,knife,rare,1\n2,Bat,gun,common,20\n3,Cat,pet,,7',
      b: '1,Bat,knife,rare,2\n2,Bat,pet,common,300\n3,Colt,gun,,8',
    });
    expect(joined.filter((figures) => figures.length > 1)).toEqual([[1, 2]]);
  });
});

describe("a list's own ids", () => {
  async function reread(before, after) {
    await game.sheet('a', `id,name,value\n${before}`);
    game.wait(DAY);
    return game.sheet('a', `id,name,value\n${after}`);
  }

  test('carry an item through a new name, and the old one still finds it', async () => {
    await reread('1,Leopard,100', '1,Tiger,105');
    expect(await game.show('leopard')).toMatchObject({
      item: { name: 'Tiger' },
      yesterdayValue: 100,
    });
  });

  test('do not carry a polled item to an unlike name until the curator agrees', async () => {
    await game.read('a', [{ externalId: '1', name: 'Leopard', value: 100 }]);
    game.wait(DAY);
    const renamed = [{ externalId: '1', name: 'Tiger', value: 105 }];
    expect((await game.read('a', renamed)).ambiguous).toBe(1);
    expect(await prices()).toEqual({ Leopard: [100] });
    await game.curator('items', 'link', 'a:tiger', 'leopard');
    await game.read('a', renamed);
    expect(await game.show('leopard')).toMatchObject({
      item: { name: 'Tiger' },
      changeTodayAbs: 5,
    });
  });

  test("do not make one year's item the next year's", async () => {
    await reread('1,Halloween Knife 2019,10', '1,Halloween Knife 2020,900');
    expect(await unmatched()).toMatchObject([
      { status: 'ambiguous', name: 'Halloween Knife 2020' },
    ]);
  });

  test('may be renumbered', async () => {
    await reread('1,Owl,100\n2,Crow,101\n3,Fox,102', '1,Crow,101\n2,Owl,100\n3,Hare,103');
    expect(await prices()).toEqual({ Owl: [100], Crow: [101], Fox: [102], Hare: [103] });
  });

  test('may be reused for something else, which waits for the curator', async () => {
    expect((await reread('1,Frost Dragon,400', '1,Cat,2')).ambiguous).toBe(1);
    await game.sheet('a', 'id,name,value\n1,Cat,3');
    expect(await prices()).toEqual({ 'Frost Dragon': [400] });
    await game.curator('items', 'link', 'a:cat', '--new');
    expect(await prices()).toEqual({ 'Frost Dragon': [400], Cat: [3] });
  });

  test('may be reused within a dated history', async () => {
    await game.sheet(
      'a',
      'id,name,value,measured_at\n1,Dragon,400,2027-01-01\n1,Cat,2,2027-01-02\n2,Leopard,9,2027-01-01\n2,Tiger,9,2027-01-02',
    );
    expect(await prices()).toEqual({ Dragon: [400], Cat: [2], Tiger: [9] });
  });

  test('may be renumbered within a dated history', async () => {
    await game.sheet(
      'a',
      'id,name,value,measured_at\n1,Owl,10,2027-01-01\n2,Crow,11,2027-01-01\n1,Crow,11,2027-01-02\n2,Owl,10,2027-01-02',
    );
    expect([await game.history('owl', 2), await game.history('crow', 2)]).toEqual([
      [10, 10],
      [11, 11],
    ]);
  });

  test('may differ from form to form', async () => {
    game.id = 'blox-fruits';
    const rows = [
      { externalId: '1', name: 'Dough', value: 1 },
      { externalId: '2', name: 'Dough', form: 'permanent', value: 9 },
    ];
    await game.read('a', rows.slice(0, 1));
    await game.read('a', rows);
    expect(await prices()).toEqual({ Dough: [1], 'Permanent Dough': [9] });
  });
});

test('an ambiguous row brings its history when it is linked, and stays linked', async () => {
  await game.sheet('a', 'name,rarity,value\nGuitar,rare,10\nGuitar,epic,500');
  game.wait(DAY);
  await game.read('b', { Guitar: 11 });
  game.wait(DAY);
  const [{ row, suggestions }] = await unmatched();
  expect(suggestions.map(({ name }) => name)).toEqual(['Guitar (Rare)', 'Guitar (Epic)']);
  await game.curator('items', 'link', row, 'Guitar (Rare)');
  await game.read('b', { Guitar: 12 });
  expect([await game.history('Guitar (Rare)', 3), await unmatched()]).toEqual([[10, 11, 12], []]);
});

test('a near name is its own item until it is linked, and its id then leads to the other', async () => {
  await game.read('a', { 'Fly Potion': 10, 'Ride Potion': 5 });
  await game.read('b', { 'Fly-A-Pet Potion': 11, 'Ride Potion': 5 });
  const [{ row, familyId, suggestions }] = await unmatched();
  expect(suggestions).toMatchObject([{ name: 'Fly Potion' }]);
  await game.curator('items', 'link', row, 'fly potion');
  await game.read('c', { 'Fly a Pet Potion': 12 });
  expect(await prices()).toEqual({ 'Fly Potion': [10, 11, 12], 'Ride Potion': [5, 5] });
  expect((await game.catalogue()).item(familyId).name).toBe('Fly Potion');
});

test('a whole sheet that corrects a rarity and a price keeps the item, and a part adds a namesake', async () => {
  await game.sheet('a', 'name,rarity,value\nBat,rare,10\nSaw,rare,3\nCat,rare,2');
  await game.sheet('a', 'name,rarity,value\nBat,epic,20\nSaw,rare,3\nCat,rare,2');
  expect(await prices()).toEqual({ Bat: [20], Saw: [3], Cat: [2] });
  await game.sheet('a', 'name,rarity,value\nBat,godly,500');
  expect(await prices()).toMatchObject({ 'Bat (Epic)': [20], 'Bat (Godly)': [500] });
});

test('a decimal point in a name tells it from another', async () => {
  await game.read('a', { '1.5x Luck': 10 });
  await game.read('b', { '15x Luck': 900 });
  expect(await prices()).toEqual({ '1.5x Luck': [10], '15x Luck': [900] });
});

test('a wrong join can be split', async () => {
  await game.sheet('a', 'name,category,value\nGhost,pet,10');
  await game.sheet('b', 'name,category,value\nGhost,knife,900');
  await game.curator('items', 'link', 'b:1', '--new');
  expect(await prices()).toEqual({ 'Ghost (Pet)': [10], 'Ghost (Knife)': [900] });
});

test('merged ids keep resolving, in every form and through a second merge', async () => {
  await game.sheet('a', 'name,form,value\nOwl,neon,40');
  await game.read('b', { Hooter: 10 });
  await game.read('c', { 'Night Bird': 11 });
  await game.curator('items', 'merge', `${game.id}_1`, 'hooter');
  await game.curator('items', 'merge', 'hooter', 'night bird');
  const [old, heir] = [`${game.id}_1_neon`, `${game.id}_3_neon`];
  expect((await game.service.get(`/items/${old}/values`)).body).toMatchObject({
    itemId: heir,
    consensus: 40,
  });
  expect(
    (await game.service.get(`/games/${game.id}/history?items=${old}`)).body.items[old].at(-1),
  ).toBe(40);
  expect((await game.catalogue()).item(old)).toMatchObject({
    id: heir,
    aliases: ['Hooter', 'Owl'],
  });
});

test('two items of one list are merged only by force', async () => {
  await game.read('a', { Owl: 10, Crow: 10 });
  await expect(game.curator('items', 'merge', 'owl', 'owl')).rejects.toThrow('Both are Owl');
  await expect(game.curator('items', 'merge', 'owl', 'crow')).rejects.toThrow('--force');
  await game.curator('items', 'merge', 'owl', 'crow', '--force');
  await game.read('a', { Owl: 10, Crow: 10 });
  expect(await prices()).toEqual({ Crow: [10] });
});

test('a name that a list rewords is offered to the curator, and an older like name is not', async () => {
  await game.read('a', { 'Eagle Matrix': 10, 'Eagle Matrix II': 90 });
  game.wait(DAY);
  await game.read('a', { 'Matrix Eagle': 11, 'Eagle Matrix II': 90 });
  const [dropped, ...others] = await unmatched();
  expect([dropped, others]).toMatchObject([
    { status: 'dropped', suggestions: [{ name: 'Matrix Eagle' }] },
    [],
  ]);
  await game.curator('items', 'link', dropped.row, 'matrix eagle');
  expect(await game.history('eagle matrix', 2)).toEqual([10, 11]);
});
