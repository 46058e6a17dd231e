import {blankNoReadings} from 'analysis/noReading';
import {strings} from 'strings';
import type {Steps} from 'tools/steps';
import {MAX_COLUMNS, MAX_VALUES, ROWS_PER_STEP, Unreadable} from './limits';
import type {Log, LogColumn} from './types';

export function checkSize(rows: number, columns: number): void {
  if (columns > MAX_COLUMNS) {
    throw new Unreadable('tooLarge', strings.logs.tooManyColumns(MAX_COLUMNS));
  }
  if (rows * columns > MAX_VALUES) {
    throw new Unreadable('tooLarge', strings.logs.tooManyValues);
  }
}

/** Runs a pass over `count` rows a stretch at a time. */
function* inStretches(
  count: number,
  pass: (from: number, to: number) => void,
): Steps<void> {
  for (let from = 0; from < count; from += ROWS_PER_STEP) {
    pass(from, Math.min(count, from + ROWS_PER_STEP));
    yield 1;
  }
}

/** Numbers gathered block by block. Rows that no piece covers are NaN. */
export class Pieces {
  private pieces: {firstRow: number; values: Float64Array}[] = [];

  add(firstRow: number, values: Float64Array): void {
    this.pieces.push({firstRow, values});
  }

  /** Hands over the whole column and lets go of the pieces. */
  *join(length: number): Steps<Float64Array> {
    const joined = new Float64Array(length);
    const {pieces} = this;
    this.pieces = [];
    let filled = 0;
    for (const [index, {firstRow, values}] of pieces.entries()) {
      joined.fill(NaN, filled, firstRow).set(values, firstRow);
      filled = firstRow + values.length;
      if (index % 64 === 0) {
        yield 1;
      }
    }
    return joined.fill(NaN, filled);
  }
}

export const blankFaults = ({values, kind, unit}: LogColumn) =>
  inStretches(values.length, (from, to) =>
    blankNoReadings(values, kind, unit, from, to),
  );

/** Spreads one sensor's values over a log of `length` rows. */
export function* spread(
  column: LogColumn,
  ownRows: Uint32Array,
  length: number,
): Steps<LogColumn> {
  const values = new Float64Array(length);
  yield* inStretches(length, (from, to) => values.fill(NaN, from, to));
  yield* inStretches(ownRows.length, (from, to) => {
    for (let own = from; own < to; own++) {
      values[ownRows[own]] = column.values[own];
    }
  });
  return {...column, values, ownRows};
}

/** Columns that share a name get their unit, or else a number, after it. */
export function withUniqueNames(columns: LogColumn[]): LogColumn[] {
  const taken = new Set<string>();
  return columns.map(column => {
    const twin = columns.some(
      other => other.name === column.name && other.unit !== column.unit,
    );
    const base =
      twin && column.unit ? `${column.name} (${column.unit})` : column.name;
    let name = base;
    for (let copy = 2; taken.has(name); copy++) {
      name = `${base} (${copy})`;
    }
    taken.add(name);
    return {...column, name};
  });
}

/** A column's own rows with their times, in file order, ready for `toSeries`. */
export function rowsOf(
  {times}: Pick<Log, 'times'>,
  {values, ownRows}: LogColumn,
): {times: Float64Array; values: Float64Array} {
  return ownRows
    ? {times: pick(times, ownRows), values: pick(values, ownRows)}
    : {times, values};
}

export function pick(all: Float64Array, rows: ArrayLike<number>): Float64Array {
  const picked = new Float64Array(rows.length);
  for (let own = 0; own < picked.length; own++) {
    picked[own] = all[rows[own]];
  }
  return picked;
}
