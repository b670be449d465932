import type { ListKind } from '@evenhand/contracts';
import type { Reader } from '../rows';
import { generalCodes } from './general-codes';
import { generalStock } from './general-stock';
import { generalValues } from './general-values';

const READERS = { values: generalValues, codes: generalCodes, stock: generalStock };

/** The spreadsheet reader, for any list that has none of its own. */
export const generalReader = (kind: ListKind): Reader => READERS[kind];
