/** How long ago the records last left this phone. */
import {devices} from 'devices';
import type {Reminder} from 'monitors';
import type {AppContext, RootState} from 'runtime/context';
import {strings} from 'strings';
import {formatDate} from 'tools/format';
import {DAY} from 'tools/time';
import {localZone} from 'tools/zone';
import type {BackupFile} from './makeBackup';
import {lastBackups} from './state';

const words = strings.backup;
const MONTH = 30 * DAY;

/** A backup counts once it has been handed to another app. */
export function noteShared(app: AppContext, {serials, madeAt}: BackupFile) {
  serials.forEach(serial => app.dispatch(lastBackups.put(serial, madeAt)));
  void app.services.reminders.plan();
}

/** It goes by the saved device that has waited longest. Undefined while none is saved. */
export function describeLastBackup(state: RootState): string | undefined {
  const serials = Object.keys(devices.all(state));
  const times = serials.flatMap(serial => lastBackups.one(state, serial) ?? []);
  if (times.length === 0) {
    return serials.length > 0 ? words.last.none : undefined;
  }
  const made = words.last.made(formatDate(Math.min(...times), localZone()));
  const without = serials.length - times.length;
  return without > 0 ? `${made}. ${words.last.without(without)}` : made;
}

/** A month after a device's last backup, and each month from then. One that never had any counts only if it `keepsRecords`. */
export function backupReminder(
  state: RootState,
  now: number,
  keepsRecords: (state: RootState, serial: string) => boolean,
): Reminder[] {
  const since = Math.min(
    ...Object.values(devices.all(state)).map(
      ({id, addedAt}) =>
        lastBackups.one(state, id) ??
        (keepsRecords(state, id) ? addedAt : Infinity),
    ),
  );
  if (since === Infinity) {
    return [];
  }
  const at = since + (Math.floor((now - since) / MONTH) + 1) * MONTH;
  return [{id: 'backup', serial: '', at, ...words.reminder}];
}
