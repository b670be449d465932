import type { ListKind } from '@evenhand/contracts';
import type { Context } from '../../context';
import { generalReader } from '../../upstream/readers/general';
import { importCodes } from '../codes/import-codes';
import { changeGame, ensureGame } from '../games';
import { importStock } from '../shop/import-stock';
import { ensureSource, gameSources, readerFor } from '../sources/registry';
import { importValues } from './import-values';

interface FileImport {
  gameId: string;
  sourceId: string;
  measuredAt: number;
  dryRun?: boolean;
  /** What the file lists. By default, what its list does, and values for a new list. */
  kind?: ListKind;
  /** The file is a spreadsheet, whatever the list's own format. */
  sheet?: boolean;
}

/** Imports a file with its list's own reader. A list that is new takes spreadsheets. */
export const importFile = (ctx: Context, text: string, request: FileImport) =>
  changeGame(ctx, request.gameId, (change) => readAndImport(change, text, request), request);
export type FileSummary = Awaited<ReturnType<typeof importFile>>;

async function readAndImport(ctx: Context, text: string, request: FileImport) {
  const { gameId, sourceId } = request;
  const { formAxes } = await ensureGame(ctx, gameId);
  const known = (await gameSources(ctx, gameId)).find(({ id }) => id === sourceId);
  const source = await ensureSource(ctx, gameId, sourceId, request.kind ?? known?.kind ?? 'values');
  const reader = request.sheet ? generalReader(source.kind) : readerFor(ctx, source);
  switch (reader.kind) {
    case 'codes':
      return importCodes(ctx, { ...request, rows: reader.read(text, { formAxes }) });
    case 'stock':
      return importStock(ctx, { ...request, rows: reader.read(text, { formAxes }) });
    case 'values': {
      const reading = reader.read(text, { formAxes });
      return importValues(ctx, { ...request, reading, polled: false });
    }
  }
}
