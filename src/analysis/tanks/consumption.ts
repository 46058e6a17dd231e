import {indexFrom} from 'analysis/series';
import {fail, ok} from 'tools/result';
import type {Steps} from 'tools/steps';
import {DAY} from 'tools/time';
import {daysOf} from 'tools/zone';
import type {Period, Zone} from 'types';
import {learnDemandClock} from './dailyPattern';
import type {Gauge} from './gauge';
import {DRAWING, type Ledger} from './ledger';
import {interpolate, overlap} from './numbers';
import type {DayUse, Figure, Use} from './types';

/** A rate per day needs nearly a day of history. */
const SHORTEST_HISTORY = 0.9 * DAY;
/** As shares of the period. */
const MOST_UNSTEADY = 0.25;
const LEAST_DRAWING = 0.15;
/** Noise changes slowly, so a sample of the points finds its worst. */
const LIMIT_STRIDE = 12;

interface Consumption {
  usedIn(period: Period): Figure<Use>;
  days: DayUse[];
}

/** Use is the fall over the time in which the tank was only being drawn on. */
export function* measureUse(
  ledger: Ledger,
  limits: Float64Array,
  unsteady: Period[],
  {amountAt}: Gauge,
  zone: Zone,
): Steps<Consumption> {
  const {times, levels, states, used, inflows} = ledger;
  const count = times.length;
  const first = times[0];
  const last = times[count - 1];
  const clock = yield* learnDemandClock(ledger, zone);
  const drawing = new Float64Array(count);
  for (let at = 1, total = 0; at < count; at++) {
    total += states[at] === DRAWING ? clock[at] - clock[at - 1] : 0;
    drawing[at] = total;
  }
  const inflowEnds = inflows.map(inflow => inflow.end);
  const inflowsIn = ({start, end}: Period) =>
    inflows.slice(indexFrom(inflowEnds, start), indexFrom(inflowEnds, end));

  function measure(period: Period): Figure<Use> {
    const start = Math.max(period.start, first);
    const end = Math.min(period.end, last);
    if (end <= start) {
      return fail(end < start ? 'noReadings' : 'tooShort');
    }
    if (overlap({start, end}, unsteady) > (end - start) * MOST_UNSTEADY) {
      return fail('unsteady');
    }
    const [fall, days, drawingDays] = [used, clock, drawing].map(
      total =>
        interpolate(times, total, end) - interpolate(times, total, start),
    );
    if (drawingDays <= days * LEAST_DRAWING) {
      return fail('notDrawing');
    }
    const at = indexFrom(times, end);
    let limit = limits[at];
    for (let each = indexFrom(times, start); each < at; each += LIMIT_STRIDE) {
      limit = Math.max(limit, limits[each]);
    }
    const half = limit / 2;
    const noise = amountAt(levels[at] + half) - amountAt(levels[at] - half);
    const perDay = Math.max(0, fall) / drawingDays;
    return ok({
      amount: perDay * days,
      perDay,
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
      estimated: indexFrom(times, day.start) === indexFrom(times, day.end),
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
