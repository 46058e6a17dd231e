/** Live readings: how they are thinned, stored and read back. */
import {
  HOLD_INTERVALS,
  indexFrom,
  toSeries,
  type Point,
  type Series,
} from 'analysis/series';
import {inStretches} from 'analysis/seriesOrder';
import {concatBytes} from '@noble/hashes/utils.js';
import {deflateSync, inflateSync} from 'fflate';
import {runAtOnce, type Steps} from 'tools/steps';
import {MINUTE} from 'tools/time';
import {columnReader, pack} from './blocks';
import {checksumOfBytes} from './fileBytes';

export interface LivePoint extends Point {
  /** How often the device was taking readings, in milliseconds; 0 if unknown. */
  cadence: number;
}

export const LIVE_INTERVAL = MINUTE;
export const RECORD_BYTES = 24;
const WORDS = RECORD_BYTES / 4;

function checkOf(words: Int32Array, at: number): number {
  let check = 0x4c495631;
  for (let word = at; word < at + WORDS - 1; word++) {
    check = Math.imul(check ^ words[word], 0x9e3779b1);
    check ^= check >>> 15;
  }
  return check;
}

export function encodePoints(points: LivePoint[]): Uint8Array {
  const buffer = new ArrayBuffer(points.length * RECORD_BYTES);
  const numbers = new Float64Array(buffer);
  const words = new Int32Array(buffer);
  points.forEach(({time, value, cadence}, index) => {
    const at = index * WORDS;
    numbers[at / 2] = time;
    numbers[at / 2 + 1] = value;
    words[at + 4] = cadence;
    words[at + 5] = checkOf(words, at);
  });
  return new Uint8Array(buffer);
}

/**
 * The whole records of a file. One that a kill cut short is skipped; its end
 * is missing or was filled with zeros. Any other bad record counts as damage.
 */
export function decodePoints(bytes: Uint8Array) {
  const count = Math.floor(bytes.length / RECORD_BYTES);
  const {buffer} = new Uint8Array(bytes.subarray(0, count * RECORD_BYTES));
  const numbers = new Float64Array(buffer);
  const words = new Int32Array(buffer);
  const points: LivePoint[] = [];
  let damaged = false;
  for (let at = 0; at < words.length; at += WORDS) {
    if (words[at + 5] === checkOf(words, at)) {
      points.push({
        time: numbers[at / 2],
        value: numbers[at / 2 + 1],
        cadence: words[at + 4],
      });
    } else {
      damaged ||= words[at + 5] >>> 24 !== 0;
    }
  }
  return {points, damaged};
}

const checksumBytes = (bytes: Uint8Array) =>
  new Uint8Array(Int32Array.of(runAtOnce(checksumOfBytes(bytes))).buffer);

/** A finished day in about three bytes a point. A cadence under a minute makes no difference, and is not kept. */
export function packPoints(points: LivePoint[]): Uint8Array {
  const sorted = [...points].sort((a, b) => a.time - b.time);
  const columns = [
    [sorted[0].time],
    sorted.map(({time}, index) => time - sorted[Math.max(0, index - 1)].time),
    sorted.map(({value}) => value),
    sorted.map(({cadence}) => (cadence > LIVE_INTERVAL ? cadence : 0)),
  ].map(numbers => pack(Float64Array.from(numbers)));
  const body = deflateSync(concatBytes(...columns));
  return concatBytes(checksumBytes(body), body);
}

export function unpackPoints(bytes: Uint8Array) {
  const body = bytes.subarray(4);
  if (checksumBytes(body).some((byte, index) => byte !== bytes[index])) {
    return {points: [], damaged: true};
  }
  const next = columnReader(inflateSync(body));
  let [time] = next();
  const [steps, values, cadences] = [next(), next(), next()];
  const points = Array.from(steps, (step, index): LivePoint => ({
    time: (time += step),
    value: values[index],
    cadence: cadences[index],
  }));
  return {points, damaged: false};
}

/** The points from a time on, and the last before it. They may be in any order. */
export function pointsFrom(points: LivePoint[], start: number): LivePoint[] {
  let before = -Infinity;
  for (let index = 0; index < points.length; index++) {
    const {time} = points[index];
    before = time < start && time > before ? time : before;
  }
  return points.filter(({time}) => time >= before);
}

/** The lowest and highest of a minute's points, once `point` has joined them. */
export function keepExtremes(kept: LivePoint[], point: LivePoint): LivePoint[] {
  const all = [...kept, point];
  const low = all.reduce((a, b) => (b.value < a.value ? b : a));
  const high = all.reduce((a, b) => (b.value > a.value ? b : a));
  return all.filter(one => one === low || one === high);
}

const LONGEST_UNCONFIRMED = 15 * MINUTE;
const LONGEST_CADENCE = 24 * 60 * MINUTE;

/** One long wait is a stuck sensor; two in a row are a slow one. */
export function cadenceOf(spacing: number, spacingBefore: number): number {
  if (spacingBefore > 0) {
    return Math.round(Math.min(spacing, spacingBefore, LONGEST_CADENCE));
  }
  return spacing <= LONGEST_UNCONFIRMED ? Math.round(spacing) : 0;
}

/**
 * A series of points in any order, repeats included. A point holds for the
 * device's cadence, so time when the phone was away is always a gap.
 */
export function seriesOfPoints(points: LivePoint[]): Series {
  const inOrder = points.every(
    (point, index) => index === 0 || points[index - 1].time < point.time,
  );
  const sorted = inOrder
    ? points
    : [...points].sort((a, b) => a.time - b.time || a.value - b.value);
  const series = toSeries(
    sorted.map(({time}) => time),
    sorted.map(({value}) => value),
    LIVE_INTERVAL,
  );
  const {times, intervals} = series;
  for (const {time, cadence} of sorted) {
    if (cadence > LIVE_INTERVAL) {
      const index = indexFrom(times, time);
      intervals[index] = Math.max(intervals[index], cadence);
    }
  }
  return series;
}

/** The first point of a visit was taken before the cadence was known, and gets the next one's. */
export const shareCadence = ({times, intervals}: Series): Steps<void> =>
  inStretches(times.length - 1, (from, to) => {
    for (let index = from; index < to; index++) {
      const cadence = intervals[index + 1];
      if (
        cadence > intervals[index] &&
        times[index + 1] - times[index] <= HOLD_INTERVALS * cadence
      ) {
        intervals[index] = cadence;
      }
    }
  });
