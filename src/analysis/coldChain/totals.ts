import {
  HOLD_INTERVALS,
  holdEnd,
  type Point,
  type Series,
} from 'analysis/series';
import {holdingWithin} from 'analysis/thin';
import type {Period} from 'types';
import {countWhile} from './spans';

/** Readings are totalled in blocks, so that a period or a rule can pass over most. */
export const BLOCK = 256;

const KELVIN = 273.15;
/** ΔH/R, in kelvin. */
const ACTIVATION = 10_000;

export interface Totals {
  min: Point;
  max: Point;
  /** The time for which readings hold. */
  held: number;
  /** Sums over that time: of the temperature, and of the Arrhenius rate. */
  area: number;
  decay: number;
}

/** Rows that share a time with the readings `from` up to `to`, and disagree with them. */
export function conflictsAmong(series: Series, from: number, to: number) {
  const {times, conflicts} = series;
  return conflicts.length === 0 || from >= to
    ? []
    : conflicts.slice(
        countWhile(conflicts, ({time}) => time < times[from]),
        countWhile(conflicts, ({time}) => time <= times[to - 1]),
      );
}

/**
 * Totals one reading or more, and adds the gaps between readings to `gaps`.
 * This is the only loop over a whole history, so it spells out `holdEnd` and
 * weighs a run of equal readings once.
 */
export function total(
  series: Series,
  from: number,
  to: number,
  gaps?: Period[],
): Totals {
  const {times, values, intervals} = series;
  const exp = Math.exp;
  const reach = HOLD_INTERVALS;
  const kelvin = KELVIN;
  const activation = -ACTIVATION;
  let time = times[from];
  let value = values[from];
  let min = value;
  let max = value;
  let minAt = time;
  let maxAt = time;
  let runStart = time;
  let unknown = 0;
  let area = 0;
  let decay = 0;
  const last = to - 1;
  for (let index = from; index < last;) {
    const interval = intervals[index];
    const next = times[++index];
    if (next - time > reach * interval) {
      const gap = next - time - interval;
      gaps?.push({start: time + interval, end: next});
      unknown += gap;
      runStart += gap;
    }
    time = next;
    const nextValue = values[index];
    if (nextValue !== value) {
      const run = time - runStart;
      area += run * value;
      decay += run * exp(activation / (value + kelvin));
      runStart = time;
      value = nextValue;
      if (value < min) {
        min = value;
        minAt = time;
      } else if (value > max) {
        max = value;
        maxAt = time;
      }
    }
  }
  const end = holdEnd(series, last);
  if (end < times[to]) {
    gaps?.push({start: end, end: times[to]});
  }
  const totals = {
    min: {time: minAt, value: min},
    max: {time: maxAt, value: max},
    held: runStart - times[from] - unknown,
    area,
    decay,
  };
  addHold(totals, value, end - runStart);
  for (const conflict of conflictsAmong(series, from, to)) {
    widen(totals, conflict, conflict);
  }
  return totals;
}

function addHold(totals: Totals, celsius: number, time: number): void {
  totals.held += time;
  totals.area += time * celsius;
  totals.decay += time * Math.exp(-ACTIVATION / (celsius + KELVIN));
}

function widen(totals: Totals, min: Point, max: Point): void {
  if (min.value < totals.min.value) {
    totals.min = min;
  }
  if (max.value > totals.max.value) {
    totals.max = max;
  }
}

export interface Figures {
  /** Either may be a reading from before the period that holds into it. */
  min: Point;
  max: Point;
  meanC: number;
  mktC: number;
  coveredMs: number;
}

/** The figures of a period, weighted by time; undefined if no reading holds in it. */
export function figuresOf(
  series: Series,
  blocks: readonly Totals[],
  period: Period,
): Figures | undefined {
  const {from, to} = holdingWithin(series, period);
  if (from >= to) {
    return undefined;
  }
  let index = Math.min(to, (Math.floor(from / BLOCK) + 1) * BLOCK);
  const sum = total(series, from, index);
  for (; index < to; index += BLOCK) {
    const part =
      index + BLOCK <= to ? blocks[index / BLOCK] : total(series, index, to);
    sum.held += part.held;
    sum.area += part.area;
    sum.decay += part.decay;
    widen(sum, part.min, part.max);
  }
  const {times, values} = series;
  const early = Math.max(0, period.start - times[from]);
  const late = Math.max(0, holdEnd(series, to - 1) - period.end);
  addHold(sum, values[from], -early);
  addHold(sum, values[to - 1], -late);

  const {min, max, held} = sum;
  // Rounding must not put the mean of a steady 8 °C above 8 °C.
  const bound = (mean: number) =>
    Math.min(max.value, Math.max(min.value, mean));
  return {
    min,
    max,
    meanC: bound(sum.area / held),
    mktC: bound(-ACTIVATION / Math.log(sum.decay / held) - KELVIN),
    coveredMs: held,
  };
}
