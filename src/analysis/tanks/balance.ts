import {indexFrom} from 'analysis/series';
import type {Steps} from 'tools/steps';
import type {Period} from 'types';
import type {Gauge} from './gauge';
import type {Rise} from './inflow';
import type {Smoothed} from './points';
import {BATCH, type Trace, type TracePoint} from './trace';

/** What the tank did between a point and the one before it. */
export const DRAWING = 0;
export const FILLING = 1;
export const FULL = 2;
export const EMPTY = 3;
const UNTRUSTED = 4;

/** What went in and out of the tank, as columns with an entry for each point. */
export interface Balance {
  times: Float64Array;
  /** Fitted so that they fall, except in an inflow. */
  levels: Float64Array;
  states: Uint8Array;
  /** The amount seen to be drawn since the first point. */
  used: Float64Array;
  /** Those outside the unsteady periods. */
  rises: Rise[];
}

/**
 * Writes the closest curve that never rises, by pooling neighbours that do.
 * Its drops add up to the net fall, so noise does not pile up as use.
 */
function* fitFalling(
  points: TracePoint[],
  from: number,
  to: number,
  levels: Float64Array,
): Steps<void> {
  const means = new Float64Array(to - from + 1);
  const weights = new Float64Array(means.length);
  const starts = new Int32Array(means.length);
  let pools = 0;
  for (let at = from; at <= to; at++) {
    let {level, weight} = points[at];
    let start = at;
    while (pools > 0 && means[pools - 1] <= level) {
      const pooled = weights[--pools];
      weight += pooled;
      level += ((means[pools] - level) * pooled) / weight;
      start = starts[pools];
    }
    means[pools] = level;
    weights[pools] = weight;
    starts[pools++] = start;
    if (at % BATCH === 0) {
      yield 0.75;
    }
  }
  for (let at = to; pools-- > 0;) {
    for (const start = starts[pools], level = means[pools]; at >= start; at--) {
      levels[at] = level;
    }
  }
}

export function* balanceOf(
  {points, limits}: Smoothed,
  allRises: Rise[],
  unsteady: Period[],
  {amountAt, full, outlet}: Gauge,
  {shiftAt}: Trace,
): Steps<Balance> {
  const count = points.length;
  const times = new Float64Array(count);
  const levels = new Float64Array(count);
  const states = new Uint8Array(count);
  for (let at = 0; at < count; at++) {
    const point = points[at];
    times[at] = point.time;
    levels[at] = point.level;
  }
  for (const {from, to} of allRises) {
    states.fill(FILLING, from.at + 1, to.at + 1);
  }
  for (const {start, end} of unsteady) {
    states.fill(UNTRUSTED, indexFrom(times, start), indexFrom(times, end) + 1);
  }
  const rises = allRises.filter(
    ({from, to}) =>
      !states.subarray(from.at + 1, to.at + 1).includes(UNTRUSTED),
  );

  for (let from = 0, to = 0; from < count; from = ++to) {
    while (states[to + 1] === DRAWING) {
      to++;
    }
    if (to > from) {
      yield* fitFalling(points, from, to, levels);
    }
  }
  // A falling fit follows the noise at its two ends, so it is held to the levels beside each rise.
  for (const {from, to} of rises) {
    for (
      let at = from.at;
      states[at] === DRAWING && levels[at] < from.level;
      at--
    ) {
      levels[at] = from.level;
    }
    for (
      let at = to.at;
      (at === to.at || states[at] === DRAWING) && levels[at] > to.level;
      at++
    ) {
      levels[at] = to.level;
    }
  }

  const used = new Float64Array(count);
  for (let at = 1, total = 0; at < count; at++) {
    if (states[at] === DRAWING) {
      const shift = shiftAt(times[at]);
      const before = levels[at - 1] + shift;
      const level = levels[at] + shift;
      const close = limits[at] / 2;
      if (level < before) {
        total += Math.max(0, amountAt(before) - amountAt(level));
      }
      if (level > full - close) {
        states[at] = FULL;
      } else if (before < outlet + close) {
        states[at] = EMPTY;
      }
    }
    used[at] = total;
    if (at % BATCH === 0) {
      yield 0.8;
    }
  }
  return {times, levels, states, used, rises};
}
