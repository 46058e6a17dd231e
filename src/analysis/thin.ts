import type {Steps} from 'tools/steps';
import type {Period} from 'types';
import {
  HOLD_INTERVALS,
  holdEnd,
  indexFrom,
  type Point,
  type Series,
} from './series';

/** Finds the highest of any run of values without reading them all. */
interface Peaks {
  /** 1 finds the highest value, -1 the lowest. */
  sign: number;
  values: Float64Array;
  /** A binary tree over the blocks, each node the index of its peak. */
  tree: Int32Array;
}

/** What `thin` needs to know of a series. Make it once, with `summarise`. */
export interface Summary {
  series: Series;
  lows: Peaks;
  highs: Peaks;
  /** The sum of value times hold, and of the holds, before each block. */
  areas: Float64Array;
  holds: Float64Array;
  /** The index of each reading that a gap follows, and of the last reading. */
  breaks: number[];
}

export interface Thinned {
  /** Runs of readings to join with a line. A run of one is drawn as a dot. */
  pieces: Point[][];
  /** Of the readings that hold within the period; undefined if none does. */
  stats?: {min: Point; max: Point; mean: number};
}

const BLOCK = 16;
const BLOCKS_A_STEP = 512;

/** Of two indices the one with the further value, or the earlier of equals. */
function further({sign, values}: Peaks, a: number, b: number): number {
  const lead = sign * (values[a] - values[b]);
  return lead > 0 || (lead === 0 && a < b) ? a : b;
}

function scan({sign, values}: Peaks, from: number, to: number): number {
  let peak = from;
  let best = sign * values[from];
  for (let index = from + 1; index < to; index++) {
    if (sign * values[index] > best) {
      best = sign * values[index];
      peak = index;
    }
  }
  return peak;
}

function peakOf(peaks: Peaks, from: number, to: number): number {
  let left = Math.floor(from / BLOCK) + 1;
  let right = Math.floor((to - 1) / BLOCK);
  if (left >= right) {
    return scan(peaks, from, to);
  }
  let peak = further(
    peaks,
    scan(peaks, from, left * BLOCK),
    scan(peaks, right * BLOCK, to),
  );
  const {tree} = peaks;
  left += tree.length / 2;
  right += tree.length / 2;
  for (; left < right; left >>= 1, right >>= 1) {
    if (left & 1) {
      peak = further(peaks, peak, tree[left++]);
    }
    if (right & 1) {
      peak = further(peaks, peak, tree[--right]);
    }
  }
  return peak;
}

/** The highest (1) or lowest (-1) of the rows at each time, where rows disagree. */
export function furthestValues(series: Series, sign: number): Float64Array {
  const {times, conflicts} = series;
  const values = conflicts.length ? series.values.slice() : series.values;
  for (const {time, value} of conflicts) {
    const index = indexFrom(times, time);
    if (sign * value > sign * values[index]) {
      values[index] = value;
    }
  }
  return values;
}

const emptyPeaks = (series: Series, sign: number, blocks: number): Peaks => ({
  sign,
  values: furthestValues(series, sign),
  tree: new Int32Array(2 * blocks),
});

/** The indices of the readings that hold at some time within a period. */
export function holdingWithin(series: Series, {start, end}: Period) {
  const next = indexFrom(series.times, start);
  const from = next > 0 && holdEnd(series, next - 1) > start ? next - 1 : next;
  return {from, to: start < end ? indexFrom(series.times, end) : from};
}

/** The sums of value times hold and of the holds, noting where the line breaks. */
function weigh(series: Series, from: number, to: number, breaks?: number[]) {
  const {times, values, intervals} = series;
  let area = 0;
  let held = 0;
  for (let index = from; index < to; index++) {
    let hold = times[index + 1] - times[index];
    if (!(hold <= HOLD_INTERVALS * intervals[index])) {
      hold = intervals[index];
      breaks?.push(index);
    }
    area += hold * values[index];
    held += hold;
  }
  return {area, held};
}

