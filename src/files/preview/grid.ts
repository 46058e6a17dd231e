import {isNumber} from 'analysis/logs/numbers';
import type {Table} from 'analysis/logs/table';

export const MAX_COLUMNS = 64;
/** In ems. A cell that is wider wraps. */
const WIDEST = 16;
const NARROWEST = 2;
const TITLE_LINES = 3;
const SAMPLE_CELLS = 20;

export interface Column {
  title: string;
  ems: number;
  isNumeric: boolean;
}

export interface Grid {
  /** The lines above the columns' names, such as a logger's serial and settings. */
  preamble: string[];
  hasHeader: boolean;
  columns: Column[];
  hasMoreColumns: boolean;
}

/** A little over Roboto's width for each kind of letter. */
function emsOf(text: string): number {
  const letters = text.trim().slice(0, 4 * WIDEST);
  const count = (kind: RegExp) => letters.match(kind)?.length ?? 0;
  return (
    0.59 * letters.length +
    0.1 * count(/[A-Z]/g) +
    0.3 * count(/[MWmw%\u0100-\uffff]/g) -
    0.24 * count(/[ .,:;'()il-]/g)
  );
}

function columnOf(title: string, rows: string[][], place: number): Column {
  const sample: string[] = [];
  let longest = '';
  for (const row of rows) {
    const cell = row[place] ?? '';
    longest = cell.length > longest.length ? cell : longest;
    if (sample.length < SAMPLE_CELLS && cell.trim()) {
      sample.push(cell);
    }
  }
  const titleWords = title.split(/\s/, SAMPLE_CELLS);
  const ems = Math.max(
    NARROWEST,
    emsOf(title) / TITLE_LINES,
    ...[...titleWords, longest, ...sample].map(emsOf),
  );
  return {
    title,
    ems: Math.min(WIDEST, ems),
    isNumeric: 2 * sample.filter(isNumber).length > sample.length,
  };
}

/** Makes room for more rows. A column never narrows, and keeps its alignment. */
export function widened(
  grid: Grid,
  rows: string[][],
  titles: string[] = [],
): Grid {
  const {columns} = grid;
  const count = rows.reduce(
    (most, row) => Math.max(most, row.length),
    Math.max(titles.length, columns.length),
  );
  return {
    ...grid,
    columns: Array.from({length: Math.min(count, MAX_COLUMNS)}, (_, place) => {
      const fitted = columnOf(titles[place]?.trim() ?? '', rows, place);
      const column = columns[place] ?? fitted;
      return {...column, ems: Math.max(column.ems, fitted.ems)};
    }),
    hasMoreColumns: grid.hasMoreColumns || count > MAX_COLUMNS,
  };
}

/** Lays a table out for the screen. It is as wide as its longest row. */
export const gridOf = ({rows, header = -1}: Table): Grid =>
  widened(
    {
      preamble: rows
        .slice(0, Math.max(0, header))
        .map(row => row.filter(cell => cell.trim()).join('  ')),
      hasHeader: header >= 0,
      columns: [],
      hasMoreColumns: false,
    },
    rows.slice(header + 1),
    rows[header],
  );
