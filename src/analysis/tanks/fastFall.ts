import {indexFrom} from 'analysis/series';
import type {Steps} from 'tools/steps';
import {DAY, HOUR, MINUTE} from 'tools/time';
import type {Period} from 'types';
import type {Balance} from './balance';
import type {Gauge} from './gauge';
import {WEEK} from './noise';
import {interpolate, overlap, quantile} from './numbers';
import {JUMP_TOLD_AFTER, STANDS_FOR, type Trace} from './trace';
import type {FastFall} from './types';

/** A burst shows within the first; a tap left running may need the last. */
const WINDOWS = [30 * MINUTE, 2 * HOUR, 6 * HOUR];
const USUAL_DAYS = 14;
const FEWEST_USUAL_DAYS = 2;
const TIMES_USUAL = 3;
/** As shares of the tank. */
const LEAST_FALL = 0.03;
const HOURLY_FALL_WITH_NO_HISTORY = 0.15;
const LEAST_SUDDEN_DROP = 0.15;
/** An open tap may take little more than a busy evening does, but it never pauses. */
const STEADY = {hours: 5, leastFall: 0.1, timesUsual: 1.5, evenness: 0.45};

const dayOf = (time: number) => Math.floor(time / DAY);

/** Remembers a figure for each day. */
function daily<Value>(figure: (day: number) => Value) {
  const known = new Map<number, Value>();
  return (day: number) =>
    known.get(day) ?? known.set(day, figure(day)).get(day)!;
}

/** Tests of a fall against what this tank usually does. */
function fallRules({times, used}: Balance, capacity: number) {
  const fallIn = (start: number, end: number) =>
    interpolate(times, used, end) - interpolate(times, used, start);

  /** For a day, the most that `measure` reached on a busy day of the weeks before, if there are enough. */
  function usual(window: number, measure: (end: number) => number) {
    const peakOf = daily(day => {
      let peak = -1;
      for (let at = indexFrom(times, day * DAY); dayOf(times[at]) === day;) {
        peak = Math.max(peak, measure(times[at]));
        at = indexFrom(times, times[at] + window / 3);
      }
      return day > dayOf(times[0]) ? peak : -1;
    });
    return daily(day => {
      const peaks = Array.from({length: USUAL_DAYS}, (_, back) =>
        peakOf(day - back - 1),
      ).filter(peak => peak >= 0);
      return peaks.length < FEWEST_USUAL_DAYS
        ? Infinity
        : quantile(peaks, 0.75);
    });
  }

  const usualIn = WINDOWS.map(window =>
    usual(window, end => fallIn(end - window, end)),
  );
  function limitFor(windowAt: number, time: number): number {
    const most = usualIn[windowAt](dayOf(time));
    return most === Infinity
      ? (capacity * HOURLY_FALL_WITH_NO_HISTORY * WINDOWS[windowAt]) / HOUR
      : Math.max(capacity * LEAST_FALL, most * TIMES_USUAL);
  }

  /** One bath is over too soon to fall in every third of the window. */
  function isFast(end: number, window: number, windowAt: number): boolean {
    const fall = fallIn(end - window, end);
    const third = window / 3;
    return (
      fall >= capacity * LEAST_FALL &&
      [0, 1, 2].every(
        back =>
          fallIn(end - (back + 1) * third, end - back * third) >= fall / 5,
      ) &&
      fall >= limitFor(windowAt, end - window)
    );
  }

  const steadyWindow = STEADY.hours * HOUR;
  const wholeFall = (end: number) => fallIn(end - steadyWindow, end);
  /** The fall in the slowest of the hours before `end`. */
  function steadyFall(end: number): number {
    let least = Infinity;
    for (let to = end; to > end - steadyWindow && least > 0; to -= HOUR) {
      least = Math.min(least, fallIn(to - HOUR, to));
    }
    return least;
  }
  const usualHour = usual(steadyWindow, steadyFall);
  const usualWhole = usual(steadyWindow, wholeFall);
  function isSteady(end: number): boolean {
    const fall = steadyFall(end);
    const day = dayOf(end - steadyWindow);
    return (
      fall * STEADY.hours >= capacity * STEADY.leastFall &&
      fall * STEADY.hours >= wholeFall(end) * STEADY.evenness &&
      fall >= usualHour(day) * TIMES_USUAL &&
      wholeFall(end) >= usualWhole(day) * STEADY.timesUsual
    );
  }

  return {
    fallIn,
    /** How long a lasting fall that ends at a time has shown, if there is one. */
    windowOfFall: (end: number) =>
      WINDOWS.find((window, at) => isFast(end, window, at)) ??
      (isSteady(end) && steadyWindow),
    isSudden: (fall: number, {start, end}: Period) =>
      fall >=
        capacity * LEAST_SUDDEN_DROP * Math.max(1, (end - start) / HOUR) &&
      fall >= limitFor(0, start),
  };
}

