import { generateKeyPairSync, randomUUID } from 'node:crypto';
import Provider, { type ClientMetadata } from 'oidc-provider';
import { memoryAdapter } from './memory-adapter';
import { TEST_LOGINS } from './test-logins';

const QUARTER_HOUR = 15 * 60;

interface ClientSchema {
  prototype: { invalidate(message: string, code?: string): void };
}

/** An OpenID provider with Roblox's paths, signing algorithm, claims and lifetimes. */
export function createProvider(issuer: string, client: ClientMetadata): Provider {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const provider = new Provider(issuer, {
    adapter: memoryAdapter,
    clients: [
      {
        ...client,
        application_type: 'native',
        grant_types: ['authorization_code', 'refresh_token'],
        id_token_signed_response_alg: 'ES256',
        token_endpoint_auth_method: 'client_secret_post',
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()], long: { sameSite: 'lax' } },
    claims: { openid: ['sub'], profile: ['name', 'preferred_username'] },
    conformIdTokenClaims: false,
    pkce: { required: () => true },
    issueRefreshToken: () => true,
    features: {
      devInteractions: { enabled: false },
      rpInitiatedLogout: { enabled: false },
      revocation: { enabled: true },
    },
    interactions: { url: (_ctx, { uid }) => `/login/${uid}` },
    routes: {
      authorization: '/v1/authorize',
      token: '/v1/token',
      revocation: '/v1/token/revoke',
      userinfo: '/v1/userinfo',
      jwks: '/v1/certs',
    },
    ttl: {
      AuthorizationCode: 60,
      AccessToken: QUARTER_HOUR,
      IdToken: QUARTER_HOUR,
      RefreshToken: QUARTER_HOUR,
      Interaction: QUARTER_HOUR,
      Session: QUARTER_HOUR,
      Grant: QUARTER_HOUR,
    },
    findAccount(_ctx, accountId) {
      const login = TEST_LOGINS.find(({ sub }) => sub === accountId);
      return login && { accountId, claims: () => login };
    },
    // The library's own error page loads a font from another host.
    renderError(ctx, { error, error_description }) {
      ctx.type = 'text';
      ctx.body = `${error}: ${error_description}`;
    },
  });
  allowAnyRedirect(provider);
  return provider;
}

/**
 * Roblox lets one client register web addresses and a plain app scheme together. This is the
 * library's recipe for relaxing its check. A redirect must still be a registered one.
 */
function allowAnyRedirect(provider: Provider): void {
  const { prototype } = (provider.Client as unknown as { Schema: ClientSchema }).Schema;
  const { invalidate } = prototype;
  prototype.invalidate = function (message, code) {
    if (!message.startsWith('redirect_uris for native')) invalidate.call(this, message, code);
  };
}
