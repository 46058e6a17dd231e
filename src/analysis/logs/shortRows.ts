/** A row with too few cells may have lost its last ones, which does no harm, or one in the middle, which moves the rest. */
import {strings} from 'strings';
import {listedCells} from './batch';
import {Unreadable} from './limits';
import {isNumber, NumberReader} from './numbers';
import type {Plan} from './plan';
import {spell, type Row} from './rows';

const distance = (value: number, {lowest, highest}: NumberReader) =>
  Math.max(lowest - value, value - highest, 0);

/** Judges short rows by their last number, which any lost cell before it has moved. */
export class ShortRows {
  /** What each column holds in rows of full length. */
  private readonly ranges: NumberReader[];
  private readonly parser = new NumberReader([]);

  /** `whole` are some rows that have all `length` cells. */
  constructor(
    private readonly plan: Plan,
    private readonly length: number,
    whole: Row[],
  ) {
    this.ranges = Array.from({length}, () => new NumberReader([]));
    this.learn(whole);
  }

  learn(rows: Row[]): void {
    const whole = rows.filter(
      row => row.length >= this.length && this.hasFigureAsTime(row),
    );
    this.ranges.forEach((range, column) =>
      range.read(listedCells(whole.map(row => row[column]))),
    );
  }

  /** Whether the row's last number fits a later column as well as its own, or `times` better. */
  hasMoved(row: Row, times = 1): boolean {
    const missing = this.length - row.length;
    if (missing <= 0 || !this.hasFigureAsTime(row)) {
      return false;
    }
    let last = row.length - 1;
    while (last >= 0 && !isNumber(row[last])) {
      last--;
    }
    if (last < 0 || this.plan.time.columns.includes(last)) {
      return false;
    }
    const [value] = this.parser.read(listedCells([row[last]]));
    const own = distance(value, this.ranges[last]);
    return this.ranges
      .slice(last + 1, last + 1 + missing)
      .some(
        later =>
          later.found &&
          (times === 1 || own > 0) &&
          distance(value, later) * times <= own,
      );
  }

  private hasFigureAsTime(row: Row): boolean {
    return /\d/.test(row[this.plan.time.columns[0]] ?? '');
  }
}

/** Where most rows are short, it is too many to skip, and so a table whose cells have moved is refused. */
export function checkUsualRows(plan: Plan, sample: Row[], width: number) {
  const whole = sample.filter(row => row.length === width);
  const short = sample.filter(row => row.length < width);
  if (whole.length > 1 && short.length >= whole.length) {
    const judge = new ShortRows(plan, width, whole);
    const moved = short.filter(row => judge.hasMoved(row, 3));
    if (moved.length * 4 > short.length * 3) {
      throw new Unreadable(
        'ambiguous',
        strings.logs.cellsLost(spell(moved[0]).slice(0, 60)),
      );
    }
  }
}
