import { DAY, encodeCatalogue, toInstant } from '@evenhand/contracts';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { createStandInBackend, GAME, ITEMS } from '../stand-in';
import { renderApp } from '../support/render-app';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openBrowserAsync: jest.fn(async () => ({})),
}));

async function openItem(itemId, options) {
  const app = await renderApp(`/item/${itemId}`, options);
  return { ...app, card: await screen.findByTestId('price-card') };
}

/** A backend whose only item, Amber Fox, has a price from each of these lists. */
function backendWith(lists) {
  const backend = createStandInBackend();
  const prices = lists.map((list) => ({
    sourceId: list.id,
    measuredAt: Date.now(),
    ...list.price,
  }));
  backend.data.catalogues[GAME.id] = encodeCatalogue({
    game: GAME,
    lists: lists.map(({ price, ...list }) => ({
      name: list.id,
      homepage: null,
      note: null,
      ...list,
    })),
    families: [{ number: 1, name: 'Amber Fox', items: [{ prices }] }],
  });
  return backend;
}

test('shows the name, nicknames, price, changes and actions', async () => {
  const { card } = await openItem(ITEMS.panda);
  expect(screen.getByRole('heading', { name: 'Giant Panda' })).toBeOnTheScreen();
  expect(screen.getByText('Also called bigboi')).toBeOnTheScreen();
  expect(card).toHaveTextContent(/2 lists agree200Measured/);
  expect(screen.getByTestId('change-Today')).toHaveTextContent('Today+25.0%+40');
  expect(screen.getByTestId('change-30 days')).toHaveTextContent('30 days—');
  expect(await screen.findByRole('checkbox', { name: 'Own' })).toBeOnTheScreen();
  expect(screen.getByText('Shop bell')).toBeOnTheScreen();
});

test.each([
  ['a disputed item', ITEMS.wolf, /Sources disagree80–120/],
  ['an old price', ITEMS.tortoise, /75.*old · 30 h ago/],
  ['an unpriced item', ITEMS.egg, /No price/],
  ['an id that was merged', ITEMS.mergedFox, /agree100/],
])('%s', async (_case, itemId, text) => {
  expect((await openItem(itemId)).card).toHaveTextContent(text);
});

test('after 72 hours only the last known price is left', async () => {
  const { card } = await openItem(ITEMS.fox, {
    backend: createStandInBackend(Date.now() - 4 * DAY),
  });
  expect(card).toHaveTextContent(/Last known100.*old · 4 days ago/);
  expect(screen.getAllByText('Not counted: over 3 days old')).toHaveLength(2);
});

test('one wild list leaves the consensus, and the range is shown', async () => {
  const lists = [100, 102, 99_999_999].map((value) => ({ id: `list-${value}`, price: { value } }));
  const { card } = await openItem(ITEMS.fox, { backend: backendWith(lists) });
  expect(card).toHaveTextContent(/Sources disagree102.*100–100M/);
});

test("the table gives each list's own figure, demand and last change, and marks a copy", async () => {
  const backend = backendWith([
    { id: 'north', homepage: 'https://north.example/', price: { value: 330, demand: 'High' } },
    { id: 'echo', homepage: 'javascript:alert(1)', copyOf: 'north', price: { value: 330 } },
  ]);
  const reply = await backend.itemValues(ITEMS.fox);
  Object.assign(reply.sources[0], { listedValue: 2, changedAt: toInstant(Date.now() - 5.5 * DAY) });
  backend.itemValues = async () => ({ ...reply, change30d: { abs: 30, pct: 10, from: 300 } });

  const { card } = await openItem(ITEMS.fox, { backend });
  expect(await screen.findByText("2 in the list's own unit")).toBeOnTheScreen();
  const [north, echo] = screen.getAllByTestId('source-row');
  expect(north).toHaveTextContent(/Last changed 5 days ago.*Demand: High330/);
  expect(echo).toHaveTextContent(/Not counted: it copies north/);
  expect(card).toHaveTextContent(/One list only.*30 days\+10.0%/);

  fireEvent.press(screen.getByRole('link'));
  expect(openBrowserAsync.mock.calls).toEqual([['https://north.example/']]);
});

test('a 30-day change worked out on an earlier day is not shown', async () => {
  const backend = createStandInBackend();
  const reply = await backend.itemValues(ITEMS.tortoise);
  reply.sources[0].listedValue = 2;
  backend.itemValues = async () => ({ ...reply, change30d: { abs: 25, pct: 50, from: 50 } });

  await openItem(ITEMS.tortoise, { backend });
  await screen.findByText("2 in the list's own unit");
  expect(screen.getByTestId('change-30 days')).toHaveTextContent('30 days—');
});

test('a saved catalogue that the server has moved on from is read again', async () => {
  const { device, runtime, unmount } = await renderApp('/');
  await screen.findByRole('button', { name: 'Add to You give' });
  unmount();
  await runtime.cacheSaved();

  const backend = backendWith([{ id: 'north', price: { value: 140 } }]);
  await openItem(ITEMS.fox, { device, backend });
  await waitFor(() => expect(screen.getByTestId('price')).toHaveTextContent('140'));
});

test("choosing a form shows that form's own price", async () => {
  await openItem(ITEMS.dragon);
  fireEvent.press(screen.getByRole('radio', { name: 'Golden' }));
  expect(await screen.findByRole('heading', { name: 'Golden Cave Dragon' })).toBeOnTheScreen();
  expect(screen.getByTestId('price')).toHaveTextContent('90');
});

test('the curve breaks at day 12, and a finger or a screen reader steps through it', async () => {
  await openItem(ITEMS.panda);
  const curve = await screen.findByRole('adjustable', {
    name: /From 160 .* to 200 .*1 day not measured/,
  });
  expect(screen.getAllByTestId('curve-line')).toHaveLength(2);

  fireEvent(curve, 'layout', { nativeEvent: { layout: { width: 300 } } });
  fireEvent(curve, 'responderMove', { nativeEvent: { locationX: 115 } });
  expect(curve).toHaveAccessibilityValue({ now: 12, text: /Not measured$/ });
  fireEvent(curve, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(curve).toHaveAccessibilityValue({ now: 13, text: /: 160$/ });
});

test('an item of another game opens, and offers to switch to that game', async () => {
  const { runtime } = await openItem('sword-isles_1');
  expect(runtime.store.get().currentGameId).toBe(GAME.id);
  fireEvent.press(screen.getByRole('button', { name: 'Switch to Sword Isles to trade it' }));
  expect(await screen.findByRole('button', { name: 'Add to You get' })).toBeOnTheScreen();
  expect(runtime.store.get().currentGameId).toBe('sword-isles');
});
