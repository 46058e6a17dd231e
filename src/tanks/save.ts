import deepEqual from 'fast-deep-equal';
import {selectDeviceTime} from 'history';
import {askToNotify} from 'monitors';
import type {AppContext} from 'runtime/context';
import {selectTankSettings} from './selectors';
import {type TankSettings, tankSettings} from './state';

const whatAlertsRestOn = ({setup, levels, gallon}: TankSettings) => [
  setup,
  levels,
  gallon,
];

export function saveTankSettings(
  app: AppContext,
  serial: string,
  settings: TankSettings,
): void {
  const state = app.getState();
  const before = selectTankSettings(state, serial);
  const savedAt = deepEqual(
    whatAlertsRestOn(before),
    whatAlertsRestOn(settings),
  )
    ? before.savedAt
    : selectDeviceTime(state, serial, Date.now());
  app.dispatch(
    tankSettings.put(serial, {...settings, ...(savedAt && {savedAt})}),
  );
  void askToNotify(app);
}
