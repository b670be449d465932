import { tradeLinkParams } from '@evenhand/contracts';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Share, Text } from 'react-native';
import { inventoryActions } from '@/services/inventory/actions';
import { createStandInBackend, GAME, ITEMS } from '../stand-in';
import { searchFor } from '../support/item-finder';
import { press } from '../support/press';
import { renderApp } from '../support/render-app';

// Jest has no app manifest, which is where links get their scheme.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: { scheme: 'evenhand' } },
}));

const verdict = () => screen.getByTestId('verdict');

async function openLink(query) {
  const app = await renderApp('/');
  await screen.findByTestId('verdict');
  await act(async () => router.push(`/trade?${query}`));
  await screen.findByRole('button', { name: 'Why?' });
  return app;
}

function openTrade(give, get) {
  const lines = Object.entries({ give, get }).map(([side, itemId]) => ({
    side,
    itemId,
    quantity: 1,
  }));
  return openLink(new URLSearchParams(tradeLinkParams(GAME.id, lines)));
}

const mark = (runtime, kind, itemId, to) =>
  act(() => inventoryActions(runtime).edit([{ itemId, kind, to }], { item: () => undefined }));

test('items picked for both sides get a verdict, which Clear takes away and Undo brings back', async () => {
  await renderApp('/');
  for (const [side, name] of [
    ['You give', 'Amber Fox'],
    ['You get', 'Sun Lion'],
  ]) {
    await press(`Add to ${side}`);
    await searchFor(name);
    await press(new RegExp(name));
    await press('Done');
  }
  // Only the lion's golden form has a price.
  expect(verdict()).toHaveTextContent(/WIN\+400\+400\.0%.*outside normal margin \(±5%\)/);

  await press('Clear');
  expect(verdict()).toHaveTextContent(/Is it a fair trade\?/);
  await press('Undo');
  expect(verdict()).toHaveTextContent(/WIN/);
});

test.each([
  [ITEMS.otter, /FAIR\+3\+3\.0%.*within normal margin/, /103/],
  [ITEMS.wolf, /UNCERTAIN.*−20.*LOSS.*\+20.*WIN/, /80–120.*Disputed/],
  [ITEMS.egg, /UNCERTAINMystery Egg has no price/, /No price/],
  [ITEMS.tortoise, /LOSSOld prices/, /Old · 30 h ago/],
  [ITEMS.owl, /WIN\+50/, /−16\.7% in a week/],
  [ITEMS.mergedFox, /FAIR0/, /Amber Fox/],
  ['pet-park_999', /UNCERTAINUnknown item has no price/, /Unknown item/],
])('a fox for %s', async (itemId, reading, line) => {
  await openTrade(ITEMS.fox, itemId);
  expect(verdict()).toHaveTextContent(reading);
  expect(within(screen.getByLabelText('You get')).getByTestId('trade-line')).toHaveTextContent(
    line,
  );
});

test("a line's form and quantity change in place, and too many for the game is noted", async () => {
  await openTrade(ITEMS.dragon, ITEMS.goldenLion);
  await press(/Cave Dragon/);
  fireEvent.press(screen.getByRole('radio', { name: 'Neon' }));
  fireEvent.changeText(screen.getByLabelText('Quantity'), '12');
  await press('Done');
  expect(verdict()).toHaveTextContent(/FAIR\+20/);
  expect(screen.getByText('3 items too many. The game has 9 slots.')).toBeOnTheScreen();

  await press(/Cave Dragon/);
  await press('Remove');
  expect(screen.getAllByTestId('trade-line')).toHaveLength(1);
});

test("a line that passes through another's form leaves that one as it was", async () => {
  await openLink('game=pet-park&give=10.2x10-neon&get=1&n=3');
  fireEvent.press(screen.getAllByTestId('trade-line')[0]);
  fireEvent.press(screen.getByRole('radio', { name: 'Neon' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Golden' }));
  await press('Done');
  const [golden, neon] = screen.getAllByTestId('trade-line');
  expect(golden).toHaveTextContent(/GoldenCave Dragon90/);
  expect(neon).toHaveTextContent(/NeonCave Dragon2 × 40/);
});

test('evening up a WIN offers what the user owns first', async () => {
  const { runtime } = await openTrade(ITEMS.owl, ITEMS.panda);
  await mark(runtime, 'owned', ITEMS.frog, 2);
  await press('Even it up');
  const [first] = screen.getAllByTestId('addition');
  expect(first).toHaveTextContent(/2 × Pond Frog.*You own this/);
  fireEvent.press(first);
  expect(verdict()).toHaveTextContent(/FAIR−10/);
});

test('a trade that was made moves items in My stuff until it is undone', async () => {
  const { runtime } = await openTrade(ITEMS.fox, ITEMS.otter);
  await mark(runtime, 'owned', ITEMS.fox, 1);
  const owned = () =>
    runtime.store.get().inventory.flatMap(({ itemId, deleted }) => (deleted ? [] : itemId));

  await press('I made this trade');
  await screen.findByText('My stuff is updated');
  expect(owned()).toEqual([ITEMS.otter]);
  await press('Undo');
  await screen.findByRole('button', { name: 'Why?' });
  expect(owned()).toEqual([ITEMS.fox]);
});

test("a trade goes to the phone's share sheet with its verdict and link", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openTrade(ITEMS.panda, ITEMS.owl);
  await press('Share');
  await press('Send to…');
  await act(async () => {});
  expect(share.mock.calls[0][0].message).toMatch(/LOSS, −50 .*trade\?game=pet-park&give=3&get=4/s);
});

test.each([
  ['game=pet-park&give=1&get=oops&n=2', /link is damaged/],
  ['game=no-such-game&give=1&get=2&n=2', /a game that Evenhand does not have/],
])('the link %s is refused, and changes nothing', async (query, message) => {
  const { runtime } = await renderApp(`/trade?${query}`);
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(runtime.store.get().currentGameId).toBe(GAME.id);
});

test('each game has a trade of its own', async () => {
  const { runtime } = await openTrade(ITEMS.fox, ITEMS.otter);
  const switchTo = (currentGameId) => act(() => runtime.store.update(() => ({ currentGameId })));
  await switchTo('sword-isles');
  expect(await screen.findByText('Is it a fair trade?')).toBeOnTheScreen();
  await switchTo(GAME.id);
  expect(verdict()).toHaveTextContent(/FAIR/);
});

test('an ad is labelled, and a report that fails says so', async () => {
  const report = jest.fn().mockRejectedValueOnce(new Error('offline')).mockResolvedValue();
  await renderApp('/', { adSlot: { height: 50, Banner: () => <Text>Buy socks</Text>, report } });
  expect(await screen.findByLabelText('Advertisement')).toHaveTextContent('AdBuy socks');
  await press('Report this ad');
  expect(await screen.findByText(/wasn't sent/)).toBeOnTheScreen();
  await press('Report this ad');
  expect(await screen.findByText(/was reported/)).toBeOnTheScreen();
});

test('prices that time out can be tried again, and no ad slot means no banner', async () => {
  const backend = createStandInBackend();
  backend.failWith('timeout');
  await renderApp('/', { backend });
  expect(await screen.findByText("Can't load the prices")).toBeOnTheScreen();
  backend.failWith(null);
  await press('Try again');
  expect(await screen.findByText('Is it a fair trade?')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Advertisement')).toBeNull();
});
