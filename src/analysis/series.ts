import {runAtOnce, type Steps} from 'tools/steps';
import type {Period} from 'types';
import {findIntervals} from './seriesIntervals';
import {inStretches, pickRows, timeOrder} from './seriesOrder';

export interface Point {
  time: number;
  value: number;
}

export const pointId = ({time, value}: Point) => `${time} ${value}`;

/** The readings of one quantity, as columns of equal length. */
export interface Series {
  /** Epoch milliseconds, strictly ascending. */
  times: Float64Array;
  /** Never NaN. */
  values: Float64Array;
  /** The logging interval in force at each reading, in milliseconds. */
  intervals: Float64Array;
  /** Rows that share a time with a reading and disagree with it, by time. */
  conflicts: Point[];
  /** 1 for each live point at a time that the log covers too. Absent if there is none. */
  extra?: Uint8Array;
}

/** A reading holds until the next if that comes within this many intervals. */
export const HOLD_INTERVALS = 2.5;

/** Adds rows in order of time to a series that has `count` so far, and gives the new count. */
function addRows(
  {times, values, conflicts}: Omit<Series, 'intervals'>,
  count: number,
  rows: {times: ArrayLike<number>; values: ArrayLike<number>},
  from: number,
  to: number,
): number {
  const {times: rowTimes, values: rowValues} = rows;
  for (let row = from; row < to; row++) {
    const time = rowTimes[row];
    const value = rowValues[row];
    if (count === 0 || time !== times[count - 1]) {
      times[count] = time;
      values[count++] = value;
    } else if (!Number.isNaN(value)) {
      const earlier = values[count - 1];
      if (earlier !== value && !Number.isNaN(earlier)) {
        conflicts.push({time, value: earlier});
      }
      values[count - 1] = value;
    }
  }
  return count;
}

/** Moves readings up over the rows that hold none, and gives how many are kept so far. */
function closeUp(
  {times, values, intervals}: Series,
  kept: number,
  from: number,
  to: number,
): number {
  for (let index = from; index < to; index++) {
    if (!Number.isNaN(values[index])) {
      if (kept < index) {
        times[kept] = times[index];
        values[kept] = values[index];
        intervals[kept] = intervals[index];
      }
      kept++;
    }
  }
  return kept;
}

/**
 * Makes a series of one source's rows, given in file order with NaN for "no
 * reading". Such rows still count towards the logging interval, so a sensor
 * that mostly fails shows gaps and not a slow logger.
 */
export function* seriesOfRows(
  rowTimes: ArrayLike<number>,
  rowValues: ArrayLike<number>,
  interval?: number,
): Steps<Series> {
  const order = yield* timeOrder(rowTimes);
  const rows = {
    times: order ? yield* pickRows(rowTimes, order) : rowTimes,
    values: order ? yield* pickRows(rowValues, order) : rowValues,
  };
  const times = new Float64Array(rowTimes.length);
  const values = new Float64Array(rowTimes.length);
  const conflicts: Point[] = [];
  let count = 0;
  yield* inStretches(times.length, (from, to) => {
    count = addRows({times, values, conflicts}, count, rows, from, to);
  });
  const intervals =
    interval === undefined
      ? yield* findIntervals(times.subarray(0, count))
      : new Float64Array(count).fill(interval);
  let kept = 0;
  yield* inStretches(count, (from, to) => {
    kept = closeUp({times, values, intervals, conflicts}, kept, from, to);
  });
  return {
    times: times.subarray(0, kept),
    values: values.subarray(0, kept),
    intervals: intervals.subarray(0, kept),
    conflicts,
  };
}

/** The same in one go. */
export const toSeries = (...given: Parameters<typeof seriesOfRows>) =>
  runAtOnce(seriesOfRows(...given));

export const NO_READINGS: Series = toSeries([], []);

/** When a reading stops holding. If the next one comes later, a gap lies between. */
export function holdEnd({times, intervals}: Series, index: number): number {
  const time = times[index];
  return index + 1 < times.length &&
    times[index + 1] - time <= HOLD_INTERVALS * intervals[index]
    ? times[index + 1]
    : time + intervals[index];
}

/** The index of the first time at or after `time`; the length if there is none. */
export function indexFrom(times: ArrayLike<number>, time: number): number {
  let low = 0;
  let high = times.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (times[middle] < time) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** The readings taken within a period, sharing the series' memory. */
export function within(series: Series, {start, end}: Period): Series {
  const from = indexFrom(series.times, start);
  const to = indexFrom(series.times, end);
  return {
    times: series.times.subarray(from, to),
    values: series.values.subarray(from, to),
    intervals: series.intervals.subarray(from, to),
    conflicts: series.conflicts.filter(({time}) => time >= start && time < end),
    ...(series.extra && {extra: series.extra.subarray(from, to)}),
  };
}
