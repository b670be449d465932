import { DAY, toInstant } from '@evenhand/contracts';
import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { getNetworkStateAsync } from 'expo-network';
import { CODE, createStandInBackend, OTHER_GAME } from '../stand-in';
import { press } from '../support/press';
import { renderApp } from '../support/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const QUESTION = 'Did it work?';

const copy = () => press(`Copy ${CODE.code}`);

test('cards give the code, its reward, dates and counts, newest first and the expired last', async () => {
  const backend = createStandInBackend();
  const [known] = backend.data.codes;
  const aged = (code, days, status) => ({
    ...known,
    id: code,
    code,
    status,
    firstSeenAt: toInstant(Date.now() - days * DAY),
  });
  backend.data.codes = [aged('GONE', 0, 'likely_expired'), aged('OLD', 9, 'active'), known];
  backend.credits = async () => [
    { id: 'wiki', name: 'Park Wiki', kind: 'codes', homepage: 'https://wiki.example', note: null },
  ];
  await renderApp('/codes', { backend });

  const [first, second, third] = await screen.findAllByTestId('code-card');
  expect(first).toHaveTextContent(
    /FREEPETS.*2 pet eggs.*3 worked.*1 failed.*Last worked 1 h ago.*First seen 5 h ago/,
  );
  expect(second).toHaveTextContent(/OLD.*First seen 9 days ago/);
  expect(third).toHaveTextContent(/GONE.*Likely expired/);
  expect(await screen.findByText('Open the menu and tap Codes.')).toBeOnTheScreen();
  expect(await screen.findByRole('link', { name: 'Park Wiki' })).toBeOnTheScreen();
});

test('Copy asks whether it worked, reports the answer, and does not ask again', async () => {
  const { backend } = await renderApp('/codes');
  await copy();
  expect(setStringAsync).toHaveBeenCalledWith('FREEPETS');
  await press('No');
  expect(await screen.findByText('You said it failed')).toBeOnTheScreen();
  expect(screen.getByText('2 failed')).toBeOnTheScreen();
  expect(backend.data.reports).toMatchObject([{ codeId: CODE.id, worked: false }]);
  await copy();
  expect(screen.queryByText(QUESTION)).toBeNull();
});

test('the question is still there after a restart, and Skip sends nothing', async () => {
  const { backend, device, unmount } = await renderApp('/codes');
  await copy();
  unmount();
  const { runtime } = await renderApp('/', { backend, device });
  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
  await press('Skip');
  await waitFor(() => expect(screen.queryByText(QUESTION)).toBeNull());
  expect([runtime.store.get().outbox, backend.data.reports]).toEqual([[], []]);
});

test('an answer whose reply never comes shows at once, and counts once through two restarts', async () => {
  const backend = createStandInBackend();
  const hanging = {
    ...backend,
    reportCode: (...args) => backend.reportCode(...args).then(() => new Promise(() => {})),
  };
  const first = await renderApp('/codes', { backend: hanging });
  await copy();
  await press('Yes');
  expect(screen.getByTestId('code-card')).toHaveTextContent(/not sent yet.*4 worked.*just now/);
  await act(() => first.runtime.queryClient.refetchQueries());
  first.unmount();

  for (const [server, text] of [
    [hanging, /not sent yet/],
    [backend, 'You said it worked'],
  ]) {
    const { unmount } = await renderApp('/codes', { backend: server, device: first.device });
    expect(await screen.findByText(text)).toBeOnTheScreen();
    expect(screen.getByText('4 worked')).toBeOnTheScreen();
    unmount();
  }
  expect(backend.data.reports).toHaveLength(1);
});

test('a copy that fails says so and asks nothing', async () => {
  setStringAsync.mockResolvedValueOnce(false);
  await renderApp('/codes');
  await copy();
  expect(await screen.findByText(/Couldn't copy/)).toBeOnTheScreen();
  expect(screen.queryByText(QUESTION)).toBeNull();
});

test('a server that times out gives a retry at first, and saved codes after that', async () => {
  const backend = createStandInBackend();
  backend.failWith('timeout');
  const { runtime } = await renderApp('/codes', { backend });
  expect(await screen.findByText("Can't load the codes")).toBeOnTheScreen();
  backend.failWith(null);
  await press('Try again');
  await screen.findByText(CODE.code);

  backend.failWith('timeout');
  await act(() => runtime.queryClient.refetchQueries());
  expect(await screen.findByText(/^Offline — data from/)).toBeOnTheScreen();
  expect(screen.getByText(CODE.code)).toBeOnTheScreen();
});

test('a game without codes says so', async () => {
  await renderApp('/codes', { saved: { currentGameId: OTHER_GAME.id } });
  expect(await screen.findByText('No codes known for this game yet.')).toBeOnTheScreen();
});

test('codes and the shop show offline even if their tabs were never opened', async () => {
  const { backend } = await renderApp('/');
  await screen.findByText('Is it a fair trade?');
  backend.failWith('network');
  await press('Codes', 'tab');
  expect(await screen.findByText(CODE.code)).toBeOnTheScreen();
  await press('Shop', 'tab');
  expect(await screen.findByText('Amber Fox')).toBeOnTheScreen();
});

test('a server that answers is not called offline, whatever the system says', async () => {
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false });
  await renderApp('/codes');
  await screen.findByText(CODE.code);
  expect(screen.queryByText(/^Offline/)).toBeNull();
});
