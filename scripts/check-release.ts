import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';

// Proves that what is released holds nothing from dev/ or test/. Run it after `npm run build`.
// Given another export's folder it checks that one, and so fails on apps/mobile/dev/dist.

const APP_EXPORT = join(process.argv[2] ?? 'apps/mobile/dist', '_expo/static/js');
const SERVER_ENTRIES = ['index', 'worker', 'curator/index'].map(
  (name) => `apps/api/src/${name}.ts`,
);

const OUR_STAND_INS = /(^|\/)(dev|test|e2e)\/|\.test\.tsx?$/;
const DEV_LIBRARIES = /node_modules\/(oidc-provider|expo-notifications|expo-background-task)\//;

function bundledFiles(platform: string): string[] {
  const folder = join(APP_EXPORT, platform);
  return readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => {
      const map = JSON.parse(readFileSync(join(folder, name), 'utf8')) as { sources: string[] };
      return map.sources.map((path) => path.replace(process.cwd(), ''));
    });
}

async function serverFiles(): Promise<string[]> {
  const { metafile } = await build({
    entryPoints: SERVER_ENTRIES,
    bundle: true,
    platform: 'node',
    format: 'esm',
    outdir: 'unused',
    write: false,
    metafile: true,
    logLevel: 'error',
  });
  return Object.keys(metafile.inputs);
}

const releases = {
  web: bundledFiles('web'),
  ios: bundledFiles('ios'),
  android: bundledFiles('android'),
  server: await serverFiles(),
};

for (const [name, files] of Object.entries(releases)) {
  const ours = files.filter((path) => !path.includes('node_modules/'));
  const strays = [
    ...ours.filter((path) => OUR_STAND_INS.test(path)),
    ...files.filter((path) => DEV_LIBRARIES.test(path)),
  ];
  if (!ours.some((path) => path.includes('packages/contracts/src/'))) {
    throw new Error(`The ${name} release lists none of our files, so it cannot be checked.`);
  }
  console.log(`${name}: ${ours.length} of our files, ${strays.length} from dev/ or test/`);
  for (const path of strays) console.error(`  ${path}`);
  if (strays.length > 0) process.exitCode = 1;
}
