import { fireEvent, screen } from '@testing-library/react-native';
import { createStandInBackend, GAME, ITEMS } from '../stand-in';
import { renderApp } from '../support/render-app';
import { choose, itemRow, rowNames, searchFor } from '../support/item-finder';

test('finds an item by its nickname, with its price and age, and opens it', async () => {
  const { runtime } = await renderApp('/items');
  await searchFor('bigboi');
  expect(rowNames()).toEqual(['Giant Panda']);
  expect(itemRow('Giant Panda')).toHaveTextContent(/“bigboi”200(just now|\d+ min ago)/);

  fireEvent.press(itemRow('Giant Panda'));
  expect(await screen.findByRole('heading', { name: 'Giant Panda' })).toBeOnTheScreen();
  expect(runtime.store.get().recentPicks).toEqual({ [GAME.id]: [ITEMS.panda] });
});

test('shows one row a family, in the form that was typed, and says what has no match', async () => {
  await renderApp('/items');
  await searchFor('cave dragn');
  expect(rowNames()).toEqual(['Cave Dragon']);
  await searchFor('g cave');
  expect(itemRow('Golden Cave Dragon')).toHaveTextContent(/90/);
  await searchFor('wolf');
  expect(itemRow('Mist Wolf')).toHaveTextContent(/Disputed80–120/);
  await searchFor('qqqq');
  expect(screen.getByText('Nothing matches “qqqq”')).toBeOnTheScreen();
});

test("browses recent picks, the week's moves and each category", async () => {
  await renderApp('/items', {
    saved: { recentPicks: { [GAME.id]: [ITEMS.mergedFox, 'pet-park_99'] } },
  });
  await screen.findByText('Recent');
  expect(rowNames().slice(0, 4)).toEqual([
    'Amber Fox',
    'Giant Panda',
    'Dusk Owl',
    'Golden Sun Lion',
  ]);
  choose('Falling');
  expect(itemRow('Dusk Owl')).toHaveTextContent(/−16.7%/);
  choose('Eggs');
  expect(rowNames()).toEqual(['Mystery Egg']);
  choose('Pets');
  fireEvent.press(screen.getByRole('button', { name: 'Highest first' }));
  expect(rowNames().slice(0, 2)).toEqual(['Cave Dragon', 'Pond Frog']);
});

test('an option leads to the nearest form that exists', async () => {
  await renderApp(`/item/${ITEMS.goldenDragon}`);
  expect(await screen.findByRole('radio', { name: 'Golden' })).toBeChecked();
  choose('Neon');
  expect(await screen.findByRole('radio', { name: 'Neon', checked: true })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Plain' })).toBeChecked();
});

test('offers a retry when the items have never loaded', async () => {
  const backend = createStandInBackend();
  backend.failWith('network');
  await renderApp('/items', { backend });
  await screen.findByText("Can't load the items");
  backend.failWith(null);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await searchFor('otter');
  expect(rowNames()).toEqual(['Brook Otter']);
});
