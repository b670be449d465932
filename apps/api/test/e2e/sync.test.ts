import { DAY, MINUTE, toInstant } from '@evenhand/contracts';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { OTTER, startAccountService } from '../support/accounts';
import { connected, createPhone, offline, quantities } from '../support/phone';

let service, entry, phone, tablet;
beforeAll(async () => {
  service = await startAccountService();
  ({ entry } = service);
});
afterAll(() => service.stop());
beforeEach(async () => {
  await service.curator('accounts', 'purge', '--yes');
  [phone, tablet] = [await createPhone(service), await createPhone(service)];
});

const on = (device) => quantities(device.data().inventory);
const onServer = async (player = undefined) =>
  quantities(await (await service.signIn(player)).all());
const gone = (number) => entry(number, { deleted: true });
const sessionCount = async () => (await service.ctx.pool.query('select from sessions')).rowCount;

/** Runs `meanwhile` between the server's answer to one call and the phone's hearing it. */
function during(call, meanwhile) {
  phone.network = (send, name) => {
    if (name !== call) return send();
    phone.network = connected;
    return send().finally(meanwhile);
  };
}

async function shareBetweenBoth(entries) {
  await phone.save(entries);
  await phone.signIn();
  await tablet.signIn();
}

describe('signing in', () => {
  test('six local entries and an empty server make six on both', async () => {
    await phone.save([1, 2, 3, 4, 5, 6].map((number) => entry(number)));
    during('pushEntries', offline);
    await phone.signIn();
    await phone.sync();
    expect(Object.keys(on(phone))).toHaveLength(6);
    expect(await onServer()).toEqual(on(phone));
    expect(phone.session().summary).toEqual({
      serverHeld: { inventory: 0, bells: 0 },
      phoneAdded: { inventory: 6, bells: 0 },
    });
  });

  test('the result is the union, and the newer quantity wins', async () => {
    const updatedAt = toInstant(service.clock.now - DAY);
    await (await service.signIn()).put([entry(1, { updatedAt }), entry(2, { updatedAt })]);
    await phone.save([entry(2, { quantity: 5 }), entry(3)]);
    await phone.signIn();
    expect(on(phone)).toEqual({ pets_1: 1, pets_2: 5, pets_3: 1 });
    expect(await onServer()).toEqual(on(phone));
    expect(phone.session().summary).toMatchObject({
      serverHeld: { inventory: 2 },
      phoneAdded: { inventory: 1 },
    });
  });

  test('a deletion made while signed out counts only if that entry had synced', async () => {
    await phone.save([entry(1)]);
    await phone.signIn();
    await phone.signOut();
    await (await service.signIn()).put([entry(2, { updatedAt: toInstant(1) })]);
    await phone.save([gone(1), gone(2)]);
    await phone.signIn();
    expect([on(phone), await onServer()]).toEqual([{ pets_2: 1 }, { pets_2: 1 }]);
  });

  test("one account's deletions do not reach the next account on the same phone", async () => {
    await (await service.signIn(OTTER)).put([entry(1, { quantity: 8, updatedAt: toInstant(1) })]);
    await shareBetweenBoth([entry(1), entry(2)]);
    await phone.signOut();
    await phone.save([gone(1)]);
    await phone.signIn(OTTER);
    expect(await onServer(OTTER)).toEqual({ pets_1: 8, pets_2: 1 });
    expect(await onServer()).toEqual({ pets_1: 1, pets_2: 1 });
  });

  test("following a game on a new phone keeps the account's other settings", async () => {
    await phone.set({ dailyCap: 9 });
    await phone.signIn();
    await tablet.set({ followedGameIds: ['pets'] });
    await tablet.signIn();
    await phone.sync();
    expect(phone.data().alertSettings).toMatchObject({ dailyCap: 9, followedGameIds: ['pets'] });
  });
});

