import { beforeEach, expect, test } from 'vitest';
import { adoptMe } from '../../src/games/adopt-me';
import { touchGame } from '../../src/services/games';
import { useGame } from '../support/values';

const game = useGame();

beforeEach(() => touchGame(game.service.ctx, game.id, { formAxes: adoptMe.formAxes }));

test('a sheet with forms in its names prices the same items as one with a form column', async () => {
  await game.sheet('a', 'name,form,value\nOwl,FR,110\nOwl,NFR,400\nFrost Dragon,MFR,900');
  const named = 'name,value\nFR Owl,112\nOwl - Neon Fly Ride,410\nFrost Dragon (MFR),910';
  expect(await game.sheet('b', named)).toMatchObject({
    newItems: 0,
    warnings: ['Read a form from 3 names, such as "FR Owl".'],
  });
  expect((await game.sheet('b', named)).changed).toBe(0);
  expect(await game.prices()).toEqual({
    'Fly Ride Owl': [110, 112],
    'Neon Fly Ride Owl': [400, 410],
    'Mega Fly Ride Frost Dragon': [900, 910],
  });
});

test('a form joins the plain row of its own sheet, whatever its id and category', async () => {
  await game.sheet('a', 'id,name,category,value\n1,Neon Owl,Neons,400\n2,Owl,Pets,100');
  expect((await game.catalogue()).names).toEqual(['Owl']);
  expect([await game.consensus('n owl'), await game.consensus('owl')]).toEqual([400, 100]);
});

test('a form is never given to one of two namesakes by chance', async () => {
  await game.sheet(
    'a',
    'name,category,value\nBat,Pets,1\nBat,Toys,2\nNeon Bat,,3\nMega Bat,Pets,4',
  );
  expect(await game.prices()).toEqual({
    'Bat (Pets)': [1],
    'Bat (Toys)': [2],
    'Neon Bat': [3],
    'Mega Bat (Pets)': [4],
  });
});

test('a name that only looks like a form stays whole', async () => {
  await game.sheet('a', 'name,form,value\nSign,,1\nNeon Sign,,2\nOwl,Neon,3');
  await game.sheet('b', 'name,value\nNeon Sign,2\nRide Potion,4\nLetter,5\nLetter M,6');
  expect((await game.catalogue()).names.join()).toBe(
    'Sign,Neon Sign,Owl,Ride Potion,Letter,Letter M',
  );
});

test("a link, merge or nickname never puts one form's price on another", async () => {
  await game.sheet('a', 'name,form,value\nOwl,,100\nOwl,Neon,400');
  await game.read('b', { Glowbird: 410 });
  for (const words of [
    ['link', 'b:1', 'neon owl'],
    ['merge', 'glowbird', 'n owl'],
    ['alias', 'neon owl', 'glowy'],
  ]) {
    await expect(game.curator('items', ...words)).rejects.toThrow('is one form of Owl');
  }
  expect(await game.prices()).toEqual({ Owl: [100], 'Neon Owl': [400], Glowbird: [410] });
});

test("a defined shop's wares can take a bell before any stock is read, in their plain form", async () => {
  game.id = 'blox-fruits';
  await game.sheet('a', 'name,value\nKitsune,450m\nPermanent Kitsune,5b\nFast Boats,9m');
  const { wares } = await game.curator('shop', 'show');
  expect(wares).toMatchObject([{ name: 'Kitsune', lastSeenAt: null }]);
  const inShop = async (name) => (await game.show(name)).item.inShop;
  expect([await inShop('kitsune'), await inShop('perm kitsune')]).toEqual([true, false]);
});
