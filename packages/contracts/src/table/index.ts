export { cleanText } from './clean-text';
export { readFormText } from './form-text';
export { parseNumber, settleDecimalMark, type DecimalMark } from './numbers';
export { isPriceInRange, parsePrice } from './price';
export { readTable } from './read-table';
export {
  MAX_TABLE_ROWS,
  quoteCell,
  TableError,
  type Table,
  type TableRow,
  type TableShape,
} from './table';
