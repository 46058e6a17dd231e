/** What a series leaves unknown or doubtful, whatever its limits. */
import type {Steps} from 'tools/steps';
import {DAY, MINUTE} from 'tools/time';
import type {Period} from 'types';
import {
  HOLD_INTERVALS,
  holdEnd,
  indexFrom,
  type Point,
  type Series,
} from '../series';
import {inStretches} from '../seriesOrder';
import type {Range} from './findEpisodes';

/** No profile asks for readings closer than this. */
export const CLOSEST_SPACING = 30 * MINUTE;
const STUCK_AFTER = DAY;
/** A day of rows three hours apart. Fewer can be equal by chance. */
const STUCK_READINGS = 9;
/** A probe that reads in steps this large may rightly stand still for days. Larger ones are events. */
const COARSE_STEP = {least: 0.4 - 1e-6, most: 1.2};

/** A stretch of readings with one exact value. It ends at the last of them. */
export interface Standstill extends Period {
  value: number;
  readings: number;
  heldMs: number;
}

export interface Evidence {
  /** From the first reading to the end of the last one's hold; null with no readings. */
  span: Period | null;
  /** Between readings only. */
  gaps: Period[];
  /** Stretches with readings further apart than `CLOSEST_SPACING`. */
  sparse: (Period & {spacingMs: number})[];
  /** Rows that disagree with the reading that stands at their time. */
  conflicts: (Point & {stands: number})[];
  /** Those that lasted long enough to doubt, and the one that the readings end in. */
  standstills: Standstill[];
  current: Standstill | null;
  /** How often the value moved by a fine step, and by a coarse one. */
  fineSteps: number;
  coarseSteps: number;
}

export const NO_EVIDENCE: Evidence = {
  span: null,
  gaps: [],
  sparse: [],
  conflicts: [],
  standstills: [],
  current: null,
  fineSteps: 0,
  coarseSteps: 0,
};

const isLong = ({heldMs, readings}: Standstill) =>
  heldMs >= STUCK_AFTER && readings >= STUCK_READINGS;

/** Where a temperature probe may have been stuck. The last may still go on. */
export function stuckStretches({
  standstills,
  current,
  fineSteps,
  coarseSteps,
}: Evidence) {
  if (coarseSteps >= 2 && fineSteps <= coarseSteps / 10) {
    return [];
  }
  return current && isLong(current) ? [...standstills, current] : standstills;
}

function noteHolds(
  {gaps, sparse}: Evidence,
  series: Series,
  from: number,
  to: number,
) {
  const {times, intervals} = series;
  const closest = CLOSEST_SPACING;
  for (let index = from; index < to; index++) {
    const interval = intervals[index];
    const start = times[index];
    const next = times[index + 1];
    if (next - start <= interval && interval <= closest) {
      continue;
    }
    const end = holdEnd(series, index);
    if (end < next) {
      gaps.push({start: end, end: next});
    }
    // Rounded, so that a logger's jitter neither splits a stretch nor crosses a limit.
    const spacingMs =
      Math.round(Math.min(interval, end - start) / MINUTE) * MINUTE;
    const before = sparse[sparse.length - 1];
    if (before?.end === start && before.spacingMs === spacingMs) {
      sparse[sparse.length - 1] = {...before, end};
    } else if (spacingMs > CLOSEST_SPACING) {
      sparse.push({start, end, spacingMs});
    }
  }
}

/** Live points that the log covers are passed over, since the two may round differently. */
function noteStandstills(
  evidence: Evidence,
  {times, values, intervals, extra}: Series,
  from: number,
  to: number,
) {
  let {start, end, value, readings, heldMs} = evidence.current ?? {
    start: 0,
    end: 0,
    value: NaN,
    readings: 0,
    heldMs: 0,
  };
  let {fineSteps, coarseSteps} = evidence;
  const {least, most} = COARSE_STEP;
  const reach = HOLD_INTERVALS;
  for (let index = from; index < to; index++) {
    if (extra?.[index]) {
      continue;
    }
    const time = times[index];
    const next = values[index];
    if (next === value) {
      const longest = reach * intervals[index];
      heldMs += time - end < longest ? time - end : longest;
      readings++;
    } else {
      if (heldMs >= STUCK_AFTER && readings >= STUCK_READINGS) {
        evidence.standstills.push({start, end, value, readings, heldMs});
      }
      const step = next > value ? next - value : value - next;
      if (step < least) {
        fineSteps++;
      } else if (step <= most) {
        coarseSteps++;
      }
      start = time;
      value = next;
      readings = 1;
      heldMs = 0;
    }
    end = time;
  }
  const current = readings > 0 ? {start, end, value, readings, heldMs} : null;
  Object.assign(evidence, {current, fineSteps, coarseSteps});
}

/** The evidence found `before`, continued through a range of readings. */
export function* findEvidence(
  series: Series,
  before: Evidence,
  {from, to}: Range,
): Steps<Evidence> {
  if (from >= to) {
    return before;
  }
  const {times, values} = series;
  const evidence: Evidence = {
    ...before,
    span: {
      start: before.span?.start ?? times[from],
      end: holdEnd(series, to - 1),
    },
    gaps: [...before.gaps],
    sparse: [...before.sparse],
    standstills: [...before.standstills],
    conflicts: before.conflicts.concat(
      series.conflicts
        .filter(({time}) => time >= times[from] && time <= times[to - 1])
        .map(row => ({...row, stands: values[indexFrom(times, row.time)]})),
    ),
  };
  yield* inStretches(to - from, (first, last) => {
    noteHolds(evidence, series, from + first, from + last);
    noteStandstills(evidence, series, from + first, from + last);
  });
  return evidence;
}
