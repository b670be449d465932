import { createMemoryDevice } from '../stand-in';
import {
  copyOf,
  entry,
  failWrites,
  largestValue,
  manyEntries,
  openStore,
  withQuantity,
} from './support';

const HEAD = 'evenhand/user';

async function storeWith(saved) {
  const device = createMemoryDevice();
  const store = await openStore(device);
  await store.update(() => saved);
  return { device, store };
}

function pageKey(device, field, at = 0) {
  const { slot, pages } = JSON.parse(device.values.get(HEAD));
  return `${HEAD}/${slot}/${pages[field][at]}`;
}

describe('saving', () => {
  test('the device id is made once', async () => {
    const device = createMemoryDevice();
    const [first, second] = await Promise.all([openStore(device), openStore(device)]);
    expect(second.get().deviceId).toBe(first.get().deviceId);
  });

  test('a change is in storage before anything is told of it', async () => {
    const { device, store } = await storeWith({});
    const told = [];
    store.subscribe(() => told.push(copyOf(device)));
    const saving = store.update(() => ({ theme: 'dark' }));
    expect(store.get().theme).toBe('system');
    await saving;
    expect((await openStore(told[0])).get().theme).toBe('dark');
  });

  test('a kill during any write leaves all of the old data or all of the new', async () => {
    const { device, store } = await storeWith({ inventory: manyEntries(600, 'wanted') });
    const before = store.get();
    const kills = [];
    device.beforeWrite = () => kills.push(copyOf(device));
    await store.update((data) => ({
      inventory: [...withQuantity(3, 77)(data).inventory, ...manyEntries(300)],
      theme: 'light',
    }));

    const outcomes = [];
    for (const killed of kills) {
      const restarted = await openStore(killed);
      outcomes.push(restarted.get().theme);
      expect(restarted.get()).toEqual(outcomes.at(-1) === 'light' ? store.get() : before);

      await restarted.update(() => ({ theme: 'dark' }));
      const pages = Object.values(JSON.parse(killed.values.get(HEAD)).pages).flat();
      expect(killed.values.size).toBe(pages.length + 1);
    }
    expect(new Set(outcomes)).toEqual(new Set(['system', 'light']));
  });

  test('a failed save is reported, changes nothing, and does not block the next', async () => {
    const { device, store } = await storeWith({ inventory: manyEntries(2) });
    const failed = jest.fn();
    store.onSaveFailed(failed);
    failWrites(device);
    expect(await store.tryUpdate(withQuantity(0, 50))).toBe(false);
    expect(failed).toHaveBeenCalledTimes(1);
    expect(store.get().inventory[0].quantity).toBe(1);

    device.beforeWrite = () => {};
    await store.update(withQuantity(1, 60));
    expect((await openStore(device)).get().inventory.map((row) => row.quantity)).toEqual([1, 60]);
  });

  test('a save that fills the storage gives the space back', async () => {
    const { device, store } = await storeWith({ inventory: manyEntries(2) });
    const before = new Map(device.values);
    device.capacity = 100_000;
    await expect(store.update(() => ({ inventory: manyEntries(2000) }))).rejects.toThrow(
      'Disk is full',
    );
    expect(device.values).toEqual(before);
  });

  test('a head that lands although its write reports failure still has its pages', async () => {
    const { device, store } = await storeWith({ inventory: manyEntries(2) });
    const { setItem } = device.storage;
    let broken = false;
    device.storage.setItem = async (key, value) => {
      if (!broken) await setItem(key, value);
      broken ||= key === HEAD;
      if (broken) throw new Error('Disk error');
    };
    await store.tryUpdate(withQuantity(0, 50));
    const { inventory, setAside } = (await openStore(copyOf(device))).get();
    expect([inventory.length, setAside]).toEqual([2, null]);
  });

  test('data that could not be read back is refused', async () => {
    const { device, store } = await storeWith({ inventory: manyEntries(1) });
    expect(await store.tryUpdate(withQuantity(0, 10_000))).toBe(false);
    expect(await store.tryUpdate(() => ({ serverOffsetMs: NaN }))).toBe(false);
    expect((await openStore(device)).get()).toEqual(store.get());
  });

  test('20,000 entries fit, and editing one rewrites one small page', async () => {
    const { device, store } = await storeWith({ inventory: manyEntries(20_000) });
    const written = jest.spyOn(device.storage, 'setItem');
    await store.update(withQuantity(12_345, 42));

    expect(written.mock.calls.map(([key]) => key)).toEqual([
      pageKey(device, 'inventory', 49),
      HEAD,
    ]);
    expect(largestValue(device)).toBeLessThan(30_000);
    expect(JSON.stringify((await openStore(device)).get())).toBe(JSON.stringify(store.get()));
  });

  test.each(['', 'x'])(
    'a long field is split under 1 MB without cutting a character (%#)',
    async (shift) => {
      const pendingQuestion = {
        gameId: 'pet-park',
        codeId: '1',
        code: shift + '🐉'.repeat(200_000) + '竜'.repeat(500_000),
      };
      const { device } = await storeWith({ pendingQuestion });
      expect(largestValue(device)).toBeLessThan(1_000_000);
      expect((await openStore(device)).get().pendingQuestion.code === pendingQuestion.code).toBe(
        true,
      );
    },
  );
});

