import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import sirv from 'sirv';
import { API_URL, WEB_PORT } from './addresses';

/** An entry's web export, which calls the API at `API_URL`. */
function webBuild(project: string, flags: string[] = []) {
  const cwd = fileURLToPath(new URL(project, import.meta.url));
  const folder = join(cwd, '.expo/e2e');
  const settings = { EVENHAND_API_URL: API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return {
    folder,
    async make(): Promise<void> {
      if (process.env.E2E_SKIP_EXPORT) return;
      const args = ['expo', 'export', '--platform', 'web', '--output-dir', folder, ...flags];
      await promisify(execFile)('npx', args, { cwd, env: { ...process.env, ...settings } });
    },
    async serve() {
      const server = createServer(sirv(folder, { single: true, maxAge: 3600 }));
      await once(server.listen(WEB_PORT, 'localhost'), 'listening');
      return server;
    },
  };
}

export const devBuild = webBuild('../../dev', ['--no-minify']);
export const releaseBuild = webBuild('../..');
