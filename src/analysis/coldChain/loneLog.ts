import {seriesOfColumn, STEP_READINGS} from 'analysis/history/pieces';
import {HOLD_INTERVALS, toSeries, type Series} from 'analysis/series';
import {converter} from 'analysis/units';
import {runAtOnce, type Steps} from 'tools/steps';
import type {Period} from 'types';

/**
 * The period that a log covers, given its earliest and latest row. Rows with no
 * reading at either end are a gap, bar the one missed row that is always allowed.
 */
function periodOfLog(series: Series, first: number, final: number): Period {
  const {times, intervals} = series;
  const last = times.length - 1;
  if (last < 0) {
    return {start: first, end: final + 1};
  }
  const oneMissedRow = HOLD_INTERVALS - 1;
  return {
    start: times[0] - first > oneMissedRow * intervals[0] ? first : times[0],
    end:
      (final - times[last] > oneMissedRow * intervals[last]
        ? final
        : times[last]) + intervals[last],
  };
}

/** How many rows the spacing of the readings leaves room for. */
function* missedRows({times, intervals}: Series): Steps<number> {
  let missed = 0;
  for (let index = 1; index < times.length; index++) {
    const steps = (times[index] - times[index - 1]) / intervals[index - 1];
    missed += Math.max(0, Math.round(steps) - 1);
    if (index % STEP_READINGS === 0) {
      yield 1;
    }
  }
  return missed;
}

interface Rows {
  times: Float64Array;
  values: Float64Array;
  /** How many more had no valid time. */
  skipped?: number;
}

/**
 * A log's column made ready to be judged, or undefined if `unit` is not one of
 * temperature. The rows are in file order, with NaN for "no reading".
 */
export function* readyLog(
  {times, values: own, skipped = 0}: Rows,
  unit: string,
  interval?: number,
) {
  const convert = converter(unit, '°C');
  if (!convert) {
    return undefined;
  }
  const values = unit === '°C' ? own : new Float64Array(own.length);
  const found = {first: times[0] ?? 0, final: times[0] ?? 0, unreadable: 0};
  const pass = (from: number, to: number) => {
    for (let row = from; row < to; row++) {
      found.first = Math.min(found.first, times[row]);
      found.final = Math.max(found.final, times[row]);
      found.unreadable += Number(Number.isNaN(own[row]));
      if (values !== own) {
        values[row] = convert(own[row]);
      }
    }
  };
  for (let from = 0; from < times.length; from += STEP_READINGS) {
    pass(from, Math.min(times.length, from + STEP_READINGS));
    yield 0;
  }
  const series =
    interval === undefined
      ? yield* seriesOfColumn({times}, {values})
      : toSeries(times, values, interval);
  const {first, final, unreadable} = found;
  const period = periodOfLog(series, first, final);
  // Rows that fit nowhere between the others, as after a clock reset, are time unjudged.
  const unplaced =
    skipped > 1
      ? skipped - Math.max(0, (yield* missedRows(series)) - unreadable)
      : 0;
  if (unplaced > 1) {
    period.end += unplaced * (series.intervals[series.times.length - 1] ?? 0);
  }
  return {series, period, unreadable};
}

/** The same in one go. */
export const logInCelsius = (...given: Parameters<typeof readyLog>) =>
  runAtOnce(readyLog(...given));
