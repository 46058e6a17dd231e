import {PRESETS} from 'analysis/coldChain';
import {makeBackup} from 'backup/makeBackup';
import {restoreBackup} from 'backup/restoreBackup';
import {setProfile} from 'coldChain/actions';
import {syncNow} from 'history/sync';
import {selectSettings} from 'storage/preferences';
import {MINUTE, SECOND} from 'tools/time';
import {startSimulatedApp} from '../../../test/simulatedApp';
import {describeAlert} from '../alerts/kinds';
import {alerts} from '../alerts/state';
import {setLimit} from '../limits/limits';

export const SERIAL = 'L-1';
export const PROBE = 'temperature';

/** The whole app with one fridge, synced. It logs every 5 minutes, and minutes count from the start. */
export async function startFridge({adapters = undefined, ...options} = {}) {
  const rig = await startSimulatedApp({adapters});
  const start = Date.now();
  const device = await rig.addSaved({
    serial: SERIAL,
    name: 'Ward',
    logDays: 1,
    ...options,
  });
  await rig.pass(10 * SECOND);
  const earlier = [];
  const {kill} = rig;

  return Object.assign(rig, {
    device,
    at: minute => start + minute * MINUTE,
    until: minute => rig.pass(start + minute * MINUTE - Date.now()),
    /** Holds the probe at a value from one minute to another. */
    hold: (value, from, to = Infinity) =>
      device.setReading(PROBE, value, {
        from: start + from * MINUTE,
        to: start + to * MINUTE,
      }),
    setLimit: (limit = {}) =>
      setLimit(rig.app, SERIAL, {
        reading: PROBE,
        unit: '°C',
        low: 2,
        high: 8,
        delayMin: 0,
        ...limit,
      }),
    setProfile: (id = 'vaccine-fridge') =>
      setProfile(rig.app, SERIAL, PROBE, PRESETS[id]),
    sync: () =>
      rig.finish(syncNow(rig.app, SERIAL).then(rig.app.services.monitors.idle)),
    kill(downMs) {
      earlier.push(...(rig.platform.notifier.shown ?? []));
      return kill(downMs);
    },
    /** Every notification since the start, across restarts. */
    shown: () =>
      [...earlier, ...(rig.platform.notifier.shown ?? [])].map(
        ({title, body}) => `${title}. ${body}`,
      ),
    /** Oldest first, as title, start and end in minutes, and peak. */
    listed: () =>
      [...(alerts.one(rig.app.getState(), SERIAL) ?? [])]
        .reverse()
        .map(alert => [
          describeAlert(alert, selectSettings(rig.app.getState())).title,
          ...[alert.start, alert.end].map(
            time => time && Math.round((time - start) / MINUTE),
          ),
          alert.figures.peak,
        ]),
    async backUp() {
      const {value} = await rig.finish(makeBackup(rig.app, [SERIAL]));
      return rig.platform.disk.read(value.path);
    },
    async restore(bytes) {
      await rig.platform.disk.write('picked', bytes);
      expect((await rig.finish(restoreBackup(rig.app, 'picked'))).ok).toBe(
        true,
      );
    },
    /** Closes the app, changes what it stored, and opens it again. */
    async reopen(change) {
      await rig.restart();
      rig.platform.storage.failing = 'writes';
      rig.stop();
      await change(rig.platform);
      await rig.kill();
      await rig.pass(10 * SECOND);
    },
  });
}

export async function wipe({storage, disk}) {
  storage.entries.clear();
  for (const path of disk.paths()) {
    await disk.remove(path);
  }
}
