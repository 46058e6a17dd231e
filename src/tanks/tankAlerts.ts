import {findBreaches} from 'analysis/breaches';
import {
  contentsOf,
  fullAmountOf,
  type Contents,
  type TankReport,
} from 'analysis/tanks';
import {overlap} from 'analysis/tanks/numbers';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import {formatDuration} from 'tools/format';
import {runAtOnce} from 'tools/steps';
import {HOUR} from 'tools/time';
import {clearAlert, openAlertOf, raiseAlert} from 'monitors';
import {alerts} from 'monitors/state';
import {SIDES, thresholdInAmounts, turnsAlert, type Side} from './levels';
import {POLLS_TO_TRUST, recentPolls} from './polls';
import {selectTankSettings} from './selectors';
import type {Levels} from './state';
import {amountText, flowText, unitOf} from './wording';

const words = strings.tanks.alerts;

export const CONDITIONS = {
  low: 'tank/low',
  high: 'tank/high',
  fastFall: 'tank/fastFall',
  leak: 'tank/leak',
};

/** A shorter spell that is already over may have been a run of false echoes. */
const LEAST_SPELL = HOUR;

function levelAlert(levels: Levels, side: Side, amount: string) {
  const level = levels[side] ?? 0;
  const levelText = amountText(level, levels.unit, level % 1 ? 1 : 0);
  return {
    condition: CONDITIONS[side],
    tone: side === 'low' ? 'alarm' : 'warning',
    title: words[side].title,
    body: words[side].body(amount, levelText),
  } as const;
}

function turns(app: AppContext, serial: string, side: Side, at: Contents) {
  const {levels} = selectTankSettings(app.getState(), serial);
  const isOpen = !!openAlertOf(app, serial, CONDITIONS[side]);
  return turnsAlert(levels, side, at, isOpen);
}

/** Whether enough of the latest polls would start or end this side's alert. */
export function pollsTurn(app: AppContext, serial: string, side: Side) {
  const state = app.getState();
  const level = state.liveLevels[serial];
  if (!level || recentPolls(app, serial).length < POLLS_TO_TRUST) {
    return false;
  }
  const live = contentsOf(selectTankSettings(state, serial).setup, level);
  return live.ok && turns(app, serial, side, live.value);
}

/** While the device is being polled, its polls must agree with the analysis. */
function judgeLevel(app: AppContext, serial: string, contents: Contents) {
  const {levels} = selectTankSettings(app.getState(), serial);
  const isPolled = recentPolls(app, serial).length > 0;
  for (const side of SIDES) {
    if (
      !turns(app, serial, side, contents) ||
      (isPolled && !pollsTurn(app, serial, side))
    ) {
      continue;
    }
    const condition = CONDITIONS[side];
    if (openAlertOf(app, serial, condition)) {
      clearAlert(app, serial, condition);
    } else {
      const amount = amountText(contents.amount, unitOf(contents));
      raiseAlert(app, serial, levelAlert(levels, side, amount));
    }
  }
}

/** Spells beyond a level that were over before the app saw them. */
function judgePastLevels(
  app: AppContext,
  serial: string,
  {amounts, unit, asOf, unsteadyPeriods}: TankReport,
  since: number,
) {
  const {setup, levels} = selectTankSettings(app.getState(), serial);
  for (const side of SIDES) {
    const condition = CONDITIONS[side];
    const threshold = thresholdInAmounts(
      levels,
      side,
      fullAmountOf(setup, unit),
    );
    const spells = threshold
      ? runAtOnce(findBreaches(amounts, {...threshold, delayMs: LEAST_SPELL}))
      : [];
    for (const {start, end, peak} of spells) {
      if (
        end === null ||
        end <= since ||
        overlap({start, end}, unsteadyPeriods) > 0
      ) {
        continue;
      }
      const open = openAlertOf(app, serial, condition);
      if (open && open.at < end && end + LEAST_SPELL <= (asOf ?? end)) {
        clearAlert(app, serial, condition, end);
      }
      const isTold = alerts
        .one(app.getState(), serial)
        ?.some(
          told =>
            told.condition === condition && (told.endedAt ?? Infinity) > start,
        );
      if (!isTold) {
        const alert = levelAlert(levels, side, amountText(peak, unit));
        raiseAlert(app, serial, {...alert, at: start, endedAt: end});
      }
    }
  }
}

function judgeFall(app: AppContext, serial: string, report: TankReport) {
  const {fastFalls, unit} = report;
  const fall = fastFalls.filter(({undone}) => !undone).pop();
  const condition = CONDITIONS.fastFall;
  if (fall) {
    raiseAlert(app, serial, {
      condition,
      tone: 'alarm',
      title: words.fastFall.title,
      body: words.fastFall.body(
        flowText(fall.amount, unit),
        formatDuration(fall.end - fall.start),
      ),
      at: fall.start,
      endedAt: fall.ongoing ? null : fall.end,
    });
  }
  if (!fall?.ongoing) {
    clearAlert(app, serial, condition, fall?.end);
  }
}

function judgeLeak(app: AppContext, serial: string, report: TankReport) {
  const {leak, unit} = report;
  if (!leak.ok) {
    return;
  }
  const {possible} = leak.value;
  if (possible) {
    raiseAlert(app, serial, {
      condition: CONDITIONS.leak,
      tone: 'warning',
      title: words.leak.title,
      body: words.leak.body(flowText(possible.perHour, unit)),
    });
  } else {
    clearAlert(app, serial, CONDITIONS.leak);
  }
}

/** Raises and ends a tank's alerts. What the report cannot tell stays as it was. */
export function judgeTank(
  app: AppContext,
  serial: string,
  report: TankReport,
  watchedSince: number,
) {
  if (report.unconfirmed) {
    return;
  }
  judgePastLevels(app, serial, report, watchedSince);
  if (report.contents.ok && !report.unsteady) {
    judgeLevel(app, serial, report.contents.value);
  }
  judgeFall(app, serial, report);
  judgeLeak(app, serial, report);
}
