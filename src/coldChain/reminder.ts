import {devices} from 'devices/state';
import {quietly} from 'monitors';
import type {AppContext, Watcher} from 'runtime/context';
import {strings} from 'strings';
import {runInSlices, type Steps} from 'tools/steps';
import {DAY, HOUR} from 'tools/time';
import {fromWall, localZone, startOfDay, toWall} from 'tools/zone';
import {selectLastCheck, selectSetup} from './selectors';
import {checks, reminders, setups} from './state';

const words = strings.coldChain.reminder;

/** Today's is left out once today's check is done. */
function nextReminder(hour: number, lastCheckAt = -Infinity) {
  const zone = localZone();
  const now = Date.now();
  const midnight = Math.floor(toWall(now, zone) / DAY) * DAY;
  const today = fromWall(midnight + hour * HOUR, zone);
  return today > now && lastCheckAt < startOfDay(now, zone)
    ? today
    : fromWall(midnight + DAY + hour * HOUR, zone);
}

/** Keeps the phone's daily reminders in step with the devices and their checks. */
export const watchReminders: Watcher = app => {
  const {notifier, appState} = app.platform;
  const scheduledAs = new Map<string, string>();

  function update(serial: string) {
    const state = app.getState();
    const id = `${serial}/coldChain/check`;
    const name = devices.one(state, serial)?.name;
    const hour = reminders.one(state, serial);
    if (name && hour !== undefined && selectSetup(state, serial)) {
      scheduledAs.set(serial, name);
      const notice = {id, serial, title: words.title, body: words.body(name)};
      const at = nextReminder(hour, selectLastCheck(state, serial)?.at);
      quietly(notifier.schedule(notice, at, 'daily'));
    } else if (scheduledAs.delete(serial)) {
      quietly(notifier.cancel(id));
    }
  }
  /** In steps, since each may be the first to read a device's checks. */
  function* updateEach(): Steps<void> {
    for (const serial of Object.keys(reminders.all(app.getState()))) {
      update(serial);
      yield 1;
    }
  }
  const updateAll = () =>
    quietly(runInSlices(updateEach(), {signal: app.signal}));

  updateAll();
  const stops = [
    ...[reminders, checks, setups].map(({put}) =>
      app.listen({
        actionCreator: put,
        effect: ({payload}) => {
          update(payload.id);
        },
      }),
    ),
    ...[reminders, devices].map(({drop}) =>
      app.listen({
        actionCreator: drop,
        effect: ({payload}) => {
          update(payload);
        },
      }),
    ),
    app.listen({
      actionCreator: devices.put,
      effect: ({payload: {id, row}}) => {
        if (scheduledAs.get(id) !== row.name) {
          update(id);
        }
      },
    }),
    // The zone, its offset or the permission may have changed meanwhile.
    appState.onChange(active => active && updateAll()),
  ];
  return () => stops.forEach(stop => stop());
};

/** Null turns it off. */
export async function setReminder(
  app: AppContext,
  serial: string,
  hour: number | null,
): Promise<void> {
  if (hour === null) {
    app.dispatch(reminders.drop(serial));
  } else {
    // Nothing is scheduled until the person has answered the phone's question.
    await app.platform.notifier.ask().catch(() => {});
    app.dispatch(reminders.put(serial, hour));
  }
}
