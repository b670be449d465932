import { ExpoRoot } from 'expo-router';
import { Providers } from '@/components/shell/providers';
import type { Runtime } from '@/services/runtime';

/** The whole app, on the ports that its entry put into the runtime. */
export function Root({ runtime }: { runtime: Runtime }) {
  return (
    <Providers runtime={runtime}>
      <ExpoRoot context={require.context('./app', true, /\.tsx$/)} />
    </Providers>
  );
}
