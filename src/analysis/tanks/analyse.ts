import {
  HOLD_INTERVALS,
  indexFrom,
  NO_READINGS,
  type Series,
} from 'analysis/series';
import {fail, ok} from 'tools/result';
import type {Steps} from 'tools/steps';
import {DAY} from 'tools/time';
import type {Zone} from 'types';
import {measureUse} from './consumption';
import {despike, endsInDoubt} from './despike';
import {findFastFall} from './fastFall';
import {contentsAt, type Gauge, gaugeFor} from './gauge';
import {findRises, smooth} from './inflow';
import {checkLeak} from './leak';
import {keepLedger} from './ledger';
import {studyNights} from './nights';
import {WEEK} from './noise';
import {quietSpan, type TankSetup} from './setup';
import {BATCH, POINT_SPACING, STANDS_FOR, type Trace} from './trace';
import type {Contents, Figure, Missing, TankReport, Use} from './types';
import {findUnsteady, isUnsteadyWeek} from './unsteady';

/** An inflow of this share of the tank is a refill. */
const REFILL_SHARE = 0.05;
const HISTORY_FOR_DAYS_LEFT = 3 * DAY;
/** Some devices report only on a change, and otherwise once a day. */
const FRESH_FOR = 2 * DAY;

export interface TankOptions {
  setup: TankSetup;
  /** The series' unit: a length, a volume or `%`. */
  unit: string;
  /** Sets the days and the quiet hours. */
  zone: Zone;
  /** Without it, the last reading is never too old. */
  now?: number;
}

const noFigures = (reason: Missing) => ({
  contents: fail(reason),
  use: fail(reason),
  daysLeft: fail(reason),
  leak: fail(reason),
  fastFall: null,
});

const emptyReport = (reason: Missing): TankReport => ({
  ...noFigures(reason),
  unit: 'L',
  asOf: null,
  nights: [],
  refills: [],
  days: [],
  unsteady: false,
  unconfirmed: false,
  unsteadyPeriods: [],
  amounts: NO_READINGS,
  dropped: {spikes: 0, outOfRange: 0},
  usedIn: () => fail(reason),
});

function daysLeftOf(
  {usable}: Contents,
  use: Figure<Use>,
  history: number,
): Figure<number> {
  if (!use.ok) {
    return use.failure === 'notDrawing' && usable === 0 ? ok(0) : use;
  }
  if (history < HISTORY_FOR_DAYS_LEFT) {
    return fail('tooShort');
  }
  return use.value.withinNoise
    ? fail('withinNoise')
    : ok(usable / use.value.perDay);
}

function* chartOf(
  series: Series,
  {points}: Trace,
  times: Float64Array,
  {amountAt}: Gauge,
): Steps<Series> {
  const values = new Float64Array(times.length);
  const intervals = new Float64Array(times.length);
  const {times: readingTimes, intervals: logged} = series;
  // Twice over, so that a dropped spike or two does not break the line.
  const least = 2 * POINT_SPACING;
  function fill(from: number, to: number) {
    for (
      let at = from, reading = indexFrom(readingTimes, times[from]);
      at < to;
      at++
    ) {
      const {time, level} = points[at];
      while (readingTimes[reading] < time) {
        reading++;
      }
      const interval = logged[reading];
      values[at] = amountAt(level);
      intervals[at] = interval > least ? interval : least;
    }
  }
  for (let from = 0; from < times.length; from += BATCH) {
    fill(from, Math.min(times.length, from + BATCH));
    yield 0.95;
  }
  return {times, values, intervals, conflicts: []};
}

/** Everything that a tank's readings tell. Weeks of them are enough for today's figures. */
export function* analyseTank(
  series: Series,
  {setup, unit, zone, now}: TankOptions,
): Steps<TankReport> {
  const found = gaugeFor(setup, unit);
  if (!found.ok) {
    return emptyReport(found.failure);
  }
  const gauge = found.value;
  const total = series.times.length;
  if (total === 0) {
    return {...emptyReport('noReadings'), unit: gauge.unit};
  }

  const trace = yield* despike(series, gauge);
  const sound = trace.points.reduce((sum, point) => sum + point.weight, 0);
  const asOf = series.times[total - 1];
  const basics = {
    unit: gauge.unit,
    asOf,
    dropped: {
      spikes: trace.times.length - sound,
      outOfRange: total - trace.times.length,
    },
  };
  if (sound === 0) {
    return {...emptyReport('outOfRange'), ...basics};
  }

  const unsteadyPeriods = findUnsteady(trace);
  const smoothed = yield* smooth(trace);
  const rises = yield* findRises(smoothed);
  const ledger = yield* keepLedger(smoothed, rises, unsteadyPeriods, gauge);
  const {usedIn, days} = yield* measureUse(
    ledger,
    smoothed.limits,
    unsteadyPeriods,
    gauge,
    zone,
  );
  const quiet = quietSpan(setup.quietHours);
  const nights = studyNights(
    trace,
    ledger,
    unsteadyPeriods,
    gauge,
    quiet,
    zone,
  );
  const amounts = yield* chartOf(series, trace, ledger.times, gauge);

  const {times, levels, inflows} = ledger;
  const last = times[times.length - 1];
  const lastInRange = trace.times[trace.times.length - 1];
  const capacity = gauge.amountAt(trace.size);
  const contents = contentsAt(gauge, levels[levels.length - 1]);
  const unsteady = isUnsteadyWeek(trace, lastInRange);

  function currentFigures() {
    const held = series.intervals[total - 1] * HOLD_INTERVALS;
    if ((now ?? asOf) - asOf > Math.max(FRESH_FOR, held)) {
      return noFigures('tooOld');
    }
    if (asOf - lastInRange > Math.max(STANDS_FOR, held)) {
      return noFigures('outOfRange');
    }
    if (unsteady) {
      return {...noFigures('unsteady'), contents: ok(contents)};
    }
    const use = usedIn({start: last - WEEK, end: last});
    return {
      contents: ok(contents),
      use,
      daysLeft: daysLeftOf(contents, use, last - times[0]),
      leak: checkLeak(nights, last),
      fastFall: findFastFall(ledger, capacity),
    };
  }

  return {
    ...basics,
    ...currentFigures(),
    nights,
    refills: inflows.filter(
      ({start, amount}) =>
        amount >= capacity * REFILL_SHARE * 0.999 && last - start > STANDS_FOR,
    ),
    days,
    unsteady,
    unconfirmed: endsInDoubt(trace, series.intervals[total - 1]),
    unsteadyPeriods,
    amounts,
    usedIn,
  };
}

/** When the tank should be down to `amount`, at last week's use and with no inflow. */
export function timeDownTo(
  {asOf, contents, use, daysLeft}: TankReport,
  amount: number,
): number | null {
  return asOf !== null && contents.ok && use.ok && daysLeft.ok
    ? asOf +
        (Math.max(0, contents.value.amount - amount) / use.value.perDay) * DAY
    : null;
}
