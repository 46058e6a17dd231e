import {indexFrom} from 'analysis/series';
import type {Steps} from 'tools/steps';
import type {Period} from 'types';
import {BATCH, type TracePoint} from './trace';
import type {Gauge} from './gauge';
import type {Rise, Smoothed} from './inflow';
import type {Inflow} from './types';

/** What the tank did between a point and the one before it. */
export const DRAWING = 0;
const FILLING = 1;
const FULL_OR_EMPTY = 2;
const UNTRUSTED = 3;

/** The tank's history as columns, with an entry for each point. */
export interface Ledger {
  times: Float64Array;
  /** Fitted so that they fall, except in an inflow. */
  levels: Float64Array;
  states: Uint8Array;
  /** The amount drawn since the first point. */
  used: Float64Array;
  inflows: Inflow[];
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

export function* keepLedger(
  {points, limits}: Smoothed,
  rises: Rise[],
  unsteady: Period[],
  {amountAt, full, outlet}: Gauge,
): Steps<Ledger> {
  const count = points.length;
  const times = new Float64Array(count);
  const levels = new Float64Array(count);
  const states = new Uint8Array(count);
  for (let at = 0; at < count; at++) {
    const point = points[at];
    times[at] = point.time;
    levels[at] = point.level;
  }
  for (const {from, to} of rises) {
    states.fill(FILLING, from + 1, to + 1);
  }
  for (const {start, end} of unsteady) {
    states.fill(UNTRUSTED, indexFrom(times, start), indexFrom(times, end) + 1);
  }

  for (let from = 0, to = 0; from < count; from = ++to) {
    while (states[to + 1] === DRAWING) {
      to++;
    }
    if (to > from) {
      yield* fitFalling(points, from, to, levels);
    }
  }

  const used = new Float64Array(count);
  let total = 0;
  for (let at = 1; at < count; at++) {
    if (states[at] === DRAWING) {
      const before = levels[at - 1];
      const level = levels[at];
      const close = limits[at] / 2;
      if (level > full - close || before < outlet + close) {
        states[at] = FULL_OR_EMPTY;
      } else if (level < before) {
        total += Math.max(0, amountAt(before) - amountAt(level));
      }
    }
    used[at] = total;
    if (at % BATCH === 0) {
      yield 0.8;
    }
  }

  const inflows = rises
    .filter(
      ({from, to}) => !states.subarray(from + 1, to + 1).includes(UNTRUSTED),
    )
    .map(({from, to}) => ({
      start: times[from],
      end: times[to],
      amount: Math.max(0, amountAt(levels[to]) - amountAt(levels[from])),
    }));
  return {times, levels, states, used, inflows};
}
