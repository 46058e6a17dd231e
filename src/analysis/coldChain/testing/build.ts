import {beyond, type Rule} from 'analysis/episodes';
import {toSeries, type Series} from 'analysis/series';
import {runAtOnce} from 'tools/steps';
import {MINUTE} from 'tools/time';
import {
  evaluateProbe,
  customProfile,
  judge as judgeInSteps,
  joinLogs,
  type Profile,
  type ProfileChange,
} from '..';

export type Row = readonly [minute: number, celsius: number | null];

/** Rows from text such as `0:5 10:9`. */
export const rowsOf = (text: string): Row[] =>
  text.split(' ').map(row => row.split(':').map(Number) as [number, number]);

export const steady = (
  from: number,
  to: number,
  step: number,
  celsius: number,
) =>
  Array.from({length: (to - from) / step}, (_, index): Row => [
    from + index * step,
    celsius,
  ]);

export const seriesOf = (rows: readonly Row[], intervalMin?: number) =>
  toSeries(
    rows.map(([minute]) => minute * MINUTE),
    rows.map(([, celsius]) => celsius ?? NaN),
    intervalMin && intervalMin * MINUTE,
  );

export const minutes = (start: number, end: number) => ({
  start: start * MINUTE,
  end: end * MINUTE,
});

export const above = (
  limit: number,
  delayMin: number,
  mode: Rule['mode'] = 'single',
) => customProfile([{...beyond('high', limit), delayMin, mode}]);

export const recordOf = (
  series: Series,
  profile: Profile,
  ...later: ProfileChange[]
) => runAtOnce(evaluateProbe(series, [{from: 0, profile}, ...later]));

export const judge = (record, period, now = undefined, more = {}) =>
  runAtOnce(judgeInSteps(record, period, {now, ...more}));

/** Judges rows as a whole log file. */
export function judgeRows(
  rows: readonly Row[],
  profile: Profile,
  intervalMin?: number,
) {
  const times = Float64Array.from(rows, ([minute]) => minute * MINUTE);
  const values = Float64Array.from(rows, ([, celsius]) => celsius ?? NaN);
  const {series, period} = joinLogs(
    [{times, values, unit: '°C'}],
    intervalMin && intervalMin * MINUTE,
  );
  return judge(recordOf(series, profile), period);
}
