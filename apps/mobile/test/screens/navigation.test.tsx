import { fireEvent, screen } from '@testing-library/react-native';
import { createStandInBackend, OTHER_GAME } from '../stand-in';
import { press } from '../support/press';
import { renderApp } from '../support/render-app';

const FIRST_LAUNCH = { currentGameId: null };

test('a first launch asks for a game, goes on to Trade, and remembers it', async () => {
  const { device, unmount } = await renderApp('/', { saved: FIRST_LAUNCH });
  expect(await screen.findByText('Win, fair or loss?')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();

  await press(/Sword Isles/);
  expect(await screen.findByRole('tab', { name: 'Trade' })).toBeSelected();

  unmount();
  await renderApp('/', { device });
  expect(await screen.findByRole('button', { name: 'Sword Isles. Change game' })).toBeOnTheScreen();
});

test('the header leads to the picker, which searches and switches', async () => {
  const { runtime } = await renderApp('/');
  await press('Pet Park. Change game');

  fireEvent.changeText(await screen.findByLabelText('Search games'), 'zzz');
  expect(screen.getByText('No game by that name')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Search games'), 'isl');
  expect(screen.queryByText('Your current game')).toBeNull();

  await press(/Sword Isles/);
  expect(await screen.findByRole('button', { name: 'Sword Isles. Change game' })).toBeOnTheScreen();
  expect(runtime.store.get().currentGameId).toBe(OTHER_GAME.id);
});

test('a first launch that times out explains itself and can be retried', async () => {
  const backend = createStandInBackend();
  backend.failWith('timeout');
  await renderApp('/', { backend, saved: FIRST_LAUNCH });
  expect(await screen.findByText("Can't load the games")).toBeOnTheScreen();

  backend.failWith(null);
  await press('Try again');
  expect(await screen.findByText('Pet Park')).toBeOnTheScreen();
});

test('a server with no games says so', async () => {
  const backend = createStandInBackend();
  backend.data.games = [];
  await renderApp('/', { backend, saved: FIRST_LAUNCH });
  expect(await screen.findByText('No games yet')).toBeOnTheScreen();
});

test('an invented game is marked as a sample in the header', async () => {
  const backend = createStandInBackend();
  backend.data.games = backend.data.games.map((game) => ({ ...game, sample: true }));
  await renderApp('/', { backend });
  expect(await screen.findByText('Sample')).toBeOnTheScreen();
});

test('an unknown address offers the way home', async () => {
  await renderApp('/nowhere');
  await press('Go to Trade');
  expect(await screen.findByRole('tab', { name: 'Trade' })).toBeSelected();
});

test('a screen that throws gives way to an apology, and can be tried again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const Banner = jest.fn(() => {
    throw new Error('Broken');
  });
  await renderApp('/', { adSlot: { height: 50, Banner } });
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();

  Banner.mockReturnValue(null);
  await press('Try again');
  expect(await screen.findByRole('tab', { name: 'Trade' })).toBeSelected();
  logged.mockRestore();
});
