import { DAY, MINUTE, parseNumber } from '@evenhand/contracts';
import { InvalidArgumentError, type Command } from 'commander';
import type { Context } from '../../context';
import { Problem } from '../../lib/problem';
import { requireItem } from '../../services/items/lookup';
import {
  declareWares,
  defineShop,
  forgetWare,
  linkWare,
  setStock,
} from '../../services/shop/curation';
import { readShops } from '../../services/shop/shops';
import { loadItemNames } from '../../services/values/catalogue';
import type { StockRow } from '../../upstream/rows';
import { gameCommand, textOption, timeOption, type GameOptions } from '../options';
import type { CuratorSession } from '../session';
import { shopsText } from '../text/shops';

const LONGEST_ROTATION = (366 * DAY) / MINUTE;
const SHOP_OPTION = ['--shop <id>', 'the shop (default: the main one)'] as const;

type ShopOptions = GameOptions<{ shop?: string }>;
type Schedule = GameOptions<{ name?: string; currency?: string; every?: number; from?: number }>;

export function addShopCommands(program: Command, session: CuratorSession): void {
  const group = program.command('shop').description("a game's rotating shops");
  gameCommand(group, 'show', 'show each shop, its stock and all else that it sells').action(
    ({ game }: GameOptions) => showShops(session, game),
  );
  addSchedule(group, session);
  addWares(group, session);
}

/** Shows a game's shops, after making a change if one is given. */
async function showShops(
  session: CuratorSession,
  gameId: string,
  change?: (ctx: Context) => Promise<void>,
) {
  const ctx = await session.context();
  await change?.(ctx);
  const shops = await readShops(ctx, gameId);
  session.print(shops, () => shopsText(shops, ctx.now()));
}

function addSchedule(group: Command, session: CuratorSession): void {
  gameCommand(group, 'define <id>', "add or change a shop. A game's first is its main one")
    .option('--name <name>', 'what users see', textOption(1, 60))
    .option('--every <minutes>', 'the length of a rotation', minutesOption)
    .option('--from <time>', 'the start of any one rotation (default: 00:00 UTC)', timeOption)
    .option('--currency <name>', "what the shop's own prices are in", textOption(0, 30))
    .action((id: string, { game, every, from, ...labels }: Schedule) => {
      const offsetMinutes = from && Math.floor(from / MINUTE);
      const shop = { ...labels, id, rotationMinutes: every, offsetMinutes };
      return showShops(session, game, (ctx) => defineShop(ctx, game, shop));
    });
}

function addWares(group: Command, session: CuratorSession): void {
  gameCommand(group, 'set <name[=price]...>', "confirm this rotation's whole stock by hand")
    .option(...SHOP_OPTION)
    .action((entries: string[], { game, shop }: ShopOptions) =>
      showShops(session, game, (ctx) => setStock(ctx, game, shop, entries.map(readEntry))),
    );

  gameCommand(group, 'sells <name...>', 'list wares not seen yet, so that they can take bells')
    .option(...SHOP_OPTION)
    .action((names: string[], { game, shop }: ShopOptions) =>
      showShops(session, game, (ctx) => declareWares(ctx, game, shop, names)),
    );

  gameCommand(group, 'link <name> <item>', "say which item a feed's name stands for").action(
    (name: string, text: string, { game }: GameOptions) =>
      showShops(session, game, async (ctx) => {
        const item = requireItem(await loadItemNames(ctx, game), text, ctx.now());
        await linkWare(ctx, game, name, item.id);
      }),
  );

  gameCommand(group, 'forget <name>', 'remove a name that no shop really sells').action(
    (name: string, { game }: GameOptions) =>
      showShops(session, game, (ctx) => forgetWare(ctx, game, name)),
  );
}

function minutesOption(text: string): number {
  const minutes = Number(text);
  if (Number.isInteger(minutes) && minutes >= 1 && minutes <= LONGEST_ROTATION) return minutes;
  throw new InvalidArgumentError(`Give whole minutes, from 1 to ${LONGEST_ROTATION}.`);
}

function readEntry(text: string): StockRow {
  const [, name, priceText] = /^(.*)=([^=]*)$/.exec(text) ?? [];
  if (name === undefined || priceText === undefined) return { name: text };
  const price = parseNumber(priceText);
  if (price !== undefined && price >= 0 && Number.isFinite(price)) return { name, price };
  throw new Problem('invalid', `"${priceText}" is not a price. Write it as in "${name}=1.5k".`);
}
