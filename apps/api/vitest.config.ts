import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const project = (name: string, timeout: number) => ({
  // The sync tests run the app's own services against this API.
  resolve: { alias: { '@': fileURLToPath(new URL('../mobile/src', import.meta.url)) } },
  test: {
    name,
    include: [`test/${name}/**/*.test.ts`],
    testTimeout: timeout,
    hookTimeout: timeout,
  },
});

export default defineConfig({
  test: {
    projects: [project('unit', 30_000), project('e2e', 120_000), project('recordings', 300_000)],
  },
});
