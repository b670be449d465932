import { once } from 'node:events';
import { createServer } from 'node:http';
import { foldName } from '@evenhand/contracts';
import { SAMPLE_GAMES } from './samples';
import { drawPicture } from './samples/shapes';
import { codeSheet, stockSheet, valueSheet } from './samples/sheets';

const json = (rows: object[]) => ({ type: 'application/json', body: JSON.stringify(rows) });

function page(path: string, origin: string, now: number) {
  const [, gameId, section, name] = path.split('/');
  const game = SAMPLE_GAMES.find(({ id }) => id === gameId);
  if (!game) return undefined;
  if (section === 'values') return json(valueSheet(game, Number(name), [now], origin));
  if (section === 'codes') return json(codeSheet(game, now));
  if (section === 'stock') return json(stockSheet(game, now));
  const item = game.items.find((each) => `${foldName(each.name)}.svg` === name);
  return item && { type: 'image/svg+xml', body: drawPicture(item.shape, item.hue) };
}

/** Plays the sample games' community lists: prices move and shops rotate as time passes. */
export async function startListServer(origin: string, now: () => number) {
  const { port, hostname } = new URL(origin);
  const server = createServer((request, reply) => {
    const found = page(request.url ?? '', origin, now());
    reply.writeHead(found ? 200 : 404, { 'content-type': found?.type ?? 'text/plain' });
    reply.end(found?.body);
  }).listen(Number(port), hostname);
  await once(server, 'listening');
  return {
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
