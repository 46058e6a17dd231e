import type {Gallon} from 'analysis/units';
import deepEqual from 'fast-deep-equal';
import {choose, selectChoices, selectDeviceTime} from 'history';
import {askToNotify} from 'monitors';
import type {AppContext} from 'runtime/context';
import {selectTankSettings} from './selectors';
import {type TankSettings, tankSettings} from './state';

/** The gallon belongs to the device's readings, so it is stored with its history. */
export function saveTankSettings(
  app: AppContext,
  serial: string,
  {gallon, ...settings}: TankSettings & {gallon?: Gallon},
): void {
  const state = app.getState();
  const before = selectTankSettings(state, serial);
  const isNewGallon = gallon && gallon !== selectChoices(state, serial).gallon;
  if (isNewGallon) {
    choose(app, serial, {gallon});
  }
  const savedAt =
    !isNewGallon &&
    deepEqual([before.setup, before.levels], [settings.setup, settings.levels])
      ? before.savedAt
      : selectDeviceTime(state, serial, Date.now());
  app.dispatch(
    tankSettings.put(serial, {...settings, ...(savedAt && {savedAt})}),
  );
  void askToNotify(app);
}
