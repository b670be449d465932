import { Problem } from './problem';

export function exitOnFailure(error: unknown): never {
  console.error(error instanceof Problem ? error.message : error);
  process.exit(1);
}

/** Runs a long-lived process. `start` returns how to stop it, which SIGINT and SIGTERM call. */
export async function runUntilSignal(start: () => Promise<() => Promise<void>>): Promise<void> {
  const stop = await start().catch(exitOnFailure);
  await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  await stop().catch(exitOnFailure);
  process.exit(0);
}