describe('two tabs', () => {
  test("never overwrite each other's changes", async () => {
    const device = createMemoryDevice();
    const tabs = [await openStore(device), await openStore(device)];
    const added = manyEntries(20);
    await Promise.all(
      added.map((next, at) =>
        tabs[at % 2].update(({ inventory }) => ({ inventory: [...inventory, next] })),
      ),
    );
    expect(new Set((await openStore(device)).get().inventory)).toEqual(new Set(added));
  });

  test('see what the other saves, and keep what it left alone', async () => {
    const { device, store } = await storeWith({ inventory: [entry('pet-park_1')] });
    const { inventory } = store.get();
    store.follow();
    const told = new Promise((resolve) => store.subscribe(resolve));
    await (await openStore(device)).update(() => ({ theme: 'dark' }));
    await told;
    expect(store.get().theme).toBe('dark');
    expect(store.get().inventory).toBe(inventory);
  });

  test('an older version that is still open leaves data of a newer one alone', async () => {
    const { device, store } = await storeWith({});
    device.values.set(HEAD, '{"version":99}');
    const upgraded = new Map(device.values);
    expect(await store.tryUpdate(() => ({ theme: 'dark' }))).toBe(false);
    expect(device.values).toEqual(upgraded);
  });
});

describe('unreadable data', () => {
  const spoil = (device, key, change) => device.values.set(key, change(device.values.get(key)));
  const cutShort = (text) => text.slice(0, 20);

  test.each([
    ['a page cut short', 'unreadable', 50, (d) => spoil(d, pageKey(d, 'inventory'), cutShort)],
    ['a missing page', 'unreadable', 250, (d) => d.values.delete(pageKey(d, 'inventory', 1))],
    [
      'one bad row',
      'unreadable',
      299,
      (d) => spoil(d, pageKey(d, 'inventory'), (text) => text.replace('owned', 'lent')),
    ],
    ['a bad setting', 'unreadable', 300, (d) => spoil(d, pageKey(d, 'theme'), () => '"sepia"')],
    ['a broken head', 'unreadable', 0, (d) => spoil(d, HEAD, cutShort)],
    [
      'a newer format',
      'newer',
      0,
      (d) => spoil(d, HEAD, (text) => text.replace(/"version":\d+/, '"version":99')),
    ],
  ])('%s is set aside and reported, and the rest is kept', async (_, cause, rescued, damage) => {
    const { device } = await storeWith({ inventory: manyEntries(300) });
    damage(device);
    const { [HEAD]: head, ...pages } = Object.fromEntries(device.values);

    await (await openStore(device)).update(() => ({ currentGameId: 'pet-park' }));
    const data = (await openStore(device)).get();
    expect([data.setAside, data.inventory.length, data.currentGameId]).toEqual([
      cause,
      rescued,
      'pet-park',
    ]);

    const aside = [...device.values].filter(([key]) => key.startsWith('evenhand/aside/'));
    expect(aside.map(([, value]) => value)).toEqual([head]);
    expect(Object.fromEntries(device.values)).toMatchObject(pages);
  });

  test('storage that fails to open once is not taken for empty', async () => {
    const { device } = await storeWith({ inventory: manyEntries(3) });
    jest.spyOn(device.storage, 'getItem').mockRejectedValueOnce(new Error('Locked'));
    const store = await openStore(device);
    expect(store.isOpen()).toBe(false);

    await store.update(() => ({ theme: 'dark' }));
    expect(store.get()).toMatchObject({ inventory: { length: 3 }, theme: 'dark', setAside: null });
  });
});
