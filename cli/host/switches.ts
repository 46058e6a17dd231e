import {HOUR} from 'tools/time';
import type {CatalogFaults, Faults, Site, StandIn} from '../../standin';

/** A control on the stand-ins' page. One with no `isOn` acts once. */
export interface Switch {
  label: string;
  isOn?: boolean;
  flip(): void | Promise<void>;
}

function toggles<Set extends object>(
  target: {faults: Set; set(faults: Set): void},
  choices: Record<string, Set>,
): Switch[] {
  return Object.entries(choices).map(([label, fault]) => {
    const [[key, value]] = Object.entries(fault);
    const now = target.faults[key as keyof Set];
    const isOn = typeof value === 'number' ? now !== undefined : now === value;
    return {
      label,
      isOn,
      flip: () => target.set(isOn ? ({[key]: undefined} as Set) : fault),
    };
  });
}

/** Readings worth an alert, as a key and a value in the reading's own unit. */
function alarming({recorder}: StandIn): Record<string, [string, number]> {
  const [{key, unit}] = recorder.sensor.channels;
  if (key === 'temperature') {
    return {'Too warm': [key, 11], Freezing: [key, -1.5]};
  }
  return key === 'level'
    ? {'Nearly empty': [key, unit === 'L' ? 300 : 12]}
    : {'Pressure lost': [key, 0.2]};
}

function readingSwitches(device: StandIn): Switch[] {
  const {recorder, site} = device;
  return Object.entries(alarming(device)).map(([label, [key, value]]) => {
    const isOn = recorder.pinnedAt(key, site.now())?.value === value;
    return {
      label,
      isOn,
      flip() {
        recorder.release(key, site.now());
        if (!isOn) {
          device.setReading(key, value);
        }
      },
    };
  });
}

export function deviceSwitches(device: StandIn): Record<string, Switch[]> {
  const faults = (choices: Record<string, Faults>) => toggles(device, choices);
  const isLow = device.batteryPct === 12;
  return {
    Link: [
      ...faults({
        'Power off': {powerOff: true},
        Silent: {silent: true},
        'Client isolation': {isolated: true},
        'Not JSON': {badReply: 'notJson'},
        'No TXT record': {txt: 'missing'},
        'Stale record': {record: 'stale'},
      }),
      {label: 'Move to a new address', flip: () => device.move()},
    ],
    Readings: [
      ...readingSwitches(device),
      ...faults({
        Unreadable: {badReading: 'nan'},
        'Wrong clock': {wrongClock: '1970'},
        '2 h old': {frozenAt: device.site.now() - 2 * HOUR},
      }),
      {
        label: 'Low battery',
        isOn: isLow,
        flip() {
          device.batteryPct = isLow ? 86 : 12;
        },
      },
    ],
    Setup: faults({
      'Network not found': {wifiResult: 'no_ap'},
      'Join fails': {wifiResult: 'failed'},
      'Never confirms': {wifiResult: 'connecting'},
      'Access point vanishes': {accessPointVanishes: 'whileConnecting'},
      'Stale state': {staleWifiPolls: 1},
    }),
    Downloads: faults({
      'Cut off': {download: 'cutOff'},
      Stall: {download: 'stalls'},
      Slow: {downloadMs: 20_000},
      'Odd names': {oddFileNames: true},
    }),
    Firmware: faults({
      'Check fails': {ota: 'failsVerifying'},
      'Resets at the end': {ota: 'resetsAfterLastByte'},
      'Keeps old version': {ota: 'returnsWithOldVersion'},
      'Never returns': {ota: 'neverReturns'},
    }),
  };
}

export const catalogSwitches = ({catalog}: Site): Record<string, Switch[]> => ({
  Faults: toggles<CatalogFaults>(catalog, {
    Unreachable: {unreachable: true},
    'Corrupt hash': {corruptHash: true},
    'Cut off': {download: 'cutOff'},
  }),
});
