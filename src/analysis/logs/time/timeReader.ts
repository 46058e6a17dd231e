import {DAY} from 'tools/time';
import {addToCache} from '../cache';
import type {Row} from '../rows';
import {parseClock} from './clocks';
import {certainDate, type WrittenDate} from './dates';
import type {TimeSource} from './timeColumns';
import {FIRST_EPOCH, LAST_EPOCH, parseTimestamp} from './timestamps';

/**
 * The rows at which the date changes, as parallel lists. A date that reads the
 * same in every order is counted into its rows' clocks, and is no change.
 */
export interface DateChanges {
  firstRows: number[];
  dates: WrittenDate[];
  statesOffset: boolean[];
}

const IN_THE_CLOCK = certainDate(0);
/** For months of 28 to 31 days, the time from the month's start to each day, by its two figures. */
const DAYS_OF_MONTH = [28, 29, 30, 31].map(
  length =>
    new Map(
      Array.from({length}, (_, day) => [
        String(day + 1).padStart(2, '0'),
        day * DAY,
      ]),
    ),
);

/**
 * Reads the time of row after row. Most rows repeat the date before them and
 * a clock seen on an earlier day, and cost one comparison and one look-up.
 */
export class TimeReader {
  readonly changes: DateChanges = {firstRows: [], dates: [], statesOffset: []};
  /** How many rows had a valid time. */
  count = 0;
  /** How the last timestamp that was parsed in full is written. */
  private form = {
    prefix: undefined as string | undefined,
    suffix: undefined as string | undefined,
    scale: undefined as number | undefined,
    midnight: 0,
    statesOffset: false,
    isIsoWithMs: false,
    clocks: new Map<string, number>(),
  };
  private readonly localClocks = new Map<string, number>();
  private readonly offsetClocks = new Map<string, number>();

  constructor(private readonly source: TimeSource) {}

  /** The clocks of the rows with a valid time, and the places of the others. */
  read(rows: Row[]) {
    const {compose, columns} = this.source;
    const table = compose ? rows.map(row => [compose(row)]) : rows;
    const column = compose ? 0 : columns[0];
    const clocks = new Float64Array(rows.length);
    const rejected: number[] = [];
    for (let row = 0; row < rows.length; row++) {
      row = this.readAlike(table, column, row, clocks);
      if (row < rows.length) {
        const place = this.count + row - rejected.length;
        clocks[row] = this.newTimestamp(table[row][column] ?? '', place);
        if (Number.isNaN(clocks[row])) {
          rejected.push(row);
        }
      }
    }
    this.count += rows.length - rejected.length;
    return {
      clocks: rejected.length ? clocks.filter(Number.isFinite) : clocks,
      rejected,
    };
  }

  /** Reads on while times are written as the last one was, and gives the first row that differs. */
  private readAlike(
    rows: Row[],
    column: number,
    from: number,
    clocks: Float64Array,
  ): number {
    const {prefix, suffix = '', scale, midnight, isIsoWithMs} = this.form;
    const {length} = rows;
    const known = this.form.clocks;
    const start = prefix?.length;
    const end = suffix ? -suffix.length : undefined;
    let row = from;
    if (scale !== undefined) {
      for (; row < length; row++) {
        const epoch = +rows[row][column] * scale;
        if (!(epoch >= FIRST_EPOCH && epoch < LAST_EPOCH)) {
          break;
        }
        clocks[row] = epoch % 1 === 0 ? epoch : Math.round(epoch);
      }
    } else if (prefix !== undefined) {
      for (; row < length; row++) {
        const cell = rows[row][column] || '';
        if (!cell.startsWith(prefix) || (suffix && !cell.endsWith(suffix))) {
          break;
        }
        // Times with milliseconds seldom repeat, and the engine reads their ISO form faster.
        const time =
          isIsoWithMs && cell[23] === 'Z'
            ? Date.parse(cell)
            : midnight +
              (known.get(cell.slice(start, end)) ??
                this.newClock(cell.slice(start, end)));
        // Only NaN fails this test, which is far quicker than a call on Hermes.
        if (!(time > -Infinity)) {
          break;
        }
        clocks[row] = time;
      }
    }
    return row;
  }

  private newClock(text: string): number {
    const {statesOffset, clocks} = this.form;
    const clock = DAYS_OF_MONTH.includes(clocks) ? null : parseClock(text);
    return clock?.statesOffset === statesOffset
      ? addToCache(clocks, text, clock.time)
      : NaN;
  }

  private newTimestamp(cell: string, row: number): number {
    const timestamp = parseTimestamp(cell);
    if (!timestamp) {
      return NaN;
    }
    const {prefix, suffix, scale, statesOffset} = timestamp;
    const {dmy, mdy, ymd} = timestamp.date;
    const isCertain = dmy === mdy && dmy === ymd;
    const date = isCertain ? IN_THE_CLOCK : timestamp.date;
    const {changes} = this;
    if (
      date.text !== changes.dates[changes.dates.length - 1]?.text ||
      statesOffset !== this.form.statesOffset
    ) {
      changes.firstRows.push(row);
      changes.dates.push(date);
      changes.statesOffset.push(statesOffset);
    }
    this.form = {
      prefix,
      suffix,
      scale,
      midnight: isCertain ? ymd : 0,
      statesOffset,
      isIsoWithMs: /^\d{4}-\d\d-\d\dT.{12}Z$/.test(cell),
      clocks: statesOffset ? this.offsetClocks : this.localClocks,
    };
    const time = this.form.midnight + timestamp.time;
    // With a row a day, the month repeats as a date would, and the day as a clock.
    if (/^\d{4}-\d\d-\d\d$/.test(cell)) {
      const start = ymd - (Number(cell.slice(8)) - 1) * DAY;
      const length = 32 - new Date(start + 31 * DAY).getUTCDate();
      this.form.prefix = cell.slice(0, 8);
      this.form.midnight = start;
      this.form.clocks = DAYS_OF_MONTH[length - 28];
    }
    return time;
  }
}