describe('syncing', () => {
  test('the last entry stays deleted when an older phone syncs or signs in', async () => {
    await shareBetweenBoth([entry(1)]);
    const spare = await createPhone(service);
    await spare.signIn().then(spare.signOut);
    await phone.save([gone(1)]);
    for (const step of [phone.sync, tablet.sync, spare.signIn, phone.sync]) await step();
    expect([on(phone), on(tablet), on(spare), await onServer()]).toEqual([{}, {}, {}, {}]);
  });

  test('an edit made during a sync is kept, and goes with the next', async () => {
    await phone.save([entry(1)]);
    during('pushEntries', () => phone.save([entry(1, { quantity: 2 })]));
    await phone.signIn();
    await phone.sync();
    expect([on(phone), await onServer()]).toEqual([{ pets_1: 2 }, { pets_1: 2 }]);
  });

  test('a repeat from a fast clock does not undo a later deletion', async () => {
    const inventory = [entry(1, { updatedAt: '2099-01-01T00:00:00.000Z' })];
    await phone.runtime.store.update(() => ({ inventory }));
    during('pushEntries', offline);
    await phone.signIn();
    service.clock.now += MINUTE;
    await (await service.signIn()).put([gone(1)]);
    service.clock.now += MINUTE;
    await phone.restart().then(phone.sync);
    expect([on(phone), await onServer()]).toEqual([{}, {}]);
  });

  test('only what changed travels', async () => {
    await shareBetweenBoth([entry(1), entry(2), entry(3)]);
    await phone.save([entry(2, { quantity: 4 })]);
    phone.network = vi.fn(connected);
    tablet.network = vi.fn(connected);
    await phone.sync().then(tablet.sync);
    const pushes = phone.network.mock.calls.filter(([, name]) => name.startsWith('push'));
    expect(pushes.map((call) => call.at(-1))).toMatchObject([[{ itemId: 'pets_2' }]]);
    expect(tablet.network.mock.settledResults[0].value.entries).toMatchObject([{ quantity: 4 }]);
  });

  test('a full account takes what fits, says so, and still takes edits and removals', async () => {
    await phone.save(Array.from({ length: 20_002 }, (_, at) => entry(at + 1)));
    await (await service.signIn()).put([entry(30_000)]);
    await phone.signIn();
    expect(phone.session().refusal).toContain('20,000');
    expect(phone.data().outbox).toEqual([]);

    await phone.save([gone(1), gone(2), gone(3), entry(4, { quantity: 7 })]);
    await phone.sync();
    expect(phone.session().refusal).toBeNull();
    await tablet.signIn().then(tablet.restart);
    expect(Object.keys(on(tablet))).toHaveLength(20_000);
    expect(on(tablet)).toEqual(on(phone));
  });
});

describe('leaving', () => {
  test('a sign-out made offline revokes its token later, even after a restart', async () => {
    await phone.signIn();
    phone.network = offline;
    await phone.signOut();
    expect([phone.session(), await sessionCount()]).toEqual([null, 1]);
    phone.network = connected;
    await phone.restart().then(phone.sync);
    expect(await sessionCount()).toBe(0);
  });

  test('a token that outlived a reinstall is revoked', async () => {
    await phone.signIn();
    phone.device.values.clear();
    await phone.restart();
    const stop = phone.runtime.start();
    await expect.poll(sessionCount, { timeout: 20_000 }).toBe(0);
    stop();
  });

  test('a late 401 for an older token leaves the new sign-in alone', async () => {
    await phone.signIn();
    await service.curator('accounts', 'purge', '--yes');
    during('pullEntries', () => phone.runtime.account.signOut().then(() => phone.logIn()));
    await phone.sync();
    expect(phone.session()).toMatchObject({ lastSyncAt: expect.any(String) });
  });

  test("a late reply for one account never enters the next account's data", async () => {
    await phone.signIn();
    await (await service.signIn()).put([entry(1)]);
    during('pullEntries', () => phone.runtime.account.signOut().then(() => phone.logIn(OTTER)));
    await phone.sync();
    expect([on(phone), await onServer(OTTER)]).toEqual([{}, {}]);
  });

  test('deletion signs the other device out, and both keep their data', async () => {
    await shareBetweenBoth([entry(1)]);
    await phone.runtime.account.remove();
    await tablet.save([entry(2)]);
    await tablet.sync();
    expect(phone.data()).toMatchObject({ account: { session: null }, syncMarks: { userId: null } });
    expect(tablet.data().account).toEqual({ session: null, endedByServer: true });
    expect([on(phone), on(tablet)]).toEqual([{ pets_1: 1 }, { pets_1: 1, pets_2: 1 }]);
    expect(await onServer()).toEqual({});
  });
});
