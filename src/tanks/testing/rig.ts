import {makeBackup, selectBackupDevices} from 'backup/makeBackup';
import {restoreBackup} from 'backup/restoreBackup';
import {selectRow} from 'app/devices/list';
import {syncNow} from 'history/sync';
import {isOpen} from 'monitors/alerts/alert';
import {describeAlert} from 'monitors/alerts/kinds';
import {alerts} from 'monitors/alerts/state';
import {selectSettings} from 'storage/preferences';
import {HOUR, SECOND} from 'tools/time';
import {startSimulatedApp} from '../../../test/simulatedApp';
import {saveTankSettings} from '../save';

export const SERIAL = 'T-1';
export const NOON = Date.UTC(2026, 2, 16, 12);
export const THOUSAND = {shape: 'capacity', capacityLitres: 1000};
const POLL_MS = 5 * SECOND;

export const times = (count, value) => Array(count).fill(value);

/** Rows of time and value, `step` apart, of which the last is at `end`. */
export const rowsUpTo = (end, step, values) =>
  values.map((value, at) => [end - (values.length - 1 - at) * step, value]);

export const rowsOf = ({times: at, values}) =>
  Array.from(at, (time, row) => [time, values[row].toFixed(2)]);

/** Hourly litres over five days up to NOON, falling to `last` by 48 a day, from 06:00 to 22:00. */
export function fallingTo(last) {
  let litres = last + 5 * 48;
  return rowsUpTo(NOON, HOUR, times(121, 0)).map(([time], row) => {
    const hour = new Date(time).getUTCHours();
    litres -= row > 0 && hour > 6 && hour <= 22 ? 3 : 0;
    return [time, litres];
  });
}

export const logOf = (unit, rows) =>
  `Time,Level (${unit})\n` +
  rows
    .map(([time, value]) => `${new Date(time).toISOString()},${value}\n`)
    .join('');

/** The whole app with one simulated tank that reports in `unit`. It has no log and no reading until the test gives them. */
export async function startTank(unit, now = NOON) {
  const rig = await startSimulatedApp({now});
  const device = await rig.addSaved({
    kind: 'tank',
    serial: SERIAL,
    name: 'Garden tank',
  });
  const read = value =>
    device.setReadings([{key: 'level', label: 'Level', value, unit}]);
  const list = () =>
    [...(alerts.one(rig.app.getState(), SERIAL) ?? [])].reverse();
  const titleOf = alert =>
    describeAlert(alert, selectSettings(rig.app.getState())).title;
  const settle = () => rig.finish(rig.app.services.monitors.idle());
  const notified = [];
  const {restart} = rig;
  device.setFiles({});
  read(null);
  await rig.pass(SECOND);

  return Object.assign(rig, {
    device,
    alerts: list,
    raised: () => list().map(titleOf),
    open: () => list().filter(isOpen).map(titleOf),
    /** Every notification, also of earlier runs. */
    notified: () =>
      [...notified, ...rig.platform.notifier.shown].map(({title}) =>
        title.replace('Garden tank: ', ''),
      ),
    reminders: () =>
      Object.fromEntries(
        [...rig.platform.notifier.scheduled.values()].map(({id, at}) => [
          id.split('/').pop(),
          at,
        ]),
      ),
    /** Its row on the Devices list. */
    row() {
      const {value, badges} = selectRow(rig.app, rig.app.getState(), SERIAL);
      return {value, ...badges[0]};
    },
    async restart(downMs = 0) {
      notified.push(...rig.platform.notifier.shown);
      await restart(downMs);
      await settle();
    },
    /** Time goes by with the phone asleep. */
    skip: ms => rig.jumpTo(Date.now() + ms),
    async setUp(setup, levels = {}, rest = {}) {
      saveTankSettings(rig.app, SERIAL, {
        setup,
        levels: {unit: '%', low: 20, high: null, ...levels},
        ...rest,
      });
      await settle();
    },
    /** Syncs a log of these rows, no earlier than the last. Polls read nothing until `poll`. */
    async log(rows) {
      read(null);
      rig.jumpTo(Math.max(Date.now(), rows.at(-1)[0]));
      device.putFile('level.csv', logOf(unit, rows));
      expect(await rig.finish(syncNow(rig.app, SERIAL))).toMatchObject({
        ok: true,
      });
      await settle();
    },
    /** A poll for each value. With `readingAt`, they all give that one reading's time. */
    async poll(values, readingAt = undefined) {
      device.set({frozenAt: readingAt});
      for (const value of values) {
        read(value);
        await rig.pass(POLL_MS);
      }
    },
    /** Backs up, and restores onto a phone that holds nothing. */
    async moveToNewPhone() {
      const made = await rig.finish(makeBackup(rig.app, [SERIAL]));
      const bytes = await rig.platform.disk.read(made.value.path);
      notified.push(...rig.platform.notifier.shown);
      const {storage, disk} = rig.platform;
      const killed = rig.kill(1);
      storage.entries.clear();
      disk.revive();
      for (const path of disk.paths()) {
        await disk.remove(path);
      }
      await killed;
      expect(selectBackupDevices(rig.app.getState())).toEqual([]);
      await rig.platform.disk.write('backup', bytes);
      await rig.finish(restoreBackup(rig.app, 'backup'));
      await settle();
    },
  });
}
