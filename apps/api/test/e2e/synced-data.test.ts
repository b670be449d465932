import { hash } from 'node:crypto';
import { DEFAULT_ALERT_SETTINGS, HOUR, toInstant } from '@evenhand/contracts';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { dumpDatabase, MAPLE, OTTER, startAccountService } from '../support/accounts';

let service, maple, entry, bell;
beforeAll(async () => {
  service = await startAccountService();
  ({ entry, bell } = service);
});
afterAll(() => service.stop());
beforeEach(async () => {
  await service.curator('accounts', 'purge', '--yes');
  maple = await service.signIn(MAPLE);
});

const hoursOn = (hours) => toInstant(service.clock.now + hours * HOUR);
const settings = (fields) => ({ ...DEFAULT_ALERT_SETTINGS, updatedAt: hoursOn(0), ...fields });
const many = (from, count, fields = {}) =>
  Array.from({ length: count }, (_, at) => entry(from + at, fields));

describe('merging', () => {
  test('game, item and kind are the identity, and the newer quantity wins', async () => {
    const newer = entry(1, { quantity: 2 });
    const wanted = entry(1, { kind: 'wanted' });
    await maple.put([newer]);
    const reply = await maple.put([entry(1, { quantity: 9, updatedAt: hoursOn(-1) }), wanted]);
    expect(reply.body.entries).toEqual([newer, wanted]);
    expect(await maple.all()).toEqual([newer, wanted]);
  });

  test('a time in the future is clamped, so a later edit still wins', async () => {
    const { body } = await maple.put([entry(1, { updatedAt: '2099-01-01T00:00:00Z' })]);
    expect(body.entries[0].updatedAt).toBe(hoursOn(0));
    service.clock.now += 1000;
    await maple.put([entry(1, { quantity: 7 })]);
    expect(await maple.all()).toMatchObject([{ quantity: 7 }]);
  });

  test('a batch may name an entry twice, and times may carry an offset', async () => {
    const later = entry(1, { updatedAt: '2027-01-01T09:00:00-05:00' });
    const { body } = await maple.put([later, entry(1, { updatedAt: '2027-01-01T12:00:00Z' })]);
    expect(body.entries).toEqual([later]);
  });

  test('a pull holds only what changed, and a repeat changes nothing', async () => {
    const batch = many(1, 3);
    await maple.put(batch);
    const { cursor } = (await maple.call('GET', '/me/inventory')).body;
    await maple.put([...batch, entry(4)]);
    const { body } = await maple.call('GET', `/me/inventory?since=${cursor}`);
    expect(body).toMatchObject({ entries: [{ itemId: 'pets_4' }], more: false });
  });

  test('writes at the same moment all count', async () => {
    await Promise.all(many(1, 20).map((one) => maple.put([one])));
    expect(await maple.all()).toHaveLength(20);
  });

  test("a bell's removal stays when an older copy arrives", async () => {
    const old = bell(1, { updatedAt: hoursOn(-1) });
    for (const version of [old, bell(1, { deleted: true }), old])
      await maple.put([version], 'bells');
    expect(await maple.all('bells')).toMatchObject([{ deleted: true }]);
  });

  test('alert settings start as the defaults, and the later version stands', async () => {
    expect((await maple.call('GET', '/me/alerts')).body).toEqual(DEFAULT_ALERT_SETTINGS);
    await maple.call('PUT', '/me/alerts', settings({ dailyCap: 9 }));
    const older = settings({ dailyCap: 2, updatedAt: hoursOn(-1) });
    expect((await maple.call('PUT', '/me/alerts', older)).body.dailyCap).toBe(9);
  });
});

