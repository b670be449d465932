import { decodeCatalogue, MINUTE } from '@evenhand/contracts';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { withConnection } from '../../src/db/client';
import { openSession } from '../../src/services/accounts/sessions';
import { LINKED, startDatabaseLink } from '../support/database-link';
import { startLoad } from '../support/load';
import { newReport } from '../support/orchard';
import { priceSheet, startPolling } from '../support/polling';
import { addressOf, launch, SERVER, until, WORKER } from '../support/processes';

const SETTINGS = {
  DATABASE_TIMEOUT_SECONDS: '2',
  IMPORT_TIMEOUT_SECONDS: '2',
  REPORTS_PER_MINUTE: '1000000',
  ACCOUNT_REQUESTS_PER_MINUTE: '1000000',
};
const OURS = `pg_stat_activity where datname = current_database() and application_name = '${LINKED}'`;

let t, link, processes, load, codeId;

beforeEach(async () => {
  processes = [];
  t = await startPolling();
  t.clock.now = Date.now() - MINUTE;
  link = await startDatabaseLink(t.ctx.env.DATABASE_URL);
  await t.addList('prices', priceSheet(100));
  await t.sources('read');
  codeId = (await t.curator('codes', 'add', 'HELLO', '--game', 'demo')).id;
});
afterEach(async () => {
  await Promise.all([load?.abandon(), ...processes.map((each) => each.kill())]);
  await link.stop();
  await t.stop();
});

const query = async (text) => (await t.ctx.pool.query(text)).rows;
const get = (url) => fetch(url).then(async (reply) => [reply.status, await reply.json()]);

function start(command, settings = SETTINGS) {
  processes.push(launch(command, { ...settings, DATABASE_URL: link.url }));
  return processes.at(-1);
}

test('killed processes and broken connections lose and double nothing', async () => {
  const servers = [start(SERVER), start(SERVER)];
  const workers = [start(WORKER), start(WORKER)];
  const addresses = new Set(await Promise.all(servers.map(addressOf)));
  await Promise.all(workers.map((worker) => worker.logged('worker started')));
  const { serverToken } = await openSession(t.ctx, { issuer: 'a', subject: 'b', displayName: 'c' });
  await t.curator('games', 'add', 'quiet', '--name', 'Quiet');
  // The log of imports keeps only the latest, so they are tallied as they commit.
  await query(`create table tally (id integer);
    create function tally() returns trigger language plpgsql
      as 'begin insert into tally values (new.id); return new; end';
    create trigger tally after insert on imports for each row execute function tally()`);
  load = startLoad(t, { addresses, codeId, serverToken });

  const everyServer = (path, check) =>
    Promise.all([...addresses].map((url) => until(async () => check(...(await get(url + path))))));

  let quietCodes = 0;
  /** Nothing else outdates this game's replies, so an announcement that was missed would show. */
  const changeQuietGame = () => t.curator('codes', 'add', `C${++quietCodes}`, '--game', 'quiet');

  async function serviceReturns() {
    for (const [kind, before] of Object.entries(load.done)) {
      await until(() => expect(load.done[kind], kind).toBeGreaterThan(before + 1));
    }
    await everyServer('/games/quiet/codes', (_, codes) => expect(codes).toHaveLength(quietCodes));
    await everyServer('/health', (status) => expect(status).toBe(200));
  }
  await serviceReturns();

  for (const at of [0, 1]) {
    addresses.delete(await addressOf(servers[at]));
    await servers[at].kill();
    servers[at] = start(SERVER);
    await serviceReturns();
    await workers[at].kill();
    workers[at] = start(WORKER);
    addresses.add(await addressOf(servers[at]));
    await workers[at].logged('worker started');
    await serviceReturns();
  }

  for (let round = 0; round < 3; round++) {
    await query(`select pg_terminate_backend(pid) from ${OURS}`);
    await changeQuietGame();
    await serviceReturns();
  }

  link.cut();
  await changeQuietGame();
  await everyServer('/health', (...reply) =>
    expect(reply).toMatchObject([503, { database: 'down' }]),
  );
  await everyServer('/games/quiet/codes', (status) => expect(status).toBe(503));
  link.mend();
  await until(() => {
    const events = servers.map(({ logs }) => logs().findLast(({ msg }) => /^database/.test(msg)));
    expect(events).toMatchObject([{ msg: 'database back' }, { msg: 'database back' }]);
  });
  await serviceReturns();

  link.silence();
  await changeQuietGame();
  await serviceReturns();

  const followed = await load.finish();
  const { works, fails, entries, imports } = load.done;
  expect(load.faults).toEqual([]);
  expect([followed.length, new Set(followed).size]).toEqual([entries, entries]);
  expect(await query('select entry_count from accounts')).toEqual([{ entry_count: entries }]);
  expect(await query('select from code_reports')).toHaveLength(works + fails);
  expect(await query('select from tally')).toHaveLength(imports);
  await everyServer('/games/demo/codes', (_, codes) =>
    expect(codes).toMatchObject([{ worksCount: works, failsCount: fails }]),
  );
  await everyServer('/games/demo/items', (_, wire) =>
    expect(decodeCatalogue(wire).value('demo_1', Date.now()).consensus).toBe(100 + imports),
  );

  const ends = await Promise.all([...servers, ...workers].map((each) => each.kill('SIGTERM')));
  expect(ends, processes.flatMap(({ errors }) => errors).join('\n')).toEqual([0, 0, 0, 0]);
  expect(JSON.stringify(processes.map(({ logs }) => logs()))).not.toContain(serverToken);
}, 300_000);

test('SIGTERM to `npm start` lets the request under way finish', async () => {
  const server = start(['npm', 'start', '--silent'], { npm_config_update_notifier: 'false' });
  const url = await addressOf(server);
  let reply;
  await withConnection(t.ctx.env.DATABASE_URL, async (blocker) => {
    await blocker.query('begin; select from codes for update');
    reply = fetch(`${url}/codes/${codeId}/reports`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(newReport(t, true)),
    });
    await until(async () =>
      expect(await query(`select from ${OURS} and wait_event_type = 'Lock'`)).toHaveLength(1),
    ).finally(() => void server.kill('SIGTERM'));
    await server.logged('stopping');
  });
  expect(await (await reply).json()).toMatchObject({ worksCount: 1 });
  expect(await server.exited).toBe(0);
});
