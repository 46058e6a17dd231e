import {parseClock} from './clocks';
import type {WrittenDate} from './dates';
import {keep} from './remember';
import type {Block} from './rows';
import {FIRST_EPOCH, LAST_EPOCH, parseStamp} from './stamps';

/** Stretches of rows that share a date, as parallel lists. */
export interface DateRuns {
  firstRows: number[];
  dates: WrittenDate[];
  statesOffset: boolean[];
}

/**
 * Reads the time cells of block after block. Most rows repeat the date before
 * them and a clock seen on an earlier day, and cost two comparisons.
 */
export class TimeReader {
  readonly runs: DateRuns = {firstRows: [], dates: [], statesOffset: []};
  /** How many rows had a valid time. */
  count = 0;
  private date?: WrittenDate;
  private statesOffset = false;
  private prefix?: string;
  private suffix?: string;
  private scale?: number;
  private isoMidnight?: number;
  private readonly localClocks = new Map<string, number>();
  private readonly offsetClocks = new Map<string, number>();

  /** The clocks of the rows with a valid time, and the places of the others. */
  read({cells, stride, count}: Block, column: number) {
    const clocks = new Float64Array(count);
    const rejected: number[] = [];
    let kept = 0;
    let {prefix, suffix, scale} = this;
    let cut = prefix?.length ?? 0;
    let known = this.knownClocks();
    for (let row = 0, at = column; row < count; row++, at += stride) {
      const cell = cells[at];
      let time: number | undefined;
      if (
        prefix !== undefined &&
        cell.startsWith(prefix) &&
        (!suffix || cell.endsWith(suffix))
      ) {
        const clock = suffix
          ? cell.slice(cut, -suffix.length)
          : cell.slice(cut);
        time = known.get(clock) ?? this.newClock(cell, clock, known);
      } else if (scale !== undefined) {
        const moment = +cell * scale;
        if (moment >= FIRST_EPOCH && moment < LAST_EPOCH) {
          time = moment % 1 === 0 ? moment : Math.round(moment);
        }
      }
      if (time === undefined) {
        time = this.newStamp(cell, this.count + kept);
        ({prefix, suffix, scale} = this);
        cut = prefix?.length ?? 0;
        known = this.knownClocks();
      }
      if (time === undefined) {
        rejected.push(row);
      } else {
        clocks[kept++] = time;
      }
    }
    this.count += kept;
    return {clocks: clocks.subarray(0, kept), rejected};
  }

  private knownClocks() {
    return this.statesOffset ? this.offsetClocks : this.localClocks;
  }

  private newClock(cell: string, text: string, known: Map<string, number>) {
    // Times with milliseconds seldom repeat, and the engine reads their ISO form faster.
    if (
      this.isoMidnight !== undefined &&
      text.length === 13 &&
      text[12] === 'Z'
    ) {
      const time = Date.parse(cell) - this.isoMidnight;
      return time >= 0 ? time : undefined;
    }
    const clock = parseClock(text);
    return clock?.statesOffset === this.statesOffset
      ? keep(known, text, clock.time)
      : undefined;
  }

  private newStamp(cell: string, row: number): number | undefined {
    const stamp = parseStamp(cell);
    if (!stamp) {
      return undefined;
    }
    const {date, statesOffset} = stamp;
    if (date.text !== this.date?.text || statesOffset !== this.statesOffset) {
      this.runs.firstRows.push(row);
      this.runs.dates.push(date);
      this.runs.statesOffset.push(statesOffset);
    }
    this.date = date;
    this.statesOffset = statesOffset;
    this.prefix = stamp.prefix;
    this.suffix = stamp.suffix;
    this.scale = stamp.scale;
    this.isoMidnight =
      statesOffset && /^\d{4}-\d\d-\d\dT.*Z$/.test(cell) ? date.ymd : undefined;
    return stamp.time;
  }
}
