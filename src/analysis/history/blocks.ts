/** The stored form of a series: see docs/storage.md. */
import type {Series} from 'analysis/series';
import type {Steps} from 'tools/steps';
import {slice, STEP_READINGS} from './pieces';

/** A block's first and last time, and where its bytes lie in the file. */
export type Block = [first: number, last: number, start: number, end: number];

/** Count, bytes for each number, base, step and scale. */
const HEAD_NUMBERS = 5;
const HEAD_BYTES = HEAD_NUMBERS * 8;
const SCALES = [1, 10, 100, 1e3, 1e4, 1e5, 1e6];
const WIDE = 8;

const padded = (bytes: number) => Math.ceil(bytes / 8) * 8;

function isWholeAt(numbers: Float64Array, scale: number): boolean {
  for (let index = 0; index < numbers.length; index++) {
    const whole = Math.round(numbers[index] * scale);
    if (whole / scale !== numbers[index] || whole > 1e15 || whole < -1e15) {
      return false;
    }
  }
  return true;
}

/** The narrowest `(base + n * step) / scale` that gives every number back exactly. At a width of 0, `n` is the index. */
function findGrid(numbers: Float64Array) {
  const scale = SCALES.find(tried => isWholeAt(numbers, tried));
  if (!scale || numbers.length === 0) {
    return {width: WIDE, base: 0, step: 1, scale: 1};
  }
  const first = Math.round(numbers[0] * scale);
  let base = first;
  let top = first;
  let step = 0;
  const slope = Math.round(numbers[1] * scale) - first || 0;
  let isEven = true;
  for (let index = 1; index < numbers.length; index++) {
    const whole = Math.round(numbers[index] * scale);
    isEven &&= whole === first + index * slope;
    base = whole < base ? whole : base;
    top = whole > top ? whole : top;
    for (let rest = whole < first ? first - whole : whole - first; rest;) {
      const next = step % rest;
      step = rest;
      rest = next;
    }
  }
  if (isEven) {
    return {width: 0, base: first, step: slope, scale};
  }
  const width =
    [1, 2, 4].find(bytes => (top - base) / step < 256 ** bytes) ?? WIDE;
  return {width, base, step, scale};
}

function viewOf(
  buffer: ArrayBufferLike,
  at: number,
  count: number,
  width: number,
) {
  const Kind = [Uint8Array, Uint16Array, Uint32Array][Math.log2(width)];
  return new (Kind ?? Float64Array)(buffer as ArrayBuffer, at, count);
}

export function pack(numbers: Float64Array): Uint8Array {
  const count = numbers.length;
  const {width, base, step, scale} = findGrid(numbers);
  const buffer = new ArrayBuffer(HEAD_BYTES + padded(count * width));
  new Float64Array(buffer).set([count, width, base, step, scale]);
  if (width === WIDE) {
    viewOf(buffer, HEAD_BYTES, count, width).set(numbers);
  } else if (width > 0) {
    const codes = viewOf(buffer, HEAD_BYTES, count, width);
    for (let index = 0; index < count; index++) {
      codes[index] = (Math.round(numbers[index] * scale) - base) / step;
    }
  }
  return new Uint8Array(buffer);
}

function unpack(buffer: ArrayBufferLike, at: number) {
  const [count, width, base, step, scale] = new Float64Array(
    buffer,
    at,
    HEAD_NUMBERS,
  );
  const numbers = new Float64Array(count);
  if (width === 0 && step === 0) {
    numbers.fill(base / scale);
  } else if (width === 0) {
    for (let index = 0; index < count; index++) {
      numbers[index] = (base + index * step) / scale;
    }
  } else if (width === WIDE) {
    numbers.set(viewOf(buffer, at + HEAD_BYTES, count, width));
  } else {
    const codes = viewOf(buffer, at + HEAD_BYTES, count, width);
    for (let index = 0; index < count; index++) {
      numbers[index] = (base + codes[index] * step) / scale;
    }
  }
  return {numbers, end: at + HEAD_BYTES + padded(count * width)};
}

/** Several series as the bytes of one file, with the blocks of each. */
export function* encodeBlocks(
  all: Series[],
): Steps<{bytes: Uint8Array; blocks: Block[][]}> {
  const parts: [bytes: Uint8Array, at: number][] = [];
  const blocks: Block[][] = all.map(() => []);
  let size = 0;
  for (const [index, series] of all.entries()) {
    for (let from = 0; from < series.times.length; from += STEP_READINGS) {
      const {times, values, intervals, conflicts} = slice(
        series,
        from,
        from + STEP_READINGS,
      );
      const start = size;
      for (const numbers of [
        times,
        values,
        intervals,
        Float64Array.from(conflicts, ({time}) => time),
        Float64Array.from(conflicts, ({value}) => value),
      ]) {
        const part = pack(numbers);
        parts.push([part, size]);
        size += part.length;
        yield (index + from / series.times.length) / all.length;
      }
      blocks[index].push([times[0], times[times.length - 1], start, size]);
    }
  }
  const bytes = new Uint8Array(size);
  parts.forEach(([part, at]) => bytes.set(part, at));
  return {bytes, blocks};
}

/** Gives the packed columns that `bytes` holds, one at each call. */
export function columnReader(bytes: Uint8Array) {
  const aligned = bytes.byteOffset % 8 === 0 ? bytes : new Uint8Array(bytes);
  let at = aligned.byteOffset;
  return () => {
    const {numbers, end} = unpack(aligned.buffer, at);
    at = end;
    return numbers;
  };
}

/** Reads the block that `bytes` begins with. */
export function decodeBlock(bytes: Uint8Array): Series {
  const next = columnReader(bytes);
  const [times, values, intervals] = [next(), next(), next()];
  const [otherTimes, otherValues] = [next(), next()];
  const conflicts = Array.from(otherTimes, (time, index) => ({
    time,
    value: otherValues[index],
  }));
  return {times, values, intervals, conflicts};
}

/** The blocks that touch a period, and the nearest on each side of it. */
export function blocksAround<Item extends {block: Block}>(
  items: Item[],
  start: number,
  end: number,
): Item[] {
  let from = -Infinity;
  let to = Infinity;
  for (const {block} of items) {
    for (const time of [block[0], block[1]]) {
      from = time < start ? Math.max(from, time) : from;
      to = time >= end ? Math.min(to, time) : to;
    }
  }
  return items.filter(
    ({block}) =>
      (block[1] >= start || block[1] === from) &&
      (block[0] < end || block[0] === to),
  );
}
