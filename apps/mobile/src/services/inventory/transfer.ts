import {
  type Catalogue,
  type EntryKind,
  type FindCatalogue,
  importEdits,
  type ImportRow,
  MAX_IMPORT_MEGABYTES,
  readInventoryCsv,
  splitItemId,
  TableError,
  writeInventoryCsv,
} from '@evenhand/contracts';
import dayjs from 'dayjs';
import { cachedCatalogue } from '../cache/queries';
import type { Runtime } from '../runtime';
import { inventoryActions } from './actions';
import type { PickedFile, TextFile } from './files.types';

/** Moves the inventories of all games to and from a file. */
export function inventoryTransfer(runtime: Runtime) {
  const { store, clock } = runtime;

  /** A file asks once a row, so each game is looked up in the cache only once. */
  function finder(): FindCatalogue {
    const found = new Map<string, Catalogue | undefined>();
    return (gameId) => {
      if (!found.has(gameId)) found.set(gameId, cachedCatalogue(runtime, gameId));
      return found.get(gameId);
    };
  }

  return {
    toFile: (): TextFile => ({
      name: `evenhand-my-stuff-${dayjs(clock.now()).format('YYYY-MM-DD')}.csv`,
      mimeType: 'text/csv',
      text: writeInventoryCsv(store.get().inventory, finder()),
    }),

    /** Changes nothing. Throws a `TableError` if the file is unusable. */
    async preview(file: PickedFile, catalogue: Catalogue, kind: EntryKind): Promise<ImportRow[]> {
      if (file.size > MAX_IMPORT_MEGABYTES * 2 ** 20) {
        throw new TableError(`The file is over the limit of ${MAX_IMPORT_MEGABYTES} MB.`);
      }
      const context = { catalogue, kind, findCatalogue: finder(), now: clock.now() };
      return readInventoryCsv(await file.text(), context);
    },

    apply(rows: readonly ImportRow[]) {
      const find = finder();
      const item = (itemId: string) => find(splitItemId(itemId).gameId)?.item(itemId);
      return inventoryActions(runtime).edit(importEdits(rows), { item });
    },
  };
}
