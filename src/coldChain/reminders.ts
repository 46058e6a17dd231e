import {devices} from 'devices/state';
import {askToNotify} from 'monitors/alerts/notify';
import type {Reminder} from 'monitors/useCase';
import type {AppContext, RootState} from 'runtime/context';
import {strings} from 'strings';
import {DAY, HOUR} from 'tools/time';
import {fromWall, localZone, startOfDay, toWall} from 'tools/zone';
import {selectProbesInUse} from './selectors';
import {reminders, summaries} from './state';

const words = strings.coldChain.reminder;

/** iOS cannot skip a day of a repeating notification, so each day has its own. */
const DAYS_AHEAD = 28;

/** One for all the devices that are due at an hour. Today's leaves out those whose check is done. */
export function checkReminders(state: RootState, now: number): Reminder[] {
  const zone = localZone();
  const midnight = Math.floor(toWall(now, zone) / DAY) * DAY;
  const wanted = Object.entries(reminders.all(state)).flatMap(
    ([serial, hour]) => {
      const name = devices.one(state, serial)?.name;
      const isDone =
        (summaries.one(state, serial)?.lastCheck?.at ?? -Infinity) >=
        startOfDay(now, zone);
      return name && selectProbesInUse(state, serial).length > 0
        ? {serial, name, hour, isDone}
        : [];
    },
  );
  return [...new Set(wanted.map(({hour}) => hour))].flatMap(hour =>
    Array.from({length: DAYS_AHEAD}).flatMap((_, day) => {
      const due = wanted.filter(
        one => one.hour === hour && !(day === 0 && one.isDone),
      );
      const at = fromWall(midnight + day * DAY + hour * HOUR, zone);
      return due.length > 0
        ? {
            id: `check/${at}`,
            at,
            serial: due[0].serial,
            title: words.title,
            body: words.body(due.map(({name}) => name)),
          }
        : [];
    }),
  );
}

/** Null turns it off. */
export async function setReminder(
  app: AppContext,
  serial: string,
  hour: number | null,
): Promise<void> {
  app.dispatch(
    hour === null ? reminders.drop(serial) : reminders.put(serial, hour),
  );
  await (hour === null ? app.services.reminders.plan() : askToNotify(app));
}
