import {indexFrom, type Series} from 'analysis/series';
import {HOUR, MINUTE} from 'tools/time';
import {BUSY, type Noise, type Readings} from './noise';
import {clamp} from './numbers';
import {type Batch, type Trace, WILD} from './trace';

const MEDIAN_SPAN = 6 * HOUR;
const POLLS_AN_EXTREME = 4;
const SPIKE_SIGMAS = 4;
/** As shares of the tank. */
const LEAST_SPIKE = 0.005;
const LEAST_END_SPIKE = 0.02;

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

/** Whether a reading carries on at the speed of the move before it, as in a filling that has just begun. */
function carriesOn({times, levels}: Readings, at: number): boolean {
  const speedTo = (to: number) =>
    (levels[to] - levels[to - 1]) / (times[to] - times[to - 1]);
  return Math.abs(speedTo(at) / speedTo(at - 1) - 1) < 0.3;
}

/** How far a reading lies from the median of the five from `first`. */
function offMedian(readings: Readings, at: number, first: number): number {
  const {times, levels} = readings;
  const median = medianOfFive(levels, first);
  const off = levels[at] - median;
  const outward = Math.sign(at - first - 2);
  if (outward === 0) {
    return Math.abs(off);
  }
  if (outward > 0 && carriesOn(readings, at)) {
    return 0;
  }
  // From one side the median lags, so a trend that was under way may go on.
  const inner = clamp(first - 2 * outward, 0, levels.length - 5);
  const middle = times[first + 2];
  const reach =
    inner === first ? 0 : (times[at] - middle) / (middle - times[inner + 2]);
  const trend =
    (median - medianOfFive(levels, inner)) * Math.min(reach, 3) * 1.5;
  return Math.abs(off - clamp(off, Math.min(0, trend), Math.max(0, trend)));
}

/**
 * Whether a reading is this far from its median only because the level moves.
 * A median cuts the corners where draws meet a refill, so there a reading is
 * also held against its neighbour on the falling side.
 */
function isCorner(
  {times, levels}: Readings,
  at: number,
  off: number,
  {fallRate, sigma}: Noise,
  size: number,
): boolean {
  if (at < 3 || at + 4 >= levels.length) {
    return false;
  }
  const middleOfThree = (first: number) => {
    const [a, b] = [levels[first], levels[first + 1]];
    return clamp(levels[first + 2], Math.min(a, b), Math.max(a, b));
  };
  const [before, after] = [middleOfThree(at - 3), middleOfThree(at + 1)];
  const rise = Math.max(after, middleOfThree(at + 2)) - before;
  const busy = (fallRate * BUSY * (times[at + 2] - times[at - 2])) / 2;
  const largestDraw = size * WILD + busy;
  const isDraw = (from: number) => {
    const fall = levels[from] - levels[from + 1];
    return fall >= -sigma * SPIKE_SIGMAS && fall <= largestDraw;
  };
  const most = Math.max(Math.abs(after - before), rise);
  return (
    off <= Math.min(most, largestDraw) ||
    (rise > (size * WILD) / 2 &&
      levels[at] > before - 2 * largestDraw &&
      levels[at] < after + 2 * largestDraw &&
      (isDraw(at - 1) || isDraw(at)))
  );
}

/** Among sparse readings: how far one lies outside its two neighbours, if they fall as usual. */
function offNeighbours(
  {times, levels}: Readings,
  at: number,
  {fallRate, sigma}: Noise,
): number {
  const [before, after] = [levels[at - 1], levels[at + 1]];
  const usual = fallRate * (times[at + 1] - times[at - 1]);
  const fall = before - after;
  return fall >= usual / 2 - sigma && fall <= usual * 2 + sigma
    ? Math.max(0, levels[at] - before, after - levels[at])
    : 0;
}

/** Adds the spikes of a batch to `spikes` by index, and the worst of them to `wildTimes`. */
export function findSpikes(
  readings: Readings,
  {from, to, noise}: Batch,
  size: number,
  spikes: number[],
  wildTimes: number[],
): void {
  const {times, levels} = readings;
  const last = times.length - 1;
  const limit = Math.max(noise.sigma * SPIKE_SIGMAS, size * LEAST_SPIKE);
  const endLimit = Math.max(limit, size * LEAST_END_SPIKE);
  const wild = Math.max(size * WILD, noise.step * 1.5);
  const near = Math.min(limit, wild);
  const nearBelow = -near;
  let level = levels[from];
  let wasNear = from > 0 && Math.abs(level - levels[from - 1]) <= near;
  for (let at = from; at < to; at++) {
    const next = at < last ? levels[at + 1] : Infinity;
    const isNear = next - level <= near && next - level >= nearBelow;
    // Three of five close together hold the median, which spares finding it.
    if (!wasNear || !isNear) {
      const first = neighboursOf(times, at);
      const off = first < 0 ? 0 : offMedian(readings, at, first);
      if (first < 0 && offNeighbours(readings, at, noise) > endLimit) {
        spikes.push(at);
      } else if (off > near && !isCorner(readings, at, off, noise, size)) {
        if (off > (first === at - 2 ? limit : endLimit)) {
          spikes.push(at);
        }
        if (off > wild) {
          wildTimes.push(times[at]);
        }
      }
    }
    level = next;
    wasNear = isNear;
  }
}

/**
 * Live history keeps the lowest and highest of each minute's polls, so every
 * spike is in it but few of the sound polls are. Only a share of those counts.
 */
export function withoutBias(wildTimes: number[], {times, intervals}: Series) {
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
export function endsInDoubt({inRange, size}: Trace, interval: number) {
  const {times, levels} = inRange;
  const last = times.length - 1;
  const spacing = last > 1 ? times[last - 1] - times[last - 2] : interval;
  return (
    spacing * 4 <= MEDIAN_SPAN &&
    neighboursOf(times, last) < 0 &&
    Math.abs(levels[last] - levels[last - 1]) > size * WILD
  );
}