export function* summarise(series: Series): Steps<Summary> {
  const count = series.times.length;
  const blocks = Math.ceil(count / BLOCK);
  const lows = emptyPeaks(series, -1, blocks);
  const highs = emptyPeaks(series, 1, blocks);
  const areas = new Float64Array(blocks + 1);
  const holds = new Float64Array(blocks + 1);
  const breaks: number[] = [];
  for (let block = 0; block < blocks; block++) {
    const from = block * BLOCK;
    const to = Math.min(count, from + BLOCK);
    const {area, held} = weigh(series, from, to, breaks);
    areas[block + 1] = areas[block] + area;
    holds[block + 1] = holds[block] + held;
    lows.tree[blocks + block] = scan(lows, from, to);
    highs.tree[blocks + block] = scan(highs, from, to);
    if (block % BLOCKS_A_STEP === BLOCKS_A_STEP - 1) {
      yield block / blocks;
    }
  }
  for (const peaks of [lows, highs]) {
    const {tree} = peaks;
    for (let node = blocks - 1; node > 0; node--) {
      tree[node] = further(peaks, tree[2 * node], tree[2 * node + 1]);
      if (node % (16 * BLOCKS_A_STEP) === 0) {
        yield 1;
      }
    }
  }
  return {series, lows, highs, areas, holds, breaks};
}

/** The lowest and highest readings that hold within a period, and their mean by time. */
function statsOf(
  {series, lows, highs, areas, holds}: Summary,
  {start, end}: Period,
): Thinned['stats'] {
  const {times, values} = series;
  const {from, to} = holdingWithin(series, {start, end});
  if (from >= to) {
    return undefined;
  }
  const upTo = (index: number) => {
    const block = Math.floor(index / BLOCK);
    const {area, held} = weigh(series, block * BLOCK, index);
    return {area: area + areas[block], held: held + holds[block]};
  };
  const before = upTo(from);
  const all = upTo(to);
  const early = Math.max(0, start - times[from]);
  const late = Math.max(0, holdEnd(series, to - 1) - end);
  const mean =
    (all.area - before.area - early * values[from] - late * values[to - 1]) /
    (all.held - before.held - early - late);
  const [min, max] = [lows, highs].map(peaks => {
    const index = peakOf(peaks, from, to);
    return {time: times[index], value: peaks.values[index]};
  });
  return {min, max, mean: Math.min(max.value, Math.max(min.value, mean))};
}

/**
 * The line to draw over a period that is `buckets` wide. Each bucket keeps its
 * lowest and highest reading and those at the edge of a gap. A reading just
 * outside the period is kept if the line runs on to it, so clip when drawing.
 */
export function thin(
  summary: Summary,
  period: Period,
  buckets: number,
): Thinned {
  const {series, lows, highs, breaks} = summary;
  const {times, values} = series;
  const {start, end} = period;
  const pieces: Point[][] = [];
  let piece: Point[] = [];
  const add = (index: number, value = values[index]) => {
    const last = piece[piece.length - 1];
    if (last?.time !== times[index] || last.value !== value) {
      piece.push({time: times[index], value});
    }
  };
  const breaksAfter = (index: number) =>
    breaks[indexFrom(breaks, index)] === index;
  const addRun = (from: number, to: number, closes: boolean) => {
    if (piece.length === 0) {
      add(from);
    }
    const low = peakOf(lows, from, to);
    const high = peakOf(highs, from, to);
    if (low <= high) {
      add(low, lows.values[low]);
    }
    add(high, highs.values[high]);
    if (low > high) {
      add(low, lows.values[low]);
    }
    if (closes) {
      add(to - 1);
      pieces.push(piece);
      piece = [];
    }
  };

  let from = indexFrom(times, start);
  if (from > 0 && !breaksAfter(from - 1)) {
    add(from - 1);
  }
  const count = Math.max(1, Math.ceil(buckets));
  for (let bucket = 1; bucket <= count; bucket++) {
    const edge =
      bucket < count ? start + ((end - start) * bucket) / count : end;
    const to = times[from] < edge ? indexFrom(times, edge) : from;
    const firstBreak = breaks[indexFrom(breaks, from)];
    if (firstBreak < to) {
      // Gaps between a bucket's first and last are narrower than it, and not drawn.
      const lastBreak = breaks[indexFrom(breaks, to) - 1];
      addRun(from, firstBreak + 1, true);
      if (lastBreak > firstBreak) {
        addRun(firstBreak + 1, lastBreak + 1, true);
      }
      from = lastBreak + 1;
    }
    if (from < to) {
      addRun(from, to, false);
    }
    from = to;
  }
  if (piece.length > 0) {
    add(from - 1);
    add(from);
    pieces.push(piece);
  }
  return {pieces, stats: statsOf(summary, period)};
}
