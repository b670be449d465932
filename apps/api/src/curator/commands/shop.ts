import {
  allShops,
  cleanText,
  DAY,
  formatAge,
  isStockConfirmed,
  MINUTE,
  parseNumber,
  qualifiedName,
  resolveItem,
  type ShopState,
} from '@evenhand/contracts';
import { InvalidArgumentError, type Command } from 'commander';
import type { Context } from '../../context';
import { Problem } from '../../lib/problem';
import {
  declareWares,
  defineShop,
  forgetWare,
  linkWare,
  setStock,
} from '../../services/shop/curation';
import { readShops } from '../../services/shop/shops';
import { loadCatalogue } from '../../services/values/catalogue';
import type { StockRow } from '../../upstream/rows';
import type { CuratorSession } from '../session';
import { table } from '../terminal';
import { timeOption } from '../time-option';

const LONGEST_ROTATION = (366 * DAY) / MINUTE;
const SHOP_OPTION = ['--shop <id>', 'the shop (default: the main one)'] as const;

interface Options {
  game: string;
  shop?: string;
}

interface Schedule extends Options {
  name?: string;
  currency?: string;
  every?: number;
  from?: number;
}

export function addShopCommands(program: Command, session: CuratorSession): void {
  const group = program.command('shop').description("a game's rotating shops");

  /** Each of these ends by showing the game's shops as they now stand. */
  const subcommand = (usage: string, description: string) =>
    group
      .command(usage)
      .description(description)
      .requiredOption('--game <id>', 'the game')
      .hook('postAction', async (command) => {
        const ctx = await session.context();
        const shops = await readShops(ctx, command.opts<Options>().game);
        session.print(shops, () =>
          allShops(shops)
            .map((shop) => describe(shop, ctx.now()))
            .join('\n\n'),
        );
      });

  subcommand('show', 'show each shop, its stock and all else that it sells').action(() => {});

  subcommand('define <id>', "add a shop, or change one. A game's first shop is its main one")
    .option('--name <name>', 'what users see', cleanText)
    .option('--every <minutes>', 'the length of a rotation', minutesOption)
    .option('--from <time>', 'the start of any one rotation (default: 00:00 UTC)', timeOption)
    .option('--currency <name>', "what the shop's own prices are in", cleanText)
    .action(async (id: string, { game, every, from, ...labels }: Schedule) => {
      const offsetMinutes = from && Math.floor(from / MINUTE);
      await defineShop(await session.context(), game, {
        ...labels,
        id,
        rotationMinutes: every,
        offsetMinutes,
      });
    });

  subcommand('set <name[=price]...>', "confirm this rotation's whole stock by hand")
    .option(...SHOP_OPTION)
    .action(async (entries: string[], { game, shop }: Options) => {
      await setStock(await session.context(), game, shop, entries.map(readEntry));
    });

  subcommand('sells <name...>', 'list wares not seen yet, so that users can set bells on them')
    .option(...SHOP_OPTION)
    .action(async (names: string[], { game, shop }: Options) => {
      await declareWares(await session.context(), game, shop, names);
    });

  subcommand('link <name> <item>', "say which item a feed's name stands for").action(
    async (name: string, item: string, { game }: Options) => {
      const ctx = await session.context();
      await linkWare(ctx, game, name, await findItemId(ctx, game, item));
    },
  );

  subcommand('forget <name>', 'remove a name that no shop really sells').action(
    async (name: string, { game }: Options) => forgetWare(await session.context(), game, name),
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

async function findItemId(ctx: Context, gameId: string, text: string): Promise<string> {
  const found = resolveItem(await loadCatalogue(ctx, gameId), text, ctx.now());
  if (found.kind === 'item') return found.item.id;
  if (found.kind === 'none') throw new Problem('not_found', `There is no item "${text}".`);
  throw new Problem('invalid', `"${text}" could be: ${found.items.map(qualifiedName).join(', ')}.`);
}

function describe(shop: ShopState, now: number): string {
  const { name, shopId, rotationMinutes, nextRotationAt, confirmedUntil, items } = shop;
  const lapsed = confirmedUntil ? `unconfirmed since ${confirmedUntil}` : 'never seen';
  const wares = shop.wares
    .toSorted((a, b) => (b.lastSeenAt ?? '').localeCompare(a.lastSeenAt ?? ''))
    .map(({ name, price, itemId, lastSeenAt }) => {
      const seen = items.includes(itemId) ? 'in stock' : lastSeenAt && formatAge(lastSeenAt, now);
      return [name, price, seen, itemId];
    });
  const unmatched = shop.unmatched.map(({ name, price }) => [
    name,
    price,
    'in stock',
    'no match: see "shop link"',
  ]);
  return [
    `${name} (${shopId}) rotates every ${rotationMinutes} min, next at ${nextRotationAt}.`,
    `Stock ${isStockConfirmed(shop, now) ? 'confirmed' : lapsed}.`,
    table(['Name', shop.currency ?? 'Price', 'Seen', 'Item'], [...unmatched, ...wares]),
  ].join('\n');
}
