import {contentsOf, type Contents, type TankReport} from 'analysis/tanks';
import type {AppContext} from 'store/context';
import {strings} from 'strings';
import {formatDuration} from 'tools/format';
import {clearAlert, openAlertOf, raiseAlert} from '../alerts';
import {SIDES, turnsAlert, type Side} from './levels';
import {POLLS_TO_TRUST, recentPolls} from './polls';
import {selectTankSettings} from './selectors';
import {amountText, flowText, unitOf} from './wording';

const words = strings.tanks.alerts;

export const CONDITIONS = {
  low: 'tank/low',
  high: 'tank/high',
  fastFall: 'tank/fastFall',
  leak: 'tank/leak',
};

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
      raiseAlert(app, serial, {
        condition,
        tone: side === 'low' ? 'alarm' : 'warning',
        title: words[side].title,
        body: words[side].body(
          amountText(contents.amount, unitOf(contents)),
          amountText(
            levels[side] ?? 0,
            levels.unit,
            (levels[side] ?? 0) % 1 ? 1 : 0,
          ),
        ),
      });
    }
  }
}

function judgeFall(app: AppContext, serial: string, report: TankReport) {
  const {fastFall: fall, unit} = report;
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
export function judgeTank(app: AppContext, serial: string, report: TankReport) {
  if (report.unconfirmed) {
    return;
  }
  if (report.contents.ok && !report.unsteady) {
    judgeLevel(app, serial, report.contents.value);
  }
  judgeFall(app, serial, report);
  judgeLeak(app, serial, report);
}
