import {isNumber} from './numbers';
import type {Row} from './rows';
import {parseTimestamp} from './time/timestamps';

/** This many rows with the same decimals show that a logger always writes them. */
const HABIT_ROWS = 30;

const decimalsOf = (cell: string) =>
  /[.,](\d+)\D*$/.exec(cell)?.[1].length ?? 0;
const wholeDigitsOf = (cell: string) => /\d+/.exec(cell)?.[0].length ?? 0;

function isCutShort(cell: string, earlier: string[]): boolean {
  if (earlier.every(other => parseTimestamp(other))) {
    return earlier.every(other => cell.length < other.length);
  }
  const numbers = earlier.filter(isNumber);
  if (numbers.length < 2) {
    return false;
  }
  const decimals = decimalsOf(numbers[0]);
  return (
    decimalsOf(cell) < decimals &&
    numbers.every(other => decimalsOf(other) === decimals) &&
    (numbers.length >= HABIT_ROWS ||
      numbers.every(other => wholeDigitsOf(cell) < wholeDigitsOf(other)))
  );
}

/**
 * A last line with no line end may have been read while it was being written,
 * so that 12.5 shows as 1. Where the rows before it tell, its last cell is spoilt.
 */
export function withoutCutCell(last: Row, earlier: Row[]): Row {
  const column = last.length - 1;
  const cell = last[column].trim();
  const above = earlier.map(row => (row[column] ?? '').trim()).filter(Boolean);
  const cut =
    above.length > 0 &&
    (earlier.every(
      row =>
        row.length > last.length &&
        row.slice(last.length).some(other => other.trim()),
    ) ||
      (above.length > 1 && isCutShort(cell, above)));
  return cut ? [...last.slice(0, column), `${cell}\ufffd`] : last;
}
