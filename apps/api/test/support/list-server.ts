import { once } from 'node:events';
import { createServer } from 'node:http';
import { GAME_DEFINITIONS } from '../../src/games';

/** A site on loopback. A page is a body, or a handler for replies that misbehave. */
export async function startListServer() {
  const pages = new Map();
  const requests = [];
  const server = createServer((request, reply) => {
    requests.push({ path: request.url, headers: request.headers });
    const page = pages.get(request.url) ?? answer(404);
    if (typeof page === 'function') page(reply);
    else reply.end(page);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;

  return {
    origin,
    requests,
    /** Sets a page and gives its address. */
    serve(path, page) {
      pages.set(path, page);
      return origin + path;
    },
    /** Sets the page that stands in for a shipped address. */
    standIn: (url, page) => pages.set(url.replace('https:/', ''), page),
    hits: (path) => requests.filter((request) => request.path === path).length,
    async stop() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}

export const answer =
  (status, headers = {}, body = '') =>
  (reply) =>
    reply.writeHead(status, headers).end(body);

/** The shipped games, with every list's site moved to a folder of the local server. */
export const localDefinitions = (origin) =>
  GAME_DEFINITIONS.map((game) => ({
    ...game,
    lists: game.lists.map((list) => ({
      ...list,
      urls: list.urls.map((url) => url.replace('https:/', origin)),
      pauseMs: list.pauseMs && 1,
    })),
  }));
