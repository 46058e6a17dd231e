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
/** A block has 32 groups of readings, one for each bit of a number. */
export const GROUP_BITS = 3;

const KELVIN = 273.15;
/** ΔH/R, in kelvin. */
const ACTIVATION = 10_000;

interface Totals {
  min: number;
  max: number;
  /** The time for which readings hold. */
  held: number;
  /** Sums over that time: of the temperature, and of the Arrhenius rate. */
  area: number;
  decay: number;
  /** A bit for each group with a reading outside the calm band. */
  restless: number;
}

/** Temperatures from `low` to `high` are out by no limit of any profile. */
export interface Band {
  low: number;
  high: number;
}

const ANY: Band = {low: -Infinity, high: Infinity};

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
  return conflicts.slice(upTo(from), upTo(to));
}

/** Notes the gap that follows a reading, and gives the time for which that reading holds. */
function noteGap(
  {times, intervals}: Series,
  index: number,
  totals: Totals,
  gaps?: Period[],
) {
  const start = times[index] + intervals[index];
  totals.held -= times[index + 1] - start;
  gaps?.push({start, end: times[index + 1]});
  return intervals[index];
}

/**
 * Totals the readings `from` up to `to`, and adds the gaps between readings to
 * `gaps`. This is the only loop over a whole history. On Hermes each call and
 * each variable that changes in it shows, so what is rare goes to `totals`.
 */
export function total(
  series: Series,
  from: number,
  to: number,
  gaps?: Period[],
  calm = ANY,
): Totals {
  const {times, values, intervals} = series;
  const exp = Math.exp;
  const reach = +HOLD_INTERVALS;
  const activation = -ACTIVATION;
  const kelvin = +KELVIN;
  const bits = +GROUP_BITS;
  const low = +calm.low;
  const high = +calm.high;
  const last = +Math.min(to, times.length - 1);
  const final = values[to - 1];
  const held = times[last] - times[from];
  const totals = {min: final, max: final, held, area: 0, decay: 0, restless: 0};
  if (from < last) {
    let time = +times[from];
    // The extremes that are not beyond the calm band. Hermes knows 1 / 0 for a number.
    let floor = 1 / 0;
    let ceiling = -1 / 0;
    let area = 0;
    let decay = 0;
    for (let index = +from; ;) {
      const interval = intervals[index];
      const value = +values[index];
      if (value < floor) {
        if (value >= low) {
          floor = value;
        } else {
          totals.restless |= 1 << (index >> bits);
          if (value < totals.min) {
            totals.min = value;
          }
        }
      }
      if (value > ceiling) {
        if (value <= high) {
          ceiling = value;
        } else {
          totals.restless |= 1 << (index >> bits);
          if (value > totals.max) {
            totals.max = value;
          }
        }
      }
      const next = +times[++index];
      let hold = next - time;
      if (hold !== interval && hold > reach * interval) {
        hold = +noteGap(series, index - 1, totals, gaps);
      }
      time = next;
      area += hold * value;
      decay += hold * exp(activation / (value + kelvin));
      if (index >= last) {
        break;
      }
    }
    totals.min = Math.min(totals.min, floor);
    totals.max = Math.max(totals.max, ceiling);
    totals.area = area;
    totals.decay = decay;
  }
  if (last < to) {
    addHold(totals, final, intervals[last]);
    totals.restless |= 1 << (last >> GROUP_BITS);
  }
  if (series.conflicts.length > 0) {
    addConflicts(totals, conflictsAmong(series, from, to));
  }
  return totals;
}

function addConflicts(totals: Totals, conflicts: Point[]): void {
  for (const {value} of conflicts) {
    totals.restless = ~0;
    totals.min = Math.min(totals.min, value);
    totals.max = Math.max(totals.max, value);
  }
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
