import type {Steps} from 'tools/steps';
import {HOUR, MINUTE} from 'tools/time';
import {BATCH, STANDS_FOR, type Trace, type TracePoint} from './trace';

const SMOOTHING = 31 * MINUTE;
/** Rain that pauses for longer than this is two inflows. */
const LONGEST_PAUSE = 12 * HOUR;
/** As a share of the tank. */
const LEAST_RISE = 0.003;

/** The points at which an inflow starts and ends. */
export interface Rise {
  from: number;
  to: number;
}

export interface Smoothed {
  points: TracePoint[];
  /** At each point, the mean level of the hour around it. */
  means: Float64Array;
  /** At each point, the least change in `means` that noise cannot explain. */
  limits: Float64Array;
}

/** Fills in the means and limits of a batch of points. */
function smoothFrom(
  from: number,
  size: number,
  {points, means, limits}: Smoothed,
) {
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
      const spread = noise.sigma * (2 + 2.5 / Math.sqrt(weight));
      limit = Math.max(spread, noise.step * 1.25, size * LEAST_RISE);
    }
    means[at] = sum / weight;
    limits[at] = limit;
  }
}

export function* smooth({points, size}: Trace): Steps<Smoothed> {
  const smoothed = {
    points,
    means: new Float64Array(points.length),
    limits: new Float64Array(points.length),
  };
  for (let from = 0; from < points.length; from += BATCH) {
    smoothFrom(from, size, smoothed);
    yield 0.65;
  }
  return smoothed;
}

/** Whether the level is still up an hour later, where a reading can tell. */
function stands({points, means}: Smoothed, at: number, above: number): boolean {
  const due = points[at].time + STANDS_FOR;
  let later = at;
  while (later < points.length - 1 && points[later].time < due) {
    later++;
  }
  return points[later].time > due + 2 * STANDS_FOR || means[later] > above;
}

/** The highest point before the level turns down or stops gaining. */
function peakAfter({points, means, limits}: Smoothed, start: number): number {
  let peak = start;
  let gained = start;
  for (let at = start + 1; at < points.length; at++) {
    if (means[at] > means[peak]) {
      peak = at;
    }
    if (means[at] > means[gained] + limits[at] / 2) {
      gained = at;
    } else if (
      means[at] < means[peak] - limits[at] ||
      points[at].time - points[gained].time > LONGEST_PAUSE
    ) {
      break;
    }
  }
  return peak;
}

/**
 * Where a rise meets the level at `extreme`, looking outward from `inside`.
 * The extreme itself may lie anywhere along a flat night.
 */
function edge(
  {points, means, limits}: Smoothed,
  inside: number,
  extreme: number,
  outward: 1 | -1,
): number {
  const close = Math.min(
    limits[extreme] / 3,
    points[extreme].noise.sigma * 1.5,
  );
  let at = inside;
  while (at !== extreme && (means[extreme] - means[at]) * outward > close) {
    at += outward;
  }
  // Smoothing spreads a sudden rise out; the points themselves show its edge.
  const {time} = points[at];
  const level = means[at];
  while (
    at !== inside &&
    Math.abs(points[at - outward].time - time) <= SMOOTHING &&
    (level - points[at - outward].level) * outward <= close
  ) {
    at -= outward;
  }
  return at;
}

/** The means level off before the last point does, so a filling that goes on would seem over. */
function orStillFilling({points, limits}: Smoothed, end: number): number {
  const last = points.length - 1;
  return points[last].time - points[end].time <= SMOOTHING &&
    points[last].level > points[end].level + limits[last]
    ? last
    : end;
}

/** Every rise above the noise that lasts, however slow. */
export function* findRises(smoothed: Smoothed): Steps<Rise[]> {
  const {means, limits} = smoothed;
  const rises: Rise[] = [];
  for (let at = 1, low = 0, work = 0; at < means.length; at++) {
    const gain = means[at] - means[low];
    if (gain <= 0) {
      low = at;
    } else if (gain > limits[at] && gain > limits[low]) {
      if (stands(smoothed, at, means[low] + limits[at] / 2)) {
        const peak = peakAfter(smoothed, at);
        let middle = low + 1;
        while (means[middle] < (means[low] + means[peak]) / 2) {
          middle++;
        }
        const to = orStillFilling(smoothed, edge(smoothed, middle, peak, 1));
        rises.push({from: edge(smoothed, middle - 1, low, -1), to});
        low = at = Math.max(peak, to);
      }
    }
    if (++work % BATCH === 0) {
      yield 0.7;
    }
  }
  return rises;
}
