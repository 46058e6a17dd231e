import {holdEnd, indexFrom, within, type Series} from 'analysis/series';
import type {Steps} from 'tools/steps';
import type {Period} from 'types';
import {mergePieces} from './merge';
import {slice, STEP_READINGS} from './pieces';

type ReachesLimit = (time: number, value: number) => boolean;

function inPieces(series: Series): Series[] {
  return Array.from(
    {length: Math.ceil(series.times.length / STEP_READINGS)},
    (_, index) =>
      slice(series, index * STEP_READINGS, (index + 1) * STEP_READINGS),
  );
}

/**
 * The log, with live points where it has nothing. Within a logged reading's
 * hold, a live point stays only if it reaches a limit, or is the first to show
 * the way back to a log that is within its limits. It then takes over the hold.
 */
export function* overlayLive(
  log: Series,
  live: Series,
  reachesLimit: ReachesLimit,
): Steps<Series> {
  const most = live.times.length;
  const times = new Float64Array(most);
  const values = new Float64Array(most);
  const intervals = new Float64Array(most);
  const conflicts = live.conflicts.filter(({time, value}) =>
    reachesLimit(time, value),
  );
  let count = 0;
  let held = indexFrom(log.times, live.times[0]) - 1;
  let brokenHold: number | undefined;
  for (let index = 0; index < most; index++) {
    const time = live.times[index];
    const value = live.values[index];
    if (log.times[held + 1] <= time) {
      held = indexFrom(log.times, time + 0.5) - 1;
    }
    const left = held < 0 ? 0 : holdEnd(log, held) - time;
    let keeps = left <= 0;
    if (!keeps && reachesLimit(time, value)) {
      keeps = time !== log.times[held];
      brokenHold = keeps ? held : undefined;
      if (!keeps && value !== log.values[held]) {
        conflicts.push({time, value});
      }
    } else if (!keeps && brokenHold === held) {
      keeps = !reachesLimit(log.times[held], log.values[held]);
      brokenHold = undefined;
    }
    if (keeps) {
      times[count] = time;
      values[count] = value;
      intervals[count++] = Math.max(live.intervals[index], left);
    }
    if (index % 1024 === 0) {
      yield index / most;
    }
  }
  const kept: Series = {
    times: times.subarray(0, count),
    values: values.subarray(0, count),
    intervals: intervals.subarray(0, count),
    conflicts: [],
  };
  const merged =
    count === 0
      ? log
      : yield* mergePieces([
          ...inPieces(kept),
          ...inPieces({...log, conflicts: []}),
        ]);
  return {
    ...merged,
    conflicts: [...log.conflicts, ...conflicts].sort((a, b) => a.time - b.time),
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
