import {indexFrom, type Series} from 'analysis/series';
import type {Steps} from 'tools/steps';
import {HOUR, MINUTE} from 'tools/time';
import {withoutBursts} from './bursts';
import {type Gauge, OVERSHOOT} from './gauge';
import {type Noise, noiseOfWeek, type Readings, WEEK} from './noise';
import {clamp, quantile} from './numbers';
import {
  BATCH,
  LEAST_SPIKE,
  POINT_SPACING,
  SPIKE_SIGMAS,
  type Trace,
  WILD,
} from './trace';

const MEDIAN_SPAN = 6 * HOUR;
const POLLS_AN_EXTREME = 4;
/** As a share of the tank. */
const LEAST_END_SPIKE = 0.02;

function sizeOf({values}: Series, {full, scale}: Gauge): number {
  if (full < Infinity) {
    return full;
  }
  const sample: number[] = [];
  const stride = Math.ceil(values.length / 1000);
  for (let at = 0; at < values.length; at += stride) {
    sample.push(values[at] * scale);
  }
  return Math.max(1, quantile(sample, 0.95));
}

function copyInRange(
  series: Series,
  from: number,
  {scale, offset, full}: Gauge,
  margin: number,
  {times, levels}: Readings,
  count: number,
): number {
  const {times: allTimes, values} = series;
  const to = Math.min(values.length, from + BATCH);
  const lowest = -margin;
  const highest = full + margin;
  for (let at = from; at < to; at++) {
    const level = values[at] * scale + offset;
    if (level >= lowest && level <= highest) {
      times[count] = allTimes[at];
      levels[count++] = level;
    }
  }
  return count;
}

function medianOfFive(levels: Float64Array, first: number): number {
  const a = levels[first];
  const b = levels[first + 1];
  const c = levels[first + 2];
  const d = levels[first + 3];
  const e = levels[first + 4];
  // The lowest and the highest of four cannot be the middle of five.
  const low = Math.max(a < b ? a : b, c < d ? c : d);
  const high = Math.min(a < b ? b : a, c < d ? d : c);
  return low < high ? clamp(e, low, high) : clamp(e, high, low);
}

/**
 * The first of the five readings that judge one: those around it or, beside a
 * gap or an end, those on its own side. -1 where they are too sparse.
 */
function neighboursOf(times: Float64Array, at: number): number {
  const spanFrom = (first: number) =>
    first >= 0 && first + 4 < times.length
      ? times[first + 4] - times[first]
      : Infinity;
  const around = spanFrom(at - 2);
  if (around <= MEDIAN_SPAN) {
    return at - 2;
  }
  const longest = Math.min(MEDIAN_SPAN, around / 2);
  return (
    [at - 3, at - 1, at - 4, at].find(first => spanFrom(first) <= longest) ?? -1
  );
}

/** How far a reading lies from the median of the five from `first`. */
function offMedian(levels: Float64Array, at: number, first: number): number {
  const median = medianOfFive(levels, first);
  const off = levels[at] - median;
  const outward = at - first - 2;
  if (outward === 0) {
    return Math.abs(off);
  }
  // From one side the median lags, so a trend that was under way may go on.
  const inner = clamp(first - Math.sign(outward), 0, levels.length - 5);
  const trend =
    (median - medianOfFive(levels, inner)) * Math.abs(outward) * 1.5;
  return Math.abs(off - clamp(off, Math.min(0, trend), Math.max(0, trend)));
}

