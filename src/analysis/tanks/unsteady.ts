import {indexFrom} from 'analysis/series';
import {DAY} from 'tools/time';
import type {Period} from 'types';
import {type Trace, WILD} from './despike';
import {WEEK} from './noise';

const WILD_SHARE = 0.05;
/** A few spikes among a few readings do not make a faulty sensor. */
const FEWEST_WILD = 4;
const MARGIN = DAY;

/** The indexes, from and up to, of the times in the week that ends at `end`. */
const inWeek = (times: ArrayLike<number>, end: number) =>
  [end - WEEK, end].map(time => indexFrom(times, time + 1));

export function isUnsteadyWeek({times, wildTimes}: Trace, end: number): boolean {
  const [wild, readings] = [wildTimes, times].map(list => {
    const [from, to] = inWeek(list, end);
    return to - from;
  });
  return wild >= FEWEST_WILD && wild > readings * WILD_SHARE;
}

/**
 * The part of an unsteady week that its fault spans. A failing sensor also
 * settles on false echoes, which pass a median, so sudden jumps count too.
 */
function faultIn(trace: Trace, end: number): Period {
  const {times, levels, wildTimes, size} = trace;
  const [firstWild, afterWild] = inWeek(wildTimes, end);
  const [from, to] = inWeek(times, end);
  const jumpsTo = (at: number) =>
    Math.abs(levels[at] - levels[at - 1]) > size * WILD;
  let first = from;
  while (times[first] < wildTimes[firstWild] && !jumpsTo(first)) {
    first++;
  }
  let last = to - 1;
  while (times[last] > wildTimes[afterWild - 1] && !jumpsTo(last)) {
    last--;
  }
  // Out to a reading on either side, so that a gap beside the fault is in it.
  const before = indexFrom(times, times[first] - MARGIN + 1) - 1;
  const after = indexFrom(times, times[last] + MARGIN);
  return {
    start: times[Math.max(before, 0)],
    end: times[Math.min(after, times.length - 1)],
  };
}

/** The periods in which the sensor cannot be trusted, oldest first. */
export function findUnsteady(trace: Trace): Period[] {
  const first = trace.times[0];
  const last = trace.times[trace.times.length - 1];
  const periods: Period[] = [];
  const firstEnd = Math.floor((first + WEEK) / DAY) * DAY;
  for (let day = Math.min(firstEnd, last); day < last + DAY; day += DAY) {
    const end = Math.min(day, last);
    if (isUnsteadyWeek(trace, end)) {
      const fault = faultIn(trace, end);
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
