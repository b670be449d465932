import { createScratchDatabase } from '../../../api/dev/database';
import { startStack } from '../../../api/dev/stack';
import { runCurator } from '../../../api/src/curator/program';
import { recording } from '../../../api/test/support/recordings';
import { API_PORT, API_URL, WEB_URL } from '../support/addresses';
import { expect, openApp, test } from '../support/fixtures';
import { expectVerdict, pick, verdictOf } from '../support/trade';

const NOW = Date.parse('2027-01-02T16:00Z');
const READ_AT = { elvebredd: '2027-01-02T00:16Z', amvgg: '2027-01-02T15:16Z' };
const PORT = API_PORT + 3;

let database, stack;

// The app takes its time from the API, so that day needs an API of its own.
test.beforeAll(async () => {
  database = await createScratchDatabase();
  const place = { databaseUrl: database.url, port: PORT, webOrigin: WEB_URL };
  stack = await startStack({ ...place, samples: false, now: () => NOW });
  for (const [list, at] of Object.entries(READ_AT)) {
    const file = recording(`adopt-me/${list}/${at.replace(':', '')}.json`);
    const exitCode = await runCurator(
      ['import', file, '--game', 'adopt-me', '--source', list, '--measured-at', at],
      { context: async () => stack.ctx, out() {}, err() {} },
    );
    expect(exitCode).toBe(0);
  }
});

test.afterAll(async () => {
  await stack?.stop();
  await database?.drop();
});

test('a Fly Ride Frost Dragon for a Fly Ride Owl is a LOSS of about 29%', async ({ page }) => {
  await page.clock.setFixedTime(NOW);
  await page.route(`${API_URL}/**`, (route) =>
    route.continue({ url: route.request().url().replace(`:${API_PORT}`, `:${PORT}`) }),
  );
  await openApp(page, { name: 'Adopt Me' });
  await pick(page, 'You give', 'Fly Ride Frost Dragon');
  await pick(page, 'You get', 'Fly Ride Owl');

  await expectVerdict(page, 'LOSS');
  await expect(verdictOf(page)).toContainText(/−(28\.[5-9]|29\.[0-4])%/);
  await expect(page.getByRole('listitem')).toHaveText([/Elvebredd.*LOSS/, /AMVGG.*LOSS/]);
});
