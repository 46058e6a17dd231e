import deepEqual from 'fast-deep-equal';
import {asPart, type Steps} from 'tools/steps';
import {DAY, MINUTE} from 'tools/time';
import {indexFrom, type Point, type Series} from '../series';
import {countWhile} from '../spans';
import {type Evidence, findEvidence, NO_EVIDENCE} from './evidence';
import {type Episode, findEpisodes, type Range} from './findEpisodes';
import type {Timeline} from './rules';

/** Readings up to this far ahead of the clock count as the present. */
export const CLOCK_LEAD = DAY;
/** Further ahead than this is no drift, but a wrong zone or date. */
const MOST_DRIFT = 30 * MINUTE;

/** An evaluation that has stopped before a reading, and can go on from it. It is plain JSON. */
export interface Checkpoint {
  /** That reading's time. It stands while no reading up to and at this time changes. */
  next: number;
  /** For each timeline, by start. */
  episodes: Episode[][];
  evidence: Evidence;
}

/** All that a series' rules say of it. */
export interface Evaluation extends Omit<Checkpoint, 'next'> {
  /** The reading that speaks for the present, with its logging interval. */
  latest: (Point & {interval: number}) | null;
  /** Some readings are dated well after now, and would go on vouching for a dead device. */
  runsAhead: boolean;
}

function* extend(
  series: Series,
  timelines: Timeline[],
  before: Checkpoint | undefined,
  to: number,
  now: number,
) {
  const range: Range = {
    from: before ? indexFrom(series.times, before.next) : 0,
    to,
  };
  const share = 1 / (timelines.length + 1);
  const evidence = yield* asPart(
    findEvidence(series, before?.evidence ?? NO_EVIDENCE, range),
    0,
    share,
  );
  const episodes: Episode[][] = [];
  for (const [index, timeline] of timelines.entries()) {
    // A profile's storage range is often the same as its alarm rules.
    const twin =
      episodes[timelines.findIndex(other => deepEqual(other, timeline))];
    const steps = findEpisodes(
      series,
      timeline,
      before?.episodes[index] ?? [],
      range,
      now,
    );
    episodes.push(
      twin ?? (yield* asPart(steps, (index + 1) * share, (index + 2) * share)),
    );
  }
  return {episodes, evidence};
}

/** Goes on from a checkpoint, or from the start, to the last reading before `until`. */
export function* advance(
  series: Series,
  timelines: Timeline[],
  before: Checkpoint | undefined,
  until: number,
): Steps<Checkpoint | undefined> {
  const to = indexFrom(series.times, until) - 1;
  const next = series.times[to];
  return next > (before?.next ?? -Infinity)
    ? {...(yield* extend(series, timelines, before, to, Infinity)), next}
    : before;
}

/**
 * Evaluates a series against its rules. With a checkpoint the result is the
 * same, and the series need only begin there. Leave out `now` for a file.
 */
export function* evaluate(
  series: Series,
  timelines: Timeline[],
  {now = Infinity, checkpoint}: {now?: number; checkpoint?: Checkpoint} = {},
): Steps<Evaluation> {
  const {times, values, intervals} = series;
  const last = indexFrom(times, now + CLOCK_LEAD) - 1;
  return {
    ...(yield* extend(series, timelines, checkpoint, times.length, now)),
    latest:
      last < 0
        ? null
        : {time: times[last], value: values[last], interval: intervals[last]},
    runsAhead: times[last] >= now + MOST_DRIFT,
  };
}

/** The episode of a rule that the latest reading is part of, if any. */
export function ongoingEpisode({latest}: Evaluation, episodes: Episode[]) {
  const episode =
    latest &&
    episodes[countWhile(episodes, ({lastAt}) => lastAt <= latest.time) - 1];
  return episode &&
    episode.lastAt === latest.time &&
    episode.endedBy !== 'limitsChanged'
    ? episode
    : undefined;
}
