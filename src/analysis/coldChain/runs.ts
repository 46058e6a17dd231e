import {holdEnd, type Point, type Series} from 'analysis/series';
import {holdingWithin} from 'analysis/thin';
import type {Steps} from 'tools/steps';
import type {Period} from 'types';
import type {Lane} from './lanes';
import {
  addsUpExcursions,
  delayOf,
  hasLastedLongEnough,
  isOut,
  type Rule,
  type Side,
} from './rules';
import {countWhile} from './spans';
import {BLOCK, type Totals} from './totals';

/** An excursion as the whole history shows it, whatever period is looked at. */
export interface Run extends Period {
  /** The rule that raised the alarm, or else the last one that applied. */
  rule: Rule;
  /** The time known to be out. The rest of `start` to `end` is gaps. */
  durationMs: number;
  /** What a cumulative rule had counted before this excursion, and with it. */
  carriedMs: number;
  timerMs: number;
  peak: Point;
  /** When its last reading was taken. */
  lastAt: number;
  alarmAt: number | null;
  endedBy: 'inRange' | 'gap' | 'limitsChanged' | 'endOfData';
}

export interface Readings {
  series: Series;
  blocks: readonly Totals[];
  /** Where rows share a time, each side is judged on the worst of them. */
  worst: Record<Side, Float64Array>;
}

const READINGS_A_STEP = 4096;

/** Opens, extends and closes the excursions of one lane, in time order. */
function timekeeper(runs: Run[], carriedMs: number) {
  let carried = carriedMs;
  let open: Run | undefined;
  const close = (endedBy: Run['endedBy']) => {
    if (open) {
      open.endedBy = endedBy;
      open = undefined;
    }
  };
  return {
    isOpen: () => open !== undefined,

    /** Whether `time` more out of limits would raise an alarm. */
    wouldAlarm: (rule: Rule, time: number) =>
      !open ||
      (open.alarmAt === null && hasLastedLongEnough(open.timerMs + time, rule)),

    changeTo(rule: Rule | undefined) {
      if (!rule) {
        close('limitsChanged');
      }
      if (!rule || !addsUpExcursions(rule)) {
        carried = 0;
        if (open) {
          open.timerMs = open.durationMs;
        }
      }
    },

    /** A reading that is not out. One from before `start` was out by the old limits. */
    inside(time: number, start: number) {
      if (open) {
        const afterHold = time > open.end ? 'gap' : 'inRange';
        close(time < start ? 'limitsChanged' : afterHold);
      }
    },

    /** Readings that are out, and hold for `held` between `start` and `end`. */
    outside(
      rule: Rule,
      start: number,
      end: number,
      held: number,
      peak: Point,
      lastAt: number,
    ) {
      if (!open) {
        open = {
          start,
          end,
          rule,
          durationMs: 0,
          carriedMs: carried,
          timerMs: carried,
          peak,
          lastAt,
          alarmAt: null,
          endedBy: 'endOfData',
        };
        runs.push(open);
      }
      if (open.alarmAt === null) {
        open.rule = rule;
        if (hasLastedLongEnough(open.timerMs + held, rule)) {
          open.alarmAt = start + Math.max(0, delayOf(rule) - open.timerMs);
        }
      }
      const rise = peak.value - open.peak.value;
      if (rule.side === 'high' ? rise > 0 : rise < 0) {
        open.peak = peak;
      }
      open.end = end;
      open.lastAt = lastAt;
      open.durationMs += held;
      open.timerMs += held;
      carried = addsUpExcursions(rule) ? open.timerMs : 0;
    },
  };
}

/**
 * The excursions of a lane. `known` are those found before, and are taken as
 * they are up to the last one that began before `changedFrom`.
 */
export function* findRuns(
  {series, blocks, worst}: Readings,
  lane: Lane,
  known: readonly Run[],
  changedFrom: number,
): Steps<Run[]> {
  const {times} = series;
  const begun = countWhile(known, run => run.start < changedFrom);
  const redone: Run | undefined = known[begun - 1];
  const runs = known.slice(0, Math.max(0, begun - 1));
  const keeper = timekeeper(runs, redone?.carriedMs ?? 0);
  const resumeAt = redone?.start ?? changedFrom;
  let work = 0;

  for (const stretch of lane.filter(({end}) => end > resumeAt)) {
    const {rule, end} = stretch;
    const start = Math.max(stretch.start, resumeAt);
    keeper.changeTo(rule);
    if (!rule) {
      continue;
    }
    const values = worst[rule.side];
    const high = rule.side === 'high';
    const {from, to} = holdingWithin(series, {start, end});
    for (let index = from; index < to;) {
      const block = blocks[Math.floor(index / BLOCK)];
      const stop = Math.min(to, index - (index % BLOCK) + BLOCK);
      const peak = high ? block.max : block.min;
      if (!isOut(peak.value, rule)) {
        keeper.inside(times[index], start);
      } else if (
        index > from &&
        stop < to &&
        isOut((high ? block.min : block.max).value, rule) &&
        !keeper.wouldAlarm(rule, block.held)
      ) {
        const until = holdEnd(series, stop - 1);
        keeper.outside(
          rule,
          times[index],
          until,
          block.held,
          peak,
          times[stop - 1],
        );
      } else {
        work += stop - index;
        // Most readings are clearly inside, and cost one comparison.
        const sign = high ? 1 : -1;
        const limit = sign * rule.limitC;
        for (let wasOut = keeper.isOpen(); index < stop; index++) {
          const value = values[index];
          if (sign * value >= limit && isOut(value, rule)) {
            const time = times[index];
            const since = time < start ? start : time;
            const until = Math.min(end, holdEnd(series, index));
            keeper.outside(
              rule,
              since,
              until,
              until - since,
              {time, value},
              time,
            );
            wasOut = true;
          } else if (wasOut) {
            keeper.inside(times[index], start);
            wasOut = false;
          }
        }
      }
      index = stop;
      if (++work >= READINGS_A_STEP) {
        work = 0;
        yield index / times.length;
      }
    }
  }
  return runs;
}
