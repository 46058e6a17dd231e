import Papa from 'papaparse';
import {runAtOnce} from 'tools/steps';
import {findTable} from './layout';
import {mendLineEnds} from './lines';
import {isNumber} from './numbers';
import {isBlank, splitRows} from './rows';
import {decodeText} from './text';

export interface Table {
  /** Every line that is not empty, as written. Rows may differ in length. */
  rows: string[][];
  /** The place in `rows` of the columns' names, where that can be told. */
  header?: number;
  delimiter: string;
}

const HEAD_LENGTH = 64 * 1024;

const cellsOf = (text: string, delimiter: string, last: boolean) =>
  splitRows(text, delimiter, last).rows.map(row => [
    ...row.slice(0, -1),
    row[row.length - 1].replace(/\r$/, ''),
  ]);

const isShown = (row: string[]) => row.length > 1 || !isBlank(row);

/** The cells of whole rows from anywhere in a table. */
export const readRows = (text: string, delimiter: string) =>
  cellsOf(mendLineEnds(text), delimiter, true).filter(isShown);

/**
 * The cells of any delimited file, log or not. It works in one go, so give it
 * only the first part of a big file, with `partial` to drop the cut last row.
 */
export function readTable(bytes: Uint8Array, {partial = false} = {}): Table {
  const all = mendLineEnds(decodeText(bytes, {partial}));
  const text = partial ? all.slice(0, all.lastIndexOf('\n') + 1) || all : all;
  const head = text.slice(0, HEAD_LENGTH);
  const log = runAtOnce(findTable(head, head === text));
  const delimiter =
    log?.delimiter ??
    /^sep=(.)\r?\n/.exec(head)?.[1] ??
    Papa.parse(head, {preview: 20, skipEmptyLines: true}).meta.delimiter;
  const lines = cellsOf(text, delimiter, !partial || !text.endsWith('\n'));
  const rows = lines.filter(isShown);
  const header = log
    ? rows.indexOf(lines[log.layout.header ?? -1])
    : rows.length > 1 &&
        !rows[0].some(isNumber) &&
        rows[0].length >= rows[1].length
      ? 0
      : -1;
  return header < 0 ? {rows, delimiter} : {rows, delimiter, header};
}
