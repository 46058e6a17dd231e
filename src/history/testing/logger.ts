/** The whole app with a watched fridge whose clock, zone and log the test sets. */
import {PRESETS} from 'analysis/coldChain';
import {setProfile} from 'coldChain/actions';
import {saveDevice} from 'devices/saved';
import {alerts} from 'monitors/alerts/state';
import {MINUTE, SECOND} from 'tools/time';
import {afterTest} from '../../../test/app';
import {startSimulatedApp} from '../../../test/simulatedApp';
import {selectRecordDoubts} from '../selectors';
import {syncNow} from '../sync';
import {at, SERIAL, T0} from './rig';

export function putPhoneIn(timeZone) {
  const spy = jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({timeZone});
  afterTest(() => spy.mockRestore());
}

/**
 * It logs every 5 minutes from minute 0, and is at 12 °C through each `warm`
 * pair of minutes. Minutes are those of its own clock, which is `ahead` of the phone's.
 */
export async function startLogger({
  minute = 600,
  ahead = 0,
  warm = [],
  stamp = time => new Date(time).toISOString(),
} = {}) {
  const rig = await startSimulatedApp({now: at(minute - ahead)});
  const device = await rig.plugIn({serial: SERIAL});
  const valueAt = time =>
    warm.some(([from, to]) => time >= at(from) && time < at(to))
      ? 12
      : 5 + (Math.floor(time / (5 * MINUTE)) % 2) / 10;
  const logger = Object.assign(rig, {
    device,
    /** Setting this sets the phone's clock, and leaves the device's alone. */
    setAhead(minutes) {
      rig.jumpTo(device.clock(Date.now()) - minutes * MINUTE);
      ahead = minutes;
    },
    until: next => rig.pass(at(next) - device.clock(Date.now())),
    sync: () =>
      rig.finish(
        syncNow(rig.app, SERIAL).then(() =>
          rig.app.services.monitors.evaluate(SERIAL),
        ),
      ),
    /** Saves the device, syncs it and gives it a profile. */
    async watch(profile = PRESETS['vaccine-fridge']) {
      saveDevice(rig.app, {info: device.info, address: device.address});
      await rig.pass(20 * SECOND);
      setProfile(rig.app, SERIAL, 'temp', profile);
      await logger.sync();
    },
    /** The minutes at which alarms began, oldest first. */
    alarms: () =>
      (alerts.one(rig.app.getState(), SERIAL) ?? [])
        .filter(({kind}) => kind === 'excursion')
        .map(({start}) => Math.round((start - T0) / MINUTE))
        .sort((a, b) => a - b),
    verdict: () =>
      rig.app.getState().coldChainSummaries[SERIAL].probes[0].verdict,
    tones: () =>
      rig.app.services.monitors
        .badgesOf(rig.app.getState(), SERIAL)
        .map(({tone}) => tone),
    doubts: () => selectRecordDoubts(rig.app.getState(), SERIAL),
    fetched: () =>
      device.received
        .splice(0)
        .flatMap(({path}) => path.split('/api/files/').slice(1)),
  });

  device.clock = time => time + ahead * MINUTE;
  device.readings = () => {
    const value = valueAt(device.clock(Date.now()));
    return [{key: 'temp', label: 'Temp', value, unit: '°C'}];
  };
  device.setFiles({});
  const otherFiles = device.files.bind(device);
  device.files = () => {
    let text = 'Time,Temp (°C)\n';
    let time = T0;
    for (; time <= device.clock(Date.now()); time += 5 * MINUTE) {
      text += `${stamp(time)},${valueAt(time)}\n`;
    }
    const modifiedAt = time - 5 * MINUTE;
    const others = otherFiles();
    return others.some(({name}) => name === 'log.csv')
      ? others
      : [{name: 'log.csv', bytes: Buffer.from(text), modifiedAt}, ...others];
  };
  return logger;
}
