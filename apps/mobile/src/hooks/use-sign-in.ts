import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { prepareLogin, type LoginRequest } from '@/services/account/login-request';
import { useCached } from './use-cached';
import { useRuntime } from './use-runtime';

type Availability = 'checking' | 'offline' | 'unavailable' | 'ready';

export function useSignIn() {
  const { account, backend, newId } = useRuntime();
  const config = useCached({
    queryKey: ['auth-config'],
    queryFn: () => backend.authConfig(),
    staleTime: 0,
  });
  const login = config.data?.login;
  const [attempts, setAttempts] = useState(0);
  const [request, setRequest] = useState<LoginRequest | null>();

  // Each attempt is readied before its tap. Over plain HTTP a browser can't, as it lacks PKCE's hash.
  useEffect(() => {
    if (login !== undefined) prepareLogin(login, newId).then(setRequest, () => setRequest(null));
  }, [login, newId, attempts]);

  async function start() {
    if (!request) return;
    setRequest(undefined);
    await account.signIn.start(request.attempt, request.openBrowser);
    setAttempts((count) => count + 1);
  }

  function availability(): Availability {
    if (request === null) return 'unavailable';
    if (config.status === 'failed' || config.offlineSince !== null) return 'offline';
    return request ? 'ready' : 'checking';
  }

  return {
    ...useStore(account.signIn.progress),
    availability: availability(),
    start,
    retry: config.refetch,
  };
}
