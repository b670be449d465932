import { Problem } from './problem';

/** Runs a long-lived process. `start` returns how to stop it, which SIGINT and SIGTERM call. */
export async function runUntilSignal(start: () => Promise<() => Promise<void>>): Promise<void> {
  try {
    const stop = await start();
    await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
    await stop();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof Problem ? error.message : error);
    process.exit(1);
  }
}
