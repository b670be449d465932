import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { followConnectivity } from '@/services/cache/connectivity';
import type { Runtime } from '@/services/runtime';

const RuntimeContext = createContext<Runtime | null>(null);

/** Shows its children once stored data has been read, so that no screen starts from defaults. */
export function RuntimeProvider({ runtime, children }: { runtime: Runtime; children: ReactNode }) {
  const [ready, setReady] = useState(false);

  useEffect(() => followConnectivity(), []);
  useEffect(() => {
    void runtime.ready.then(() => setReady(true));
  }, [runtime]);
  useEffect(() => (ready ? runtime.start() : undefined), [runtime, ready]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{ready && children}</QueryClientProvider>
    </RuntimeContext>
  );
}

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs a RuntimeProvider above it.');
  return runtime;
}
