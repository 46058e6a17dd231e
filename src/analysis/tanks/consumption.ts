import {indexFrom} from 'analysis/series';
import {fail, ok} from 'tools/result';
import type {Steps} from 'tools/steps';
import {DAY, HOUR} from 'tools/time';
import {daysOf} from 'tools/zone';
import type {Period, Zone} from 'types';
import {type Balance, DRAWING, EMPTY, FULL} from './balance';
import type {DemandClock} from './dailyPattern';
import type {Drizzle} from './drizzle';
import type {Gauge} from './gauge';
import {WEEK} from './noise';
import {interpolate, overlap} from './numbers';
import {BATCH} from './trace';
import type {DayUse, Figure, Inflow, Use} from './types';

/** A rate per day needs nearly a day of history. */
const SHORTEST_HISTORY = 0.9 * DAY;
/** As shares of the period. */
const MOST_UNSTEADY = 0.25;
const LEAST_SEEN = 0.15;
/** A day is an estimate when more than this share of its use was hidden. */
const MOST_HIDDEN = 0.1;
/** Noise changes slowly, so a sample of the points finds its worst. */
const LIMIT_STRIDE = 12;

/** Running totals, with an entry for each point. Times are in days by the demand clock. */
export interface Totals {
  /** Time in which the level showed what was drawn. */
  seen: Float64Array;
  empty: Float64Array;
  /** The amount thought to be drawn during inflows. */
  hidden: Float64Array;
}

/** An inflow hides the use of its hours, which is taken to be that of the week around it. In drizzle it is what fell and did not stay. */
export function* totalsOf(
  {times, levels, states, used, rises}: Balance,
  {clock}: DemandClock,
  drizzle: Drizzle[],
  {amountAt}: Gauge,
): Steps<Totals> {
  const count = times.length;
  const seen = new Float64Array(count);
  const empty = new Float64Array(count);
  const hidden = new Float64Array(count);
  for (let at = 1, seenSum = 0, emptySum = 0; at < count; at++) {
    const state = states[at];
    const passed = clock[at] - clock[at - 1];
    seen[at] = seenSum += state === DRAWING || state === FULL ? passed : 0;
    empty[at] = emptySum += state === EMPTY ? passed : 0;
    if (at % BATCH === 0) {
      yield 0.87;
    }
  }
  for (const {from, to} of rises) {
    const first = indexFrom(times, times[from.at] - WEEK / 2);
    const last = indexFrom(times, times[from.at] + WEEK / 2) - 1;
    const days = Math.max(seen[last] - seen[first], SHORTEST_HISTORY / DAY);
    const rate = (used[last] - used[first]) / days;
    for (let at = from.at + 1; at <= to.at; at++) {
      hidden[at] = rate * (clock[at] - clock[at - 1]);
    }
  }
  for (const {from, to, rate} of drizzle) {
    const [before, after] = [levels[from], levels[to]];
    const middle = (before + after) / 2;
    const half = (rate * HOUR) / 2;
    const anHour = amountAt(middle + half) - amountAt(middle - half);
    const unseen =
      (anHour * (times[to] - times[from])) / HOUR -
      (amountAt(after) - amountAt(before)) -
      (used[to] - used[from]);
    const usual = hidden.subarray(from + 1, to + 1).reduce((a, b) => a + b, 0);
    // A slope cannot show small draws, so some of the usual use always counts.
    const amount = Math.max(unseen, usual / 2);
    const days = clock[to] - clock[from];
    for (let at = from + 1; at <= to && days > 0; at++) {
      hidden[at] = (amount * (clock[at] - clock[at - 1])) / days;
    }
  }
  yield 0.88;
  for (let at = 1; at < count; at++) {
    hidden[at] += hidden[at - 1];
  }
  return {seen, empty, hidden};
}

interface History {
  balance: Balance;
  demand: DemandClock;
  totals: Totals;
  inflows: Inflow[];
  limits: Float64Array;
  unsteady: Period[];
  doubtSince: number;
}

/** Use is what the level was seen to fall, and what inflows are thought to have hidden. */
export function* measureUse(
  {balance, demand, totals, inflows, limits, unsteady, doubtSince}: History,
  {amountAt}: Gauge,
  zone: Zone,
): Steps<{usedIn(period: Period): Figure<Use>; days: DayUse[]}> {
  const {times, levels, used} = balance;
  const first = times[0];
  const last = times[times.length - 1];
  const sureUntil = times[Math.max(0, indexFrom(times, doubtSince + 1) - 1)];
  const inflowEnds = inflows.map(inflow => inflow.end);
  const inflowsIn = ({start, end}: Period) =>
    inflows.slice(indexFrom(inflowEnds, start), indexFrom(inflowEnds, end));

  function measure(period: Period): Figure<Use> {
    const start = Math.max(period.start, first);
    const end = Math.min(period.end, last, Math.max(start, sureUntil));
    if (end <= start) {
      return fail(end < start ? 'noReadings' : 'tooShort');
    }
    const untrusted = overlap({start, end}, unsteady) / (end - start);
    if (untrusted > MOST_UNSTEADY) {
      return fail('unsteady');
    }
    const [fall, hidden, days, seen, empty] = [
      used,
      totals.hidden,
      demand.clock,
      totals.seen,
      totals.empty,
    ].map(total =>
      Math.max(
        0,
        interpolate(times, total, end) - interpolate(times, total, start),
      ),
    );
    if (seen <= days * LEAST_SEEN) {
      return fail('notDrawing');
    }
    const at = indexFrom(times, end);
    let limit = limits[at];
    for (let each = indexFrom(times, start); each < at; each += LIMIT_STRIDE) {
      limit = Math.max(limit, limits[each]);
    }
    const half = limit / 2;
    const noise = amountAt(levels[at] + half) - amountAt(levels[at] - half);
    return ok({
      amount: fall + hidden,
      hidden,
      perDay: (fall + hidden) / Math.max(seen, days * (1 - untrusted) - empty),
      // Each inflow starts a new fall, with noise of its own.
      withinNoise: fall <= noise * (1 + inflowsIn({start, end}).length),
    });
  }

  const days: DayUse[] = [];
  for (const day of daysOf({start: first, end: last + 1}, zone)) {
    const use = measure(day);
    days.push({
      ...day,
      used: use.ok ? ok(use.value.amount) : use,
      inflow: inflowsIn(day).reduce((sum, {amount}) => sum + amount, 0),
      partial: day.start < first || day.end > last,
      estimated:
        indexFrom(times, day.start) === indexFrom(times, day.end) ||
        (use.ok && use.value.hidden > use.value.amount * MOST_HIDDEN),
    });
    if (days.length % 100 === 0) {
      yield 0.9;
    }
  }

  return {
    days,
    usedIn(period) {
      const known = overlap(period, [{start: first, end: last}]);
      return known > 0 && known < SHORTEST_HISTORY
        ? fail('tooShort')
        : measure(period);
    },
  };
}
