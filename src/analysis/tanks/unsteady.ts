import {indexFrom} from 'analysis/series';
import {DAY} from 'tools/time';
import type {Period} from 'types';
import {overlap} from './numbers';
import {STANDS_FOR, type Trace, type TracePoint, WILD} from './trace';
import {WEEK} from './noise';

const WILD_SHARE = 0.05;
/** A few spikes among a few readings do not make a faulty sensor. */
const FEWEST_WILD = 4;
const ECHO_SHARE = 0.3;
const MARGIN = DAY;

/** The indexes, from and up to, of the times in the week that ends at `end`. */
const inWeek = (times: ArrayLike<number>, end: number) =>
  [indexFrom(times, end - WEEK + 1), indexFrom(times, end + 1)] as const;

function hasManySpikes({inRange, wildTimes}: Trace, end: number): boolean {
  const [wild, readings] = [wildTimes, inRange.times].map(list => {
    const [from, to] = inWeek(list, end);
    return to - from;
  });
  return wild >= FEWEST_WILD && wild > readings * WILD_SHARE;
}

/**
 * The echoes of a week in which they cannot be told from the level: they took
 * much of its time, or the same readings were taken now for one and now for the other.
 */
function doubtfulEchoes({echoes, size}: Trace, end: number): Period[] {
  const week = {start: end - WEEK, end};
  const far = echoes.filter(
    echo =>
      echo.end > week.start &&
      echo.start < end &&
      Math.abs(echo.level - echo.before) > size * WILD,
  );
  const isNear = (a: number, b: number) => Math.abs(a - b) < size * WILD;
  const mirrored = far.filter(
    one =>
      one.end - one.first >= STANDS_FOR &&
      far.some(
        other =>
          isNear(one.level, other.before) && isNear(one.before, other.level),
      ),
  );
  return mirrored.length >= FEWEST_WILD ||
    (far.length >= FEWEST_WILD && overlap(week, far) > WEEK * ECHO_SHARE)
    ? far
    : [];
}

export const isUnsteadyWeek = (trace: Trace, end: number) =>
  hasManySpikes(trace, end) || doubtfulEchoes(trace, end).length > 0;

/**
 * A failing sensor also settles on false echoes, which pass a median and show
 * only as sudden jumps. These are the times of the drops, and of all jumps.
 */
function findJumps(points: TracePoint[], size: number) {
  const drops: number[] = [];
  const all: number[] = [];
  const least = size * WILD * 2;
  for (let at = 1; at < points.length; at++) {
    const fall = points[at - 1].level - points[at].level;
    if (fall > least) {
      drops.push(points[at].time);
    }
    if (fall > least || fall < -least) {
      all.push(points[at].time);
    }
  }
  return {drops, all};
}

/** The time that the fault of an unsteady week spans. */
function faultIn(
  trace: Trace,
  {drops, all}: ReturnType<typeof findJumps>,
  end: number,
): Period {
  const {times} = trace.inRange;
  const echoes = doubtfulEchoes(trace, end);
  let start = echoes[0]?.start ?? Infinity;
  let until = echoes[echoes.length - 1]?.end ?? -Infinity;
  if (hasManySpikes(trace, end)) {
    const wild = trace.wildTimes.slice(...inWeek(trace.wildTimes, end));
    start = Math.min(
      start,
      drops.slice(...inWeek(drops, wild[0]))[0] ?? wild[0],
    );
    until = Math.max(
      until,
      wild[wild.length - 1],
      all.slice(...inWeek(all, end)).pop() ?? start,
    );
  }
  // Out to a reading on either side, so that a gap beside the fault is in it.
  const before = indexFrom(times, start - MARGIN + 1) - 1;
  const after = indexFrom(times, until + MARGIN);
  return {
    start: times[Math.max(before, 0)],
    end: times[Math.min(after, times.length - 1)],
  };
}

/** The periods in which the sensor cannot be trusted, oldest first. */
export function findUnsteady(trace: Trace, points: TracePoint[]): Period[] {
  const {times} = trace.inRange;
  const first = times[0];
  const last = times[times.length - 1];
  const periods: Period[] = [];
  let jumps: ReturnType<typeof findJumps> | undefined;
  const firstEnd = Math.floor((first + WEEK) / DAY) * DAY;
  for (let day = Math.min(firstEnd, last); day < last + DAY; day += DAY) {
    const end = Math.min(day, last);
    if (isUnsteadyWeek(trace, end)) {
      const fault = faultIn(
        trace,
        (jumps ??= findJumps(points, trace.size)),
        end,
      );
      const open = periods[periods.length - 1];
      if (open && fault.start <= open.end) {
        open.end = Math.max(open.end, fault.end);
      } else {
        periods.push(fault);
      }
    }
  }
  return periods;
}