const fallOf = ({start, end}: Period, amount: number) => ({
  start,
  end,
  amount,
  perHour: (amount * HOUR) / (end - start),
  ongoing: false,
  sudden: false,
  undone: false,
});

/** The last week's falls far above the usual, oldest first. */
export function* findFastFalls(
  balance: Balance,
  {believed, echoes, size}: Trace,
  unsteady: Period[],
  {amountAt}: Gauge,
): Steps<FastFall[]> {
  const {times, used} = balance;
  const last = believed.times[believed.times.length - 1];
  const since = last - WEEK;
  const {fallIn, windowOfFall, isSudden} = fallRules(balance, amountAt(size));

  /** The echo that hid most of a window's fall, which then may have been one draw. */
  const echoHiding = (from: number, to: number) =>
    echoes.find(
      ({start, end}) =>
        fallIn(Math.max(from, start), Math.min(to, end)) > fallIn(from, to) / 2,
    );

  const lasting: Period[] = [];
  const drops: FastFall[] = [];
  for (let at = Math.max(1, indexFrom(times, since)); at < times.length; at++) {
    const end = times[at];
    const fall = used[at] - used[at - 1];
    if (isSudden(fall, {start: times[at - 1], end})) {
      drops.push({
        ...fallOf(largestStep(believed, times[at - 1], end), fall),
        sudden: true,
      });
    }
    const window = windowOfFall(end);
    const drop = drops[drops.length - 1];
    const open = lasting[lasting.length - 1];
    const echo = window ? echoHiding(end - window, end) : undefined;
    if (echo && !(drop?.end > echo.start)) {
      const hidden = fallIn(echo.start, echo.end);
      if (hidden >= amountAt(size) * LEAST_SUDDEN_DROP) {
        drops.push({...fallOf(echo, hidden), sudden: true});
      }
    }
    // Between readings far apart, one drop looks like a fall that lasts.
    if (
      window &&
      !echo &&
      !(
        drop?.end > end - window &&
        drop.amount >= fallIn(end - window, end) * 0.8
      )
    ) {
      if (open && end - window <= open.end) {
        open.end = end;
      } else {
        lasting.push({start: Math.max(times[0], end - window), end});
      }
    }
    if (at % 128 === 0) {
      yield 0.92;
    }
  }

  const falls: FastFall[] = lasting.map(period => ({
    ...fallOf(period, fallIn(period.start, period.end)),
    ongoing: last - period.end < WINDOWS[0],
  }));
  for (const drop of drops) {
    // A burst may begin with a sudden drop, and is one fall all the same.
    if (
      last - drop.end >= JUMP_TOLD_AFTER &&
      !falls.some(({start, end}) => start <= drop.end && drop.start <= end)
    ) {
      falls.push({...drop, ongoing: last - drop.end < STANDS_FOR});
    }
  }
  for (const {start, first, end, before, level} of echoes) {
    const fall = amountAt(before) - amountAt(level);
    if (
      start >= since &&
      start < first &&
      end - first > JUMP_TOLD_AFTER &&
      isSudden(fall, {start, end: first})
    ) {
      falls.push({
        ...fallOf({start, end: first}, fall),
        end,
        sudden: true,
        undone: true,
      });
    }
  }
  return falls
    .filter(fall => fall.undone || overlap(fall, unsteady) === 0)
    .sort((a, b) => a.start - b.start);
}

/** The two readings in a row, within a period, between which the level fell most. */
function largestStep(
  {times, levels}: Trace['believed'],
  start: number,
  end: number,
): Period {
  const fallTo = (at: number) => levels[at - 1] - levels[at];
  let most = indexFrom(times, start + 1);
  for (let at = most; times[at - 1] < end && at < times.length; at++) {
    most = fallTo(at) > fallTo(most) ? at : most;
  }
  return {start: times[most - 1], end: times[most]};
}
