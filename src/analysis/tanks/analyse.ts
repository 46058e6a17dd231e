import {HOLD_INTERVALS, NO_READINGS, type Series} from 'analysis/series';
import {fail, ok} from 'tools/result';
import type {Steps} from 'tools/steps';
import {DAY, MINUTE} from 'tools/time';
import type {Zone} from 'types';
import {balanceOf} from './balance';
import {measureUse, totalsOf} from './consumption';
import {hoursToUse, learnDemandClock} from './dailyPattern';
import {endsInDoubt} from './despike';
import {findDrizzle} from './drizzle';
import {findFastFalls} from './fastFall';
import {findFilling, leastChangeOf} from './filling';
import {contentsAt, gaugeFor} from './gauge';
import {findRises} from './inflow';
import {checkLeak} from './leak';
import {believedOf, doubtOf, type LevelOptions, traceLevel} from './level';
import {studyNights} from './nights';
import {WEEK} from './noise';
import {clamp} from './numbers';
import {smooth} from './points';
import {measureInflows, pumpedADay, refillsAmong} from './refills';
import {quietSpan} from './setup';
import {STANDS_FOR, WILD} from './trace';
import type {Contents, Figure, Missing, TankReport, Use} from './types';
import {findUnsteady, isUnsteadyWeek} from './unsteady';

const HISTORY_FOR_DAYS_LEFT = 3 * DAY;
/** Some devices report only on a change, and otherwise once a day. */
const FRESH_FOR = 2 * DAY;
const FILLING_FRESH_FOR = 5 * MINUTE;

export interface TankOptions extends LevelOptions {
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
  filling: null,
  pumping: null,
});

const emptyReport = (reason: Missing): TankReport => ({
  ...noFigures(reason),
  unit: 'L',
  asOf: null,
  nights: [],
  fastFalls: [],
  refills: [],
  days: [],
  unsteady: false,
  unconfirmed: false,
  leastChange: 0,
  doubt: null,
  unsteadyPeriods: [],
  amounts: NO_READINGS,
  dropped: {spikes: 0, echoes: 0, outOfRange: 0},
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

/** Everything that a tank's readings tell. The last 22 days are enough for today's figures. */
export function* analyseTank(
  series: Series,
  {setup, unit, offsets, zone, now}: TankOptions,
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

  const trace = yield* traceLevel(series, gauge, offsets);
  const {inRange, believed, spikeCount} = trace;
  const count = believed.times.length;
  const asOf = series.times[total - 1];
  const basics = {
    unit: gauge.unit,
    asOf,
    dropped: {
      spikes: spikeCount,
      echoes: inRange.times.length - spikeCount - count,
      outOfRange: total - inRange.times.length,
    },
  };
  if (count === 0) {
    return {...emptyReport('outOfRange'), ...basics};
  }

  const smoothed = yield* smooth(trace);
  const unsteady = findUnsteady(trace, smoothed.points);
  const {rises, swings} = yield* findRises(smoothed);
  const balance = yield* balanceOf(smoothed, rises, unsteady, gauge, trace);
  const demand = yield* learnDemandClock(balance, zone);
  const drizzle = yield* findDrizzle(smoothed, balance, demand, swings);
  const totals = yield* totalsOf(balance, demand, drizzle, gauge);
  const inflows = measureInflows(balance, totals, demand, gauge, trace);
  const {usedIn, days} = yield* measureUse(
    {
      balance,
      demand,
      totals,
      inflows,
      limits: smoothed.limits,
      unsteady,
      doubtSince: trace.doubtSince,
    },
    gauge,
    zone,
  );
  const quiet = quietSpan(setup.quietHours);
  const nights = studyNights(
    {smoothed, balance, swings, unsteady},
    gauge,
    quiet,
    zone,
  );
  const fastFalls = yield* findFastFalls(balance, trace, unsteady, gauge);
  const {scale, offset, amountAt} = gauge;
  const amounts = yield* believedOf(series, trace, value =>
    amountAt(value * scale + offset),
  );

  const first = believed.times[0];
  const last = believed.times[count - 1];
  const lastInRange = inRange.times[inRange.times.length - 1];
  const refills = refillsAmong(inflows, trace, gauge);
  const level = series.values[believed.rows[count - 1]] * scale + offset;
  const contents = contentsAt(gauge, level);
  const least = Math.min(leastChangeOf(trace), trace.size * WILD);
  const below = clamp(level, least, gauge.full) - least;
  const isUnsteady = isUnsteadyWeek(trace, lastInRange);

  function currentFigures() {
    const held = series.intervals[total - 1] * HOLD_INTERVALS;
    const present = now ?? asOf;
    if (present - asOf > Math.max(FRESH_FOR, held)) {
      return noFigures('tooOld');
    }
    if (asOf - lastInRange > Math.max(STANDS_FOR, held)) {
      return noFigures('outOfRange');
    }
    if (isUnsteady) {
      return {...noFigures('unsteady'), contents: ok(contents)};
    }
    const use = usedIn({start: last - WEEK, end: last});
    const timesADay = pumpedADay(refills, first, last);
    return {
      contents: ok(contents),
      use,
      daysLeft: daysLeftOf(contents, use, last - first),
      leak: checkLeak(nights, last),
      filling:
        present - last <= Math.max(FILLING_FRESH_FOR, held)
          ? findFilling(trace, gauge)
          : null,
      pumping:
        timesADay && use.ok && !use.value.withinNoise
          ? {
              timesADay,
              hoursLeft: hoursToUse(
                contents.usable / use.value.perDay,
                last,
                demand,
                zone,
              ),
            }
          : null,
    };
  }

  return {
    ...basics,
    ...currentFigures(),
    nights,
    fastFalls,
    refills,
    days,
    unsteady: isUnsteady,
    unconfirmed: endsInDoubt(trace, series.intervals[total - 1]),
    leastChange: amountAt(below + least) - amountAt(below),
    doubt: doubtOf(trace, amountAt),
    unsteadyPeriods: unsteady,
    amounts,
    usedIn,
  };
}

/**
 * When the tank should be down to `amount`, or to its outlet if that comes
 * first, at last week's use and with no inflow. A tank that is pumped daily
 * has no such time.
 */
export function timeDownTo(
  {asOf, contents, use, daysLeft, pumping}: TankReport,
  amount: number,
): number | null {
  if (asOf === null || !contents.ok || !use.ok || !daysLeft.ok || pumping) {
    return null;
  }
  const {amount: held, usable} = contents.value;
  return asOf + (clamp(held - amount, 0, usable) / use.value.perDay) * DAY;
}
