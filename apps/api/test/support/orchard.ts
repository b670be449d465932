import { randomUUID } from 'node:crypto';
import { families } from '../../src/db/schema/items';
import { ensureGame } from '../../src/services/games';

const option = (id, label) => ({ id, label, short: '', words: [] });
const shop = (id, name, rotationMinutes) => ({
  id,
  name,
  rotationMinutes,
  offsetMinutes: 0,
  currency: 'Coins',
});

/** Adds a game with two shops and these items to a service started with `definitions: []`. */
export async function addOrchard({ ctx }, names = ['Apple', 'Pear', 'Plum', 'Fig', 'Star Fruit']) {
  const id = `orchard-${ctx.definitions.length}`;
  ctx.definitions.push({
    id,
    name: 'Orchard',
    marginPct: 5,
    formAxes: [
      {
        id: 'finish',
        name: 'Finish',
        options: [option('plain', 'Plain'), option('golden', 'Golden')],
      },
    ],
    shops: [shop('normal', 'Market', 240), shop('mirage', 'Night Stall', 120)],
    lists: [],
    nicknames: {},
  });
  await ensureGame(ctx, id);
  const rows = names.map((name, at) => ({
    gameId: id,
    number: at + 1,
    name,
    aliases: [],
    forms: ['', 'golden'],
  }));
  if (rows.length > 0) await ctx.db.insert(families).values(rows);
  return id;
}

/** A report from a new device, made at the service's present time. */
export const newReport = ({ clock }, worked, changes = {}) => ({
  id: randomUUID(),
  deviceId: randomUUID(),
  worked,
  createdAt: new Date(clock.now).toISOString(),
  ...changes,
});
