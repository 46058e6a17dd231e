import type {Steps} from 'tools/steps';
import {MINUTE} from 'tools/time';
import type {Readings} from './noise';
import {leastJump} from './stretches';
import {
  type Batch,
  BATCH,
  POINT_SPACING,
  type Trace,
  type TracePoint,
} from './trace';

export const SMOOTHING = 31 * MINUTE;
/** As a share of the tank. */
const LEAST_RISE = 0.003;

export interface Smoothed {
  points: TracePoint[];
  size: number;
  /** At each point, the mean level of the hour around it. */
  means: Float64Array;
  /** At each point, the least change in `means` that noise cannot explain. */
  limits: Float64Array;
}

/** A point ends early where the level moves, so that a refill keeps its edges. */
function addPoints(
  {times, levels}: Readings,
  {from, to, noise}: Batch,
  size: number,
  points: TracePoint[],
): void {
  const span = POINT_SPACING * 0.95;
  const reach = leastJump(noise, size) * 0.7;
  for (let at = from; at < to;) {
    const start = times[at];
    const end = start + span;
    const low = levels[at] - reach;
    const high = levels[at] + reach;
    let weight = 0;
    let timeSum = 0;
    let levelSum = 0;
    for (; at < to; at++) {
      const time = times[at];
      const level = levels[at];
      if (time >= end || level < low || level > high) {
        break;
      }
      weight++;
      timeSum += time - start;
      levelSum += level;
    }
    const time = timeSum ? start + Math.round(timeSum / weight) : start;
    points.push({
      time,
      first: start,
      last: times[at - 1],
      level: levelSum / weight,
      weight,
      noise,
    });
  }
}

/** Fills in the means and limits of a batch of points. */
function smoothFrom(from: number, {points, means, limits, size}: Smoothed) {
  const count = points.length;
  const to = Math.min(count, from + BATCH);
  const reach = SMOOTHING;
  let first = from;
  while (first > 0 && points[first - 1].time >= points[from].time - reach) {
    first--;
  }
  let oldest = points[first];
  let coming = oldest;
  let next = first;
  let sum = 0;
  let weight = 0;
  let limit = 0;
  let limitWeight = 0;
  let limitNoise;
  for (let at = from; at < to; at++) {
    const {time, noise} = points[at];
    for (
      ;
      next < count && coming.time <= time + reach;
      coming = points[++next]
    ) {
      sum += coming.level * coming.weight;
      weight += coming.weight;
    }
    for (; oldest.time < time - reach; oldest = points[++first]) {
      sum -= oldest.level * oldest.weight;
      weight -= oldest.weight;
    }
    if (weight !== limitWeight || noise !== limitNoise) {
      limitWeight = weight;
      limitNoise = noise;
      // Real noise drifts, so averaging is trusted to remove only part of it.
      const spread = noise.sigma * (1 + 2.5 / Math.sqrt(weight));
      limit = Math.max(spread, noise.step * 1.25, size * LEAST_RISE);
    }
    means[at] = sum / weight;
    limits[at] = limit;
  }
}

/** Averages the believable readings to a point in about 10 minutes. */
export function* smooth({believed, size, batchesOf}: Trace): Steps<Smoothed> {
  const points: TracePoint[] = [];
  for (const batch of batchesOf(believed)) {
    addPoints(believed, batch, size, points);
    yield 0.6;
  }
  const smoothed = {
    points,
    size,
    means: new Float64Array(points.length),
    limits: new Float64Array(points.length),
  };
  for (let from = 0; from < points.length; from += BATCH) {
    smoothFrom(from, smoothed);
    yield 0.65;
  }
  return smoothed;
}
