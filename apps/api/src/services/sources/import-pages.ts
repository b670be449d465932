import { MINUTE } from '@evenhand/contracts';
import type { Context } from '../../context';
import type { SourceRow } from '../../db/schema/sources';
import { Problem } from '../../lib/problem';
import type { Page } from '../../upstream/http/client';
import type { ReadOptions, ValueReading } from '../../upstream/rows';
import { importCodes } from '../codes/import-codes';
import { requireGame } from '../games';
import { importValues } from '../imports/import-values';
import { importStock } from '../shop/import-stock';
import { readerFor } from './registry';

/** Pages measured this close together count as one measurement, dated by the earliest. */
const SAME_MEASUREMENT = 10 * MINUTE;

type Read<Result> = (text: string, options: ReadOptions) => Result;

/** Reads a list's pages with its reader and imports them as one. */
export async function importPages(ctx: Context, source: SourceRow, pages: Page[], dryRun: boolean) {
  const reader = readerFor(ctx, source);
  const { formAxes } = await requireGame(ctx, source.gameId);
  const times = pages.map((page) => page.measuredAt);
  const target = { gameId: source.gameId, sourceId: source.id, dryRun };

  if (reader.kind === 'values') {
    const measuredAt = Math.min(
      ...times.filter((at) => at >= Math.max(...times) - SAME_MEASUREMENT),
    );
    const reading = joinValuePages(pages, reader.read, formAxes, measuredAt);
    return importValues(ctx, { ...target, reading, measuredAt, polled: true });
  }
  const read = <Row>(readRows: Read<Row[]>) => ({
    ...target,
    rows: pages.flatMap((page) => readPage(pages, page, readRows, formAxes)),
    measuredAt: Math.min(...times),
  });
  return reader.kind === 'codes'
    ? importCodes(ctx, read(reader.read))
    : importStock(ctx, read(reader.read));
}

/** A page that a cache has held for long dates its own rows, and leaves the others fresh. */
function joinValuePages(
  pages: Page[],
  read: Read<ValueReading>,
  gameAxes: ReadOptions['formAxes'],
  measuredAt: number,
): ValueReading {
  let formAxes: ValueReading['formAxes'];
  const warnings: string[] = [];
  const rows = pages.flatMap((page) => {
    const reading = readPage(pages, page, read, formAxes ?? gameAxes);
    formAxes = reading.formAxes ?? formAxes;
    warnings.push(...(reading.warnings ?? []));
    if (page.measuredAt >= measuredAt) return reading.rows;
    return reading.rows.map((row) => ({ ...row, measuredAt: row.measuredAt ?? page.measuredAt }));
  });
  return { rows, warnings, formAxes };
}

function readPage<Result>(
  pages: Page[],
  page: Page,
  read: Read<Result>,
  formAxes: ReadOptions['formAxes'],
): Result {
  try {
    return read(page.text, { formAxes, url: page.url });
  } catch (error) {
    if (pages.length === 1 || !(error instanceof Problem)) throw error;
    throw new Problem(error.code, `Page ${pages.indexOf(page) + 1}: ${error.message}`);
  }
}
