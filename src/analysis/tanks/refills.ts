import {DAY} from 'tools/time';
import type {Balance} from './balance';
import type {Totals} from './consumption';
import type {Gauge} from './gauge';
import {WEEK} from './noise';
import type {Trace} from './trace';
import type {Refill} from './types';

const MARGIN_ERRORS = 2.5;
/** Draws come in lumps, so those during a refill may be well above the usual. */
const MOST_DRAWN = 2.5;
/** A pumped tank has at least this many refills a day, over at least two days. */
const PUMPED_A_DAY = 0.8;

/** Each rise as amounts. What was drawn meanwhile is not in the amount, but is in the margin. */
export function measureInflows(
  {times, rises}: Balance,
  {hidden}: Totals,
  {amountAt}: Gauge,
  {shiftAt}: Trace,
): Refill[] {
  return rises.map(({from, to}) => {
    const shift = shiftAt(times[to.at]);
    const [before, after] = [from, to].map(({level}) =>
      amountAt(level + shift),
    );
    const errors = [from, to].map(
      ({level, error}) =>
        (amountAt(level + shift + error) - amountAt(level + shift - error)) / 2,
    );
    return {
      start: times[from.at],
      end: times[to.at],
      before,
      after,
      amount: after - before,
      margin:
        Math.hypot(...errors) * MARGIN_ERRORS +
        (hidden[to.at] - hidden[from.at]) * MOST_DRAWN,
    };
  });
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
