import { Problem } from './problem';

export function exitOnFailure(error: unknown): never {
  console.error(error instanceof Problem ? error.message : error);
  process.exit(1);
}

/** Runs a long-lived process. `start` returns how to stop it, which SIGINT and SIGTERM call. */
export async function runUntilSignal(start: () => Promise<() => Promise<void>>): Promise<void> {
  let stop: (() => Promise<void>) | undefined;
  const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  start().then((given) => (stop = given), exitOnFailure);
  await signalled;
  // One that is still starting has nothing to finish.
  await stop?.().catch(exitOnFailure);
  process.exit(0);
}
