import { foldName } from '../core';

/** The columns to read, in lower case. Any others are ignored. */
export interface TableShape<Column extends string> {
  required: readonly Column[];
  optional?: readonly Column[];
  /** Columns whose cells hold several entries, so that a line break in one reads as a comma. */
  lists?: readonly Column[];
  maxRows?: number;
}

export interface TableRow<Column extends string> {
  /** The row's number as a spreadsheet shows it, or its place in a JSON array, from 1. */
  line: number;
  /** Tidied text. An empty cell and a column that the file lacks are both "". */
  cells: Record<Column, string>;
}

export interface Table<Column extends string> {
  rows: TableRow<Column>[];
  /** Null for JSON. */
  separator: string | null;
}

/** A fault in a file, with a message fit to show to whoever chose it. */
export class TableError extends Error {
  override readonly name = 'TableError';
}

export const MAX_TABLE_ROWS = 500_000;

export const tooManyRows = (limit: number): TableError =>
  new TableError(`The file is over the limit of ${limit} rows.`);

export const columnsOf = <Column extends string>(shape: TableShape<Column>): Column[] => [
  ...shape.required,
  ...(shape.optional ?? []),
];

/** No column's name is longer, and folding a very long one is slow. */
const MAX_HEADING_LENGTH = 100;

/** Finds the column that a heading names, as "Image URL" does `image_url`. */
export function columnFinder<Column extends string>(shape: TableShape<Column>) {
  const byKey = new Map(columnsOf(shape).map((column) => [foldName(column), column]));
  return (heading: string): Column | undefined =>
    heading.trim().length > MAX_HEADING_LENGTH
      ? undefined
      : (byKey.get(heading) ?? byKey.get(foldName(heading)));
}

/** A cell's text for a message. */
export const quoteCell = (text: string): string =>
  `"${text.length > 60 ? `${text.slice(0, 60)}…` : text}"`;
