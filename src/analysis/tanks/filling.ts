import {indexFrom} from 'analysis/series';
import {HOUR, MINUTE} from 'tools/time';
import type {Gauge} from './gauge';
import type {Trace} from './trace';
import type {Filling} from './types';

/** The rate is taken over the shortest of these in which the level clearly rose. */
const WINDOWS = [1, 2, 4, 8, 15, 30, 60].map(minutes => minutes * MINUTE);
const RISE_SIGMAS = 6;
/** As shares of the tank. A slower rise is drizzle, or the day's warmth. */
const LEAST_RISE = 0.01;
const LEAST_AN_HOUR = 0.03;

/** The least change of level that is clear of the latest noise. */
export function leastChangeOf({believed, size, batchesOf}: Trace): number {
  const {sigma, step} = batchesOf(believed).pop()!.noise;
  return Math.max(sigma * RISE_SIGMAS, step * 2.5, size * LEAST_RISE);
}

/** The filling that goes on at the last believable reading, if one does. */
export function findFilling(
  trace: Trace,
  {amountAt, full}: Gauge,
): Filling | null {
  const {believed, size} = trace;
  const {times, levels} = believed;
  const last = times.length - 1;
  const least = leastChangeOf(trace);
  const indexBefore = (time: number) => indexFrom(times, time + 1) - 1;

  for (const window of WINDOWS) {
    const from = Math.min(last - 2, indexBefore(times[last] - window));
    const span = times[last] - times[from];
    if (!(span <= 2 * HOUR)) {
      return null;
    }
    const rise = levels[last] - levels[from];
    if (rise > least) {
      // A single jump, or a filling that has stopped, leaves one half flat.
      const middle = Math.max(
        from + 1,
        Math.min(last - 1, indexBefore(times[last] - span / 2)),
      );
      const gains = (start: number, end: number) =>
        (levels[end] - levels[start]) / (times[end] - times[start]) >
        rise / span / 2.5;
      const perHour =
        ((amountAt(levels[last]) - amountAt(levels[from])) * HOUR) / span;
      if (
        !gains(from, middle) ||
        !gains(middle, last) ||
        (rise * HOUR) / span < size * LEAST_AN_HOUR ||
        perHour <= 0
      ) {
        return null;
      }
      const room = amountAt(full) - amountAt(levels[last]);
      return {
        perHour,
        fullAt:
          full < Infinity
            ? Math.round(times[last] + (room / perHour) * HOUR)
            : null,
      };
    }
  }
  return null;
}
