/** The one test of a series against a limit. */
import type {Steps} from 'tools/steps';
import {DAY} from 'tools/time';
import type {Period} from 'types';
import {holdEnd, indexFrom, type Point, type Series} from '../series';
import {inStretches} from '../seriesOrder';
import {holdingWithin} from '../thin';
import {
  delayOf,
  excessOver,
  isOut,
  type Rule,
  type RulePeriod,
  type Side,
  type Timeline,
} from './rules';

/** A stretch in which a rule was broken. A gap pauses it, and only a reading ends it. */
export interface Episode extends Period {
  /** The rule that raised the alarm, or else the last one that applied. */
  rule: Rule;
  /** The time known to be out. The rest of `start` to `end` is gaps. */
  durationMs: number;
  /** What a cumulative rule had counted before it. */
  carriedMs: number;
  peak: Point;
  /** When its last reading was taken. */
  lastAt: number;
  /** When it had lasted for the rule's delay, if it has. */
  alarmAt: number | null;
  /** `endOfData` is still open: no reading since has been inside the limit. */
  endedBy: 'inRange' | 'gap' | 'limitsChanged' | 'endOfData';
  /** The readings came inside by the margin before any next episode, which is then news. */
  cleared: boolean;
}

/** Readings that stay just inside a limit clear it after this long. */
const CLEARS_AFTER = DAY;

/** The readings to take: `from` up to `to`, by index. */
export interface Range {
  from: number;
  to: number;
}

/** Where rows share a time, a rule is judged on the worst of them. */
function worstValues({times, values, conflicts}: Series, side: Side) {
  const worst = conflicts.length > 0 ? values.slice() : values;
  for (const {time, value} of conflicts) {
    const index = indexFrom(times, time);
    if (excessOver(value, worst[index], side) > 0) {
      worst[index] = value;
    }
  }
  return worst;
}

/** The time that counts towards the delay. */
export const countedMs = ({rule, carriedMs, durationMs}: Episode) =>
  durationMs + (rule.mode === 'cumulative' ? carriedMs : 0);

function close(episode: Episode | undefined, endedBy: Episode['endedBy']) {
  if (episode?.endedBy === 'endOfData') {
    episode.endedBy = endedBy;
  }
}

/** Passes over the readings that are inside a limit, which are nearly all. */
function skipInside(
  values: Float64Array,
  sign: number,
  signedLimit: number,
  from: number,
  last: number,
) {
  let index = from;
  while (index < last && sign * values[index] < signedLimit) {
    index++;
  }
  return index;
}

/** Adds to `episodes`, and changes the last of them. */
function readPeriod(
  episodes: Episode[],
  series: Series,
  values: Float64Array,
  {
    rule,
    margin,
    start,
    end,
    addsUpSince,
  }: Required<RulePeriod> & {addsUpSince: number},
  {from, to}: Range,
  now: number,
) {
  const {times, extra} = series;
  const {side, limit} = rule;
  const sign = side === 'high' ? 1 : -1;
  let last = episodes[episodes.length - 1] as Episode | undefined;

  for (let index = from; index < to; index++) {
    if (!last || last.cleared) {
      index = skipInside(values, sign, sign * limit, index, to - 1);
    }
    const time = times[index];
    const value = values[index];
    const isOpen = last?.endedBy === 'endOfData';
    if (last && !isOpen && time - last.end >= CLEARS_AFTER) {
      last.cleared = true;
    }

    if (!isOut(value, rule)) {
      const clears = excessOver(value, limit, side) + margin <= 1e-9;
      // The noise in a phone's many polls must not keep restarting a delay that the log runs through.
      if (clears || !isOpen || !extra?.[index] || time < start) {
        if (last) {
          close(
            last,
            time < start
              ? 'limitsChanged'
              : time > last.end
                ? 'gap'
                : 'inRange',
          );
          last.cleared ||= clears;
        }
        continue;
      }
    }

    const since = Math.max(time, start);
    // An alarm is not raised ahead of time.
    const known =
      index === times.length - 1 ? Math.max(now, since + 1) : Infinity;
    const until = Math.min(holdEnd(series, index), end, known);
    if (!last || !isOpen) {
      const carriedMs =
        last && last.end >= addsUpSince ? last.carriedMs + last.durationMs : 0;
      last = {
        start: since,
        end: until,
        rule,
        durationMs: 0,
        carriedMs,
        peak: {time, value},
        lastAt: time,
        alarmAt: null,
        endedBy: 'endOfData',
        cleared: false,
      };
      episodes.push(last);
    }
    if (last.alarmAt === null) {
      last.rule = rule;
      const left = Math.max(0, delayOf(rule) - countedMs(last));
      last.alarmAt = until - since >= left ? since + left : null;
    }
    if (excessOver(value, last.peak.value, side) > 0) {
      last.peak = {time, value};
    }
    last.end = until;
    last.lastAt = time;
    last.durationMs += until - since;
  }
}

/** The episodes of one rule: those found `before`, continued through a range of readings. */
export function* findEpisodes(
  series: Series,
  timeline: Timeline,
  before: Episode[],
  range: Range,
  now: number,
): Steps<Episode[]> {
  const unfinished = before.slice(-1).filter(({cleared}) => !cleared);
  const tail = before.slice(-1).map(episode => ({...episode}));
  const [begin, horizon] = [
    series.times[range.from],
    series.times[range.to] ?? Infinity,
  ];
  let values: Float64Array | undefined;
  let addsUpSince = Infinity;

  for (const {rule, ...period} of timeline) {
    addsUpSince =
      rule?.mode === 'cumulative'
        ? Math.min(addsUpSince, period.start)
        : Infinity;
    const last = tail[tail.length - 1] as Episode | undefined;
    if (!rule && last && last.start < period.start && period.start < horizon) {
      close(last, 'limitsChanged');
      last.cleared = true;
    } else if (rule && period.end > begin) {
      const worst = (values ??= worstValues(series, rule.side));
      const holding = holdingWithin(series, period);
      const first = Math.max(range.from, holding.from);
      const applied = {...period, rule, addsUpSince};
      yield* inStretches(Math.min(range.to, holding.to) - first, (from, to) =>
        readPeriod(
          tail,
          series,
          worst,
          applied,
          {from: first + from, to: first + to},
          now,
        ),
      );
    }
  }
  // A list that did not change keeps its identity, so that work on it can be remembered.
  return unfinished.length === 0 && tail.length === Math.min(1, before.length)
    ? before
    : before.slice(0, -1).concat(tail);
}
