import {blankNoReadings} from 'analysis/noReading';
import {inStretches} from 'analysis/seriesOrder';
import {strings} from 'strings';
import type {Steps} from 'tools/steps';
import {
  MAX_COLUMNS,
  MAX_UNTIMED,
  MAX_VALUES,
  ROWS_PER_STEP,
  Unreadable,
  UNTIMED_PER_ROW,
} from './limits';
import type {Log, LogColumn} from './types';

const PAGE_ROWS = ROWS_PER_STEP / 16;

export function checkSize(rows: number, columns: number): void {
  if (columns > MAX_COLUMNS) {
    throw new Unreadable('tooLarge', strings.logs.tooManyColumns(MAX_COLUMNS));
  }
  if (rows * columns > MAX_VALUES) {
    throw new Unreadable('tooLarge', strings.logs.tooManyValues);
  }
}

export function checkUntimed(untimed: number, timed: number): void {
  if (untimed > MAX_UNTIMED + UNTIMED_PER_ROW * timed) {
    throw new Unreadable('notALog', strings.logs.mostlyUntimed);
  }
}

/** A column of numbers that grows as rows are read. Rows that were never added are NaN. */
export class NumberList {
  /** Of one size, since a wide file adds only a few rows at a time. */
  private pages = new Map<number, Float64Array>();

  add(firstRow: number, values: Float64Array): void {
    for (let done = 0; done < values.length;) {
      const place = (firstRow + done) % PAGE_ROWS;
      const start = firstRow + done - place;
      const page =
        this.pages.get(start) ?? new Float64Array(PAGE_ROWS).fill(NaN);
      const fits = done === 0 && place + values.length <= PAGE_ROWS;
      const part = fits
        ? values
        : values.subarray(done, done + PAGE_ROWS - place);
      page.set(part, place);
      done += part.length;
      this.pages.set(start, page);
    }
  }

  /** Hands over the whole column and lets go of the pages. */
  *join(length: number): Steps<Float64Array> {
    const joined = new Float64Array(length);
    const {pages} = this;
    this.pages = new Map();
    yield* inStretches(length, (from, to) => {
      for (let start = from; start < to; start += PAGE_ROWS) {
        const page = pages.get(start);
        if (page) {
          joined.set(page.subarray(0, length - start), start);
        } else {
          joined.fill(NaN, start, start + PAGE_ROWS);
        }
      }
    });
    return joined;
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
