import { localDefinitions, startListServer } from './list-server';
import { startService } from './service';

/** A sheet of `count` items, of which "Item 1" is worth `scale`. */
export const priceSheet = (scale, count = 25) =>
  [
    'name,value',
    ...Array.from({ length: count }, (_, at) => `Item ${at + 1},${(at + 1) * scale}`),
    '',
  ].join('\n');

/** The service with a game "demo", and a local site that stands in for every list. */
export async function startPolling() {
  const site = await startListServer();
  const service = await startService({
    definitions: localDefinitions(site.origin),
    env: { CONTACT_EMAIL: 'curator@evenhand.example' },
  });
  const sources = (...args) => service.curator('sources', ...args, '--game', 'demo');
  await service.curator('games', 'add', 'demo', '--name', 'Demo', '--margin', '5');

  return {
    ...service,
    site,
    sources,
    /** Adds a list that is served at `/<id>`, and switches it on. */
    async addList(id, page, kind = 'values') {
      await sources('add', id, '--kind', kind, '--url', site.serve(`/${id}`, page));
      await sources('enable', id);
    },
    source: async (id) => (await sources('list')).find((source) => source.id === id),
    item: (name, game = 'demo') => service.curator('items', 'show', name, '--game', game),
    async stop() {
      await site.stop();
      await service.stop();
    },
  };
}
