import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { SECOND } from '@evenhand/contracts';
import { vi } from 'vitest';

const ROOT = fileURLToPath(new URL('../../../..', import.meta.url));
const entry = (file) => [process.execPath, '--import', 'tsx', `apps/api/src/${file}`];

export const SERVER = entry('index.ts');
export const WORKER = entry('worker.ts');
export const CURATOR = entry('curator/index.ts');

export const heapOf = (megabytes) => ({ NODE_OPTIONS: `--max-old-space-size=${megabytes}` });

/** Waits for a check to pass, for long enough that a busy machine does not fail it. */
export const until = (check) => vi.waitFor(check, { timeout: 90 * SECOND, interval: 50 });

/** Runs one of the product's programs as a process of its own. */
export function launch([command, ...args], settings) {
  const env = { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...settings };
  const child = spawn(command, args, { cwd: ROOT, env, stdio: ['ignore', 'pipe', 'pipe'] });
  const lines = [];
  const errors = [];
  const out = createInterface(child.stdout).on('line', (line) => lines.push(line));
  createInterface(child.stderr).on('line', (line) => errors.push(line));
  const exited = once(child, 'close').then(([code, signal]) => code ?? signal);
  const logs = () => lines.map((line) => JSON.parse(line));

  return {
    lines,
    errors,
    logs,
    exited,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    /** Sends a signal, and gives the exit code. */
    kill: (signal = 'SIGKILL') => (child.kill(signal), exited),
    /** The first log line with this message. Fails if the process ends without it. */
    logged: (message) =>
      new Promise((resolve, reject) => {
        const check = (line) => line.includes(`"msg":"${message}"`) && resolve(JSON.parse(line));
        lines.forEach(check);
        out.on('line', check);
        exited.then((end) => reject(new Error(`It ended with ${end}: ${errors.join('\n')}`)));
      }),
  };
}

export const addressOf = async (server) =>
  `http://127.0.0.1:${(await server.logged('listening')).port}`;
