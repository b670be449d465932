import { DAY, DEFAULT_ALERT_SETTINGS, HOUR, MINUTE, SECOND, toInstant } from '@evenhand/contracts';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { StockCard } from '@/components/shop/stock-card';
import { createStandInBackend, GAME, ITEMS, OTHER_GAME } from '../stand-in';
import { renderApp } from '../support/render-app';

jest.mock('@/components/shop/stock-card', () => ({
  StockCard: jest.fn(jest.requireActual('@/components/shop/stock-card').StockCard),
}));

const ROTATION = Date.parse('2027-01-02T16:00:00Z');
const START = ROTATION - 11 * MINUTE;

let backend;
beforeEach(() => {
  jest.useFakeTimers({ now: START });
  backend = createStandInBackend();
});
afterEach(() => jest.useRealTimers());

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const bell = (name) => screen.getByRole('switch', { name: `Bell for ${name}` });
const countdown = () => screen.getByText(/^(\d+:\d\d:\d\d|Rotating…)$/);

async function open(path = '/shop', options = {}) {
  const app = await renderApp(path, { backend, ...options });
  await pass(10);
  await pass(10);
  return app;
}

async function press(control) {
  fireEvent.press(control);
  await pass(10);
}

test('the stock has its shop price and trade value, above what is out of stock', async () => {
  backend.data.shop.unmatched = [{ name: 'Moon Egg', price: 70 }];
  await open();
  expect(screen.getByRole('button', { name: /Amber Fox/ })).toHaveTextContent(
    /5,000 Coins.*Trade value.*100.*10 min ago/,
  );
  expect(screen.getByText('Moon Egg')).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: /Moon Egg/ })).toBeNull();
  expect(screen.getByRole('button', { name: /Giant Panda/ })).toHaveTextContent(
    /Last seen 9 h ago/,
  );
});

test('a tick redraws the countdown and not the stock', async () => {
  await open();
  expect(countdown()).toHaveTextContent('00:11:00');
  expect(StockCard).toHaveBeenCalled();
  StockCard.mockClear();
  await pass(3 * SECOND);
  expect(countdown()).toHaveTextContent('00:10:57');
  expect(StockCard).not.toHaveBeenCalled();
});

test("a phone that is 3 minutes slow counts down by the server's clock", async () => {
  jest.setSystemTime(START - 3 * MINUTE);
  backend.data.clockOffsetMs = 3 * MINUTE;
  await open();
  expect(countdown()).toHaveTextContent('00:11:00');
});

test('at zero it refetches, and retries with back-off until the new stock is confirmed', async () => {
  jest.setSystemTime(ROTATION - 5 * SECOND);
  await open();
  const reads = jest.spyOn(backend, 'shops');
  const next = toInstant(ROTATION + 4 * HOUR);
  backend.data.shop.nextRotationAt = next;
  await pass(5 * SECOND);
  expect(reads).toHaveBeenCalledTimes(1);

  await pass(90 * SECOND);
  expect(reads).toHaveBeenCalledTimes(5);
  expect(countdown()).toHaveTextContent('Rotating…');
  expect(screen.getByText(/^Stock unconfirmed since /)).toBeOnTheScreen();

  Object.assign(backend.data.shop, { items: [ITEMS.panda], confirmedUntil: next });
  await pass(30 * SECOND);
  expect(countdown()).toHaveTextContent('03:58:00');
  expect(screen.queryByText(/unconfirmed/)).toBeNull();
  expect(screen.getByRole('button', { name: /Giant Panda/ })).toHaveTextContent(/Trade value/);
});

test('a feed that is dead for two days leaves the schedule running over unconfirmed stock', async () => {
  backend.data.shop.confirmedUntil = toInstant(ROTATION - 2 * DAY);
  await open();
  expect(countdown()).toHaveTextContent('00:11:00');
  expect(screen.getByText(/^Stock unconfirmed since (Dec 31|Jan 1)/)).toBeOnTheScreen();
  expect(screen.queryByText('In stock')).toBeNull();
});

test('a server that times out at zero leaves the last stock on show, as offline', async () => {
  jest.setSystemTime(ROTATION - SECOND);
  await open();
  backend.failWith('timeout');
  await pass(SECOND);
  await pass(10);
  expect(countdown()).toHaveTextContent('Rotating…');
  expect(screen.getByText(/^Offline — data from/)).toBeOnTheScreen();
  expect(screen.getByText('Amber Fox')).toBeOnTheScreen();
});

test('a bell asks for permission, is kept after a refusal, and leaves a tombstone when removed', async () => {
  const alertChannel = {
    permission: async () => 'undecided',
    register: jest.fn(async () => 'denied'),
    schedule: async () => {},
    cancel: async () => {},
    onReceive: () => () => {},
  };
  const { runtime } = await open('/shop', { alertChannel });
  expect(alertChannel.register).not.toHaveBeenCalled();
  await press(bell('Giant Panda'));
  expect(bell('Giant Panda')).toBeChecked();
  expect(screen.getByText('Notifications off in system settings')).toBeOnTheScreen();
  expect(screen.getByText(/^Bell set, but it can't ring/)).toBeOnTheScreen();

  await press(bell('Giant Panda'));
  expect(bell('Giant Panda')).not.toBeChecked();
  expect(runtime.store.get().bells).toMatchObject([
    { itemId: ITEMS.panda, leadMinutes: 10, deleted: true },
  ]);
});

test('a bell on an item that was merged shows on the survivor, and can be taken off', async () => {
  const stamp = toInstant(START);
  const id = '3f0c8a52-6a51-4c57-9d2e-0d6c2f1b7a10';
  const bells = [
    {
      id,
      gameId: GAME.id,
      itemId: ITEMS.mergedFox,
      leadMinutes: 10,
      createdAt: stamp,
      updatedAt: stamp,
      deleted: false,
    },
  ];
  await open('/shop', {
    saved: { bells, alertSettings: { ...DEFAULT_ALERT_SETTINGS, bells: false } },
  });
  expect(bell('Amber Fox')).toBeChecked();
  expect(screen.getByText('Bells are switched off in Settings.')).toBeOnTheScreen();
  await press(bell('Amber Fox'));
  expect(bell('Amber Fox')).not.toBeChecked();
});

test("an alert's address opens its shop, and the switch leads to the others", async () => {
  const weekly = {
    shopId: 'fair',
    name: 'Fair',
    rotationMinutes: 10_080,
    nextRotationAt: toInstant(START + 5 * DAY),
  };
  backend.data.shop.others = [{ ...backend.data.shop, ...weekly }];
  await open('/shop?shop=fair');
  expect(countdown()).toHaveTextContent('120:00:00');
  expect(screen.getByText('Changes every 7 days')).toBeOnTheScreen();
  await press(screen.getByRole('radio', { name: 'Pet Stall' }));
  expect(countdown()).toHaveTextContent('00:11:00');
});

test('a game without a shop says so', async () => {
  await open('/shop', { saved: { currentGameId: OTHER_GAME.id } });
  expect(screen.getByText('No rotating shop for this game')).toBeOnTheScreen();
});
