import { DAY, MINUTE, SECOND, SYNCED_LIST_NAMES } from '@evenhand/contracts';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { hasUnsentChanges } from '../../../mobile/src/services/sync/stored-replica';
import { startAccountService } from '../support/accounts';
import { connected, createPhone, offline } from '../support/phone';

let service;
beforeAll(async () => {
  service = await startAccountService();
  vi.useFakeTimers({ toFake: ['Date'] });
});
afterAll(() => {
  vi.useRealTimers();
  return service.stop();
});

const skew = fc.constantFrom(0, -3 * MINUTE, 3 * MINUTE, -400 * DAY, 400 * DAY);
const edit = fc.record({
  list: fc.constantFrom('inventory', 'inventory', 'bells'),
  item: fc.integer({ min: 1, max: 5 }),
  amount: fc.integer({ min: 1, max: 20 }),
  deleted: fc.boolean(),
});
const fault = fc.constantFrom('none', 'none', 'none', 'lost', 'unanswered', 'twice', 'edited');

const history = (actions, pause) =>
  fc.array(
    fc.record({
      who: fc.nat(2),
      action: fc.constantFrom('edit', 'edit', 'edit', 'sync', 'sync', 'sync', ...actions),
      faults: fc.record({ pullEntries: fault, pushEntries: fault, pushAlertSettings: fault }),
      pause,
      edit,
      skew,
    }),
    { minLength: 60, maxLength: 60 },
  );

/** Plays a history on three phones, lets them settle, and checks that all copies agree. */
async function play(steps) {
  await service.curator('accounts', 'purge', '--yes');
  const phones = [];
  const skews = [0, -400 * DAY, 3 * MINUTE];
  const log = { edits: [], caps: [] };
  const stragglers = [[], [], []];
  const turnTo = (who, pause = 10 * SECOND) => {
    service.clock.now += pause;
    vi.setSystemTime(service.clock.now + skews[who]);
    return phones[who];
  };
  for (const who of [0, 1, 2]) {
    turnTo(who);
    phones.push(await createPhone(service));
    await phones[who].signIn();
  }

  for (const step of steps) {
    const phone = turnTo(step.who, step.pause);
    async function makeEdit() {
      turnTo(step.who, step.pause);
      const { list, item, amount, deleted } = step.edit;
      const entry =
        list === 'bells'
          ? service.bell(item, { deleted, leadMinutes: amount })
          : service.entry(item, { deleted, quantity: amount });
      const replaced = phone.data()[list].find((one) => one.itemId === entry.itemId)?.id;
      log.edits.push({ ...entry, list, replaced });
      await phone.save([entry], list);
    }
    phone.network = (send, name) => {
      if (name.startsWith('push')) stragglers[step.who].push(send);
      return {
        none: send,
        lost: offline,
        unanswered: () => send().then(offline),
        twice: () => send().then(send),
        edited: () => send().finally(makeEdit),
      }[step.faults[name] ?? 'none']();
    };
    await {
      edit: makeEdit,
      sync: phone.sync,
      restart: phone.restart,
      setCap: () =>
        phone.set({ dailyCap: step.edit.amount }).then(() => log.caps.push(step.edit.amount)),
      deliverLate: () => Promise.allSettled(stragglers[step.who].splice(0).map((send) => send())),
      changeClock: () => (skews[step.who] = step.skew),
      signInOrOut: () => (phone.session() ? phone.signOut() : phone.signIn()),
    }[step.action]();
  }

  for (const who of [0, 1, 2, 0, 1]) {
    const phone = Object.assign(turnTo(who), { network: connected });
    await (phone.session() ? phone.sync() : phone.signIn());
  }
  return { ...log, server: await expectAgreement(phones) };
}

async function expectAgreement(phones) {
  const account = await service.signIn();
  const byItem = (entries) => Object.fromEntries(entries.map((entry) => [entry.itemId, entry]));
  const server = {
    inventory: byItem(await account.all()),
    bells: byItem(await account.all('bells')),
    alertSettings: (await account.call('GET', '/me/alerts')).body,
  };
  for (const data of phones.map((phone) => phone.data())) {
    const { inventory, bells, alertSettings, outbox } = data;
    expect({ inventory: byItem(inventory), bells: byItem(bells), alertSettings }).toEqual(server);
    expect(inventory).toHaveLength(Object.keys(server.inventory).length);
    expect([outbox, hasUnsentChanges(data)]).toEqual([[], false]);
  }
  return server;
}

const check = (histories, expectations) =>
  fc.assert(
    fc.asyncProperty(fc.noBias(histories), async (steps) => expectations(await play(steps))),
    { seed: 2027, numRuns: 10, endOnFailure: true },
  );
const MISHAPS = ['restart', 'setCap', 'deliverLate'];

test('with steadily wrong clocks, outages and repeats, the last edit made always wins', () =>
  check(history(MISHAPS, fc.integer({ min: 10 * SECOND, max: DAY })), ({ edits, caps, server }) => {
    for (const list of SYNCED_LIST_NAMES) {
      const ids = (entries) => Object.fromEntries(entries.map(({ itemId, id }) => [itemId, id]));
      expect(ids(Object.values(server[list]))).toEqual(
        ids(edits.filter((one) => one.list === list)),
      );
    }
    expect(server.alertSettings.dailyCap).toBe(caps.at(-1) ?? 5);
  }));

test('with jumping clocks, ties and sign-outs too, nothing is lost or resurrected', () =>
  check(
    history([...MISHAPS, 'changeClock', 'signInOrOut'], fc.constantFrom(0, 0, 1, MINUTE)),
    ({ edits, server }) => {
      const replaced = new Set(edits.map((one) => one.replaced));
      for (const { list, itemId } of edits) {
        const outcome = (entry) => (!entry || entry.deleted ? 'gone' : entry.id);
        // Only an edit that nobody saw and then replaced may be the one that stands.
        const allowed = edits.filter(
          (one) => one.list === list && one.itemId === itemId && !replaced.has(one.id),
        );
        expect(allowed.map(outcome)).toContain(outcome(server[list][itemId]));
      }
    },
  ));
