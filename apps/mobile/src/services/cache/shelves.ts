import * as z from 'zod';
import { readJson } from '@/lib/read-json';
import type { Device } from '@/ports/device';
import { pagesUnder, splitText } from '../storage/pages';

const INDEX_KEY = 'evenhand/cache';

/** With the largest inventory, this fits both Android's 6 MB and a browser's 5 MiB. */
export const CACHE_BUDGET_CHARS = 2_000_000;
/** The history of a huge inventory must leave room for its game's catalogue. */
const LARGEST_SHELF_CHARS = 1_400_000;

/** Least recently written first. */
const Index = z.array(z.object({ name: z.string(), pages: z.array(z.string()), size: z.number() }));
type Index = z.infer<typeof Index>;

/** Data that belongs to no game has the empty game id. */
export const shelfName = (gameId: string, part: string) => `${gameId}/${part}`;
const gameOf = (name: string) => name.slice(0, name.indexOf('/'));
const sizeOf = (index: Index) => index.reduce((sum, shelf) => sum + shelf.size, 0);

export type Shelves = ReturnType<typeof createShelves>;

/** Named texts of any length, kept within the budget by dropping whole games. */
export function createShelves(device: Device, currentGameId: () => string | null) {
  const store = pagesUnder(device, `${INDEX_KEY}/`);
  const readIndex = async () => readJson(await device.storage.getItem(INDEX_KEY), Index).data ?? [];

  async function writeIndex(index: Index) {
    await device.storage.setItem(INDEX_KEY, JSON.stringify(index));
    await store.keepOnly(index.flatMap((shelf) => shelf.pages));
  }

  /** Without the game that was last written longest ago, or null if no game may go. */
  function evictOne(index: Index, writing: string): Index | null {
    const spared = ['', gameOf(writing), currentGameId()];
    const newestFirst = new Set(index.map(({ name }) => gameOf(name)).reverse());
    const oldest = [...newestFirst].filter((gameId) => !spared.includes(gameId)).pop();
    return oldest ? index.filter(({ name }) => gameOf(name) !== oldest) : null;
  }

  async function tryPut(index: Index, name: string, text: string): Promise<boolean> {
    const others = index.filter((shelf) => shelf.name !== name);
    if (sizeOf(others) + text.length > CACHE_BUDGET_CHARS) return false;
    try {
      const pages: string[] = [];
      for (const part of splitText(text)) pages.push(await store.add(part));
      await writeIndex([...others, { name, pages, size: text.length }]);
      return true;
    } catch {
      await store.keepOnly(index.flatMap((shelf) => shelf.pages));
      return false;
    }
  }

  async function put(name: string, text: string) {
    let index: Index | null = text.length > LARGEST_SHELF_CHARS ? null : await readIndex();
    while (index && !(await tryPut(index, name, text))) {
      index = evictOne(index, name);
      if (index) await writeIndex(index);
    }
  }

  return {
    names: async () => (await readIndex()).map(({ name }) => name),
    async getItem(name: string) {
      const shelf = (await readIndex()).find((shelf) => shelf.name === name);
      return shelf ? store.read(shelf.pages) : null;
    },
    /** Text that cannot be made to fit is not stored, and the shelf keeps what it had. */
    setItem: (name: string, text: string) => device.exclusive(() => put(name, text)),
    removeItem: (name: string) =>
      device.exclusive(async () =>
        writeIndex((await readIndex()).filter((shelf) => shelf.name !== name)),
      ),
    /** Gives all its space up to the user's data. The caller holds the lock. */
    async vacate() {
      await device.storage.removeItem(INDEX_KEY);
      await store.keepOnly([]);
    },
  };
}
