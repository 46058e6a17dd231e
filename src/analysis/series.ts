import {MINUTE} from 'tools/time';
import type {Period} from 'types';

export interface Point {
  time: number;
  value: number;
}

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
}

/** A reading holds until the next if that comes within this many intervals. */
export const HOLD_INTERVALS = 2.5;

const STEADY_SPACINGS = 5;
const STEADY_RATIO = 1.1;
const LONE_READING_INTERVAL = MINUTE;

function medianSpacing(times: Float64Array): number {
  const counts = new Map<number, number>();
  for (let from = 1, to = 1; from < times.length; from = to) {
    const spacing = times[from] - times[from - 1];
    while (to < times.length && times[to] - times[to - 1] === spacing) {
      to++;
    }
    counts.set(spacing, (counts.get(spacing) ?? 0) + to - from);
  }
  let below = 0;
  // Of two middle spacings the shorter is taken, which never hides a gap.
  for (const spacing of Float64Array.from(counts.keys()).sort()) {
    below += counts.get(spacing) ?? 0;
    if (below * 2 >= times.length - 1) {
      return spacing;
    }
  }
  return LONE_READING_INTERVAL;
}

/** A steady run of spacings sets its rows' interval; elsewhere the median does. */
function findIntervals(times: Float64Array): Float64Array {
  const count = times.length;
  const intervals = new Float64Array(count).fill(medianSpacing(times));
  let first = 0;
  while (first < count - 1) {
    let shortest = times[first + 1] - times[first];
    let longest = shortest;
    let last = first + 1;
    for (; last < count - 1; last++) {
      const spacing = times[last + 1] - times[last];
      if (spacing > longest) {
        if (spacing > shortest * STEADY_RATIO) {
          break;
        }
        longest = spacing;
      } else if (spacing < shortest) {
        if (longest > spacing * STEADY_RATIO) {
          break;
        }
        shortest = spacing;
      }
    }
    if (last - first >= STEADY_SPACINGS) {
      const interval = (times[last] - times[first]) / (last - first);
      intervals.fill(Math.round(interval), first, last + 1);
      first = last;
    } else {
      first++;
    }
  }
  return intervals;
}

/** Row numbers by time, keeping file order among equal times; none if already so. */
function timeOrder(times: ArrayLike<number>): number[] | undefined {
  for (let row = 1; row < times.length; row++) {
    if (times[row] < times[row - 1]) {
      return Array.from({length: times.length}, (_, index) => index).sort(
        (a, b) => times[a] - times[b] || a - b,
      );
    }
  }
  return undefined;
}

/**
 * Makes a series of one source's rows, given in file order with NaN for "no
 * reading". Such rows still count towards the logging interval, so a sensor
 * that mostly fails shows gaps and not a slow logger.
 */
export function toSeries(
  rowTimes: ArrayLike<number>,
  rowValues: ArrayLike<number>,
  interval?: number,
): Series {
  const order = timeOrder(rowTimes);
  const times = new Float64Array(rowTimes.length);
  const values = new Float64Array(rowTimes.length);
  const conflicts: Point[] = [];
  let count = 0;
  for (let index = 0; index < rowTimes.length; index++) {
    const row = order ? order[index] : index;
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

  const intervals =
    interval === undefined
      ? findIntervals(times.subarray(0, count))
      : new Float64Array(count).fill(interval);
  let kept = 0;
  for (let index = 0; index < count; index++) {
    if (!Number.isNaN(values[index])) {
      times[kept] = times[index];
      values[kept] = values[index];
      intervals[kept++] = intervals[index];
    }
  }
  return {
    times: times.subarray(0, kept),
    values: values.subarray(0, kept),
    intervals: intervals.subarray(0, kept),
    conflicts,
  };
}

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
  };
}
