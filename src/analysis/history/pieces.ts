import type {Log, LogColumn} from 'analysis/logs/types';
import {seriesOfRows, within, type Series} from 'analysis/series';
import {pickRows} from 'analysis/seriesOrder';
import type {Steps} from 'tools/steps';

/** So many readings are worked through between two pauses. */
export const STEP_READINGS = 8192;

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
  for (const {times, values, intervals, extra} of pieces) {
    if (extra) {
      (whole.extra ??= new Uint8Array(count)).set(extra, done);
    }
    whole.times.set(times, done);
    whole.values.set(values, done);
    whole.intervals.set(intervals, done);
    done += times.length;
    yield done / count;
  }
  return whole;
}

/** The series of one column of a log. */
export function* seriesOfColumn(
  {times}: Pick<Log, 'times'>,
  {values, ownRows}: Pick<LogColumn, 'values' | 'ownRows'>,
): Steps<Series> {
  return yield* ownRows
    ? seriesOfRows(
        yield* pickRows(times, ownRows),
        yield* pickRows(values, ownRows),
      )
    : seriesOfRows(times, values);
}
