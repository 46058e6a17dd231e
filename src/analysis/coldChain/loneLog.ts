import {HOLD_INTERVALS, toSeries, type Series} from 'analysis/series';
import {converter} from 'analysis/units';
import type {Period} from 'types';

/**
 * The period that a log covers, given the times of all its rows. Rows with no
 * reading at either end are a gap, bar the one missed row that is always allowed.
 */
export function periodOfLog(series: Series, rowTimes: Float64Array): Period {
  const first = rowTimes.reduce((a, b) => (b < a ? b : a), rowTimes[0] ?? 0);
  const final = rowTimes.reduce((a, b) => (b > a ? b : a), first);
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

/**
 * A log's column made ready to be judged, or undefined if `unit` is not one of
 * temperature. The rows are in file order, with NaN for "no reading".
 */
export function logInCelsius(
  rows: {times: Float64Array; values: Float64Array},
  unit: string,
  interval?: number,
) {
  const convert = converter(unit, '°C');
  if (!convert) {
    return undefined;
  }
  const values = unit === '°C' ? rows.values : rows.values.map(convert);
  const series = toSeries(rows.times, values, interval);
  return {
    series,
    period: periodOfLog(series, rows.times),
    unreadable: values.reduce(
      (count, value) => count + Number(Number.isNaN(value)),
      0,
    ),
  };
}
