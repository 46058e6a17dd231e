import {asPart, type Steps} from 'tools/steps';
import {daysOf} from 'tools/zone';
import type {Period, Zone} from 'types';
import {evaluate} from '../episodes';
import type {Series} from '../series';
import {clip} from '../spans';
import type {Evaluated} from './excursions';
import {type Figures, figuresOf} from './figures';
import {criteriaOf, type ProfileChange} from './profiles';
import {
  type Circumstances,
  findExactly,
  type Finding,
  findVerdict,
  upToNow,
} from './verdict';

/** An evaluated probe with its readings in °C, at least for the periods that are judged. */
export type ProbeRecord = Evaluated & {series: Series};

export type Judgement = Finding & Figures;

/** Evaluates a whole series against one profile or more. Leave out `now` for a file. */
export function* evaluateProbe(
  series: Series,
  changes: readonly ProfileChange[],
  now?: number,
): Steps<ProbeRecord> {
  const criteria = criteriaOf(changes);
  return {
    ...criteria,
    ...(yield* evaluate(series, criteria.timelines, {now})),
    series,
  };
}

/** The verdict on a period, with its figures. */
export function* judge(
  probe: ProbeRecord,
  period: Period,
  circumstances?: Circumstances,
): Steps<Judgement> {
  const finding = findVerdict(probe, period, circumstances);
  return {...finding, ...(yield* figuresOf(probe.series, finding))};
}

/** The verdict on each local day of a period, up to now. */
export function findDays(
  probe: Evaluated,
  asked: Period,
  zone: Zone,
  circumstances: Circumstances = {},
) {
  const {period} = upToNow(probe, asked, circumstances.now);
  const shown = {start: Math.max(asked.start, period.start), end: period.end};
  return (shown.start < shown.end ? daysOf(shown, zone) : []).map(day => ({
    ...findExactly(probe, clip(day, shown), circumstances),
    day,
  }));
}

/** The same with each day's figures. */
export function* judgeDays(
  probe: ProbeRecord,
  asked: Period,
  zone: Zone,
  circumstances?: Circumstances,
) {
  const days = findDays(probe, asked, zone, circumstances);
  const rows: (Judgement & {day: Period})[] = [];
  for (const day of days) {
    const done = rows.length / days.length;
    rows.push({
      ...day,
      ...(yield* asPart(figuresOf(probe.series, day), done, done)),
    });
    yield done;
  }
  return rows;
}
