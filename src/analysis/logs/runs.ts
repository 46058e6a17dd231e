/** Tells the blocks of several sensors from one sensor whose clock was set back. */
import {inStretches} from 'analysis/seriesOrder';
import type {Steps} from 'tools/steps';
import {HOUR} from 'tools/time';
import {MAX_COLUMNS} from './limits';
import {isNewestFirst} from './time/epochTimes';

/** Rows that follow one another in the file. */
export interface Run {
  firstRow: number;
  end: number;
}

const VALUES_SAMPLED = 64;
const FEWEST_ROWS = 3;

export function spanOf(times: Float64Array, {firstRow, end}: Run) {
  const ends = [times[firstRow], times[end - 1]];
  return {from: Math.min(...ends), to: Math.max(...ends)};
}

/** One row with a wild time ends a run, and must not stretch it. */
const inner = ({firstRow, end}: Run): Run =>
  end - firstRow > 4 ? {firstRow: firstRow + 1, end: end - 1} : {firstRow, end};

function sampleOf(values: Float64Array, {firstRow, end}: Run): number[] {
  const length = Math.min(VALUES_SAMPLED, end - firstRow);
  return Array.from(
    {length},
    (_, at) => values[firstRow + Math.floor((at * (end - firstRow)) / length)],
  ).filter(Number.isFinite);
}

/** Whether two runs keep to levels of their own, further apart than either wanders. */
export function keepApart(values: Float64Array, ...runs: [Run, Run]): boolean {
  const [one, other] = runs.map(run => {
    const sorted = sampleOf(values, run).sort((a, b) => a - b);
    const stray = Math.floor(sorted.length / 10);
    return sorted.length < FEWEST_ROWS
      ? {low: NaN, high: NaN}
      : {low: sorted[stray], high: sorted[sorted.length - 1 - stray]};
  });
  const gap = Math.max(one.low - other.high, other.low - one.high);
  const seam = Math.abs(values[runs[1].firstRow] - values[runs[0].end - 1]);
  // One sensor that warms up or drains goes on from where it was.
  return (
    gap > Math.max(one.high - one.low, other.high - other.low, 1) &&
    !(seam < gap / 2)
  );
}

/**
 * The runs of a table in which time starts over, if they are different
 * sensors'. Readings that keep apart over the same time show that. So do
 * different readings of just the same period, under a header each.
 */
export function* sensorRuns(
  times: Float64Array,
  values: Float64Array,
  linesAbove: (row: number) => 'none' | 'some' | 'restart',
): Steps<Run[] | undefined> {
  const direction = isNewestFirst(times) ? -1 : 1;
  const starts = [0];
  yield* inStretches(times.length, (from, to) => {
    const all = times;
    for (let row = from, last = all[row - 1]; row < to; row++) {
      const time = all[row];
      if (direction > 0 ? time < last : time > last) {
        const sofar = Math.abs(last - all[starts[starts.length - 1]]);
        const isFar = Math.abs(last - time) > Math.min(HOUR, sofar / 2);
        if (
          starts.length <= MAX_COLUMNS &&
          (isFar || linesAbove(row) === 'some')
        ) {
          starts.push(row);
        }
      }
      last = time;
    }
  });
  if (starts.length > MAX_COLUMNS) {
    return undefined;
  }
  const runsFrom = (rows: number[]) =>
    rows.map((firstRow, at) => ({firstRow, end: rows[at + 1] ?? times.length}));
  const runs = runsFrom(starts);
  const seams = runs.slice(1).map((run, at) => {
    const [a, b] = [runs[at], run].map(one => spanOf(times, inner(one)));
    const shared = Math.min(a.to, b.to) - Math.max(a.from, b.from);
    const spans = [a.to - a.from, b.to - b.from];
    const above = linesAbove(run.firstRow);
    const mayDiffer = shared > 0 && above !== 'restart';
    const overlaps = mayDiffer && shared * 2 >= Math.min(...spans);
    const differs =
      mayDiffer &&
      (keepApart(values, runs[at], run)
        ? above === 'some' || overlaps
        : above === 'some' &&
          shared >= 0.9 * Math.max(...spans) &&
          !repeats(times, values, runs[at], run));
    return {row: run.firstRow, overlaps, differs};
  });
  // Among several sensors, a run that covers the one before is taken for one more.
  const parting = seams.filter(({differs, overlaps}) => differs || overlaps);
  return seams.some(({differs}) => differs)
    ? runsFrom([0, ...parting.map(({row}) => row)])
    : undefined;
}

/** A log that was saved twice has the same readings at the times that both copies have. */
function repeats(times: Float64Array, values: Float64Array, ...runs: Run[]) {
  const [one, other] = runs.map(({firstRow}) => firstRow);
  const back = times.indexOf(times[other], one);
  const ahead = times.indexOf(times[one], other);
  const [a, b] = back < other ? [back, other] : [one, ahead];
  const length = Math.min(VALUES_SAMPLED, runs[0].end - a, runs[1].end - b);
  return (
    b >= 0 &&
    values
      .subarray(a, a + length)
      .every((value, at) => Object.is(value, values[b + at]))
  );
}
