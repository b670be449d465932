import { openContext } from '../src/context';
import { readEnv } from '../src/env';
import { GAME_DEFINITIONS } from '../src/games';
import { startServer } from '../src/server';
import { startListServer } from './list-server';
import { startLoginProvider } from './login';
import { SAMPLE_GAMES, sampleDefinition } from './samples';
import { seedSample } from './samples/seed';

interface StackOptions {
  databaseUrl: string;
  /** The API's. The login provider takes the next port, and the list server the one after. */
  port: number;
  webOrigin: string;
  samples: boolean;
  /** The address to listen on, by which the app also reaches these servers. */
  host?: string;
  now?: () => number;
  /** Any other settings, as environment variables. */
  settings?: Record<string, string | undefined>;
}

/** The release API, handed a local login provider and, if asked, the sample games. */
export async function startStack(options: StackOptions) {
  const { databaseUrl, port, webOrigin, samples, host = 'localhost', now, settings } = options;
  const login = await startLoginProvider({
    port: port + 1,
    host,
    redirectUris: [`${webOrigin}/sign-in`, 'evenhand://sign-in'],
  });
  const listOrigin = `http://${host}:${port + 2}`;
  const games = samples ? SAMPLE_GAMES : [];
  const env = readEnv({
    LOG_LEVEL: 'warn',
    WEB_ORIGINS: webOrigin,
    ...settings,
    ...login.env,
    DATABASE_URL: databaseUrl,
    PORT: String(port),
    HOST: host,
  });
  const definitions = [
    ...GAME_DEFINITIONS,
    ...games.map((game) => sampleDefinition(game, listOrigin)),
  ];
  const ctx = await openContext(env, { now, definitions });
  const lists = samples ? await startListServer(listOrigin, ctx.now) : undefined;
  await Promise.all(games.map((game) => seedSample(ctx, game, listOrigin)));
  const server = await startServer(ctx);

  return {
    ctx,
    async stop(): Promise<void> {
      await Promise.all([server.stop(), login.stop(), lists?.stop()]);
      await ctx.close();
    },
  };
}
