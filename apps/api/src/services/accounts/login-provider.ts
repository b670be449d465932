import type { AuthConfig, SessionRequest } from '@evenhand/contracts';
import * as openid from 'openid-client';
import type { Context } from '../../context';
import { Problem } from '../../lib/problem';
import type { Identity } from './sessions';

const SCOPES = ['openid', 'profile'];
const TIMEOUT_SECONDS = 5;
const MAX_NAME_LENGTH = 100;

/** The platform's OpenID Connect login. It is first contacted when someone needs it. */
export function createLoginProvider(ctx: Context) {
  const { LOGIN_ISSUER, LOGIN_CLIENT_ID, LOGIN_CLIENT_SECRET, LOGIN_REDIRECT_URIS } = ctx.env;
  let discovery: Promise<openid.Configuration> | undefined;

  function discover(clientId: string) {
    const issuer = new URL(LOGIN_ISSUER);
    const execute = [openid.enableNonRepudiationChecks];
    if (issuer.protocol === 'http:') execute.push(openid.allowInsecureRequests);
    return (discovery ??= openid
      .discovery(issuer, clientId, LOGIN_CLIENT_SECRET, undefined, {
        execute,
        timeout: TIMEOUT_SECONDS,
      })
      .catch((error: Error) => {
        discovery = undefined;
        warn(ctx, error, 'login discovery failed');
        throw unreachable();
      }));
  }

  async function describe(): Promise<AuthConfig> {
    if (!LOGIN_CLIENT_ID) return { login: null };
    const authorizationEndpoint = (await discover(LOGIN_CLIENT_ID)).serverMetadata()
      .authorization_endpoint;
    if (!authorizationEndpoint) throw unreachable();
    return {
      login: {
        authorizationEndpoint,
        clientId: LOGIN_CLIENT_ID,
        scopes: SCOPES,
        redirectUris: LOGIN_REDIRECT_URIS,
        platforms: ctx.env.LOGIN_PLATFORMS,
      },
    };
  }

  /** Exchanges a code for the player's identity, and gives the platform's tokens straight back. */
  async function identify(request: SessionRequest): Promise<Identity> {
    if (!LOGIN_CLIENT_ID)
      throw new Problem('unavailable', 'Sign-in is unavailable on this server.');
    if (!LOGIN_REDIRECT_URIS.includes(request.redirectUri)) {
      throw new Problem('invalid', 'That redirect address is not one that this server accepts.');
    }
    const config = await discover(LOGIN_CLIENT_ID);
    const tokens = await exchangeCode(config, request).catch((error: Error) => {
      warn(ctx, error, 'login exchange failed');
      throw isOutage(error) ? unreachable() : refused();
    });
    if (tokens.refresh_token) {
      await openid
        .tokenRevocation(config, tokens.refresh_token)
        .catch((error: Error) => warn(ctx, error, 'login revocation failed'));
    }
    const claims = tokens.claims();
    if (!claims) throw refused();
    return { issuer: claims.iss, subject: claims.sub, displayName: displayNameOf(claims) };
  }

  return { describe, identify };
}

function exchangeCode(config: openid.Configuration, request: SessionRequest) {
  // The app has checked `state`. With one provider, the code can only be from this issuer.
  const callback = new URL(request.redirectUri);
  callback.searchParams.set('code', request.code);
  callback.searchParams.set('iss', config.serverMetadata().issuer);
  return openid.authorizationCodeGrant(config, callback, {
    pkceCodeVerifier: request.codeVerifier,
    expectedNonce: request.nonce,
  });
}

function displayNameOf({ name, preferred_username }: openid.IDToken): string {
  const shown = String(name ?? preferred_username ?? '').replace(/\p{Cc}/gu, '');
  return shown.trim().slice(0, MAX_NAME_LENGTH) || 'Player';
}

/** `fetch` fails with a TypeError. A reply that is not OAuth's own comes from a failing server. */
const isOutage = (error: Error): boolean =>
  error instanceof TypeError ||
  (error instanceof openid.ClientError &&
    (error.code === 'OAUTH_TIMEOUT' || error.code === 'OAUTH_RESPONSE_IS_NOT_CONFORM'));

/** Logs the reason alone: the library's errors carry the provider's reply, tokens included. */
function warn(ctx: Context, error: Error, event: string): void {
  const reason = error instanceof openid.ResponseBodyError ? error.error : error.message;
  ctx.log.warn({ reason }, event);
}

const unreachable = () => new Problem('unavailable', 'Roblox is not answering. Try again soon.');
const refused = () =>
  new Problem('unauthorized', 'Roblox did not confirm that sign-in. Try again.');
