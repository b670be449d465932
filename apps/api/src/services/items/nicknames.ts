import { foldName, makeFamilyId, quoteCell, TableError } from '@evenhand/contracts';
import type { Context } from '../../context';
import { Problem } from '../../lib/problem';
import { MAX_LENGTH } from '../../upstream/fields';
import { mapRows, readSheet, requiredCell } from '../../upstream/sheets/sheet';
import { loadItemNames } from '../values/catalogue';
import { editFamilies } from './edit-families';
import { requireFamily } from './lookup';
import { nameKey, tidy, withAliases } from './names';

const MAX_ROWS = 20_000;

export function setNicknames(
  ctx: Context,
  gameId: string,
  number: number,
  words: string[],
  { remove = false },
) {
  const given = words.map(tidy);
  const bad = given.find((alias) => !foldName(alias) || alias.length > MAX_LENGTH.alias);
  if (bad !== undefined) {
    throw new Problem(
      'invalid',
      `${quoteCell(bad)}: a nickname has 1 to ${MAX_LENGTH.alias} letters.`,
    );
  }
  return editFamilies(ctx, gameId, (book) => {
    const family = book.heirOf(number);
    const keys = given.map(nameKey);
    const aliases = remove
      ? family.aliases.filter((alias) => !keys.includes(nameKey(alias)))
      : withAliases(family, given);
    book.edit(family.number, { aliases });
    return { familyId: makeFamilyId(gameId, family.number), name: family.name, aliases };
  });
}

const readNicknames = (text: string) =>
  readSheet(text, { required: ['name', 'alias'], lists: ['alias'], maxRows: MAX_ROWS }, (table) =>
    mapRows(table, ({ line, cells }) => {
      const name = requiredCell(cells.name, 'name');
      const aliases = cells.alias.split(/[,;|]/).map(tidy).filter(Boolean);
      if (aliases.length === 0) throw new TableError('the alias is empty.');
      return { line, name, aliases: aliases.map((alias) => requiredCell(alias, 'alias')) };
    }),
  );

/** Adds the nicknames of a sheet with `name` and `alias`. Rows that name no one item are reported. */
export async function importNicknames(ctx: Context, gameId: string, text: string) {
  const rows = readNicknames(text);
  const catalogue = await loadItemNames(ctx, gameId);
  return editFamilies(ctx, gameId, (book) => {
    const outcome = { rows: rows.length, added: 0, skipped: [] as string[] };
    for (const { line, name, aliases: more } of rows) {
      try {
        const family = book.heirOf(requireFamily(catalogue, name, ctx.now()));
        const aliases = withAliases(family, more);
        outcome.added += aliases.length - family.aliases.length;
        book.edit(family.number, { aliases });
      } catch (error) {
        if (!(error instanceof Problem)) throw error;
        outcome.skipped.push(`Row ${line}: ${error.message}`);
      }
    }
    if (outcome.skipped.length < rows.length) return outcome;
    throw new Problem('invalid', `No row names an item. ${outcome.skipped[0]}`);
  });
}
