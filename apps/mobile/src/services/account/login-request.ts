import type { LoginSettings } from '@evenhand/contracts';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { Platform } from 'react-native';
import type { CallbackParams } from './sign-in';
import type { SignInAttempt } from './vault';

export interface LoginRequest {
  attempt: SignInAttempt;
  openBrowser(): Promise<CallbackParams | null>;
}

/** Readies one attempt at the platform's login. Null if the server offers none to this app. */
export async function prepareLogin(
  login: LoginSettings | null,
  newId: () => string,
): Promise<LoginRequest | null> {
  if (!login?.platforms.includes(Platform.OS)) return null;
  const redirectUri = makeRedirectUri({ path: 'sign-in' });
  if (!login.redirectUris.includes(redirectUri)) return null;

  const [state, nonce] = [newId(), newId()];
  const { clientId, scopes } = login;
  const request = new AuthRequest({ clientId, scopes, redirectUri, state, extraParams: { nonce } });
  await request.makeAuthUrlAsync(login);
  return {
    attempt: { state, nonce, redirectUri, codeVerifier: request.codeVerifier ?? '' },
    async openBrowser() {
      const result = await request.promptAsync(login);
      return 'params' in result ? result.params : null;
    },
  };
}
