import type {Period, Tone} from 'types';
import {
  type Episode,
  isOut,
  type Standstill,
  stuckStretches,
} from '../episodes';
import {HOLD_INTERVALS} from '../series';
import {clip, timeWithin, touching} from '../spans';
import {type Evaluated, type Excursion, excursionsIn} from './excursions';
import {longestSpacing, type ProfilePeriod, rangeRules} from './profiles';
import {acceptsStandstill, type Review} from './reviews';
import {spansClockReset} from './wrongClock';

/** Worst first. */
export const VERDICTS = ['alarm', 'incomplete', 'noData', 'noAlarm'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const VERDICT_TONES: Record<Verdict, Tone> = {
  alarm: 'alarm',
  incomplete: 'warning',
  noAlarm: 'good',
  noData: 'muted',
};

/** The verdict on a device, from those on its probes. */
export function worstVerdict(verdicts: readonly Verdict[]): Verdict {
  const [first = 'noData'] = verdicts;
  if (verdicts.every(verdict => verdict === first)) {
    return first;
  }
  return verdicts.includes('alarm') ? 'alarm' : 'incomplete';
}

/** Why a period cannot be vouched for. The readings themselves show the first five. */
export const DOUBTS = [
  'gap',
  'sparse',
  'stuck',
  'clock',
  'conflict',
  'zoneUnknown',
  'logUnread',
  'settingLost',
  'otherProbe',
] as const;
export type Doubt = (typeof DOUBTS)[number];

/** What is known of a device. A lone file has none of it. */
export interface Circumstances {
  /** On the device's clock. */
  now?: number;
  /** Those of this probe. */
  reviews?: readonly Review[];
  doubts?: readonly Doubt[];
  /** Doubts that hold only for a time, as while an earlier logger was in use. */
  passing?: readonly (Period & {doubts: readonly Doubt[]})[];
}

/** The verdict on a period, and what it rests on. */
export interface Finding {
  verdict: Verdict;
  doubts: Doubt[];
  /** What was judged: the period asked for, less any of it that is yet to come. */
  period: Period;
  /** The last reading's time, where the period ends now and that reading is fresh. */
  asOf: number | null;
  /** Where the readings stop, if they stop before the period does. */
  noDataSince: number | null;
  /** Each after the first is a change within the period. */
  profiles: ProfilePeriod[];
  /** Every excursion that touches the period, by start. */
  excursions: Excursion[];
  gaps: Period[];
  /** Time logged too seldom for its profile. */
  sparse: Evaluated['evidence']['sparse'];
  /** Stretches of one value that no review has accepted, and those that one has. */
  stuck: Standstill[];
  accepted: Standstill[];
  /** Rows that share their time with a different reading, one of the two outside the limits. */
  conflicts: Evaluated['evidence']['conflicts'];
  coveredMs: number;
  /** From 0 to 1. */
  coverage: number;
  /** Time known to be below and above the storage range, and both together. */
  belowMs: number;
  aboveMs: number;
  outsideMs: number;
}

/** When the latest reading stops speaking for the present. */
export const freshUntil = ({latest}: Evaluated) =>
  latest ? latest.time + HOLD_INTERVALS * latest.interval : -Infinity;

/** A period that reaches `now` ends there, or with the hold of a fresh last reading. */
export function upToNow(probe: Evaluated, period: Period, now = Infinity) {
  const {latest} = probe;
  if (period.end < now) {
    return {period, asOf: null};
  }
  if (!latest || now > freshUntil(probe)) {
    return {
      period: {start: period.start, end: Math.max(period.start, now)},
      asOf: null,
    };
  }
  const end = Math.max(
    latest.time + 1,
    Math.min(now, latest.time + latest.interval),
  );
  // Where nothing has been read since the period began, the last reading speaks for it.
  const start =
    end <= period.start && period.start <= now ? latest.time : period.start;
  return {period: {start, end: Math.max(start, end)}, asOf: latest.time};
}

function gapsIn({evidence: {span, gaps}}: Evaluated, period: Period): Period[] {
  return span
    ? [
        {start: -Infinity, end: span.start},
        ...touching(gaps, period),
        {start: span.end, end: Infinity},
      ]
        .map(gap => clip(gap, period))
        .filter(({start, end}) => start < end)
    : [];
}

const knownTime = (
  {evidence}: Evaluated,
  episodes: Episode[],
  period: Period,
) =>
  touching(episodes, period)
    .map(episode => clip(episode, period))
    .reduce(
      (sum, part) =>
        sum + part.end - part.start - timeWithin(evidence.gaps, part),
      0,
    );

/** The verdict on exactly this period. */
export function findExactly(
  probe: Evaluated,
  period: Period,
  {now, reviews = [], doubts: always = [], passing = []}: Circumstances,
): Finding {
  const given = [
    ...always,
    ...passing.flatMap(({start, end, doubts}) =>
      start < period.end && end > period.start ? doubts : [],
    ),
  ];
  const {evidence} = probe;
  const profiles = touching(probe.profiles, {
    start: period.start,
    end: Math.max(period.end, period.start + 1),
  });
  const excursions = excursionsIn(probe, period);
  const gaps = gapsIn(probe, period);
  const length = period.end - period.start;
  const coveredMs = evidence.span ? length - timeWithin(gaps, period) : 0;

  const sparse = profiles.flatMap(during =>
    touching(evidence.sparse, clip(during, period)).filter(
      ({spacingMs}) => spacingMs > longestSpacing(during.profile),
    ),
  );
  const standstills = stuckStretches(evidence).filter(
    ({start, end}) => start < period.end && end >= period.start,
  );
  const stuck = standstills.filter(
    stretch =>
      !acceptsStandstill(reviews, {
        ...stretch,
        end: Math.min(stretch.end, period.end),
      }),
  );
  const conflicts = profiles.flatMap(during => {
    const {start, end} = clip(during, period);
    const rules = [...during.profile.rules, ...rangeRules(during.profile)];
    return evidence.conflicts.filter(
      ({time, value, stands}) =>
        time >= start &&
        time < end &&
        rules.some(rule => isOut(value, rule) || isOut(stands, rule)),
    );
  });
  const shown: Partial<Record<Doubt, boolean>> = {
    gap: gaps.length > 0 || excursions.some(({possibleAlarm}) => possibleAlarm),
    sparse: sparse.length > 0,
    stuck: stuck.length > 0,
    clock:
      spansClockReset(period) ||
      (probe.runsAhead && period.end >= (now ?? Infinity)),
    conflict: conflicts.length > 0,
  };
  const doubts = DOUBTS.filter(doubt => shown[doubt] || given.includes(doubt));

  const outside = {low: 0, high: 0};
  for (const episodes of probe.episodes
    .slice(probe.alarmRules)
    .filter(({length: count}) => count > 0)) {
    outside[episodes[0].rule.side] += knownTime(probe, episodes, period);
  }

  let verdict: Verdict = doubts.length > 0 ? 'incomplete' : 'noAlarm';
  if (coveredMs === 0) {
    verdict = 'noData';
  } else if (excursions.some(({alarm}) => alarm)) {
    verdict = 'alarm';
  }
  const lastGap = gaps[gaps.length - 1] as Period | undefined;
  return {
    verdict,
    doubts,
    period,
    asOf: null,
    noDataSince:
      coveredMs > 0 && lastGap?.end === period.end ? lastGap.start : null,
    profiles,
    excursions,
    gaps,
    sparse,
    stuck,
    accepted: standstills.filter(stretch => !stuck.includes(stretch)),
    conflicts,
    coveredMs,
    coverage: coveredMs > 0 ? coveredMs / length : 0,
    belowMs: outside.low,
    aboveMs: outside.high,
    outsideMs: Math.min(coveredMs, outside.low + outside.high),
  };
}

/** The verdict on a period, up to now. It reads no series, so it is quick for any period. */
export function findVerdict(
  probe: Evaluated,
  asked: Period,
  circumstances: Circumstances = {},
): Finding {
  const {period, asOf} = upToNow(probe, asked, circumstances.now);
  return {...findExactly(probe, period, circumstances), asOf};
}
