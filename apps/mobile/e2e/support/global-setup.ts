import { createScratchDatabase } from '../../../api/dev/database';
import { startStack } from '../../../api/dev/stack';
import { API_PORT, WEB_URL } from './addresses';
import { devBuild } from './web-build';

/** Serves the dev entry's web build, with the real API on a database of its own. */
export default async function startServers() {
  await devBuild.make();
  const web = await devBuild.serve();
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
