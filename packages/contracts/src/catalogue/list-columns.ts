import type { Vote } from '../values';
import type { ValueList } from './catalogue';
import { readCells, readPooled, writeCells, writePooled } from './columns';
import type { ListColumns } from './wire';

/** What one list says of one item. */
export interface ListPrice extends Vote {
  sourceId: string;
  demand?: string | null;
}

export type ListInput = Pick<ValueList, 'id' | 'name'> & Partial<ValueList>;

const NOT_READ = '-';

export function writeList(list: ListInput, rows: readonly (ListPrice | undefined)[]): ListColumns {
  const earlier = (day: 'yesterday' | 'weekAgo') =>
    writeCells(rows.map((row) => (!row || row[day] === row.value ? '' : (row[day] ?? NOT_READ))));
  return {
    id: list.id,
    name: list.name,
    homepage: list.homepage ?? null,
    note: list.note ?? null,
    copyOf: list.copyOf ?? null,
    values: writeCells(rows.map((row) => row?.value ?? '')),
    measuredAt: writePooled(rows.map((row) => row?.measuredAt)),
    demand: writePooled(rows.map((row) => row && (row.demand ?? null))),
    yesterday: earlier('yesterday'),
    weekAgo: earlier('weekAgo'),
  };
}

export type ListReader = ReturnType<typeof readList>;

export function readList(columns: ListColumns) {
  const { values, measuredAt, demand, yesterday, weekAgo, ...list } = columns;
  const cellAt = readCells(values);
  const timeAt = readPooled(measuredAt, 0);
  const yesterdayAt = readCells(yesterday);
  const weekAgoAt = readCells(weekAgo);

  function valueAt(row: number): number | undefined {
    const cell = cellAt(row);
    return cell === '' ? undefined : Number(cell);
  }

  function voteAt(row: number): Vote | undefined {
    const value = valueAt(row);
    if (value === undefined) return undefined;
    return {
      value,
      measuredAt: timeAt(row),
      yesterday: readEarlier(yesterdayAt(row), value),
      weekAgo: readEarlier(weekAgoAt(row), value),
    };
  }

  return {
    list,
    times: measuredAt.values,
    valueAt,
    timeAt,
    voteAt,
    demandAt: readPooled(demand, null),
    movedRows: () =>
      weekAgo.split(',').flatMap((cell, row) => (cell && cell !== NOT_READ ? row : [])),
  };
}

function readEarlier(cell: string, value: number): number | null {
  if (cell === '') return value;
  return cell === NOT_READ ? null : Number(cell);
}
