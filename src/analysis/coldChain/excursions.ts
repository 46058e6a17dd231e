import {holdEnd, indexFrom, type Point} from 'analysis/series';
import type {Period} from 'types';
import type {Ledger} from './ledger';
import {delayOf, looksLikeProbeFault, type Rule} from './rules';

import {timeWithin, touching} from './spans';
import type {Run} from './timekeeper';

/** Always whole: one that crosses the edge of a period is not cut or timed anew. */
export interface Excursion extends Period {
  /** Which rule, followed through changes of profile. With one profile, its index. */
  lane: number;
  rule: Rule;
  /** The time known to be out, and the time of the gaps inside. */
  durationMs: number;
  unknownMs: number;
  peak: Point;
  /** When its last reading was taken. */
  lastAt: number;
  /** `endOfData` is still open: no reading since has been inside the limit. */
  endedBy: Run['endedBy'];
  alarm: boolean;
  alarmAt: number | null;
  /** No alarm, but one if the gaps inside it or next to it were out too. */
  possibleAlarm: boolean;
  /** The peak is one wild reading, as from a faulty probe. */
  suspect: boolean;
}

/** The time that no reading covers just before and just after an excursion. */
function unknownAround({series, gaps}: Ledger, run: Run, period: Period) {
  const {times} = series;
  const before =
    run.start === times[0] ? Math.max(0, run.start - period.start) : 0;
  const after =
    run.endedBy === 'endOfData' && run.end === holdEnd(series, times.length - 1)
      ? Math.max(0, period.end - run.end)
      : 0;
  return (
    gaps.length === 0
      ? []
      : touching(gaps, {start: run.start - 1, end: run.end + 1})
  ).reduce(
    (sum, gap) =>
      gap.end === run.start || gap.start === run.end
        ? sum + gap.end - gap.start
        : sum,
    before + after,
  );
}

function standsAlone({series}: Ledger, peak: Point): boolean {
  const index = indexFrom(series.times, peak.time);
  const neighbours = [index - 1, index + 1]
    .filter(other => other >= 0 && other < series.values.length)
    .map(other => series.values[other]);
  return (
    neighbours.length > 0 &&
    neighbours.every(other => looksLikeProbeFault(peak.value, other))
  );
}

/** The last reading holds only up to `now`: an alarm is not raised ahead of time. */
export function toExcursion(
  ledger: Ledger,
  run: Run,
  lane: number,
  period: Period,
  now = Infinity,
): Excursion {
  const {start, rule, peak, lastAt, endedBy} = run;
  const end =
    endedBy === 'endOfData'
      ? Math.min(run.end, Math.max(now, lastAt + 1, start + 1))
      : run.end;
  const alarmAt =
    run.alarmAt !== null && run.alarmAt <= end ? run.alarmAt : null;
  const unknownMs = run.end - start - run.durationMs;
  const toCome = run.end - end;
  return {
    start,
    end,
    lane,
    rule,
    durationMs: run.durationMs - toCome,
    unknownMs,
    peak,
    lastAt,
    endedBy,
    alarm: alarmAt !== null,
    alarmAt,
    possibleAlarm:
      alarmAt === null &&
      run.timerMs - toCome + unknownMs + unknownAround(ledger, run, period) >=
        delayOf(rule),
    suspect:
      looksLikeProbeFault(peak.value, rule.limitC) && standsAlone(ledger, peak),
  };
}

/** Joins each lane's excursions into one list, by start. Sorting is slow on Hermes. */
export function inOrder(lanes: Excursion[][]): Excursion[] {
  const [first = [], ...others] = lanes.filter(({length}) => length > 0);
  return others.length === 0
    ? first
    : first
        .concat(...others)
        .sort((a, b) => a.start - b.start || a.lane - b.lane);
}

/** The time within a period that is known to be in one of the runs. */
export const knownTime = ({gaps}: Ledger, runs: Run[], period: Period) =>
  touching(runs, period).reduce((sum, run) => {
    const start = run.start > period.start ? run.start : period.start;
    const end = run.end < period.end ? run.end : period.end;
    const hasGaps = run.durationMs < run.end - run.start;
    return sum + end - start - (hasGaps ? timeWithin(gaps, {start, end}) : 0);
  }, 0);