/** Adds the points of readings `from` up to `to`, leaving out spikes. */
function addPoints(
  readings: Readings,
  from: number,
  to: number,
  noise: Noise,
  {points, size, wildTimes}: Trace,
): void {
  const {times, levels} = readings;
  const last = times.length - 1;
  const limit = Math.max(noise.sigma * SPIKE_SIGMAS, size * LEAST_SPIKE);
  const endLimit = Math.max(limit, size * LEAST_END_SPIKE);
  const wild = Math.max(size * WILD, noise.step * 1.5);
  const near = Math.min(limit, wild);
  const nearBelow = -near;
  const span = POINT_SPACING * 0.95;
  const beforeLast = Math.min(to, last);
  let count = points.length;
  let at = from;
  while (at < to) {
    const start = times[at];
    // The last reading stands alone, so that the latest level does not lag.
    const stop = at === last ? to : beforeLast;
    const end = start + span;
    let weight = 0;
    let timeSum = 0;
    let levelSum = 0;
    let level = levels[at];
    let back = at > 0 ? level - levels[at - 1] : Infinity;
    for (let time = start; at < stop && time < end; time = times[++at]) {
      const next = at < last ? levels[at + 1] : Infinity;
      const ahead = next - level;
      // Three of five close together hold the median, which spares finding it.
      let isSound =
        back <= near &&
        back >= nearBelow &&
        ahead <= near &&
        ahead >= nearBelow;
      if (!isSound) {
        const first = neighboursOf(times, at);
        const off = first < 0 ? 0 : offMedian(levels, at, first);
        isSound = off <= (first === at - 2 ? limit : endLimit);
        if (off > wild) {
          wildTimes.push(time);
        }
      }
      if (isSound) {
        weight++;
        timeSum += time - start;
        levelSum += level;
      }
      level = next;
      back = ahead;
    }
    if (weight > 0) {
      const time = timeSum ? start + Math.round(timeSum / weight) : start;
      points[count++] = {time, level: levelSum / weight, weight, noise};
    }
  }
}

/**
 * Live history keeps the lowest and highest of each minute's polls, so every
 * spike is in it but few of the sound polls are. Only a share of those counts.
 */
function withoutBias(wildTimes: number[], {times, intervals}: Series) {
  let extremes = 0;
  return wildTimes.filter(time => {
    const at = indexFrom(times, time);
    const minute = time - (time % MINUTE);
    const isExtreme =
      intervals[at] >= MINUTE &&
      (times[at - 1] >= minute || times[at + 1] < minute + MINUTE);
    return !isExtreme || ++extremes % POLLS_AN_EXTREME === 0;
  });
}

/**
 * Whether the last reading jumps, and the ones that would tell a spike are
 * still to come. Where readings have been sparse, none will.
 */
export function endsInDoubt({times, levels, size}: Trace, interval: number) {
  const last = times.length - 1;
  const spacing = last > 1 ? times[last - 1] - times[last - 2] : interval;
  return (
    spacing * 4 <= MEDIAN_SPAN &&
    neighboursOf(times, last) < 0 &&
    Math.abs(levels[last] - levels[last - 1]) > size * WILD
  );
}

/** Turns readings into levels, without spikes and those outside the tank. */
export function* despike(series: Series, gauge: Gauge): Steps<Trace> {
  const total = series.times.length;
  const size = sizeOf(series, gauge);
  const room = {
    times: new Float64Array(total),
    levels: new Float64Array(total),
  };
  let count = 0;
  for (let from = 0; from < total; from += BATCH) {
    count = copyInRange(series, from, gauge, size * OVERSHOOT, room, count);
    yield (0.1 * from) / total;
  }
  const times = room.times.subarray(0, count);
  const readings = {times, levels: room.levels.subarray(0, count)};

  const trace: Trace = {...readings, points: [], size, wildTimes: []};
  for (let from = 0; from < count;) {
    const week = Math.floor(times[from] / WEEK) * WEEK;
    const noise = noiseOfWeek(readings, week, size);
    const weekEnd = indexFrom(times, week + WEEK);
    while (from < weekEnd) {
      const to = Math.min(weekEnd, from + BATCH);
      addPoints(readings, from, to, noise, trace);
      from = to;
      yield 0.1 + (0.5 * from) / count;
    }
  }
  return {
    ...trace,
    points: yield* withoutBursts(trace),
    wildTimes: withoutBias(trace.wildTimes, series),
  };
}
