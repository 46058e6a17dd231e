/** What the store alone says about a tank. Nothing here reads history. */
import {
  contentsOf,
  geometryOf,
  type Contents,
  type Figure,
} from 'analysis/tanks';
import {converter} from 'analysis/units';
import {mainReading, selectFamily} from 'devices/families';
import {tank} from 'devices/families/tank';
import {isOldReading} from 'devices/health';
import type {Reading} from 'protocol/replies';
import type {RootState} from 'runtime/context';
import {ok} from 'tools/result';
import {DAY} from 'tools/time';
import {type AlertKind, describeAlert} from 'monitors/alerts/kinds';
import {selectOpenAlerts} from 'monitors/alerts/selectors';
import {selectSettings} from 'storage/preferences';
import {selectDeviceTime, selectPlan} from 'history/selectors';
import {selectReadings} from 'history/readings';
import {DEFAULT_SETTINGS, tankFigures, tankSettings} from './state';

/** The last week's use is good for today's level until it is this old. */
const USE_HOLDS_FOR = DAY;

export const selectIsTank = (state: RootState, serial: string) =>
  selectFamily(state, serial).useCase === 'tank';

export const selectTankSettings = (state: RootState, serial: string) =>
  tankSettings.one(state, serial) ?? DEFAULT_SETTINGS;

export const isLength = (unit: string) => !!converter(unit, 'cm');

function selectCandidates(state: RootState, serial: string): Reading[] {
  const live = selectReadings(state, serial);
  if (live.length > 0) {
    return live;
  }
  const {readings, list} = selectPlan(state, serial);
  return (readings.length > 0 ? readings : list).map(({key, label, unit}) => ({
    key,
    label,
    unit: unit ?? '',
    value: null,
  }));
}

/**
 * The reading that tells a tank's level. Once the tank is measured a length
 * comes first, since a device's own percentage may be of the height.
 */
export function selectLevelReading(
  state: RootState,
  serial: string,
  measured = !!geometryOf(selectTankSettings(state, serial).setup),
): Reading | undefined {
  const all = selectCandidates(state, serial);
  const lengths = measured ? all.filter(({unit}) => isLength(unit)) : [];
  return mainReading(tank.id, lengths.length > 0 ? lengths : all);
}

export const TANK_ALERTS: AlertKind[] = ['tankLevel', 'fastFall', 'leak'];

/** Those that are open, in words, alarms first. */
export const selectTankAlerts = (state: RootState, serial: string) =>
  selectOpenAlerts(state, serial, TANK_ALERTS)
    .map(alert => ({
      kind: alert.kind,
      ...describeAlert(alert, selectSettings(state)),
    }))
    .sort((a, b) => Number(b.tone === 'alarm') - Number(a.tone === 'alarm'));

export interface TankNow {
  contents: Figure<Contents>;
  /** The time of the figures, where they are not live. */
  asOf: number | null;
  /** Left out until the history has been analysed. */
  perDay?: Figure<number>;
  daysLeft?: Figure<number>;
  lowAt?: number | null;
  unsteady?: boolean;
}

/** The live level with last week's use or, with no live level, the last analysis and its time. */
export function selectTankNow(
  state: RootState,
  serial: string,
): TankNow | undefined {
  const figures = tankFigures.one(state, serial);
  const status = state.presence[serial] ? state.statuses[serial] : undefined;
  const level = state.liveLevels[serial];
  if (
    !status ||
    !level ||
    isOldReading(status, selectDeviceTime(state, serial, Date.now()))
  ) {
    return figures;
  }
  const {setup} = selectTankSettings(state, serial);
  const contents = contentsOf(setup, level);
  const lag = status.readingAt - (figures?.asOf ?? -Infinity);
  if (!figures || lag > USE_HOLDS_FOR) {
    return {contents, asOf: null};
  }
  if (level.lone && lag <= 0) {
    return {...figures, asOf: null};
  }
  const {perDay, daysLeft} = figures;
  return {
    ...figures,
    contents,
    asOf: null,
    daysLeft:
      contents.ok && daysLeft.ok && perDay.ok
        ? ok(contents.value.usable / perDay.value)
        : daysLeft,
  };
}
