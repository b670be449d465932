import { plural, splitItemId } from '@evenhand/contracts';
import type { Command } from 'commander';
import { Problem } from '../../lib/problem';
import { linkListing, mergeFamilies } from '../../services/items/curation';
import { describeListing, loadNamedListings } from '../../services/items/list-records';
import { requireFamily, requireItem } from '../../services/items/lookup';
import { importNicknames, setNicknames } from '../../services/items/nicknames';
import { listUnmatched } from '../../services/items/unmatched';
import { loadCatalogue } from '../../services/values/catalogue';
import { readItemValues } from '../../services/values/item-values';
import { itemText } from '../item-text';
import { readInputFile, type CuratorSession } from '../session';
import { table } from '../terminal';

/** More rows than anyone reads in a terminal. `--json` gives them all. */
const MAX_TABLE_ROWS = 300;

type Options<Rest = unknown> = { game: string } & Rest;

const inGame = (items: Command, usage: string, description: string) =>
  items.command(usage).description(description).requiredOption('--game <id>', 'the game');

async function openGame(session: CuratorSession, gameId: string) {
  const ctx = await session.context();
  const catalogue = await loadCatalogue(ctx, gameId);
  return { ctx, catalogue, family: (text: string) => requireFamily(catalogue, text, ctx.now()) };
}

export function addItemCommands(program: Command, session: CuratorSession): void {
  const items = program
    .command('items')
    .description("look up a game's items, and match lists' rows to them");
  addViews(items, session);
  addMatching(items, session);
  addNicknames(items, session);
}

function addViews(items: Command, session: CuratorSession): void {
  inGame(
    items,
    'show <name...>',
    'show an item by name, nickname or id, as in "fr frost dragon"',
  ).action(async (words: string[], { game }: Options) => {
    const { ctx, catalogue } = await openGame(session, game);
    const item = requireItem(catalogue, words.join(' '), ctx.now());
    const value = await readItemValues(ctx, item.id);
    const listings = await loadNamedListings(ctx, game, splitItemId(item.id).familyNumber);
    const rows = listings.map((listing) => describeListing(game, listing));
    session.print({ ...value, item, rows }, () => itemText(item, value, rows, ctx.now()));
  });

  inGame(
    items,
    'unmatched',
    'show ambiguous rows and rows that match no other list, with suggestions',
  )
    .option('--source <id>', 'only this list')
    .action(async ({ game, source }: Options<{ source?: string }>) => {
      const found = await listUnmatched(await session.context(), game, source);
      const rows = found
        .slice(0, MAX_TABLE_ROWS)
        .map(({ status, row, name, category, rarity, suggestions }) => [
          row,
          name,
          [rarity, category].filter(Boolean).join(' '),
          status,
          suggestions.map((each) => `${each.name} [${each.familyId}]`).join('\n') || null,
        ]);
      const more =
        found.length > rows.length
          ? `\nAnd ${found.length - rows.length} more, which --json shows.`
          : '';
      session.print(found, () => table(['Row', 'Name', 'Kind', 'Status', 'Might be'], rows) + more);
    });
}

function addMatching(items: Command, session: CuratorSession): void {
  inGame(items, 'link <row> [item]', 'say which item a row (LIST:NUMBER or LIST:NAME) is')
    .option('--new', 'it is an item of its own')
    .action(async (row: string, item: string | undefined, options: Options<{ new?: boolean }>) => {
      if (!item === !options.new) throw new Problem('invalid', 'Give either an item or --new.');
      const { ctx, family } = await openGame(session, options.game);
      const linked = await linkListing(ctx, options.game, row, item ? family(item) : undefined);
      session.print(linked, () => `${linked.row} "${linked.name}" is ${linked.familyId}.`);
    });

  inGame(items, 'merge <item> <into>', 'make two items one, for good; old ids keep working')
    .option('--force', 'even though a list has them as two')
    .action(async (item: string, into: string, options: Options<{ force?: boolean }>) => {
      const { ctx, family } = await openGame(session, options.game);
      const merged = await mergeFamilies(ctx, options.game, family(item), family(into), options);
      session.print(merged, () => `${merged.from} is now ${merged.name} [${merged.into}].`);
    });
}

function addNicknames(items: Command, session: CuratorSession): void {
  inGame(items, 'alias <item> <nickname...>', 'give an item nicknames')
    .option('--remove', 'take them away instead')
    .action(async (item: string, words: string[], options: Options<{ remove?: boolean }>) => {
      const { ctx, family } = await openGame(session, options.game);
      const named = await setNicknames(ctx, options.game, family(item), words, options);
      session.print(named, () => `${named.name}: ${named.aliases.join(', ') || 'no nicknames'}`);
    });

  inGame(
    items,
    'import-aliases <file>',
    'add the nicknames of a sheet with "name" and "alias"',
  ).action(async (file: string, { game }: Options) => {
    const text = await readInputFile(file);
    const outcome = await importNicknames(await session.context(), game, text);
    session.print(outcome, () =>
      [
        `Added ${plural(outcome.added, 'nickname')}. Skipped ${plural(outcome.skipped.length, 'row')}.`,
        ...outcome.skipped,
      ].join('\n'),
    );
  });
}
