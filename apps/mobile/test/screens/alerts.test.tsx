import { DEFAULT_ALERT_SETTINGS, MINUTE, SECOND } from '@evenhand/contracts';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import { inventoryActions } from '@/services/inventory/actions';
import { createRuntime } from '@/services/runtime';
import { checkAlertsInBackground } from '../../dev/alerts/background';
import { createAlertChannel } from '../../dev/alerts/channel';
import { createMemoryDevice, createStandInBackend, GAME, ITEMS, OTHER_GAME } from '../stand-in';
import { renderApp } from '../support/render-app';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const START = new Date(2027, 0, 2, 15, 40).getTime();

/** The phone's side: it holds a dated notification until its time, and shows others at once. */
function playPhone({ answer = true, granted = false } = {}) {
  const timers = new Map();
  const shown = [];
  let status = { granted, canAskAgain: true };
  Notifications.getPermissionsAsync.mockImplementation(async () => status);
  Notifications.requestPermissionsAsync.mockImplementation(
    async () => (status = { granted: answer, canAskAgain: Platform.OS === 'android' }),
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) =>
    clearTimeout(timers.get(id)),
  );
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    const show = () => shown.push({ ...request, at: Date.now() });
    if (request.trigger?.type !== 'date') show();
    else timers.set(request.identifier, setTimeout(show, request.trigger.date - Date.now()));
  });
  return shown;
}

let backend;
beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: START });
  backend = createStandInBackend();
});
afterEach(() => jest.useRealTimers());

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function open(path, options = {}) {
  const app = await renderApp(path, { backend, alertChannel: createAlertChannel(), ...options });
  await pass(10);
  await pass(10);
  return app;
}

async function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await pass(SECOND);
}
const toggleBell = () => press('switch', 'Bell for Amber Fox');

const ownPanda = (runtime) =>
  inventoryActions(runtime).edit([{ itemId: ITEMS.panda, kind: 'owned', to: 1 }], {
    item: () => undefined,
  });

test('one bell, three reconnects and a restart make one alert, counted once', async () => {
  const shown = playPhone();
  const { device, unmount } = await open('/shop');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await toggleBell();
  for (const online of [false, true, false, true, false, true]) {
    act(() => onlineManager.setOnline(online));
    await pass(SECOND);
  }
  unmount();
  const { runtime } = await open('/alerts', { device });
  expect(screen.getByText('Coming up')).toBeOnTheScreen();

  await pass(5 * MINUTE);
  expect(shown).toMatchObject([
    {
      at: START + MINUTE,
      content: { title: 'In stock: Amber Fox' },
      trigger: { type: 'date', channelId: 'alerts' },
    },
  ]);
  expect(runtime.store.get().alertLedger.records).toMatchObject([{ sent: true }]);
  expect(Notifications.setNotificationChannelAsync.mock.calls.length > 0).toBe(
    Platform.OS === 'android',
  );
});

test('on a phone that is 3 minutes slow, the bell still rings in 1 minute', async () => {
  const shown = playPhone();
  backend.data.clockOffsetMs = 3 * MINUTE;
  jest.setSystemTime(START - 3 * MINUTE);
  await open('/shop');
  await toggleBell();
  await pass(5 * MINUTE);
  expect(shown.map(({ at }) => at)).toEqual([START - 2 * MINUTE]);
});

test('a bell that is taken off does not ring', async () => {
  const shown = playPhone();
  await open('/shop');
  await toggleBell();
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  await toggleBell();
  await pass(5 * MINUTE);
  expect(shown).toEqual([]);
});

test('a bell is cancelled when the stock is corrected', async () => {
  const shown = playPhone();
  const { runtime } = await open('/shop');
  await toggleBell();
  backend.data.shop.items = [ITEMS.otter];
  await act(() => runtime.queryClient.invalidateQueries());
  await pass(5 * MINUTE);
  expect(shown).toEqual([]);
});

test('a refusal shows the message, with a button that opens settings', async () => {
  playPhone({ answer: false });
  await open('/shop');
  await toggleBell();
  expect(screen.getByText('Notifications off in system settings')).toBeOnTheScreen();
  await press('button', 'Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a new code is announced, and a tap opens it in its own game', async () => {
  const shown = playPhone({ granted: true });
  const alertSettings = { ...DEFAULT_ALERT_SETTINGS, followedGameIds: [GAME.id] };
  await open('/', { saved: { alertSettings, currentGameId: OTHER_GAME.id } });
  backend.data.codes.push({ ...backend.data.codes[0], id: 'code-2', code: 'SPRING' });
  await pass(3 * MINUTE);
  expect(shown).toMatchObject([
    { content: { title: 'New Pet Park code', body: 'SPRING: 2 pet eggs' } },
  ]);

  const [tap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () => tap({ notification: { request: shown[0] } }));
  await pass(SECOND);
  expect(screen.getByText('SPRING')).toBeOnTheScreen();
});

test('a background pull announces a move, and the tap that launches the app opens the item', async () => {
  const shown = playPhone({ granted: true });
  const device = createMemoryDevice();
  const closedApp = createRuntime({ backend, device, alertChannel: createAlertChannel() });
  await closedApp.ready;
  await ownPanda(closedApp);
  checkAlertsInBackground(closedApp);
  const [name, task] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  await Promise.all([task(), task(), pass(10 * SECOND)]);
  expect(shown).toMatchObject([
    { content: { title: 'Giant Panda is up', body: '+25.0% since yesterday, when it was 160.' } },
  ]);

  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: shown[0] },
  });
  await open('/', { device });
  expect(screen.getByRole('heading', { name: 'Giant Panda' })).toBeOnTheScreen();
  expect(shown).toHaveLength(1);
});

test('with no channel, alerts are still listed, and the app says why they are silent', async () => {
  const { runtime } = await open('/alerts', { alertChannel: undefined });
  expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
  await act(() => ownPanda(runtime));
  await pass(SECOND);
  expect(screen.getByText('Giant Panda is up')).toBeOnTheScreen();
  expect(screen.getByText(/This build has no system notifications/)).toBeOnTheScreen();
});

test.each([
  ['is told while the stock is there', 5, 1],
  ['is not told once the stock has gone', 12, 0],
])('a bell that fell due while the app was closed %s', async (_, minutes, told) => {
  const { device, unmount } = await open('/shop', { alertChannel: undefined });
  await toggleBell();
  unmount();
  await pass(minutes * MINUTE);

  await open('/', { device, alertChannel: undefined });
  await pass(SECOND);
  expect(screen.queryAllByText(/^In stock: Amber Fox/)).toHaveLength(told);
});
