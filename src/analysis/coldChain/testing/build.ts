import {toSeries, type Series} from 'analysis/series';
import {runAtOnce} from 'tools/steps';
import {MINUTE} from 'tools/time';
import {
  anyReadingBeyond,
  buildLedger,
  customProfile,
  judge,
  logInCelsius,
  type Profile,
  type ProfileChange,
  type Rule,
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
  limitC: number,
  delayMin: number,
  mode: Rule['mode'] = 'single',
) => customProfile([{...anyReadingBeyond('high', limitC), delayMin, mode}]);

export const ledgerOf = (
  series: Series,
  profile: Profile,
  ...later: ProfileChange[]
) => runAtOnce(buildLedger(series, [{from: 0, profile}, ...later]));

/** Judges rows as a whole log file. */
export function judgeRows(
  rows: readonly Row[],
  profile: Profile,
  intervalMin?: number,
) {
  const times = Float64Array.from(rows, ([minute]) => minute * MINUTE);
  const values = Float64Array.from(rows, ([, celsius]) => celsius ?? NaN);
  const {series, period} = logInCelsius(
    {times, values},
    '°C',
    intervalMin && intervalMin * MINUTE,
  )!;
  return judge(ledgerOf(series, profile), period);
}
