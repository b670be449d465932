import { startWorker } from '../src/jobs/start-worker';
import { runUntilSignal } from '../src/lib/process';
import { devDatabaseUrl } from './database';
import { startStack } from './stack';

// The app's dev entry looks for the API on this port of the host that served it.
const API_PORT = 4000;
const APP_PORT = 8081;

const host = process.env.DEV_HOST || 'localhost';
const webOrigin = `http://${host}:${APP_PORT}`;

await runUntilSignal(async () => {
  const stack = await startStack({
    databaseUrl: devDatabaseUrl(),
    host,
    port: API_PORT,
    webOrigin,
    samples: true,
    settings: process.env,
  });
  const worker = await startWorker(stack.ctx);
  console.log(
    `\nEvenhand is ready. Open ${webOrigin} (the API is at http://${host}:${API_PORT}).\n`,
  );
  return async () => {
    await worker.stop();
    await stack.stop();
  };
});
