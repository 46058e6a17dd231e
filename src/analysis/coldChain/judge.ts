import {
  HOLD_INTERVALS,
  holdEnd,
  indexFrom,
  type Point,
  type Series,
} from 'analysis/series';
import {holdingWithin} from 'analysis/thin';
import type {Steps} from 'tools/steps';
import {daysOf} from 'tools/zone';
import type {Period, Tone, Zone} from 'types';
import {inOrder, knownTime, toExcursion, type Excursion} from './excursions';
import type {Ledger} from './ledger';
import {mktApplies, rangeRules, type Term} from './profiles';
import {isOut} from './rules';
import {clip, touching} from './spans';
import {conflictsAmong, figuresOf} from './totals';
import {CLOCK_LEAD, runsAhead} from './wrongClock';

export const VERDICTS = ['alarm', 'incomplete', 'noAlarm', 'noData'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const VERDICT_TONES: Record<Verdict, Tone> = {
  alarm: 'alarm',
  incomplete: 'warning',
  noAlarm: 'good',
  noData: 'muted',
};

export interface Judgement {
  verdict: Verdict;
  /** What was judged: the period asked for, less any of it that is yet to come. */
  period: Period;
  /** The last reading's time, where the period ends now and that reading is fresh. */
  asOf: number | null;
  /** The period ends now, and the log has readings dated well after that. */
  clockIsAhead: boolean;
  /** Where the readings stop, if they stop before the period does. */
  noDataSince: number | null;
  /** The profiles in force. Each after the first is a change within the period. */
  terms: Term[];
  /** Every excursion that touches the period, by start. */
  excursions: Excursion[];
  gaps: Period[];
  /** Rows outside the limits that share their time with a different reading. */
  conflicts: Point[];
  coveredMs: number;
  /** From 0 to 1. */
  coverage: number;
  /** Time known to be below and above the storage range, and both together. */
  belowMs: number;
  aboveMs: number;
  outsideMs: number;
  min: Point | null;
  max: Point | null;
  meanC: number | null;
  /** Also null for food and frozen profiles. */
  mktC: number | null;
}

/** A period that reaches `now` ends there, or with the hold of a fresh last reading. */
function upToNow(series: Series, period: Period, now: number) {
  const {times, intervals} = series;
  if (period.end < now) {
    return {period, asOf: null};
  }
  const last = indexFrom(times, now + CLOCK_LEAD) - 1;
  const fresh =
    last >= 0 && now - times[last] <= HOLD_INTERVALS * intervals[last];
  const end = fresh
    ? Math.max(times[last] + 1, Math.min(now, holdEnd(series, last)))
    : now;
  if (fresh && end <= period.start && period.start <= now) {
    // Nothing has been read since the period began, so the last reading speaks for it.
    return {period: {start: times[last], end}, asOf: times[last]};
  }
  return {
    period: {start: period.start, end: Math.max(period.start, end)},
    asOf: fresh ? times[last] : null,
  };
}

function gapsIn({series, gaps}: Ledger, period: Period): Period[] {
  const last = series.times.length - 1;
  return last < 0
    ? []
    : [
        {start: -Infinity, end: series.times[0]},
        ...touching(gaps, period),
        {start: holdEnd(series, last), end: Infinity},
      ]
        .map(gap => clip(gap, period))
        .filter(({start, end}) => start < end);
}

function conflictsOutside({series}: Ledger, terms: Term[], period: Period) {
  const found = terms.flatMap(term => {
    const limits = [...term.profile.rules, ...rangeRules(term.profile)];
    const {from, to} = holdingWithin(series, clip(term, period));
    return conflictsAmong(series, from, to).filter(({time, value}) => {
      const kept = series.values[indexFrom(series.times, time)];
      return limits.some(rule => isOut(value, rule) || isOut(kept, rule));
    });
  });
  return [...new Set(found)];
}

function judgeExactly(ledger: Ledger, period: Period, now?: number): Judgement {
  const figures = figuresOf(ledger, period);
  const terms = touching(ledger.terms, {
    start: period.start,
    end: Math.max(period.end, period.start + 1),
  });
  const excursions = inOrder(
    ledger.ruleRuns.map((runs, lane) =>
      touching(runs, period).map(run =>
        toExcursion(ledger, run, lane, period, now),
      ),
    ),
  );
  const gaps = gapsIn(ledger, period);
  const lastGap: Period | undefined = gaps[gaps.length - 1];
  const conflicts = conflictsOutside(ledger, terms, period);
  const outside = {low: 0, high: 0};
  for (const runs of ledger.rangeRuns.filter(({length}) => length > 0)) {
    outside[runs[0].rule.side] += knownTime(ledger, runs, period);
  }

  const clockIsAhead =
    now !== undefined && period.end >= now && runsAhead(ledger.series, now);

  let verdict: Verdict = 'noAlarm';
  if (!figures) {
    verdict = 'noData';
  } else if (excursions.some(({alarm}) => alarm)) {
    verdict = 'alarm';
  } else if (
    clockIsAhead ||
    gaps.length > 0 ||
    conflicts.length > 0 ||
    excursions.some(({possibleAlarm}) => possibleAlarm)
  ) {
    verdict = 'incomplete';
  }
  const coveredMs = figures?.coveredMs ?? 0;
  return {
    verdict,
    period,
    asOf: null,
    clockIsAhead,
    noDataSince: figures && lastGap?.end === period.end ? lastGap.start : null,
    terms,
    excursions,
    gaps,
    conflicts,
    coveredMs,
    coverage: figures ? coveredMs / (period.end - period.start) : 0,
    belowMs: outside.low,
    aboveMs: outside.high,
    outsideMs: Math.min(coveredMs, outside.low + outside.high),
    min: figures?.min ?? null,
    max: figures?.max ?? null,
    meanC: figures?.meanC ?? null,
    mktC:
      figures && terms.every(({profile}) => mktApplies(profile))
        ? figures.mktC
        : null,
  };
}

/** The verdict on a period. Give `now` for a device, and leave it out for a file. */
export function judge(ledger: Ledger, asked: Period, now?: number): Judgement {
  const {period, asOf} = upToNow(ledger.series, asked, now ?? Infinity);
  return {...judgeExactly(ledger, period, now), asOf};
}

type DayJudgement = Judgement & {day: Period};

/** A verdict for each local day of a period, up to `now`. */
export function* judgeDays(
  ledger: Ledger,
  asked: Period,
  zone: Zone,
  now?: number,
): Steps<DayJudgement[]> {
  const {period} = upToNow(ledger.series, asked, now ?? Infinity);
  const shown = {start: Math.max(asked.start, period.start), end: period.end};
  const days = shown.start < shown.end ? daysOf(shown, zone) : [];
  const rows: DayJudgement[] = [];
  for (const day of days) {
    rows.push({...judgeExactly(ledger, clip(day, shown), now), day});
    yield rows.length / days.length;
  }
  return rows;
}
