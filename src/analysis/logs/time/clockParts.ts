/** Finds the clock beside a date where no header names it, as in `2026-03-14,8,30`. */
import {quantityOf} from '../headings';
import {isNumber} from '../numbers';
import {textAt, type Row} from '../rows';

const LARGEST = [24, 59, 59];
const SECONDS = [3600, 60, 1];
const MANY_VALUES = 8;
const BARE_CLOCK =
  /^(?:(?:[01]?\d|2[0-4])[.h]?[0-5]\d|(?:[01]\d|2[0-4])[0-5]\d[0-5]\d|\d\d?)$/;

/** A clock's steps within each day, if it runs one way there, and starts over with most new days. */
function stepsOf(rows: Row[], date: number, clocks: number[]) {
  const within: number[] = [];
  const across: number[] = [];
  for (let row = 1; row < rows.length; row++) {
    const isSameDay = rows[row][date] === rows[row - 1][date];
    if (clocks[row] !== clocks[row - 1]) {
      (isSameDay ? within : across).push(clocks[row] - clocks[row - 1]);
    }
  }
  const total = (steps: number[]) =>
    steps.reduce((sum, step) => sum + Math.sign(step), 0);
  return Math.abs(total(within)) >= 0.8 * within.length &&
    total(within) * total(across) <= 0
    ? within.map(Math.abs)
    : undefined;
}

/** Sensors' numbers also go up and start over, but they are few and small, and keep no pace. */
function looksLikeClock(cells: string[], steps: number[]): boolean {
  const values = [...new Set(cells.map(Number))];
  const spreads = Math.max(...values) >= 10;
  const atPace = steps.filter(step => step === steps[steps.length >> 1]);
  return (
    cells.includes('00') ||
    (steps.length > 0 &&
      (values.length > MANY_VALUES ||
        (spreads && cells.some(cell => /^0/.test(cell))) ||
        ((spreads || steps.length < values.length) &&
          atPace.length * 10 >= steps.length * 9)))
  );
}

/** Its name is of no reading or sensor, and it leaves a column for the readings. */
function mayBeClock(rows: Row[], names: string[], column: number): boolean {
  const name = names[column] ?? '';
  return (
    (/^mm$/i.test(name) || quantityOf(name).kind === 'other') &&
    !/id\b|sensor|probe|channel|no\b|#/i.test(name) &&
    rows.some(row =>
      row.some(
        (cell, at) =>
          (at > column || (at < column && /[.,]/.test(cell))) && isNumber(cell),
      ),
    )
  );
}

/** How many columns, from the `first` on, hold a date's hour, minute and second. */
export function countClockParts(
  rows: Row[],
  names: string[],
  date: number,
  first: number,
): number {
  const days = new Set(rows.map(row => row[date])).size;
  let clocks = rows.map(() => 0);
  let parts = 0;
  for (const [part, largest] of LARGEST.entries()) {
    const column = first + part;
    const cells = rows.map(row => textAt(row, column));
    clocks = clocks.map((clock, row) => clock + +cells[row] * SECONDS[part]);
    const steps =
      cells.every(cell => /^\d\d?$/.test(cell) && +cell <= largest) &&
      mayBeClock(rows, names, column) &&
      stepsOf(rows, date, clocks);
    if (!steps) {
      break;
    }
    const isPart =
      (new Set(cells).size > 1 || /^0\d$/.test(cells[0])) &&
      looksLikeClock(cells, steps);
    parts = isPart ? part + 1 : parts;
    // The next column is a finer part only if rows still share a time, or if it is written as one.
    const isFine = steps.length === rows.length - days;
    if (isFine && !rows.some(row => /^0\d$/.test(textAt(row, column + 1)))) {
      break;
    }
  }
  return parts;
}

/** Whether the column after a date holds clocks such as `0930`, `9.30` or `093000`. */
export function hasBareClock(rows: Row[], names: string[], date: number) {
  const cells = rows.map(row => textAt(row, date + 1));
  const clocks = cells.map(cell => Number(cell.replace(/\D/, '')));
  return (
    cells.every(cell => BARE_CLOCK.test(cell)) &&
    cells.some(cell => cell.length > 2) &&
    mayBeClock(rows, names, date + 1) &&
    (stepsOf(rows, date, clocks)?.length ?? 0) > 0
  );
}
