import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createScratchDatabase } from '../../dev/database';
import { openContext } from '../../src/context';
import { runCurator } from '../../src/curator/program';
import { readEnv } from '../../src/env';
import { startServer } from '../../src/server';

/** The API and the curator's command line on a new database, with a clock that the test sets. */
export async function startService({
  at = '2027-01-02T16:00:00Z',
  env = {},
  definitions = undefined,
} = {}) {
  const database = await createScratchDatabase();
  const folder = mkdtempSync(join(tmpdir(), 'evenhand-'));
  const clock = { now: Date.parse(at) };
  const logs = [];
  const ctx = await openContext(
    readEnv({ DATABASE_URL: database.url, PORT: '0', HOST: '127.0.0.1', ...env }),
    { now: () => clock.now, definitions, logTo: { write: (line) => logs.push(JSON.parse(line)) } },
  );
  const server = await startServer(ctx);
  const url = `http://127.0.0.1:${server.port}`;

  async function call(method, path, body = undefined, headers = {}) {
    const reply = await fetch(url + path, {
      method,
      headers: body === undefined ? headers : { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
    const text = await reply.text();
    const isJson = reply.headers.get('content-type')?.includes('json');
    return { status: reply.status, headers: reply.headers, body: isJson ? JSON.parse(text) : text };
  }

  async function run(...args) {
    const result = { code: 0, out: '', err: '' };
    result.code = await runCurator(args, {
      context: async () => ctx,
      out: (text) => (result.out += text),
      err: (text) => (result.err += text),
    });
    return result;
  }

  return {
    ctx,
    url,
    clock,
    logs,
    call,
    get: (path, headers = {}) => call('GET', path, undefined, headers),
    /** Runs a curator's command and gives its exit code and output. */
    run,
    /** Runs a curator's command that must succeed, and gives its JSON. */
    async curator(...args) {
      const { code, out, err } = await run(...args, '--json');
      if (code !== 0) throw new Error(err);
      return JSON.parse(out);
    },
    /** Writes a scratch file and gives its path. */
    file(name, content) {
      writeFileSync(join(folder, name), content);
      return join(folder, name);
    },
    async stop() {
      await server.stop();
      await ctx.close();
      await database.drop();
      rmSync(folder, { recursive: true });
    },
  };
}
