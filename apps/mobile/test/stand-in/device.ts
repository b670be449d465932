import { randomUUID } from 'node:crypto';
import { oneAtATime } from '../../src/lib/one-at-a-time';
import type { Device } from '../../src/ports/device';

const MB = 1024 * 1024;

/**
 * Storage in memory with Android's limits: a value past 2 MB is saved but cannot be read back, and
 * writes fail past 6 MB in all. To restart the app or open a second tab, use the same one again.
 */
export function createMemoryDevice(saved: Record<string, string> = {}) {
  const values = new Map(Object.entries(saved));
  const secrets = new Map<string, string>();
  const watchers = new Set<{ key: string; listener: () => void }>();

  const device = {
    values,
    capacity: 6 * MB,
    /** Runs before each write or removal. Throw from it to make that one fail. */
    beforeWrite: (_key: string) => {},
    usedBytes: (except?: string) =>
      [...values].reduce(
        (sum, [key, value]) => (key === except ? sum : sum + Buffer.byteLength(value)),
        0,
      ),
    storage: {
      async getItem(key: string) {
        const value = values.get(key) ?? null;
        if (value && Buffer.byteLength(value) > 2 * MB) throw new Error('Row too big');
        return value;
      },
      async setItem(key: string, value: string) {
        device.beforeWrite(key);
        const bytes = Buffer.from(value);
        if (device.usedBytes(key) + bytes.length > device.capacity) throw new Error('Disk is full');
        values.set(key, bytes.toString());
        for (const watcher of watchers) if (watcher.key === key) watcher.listener();
      },
      async removeItem(key: string) {
        device.beforeWrite(key);
        values.delete(key);
      },
      getAllKeys: async () => [...values.keys()],
    },
    secrets: {
      values: secrets,
      getItem: async (key: string) => secrets.get(key) ?? null,
      setItem: async (key: string, value: string) => void secrets.set(key, value),
    },
    exclusive: oneAtATime(),
    newId: () => randomUUID(),
    watch(key: string, listener: () => void) {
      const watcher = { key, listener };
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
  };
  return device satisfies Device;
}
