import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND } from '@evenhand/contracts';
import { onlineManager } from '@tanstack/react-query';
import { BackendError } from '@/ports/backend';
import { enqueue } from '@/services/outbox/entries';
import { createOutbox } from '@/services/outbox/outbox';
import { CODE, createMemoryDevice, createStandInBackend, GAME } from '../stand-in';
import { copyOf, openRuntime, openStore } from './support';

const report = (codeId) => ({
  kind: 'code-report',
  id: randomUUID(),
  gameId: GAME.id,
  codeId,
  worked: true,
  createdAt: '2027-01-02T16:00:00.000Z',
});
const sync = () => ({ kind: 'sync', id: randomUUID() });
const add = (store, ...entries) =>
  store.update(({ outbox }) => ({ outbox: entries.reduce(enqueue, outbox) }));
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

async function started(send) {
  const store = await openStore(createMemoryDevice());
  return { store, stop: createOutbox(store, send).start() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('entries go in order, and one that is refused for good does not block the rest', async () => {
  const send = jest
    .fn()
    .mockRejectedValueOnce(new BackendError('timeout', 'Slow'))
    .mockRejectedValueOnce(new BackendError('refused', 'No such code'));
  const { store } = await started(send);
  await add(store, report('a'), report('b'), report('c'));
  await pass(MINUTE);
  expect(send.mock.calls.map(([entry]) => entry.codeId)).toEqual(['a', 'a', 'b', 'c']);
  expect(store.get().outbox).toEqual([]);
});

test('it backs off, whatever else is saved meanwhile, and gives nothing up', async () => {
  const send = jest.fn().mockRejectedValue(new BackendError('server', 'Down'));
  const { store, stop } = await started(send);
  await add(store, report('a'));
  await add(store, report('b'));
  await pass(31 * SECOND);
  expect(send).toHaveBeenCalledTimes(5);

  stop();
  await pass(60 * MINUTE);
  expect(send).toHaveBeenCalledTimes(5);
  expect(store.get().outbox).toHaveLength(2);
});

test('it waits as long as the server asks', async () => {
  const send = jest
    .fn()
    .mockRejectedValueOnce(new BackendError('server', 'Slow down', { retryAfterMs: MINUTE }));
  await add((await started(send)).store, report('a'));
  await pass(59 * SECOND);
  expect(send).toHaveBeenCalledTimes(1);
  await pass(2 * SECOND);
  expect(send).toHaveBeenCalledTimes(2);
});

test('syncs asked for during a sync make exactly one more', async () => {
  const send = jest.fn(() => new Promise((resolve) => setTimeout(resolve, SECOND)));
  const { store } = await started(send);
  await add(store, sync());
  await pass();
  await add(store, sync(), sync(), sync());
  await pass(MINUTE);
  expect(send).toHaveBeenCalledTimes(2);
});

test('coming back online sends at once', async () => {
  const { backend, store, start } = await openRuntime();
  const stop = start();
  backend.failWith('network');
  onlineManager.setOnline(false);
  await add(store, report(CODE.id));
  await pass(20 * MINUTE);

  backend.failWith(null);
  onlineManager.setOnline(true);
  await pass();
  expect(backend.data.reports).toHaveLength(1);
  expect(store.get().codeAnswers[CODE.id].synced).toBe(true);
  stop();
});

test('a report is counted once, wherever the app is killed while sending it', async () => {
  const [device, backend] = [createMemoryDevice(), createStandInBackend()];
  const first = await openRuntime(device, backend);
  await add(first.store, report(CODE.id));
  const kills = [];
  device.beforeWrite = () => kills.push(copyOf(device));
  await first.outbox.flush();

  for (const killed of kills) {
    const { outbox, store } = await openRuntime(killed, backend);
    await outbox.flush();
    expect(store.get().outbox).toEqual([]);
  }
  expect(backend.data.codes[0].worksCount).toBe(4);
});
