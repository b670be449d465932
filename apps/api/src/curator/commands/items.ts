import { plural, splitItemId } from '@evenhand/contracts';
import type { Command } from 'commander';
import { Problem } from '../../lib/problem';
import { describeListing, loadNamedListings } from '../../services/items/list-records';
import { requireFamily, requireItem } from '../../services/items/lookup';
import { mergeFamilies } from '../../services/items/merge';
import { importNicknames, setNicknames } from '../../services/items/nicknames';
import { linkListing } from '../../services/items/relink';
import { listUnmatched } from '../../services/items/unmatched';
import { loadCatalogue, loadItemNames } from '../../services/values/catalogue';
import { readItemValues } from '../../services/values/item-values';
import { gameCommand, type GameOptions } from '../options';
import { readInputFile, type CuratorSession } from '../session';
import { lines } from '../terminal';
import { itemText, unmatchedText } from '../text/items';

export function addItemCommands(program: Command, session: CuratorSession): void {
  const items = program
    .command('items')
    .description("look up items, and match lists' rows to them");
  addViews(items, session);
  addMatching(items, session);
  addNicknames(items, session);
}

/** Connects, and gives a way from a name or an id to its family's number. */
async function openFamilies(session: CuratorSession, gameId: string) {
  const ctx = await session.context();
  const names = await loadItemNames(ctx, gameId);
  return { ctx, numberOf: (text: string) => requireFamily(names, text, ctx.now()) };
}

function addViews(items: Command, session: CuratorSession): void {
  const description = 'show an item by name, nickname or id, as in "fr frost dragon"';
  gameCommand(items, 'show <name...>', description).action(
    async (words: string[], { game }: GameOptions) => {
      const ctx = await session.context();
      const item = requireItem(await loadCatalogue(ctx, game), words.join(' '), ctx.now());
      const value = await readItemValues(ctx, item.id);
      const { familyNumber } = splitItemId(item.id);
      const listings = await loadNamedListings(ctx, game, { familyNumber });
      const rows = listings.map((listing) => describeListing(game, listing));
      session.print({ ...value, item, rows }, () => itemText(item, value, rows, ctx.now()));
    },
  );

  gameCommand(items, 'unmatched', 'show ambiguous and unmatched rows, with suggestions')
    .option('--source <id>', 'only this list')
    .action(async ({ game, source }: GameOptions<{ source?: string }>) => {
      const rows = await listUnmatched(await session.context(), game, source);
      session.print(rows, () => unmatchedText(rows));
    });
}

function addMatching(items: Command, session: CuratorSession): void {
  gameCommand(items, 'link <row> [item]', 'say which item a row (LIST:NUMBER or LIST:NAME) is')
    .option('--new', 'it is an item of its own')
    .action(async (row: string, item: string | undefined, options: GameOptions<{ new?: true }>) => {
      if (Boolean(item) === Boolean(options.new)) {
        throw new Problem('invalid', 'Give either an item or --new.');
      }
      const { ctx, numberOf } = await openFamilies(session, options.game);
      const linked = await linkListing(ctx, options.game, row, item ? numberOf(item) : undefined);
      session.print(linked, () => `${linked.row} "${linked.name}" is ${linked.familyId}.`);
    });

  gameCommand(items, 'merge <item> <into>', 'make two items one, for good; old ids keep working')
    .option('--force', 'even though a list has them as two')
    .action(async (item: string, into: string, { game, force }: GameOptions<{ force?: true }>) => {
      const { ctx, numberOf } = await openFamilies(session, game);
      const request = { from: numberOf(item), into: numberOf(into), force };
      const merged = await mergeFamilies(ctx, game, request);
      session.print(merged, () => `${merged.from} is now ${merged.name} [${merged.into}].`);
    });
}

function addNicknames(items: Command, session: CuratorSession): void {
  gameCommand(items, 'alias <item> <nickname...>', 'give an item nicknames')
    .option('--remove', 'take them away instead')
    .action(async (item: string, words: string[], options: GameOptions<{ remove?: true }>) => {
      const { ctx, numberOf } = await openFamilies(session, options.game);
      const named = await setNicknames(ctx, options.game, numberOf(item), words, options);
      session.print(named, () => `${named.name}: ${named.aliases.join(', ') || 'no nicknames'}`);
    });

  const description = 'add the nicknames of a sheet with "name" and "alias"';
  gameCommand(items, 'import-aliases <file>', description).action(
    async (file: string, { game }: GameOptions) => {
      const text = await readInputFile(file);
      const outcome = await importNicknames(await session.context(), game, text);
      const { added, skipped } = outcome;
      const counts = `Added ${plural(added, 'nickname')}. Skipped ${plural(skipped.length, 'row')}.`;
      session.print(outcome, () => lines(counts, ...skipped));
    },
  );
}
