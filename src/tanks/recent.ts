/** The end of a tank's record, where polls are still coming in. */
import {LIVE_INTERVAL} from 'analysis/history/livePoints';
import {slice} from 'analysis/history/pieces';
import {
  indexFrom,
  type Point,
  type Series,
  toSeries,
  within,
} from 'analysis/series';
import {analyseTank, type TankOptions} from 'analysis/tanks';
import {runAtOnce} from 'tools/steps';
import {HOUR, MINUTE} from 'tools/time';

/** The record keeps two polls of each minute, too few to confirm a jump soon. So the latest are all kept. */
const POLLS_KEPT_FOR = 6 * MINUTE;
/** As a share of the tank. */
export const JUMP = 0.05;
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

export interface Polls {
  latest: Point[];
  /** One a minute of those before, since the record was last read. */
  earlier: Point[];
}

export function addPoll({latest, earlier}: Polls, poll: Point): void {
  for (const list of [latest, earlier]) {
    while (list[list.length - 1]?.time >= poll.time) {
      list.pop();
    }
  }
  latest.push(poll);
  while (latest[0].time <= poll.time - POLLS_KEPT_FOR) {
    const old = latest.shift()!;
    if (!(old.time - earlier[earlier.length - 1]?.time < MINUTE)) {
      earlier.push(old);
    }
  }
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

/** The readings of `tail` that follow `head`, unless one jumps from its end. A reading of the last days stands in for the tank's size. */
export function calmAfter(head: Series, tail: Series): Series | undefined {
  const {times, values} = head;
  const last = times.length - 1;
  const size = Math.max(Math.abs(values[0]), Math.abs(values[last]));
  const news = within(tail, {start: times[last] + 1, end: Infinity});
  return last >= 0 &&
    news.values.every(value => Math.abs(value - values[last]) <= size * JUMP)
    ? news
    : undefined;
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
