/** What the store alone says about a tank. Nothing here reads history. */
import {contentsOf, geometryOf, type TankOptions} from 'analysis/tanks';
import {converter} from 'analysis/units';
import {
  isOldReading,
  mainReading,
  selectFamily,
  selectSiteMates,
  tank,
} from 'devices';
import {
  selectCalibrations,
  selectDeviceTime,
  selectDeviceZone,
  selectPlan,
  selectReadings,
} from 'history';
import {type AlertKind, describeAlert, selectOpenAlerts} from 'monitors';
import type {Reading} from 'protocol/replies';
import type {RootState} from 'runtime/context';
import {selectSettings} from 'storage/preferences';
import {fail} from 'tools/result';
import {DAY, MINUTE} from 'tools/time';
import {movedTo} from './figures';
import {
  DEFAULT_SETTINGS,
  type LiveFilling,
  type TankFigures,
  tankFigures,
  tankSettings,
} from './state';

/** A level that lags the polls by more than this is shown with its time. */
const LIVE_WITHIN = 10 * MINUTE;
const ESTIMATE_HOLDS_FOR = 2 * DAY;

export const selectIsTank = (state: RootState, serial: string) =>
  selectFamily(state, serial).useCase === 'tank';

/** The tanks whose use is added up with this one's: those of its site. */
export const selectTankSerials = (state: RootState, serial: string) =>
  selectSiteMates(state, serial)
    .filter(one => selectIsTank(state, one))
    .sort();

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

/** How a reading of this tank is analysed. Figures are as of its last reading, however old. */
export const selectTankOptions = (
  state: RootState,
  serial: string,
  {key, unit}: Reading,
): TankOptions => ({
  setup: selectTankSettings(state, serial).setup,
  unit,
  offsets: selectCalibrations(state, serial, key),
  zone: selectDeviceZone(state, serial),
});

/** The key of the reading that the tank's panel shows, which then needs no card of its own. */
export const selectDrawnReading = (state: RootState, serial: string) =>
  selectIsTank(state, serial) && tankFigures.one(state, serial)?.contents.ok
    ? selectLevelReading(state, serial)?.key
    : undefined;

export const TANK_ALERTS: AlertKind[] = ['tankLevel', 'fastFall', 'leak'];

/** Those that are open, in words, alarms first. */
export const selectTankAlerts = (state: RootState, serial: string) =>
  selectOpenAlerts(state, serial, TANK_ALERTS)
    .map(alert => ({
      kind: alert.kind,
      ...describeAlert(alert, selectSettings(state)),
    }))
    .sort((a, b) => Number(b.tone === 'alarm') - Number(a.tone === 'alarm'));

/** What a poll says that the tank holds, if that is within the noise of the stored level. */
export function selectCalmContents(
  state: RootState,
  serial: string,
  {value, unit}: Reading,
) {
  const stored = tankFigures.one(state, serial);
  if (!stored?.contents.ok || value === null) {
    return undefined;
  }
  const {setup} = selectTankSettings(state, serial);
  const polled = contentsOf(setup, {value, unit});
  return polled.ok &&
    Math.abs(polled.value.amount - stored.contents.value.amount) <=
      stored.leastChange / 2
    ? polled.value
    : undefined;
}

/** The stored figures, moved on to a calm poll. Such a poll is not stored, so that it costs nothing. */
export function selectTankFigures(state: RootState, serial: string) {
  const stored = tankFigures.one(state, serial);
  const readingAt = state.statuses[serial]?.readingAt;
  if (!stored?.asOf || !readingAt || readingAt <= stored.asOf) {
    return stored;
  }
  const reading = selectLevelReading(state, serial);
  const contents = reading && selectCalmContents(state, serial, reading);
  return contents ? movedTo(stored, contents, readingAt) : stored;
}

export interface TankNow extends TankFigures {
  /** The time of the figures, where they are not live. */
  asOf: number | null;
  filling?: LiveFilling;
}

export function selectTankNow(
  state: RootState,
  serial: string,
): TankNow | undefined {
  const figures = selectTankFigures(state, serial);
  if (!figures || figures.asOf === null) {
    return figures;
  }
  const now = selectDeviceTime(state, serial, Date.now());
  const status = state.presence[serial] ? state.statuses[serial] : undefined;
  if (
    status &&
    !isOldReading(status, now) &&
    typeof selectLevelReading(state, serial)?.value === 'number' &&
    status.readingAt - figures.asOf <= LIVE_WITHIN
  ) {
    return {...figures, asOf: null, filling: state.tankFillings[serial]};
  }
  return now - figures.asOf > ESTIMATE_HOLDS_FOR
    ? {...figures, daysLeft: fail('tooOld'), hoursLeft: null}
    : figures;
}
