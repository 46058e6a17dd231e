import type {Point} from 'analysis/series';
import type {Period} from 'types';
import {addsUpExcursions, delayOf, type Rule} from './rules';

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

/** Opens, extends and closes the excursions of one lane, in time order. */
export function timekeeper(runs: Run[], carriedMs: number) {
  let carried = carriedMs;
  let open: Run | undefined;
  // Of the rule in force.
  let delay = 0;
  let addsUp = false;
  const close = (endedBy: Run['endedBy']) => {
    if (open) {
      open.endedBy = endedBy;
      open = undefined;
    }
  };
  return {
    /** Whether `time` more out of limits would raise an alarm. */
    wouldAlarm: (time: number) =>
      !open || (open.alarmAt === null && open.timerMs + time >= delay),

    changeTo(rule: Rule | undefined) {
      delay = rule ? delayOf(rule) : 0;
      addsUp = !!rule && addsUpExcursions(rule);
      if (!rule) {
        close('limitsChanged');
      }
      if (!addsUp) {
        carried = 0;
        if (open) {
          open.timerMs = open.durationMs;
        }
      } else if (open) {
        carried = open.timerMs;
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
        const left = delay - open.timerMs;
        if (held >= left) {
          open.alarmAt = left > 0 ? start + left : start;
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
      carried = addsUp ? open.timerMs : 0;
    },
  };
}

export type Timekeeper = ReturnType<typeof timekeeper>;
