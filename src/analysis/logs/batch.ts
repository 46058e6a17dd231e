/** Rows on their way into a log, which are read a column at a time. */
import type {Row} from './rows';

/** One column's cells lie in `all`, from `first` on and `step` apart. A short row has none. */
export interface ColumnCells {
  all: string[];
  first: number;
  step: number;
  count: number;
}

export interface Batch {
  count: number;
  /** The most cells that a row has. */
  width: number;
  column(index: number): ColumnCells;
  rows(): Row[];
}

export const listedCells = (all: string[]): ColumnCells => ({
  all,
  first: 0,
  step: 1,
  count: all.length,
});

export const batchOf = (rows: Row[]): Batch => ({
  count: rows.length,
  width: rows.reduce((most, {length}) => (length > most ? length : most), 0),
  column: index => listedCells(rows.map(row => row[index])),
  rows: () => rows,
});

/**
 * The fast path for whole lines that hold no quotes and `width` cells each.
 * They are split in one go, with each line end as a cell of its own, which
 * spares Hermes a call and an array for every row. Other text gives nothing.
 */
export function splitEvenLines(
  text: string,
  delimiter: string,
  width: number,
): Batch | undefined {
  if (text.includes('"') || !text.endsWith('\n')) {
    return undefined;
  }
  const lines = text.split('\n');
  const count = lines.length - 1;
  const all = lines.join(`${delimiter}\n${delimiter}`).split(delimiter);
  const step = width + 1;
  let end = width;
  while (all[end] === '\n') {
    end += step;
  }
  // Every line end must be where a row of `width` cells puts it.
  if (end !== width + count * step) {
    return undefined;
  }
  return {
    count,
    width,
    column: first => ({all: first < width ? all : [], first, step, count}),
    rows: () => lines.slice(0, count).map(line => line.split(delimiter)),
  };
}
