import { createScratchDatabase } from '../../../api/dev/database';
import { openContext } from '../../../api/src/context';
import { readEnv } from '../../../api/src/env';
import { startServer } from '../../../api/src/server';
import { API_PORT, WEB_URL } from './addresses';
import { releaseBuild } from './web-build';

/** Serves the release web build, and the API with no stand-ins on a database of its own. */
export async function startRelease() {
  await releaseBuild.make();
  const web = await releaseBuild.serve();
  const database = await createScratchDatabase();
  const ctx = await openContext(
    readEnv({
      DATABASE_URL: database.url,
      HOST: 'localhost',
      PORT: String(API_PORT),
      WEB_ORIGINS: WEB_URL,
      LOG_LEVEL: 'warn',
    }),
  );

  async function close(): Promise<void> {
    web.close();
    await ctx.close();
    await database.drop();
  }

  const api = await startServer(ctx).catch(async (error: unknown) => {
    await close();
    throw error;
  });
  return { ctx, stop: () => api.stop().then(close) };
}
