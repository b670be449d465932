import type { Catalogue } from '../catalogue';
import { foldName, foldWords, ItemId, splitItemId } from '../core';
import { parseNumber, quoteCell, readTable, settleDecimalMark, TableError } from '../table';
import type { FindCatalogue } from './csv-export';
import { type ImportMatch, matchId, matchName, skipped } from './csv-match';
import { entryKey, type EntryKind, InventoryEntry, MAX_ENTRY_QUANTITY } from './schemas';

const MAX_IMPORT_ROWS = 20_000;
export const MAX_IMPORT_MEGABYTES = 5;

/** Past this the file is for something else, and each miss costs a search. */
const MOST_UNMATCHED_ROWS = 300;

const QUANTITY_COLUMNS = ['quantity', 'qty', 'amount', 'count'] as const;
const SHAPE = {
  required: ['name'],
  optional: [...QUANTITY_COLUMNS, 'form', 'list', 'game', 'id'],
  maxRows: MAX_IMPORT_ROWS,
} as const;

const KIND_WORDS = new Map<string, EntryKind>([
  ...['owned', 'own', 'have'].map((word) => [word, 'owned'] as const),
  ...['wanted', 'want', 'wish', 'wishlist'].map((word) => [word, 'wanted'] as const),
]);

export type ImportRow = ImportMatch & {
  line: number;
  /** How the file names the item. */
  text: string;
  kind: EntryKind;
  quantity: number;
};

export interface ImportContext {
  /** The game and the list that a row is for unless it says otherwise. */
  catalogue: Catalogue;
  kind: EntryKind;
  findCatalogue: FindCatalogue;
  now: number;
}

/** What each row of a file stands for. Throws a `TableError` if the file as a whole is unusable. */
export function readInventoryCsv(text: string, context: ImportContext): ImportRow[] {
  const table = readTable(text, SHAPE);
  const column =
    QUANTITY_COLUMNS.find((name) => table.rows.some(({ cells }) => cells[name])) ?? 'quantity';
  const mark = settleDecimalMark(table, column);
  let unmatched = 0;

  return table.rows.map(({ line, cells }) => {
    const kind = cells.list ? KIND_WORDS.get(foldName(cells.list)) : context.kind;
    const typed = parseNumber((cells[column] || '1').replace(/^[x×] ?| ?[x×]$/i, ''), mark);
    const quantity = InventoryEntry.shape.quantity.safeParse(typed).data;
    const row = {
      line,
      text: `${cells.form} ${cells.name.replace(/^'/, '') || cells.id}`.trim(),
      kind: kind ?? context.kind,
      quantity: quantity ?? 1,
    };
    if (!kind)
      return { ...row, ...skipped(`${quoteCell(cells.list)} is not "owned" or "wanted".`) };
    if (!quantity) {
      const reason = `${quoteCell(cells[column])} is not a quantity from 1 to ${MAX_ENTRY_QUANTITY}.`;
      return { ...row, ...skipped(reason) };
    }
    const match = matchRow(cells, context);
    if (match.status !== 'matched' && ++unmatched > MOST_UNMATCHED_ROWS) {
      throw new TableError(
        `Over ${MOST_UNMATCHED_ROWS} rows match no item in ${context.catalogue.game.name}. ` +
          'Is this file for another game?',
      );
    }
    return { ...row, ...match };
  });
}

function matchRow(
  cells: Record<'id' | 'game' | 'name' | 'form', string>,
  { catalogue, findCatalogue, now }: ImportContext,
): ImportMatch {
  const itemId = ItemId.safeParse(cells.id.toLowerCase()).data;
  if (itemId) {
    const { gameId } = splitItemId(itemId);
    const known = findCatalogue(gameId);
    // A sheet's own ids, such as pet_1, can look like ours.
    if (known || foldName(cells.game) === foldName(gameId))
      return matchId(known, itemId, cells, now);
  }

  const { id, name } = catalogue.game;
  const isCurrent = ['', foldName(id), foldName(name)].includes(foldName(cells.game));
  const named = isCurrent ? catalogue : findCatalogue(foldWords(cells.game).replaceAll(' ', '-'));
  return named
    ? matchName(named, cells, now)
    : skipped(`Switch to ${quoteCell(cells.game)} to import it.`);
}

/** The quantity that the file gives each item. Rows for the same item add up. */
export function importEdits(rows: readonly ImportRow[]) {
  const edits = new Map<string, { itemId: string; kind: EntryKind; to: number }>();
  for (const row of rows) {
    if (row.status !== 'matched') continue;
    const to = row.quantity + (edits.get(entryKey(row))?.to ?? 0);
    edits.set(entryKey(row), { itemId: row.itemId, kind: row.kind, to });
  }
  return [...edits.values()];
}
