import { createReadStream } from 'node:fs';
import { resolve } from 'node:path';
import type { Context } from '../context';
import { Problem } from '../lib/problem';
import { MAX_LIST_BYTES, readText } from '../lib/text';

/** What a curator's command works with. */
export interface CuratorSession {
  /** Migrates and connects on first use, so that `--help` needs no database. */
  context(): Promise<Context>;
  /** Prints the result: `data` under `--json`, else the text. */
  print(data: unknown, text: () => string): void;
  /** Tells of long work, on standard error. */
  progress(message: string): void;
}

/** Reads a file named on the command line, relative to where npm was run. */
export async function readInputFile(path: string): Promise<string> {
  const file = createReadStream(resolve(process.env.INIT_CWD ?? '', path));
  return readText(file, path, MAX_LIST_BYTES).catch((error: Error) => {
    throw error instanceof Problem
      ? error
      : new Problem('invalid', `Cannot read ${path}: ${error.message}`);
  });
}
