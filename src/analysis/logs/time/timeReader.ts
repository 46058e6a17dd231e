import {DAY} from 'tools/time';
import {listedCells, type Batch, type ColumnCells} from '../batch';
import {ClockList} from './clockList';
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
const DAYS_OF_MONTH = [28, 29, 30, 31].map(length => {
  const days = new ClockList();
  for (let day = 0; day < length; day++) {
    days.add(String(day + 1).padStart(2, '0'), day * DAY);
  }
  return days;
});

/**
 * Reads the time of row after row. Most rows repeat the date before them with
 * the clock that came next on an earlier day, and cost one comparison.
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
    clocks: new ClockList(),
  };
  private readonly localClocks = new ClockList();
  private readonly offsetClocks = new ClockList();

  constructor(private readonly source: TimeSource) {}

  /** The clocks of the rows with a valid time, and the places of the others. */
  read(batch: Batch) {
    const {compose, columns} = this.source;
    const cells = compose
      ? listedCells(batch.rows().map(row => compose(row)))
      : batch.column(columns[0]);
    const {all, first, step, count} = cells;
    const clocks = new Float64Array(count);
    const rejected: number[] = [];
    for (let row = 0; row < count; row++) {
      row = this.readAlike(cells, row, clocks);
      if (row < count) {
        const place = this.count + row - rejected.length;
        clocks[row] = this.newTimestamp(all[first + row * step] ?? '', place);
        if (Number.isNaN(clocks[row])) {
          rejected.push(row);
        }
      }
    }
    this.count += count - rejected.length;
    return {
      clocks: rejected.length ? clocks.filter(Number.isFinite) : clocks,
      rejected,
    };
  }

  /** Reads on while times are written as the last one was, and gives the first row that differs. */
  private readAlike(
    {all, first, step, count}: ColumnCells,
    from: number,
    clocks: Float64Array,
  ): number {
    const {prefix, suffix = '', scale, midnight, isIsoWithMs} = this.form;
    const {texts, times, places} = this.form.clocks;
    const end = suffix ? -suffix.length : undefined;
    let row = from;
    let at = first + from * step;
    if (scale !== undefined) {
      for (; row < count; row++, at += step) {
        const epoch = +all[at] * scale;
        if (!(epoch >= FIRST_EPOCH && epoch < LAST_EPOCH)) {
          break;
        }
        clocks[row] = epoch % 1 === 0 ? epoch : Math.round(epoch);
      }
    } else if (prefix !== undefined) {
      while (row < count) {
        const cell = all[at] || '';
        if (!cell.startsWith(prefix) || (suffix && !cell.endsWith(suffix))) {
          break;
        }
        let time;
        let place;
        if (isIsoWithMs && cell[23] === 'Z') {
          // Times with milliseconds seldom repeat, and the engine reads their ISO form faster.
          time = Date.parse(cell);
        } else {
          const text = cell.slice(prefix.length, end);
          place = places.get(text);
          time =
            midnight +
            (place === undefined ? this.newClock(text) : times[place]);
        }
        // Only NaN fails this test, which is far quicker than a call on Hermes.
        if (!(time > -Infinity)) {
          break;
        }
        clocks[row++] = time;
        at += step;
        // The clocks that came after this one on an earlier day are likely to follow.
        if (place !== undefined && !suffix) {
          const stop = Math.min(count, row + texts.length - ++place);
          for (; row < stop && all[at] === prefix + texts[place]; at += step) {
            clocks[row++] = midnight + times[place++];
          }
        }
      }
    }
    return row;
  }

  private newClock(text: string): number {
    const {statesOffset, clocks} = this.form;
    const clock = DAYS_OF_MONTH.includes(clocks) ? null : parseClock(text);
    if (clock?.statesOffset !== statesOffset) {
      return NaN;
    }
    clocks.add(text, clock.time);
    return clock.time;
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
