import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openContext } from '../../../api/src/context';
import { runCurator } from '../../../api/src/curator/program';
import { readEnv } from '../../../api/src/env';

/** The curator's command line, in this process, on the database that the API serves. */
export async function openBackOffice() {
  const ctx = await openContext(
    readEnv({ DATABASE_URL: process.env.E2E_DATABASE_URL, LOG_LEVEL: 'error' }),
  );
  const folder = mkdtempSync(join(tmpdir(), 'evenhand-e2e-'));

  /** Runs a command that must succeed, and gives its JSON. */
  async function curator(...args) {
    const printed = [];
    const surroundings = { context: async () => ctx, out: (text) => printed.push(text), err() {} };
    const failed = await runCurator([...args, '--json'], surroundings);
    if (failed) throw new Error(`curator ${args.join(' ')}: ${printed.join('')}`);
    return JSON.parse(printed.join(''));
  }

  /**
   * Makes a game that no other test sees. `lists` gives each list's sheet, as rows or as
   * `{ name: value }`.
   */
  async function seedGame(lists, { margin = 5 } = {}) {
    const tag = crypto.randomUUID().slice(0, 6);
    const id = `test-${tag}`;
    const game = {
      id,
      name: `Test ${tag}`,
      curator: (...args) => curator(...args, '--game', id),
      itemId: async (name) => (await game.curator('items', 'show', name)).itemId,
      importList(source, sheet, ...options) {
        const rows = Array.isArray(sheet)
          ? sheet
          : Object.entries(sheet).map(([name, value]) => ({ name, value }));
        const file = join(folder, `${id}-${source}.json`);
        writeFileSync(file, JSON.stringify(rows));
        return game.curator('import', file, '--source', source, ...options);
      },
    };
    await curator('games', 'add', id, '--name', game.name, '--margin', String(margin));
    for (const [source, sheet] of Object.entries(lists)) await game.importList(source, sheet);
    return game;
  }

  async function close() {
    await ctx.close();
    rmSync(folder, { recursive: true });
  }

  return { curator, seedGame, close };
}
