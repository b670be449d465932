import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import type Provider from 'oidc-provider';
import { TEST_LOGINS } from './test-logins';

const buttons = TEST_LOGINS.map(
  ({ sub, name }) => `<button name="sub" value="${sub}">Continue as ${name}</button>`,
);

const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Test login</title>
<style>
  :root { color-scheme: light dark; font: 16px/1.5 system-ui }
  main { max-width: 22rem; margin: 3rem auto; padding: 0 1rem }
  button { width: 100%; min-height: 3rem; margin-top: .5rem; font: inherit }
</style>
<main>
  <h1>Test login</h1>
  <p>This page stands in for Roblox during development. Choose a player.</p>
  <form method="post">${buttons.join('')}<button>Cancel</button></form>
</main>`;

/** Shows the choice of players, and takes the answer as both the login and the consent. */
export async function answerLogin(
  provider: Provider,
  request: IncomingMessage,
  reply: ServerResponse,
): Promise<void> {
  const { params } = await provider.interactionDetails(request, reply);
  if (request.method !== 'POST') {
    reply.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(PAGE);
    return;
  }
  const accountId = new URLSearchParams(await text(request)).get('sub');
  if (!accountId) return provider.interactionFinished(request, reply, { error: 'access_denied' });

  const grant = new provider.Grant({ accountId, clientId: String(params.client_id) });
  grant.addOIDCScope(String(params.scope));
  const consent = { grantId: await grant.save() };
  return provider.interactionFinished(request, reply, { login: { accountId }, consent });
}
