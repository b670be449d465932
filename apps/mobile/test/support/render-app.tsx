import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { act, configure, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { Dimensions } from 'react-native';
import { toast } from 'sonner-native';
import { Providers } from '@/components/shell/providers';
import { createRuntime } from '@/services/runtime';
import { createMemoryDevice, createStandInBackend, GAME } from '../stand-in';

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
const APP = join(__dirname, '../../src/app');

/** What `require.context` gives the app under Metro. */
const modules = Object.fromEntries(
  readdirSync(APP, { recursive: true })
    .filter((file) => file.endsWith('.tsx'))
    .map((file) => [`./${file}`, require(join(APP, file))]),
);
const routes = Object.assign((file) => modules[file], { keys: () => Object.keys(modules) });

const runtimes = [];

configure({ asyncUtilTimeout: 10_000 });
beforeEach(() => Dimensions.set({ window: PHONE, screen: PHONE }));
afterEach(() => {
  toast.dismiss();
  runtimes.splice(0).forEach((runtime) => runtime.queryClient.cancelQueries());
});

/**
 * Starts the whole app at `path` against the stand-in backend. `saved` is written to the user's
 * data first. To restart, unmount and pass the same `device` again.
 */
export async function renderApp(
  path = '/',
  { backend = createStandInBackend(), device = createMemoryDevice(), saved = {}, ...ports } = {},
) {
  const runtime = createRuntime({ backend, device, ...ports });
  runtimes.push(runtime);
  await runtime.ready;
  await runtime.store.update((data) => ({
    currentGameId: data.currentGameId ?? GAME.id,
    ...saved,
  }));

  const { unmount } = render(
    <Providers runtime={runtime}>
      <ExpoRoot context={routes} location={path} />
    </Providers>,
  );
  await act(async () => {});
  return { backend, device, runtime, unmount };
}
