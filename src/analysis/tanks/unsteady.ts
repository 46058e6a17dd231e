import {indexFrom} from 'analysis/series';
import {DAY} from 'tools/time';
import type {Period} from 'types';
import {overlap} from './numbers';
import {type Trace, type TracePoint, WILD} from './trace';
import {WEEK} from './noise';

const WILD_SHARE = 0.05;
/** A few spikes among a few readings do not make a faulty sensor. */
const FEWEST_WILD = 4;
const ECHO_SHARE = 0.4;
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

/** The echoes of a week in which the sensor rested on them so long that they may be the true level. */
function doubtfulEchoes({echoes, size}: Trace, end: number): Period[] {
  const week = {start: end - WEEK, end};
  const far = echoes.filter(
    echo =>
      echo.end > week.start &&
      echo.start < end &&
      Math.abs(echo.level - echo.before) > size * WILD,
  );
  return far.length >= FEWEST_WILD && overlap(week, far) > WEEK * ECHO_SHARE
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
  const {
    inRange: {times},
    wildTimes,
  } = trace;
  const wild = hasManySpikes(trace, end)
    ? wildTimes.slice(...inWeek(wildTimes, end))
    : doubtfulEchoes(trace, end).flatMap(echo => [echo.start, echo.end]);
  const start = drops.slice(...inWeek(drops, wild[0]))[0] ?? wild[0];
  const lastJump = all.slice(...inWeek(all, end)).pop() ?? start;
  const until = Math.max(wild[wild.length - 1], lastJump);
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
