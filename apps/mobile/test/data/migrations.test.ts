import { createHash } from 'node:crypto';
import * as z from 'zod';
import { InventoryRow } from '@/services/storage/inventory-rows';
import { ROWS_PER_PAGE } from '@/services/storage/layout';
import { FORMAT_VERSION, MIGRATIONS } from '@/services/storage/migrations';
import { Fields } from '@/services/storage/schema';
import { createMemoryDevice } from '../stand-in';
import { copyOf, openStore } from './support';

/** Storage as each released format left it, with a hash of its schema. These are never edited. */
const frozen = (version) => require(`./formats/${version}.json`);
const VERSIONS = Array.from({ length: FORMAT_VERSION }, (_, at) => at + 1);

test('the stored schema has not changed without a migration (see docs/storage.md)', () => {
  const shape = z.toJSONSchema(Fields.extend({ inventory: z.array(InventoryRow) }));
  const hash = createHash('sha1').update(JSON.stringify([shape, ROWS_PER_PAGE]));
  expect(hash.digest('hex')).toBe(frozen(FORMAT_VERSION).schemaHash);
});

test.each(VERSIONS)('data saved in format %i is read whole', async (version) => {
  const store = await openStore(createMemoryDevice(frozen(version).storage));
  expect(store.get()).toMatchObject({
    setAside: null,
    deviceId: '0b1f6a52-3c1d-4f0e-9a57-6d2f8e4b7c10',
    currentGameId: 'pet-park',
    theme: 'dark',
    serverOffsetMs: 180_000,
    inventory: [
      {
        gameId: 'pet-park',
        itemId: 'pet-park_10_golden',
        kind: 'owned',
        quantity: 12,
        deleted: false,
      },
      {
        itemId: 'pet-park_3',
        kind: 'wanted',
        updatedAt: '2027-01-02T16:00:00.000Z',
        deleted: true,
      },
    ],
    bells: [{ itemId: 'pet-park_1', leadMinutes: 10 }],
    alertSettings: { dailyCap: 3, followedGameIds: ['pet-park'] },
    alertLedger: { knownCodes: { 'pet-park': ['code-1'] } },
    recentPicks: { 'pet-park': ['pet-park_3'] },
    codeAnswers: { 'code-1': { worked: true, synced: false } },
    pendingQuestion: { code: 'SNOWDAY' },
    outbox: [{ kind: 'code-report', codeId: 'code-1' }],
    account: { session: { displayName: 'Robin' } },
    syncMarks: { inventory: { cursor: 7 } },
  });
});

describe('with one more migration', () => {
  function nextRelease(migration) {
    let open;
    jest.isolateModules(() => {
      jest.doMock('@/services/storage/migrations', () => ({
        MIGRATIONS: [...MIGRATIONS, migration],
        FORMAT_VERSION: FORMAT_VERSION + 1,
      }));
      open = require('./support').openStore;
    });
    return open;
  }
  beforeEach(() => jest.resetModules());

  test('it runs exactly once, wherever the app is killed', async () => {
    const open = nextRelease((stored) => ({
      ...stored,
      serverOffsetMs: stored.serverOffsetMs + 1,
    }));
    const device = createMemoryDevice(frozen(1).storage);
    const kills = [];
    device.beforeWrite = () => kills.push(copyOf(device));
    await open(device);

    expect(kills.length).toBeGreaterThan(2);
    for (const restarted of [...kills, copyOf(device)]) {
      expect((await open(restarted)).get()).toMatchObject({
        serverOffsetMs: 180_001,
        setAside: null,
      });
    }
  });

  test('one that throws sets the data aside', async () => {
    const device = createMemoryDevice(frozen(1).storage);
    const store = await nextRelease((stored) => stored.missing.field)(device);
    expect(store.get().setAside).toBe('unreadable');
    expect([...device.values.values()]).toEqual(
      expect.arrayContaining(Object.values(frozen(1).storage)),
    );
  });
});
