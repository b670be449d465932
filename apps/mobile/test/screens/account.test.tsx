import { createHash } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { inventoryActions } from '@/services/inventory/actions';
import { createStandInBackend, ITEMS } from '../stand-in';
import { REDIRECT_URI } from '../stand-in/account';
import { press } from '../support/press';
import { renderApp } from '../support/render-app';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `evenhand://${path}`,
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
  digestStringAsync: async (_algorithm, text) =>
    require('node:crypto').hash('sha256', text, 'base64'),
}));

const SIGN_IN = 'Sign in with Roblox';
const button = (name) => screen.findByRole('button', { name, disabled: false });
const shows = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const asked = (call = -1) =>
  Object.fromEntries(new URL(openAuthSessionAsync.mock.calls.at(call)[0]).searchParams);

const browserReturns = (params) =>
  openAuthSessionAsync.mockImplementation(async () => ({
    type: 'success',
    url: `${REDIRECT_URI}?${new URLSearchParams({ state: asked().state, ...params })}`,
  }));

async function signInWithAFox() {
  const app = await renderApp('/account');
  const edit = { itemId: ITEMS.fox, kind: 'owned', to: 2 };
  await act(() => inventoryActions(app.runtime).edit([edit], { item: () => undefined }));
  await press(SIGN_IN);
  await shows('All your changes are synced.');
  return app;
}

const expectFoxKept = ({ store }) =>
  expect(store.get().inventory).toMatchObject([{ quantity: 2, deleted: false }]);

beforeEach(() => {
  openAuthSessionAsync.mockReset();
  browserReturns({ code: 'Maple' });
});

test('signing in syncs, says what each side had, and keeps the token in secure storage', async () => {
  const { backend, device, unmount } = await signInWithAFox();
  await shows('The server held nothing.');
  await shows('This phone added 1 item.');
  const [token] = backend.accounts.tokens.keys();
  expect([...device.secrets.values.values()].join()).toContain(token);
  expect([...device.values.values()].join()).not.toContain(token);

  unmount();
  await renderApp('/settings', { backend, device });
  await shows('Signed in as Maple');
});

test('the server gets the verifier and the nonce that the browser was sent off with', async () => {
  const backend = createStandInBackend();
  const exchange = jest.spyOn(backend, 'createSession');
  await renderApp('/account', { backend });
  await press(SIGN_IN);
  await shows('All your changes are synced.');
  const [[{ codeVerifier, nonce }]] = exchange.mock.calls;
  expect(asked()).toMatchObject({
    nonce,
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    redirect_uri: REDIRECT_URI,
    scope: 'openid profile',
  });
});

test.each(['cancel', 'dismiss', 'access_denied'])(
  '%s is silent, and the next attempt is new',
  async (type) => {
    if (type === 'access_denied') browserReturns({ error: type });
    else openAuthSessionAsync.mockResolvedValue({ type });
    await renderApp('/account');
    await press(SIGN_IN);
    await press(SIGN_IN);
    await button(SIGN_IN);
    expect(screen.queryByRole('alert')).toBeNull();
    for (const name of ['state', 'nonce', 'code_challenge'])
      expect(asked(1)[name]).not.toBe(asked(0)[name]);
  },
);

test.each([
  ['the wrong state', () => browserReturns({ code: 'Maple', state: 'other' }), /didn't finish/],
  ["the provider's error", () => browserReturns({ error: 'server_error' }), /didn't finish/],
  ['no browser', () => openAuthSessionAsync.mockRejectedValue(new Error()), /didn't open/],
  ['a slow server', (backend) => backend.failWith('timeout'), /took too long/],
])('%s shows an error and signs nobody in', async (_name, arrange, message) => {
  const { backend } = await renderApp('/account');
  await button(SIGN_IN);
  arrange(backend);
  await press(SIGN_IN);
  await shows(message);
  expect(backend.accounts.tokens.size).toBe(0);
});

test('a link finishes a sign-in that began before the app was ended, once only', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
  const { backend, device, unmount } = await renderApp('/account');
  await press(SIGN_IN);
  await button(SIGN_IN);
  unmount();

  const link = `/sign-in?code=Maple&state=${asked().state}`;
  await renderApp(link, { backend, device });
  await shows('All your changes are synced.');
  await act(async () => router.push(link));
  await button('Sign out');
  expect(backend.accounts.tokens.size).toBe(1);
});

test.each([
  ['no provider', () => null],
  ['none for phones', (login) => ({ ...login, platforms: ['web'] })],
  ["none for this app's address", (login) => ({ ...login, redirectUris: [] })],
])('with %s, sign-in is unavailable', async (_name, change) => {
  const backend = createStandInBackend();
  backend.accounts.login = change(backend.accounts.login);
  await renderApp('/account', { backend });
  await shows(/^Sign-in is unavailable/);
});

test('offline, sign-in offers a retry', async () => {
  const backend = createStandInBackend();
  backend.failWith('network');
  await renderApp('/account', { backend });
  await shows(/Can't reach sign-in/);
  backend.failWith(null);
  await press('Try again');
  expect(await button(SIGN_IN)).toBeOnTheScreen();
});

test('signing out revokes the token and keeps the data', async () => {
  const { backend, runtime } = await signInWithAFox();
  await press('Sign out');
  await button(SIGN_IN);
  await waitFor(() => expect(backend.accounts.tokens.size).toBe(0));
  expectFoxKept(runtime);
});

test('a 401 signs out, says so and keeps the data', async () => {
  const { backend, runtime } = await signInWithAFox();
  backend.accounts.tokens.clear();
  await press('Sync now');
  await shows(/You were signed out/);
  await button(SIGN_IN);
  expectFoxKept(runtime);
});

test('a failed deletion shows an error and stays signed in, and can be tried again', async () => {
  const { backend, runtime } = await signInWithAFox();
  backend.failWith('server');
  await press('Delete account');
  await press('Delete for good');
  await shows(/Couldn't delete your account/);
  expect(runtime.store.get().account.session).not.toBeNull();

  backend.failWith(null);
  await press('Delete for good');
  await button(SIGN_IN);
  expect([backend.accounts.players.size, runtime.store.get().syncMarks.userId]).toEqual([0, null]);
  expectFoxKept(runtime);
});
