import {
  HOLD_INTERVALS,
  holdEnd,
  type Point,
  type Series,
} from 'analysis/series';
import {holdingWithin} from 'analysis/thin';
import type {Period} from 'types';
import type {Side} from './rules';
import {countWhile} from './spans';

/** Readings are totalled in blocks, so that a period or a rule can pass over most. */
export const BLOCK = 256;

const KELVIN = 273.15;
/** ΔH/R, in kelvin. */
const ACTIVATION = 10_000;

export interface Totals {
  min: number;
  max: number;
  /** The time for which readings hold. */
  held: number;
  /** Sums over that time: of the temperature, and of the Arrhenius rate. */
  area: number;
  decay: number;
}

export interface Readings {
  /** In °C, with calibration applied. */
  series: Series;
  blocks: readonly Totals[];
  /** Where rows share a time, each side is judged on the worst of them. */
  worst: Record<Side, Float64Array>;
}

/** Rows that share a time with the readings `from` up to `to`, and disagree with them. */
export function conflictsAmong(series: Series, from: number, to: number) {
  const {times, conflicts} = series;
  const upTo = (index: number) =>
    countWhile(conflicts, ({time}) => index > 0 && time <= times[index - 1]);
  return conflicts.length ? conflicts.slice(upTo(from), upTo(to)) : [];
}

/**
 * Totals the readings `from` up to `to`, and adds the gaps between readings to
 * `gaps`. This is the only loop over a whole history. On Hermes each call and
 * variable in it shows, so it spells out `holdEnd` and keeps no times.
 */
export function total(
  series: Series,
  from: number,
  to: number,
  gaps?: Period[],
): Totals {
  const {times, values, intervals} = series;
  const exp = Math.exp;
  const reach = +HOLD_INTERVALS;
  const activation = -ACTIVATION;
  const kelvin = +KELVIN;
  const last = Math.min(to, times.length - 1);
  let time = +times[from];
  let min = +values[to - 1];
  let max = min;
  let unknown = 0;
  let area = 0;
  let decay = 0;
  for (let index = from; index < last;) {
    const value = +values[index];
    const interval = intervals[index];
    const next = times[++index];
    let hold = next - time;
    if (hold > reach * interval) {
      unknown += hold - interval;
      hold = interval;
      gaps?.push({start: time + interval, end: next});
    }
    time = next;
    area += hold * value;
    decay += hold * exp(activation / (value + kelvin));
    if (value < min) {
      min = value;
    }
    if (value > max) {
      max = value;
    }
  }
  const held = time - times[from] - unknown;
  const totals = {min, max, held, area, decay};
  if (last < to) {
    addHold(totals, values[last], intervals[last]);
  }
  conflictsAmong(series, from, to).forEach(({value}) => {
    totals.min = Math.min(totals.min, value);
    totals.max = Math.max(totals.max, value);
  });
  return totals;
}

function addHold(totals: Totals, celsius: number, time: number): void {
  totals.held += time;
  totals.area += time * celsius;
  totals.decay += time * Math.exp(-ACTIVATION / (celsius + KELVIN));
}

/** The first reading from an index on that has a block's lowest or highest value. */
export const findPeak = (
  {series, worst}: Readings,
  side: Side,
  value: number,
  from: number,
): Point => ({
  time: series.times[worst[side].indexOf(value, from)],
  value,
});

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
  readings: Readings,
  period: Period,
): Figures | undefined {
  const {series, blocks} = readings;
  const {from, to} = holdingWithin(series, period);
  if (from >= to) {
    return undefined;
  }
  let index = Math.min(to, (Math.floor(from / BLOCK) + 1) * BLOCK);
  const sum = total(series, from, index);
  let minFrom = from;
  let maxFrom = from;
  for (; index < to; index += BLOCK) {
    const part =
      index + BLOCK <= to ? blocks[index / BLOCK] : total(series, index, to);
    sum.held += part.held;
    sum.area += part.area;
    sum.decay += part.decay;
    if (part.min < sum.min) {
      sum.min = part.min;
      minFrom = index;
    }
    if (part.max > sum.max) {
      sum.max = part.max;
      maxFrom = index;
    }
  }
  const {times, values} = series;
  const early = Math.max(0, period.start - times[from]);
  const late = Math.max(0, holdEnd(series, to - 1) - period.end);
  addHold(sum, values[from], -early);
  addHold(sum, values[to - 1], -late);

  const {min, max, held} = sum;
  // Rounding must not put the mean of a steady 8 °C above 8 °C.
  const bound = (mean: number) => Math.min(max, Math.max(min, mean));
  return {
    min: findPeak(readings, 'low', min, minFrom),
    max: findPeak(readings, 'high', max, maxFrom),
    meanC: bound(sum.area / held),
    mktC: bound(-ACTIVATION / Math.log(sum.decay / held) - KELVIN),
    coveredMs: held,
  };
}
