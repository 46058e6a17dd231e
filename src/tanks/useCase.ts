/** Tanks: the low and high levels as rules on the cleaned level, and the detectors of leaks and fast falls. */
import {excessOver, type Side} from 'analysis/episodes';
import type {AmountUnit} from 'analysis/tanks';
import {devices} from 'devices';
import {type Monitor, selectOpenAlerts, type UseCase} from 'monitors';
import type {RootState} from 'runtime/context';
import {strings} from 'strings';
import {MINUTE} from 'tools/time';
import {fallAlerts, leakAlerts, levelAlerts, unsteadyAlerts} from './alerts';
import {selectBadges} from './badges';
import {tankSettingsCopy} from './copySettings';
import {figuresOf} from './figures';
import {levelTimelines} from './levels';
import {selectReminders} from './reminders';
import {
  selectIsTank,
  selectLevelReading,
  selectTankFigures,
  selectTankSettings,
  TANK_ALERTS,
} from './selectors';
import {tankFigures, tankSettings} from './state';
import {unitOf} from './wording';

/** No series of the record has this key: the amounts are worked out from the level. */
const AMOUNTS = 'tank:amount';

const monitorOf = (
  state: RootState,
  serial: string,
  unit: AmountUnit,
): Monitor => ({
  id: AMOUNTS,
  reading: AMOUNTS,
  timelines: levelTimelines(selectTankSettings(state, serial), unit),
  polled: null,
});

/** `polled` is the cleaned level, so a spike starts no evaluation. */
function monitors(state: RootState, serial: string): Monitor[] {
  const contents = selectTankFigures(state, serial)?.contents;
  if (!contents?.ok) {
    return [];
  }
  const {amount} = contents.value;
  const monitor = monitorOf(state, serial, unitOf(contents.value));
  const isUncleared = (side: Side) =>
    monitor.timelines.some(periods => {
      const {rule, margin} = periods[periods.length - 1];
      return (
        rule?.side === side && excessOver(amount, rule.limit, side) > -margin
      );
    });
  // Nor does noise around a level that has been told of: it counts as out until it clears.
  const [told] = selectOpenAlerts(state, serial, ['tankLevel']).flatMap(
    alert =>
      alert.kind === 'tankLevel' && isUncleared(alert.figures.side)
        ? alert.figures.peak
        : [],
  );
  return [{...monitor, polled: told ?? amount}];
}

export const tanks: UseCase = {
  tables: [tankSettings],
  // The service asks for it sooner while the level moves.
  everyMs: 30 * MINUTE,
  alertKinds: [...TANK_ALERTS, 'unsteady'],
  isOn: selectIsTank,
  monitors,
  limitsOn: (state, serial, reading) =>
    selectIsTank(state, serial) &&
    selectLevelReading(state, serial)?.key === reading
      ? {
          icon: 'water-outline',
          title: strings.alerts.form.tankLevels,
          detail: tankSettingsCopy.describe(state, serial).slice(-1)[0],
          screen: 'TankSetup',
        }
      : undefined,

  async evaluate({app, serial, evaluate}) {
    const state = app.getState();
    const reading = selectLevelReading(state, serial);
    if (!reading) {
      return [];
    }
    const report = await app.services.tanks.analyse(serial, reading);
    const device = devices.one(app.getState(), serial);
    if (!device) {
      return [];
    }
    const settings = selectTankSettings(state, serial);
    app.dispatch(tankFigures.put(serial, figuresOf(report, settings)));
    // What the readings cannot tell stays as it was.
    if (!report.contents.ok || report.unsteady) {
      return report.unsteady ? [unsteadyAlerts(report)] : [];
    }
    const since = Math.max(settings.savedAt ?? 0, device.addedAt);
    const monitor = monitorOf(state, serial, report.unit);
    const evaluation = await evaluate(monitor, report.amounts);
    return [
      levelAlerts(evaluation, report, settings, since),
      fallAlerts(report, since),
      ...leakAlerts(report),
      unsteadyAlerts(report),
    ];
  },

  clean({app, serial}, key) {
    const state = app.getState();
    // A device may give both a length and a percentage, and both have the same echoes.
    const reading = [true, false]
      .map(measured => selectLevelReading(state, serial, measured))
      .find(one => one?.key === key);
    return reading && selectIsTank(state, serial)
      ? app.services.tanks.clean(serial, reading)
      : undefined;
  },

  badges: selectBadges,
  settings: tankSettingsCopy,
  reminders: selectReminders,
};
