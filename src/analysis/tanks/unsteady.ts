import {indexFrom} from 'analysis/series';
import {DAY} from 'tools/time';
import type {Period} from 'types';
import type {Trace} from './despike';
import {WEEK} from './noise';

const WILD_SHARE = 0.05;
/** A few spikes among a few readings do not make a faulty sensor. */
const FEWEST_WILD = 4;
/** A failing sensor also gives steady wrong levels, before and after wild ones. */
const MARGIN = DAY;

/** From the first to the last wild reading of a week, if it has too many. */
export function faultInWeek(
  {times, wildTimes}: Trace,
  weekEnd: number,
): Period | undefined {
  const [first, last] = [weekEnd - WEEK, weekEnd].map(time =>
    indexFrom(wildTimes, time + 1),
  );
  const readings =
    indexFrom(times, weekEnd + 1) - indexFrom(times, weekEnd - WEEK + 1);
  return last - first >= FEWEST_WILD && last - first > readings * WILD_SHARE
    ? {start: wildTimes[first], end: wildTimes[last - 1]}
    : undefined;
}

/** The periods in which the sensor cannot be trusted, oldest first. */
export function findUnsteady(trace: Trace): Period[] {
  const first = trace.times[0];
  const last = trace.times[trace.times.length - 1];
  const periods: Period[] = [];
  const firstEnd = Math.floor((first + WEEK) / DAY) * DAY;
  for (let end = Math.min(firstEnd, last); end < last + DAY; end += DAY) {
    const fault = faultInWeek(trace, Math.min(end, last));
    if (fault) {
      const start = Math.max(first, fault.start - MARGIN);
      const until = Math.min(last, fault.end + MARGIN);
      const open = periods[periods.length - 1];
      if (open && start <= open.end) {
        open.end = until;
      } else {
        periods.push({start, end: until});
      }
    }
  }
  return periods;
}
