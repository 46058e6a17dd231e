import {indexFrom} from 'analysis/series';
import type {Steps} from 'tools/steps';
import {DAY, HOUR} from 'tools/time';
import {type Smoothed, SMOOTHING} from './points';
import {BATCH, REFILL_SHARE, STANDS_FOR} from './trace';

/** Rain that pauses for longer than this is two inflows. */
const RAIN_PAUSE = 12 * HOUR;
/** The same for a truck or a pump, which adds at least this share of the tank in an hour. */
const POURING_PAUSE = HOUR;
const POURED_AN_HOUR = 0.045;
/** A level is averaged over at most this long beside a rise. */
const LONGEST_REST = 1.5 * HOUR;
/** A swing recurs within these hours of its time, on enough of the days around it. */
const SWING = {within: 4 * HOUR, days: 3, fewest: 3};
/** As shares of the tank: a swing is small, or at least slow. */
const SMALL_SWING = 0.025;
const SWING_AN_HOUR = 0.015;

/** As a share of the tank, from one point to the next. */
const STEEP_STEP = 0.02;

/** A point beside a rise, the level there, and that level's standard error. */
export interface Edge {
  at: number;
  /** That of its reading nearest to the rise. */
  time: number;
  level: number;
  error: number;
}

export interface Rise {
  from: Edge;
  to: Edge;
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
function peakAfter(
  {points, means, limits, size}: Smoothed,
  low: number,
  start: number,
): number {
  let peak = start;
  let gained = start;
  for (let at = start + 1; at < points.length; at++) {
    if (means[at] > means[peak]) {
      peak = at;
    }
    if (means[at] > means[gained] + limits[at] / 2) {
      gained = at;
    } else {
      const hours = (points[gained].time - points[start].time) / HOUR;
      const isPoured =
        means[gained] - means[low] > size * POURED_AN_HOUR * Math.max(1, hours);
      if (
        means[at] < means[peak] - limits[at] ||
        points[at].time - points[gained].time >
          (isPoured ? POURING_PAUSE : RAIN_PAUSE)
      ) {
        break;
      }
    }
  }
  return peak;
}

/** The level at a point, with those beyond it in which the water stood still. */
function restingAt({points}: Smoothed, at: number, outward: 1 | -1): Edge {
  const {time, first, last, noise} = points[at];
  let {level, weight} = points[at];
  for (let next = at + outward; points[next]; next += outward) {
    const point = points[next];
    const spread = noise.sigma * Math.sqrt(1 / weight + 1 / point.weight);
    if (
      Math.abs(point.time - time) > LONGEST_REST ||
      Math.abs(point.level - level) > 1.5 * spread
    ) {
      break;
    }
    weight += point.weight;
    level += ((point.level - level) * point.weight) / weight;
  }
  // Rounding does not average out.
  const error = Math.max(noise.sigma / Math.sqrt(weight), noise.step * 0.3);
  return {at, time: outward > 0 ? first : last, level, error};
}

/**
 * Where a rise meets the level at `extreme`, looking outward from `inside` and
 * not past `bound`. The extreme itself may lie anywhere along a flat night.
 */
function edgeOf(
  smoothed: Smoothed,
  inside: number,
  extreme: number,
  bound: number,
  outward: 1 | -1,
): Edge {
  const {points, means, limits, size} = smoothed;
  // A slow rise passes through the noise slowly, so it is followed further out.
  const isSteep =
    points[inside].level * outward - points[inside - outward].level * outward >
    limits[inside];
  const isLarge =
    Math.abs(means[extreme] - means[inside]) > (size * SMALL_SWING) / 2;
  const close = isSteep
    ? limits[extreme] * 0.75
    : Math.min(
        limits[extreme] / 2,
        isLarge ? points[extreme].noise.sigma : Infinity,
      );
  const heightAt = (at: number) => points[at].level * outward;
  // On a busy tank the hourly means cut the corner; the points themselves show it.
  let top = means[extreme] * outward;
  let furthest = inside;
  for (; ; furthest += outward) {
    top = Math.max(top, heightAt(furthest) - close);
    if (
      furthest === bound ||
      (points[furthest + outward].time - points[extreme].time) * outward >
        SMOOTHING
    ) {
      break;
    }
  }
  let at = inside;
  while (at !== furthest && heightAt(at) < top - close) {
    at += outward;
  }
  return restingAt(smoothed, at, outward);
}

/** The hourly means lag or lead a quick rise on a busy tank. Gives the point that a far step up leads to, if one is near. */
function steepestNear({points, size}: Smoothed, middle: number, first: number) {
  const isNear = (at: number) =>
    at > first && Math.abs(points[at]?.time - points[middle].time) <= SMOOTHING;
  const stepTo = (at: number) => points[at].level - points[at - 1].level;
  let steepest = middle;
  for (const way of [-1, 1]) {
    for (let at = middle + way; isNear(at); at += way) {
      if (stepTo(at) > Math.max(stepTo(steepest), size * STEEP_STEP)) {
        steepest = at;
      }
    }
  }
  return steepest;
}

/**
 * Warmth changes what a sensor reads, so the level seems to rise a little at
 * about the same time each day. Rain keeps no such hours. A small rise that
 * leaves the level where it was the day before is a swing too.
 */
function findSwings(rises: Rise[], {points, means, size}: Smoothed): Set<Rise> {
  /** The change over the day around a rise. */
  function lasting({from, to}: Rise): number {
    let [first, last] = [from.at, to.at];
    while (points[first - 1]?.time >= points[from.at].time - DAY / 2) {
      first--;
    }
    while (points[last + 1]?.time <= points[to.at].time + DAY / 2) {
      last++;
    }
    return means[last] - means[first];
  }

  const small = rises.flatMap(rise => {
    const [start, end] = [points[rise.from.at].time, points[rise.to.at].time];
    const share = (rise.to.level - rise.from.level) / size;
    const most = Math.max(SMALL_SWING, (SWING_AN_HOUR * (end - start)) / HOUR);
    return share < Math.min(most, REFILL_SHARE) && end - start < DAY
      ? [{rise, time: (start + end) / 2}]
      : [];
  });
  const times = small.map(({time}) => time);
  const risesAround = (time: number) =>
    times[indexFrom(times, time - SWING.within)] <= time + SWING.within;
  const swings = new Set<Rise>();
  for (const {rise, time} of small) {
    let others = 0;
    for (let days = 1; days <= SWING.days; days++) {
      others += Number(risesAround(time - days * DAY));
      others += Number(risesAround(time + days * DAY));
    }
    const gain = rise.to.level - rise.from.level;
    if (
      others >= SWING.fewest ||
      (gain < size * SMALL_SWING && Math.abs(lasting(rise)) < gain / 2)
    ) {
      swings.add(rise);
    }
  }
  return swings;
}

/** Every rise above the noise that lasts, however slow, with the daily swings set apart. */
export function* findRises(
  smoothed: Smoothed,
): Steps<{rises: Rise[]; swings: Rise[]}> {
  const {means, limits} = smoothed;
  const last = means.length - 1;
  const rises: Rise[] = [];
  for (let at = 1, low = 0, first = 0, work = 0; at <= last; at++) {
    const gain = means[at] - means[low];
    if (gain <= 0) {
      low = at;
    } else if (gain > limits[at] && gain > limits[low]) {
      if (stands(smoothed, at, means[low] + limits[at] / 2)) {
        const peak = peakAfter(smoothed, low, at);
        let middle = low + 1;
        while (means[middle] < (means[low] + means[peak]) / 2) {
          middle++;
        }
        middle = steepestNear(smoothed, middle, first);
        const from = edgeOf(smoothed, middle - 1, low, first, -1);
        const to = edgeOf(smoothed, middle, peak, last, 1);
        const open = rises[rises.length - 1];
        // Heavy draws just before a rise can make the means dip in the middle of it.
        if (open?.to.at === from.at && to.level > from.level) {
          open.to = to;
        } else if (to.level > from.level) {
          rises.push({from, to});
        }
        first = to.at;
        low = at = Math.max(peak, first);
      }
    }
    if (++work % BATCH === 0) {
      yield 0.7;
    }
  }
  const swings = findSwings(rises, smoothed);
  return {rises: rises.filter(rise => !swings.has(rise)), swings: [...swings]};
}
