/** Finds the logging interval in force at each row. */
import type {Steps} from 'tools/steps';
import {MINUTE} from 'tools/time';
import {inStretches} from './seriesOrder';

const STEADY_SPACINGS = 5;
const STEADY_RATIO = 1.1;
const LONE_READING_INTERVAL = MINUTE;
const LOOKS_A_STEP = 32768;

function* medianSpacing(times: Float64Array): Steps<number> {
  const counts = new Map<number, number>();
  yield* inStretches(times.length - 1, (start, end) => {
    for (let from = start, to = start; from < end; from = to) {
      const spacing = times[from + 1] - times[from];
      do {
        to++;
      } while (to < end && times[to + 1] - times[to] === spacing);
      counts.set(spacing, (counts.get(spacing) ?? 0) + to - from);
    }
  });
  let below = 0;
  // Of two middle spacings the shorter is taken, which never hides a gap.
  for (const spacing of Float64Array.from(counts.keys()).sort()) {
    below += counts.get(spacing) ?? 0;
    if (below * 2 >= times.length - 1) {
      return spacing;
    }
  }
  return LONE_READING_INTERVAL;
}

/** Rows whose spacings agree so far. */
interface Run {
  first: number;
  last: number;
  shortest: number;
  longest: number;
}

/** Follows runs for a step's worth of rows, and gives the one that it is in. */
function markSteadyRuns(
  times: Float64Array,
  intervals: Float64Array,
  {first, last, shortest, longest}: Run,
): Run {
  const end = times.length - 1;
  for (let looks = LOOKS_A_STEP; looks > 0 && first < end; looks--) {
    const spacing = last < end ? times[last + 1] - times[last] : NaN;
    shortest = spacing < shortest ? spacing : shortest;
    longest = spacing > longest ? spacing : longest;
    if (last < end && longest <= shortest * STEADY_RATIO) {
      last++;
      continue;
    }
    if (last - first >= STEADY_SPACINGS) {
      const interval = (times[last] - times[first]) / (last - first);
      intervals.fill(Math.round(interval), first, last + 1);
      first = last;
    } else {
      last = ++first;
    }
    shortest = Infinity;
    longest = 0;
  }
  return {first, last, shortest, longest};
}

/** A steady run of spacings sets its rows' interval; elsewhere the median does. */
export function* findIntervals(times: Float64Array): Steps<Float64Array> {
  const median = yield* medianSpacing(times);
  const intervals = new Float64Array(times.length).fill(median);
  let run = {first: 0, last: 0, shortest: Infinity, longest: 0};
  while (run.first < times.length - 1) {
    run = markSteadyRuns(times, intervals, run);
    yield run.last / times.length;
  }
  return intervals;
}
