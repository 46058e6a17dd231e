/**
 * Keeps a tank's level in step with its polls between two evaluations. A poll
 * within the noise needs no work. For any other, the same analysis runs on the
 * last two hours, in memory, and only a small move is taken over. A jump needs
 * the whole record, which alone can tell a known echo.
 */
import {concat} from 'analysis/history/pieces';
import {type Series, within} from 'analysis/series';
import {
  analyseTank,
  type Contents,
  type Figure,
  fullAmountOf,
  gaugeFor,
  type TankReport,
} from 'analysis/tanks';
import {selectOpenAlerts} from 'monitors';
import type {Reading} from 'protocol/replies';
import type {AppContext, RootState} from 'runtime/context';
import {runAtOnce} from 'tools/steps';
import {HOUR, MINUTE} from 'tools/time';
import {movedTo} from './figures';
import {followFilling} from './filling';
import {JUMP, type Polls, withPolls} from './recent';
import {
  selectCalmContents,
  selectTankOptions,
  selectTankSettings,
} from './selectors';
import {tankFigures} from './state';

/** With the polls that outvote a spike, a jump has then lasted five. */
const POLLS_TO_STAND = 3;
/** A level that moves is evaluated this often, until it has been still for long enough to tell a sudden drop. */
const MOVING = {every: 5 * MINUTE, lastsFor: 20 * MINUTE};

export interface FollowedTank {
  reading: Reading;
  /** The end of the record, as it was last read. */
  recent?: Series;
  polls: Polls;
  /** A level far from the one shown, and for how many polls it has stood. */
  jump?: {to: Figure<Contents>; polls: number};
  /** Up to this amount, no rise of the last hour is large enough to be a filling. */
  calmUpTo?: number;
  /** When an evaluation last began, and the amount that it found. */
  evaluatedAt: number;
  evaluated?: number;
  movedAt?: number;
  /** When the last filling's warning was set for. */
  warnAt?: number;
}

function isNear(
  one: Figure<Contents>,
  other: Figure<Contents>,
  full: number | null,
) {
  if (!one.ok || !other.ok) {
    return !one.ok && !other.ok && one.failure === other.failure;
  }
  const {amount} = one.value;
  return Math.abs(amount - other.value.amount) <= (full ?? amount) * JUMP;
}

/** Notes a level that has left the one last evaluated. */
export function noteMove(
  tank: FollowedTank,
  {contents, leastChange}: TankReport,
): void {
  if (
    contents.ok &&
    !(Math.abs(contents.value.amount - (tank.evaluated ?? NaN)) <= leastChange)
  ) {
    tank.movedAt = Date.now();
  }
}

/** Whether a fall may have begun or ended since the last evaluation. */
function isDue(state: RootState, serial: string, tank: FollowedTank): boolean {
  return (
    Math.abs(Date.now() - tank.evaluatedAt) >= MOVING.every &&
    (tank.evaluatedAt - (tank.movedAt ?? -Infinity) < MOVING.lastsFor ||
      selectOpenAlerts(state, serial, ['fastFall']).length > 0)
  );
}

/** Whether the last poll needs no analysis. If so, it counts among the levels from which a filling may rise. */
export function passesAsCalm(
  state: RootState,
  serial: string,
  tank: FollowedTank,
): boolean {
  const stored = tankFigures.one(state, serial);
  const {setup} = selectTankSettings(state, serial);
  if (stored?.contents.ok === false && !gaugeFor(setup, tank.reading.unit).ok) {
    return true;
  }
  const amount = selectCalmContents(state, serial, tank.reading)?.amount;
  if (
    !stored ||
    amount === undefined ||
    tank.calmUpTo === undefined ||
    amount > tank.calmUpTo ||
    tank.jump ||
    state.tankFillings[serial] ||
    isDue(state, serial, tank)
  ) {
    return false;
  }
  tank.calmUpTo = Math.min(tank.calmUpTo, amount + stored.leastChange);
  return true;
}

/** Stores a small move. Says whether the level has jumped, and stood there long enough to be evaluated. */
function followLevel(
  app: AppContext,
  serial: string,
  tank: FollowedTank,
  {contents, asOf, unit, leastChange}: TankReport,
): boolean {
  const state = app.getState();
  const shown = tankFigures.one(state, serial);
  const full = fullAmountOf(selectTankSettings(state, serial).setup, unit);
  if (!shown || !isNear(contents, shown.contents, full)) {
    tank.jump ??= {to: contents, polls: 0};
    if (
      tank.jump.polls >= POLLS_TO_STAND &&
      !isNear(contents, tank.jump.to, full)
    ) {
      tank.jump.polls = 0;
    }
    if (++tank.jump.polls <= POLLS_TO_STAND) {
      tank.jump.to = contents;
    }
    return tank.jump.polls === (shown?.contents.ok ? POLLS_TO_STAND : 1);
  }
  tank.jump = undefined;
  if (contents.ok && asOf !== shown.asOf) {
    const moved = movedTo(shown, contents.value, asOf);
    app.dispatch(tankFigures.put(serial, {...moved, leastChange}));
  }
  return false;
}

/** Analyses the last poll. Says whether the whole record should be evaluated. */
export function followPoll(
  app: AppContext,
  serial: string,
  tank: FollowedTank,
): boolean {
  const {reading, recent, polls} = tank;
  if (!recent) {
    return false;
  }
  const series = runAtOnce(
    concat(withPolls(recent, [...polls.earlier, ...polls.latest])),
  );
  const options = selectTankOptions(app.getState(), serial, reading);
  const report = runAtOnce(analyseTank(series, options));
  if (report.unconfirmed) {
    tank.calmUpTo = undefined;
    return false;
  }
  const lastHour = {start: (report.asOf ?? 0) - HOUR, end: Infinity};
  tank.calmUpTo =
    Math.min(...within(report.amounts, lastHour).values) + report.leastChange;
  noteMove(tank, report);
  const hasJumped = followLevel(app, serial, tank, report);
  const hasStopped = followFilling(app, serial, report.filling, tank);
  return hasJumped || hasStopped || isDue(app.getState(), serial, tank);
}
