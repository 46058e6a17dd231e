import {
  HOLD_INTERVALS,
  holdEnd,
  indexFrom,
  within,
  type Series,
} from 'analysis/series';
import {inStretches} from 'analysis/seriesOrder';
import type {Steps} from 'tools/steps';
import type {Period} from 'types';

const COPY_ROWS = 4;

/**
 * Every logged row and every live point as one series. Time is covered if
 * either covers it. A live point within a logged row's hold is marked `extra`,
 * and takes over what is left of that hold. At a shared time the log stands.
 */
export function* overlayLive(log: Series, live: Series): Steps<Series> {
  if (live.times.length === 0) {
    return log;
  }
  const most = log.times.length + live.times.length;
  const times = new Float64Array(most);
  const values = new Float64Array(most);
  const intervals = new Float64Array(most);
  const extra = new Uint8Array(most);
  const conflicts = [...log.conflicts, ...live.conflicts];
  let count = 0;
  let extras = 0;
  let row = -1;
  let point = -1;
  let logEnd = -Infinity;
  let liveEnd = -Infinity;
  let nextRow = log.times[0] ?? Infinity;
  let nextPoint = live.times[0];
  yield* inStretches(most, (_from, to) => {
    while (count < to && Math.min(nextRow, nextPoint) < Infinity) {
      if (liveEnd <= nextRow && log.times[row + COPY_ROWS] < nextPoint) {
        // Rows that no live point touches are copied, all but the last.
        const last = indexFrom(log.times, nextPoint) - 1;
        times.set(log.times.subarray(row + 1, last), count);
        values.set(log.values.subarray(row + 1, last), count);
        intervals.set(log.intervals.subarray(row + 1, last), count);
        count += last - row - 1;
        row = last - 1;
        nextRow = log.times[last];
      }
      const time = Math.min(nextRow, nextPoint);
      const isRow = nextRow === time;
      if (isRow) {
        logEnd = holdEnd(log, ++row);
        nextRow = log.times[row + 1] ?? Infinity;
      }
      if (nextPoint === time) {
        liveEnd = holdEnd(live, ++point);
        nextPoint = live.times[point + 1] ?? Infinity;
        if (isRow && live.values[point] !== log.values[row]) {
          conflicts.push({time, value: live.values[point]});
        }
      }
      const isLogged = time < logEnd;
      const since = isLogged ? log.times[row] : time;
      const usual = isLogged ? log.intervals[row] : live.intervals[point];
      const end = Math.max(logEnd, liveEnd);
      const next = Math.min(nextRow, nextPoint);
      const holdsOn = end >= next || next - since <= HOLD_INTERVALS * usual;
      times[count] = time;
      values[count] = isRow ? log.values[row] : live.values[point];
      extra[count] = isLogged && !isRow ? 1 : 0;
      extras += extra[count];
      // The device has logged on since its last synced row, so that row must not reach a later poll.
      const isUnread = isLogged && nextRow === Infinity && end < next;
      intervals[count++] = isUnread
        ? Math.min(end - time, (next - time) / HOLD_INTERVALS - 1e-3)
        : holdsOn
          ? Math.max(usual, Math.ceil((next - time) / HOLD_INTERVALS))
          : end - time;
    }
  });
  return {
    times: times.subarray(0, count),
    values: values.subarray(0, count),
    intervals: intervals.subarray(0, count),
    conflicts: conflicts.sort((a, b) => a.time - b.time),
    ...(extras > 0 && {extra: extra.subarray(0, count)}),
  };
}

/** A period's readings, with the last one before it. */
export function reaching(series: Series, {start, end}: Period): Series {
  const before = series.times[indexFrom(series.times, start) - 1];
  return within(series, {start: before ?? start, end});
}

/**
 * Like `reaching`, and a last reading that holds past the end still does
 * without its successor. That may change the series that was passed in.
 */
export function cutTo(series: Series, period: Period): Series {
  const last = indexFrom(series.times, period.end) - 1;
  if (last >= 0 && holdEnd(series, last) >= period.end) {
    series.intervals[last] = Math.max(
      series.intervals[last],
      period.end - series.times[last],
    );
  }
  return reaching(series, period);
}
