import {indexFrom} from 'analysis/series';
import {DAY, HOUR, MINUTE} from 'tools/time';
import {type Balance, FULL} from './balance';
import type {Totals} from './consumption';
import type {DemandClock} from './dailyPattern';
import type {Gauge} from './gauge';
import {WEEK} from './noise';
import {interpolate} from './numbers';
import {REFILL_SHARE, STANDS_FOR, type Trace} from './trace';
import type {Refill} from './types';

/** In standard deviations: of the sensor's noise, and of what is drawn during a refill. */
const NOISE_MARGIN = 2;
const DRAW_MARGIN = 2.2;
/** Further apart, readings do not tell what was drawn around a refill. */
const CLOSE_READINGS = 30 * MINUTE;
/** A rise misses a reading by half an interval, but the draws of so short a time are mostly below their mean. */
const UNSEEN_SHARE = 1 / 3;
const LONGEST_OVERFLOW = 2 * HOUR;
/** A pumped tank has at least this many refills a day, over at least two days. */
const PUMPED_A_DAY = 0.8;

/** The size of a draw, weighted by size. It sets how much an hour's use varies. */
function usualDraw({used}: Balance): number {
  let squares = 0;
  for (let at = 1; at < used.length; at++) {
    const draw = used[at] - used[at - 1];
    squares += draw * draw;
  }
  return squares && squares / used[used.length - 1];
}

/** Each rise as amounts. What was drawn meanwhile is not in the amount, but is in the margin. */
export function measureInflows(
  balance: Balance,
  {hidden, seen}: Totals,
  {clock}: DemandClock,
  {amountAt, full}: Gauge,
  {shiftAt, size, believed: {times: readings}}: Trace,
): Refill[] {
  const {times, states, used, rises} = balance;
  const perDay = used[used.length - 1] / (seen[seen.length - 1] || 1);
  const draw = usualDraw(balance);
  return rises.map(({from, to}) => {
    const [start, end] = [times[from.at], times[to.at]];
    const shift = shiftAt(end);
    const errors = [from, to].map(
      ({level, error}) =>
        (amountAt(level + shift + error) - amountAt(level + shift - error)) / 2,
    );
    // The rise begins and ends between two readings, and the draws go on until and from then.
    const rate =
      (interpolate(times, used, end + HOUR) -
        interpolate(times, used, start - HOUR)) /
      (2 * HOUR);
    const isLarge = to.level - from.level > size * REFILL_SHARE * 2;
    const unseen = (spacing: number) =>
      isLarge && spacing <= CLOSE_READINGS ? rate * spacing * UNSEEN_SHARE : 0;
    const before = Math.max(
      0,
      amountAt(from.level + shift) -
        unseen(readings[indexFrom(readings, from.time) + 1] - from.time),
    );
    const after = Math.min(
      amountAt(full),
      amountAt(to.level + shift) +
        unseen(to.time - readings[indexFrom(readings, to.time) - 1]),
    );
    // At the brim, the inflow may go on and make up for the draws.
    let brim = to.at;
    while (
      states[brim + 1] === FULL &&
      times[brim + 1] <= end + LONGEST_OVERFLOW
    ) {
      brim++;
    }
    const drawn =
      Math.max(hidden[to.at] - hidden[from.at], rate * (end - start)) +
      perDay * (clock[brim] - clock[to.at]);
    return {
      start: from.time,
      end: to.time,
      before,
      after,
      amount: after - before,
      margin:
        drawn +
        Math.hypot(
          ...errors.map(error => error * NOISE_MARGIN),
          Math.sqrt(drawn * draw) * DRAW_MARGIN,
        ),
    };
  });
}

/** The inflows that are large enough to list, and have stood long enough. */
export function refillsAmong(
  inflows: Refill[],
  trace: Trace,
  {amountAt}: Gauge,
): Refill[] {
  const {times} = trace.believed;
  const last = times[times.length - 1];
  const least = amountAt(trace.size) * REFILL_SHARE * 0.999;
  return inflows.filter(
    ({start, end, amount}) =>
      amount >= least && last - start > STANDS_FOR && end <= trace.doubtSince,
  );
}

/** How often a tank was refilled in the last week, if that was about daily or more. */
export function pumpedADay(refills: Refill[], first: number, last: number) {
  const span = Math.min(WEEK, last - first);
  const recent = refills.filter(({end}) => end > last - span);
  const days = new Set(recent.map(({end}) => Math.floor((last - end) / DAY)));
  return days.size >= Math.max(2, Math.floor(span / DAY) * PUMPED_A_DAY)
    ? (recent.length * DAY) / span
    : null;
}
