import type { SessionRequest } from '@evenhand/contracts';
import { createStore } from 'zustand/vanilla';
import { BackendError } from '@/ports/backend';
import type { SignInAttempt, Vault } from './vault';

/** The query of the address that the provider sent the browser back to. */
export type CallbackParams = Partial<Record<'code' | 'state' | 'error', unknown>>;

const FAILED = "Sign-in didn't finish. Try again.";

/** A sign-in under way. It outlives screens, as the browser's answer can arrive on any of them. */
export function createSignIn(vault: Vault, exchange: (request: SessionRequest) => Promise<void>) {
  const progress = createStore(() => ({ busy: false, problem: null as string | null }));

  function report(error?: unknown) {
    const problem =
      error instanceof BackendError ? `Sign-in didn't finish. ${error.message}` : FAILED;
    progress.setState({ problem });
  }

  async function takeAnswer({ code, state, error }: CallbackParams) {
    const attempt = await vault.takeAttempt(state);
    if (!attempt || error === 'access_denied') return;
    const { state: expected, ...request } = attempt;
    if (state !== expected || typeof code !== 'string') return report();
    progress.setState({ busy: true, problem: null });
    await exchange({ ...request, code }).finally(() => progress.setState({ busy: false }));
  }

  /** On Android both the browser and the router can bring the same answer. It is used once. */
  const finish = (params: CallbackParams): Promise<void> => takeAnswer(params).catch(report);

  /** `openBrowser` resolves to null if the user closes it. */
  async function start(attempt: SignInAttempt, openBrowser: () => Promise<CallbackParams | null>) {
    progress.setState({ problem: null });
    try {
      // The window opens first, within the tap, or a browser would block it as a pop-up.
      const [params] = await Promise.all([openBrowser(), vault.saveAttempt(attempt)]);
      if (params) await finish(params);
    } catch {
      progress.setState({
        problem: "The sign-in page didn't open. Check that your browser allows it.",
      });
    }
  }

  return { progress, start, finish };
}
