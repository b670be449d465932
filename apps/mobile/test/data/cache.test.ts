import { DAY, encodeCatalogue, entryKey, MINUTE } from '@evenhand/contracts';
import { catalogueOf } from '@/services/cache/queries';
import { CACHE_BUDGET_CHARS } from '@/services/cache/shelves';
import { ownedHistoryQuery } from '@/services/inventory/history';
import { createMemoryDevice, createStandInBackend, GAME, ITEMS } from '../stand-in';
import { copyOf, largestValue, manyEntries, openRuntime, withQuantity } from './support';

afterEach(() => jest.restoreAllMocks());

/** Every game's catalogue is about this many characters long. */
function backendOfSize(length) {
  const families = [{ number: 1, name: 'x'.repeat(length), items: [{}] }];
  const catalogue = async (id) => ({
    wire: encodeCatalogue({ game: { ...GAME, id }, lists: [], families }),
    tag: null,
  });
  return { ...createStandInBackend(), catalogue };
}

async function read(runtime, kind, id) {
  await runtime.queryClient.prefetchQuery({ ...runtime.queries[kind](id), staleTime: 0 });
  await runtime.cacheSaved();
}

const cached = (runtime, kind, id) =>
  runtime.queryClient.getQueryData(runtime.queries[kind](id).queryKey);
const later = (ms) => jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + ms);
const GAME_IDS = Array.from({ length: 20 }, (_, at) => `game-${at}`);

test('caching every game leaves the inventory intact and writable, and keeps the games last used', async () => {
  const device = createMemoryDevice();
  const first = await openRuntime(device, backendOfSize(450_000));
  await first.store.update(() => ({ inventory: manyEntries(500), currentGameId: 'game-0' }));
  const userBytes = device.usedBytes();
  for (const gameId of GAME_IDS) await read(first, 'catalogue', gameId);
  expect(device.usedBytes() - userBytes).toBeLessThan(CACHE_BUDGET_CHARS);

  const restarted = await openRuntime(device);
  expect(restarted.store.get().inventory).toEqual(first.store.get().inventory);
  expect(await restarted.store.tryUpdate(withQuantity(0, 5))).toBe(true);
  expect(GAME_IDS.filter((id) => cached(restarted, 'catalogue', id))).toEqual([
    'game-0',
    'game-17',
    'game-18',
    'game-19',
  ]);
});

test('a full cache gives way to the largest synced inventory, even when all of it is rewritten', async () => {
  const device = createMemoryDevice();
  const runtime = await openRuntime(device, backendOfSize(490_000));
  const inventory = manyEntries(20_000);
  const stamps = Object.fromEntries(inventory.map((entry) => [entryKey(entry), Date.now()]));
  await runtime.store.update(({ syncMarks }) => ({
    inventory,
    syncMarks: { ...syncMarks, inventory: { cursor: 1, stamps } },
  }));
  for (const gameId of GAME_IDS.slice(0, 4)) await read(runtime, 'catalogue', gameId);

  await runtime.store.update(() => ({
    inventory: inventory.map((entry) => ({ ...entry, quantity: 99 })),
  }));
  const restarted = await openRuntime(device);
  expect(restarted.store.get().inventory.filter((entry) => entry.quantity === 99)).toHaveLength(
    20_000,
  );
});

test('a catalogue past 1 MB is split, and a kill while it is replaced leaves a whole one', async () => {
  const device = createMemoryDevice();
  await read(await openRuntime(device, backendOfSize(1_200_000)), 'catalogue', 'big');
  expect(largestValue(device)).toBeLessThan(1_000_000);

  const kills = [];
  device.beforeWrite = () => kills.push(copyOf(device));
  await read(await openRuntime(device, backendOfSize(1_300_000)), 'catalogue', 'big');
  const lengths = new Set();
  for (const killed of kills)
    lengths.add(catalogueOf(cached(await openRuntime(killed), 'catalogue', 'big')).names[0].length);
  expect(lengths).toEqual(new Set([1_200_000, 1_300_000]));
});

test('data outlasts a failed refetch and a year unused, with the time at which it was read', async () => {
  const [device, backend] = [createMemoryDevice(), createStandInBackend()];
  const runtime = await openRuntime(device, backend);
  const stateIn = ({ queryClient, queries }) =>
    queryClient.getQueryState(queries.itemValues(ITEMS.fox).queryKey);
  await read(runtime, 'itemValues', ITEMS.fox);
  const { data, dataUpdatedAt } = stateIn(runtime);

  backend.failWith('server');
  await read(runtime, 'itemValues', ITEMS.fox);
  backend.failWith(null);
  await read(runtime, 'itemValues', ITEMS.owl);

  later(365 * DAY);
  expect(stateIn(await openRuntime(device))).toMatchObject({
    data,
    dataUpdatedAt,
    status: 'success',
  });
});

test('a damaged shelf is dropped without the others', async () => {
  const device = createMemoryDevice();
  const runtime = await openRuntime(device);
  await read(runtime, 'catalogue', GAME.id);
  await read(runtime, 'codes', GAME.id);
  const [key] = [...device.values].find(([, value]) => value.includes('FREEPETS'));
  device.values.set(key, '{"cut');
  for (const level of ['error', 'warn']) jest.spyOn(console, level).mockImplementation();

  const restarted = await openRuntime(device);
  expect(cached(restarted, 'codes', GAME.id)).toBeUndefined();
  expect(cached(restarted, 'catalogue', GAME.id)).toEqual(cached(runtime, 'catalogue', GAME.id));
});

test("the inventory's history is read in batches, and then only for items that are added", async () => {
  const historyBatch = jest.fn(async () => ({ firstDate: '2026-12-04', items: {} }));
  const { queryClient } = await openRuntime();
  const itemIds = manyEntries(451).map((entry) => entry.itemId);
  const batchesFor = async (ids) => {
    historyBatch.mockClear();
    await queryClient.fetchQuery({
      ...ownedHistoryQuery({ historyBatch }, 'adopt-me', ids),
      staleTime: 0,
    });
    return historyBatch.mock.calls.map(([, batch]) => batch.length);
  };

  expect(await batchesFor(itemIds.slice(2))).toEqual([200, 200, 49]);
  expect(await batchesFor(itemIds.slice(1))).toEqual([1]);
  expect(await batchesFor(itemIds.slice(5))).toEqual([]);

  historyBatch.mockResolvedValue({ firstDate: '2026-12-05', items: {} });
  expect(await batchesFor(itemIds)).toEqual([1, 200, 200, 51]);
  later(31 * MINUTE);
  expect(await batchesFor(itemIds)).toEqual([200, 200, 51]);
});

test('what was read while the clock was wound on is read again once it is put back', async () => {
  const runtime = await openRuntime();
  const { backend, queryClient, queries } = runtime;
  const woundOn = later(DAY);
  await read(runtime, 'codes', GAME.id);
  woundOn.mockRestore();

  backend.data.codes = [];
  expect(await queryClient.fetchQuery(queries.codes(GAME.id))).toEqual([]);
});
