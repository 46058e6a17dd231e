import {indexFrom} from 'analysis/series';
import {DAY, HOUR} from 'tools/time';
import {clamp, quantile} from './numbers';

export const WEEK = 7 * DAY;

/** A fall of up to this many times the usual rate is ordinary use. */
export const BUSY = 3;

const FEWEST_READINGS = 50;
const MOST_SAMPLES = 500;
/** Half of all normal errors are smaller than this many standard deviations. */
const MEDIAN_ERROR = 0.6745;
/** Further apart, uneven use cannot be told from noise. */
const SPARSE = 1.5 * HOUR;
const FALL_SPAN = 5 * HOUR;

/** As shares of the tank. */
const LEAST_NOISE = 0.0002;
const MOST_SPARSE_NOISE = 0.008;
const FINE_STEP = 0.02;
const COARSE_STEP = 0.1;

export interface Readings {
  times: Float64Array;
  levels: Float64Array;
}

export interface Noise {
  /** One reading's standard deviation. */
  sigma: number;
  /** What a sensor that rounds, say to whole cm, rounds to. Otherwise 0. */
  step: number;
  /** How far the level usually falls in a millisecond. */
  fallRate: number;
}

/** The median fall over some hours without inflow, which echoes hardly move. */
function usualFallRate(
  {times, levels}: Readings,
  first: number,
  last: number,
  size: number,
) {
  const rates: number[] = [];
  for (let at = first - 1, next; at < last; at = next) {
    next = Math.min(last, indexFrom(times, times[at] + FALL_SPAN));
    const fall = levels[at] - levels[next];
    if (fall > -size * FINE_STEP) {
      rates.push(fall / (times[next] - times[at]));
    }
  }
  return rates.length < 3 ? 0 : Math.max(0, quantile(rates, 0.5));
}

/** A sensor that rounds repeats itself, and otherwise mostly moves by one step. */
function roundingStep(moves: number[], size: number): number {
  const changes = moves.filter(move => move > size * 1e-9);
  if (changes.length > moves.length * 0.8) {
    return 0;
  }
  const step = quantile(changes, 0.25);
  const isHabit = changes.filter(move => move < step * 1.01).length >= 6;
  return step <= size * (isHabit ? COARSE_STEP : FINE_STEP) * 1.001 ? step : 0;
}

/**
 * The noise in the week from `start`, from how far readings lie off the line
 * between their neighbours. A median ignores spikes, draws and refills.
 */
export function noiseOfWeek(
  readings: Readings,
  start: number,
  size: number,
): Noise {
  const {times, levels} = readings;
  const count = times.length;
  const from = Math.max(times[0], Math.min(start, times[count - 1] - WEEK));
  let first = indexFrom(times, from);
  let last = indexFrom(times, from + WEEK);
  const widen = Math.max(0, Math.ceil((FEWEST_READINGS - last + first) / 2));
  first = Math.max(1, first - widen);
  last = Math.min(count - 1, last + widen);

  const errors: number[] = [];
  const moves: number[] = [];
  let sparse = 0;
  const stride = Math.ceil((last - first) / MOST_SAMPLES);
  const {abs, sqrt} = Math;
  for (let at = first, taken = 0; at < last; at += stride, taken++) {
    const timeBefore = times[at - 1];
    const levelBefore = levels[at - 1];
    const span = times[at + 1] - timeBefore;
    const share = (times[at] - timeBefore) / span;
    const move = levels[at] - levelBefore;
    const error = move - (levels[at + 1] - levelBefore) * share;
    errors[taken] = abs(error) / sqrt(2 - 2 * share * (1 - share));
    moves[taken] = abs(move);
    sparse += span > 2 * SPARSE ? 1 : 0;
  }
  const step = roundingStep(moves, size);
  const isRough = errors.length < 10 || sparse * 2 > errors.length;
  const sigma = clamp(
    quantile(errors, 0.5) / MEDIAN_ERROR,
    size * LEAST_NOISE,
    isRough ? size * MOST_SPARSE_NOISE : Infinity,
  );
  return {
    sigma: Math.max(sigma, step * 0.4),
    step,
    fallRate: usualFallRate(readings, first, last, size),
  };
}
