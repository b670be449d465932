import { expect, test } from 'vitest';
import { catalogueOf, GAME, hoursAgo, NOW } from '../../test/catalogue';
import { decodeCatalogue, encodeCatalogue } from '../catalogue';
import { browseFamilies, categoriesOf, weeklyTrends } from '.';

const browse = (catalogue, order, category = null) =>
  browseFamilies(catalogue, { category, order }, NOW).map(({ name }) => name);

test('browses by the reconciled price, with the unpriced last either way', () => {
  const catalogue = catalogueOf({
    Egg: null,
    Owl: [99_999, 100, 102],
    Crow: 300,
    Wolf: [120, 180],
    Mud: 0,
  });
  expect(browse(catalogue, 'highest')).toEqual(['Crow', 'Wolf', 'Owl', 'Mud', 'Egg']);
  expect(browse(catalogue, 'lowest')).toEqual(['Mud', 'Owl', 'Wolf', 'Crow', 'Egg']);
});

test('browses by category, and lists the largest first', () => {
  const families = Object.entries({ Ball: 'toys', Owl: 'pets', Crow: 'pets', Mud: null }).map(
    ([name, category], at) => ({ number: at + 1, name, category, items: [{}] }),
  );
  const catalogue = decodeCatalogue(encodeCatalogue({ game: GAME, lists: [], families }));
  expect(categoriesOf(catalogue)).toEqual(['pets', 'toys']);
  expect(browse(catalogue, 'highest', 'pets')).toEqual(['Owl', 'Crow']);
});

test("ranks the week's moves, without expired prices or those that have no consensus", () => {
  const catalogue = catalogueOf({
    Steady: { value: 100, weekAgo: 100 },
    Up: { value: 110, weekAgo: 100 },
    Soaring: { value: 3, weekAgo: 2 },
    Down: { value: 80, weekAgo: 100 },
    New: 100,
    Expired: { value: 500, weekAgo: 100, measuredAt: hoursAgo(80) },
    Split: [{ value: 80, weekAgo: 10 }, 120],
  });
  const { rising, falling } = weeklyTrends(catalogue, NOW);
  expect(rising.map((id) => catalogue.item(id).name)).toEqual(['Soaring', 'Up']);
  expect(falling.map((id) => catalogue.item(id).name)).toEqual(['Down']);
});
