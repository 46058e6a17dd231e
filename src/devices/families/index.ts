import type {Reading} from 'protocol/replies';
import type {RootState} from 'runtime/context';
import {devices} from '../state';
import {strings} from 'strings';
import type {Family} from './family';
import {logger} from './logger';
import {tank} from './tank';

export const FAMILIES: readonly Family[] = [tank, logger];

const UNKNOWN: Family = {
  id: '',
  label: strings.devices.families.unknown,
  icon: 'help-network-outline',
  mainUnits: [],
};

/** A battery's or radio's percentage is no tank level. */
const ABOUT_THE_DEVICE = /batt|signal|rssi/i;

export const familyOf = (id: string): Family =>
  FAMILIES.find(family => family.id === id.toLowerCase()) ?? UNKNOWN;

export const selectFamily = (state: RootState, serial: string) =>
  familyOf(devices.one(state, serial)?.family ?? '');

export const isSupported = (id: string) => familyOf(id) !== UNKNOWN;

/** The one reading that stands for a device in a list. */
export function mainReading(
  familyId: string,
  readings: readonly Reading[],
): Reading | undefined {
  const measured = readings.filter(({key}) => !ABOUT_THE_DEVICE.test(key));
  const [best] = familyOf(familyId).mainUnits.flatMap(unit =>
    measured.filter(reading => reading.unit === unit),
  );
  return best ?? readings[0];
}
