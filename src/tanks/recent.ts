/** The end of a tank's record, where polls are still coming in. */
import {LIVE_INTERVAL} from 'analysis/history/livePoints';
import {slice} from 'analysis/history/pieces';
import {indexFrom, type Point, type Series, toSeries} from 'analysis/series';
import {analyseTank, type TankOptions} from 'analysis/tanks';
import {runAtOnce} from 'tools/steps';
import {HOUR, MINUTE} from 'tools/time';

const RECENT = {span: 2 * HOUR, fewest: 12};
/** So many readings outvote a spike among them. */
const NEIGHBOURS = 5;

export function recentOf(series: Series): Series {
  const {times} = series;
  const from = Math.min(
    indexFrom(times, times[times.length - 1] - RECENT.span),
    Math.max(0, times.length - RECENT.fewest),
  );
  return slice(series, from, times.length);
}

/** The polls in place of the record's end, unless the record has gone on without them. */
export function withPolls(series: Series, polls: Point[]): Series[] {
  const {times, intervals} = series;
  const last = times.length - 1;
  if (
    polls.length === 0 ||
    times[last] > polls[polls.length - 1].time + MINUTE
  ) {
    return [series];
  }
  return [
    slice(series, 0, indexFrom(times, polls[0].time)),
    toSeries(
      polls.map(({time}) => time),
      polls.map(({value}) => value),
      Math.max(LIVE_INTERVAL, intervals[last] ?? 0),
    ),
  ];
}

/** How many of the last readings jump, and wait for the ones that would tell a spike. */
export function countDoubtful(
  recent: Series,
  polls: Point[],
  options: TankOptions,
): number {
  const total = recent.times.length;
  const isUnconfirmed = (from: number, to: number) =>
    runAtOnce(analyseTank(slice(recent, from, to), options)).unconfirmed;
  let count = 0;
  while (
    count < Math.min(NEIGHBOURS - 1, total - 1) &&
    (isUnconfirmed(0, total - count) ||
      // After a time away, a second poll would pass for the next of sparse readings.
      (polls.length - count === 2 &&
        isUnconfirmed(total - count - 2, total - count)))
  ) {
    count++;
  }
  return count;
}
