import Papa from 'papaparse';
import type { Catalogue } from '../catalogue';
import { qualifiedName } from '../search';
import type { InventoryEntry } from './schemas';

/** The catalogue of a game, if the device has it. */
export type FindCatalogue = (gameId: string) => Catalogue | undefined;

/** Without it, Excel reads the file in the computer's own code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** Text that a spreadsheet would run as a formula, or turn into a number, date or truth value. */
const NOT_LEFT_AS_TEXT = /^[\s=+\-@]|^[\d$(.][\d\s.,/:%e+)-]*$|^(true|false)$/i;

/** Every game's rows. The id is what brings each one back exactly, whatever its name becomes. */
export function writeInventoryCsv(
  inventory: readonly InventoryEntry[],
  findCatalogue: FindCatalogue,
): string {
  const data = inventory
    .filter((entry) => !entry.deleted)
    .map(({ gameId, itemId, kind, quantity }) => {
      const item = findCatalogue(gameId)?.item(itemId);
      return [item ? qualifiedName(item) : '', quantity, kind, gameId, itemId];
    });
  const fields = ['name', 'quantity', 'list', 'game', 'id'];
  const csv = Papa.unparse({ fields, data }, { escapeFormulae: NOT_LEFT_AS_TEXT });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
