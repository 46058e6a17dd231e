import {devices} from 'devices';
import type {RootState} from 'runtime/context';
import {isWeak} from './credentials';
import type {FinishedDevice} from './flow/types';

function reportingOf(state: RootState, serial: string) {
  if (!devices.one(state, serial)?.ip) {
    return 'unseen';
  }
  if (state.misses[serial] || state.presence[serial] === false) {
    return 'silent';
  }
  return state.presence[serial] ? 'reporting' : 'checking';
}

/** How a device that was set up is doing now. */
export function selectDeviceSummary(state: RootState, device: FinishedDevice) {
  const {serial, isConfirmed} = device;
  const reporting = reportingOf(state, serial);
  const rssi = state.statuses[serial]?.rssi ?? device.rssi;
  const weakRssi = rssi !== null && isWeak(rssi) ? rssi : null;
  const isWell = isConfirmed && weakRssi === null;
  const tone =
    !isWell || reporting === 'silent' || reporting === 'unseen'
      ? 'warning'
      : reporting === 'checking'
        ? 'muted'
        : 'good';
  return {reporting, weakRssi, isConfirmed, tone} as const;
}

/** How many of a run's devices report, and how many need another look. */
export function selectRunSummary(state: RootState, finished: FinishedDevice[]) {
  const all = finished.map(device => selectDeviceSummary(state, device));
  const count = (test: (one: (typeof all)[number]) => boolean) =>
    all.filter(test).length;
  const tones = all.map(({tone}) => tone);
  return {
    total: all.length,
    reporting: count(one => one.reporting === 'reporting'),
    silent: count(one => ['silent', 'unseen'].includes(one.reporting)),
    weak: count(one => one.weakRssi !== null),
    unconfirmed: count(one => !one.isConfirmed),
    tone:
      (['warning', 'muted'] as const).find(tone => tones.includes(tone)) ??
      ('good' as const),
  };
}
