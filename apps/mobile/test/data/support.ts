import { randomUUID } from 'node:crypto';
import { createRuntime } from '@/services/runtime';
import { createUserStore } from '@/services/storage/store';
import { createMemoryDevice, createStandInBackend } from '../stand-in';

export async function openStore(device) {
  const store = createUserStore(device);
  await store.ready;
  return store;
}

export async function openRuntime(device = createMemoryDevice(), backend = createStandInBackend()) {
  const runtime = createRuntime({ backend, device });
  await runtime.ready;
  return runtime;
}

/** What storage holds at this moment, as the next launch would find it. */
export const copyOf = (device) => createMemoryDevice(Object.fromEntries(device.values));

export const entry = (itemId, quantity = 1, kind = 'owned') => ({
  id: randomUUID(),
  gameId: itemId.split('_')[0],
  itemId,
  kind,
  quantity,
  updatedAt: '2027-01-01T00:00:00.000Z',
  deleted: false,
});

export const manyEntries = (count, kind = 'owned') =>
  Array.from({ length: count }, (_, at) =>
    entry(`adopt-me_${at + 1}_neon-flyride`, 1 + (at % 9), kind),
  );

export const withQuantity = (at, quantity) => (data) => ({
  inventory: data.inventory.with(at, { ...data.inventory[at], quantity }),
});

export const largestValue = (device) =>
  Math.max(...[...device.values.values()].map((value) => Buffer.byteLength(value)));

export function failWrites(device) {
  device.beforeWrite = () => {
    throw new Error('Disk error');
  };
}
