import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { createScratchDatabase } from '../../../api/dev/database';
import { startStack } from '../../../api/dev/stack';
import { API_PORT, API_URL, WEB_PORT, WEB_URL } from './addresses';

const DEV_PROJECT = fileURLToPath(new URL('../../dev', import.meta.url));
const EXPORT = `${DEV_PROJECT}/.expo/e2e`;

const exportApp = () =>
  promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', EXPORT],
    {
      cwd: DEV_PROJECT,
      env: { ...process.env, EVENHAND_API_URL: API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );

/** Serves the dev entry's web build, with the real API on a database of its own. */
export default async function startServers() {
  if (!process.env.E2E_SKIP_EXPORT) await exportApp();
  const web = createServer(sirv(EXPORT, { single: true, maxAge: 3600 })).listen(
    WEB_PORT,
    'localhost',
  );
  await once(web, 'listening');

  const database = await createScratchDatabase();
  process.env.E2E_DATABASE_URL = database.url;
  const stack = await startStack({
    databaseUrl: database.url,
    port: API_PORT,
    webOrigin: WEB_URL,
    samples: false,
    // Every test's phone has the same address.
    settings: { REPORTS_PER_MINUTE: '10000', ACCOUNT_REQUESTS_PER_MINUTE: '10000' },
  }).catch(async (error) => {
    await database.drop();
    throw error;
  });

  return async () => {
    web.close();
    await stack.stop();
    await database.drop();
  };
}
