import type {Steps} from 'tools/steps';
import {DAY, HOUR} from 'tools/time';
import {toWall} from 'tools/zone';
import type {Zone} from 'types';
import {BATCH} from './trace';
import {DRAWING, type Balance} from './balance';
import {mean} from './numbers';

const HOURS = 24;
/** A fall over a longer time says little about the hour in which it came. */
const LONGEST_STEP = 2 * HOUR;
const LEAST_SEEN = 1.5 * HOUR;
/** No hour counts for nothing: a habit may change. */
const EVEN_PART = 0.1;

/** Each hour's share of a day's use; even unless most hours have been seen. */
function hourlyShares(used: number[], seen: number[]): number[] {
  const rates = used.map((amount, hour) =>
    seen[hour] >= LEAST_SEEN ? amount / seen[hour] : NaN,
  );
  const known = rates.filter(rate => rate >= 0);
  const usual = known.length >= HOURS * 0.75 ? mean(known) : 0;
  return rates.map(rate => {
    const relative = usual > 0 && rate >= 0 ? rate / usual : 1;
    return (EVEN_PART + (1 - EVEN_PART) * relative) / HOURS;
  });
}

export interface DemandClock {
  /** Its reading at each point. */
  clock: Float64Array;
  /** How far it moves in each local hour of the day. */
  shares: number[];
}

/** The hours from `start` in which this many days' use is drawn. */
export function hoursToUse(
  days: number,
  start: number,
  {shares}: DemandClock,
  zone: Zone,
): number {
  const from = toWall(start, zone) / HOUR;
  let hours = from + Math.floor(days) * HOURS;
  for (let left = days % 1; ; hours = Math.floor(hours) + 1) {
    const share = shares[((Math.floor(hours) % HOURS) + HOURS) % HOURS];
    const inHour = share * (Math.floor(hours) + 1 - hours);
    if (left <= inHour) {
      return hours + left / share - from;
    }
    left -= inHour;
  }
}

/**
 * A clock that counts days, and runs fast in the hours when this tank is
 * usually drawn on. By it, a rainy night takes almost no time, and so is not
 * thought to hide much use.
 */
export function* learnDemandClock(
  {times, states, used}: Balance,
  zone: Zone,
): Steps<DemandClock> {
  const count = times.length;
  const origin = Math.floor(toWall(times[0], zone) / DAY) * DAY;
  const clock = new Float64Array(count);
  const usedIn = new Array<number>(HOURS).fill(0);
  const seenIn = new Array<number>(HOURS).fill(0);
  let latest = 0;
  let offset = 0;
  for (let at = 0, offsetUntil = -Infinity; at < count; at++) {
    const time = times[at];
    if (time >= offsetUntil) {
      offset = zone.offsetAt(time) - origin;
      offsetUntil = time + DAY / 2;
    }
    const hours = (time + offset) / HOUR;
    const step = time - times[at - 1];
    if (states[at] === DRAWING && step <= LONGEST_STEP) {
      const hour = ((hours - step / HOUR / 2 + HOURS) | 0) % HOURS;
      usedIn[hour] += used[at] - used[at - 1];
      seenIn[hour] += step;
    }
    clock[at] = latest = hours > latest ? hours : latest;
    if (at % BATCH === 0) {
      yield 0.85;
    }
  }

  const shares = hourlyShares(usedIn, seenIn);
  let sum = 0;
  const before = shares.map(share => (sum += share) - share);
  for (let at = 0; at < count;) {
    const whole = Math.floor(clock[at]);
    const hour = whole % HOURS;
    const passed = (whole - hour) / HOURS + before[hour];
    const share = shares[hour];
    for (let part = clock[at] - whole; part < 1; part = clock[++at] - whole) {
      clock[at] = passed + share * part;
    }
  }
  return {clock, shares};
}
