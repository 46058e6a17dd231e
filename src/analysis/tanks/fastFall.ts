import {indexFrom} from 'analysis/series';
import {DAY, HOUR, MINUTE} from 'tools/time';
import type {Period} from 'types';
import type {Ledger} from './ledger';
import {interpolate, quantile} from './numbers';
import type {FastFall} from './types';

/** A burst shows within the first; a tap left running may need the last. */
const WINDOWS = [30 * MINUTE, 2 * HOUR, 6 * HOUR];
const USUAL_DAYS = 14;
const FEWEST_USUAL_DAYS = 2;
const TIMES_USUAL = 3;
/** As shares of the tank. */
const LEAST_FALL = 0.03;
const HOURLY_FALL_WITH_NO_HISTORY = 0.15;
/** An open tap may take little more than a busy evening does, but it never pauses. */
const STEADY = {hours: 5, leastFall: 0.1, timesUsual: 1.5};

/** The latest lasting fall far above the usual, in the last day of the history. */
export function findFastFall(
  {times, used}: Ledger,
  capacity: number,
): FastFall | null {
  const last = times[times.length - 1];
  const fallIn = (start: number, end: number) =>
    interpolate(times, used, end) - interpolate(times, used, start);
  const dayUpTo = (end: number) =>
    times.subarray(indexFrom(times, end - DAY + 1), indexFrom(times, end + 1));

  /** The most that `measure` reaches on a busy day of the last weeks, if there are enough. */
  function usual(window: number, measure: (end: number) => number) {
    const peaks: number[] = [];
    for (let back = 1; back <= USUAL_DAYS; back++) {
      const day = dayUpTo(last - back * DAY);
      if (day.length > 0 && day[0] > times[0]) {
        let peak = 0;
        for (let at = 0, due = 0; at < day.length; at++) {
          if (at === 0 || day[at] >= due) {
            peak = Math.max(peak, measure(day[at]));
            due = day[at] + window / 3;
          }
        }
        peaks.push(peak);
      }
    }
    return peaks.length < FEWEST_USUAL_DAYS ? null : quantile(peaks, 0.75);
  }

  function limitFor(window: number): number {
    const most = usual(window, end => fallIn(end - window, end));
    return most === null
      ? (capacity * HOURLY_FALL_WITH_NO_HISTORY * window) / HOUR
      : Math.max(capacity * LEAST_FALL, most * TIMES_USUAL);
  }

  const steadyWindow = STEADY.hours * HOUR;
  const wholeFall = (end: number) => fallIn(end - steadyWindow, end);
  /** The fall in the slowest of the hours before `end`. */
  function steadyFall(end: number): number {
    let least = Infinity;
    for (let to = end; to > end - steadyWindow && least > 0; to -= HOUR) {
      least = Math.min(least, fallIn(to - HOUR, to));
    }
    return least;
  }
  let busy: number[] | undefined;
  function isSteady(end: number): boolean {
    const fall = steadyFall(end);
    if (fall * STEADY.hours < capacity * STEADY.leastFall) {
      return false;
    }
    const [hour, whole] = (busy ??= [steadyFall, wholeFall].map(
      measure => usual(steadyWindow, measure) ?? Infinity,
    ));
    return (
      fall >= hour * TIMES_USUAL && wholeFall(end) >= whole * STEADY.timesUsual
    );
  }

  /** One bath is over too soon to fall in every third of the window. */
  function isFast(end: number, window: number, limit: number): boolean {
    const fall = fallIn(end - window, end);
    const third = window / 3;
    return (
      fall >= limit &&
      [0, 1, 2].every(
        back =>
          fallIn(end - (back + 1) * third, end - back * third) >= fall / 5,
      )
    );
  }

  const limits = WINDOWS.map(limitFor);
  let latest: Period | undefined;
  for (const end of dayUpTo(last)) {
    const window =
      WINDOWS.find((span, at) => isFast(end, span, limits[at])) ??
      (isSteady(end) && steadyWindow);
    if (window) {
      const start = Math.max(times[0], end - window);
      latest = {
        start: latest && start <= latest.end ? latest.start : start,
        end,
      };
    }
  }
  if (!latest) {
    return null;
  }
  const amount = fallIn(latest.start, latest.end);
  return {
    ...latest,
    amount,
    perHour: (amount * HOUR) / (latest.end - latest.start),
    ongoing: last - latest.end < WINDOWS[0],
  };
}