describe('limits', () => {
  test.each([
    ['quantity', { quantity: 10_000 }],
    ['itemId', { itemId: 'pets_1\0' }],
    ['itemId', { gameId: 'fruit' }],
    ['updatedAt', { updatedAt: 'yesterday' }],
  ])('a bad %s is named, and nothing of the batch is kept', async (field, fields) => {
    const { status, body } = await maple.put([entry(1), entry(2, fields)]);
    expect([status, body.error.message]).toEqual([400, expect.stringContaining(field)]);
    expect(await maple.all()).toEqual([]);
  });

  test.each(['-1', 'soon', '1e30', '1.5'])('the cursor %s is refused', async (since) => {
    expect((await maple.call('GET', `/me/bells?since=${since}`)).status).toBe(400);
  });

  test('a request over 2 MB is refused', async () => {
    const { status, body } = await maple.put(many(1, 14_000));
    expect([status, body.error.message]).toEqual([413, expect.stringContaining('2 MB')]);
  });

  test('an account holds 20,000 entries, and removing one makes room', async () => {
    for (const from of [1, 10_001]) expect((await maple.put(many(from, 10_000))).status).toBe(200);
    service.clock.now += 1000;
    const { status, body } = await maple.put([entry(20_001)]);
    expect([status, body.error.message]).toEqual([422, expect.stringContaining('20,000')]);
    expect((await maple.put([bell(1)], 'bells')).status).toBe(422);
    expect((await maple.put([entry(2, { quantity: 5 })])).status).toBe(200);
    expect((await maple.put([entry(20_001), entry(1, { deleted: true })])).status).toBe(200);
    expect((await maple.all()).filter((one) => !one.deleted)).toHaveLength(20_000);
  });

  test('the newest 20,000 removals are remembered', async () => {
    await maple.put([entry(99_999)]);
    for (const from of [1, 7001, 14_001]) await maple.put(many(from, 7000, { deleted: true }));
    const held = await maple.all();
    expect(held).toHaveLength(20_001);
    expect(held.slice(0, 2).map((one) => one.itemId)).toEqual(['pets_99999', 'pets_1001']);
  });

  test('each account has its own request rate', async () => {
    const limited = await startAccountService({ ACCOUNT_REQUESTS_PER_MINUTE: '3' });
    onTestFinished(() => limited.stop());
    const [busy, calm] = [await limited.signIn(MAPLE), await limited.signIn(OTTER)];
    const replies = [];
    while (replies.length < 4) replies.push(await busy.call('GET', '/me/alerts'));
    expect(replies.map((reply) => reply.status)).toEqual([200, 200, 200, 429]);
    expect(Number(replies[3].headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await calm.call('GET', '/me/alerts')).status).toBe(200);
  });
});

describe('privacy', () => {
  let otter;
  beforeEach(async () => {
    otter = await service.signIn(OTTER);
    await maple.put([entry(771)]);
    await maple.put([bell(772)], 'bells');
    await maple.call('PUT', '/me/alerts', settings({ followedGameIds: ['maples-game'] }));
  });

  test("every route needs a token, and neither a user's id nor a stored hash is one", async () => {
    const routes = ['inventory', 'bells', 'alerts']
      .flatMap((name) => [
        ['GET', `/me/${name}`],
        ['PUT', `/me/${name}`, {}],
      ])
      .concat([
        ['DELETE', '/me'],
        ['DELETE', '/auth/session'],
      ]);
    for (const token of ['', maple.userId, hash('sha256', maple.serverToken, 'base64url')]) {
      for (const [method, path, body] of routes) {
        const reply = await service.call(method, path, body, { authorization: `Bearer ${token}` });
        expect([reply.status, reply.body.error.code]).toEqual([401, 'unauthorized']);
      }
    }
  });

  test("no account reads, changes or deletes another's data", async () => {
    const [owned] = await maple.all();
    expect([await otter.all(), await otter.all('bells')]).toEqual([[], []]);
    expect((await otter.call('GET', '/me/alerts')).body).toEqual(DEFAULT_ALERT_SETTINGS);
    await otter.put([{ ...owned, deleted: true, accountId: maple.userId }]);
    await otter.call('PUT', '/me/alerts', settings({ dailyCap: 1 }));
    await otter.call('DELETE', '/me');
    expect(await maple.all()).toEqual([owned]);
    expect((await maple.call('GET', '/me/alerts')).body.dailyCap).toBe(5);
  });

  test.each([
    ['the player', () => maple.call('DELETE', '/me')],
    ['the curator', () => service.curator('accounts', 'delete', MAPLE.sub)],
  ])('after deletion by %s, no table holds the user', async (_who, remove) => {
    const tablet = await service.signIn(MAPLE);
    const traces = [maple.userId, MAPLE.sub, MAPLE.name, 'pets_771', 'pets_772', 'maples-game'];
    const found = (dump, texts) => texts.filter((text) => dump.includes(text));
    expect(found(await dumpDatabase(service.ctx), traces)).toEqual(traces);

    await remove();
    const hashes = [...traces, maple.serverToken].map((text) => hash('sha256', text, 'base64url'));
    expect(found(await dumpDatabase(service.ctx), [...traces, ...hashes])).toEqual([]);
    expect((await tablet.put([entry(1)])).status).toBe(401);
    expect((await otter.put([entry(1)])).status).toBe(200);
    expect(await (await service.signIn(MAPLE)).all()).toEqual([]);
  });

  test('writes that race a deletion leave nothing behind', async () => {
    const writes = many(1, 12).map((one, at) =>
      at === 4 ? maple.call('DELETE', '/me') : maple.put([one]),
    );
    for (const { status } of await Promise.all(writes)) expect([200, 401]).toContain(status);
    expect(await dumpDatabase(service.ctx)).not.toContain(maple.userId);
  });

  test('the curator must name a real account, and confirm a purge', async () => {
    expect(await service.run('accounts', 'delete', '42')).toMatchObject({ code: 1 });
    expect((await service.run('accounts', 'purge')).err).toContain('--yes');
    expect(await service.curator('accounts', 'purge', '--yes')).toEqual({ deleted: 2 });
  });
});
