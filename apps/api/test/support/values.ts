import { qualifiedName } from '@evenhand/contracts';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { importValues } from '../../src/services/imports/import-values';
import { loadCatalogue } from '../../src/services/values/catalogue';
import { startService } from './service';

export const START = Date.parse('2027-01-02T16:00:00Z');

/** `count` rows, "Item 1" at 10 and so on, each price passed through `price`. */
export const numbered = (count, price = (value) => value) =>
  Array.from({ length: count }, (_, at) => ({
    name: `Item ${at + 1}`,
    value: price((at + 1) * 10, at),
  }));

export const itemsOf = (catalogue) =>
  catalogue.names.flatMap((_, at) => catalogue.forms(catalogue.familyAt(at).id));

/** One service for the file, and for each test a new game with the clock at `START`. */
export function useGame(options = undefined) {
  let games = 0;
  const game = {
    id: '',
    service: undefined,
    wait: (time) => (game.service.clock.now += time),
    curator: (...args) => game.service.curator(...args, '--game', game.id),
    run: (...args) => game.service.run(...args, '--game', game.id),
    imports: (verb, id, ...flags) => game.service.curator('imports', verb, String(id), ...flags),
    show: (name) => game.curator('items', 'show', name),
    consensus: async (name) => (await game.show(name)).consensus,
    /** SQL in which $1 is the game's id. */
    query: async (text) => (await game.service.ctx.pool.query(text, [game.id])).rows,
    catalogue: () => loadCatalogue(game.service.ctx, game.id),
    sheet: (source, text, ...flags) =>
      game.curator('import', game.service.file('sheet.csv', text), '--source', source, ...flags),
    /** A polled read of rows, or of prices by name. */
    read(sourceId, prices, request = {}) {
      const rows = Array.isArray(prices)
        ? prices
        : Object.entries(prices).map(([name, value]) => ({ name, value }));
      return importValues(game.service.ctx, {
        gameId: game.id,
        sourceId,
        reading: { rows: rows.map((row) => ({ form: '', ...row })) },
        measuredAt: game.service.clock.now,
        polled: true,
        ...request,
      });
    },
    /** Every item's figures, by the name that users see. */
    async prices() {
      const catalogue = await game.catalogue();
      const figures = ({ id }) =>
        catalogue
          .sources(id)
          .map(({ value }) => value)
          .sort((a, b) => a - b);
      return Object.fromEntries(
        itemsOf(catalogue).map((item) => [qualifiedName(item), figures(item)]),
      );
    },
    async history(name, days) {
      const { body } = await game.service.get(
        `/items/${(await game.show(name)).itemId}/history?days=${days}`,
      );
      return body.map(({ value }) => value);
    },
  };
  beforeAll(async () => {
    game.service = await startService(options);
  });
  beforeEach(async () => {
    game.id = `game-${++games}`;
    game.service.clock.now = START;
    await game.service.curator('games', 'add', game.id, '--name', 'Test Game', '--margin', '5');
  });
  afterAll(() => game.service.stop());
  return game;
}
