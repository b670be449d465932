import { DAY, HOUR, MINUTE, toInstant } from '@evenhand/contracts';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../src/context';
import { codes } from '../../src/db/schema/codes';
import { games } from '../../src/db/schema/games';
import { sources } from '../../src/db/schema/sources';
import { importCodes } from '../../src/services/codes/import-codes';
import { reportCode } from '../../src/services/codes/reports';
import { importValues } from '../../src/services/imports/import-values';
import { importStock } from '../../src/services/shop/import-stock';
import { generalCodes } from '../../src/upstream/readers/general-codes';
import { generalStock } from '../../src/upstream/readers/general-stock';
import { generalValues } from '../../src/upstream/readers/general-values';
import { CODE_LIST, listId, STOCK_LIST } from '.';
import { chance } from './chance';
import type { SampleGame } from './sample-game';
import { codeSheet, stockSheet, valueSheet } from './sheets';

const DAYS_MISSED = [11, 18, 19];
const PAST_ROTATIONS = 6;

const countDown = (from: number): number[] => Array.from({ length: from + 1 }, (_, n) => from - n);

/** Replaces a sample game with 30 fresh days, through the real readers and imports. */
export async function seedSample(ctx: Context, game: SampleGame, origin: string): Promise<void> {
  await ctx.db.delete(games).where(and(eq(games.id, game.id), eq(games.sample, true)));
  await seedValues(ctx, game, origin);
  if (game.codes.length > 0) await seedCodes(ctx, game);
  if (game.shops.length > 0) await seedStock(ctx, game);
  await ctx.db.update(sources).set({ enabled: true }).where(eq(sources.gameId, game.id));
}

async function seedValues(ctx: Context, game: SampleGame, origin: string): Promise<void> {
  for (const [list, name] of game.listNames.entries()) {
    const measuredAt = ctx.now();
    const times = countDown(30)
      .filter((daysAgo) => !DAYS_MISSED.includes(daysAgo))
      .map((daysAgo) => measuredAt - daysAgo * DAY);
    const reading = generalValues.read(JSON.stringify(valueSheet(game, list, times, origin)), game);
    const source = { gameId: game.id, sourceId: listId(name) };
    await importValues(ctx, { ...source, reading, measuredAt, polled: false });
  }
}

async function seedCodes(ctx: Context, game: SampleGame): Promise<void> {
  const now = ctx.now();
  const rows = generalCodes.read(JSON.stringify(codeSheet(game, now)));
  await importCodes(ctx, { gameId: game.id, sourceId: listId(CODE_LIST), rows, measuredAt: now });
  for (const code of await ctx.db.select().from(codes).where(eq(codes.gameId, game.id))) {
    for (const player of countDown(4 + Math.floor(20 * chance(code.code)))) {
      await reportCode(ctx, code.id, {
        id: crypto.randomUUID(),
        deviceId: `sample-player-${player}`,
        worked: !code.delistedAt && chance(code.code, player) < 0.9,
        createdAt: toInstant(now - (player + chance(code.code, 'last')) * HOUR),
      });
    }
  }
}

async function seedStock(ctx: Context, game: SampleGame): Promise<void> {
  const period = Math.max(...game.shops.map((shop) => shop.rotationMinutes)) * MINUTE;
  for (const ago of countDown(PAST_ROTATIONS)) {
    const measuredAt = ctx.now() - ago * period;
    const rows = generalStock.read(JSON.stringify(stockSheet(game, measuredAt)));
    await importStock(ctx, { gameId: game.id, sourceId: listId(STOCK_LIST), rows, measuredAt });
  }
}
