import type {Log, LogColumn} from 'analysis/logs/types';
import {indexFrom, toSeries, within, type Series} from 'analysis/series';
import type {Steps} from 'tools/steps';

/** So many readings are worked through between two pauses. */
export const STEP_READINGS = 8192;
const WINDOW_ROWS = 8 * STEP_READINGS;
/** Rows around a window, so that a steady interval is seen across its edges. */
const MARGIN_ROWS = 64;

/** Readings `from` up to `to`, by index, sharing the series' memory. */
export const slice = (series: Series, from: number, to: number) =>
  within(series, {
    start: series.times[from] ?? Infinity,
    end: series.times[to] ?? Infinity,
  });

/** One series of pieces that follow each other in time. It has its own memory. */
export function* concat(pieces: Series[]): Steps<Series> {
  const count = pieces.reduce((sum, {times}) => sum + times.length, 0);
  const whole: Series = {
    times: new Float64Array(count),
    values: new Float64Array(count),
    intervals: new Float64Array(count),
    conflicts: pieces.flatMap(({conflicts}) => conflicts),
  };
  let done = 0;
  for (const {times, values, intervals} of pieces) {
    whole.times.set(times, done);
    whole.values.set(values, done);
    whole.intervals.set(intervals, done);
    done += times.length;
    yield done / count;
  }
  return whole;
}

function* isAscending(times: Float64Array): Steps<boolean> {
  for (let row = 1; row < times.length; row++) {
    if (times[row] < times[row - 1]) {
      return false;
    }
    if (row % WINDOW_ROWS === 0) {
      yield 0;
    }
  }
  return true;
}

/** Row numbers by time, in file order among equals. `Array.sort` cannot pause. */
function* rowOrder(times: Float64Array): Steps<Uint32Array> {
  const count = times.length;
  let order = new Uint32Array(count);
  let spare = new Uint32Array(count);
  let edges = [0];
  for (let from = 0, to = 1; from < count; from = to++) {
    const falls = times[to] < times[from];
    for (; to < count && times[to] < times[to - 1] === falls; to++) {
      if (to % WINDOW_ROWS === 0) {
        yield 0;
      }
    }
    for (let row = from; row < to; row++) {
      order[row] = falls ? from + to - 1 - row : row;
      if (row % WINDOW_ROWS === 0) {
        yield 0;
      }
    }
    edges.push(to);
  }
  while (edges.length > 2) {
    for (let run = 0; run < edges.length - 1; run += 2) {
      const middle = edges[run + 1];
      const end = edges[run + 2] ?? middle;
      let left = edges[run];
      let right = middle;
      for (let place = left; place < end; place++) {
        const takesLeft =
          right === end ||
          (left < middle && times[order[left]] <= times[order[right]]);
        spare[place] = order[takesLeft ? left++ : right++];
        if (place % STEP_READINGS === 0) {
          yield 0;
        }
      }
    }
    edges = edges.filter((edge, index) => index % 2 === 0 || edge === count);
    [order, spare] = [spare, order];
  }
  return order;
}

function* pick(rows: Float64Array, order: Uint32Array): Steps<Float64Array> {
  const picked = new Float64Array(order.length);
  for (let row = 0; row < order.length; row++) {
    picked[row] = rows[order[row]];
    if (row % WINDOW_ROWS === 0) {
      yield 0;
    }
  }
  return picked;
}

/**
 * `toSeries` for a log's column, in steps. In a log longer than a window, rows
 * outside any steady run take the median spacing of their own window.
 */
export function* seriesOfColumn(
  log: Pick<Log, 'times'>,
  column: Pick<LogColumn, 'values' | 'ownRows'>,
): Steps<Series> {
  let {times} = log;
  let {values} = column;
  if (column.ownRows) {
    times = yield* pick(times, column.ownRows);
    values = yield* pick(values, column.ownRows);
  }
  if (!(yield* isAscending(times))) {
    const order = yield* rowOrder(times);
    times = yield* pick(times, order);
    values = yield* pick(values, order);
  }
  const size = Math.ceil(times.length / Math.ceil(times.length / WINDOW_ROWS));
  const pieces: Series[] = [];
  for (let row = 0; row < times.length; row += size) {
    const period = {start: times[row], end: times[row + size] ?? Infinity};
    const from = Math.max(0, indexFrom(times, period.start) - MARGIN_ROWS);
    const to = row + size + MARGIN_ROWS;
    pieces.push(
      within(
        toSeries(times.subarray(from, to), values.subarray(from, to)),
        period,
      ),
    );
    yield row / times.length;
  }
  return yield* concat(pieces);
}
