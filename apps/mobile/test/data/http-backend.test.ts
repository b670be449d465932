import { DAY, MINUTE, SECOND } from '@evenhand/contracts';
import { createHttpBackend } from '@/services/backend/http-backend';
import { createMemoryDevice, createStandInBackend, GAME } from '../stand-in';
import { openRuntime } from './support';

const fetch = jest.fn();
const connect = () => createHttpBackend('http://localhost:1/');
const problem = (code) => ({ error: { code, message: 'In words.' } });

function answer(status, body, headers = {}) {
  fetch.mockResolvedValueOnce({
    status,
    ok: status < 300,
    headers: { get: (name) => headers[name] ?? null },
    text: async () => (typeof body === 'string' ? body : JSON.stringify(body)),
  });
}

beforeEach(() => {
  globalThis.fetch = fetch.mockReset();
  jest.useFakeTimers({ now: Date.parse('2027-01-02T16:00:00.400Z') });
});
afterEach(() => jest.useRealTimers());

test('an unchanged catalogue is not sent again', async () => {
  answer(200, createStandInBackend().data.catalogues[GAME.id], { etag: 'W/"one"' });
  const first = await connect().catalogue(GAME.id);
  answer(304, '');
  expect(await connect().catalogue(GAME.id, first)).toBe(first);
  expect(fetch).toHaveBeenLastCalledWith(
    'http://localhost:1/games/pet-park/items',
    expect.objectContaining({ headers: { 'if-none-match': 'W/"one"' } }),
  );
});

test.each([
  [200, [{ id: 7 }], { kind: 'bad-reply' }],
  [200, '<html>Sign in to this network</html>', { kind: 'bad-reply' }],
  [403, '<html>Blocked at school</html>', { kind: 'server' }],
  [400, problem('invalid'), { kind: 'refused', code: 'invalid', message: 'In words.' }],
  [401, problem('unauthorized'), { kind: 'unauthorized' }],
  [429, problem('rate_limited'), { kind: 'server', retryAfterMs: 30 * SECOND }],
  [500, problem('internal'), { kind: 'server' }],
])('a %i with %j fails as %j', async (status, body, failure) => {
  answer(status, body, { 'retry-after': '30' });
  await expect(connect().games()).rejects.toMatchObject({ status, ...failure });
});

test('no network and no answer in time are told apart', async () => {
  fetch.mockRejectedValueOnce(new Error('fetch failed'));
  await expect(connect().games()).rejects.toMatchObject({ kind: 'network' });

  fetch.mockImplementationOnce(
    (_, { signal }) =>
      new Promise((_, reject) =>
        signal.addEventListener('abort', () => reject(new Error('fetch failed'))),
      ),
  );
  const hung = connect()
    .games()
    .catch((error) => error);
  await jest.advanceTimersByTimeAsync(15 * SECOND);
  expect(await hung).toMatchObject({ kind: 'timeout' });
});

test('a game without a shop is not a failure', async () => {
  answer(404, problem('not_found'));
  expect(await connect().shops(GAME.id)).toBeNull();
});

test("the clock follows the server's, also after a restart, and a right clock is left alone", async () => {
  const device = createMemoryDevice();
  const { backend, clock } = await openRuntime(device, connect());
  async function offsetAfterReply(serverAheadMs) {
    answer(200, [], { date: new Date(Date.now() + serverAheadMs).toUTCString() });
    await backend.games();
    return clock.now() - Date.now();
  }

  expect(await offsetAfterReply(0)).toBe(0);
  const offset = await offsetAfterReply(3 * MINUTE);
  expect(Math.abs(offset - 3 * MINUTE)).toBeLessThanOrEqual(SECOND / 2);
  expect(await offsetAfterReply(3 * MINUTE + 700)).toBe(offset);
  expect(clock.toDevice(clock.now())).toBe(Date.now());
  expect((await openRuntime(device)).clock.now()).toBe(clock.now());
  expect(await offsetAfterReply(0)).toBe(0);
});

test("a filter's error page does not set the clock, which would make old prices look fresh", async () => {
  const { backend, clock } = await openRuntime(createMemoryDevice(), connect());
  answer(403, '<html>Blocked at school</html>', {
    date: new Date(Date.now() - 9 * DAY).toUTCString(),
  });
  await expect(backend.games()).rejects.toMatchObject({ kind: 'server' });
  expect(clock.now()).toBe(Date.now());
});
