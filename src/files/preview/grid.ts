import {isNumber} from 'analysis/logs/numbers';
import type {Table} from 'analysis/logs/table';

export const MAX_COLUMNS = 64;
/** A cell with more letters than this wraps. */
const WIDEST = 26;
const NARROWEST = 3;
/** Columns keep the width of their first cells, so that they do not jump as more rows load. */
const SAMPLE_CELLS = 100;

export interface Column {
  title: string;
  /** Its width, in letters. */
  letters: number;
  isNumeric: boolean;
}

export interface Grid {
  /** The lines above the columns' names, such as a logger's serial and settings. */
  preamble: string[];
  hasHeader: boolean;
  columns: Column[];
  hasMoreColumns: boolean;
  rows: string[][];
}

function columnOf(title: string, rows: string[][], place: number): Column {
  const cells = rows
    .slice(0, SAMPLE_CELLS)
    .map(row => row[place]?.trim())
    .filter(Boolean);
  const letters = Math.max(
    // A long title takes two lines, but is not broken inside a word.
    Math.ceil(title.length / 2) + 2,
    title.split(/\s/).reduce((most, word) => Math.max(most, word.length), 0),
    ...cells.map(cell => cell.length),
  );
  return {
    title,
    letters: Math.min(
      WIDEST,
      Math.max(NARROWEST, cells.length ? letters : Math.max(letters, 8)),
    ),
    isNumeric: 2 * cells.filter(isNumber).length > cells.length,
  };
}

/** Lays a table out for the screen. It is as wide as its longest row. */
export function gridOf({rows: all, header = -1}: Table): Grid {
  const titles = all[header] ?? [];
  const rows = all.slice(header + 1);
  const count = rows.reduce(
    (most, row) => Math.max(most, row.length),
    titles.length,
  );
  return {
    preamble: all
      .slice(0, Math.max(0, header))
      .map(row => row.filter(cell => cell.trim()).join('  ')),
    hasHeader: header >= 0,
    columns: Array.from({length: Math.min(count, MAX_COLUMNS)}, (_, place) =>
      columnOf(titles[place]?.trim() ?? '', rows, place),
    ),
    hasMoreColumns: count > MAX_COLUMNS,
    rows,
  };
}
