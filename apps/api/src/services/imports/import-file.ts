import type { Context } from '../../context';
import { generalReader } from '../../upstream/readers/general';
import { importCodes } from '../codes/import-codes';
import { changeGame, ensureGame } from '../games';
import { importStock } from '../shop/import-stock';
import { gameSources, readerFor } from '../sources/registry';
import { importValues } from './import-values';

interface FileImport {
  gameId: string;
  sourceId: string;
  measuredAt: number;
  dryRun?: boolean;
  /** The file is a spreadsheet, whatever the list's own format. */
  sheet?: boolean;
}

/** Imports a file with its list's own reader. A list that is new is a spreadsheet of values. */
export const importFile = (outer: Context, text: string, request: FileImport) =>
  changeGame(
    outer,
    request.gameId,
    async (ctx) => {
      const { gameId, sourceId: id } = request;
      const options = { formAxes: (await ensureGame(ctx, gameId)).formAxes };
      const known = (await gameSources(ctx, gameId)).find((source) => source.id === id);
      const reader =
        known && !request.sheet ? readerFor(ctx, known) : generalReader(known?.kind ?? 'values');
      if (reader.kind === 'codes')
        return importCodes(ctx, { ...request, rows: reader.read(text, options) });
      if (reader.kind === 'stock')
        return importStock(ctx, { ...request, rows: reader.read(text, options) });
      return importValues(ctx, { ...request, reading: reader.read(text, options), polled: false });
    },
    request,
  );
