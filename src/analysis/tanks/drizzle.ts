/**
 * Drizzle may be slower than the draws, so that the level rises only in the
 * lulls between them. Draws come as steps and drizzle as a slope, which tells
 * how long it fell and how fast, and so how much use it hid.
 */
import {indexFrom} from 'analysis/series';
import type {Steps} from 'tools/steps';
import {DAY, HOUR} from 'tools/time';
import {type Balance, DRAWING} from './balance';
import type {DemandClock} from './dailyPattern';
import type {Rise} from './inflow';
import type {Smoothed} from './points';
import type {TracePoint} from './trace';

/** In percent of the tank an hour. A slope that fits the first two best may be the day's warmth. */
const RATES = [0.15, 0.22, 0.3, 0.4, 0.5, 0.62, 0.76, 0.92, 1.1];
/** As shares of the tank: the steepest rise that may be drizzle, and a step up that ends it. */
const MOST_AN_HOUR = 0.012;
const POURED_STEP = 0.02;
/** Between readings further apart, a slope cannot be seen. */
const LONGEST_STEP = HOUR;
/** How far from a rise its drizzle may reach. */
const REACH = 10 * HOUR;
/** In log likelihood: what a spell must gain, and what a day of draws adds, since busy hours hide a slope. */
const LEAST_GAIN = 4;
const GAIN_A_DAY = 12;
/** Swings on more of the days around show a sensor that warmth moves. */
const MOST_SWING_DAYS = 1;
const DAYS_AROUND = [-3, -2, -1, 1, 2, 3];
/** More draws in a day leave no lulls. */
const MOST_DRAWS = 72;

/** From one point to another. */
export interface Drizzle {
  from: number;
  to: number;
  /** The level that it adds in a millisecond. */
  rate: number;
}

interface Draws {
  /** The mean size of one, as a level. */
  size: number;
  aDay: number;
  clock: Float64Array;
}

function drawsOf({levels, states}: Balance, {clock}: DemandClock): Draws {
  let [sum, squares, days] = [0, 0, 0];
  for (let at = 1; at < levels.length; at++) {
    if (states[at] === DRAWING) {
      const fall = Math.max(0, levels[at - 1] - levels[at]);
      sum += fall;
      squares += fall * fall;
      days += clock[at] - clock[at - 1];
    }
  }
  // Sizes are taken to be exponential, so their mean by size is twice their mean.
  const size = squares / sum / 2;
  return {size, aDay: sum / size / days, clock};
}

/** The log likelihood of each point of a span after its first. A Kalman filter follows the level, and a draw resets it. */
function likelihoods(
  points: TracePoint[],
  {from, to, rate}: Drizzle,
  {size, aDay, clock}: Draws,
): number[] {
  const {exp, log, min, sqrt} = Math;
  const logs: number[] = [];
  let level = points[from].level;
  let variance = points[from].noise.sigma ** 2;
  for (let at = from + 1; at <= to; at++) {
    const point = points[at];
    const own = point.noise.sigma ** 2 / sqrt(point.weight);
    const off = point.level - level - rate * (point.time - points[at - 1].time);
    const total = variance + own;
    const sigmas = off / sqrt(total);
    const lull = exp(-aDay * (clock[at] - clock[at - 1]));
    const still =
      (lull * exp((-sigmas * sigmas) / 2)) / sqrt(2 * Math.PI * total);
    // The logistic curve stands in for the normal distribution's tail.
    const drawn =
      ((1 - lull) * exp(min(0, off / size))) / size / (1 + exp(1.7 * sigmas));
    // Anything else, such as a shower, is rare but possible.
    const all = still + drawn + 1e-4 / size;
    const share = still / all;
    const rest = (off * own) / total;
    level = point.level - share * rest;
    variance =
      own * (1 - (share * own) / total) + share * (1 - share) * rest * rest;
    logs.push(log(all));
  }
  return logs;
}

/** The likeliest spell that meets a rise and begins at `earliest` or later, if one is clearly likelier than none. */
function spellAround(
  {points, size}: Smoothed,
  {times}: Balance,
  rise: Rise,
  earliest: number,
  draws: Draws,
): Drizzle | undefined {
  const from = Math.max(earliest, indexFrom(times, rise.from.time - REACH));
  const to = indexFrom(times, rise.to.time + REACH) - 1;
  const dry = likelihoods(points, {from, to, rate: 0}, draws);
  const {clock} = draws;
  let best: Drizzle | undefined;
  let most = LEAST_GAIN;
  for (const percent of RATES) {
    const rate = (percent * size) / 100 / HOUR;
    const wet = likelihoods(points, {from, to, rate}, draws);
    for (let at = from + 1, first = from, gain = 0; at <= to; at++) {
      gain += wet[at - from - 1] - dry[at - from - 1];
      gain += GAIN_A_DAY * (clock[at] - clock[at - 1]);
      const step = points[at].level - points[at - 1].level;
      const isGap = points[at].time - points[at - 1].time > LONGEST_STEP;
      if (gain <= 0 || step > size * POURED_STEP || isGap) {
        gain = 0;
        first = at;
      } else if (gain > most && first < rise.to.at && at > rise.from.at) {
        most = gain;
        best = percent > RATES[1] ? {from: first, to: at, rate} : undefined;
      }
    }
  }
  return best;
}

/** The spells of drizzle around the slow rises, oldest first. */
export function* findDrizzle(
  smoothed: Smoothed,
  balance: Balance,
  demand: DemandClock,
  swings: Rise[],
): Steps<Drizzle[]> {
  const swingTimes = swings.map(({from}) => from.time);
  const swingsOn = (time: number) =>
    swingTimes[indexFrom(swingTimes, time - DAY / 2)] < time + DAY / 2;
  const slow = [...balance.rises, ...swings]
    .filter(
      ({from, to}) =>
        (to.level - from.level) * HOUR <=
          (to.time - from.time) * smoothed.size * MOST_AN_HOUR &&
        DAYS_AROUND.filter(days => swingsOn(from.time + days * DAY)).length <=
          MOST_SWING_DAYS,
    )
    .sort((a, b) => a.from.at - b.from.at);
  const draws = slow.length > 0 ? drawsOf(balance, demand) : undefined;
  if (!draws || !(draws.aDay <= MOST_DRAWS)) {
    return [];
  }
  const spells: Drizzle[] = [];
  for (const rise of slow) {
    const done = spells[spells.length - 1]?.to ?? 0;
    const spell =
      rise.to.at > done && spellAround(smoothed, balance, rise, done, draws);
    if (spell) {
      spells.push(spell);
    }
    yield 0.86;
  }
  return spells;
}
