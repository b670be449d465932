import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { answerLogin } from './login-page';
import { createProvider } from './provider';

const MOUNT = '/oauth';

interface LoginProviderOptions {
  port?: number;
  /** The name or address by which both the browser and the API reach it. */
  host?: string;
  redirectUris: string[];
}

/** Runs a local login provider. `env` holds the settings that point the API at it. */
export async function startLoginProvider(options: LoginProviderOptions) {
  const { port = 0, host = '127.0.0.1', redirectUris } = options;
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  const env = {
    LOGIN_ISSUER: `http://${host}:${(server.address() as AddressInfo).port}${MOUNT}/`,
    LOGIN_CLIENT_ID: '840974200211308101',
    LOGIN_CLIENT_SECRET: randomUUID(),
    LOGIN_REDIRECT_URIS: redirectUris.join(','),
  };
  const provider = createProvider(env.LOGIN_ISSUER, {
    client_id: env.LOGIN_CLIENT_ID,
    client_secret: env.LOGIN_CLIENT_SECRET,
    redirect_uris: redirectUris,
  });
  const answerProtocol = provider.callback();

  server.on('request', (request, reply) => {
    const { url = '' } = request;
    if (url.startsWith(`${MOUNT}/`)) {
      const mounted = Object.assign(request, { originalUrl: url, url: url.slice(MOUNT.length) });
      void answerProtocol(mounted, reply);
    } else {
      answerLogin(provider, request, reply).catch(() =>
        reply.writeHead(400).end('This login has expired. Start again from the app.'),
      );
    }
  });

  async function stop(): Promise<void> {
    server.close().closeAllConnections();
    await once(server, 'close');
  }

  return { env, provider, stop };
}
