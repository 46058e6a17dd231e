/** The rounds of the daily check, and their reminders. */
import {weekdayOf} from 'charts';
import {
  devices,
  selectSerialsAt,
  selectSerialsBySite,
  selectSiteOf,
} from 'devices';
import {askToNotify, type Reminder} from 'monitors';
import type {AppContext, RootState} from 'runtime/context';
import {createSelector} from 'runtime/selector';
import {strings} from 'strings';
import {DAY, HOUR} from 'tools/time';
import {fromWall, localZone, toWall} from 'tools/zone';
import {selectCheckedSerials} from './selectors';
import {reminders, type Schedule, summaries} from './state';

const words = strings.coldChain.reminder;

/** iOS cannot skip a day of a repeating notification, so each day has its own. */
const DAYS_AHEAD = 28;

export const selectSiteSchedule = createSelector(
  [selectSerialsAt, reminders.all],
  (serials, schedules) =>
    [...serials]
      .sort()
      .map((serial): Schedule | undefined => schedules[serial])
      .find(Boolean),
);

/** A unit that was added later follows the others of its site. */
export const selectSchedule = (state: RootState, serial: string) =>
  reminders.one(state, serial) ??
  selectSiteSchedule(state, selectSiteOf(state, serial));

/** An hour of the day that holds `time`, or of one `days` later. */
function hourOn(time: number, hour: number, days = 0) {
  const zone = localZone();
  const day = Math.floor(toWall(time, zone) / DAY) + days;
  return fromWall(day * DAY + Math.round(hour * HOUR), zone);
}

/** The check that counts for the round at `time`, if one is signed. A second round begins half way between the two hours. */
export function selectRoundCheck(
  state: RootState,
  serial: string,
  time: number,
) {
  const [first, second] = selectSchedule(state, serial)?.hours ?? [];
  const halfWay =
    second === undefined ? Infinity : hourOn(time, (first + second) / 2);
  const check = summaries.one(state, serial)?.lastCheck;
  return check && check.at >= (time >= halfWay ? halfWay : hourOn(time, 0))
    ? check
    : undefined;
}

/** One for all the units that are due at a time, without those whose round is done. */
export function checkReminders(state: RootState, now: number): Reminder[] {
  const zone = localZone();
  const due = new Map<number, string[]>();
  const times = new Map<number, {at: number; weekday: number}[]>();
  const timesAt = (hour: number) =>
    times.get(hour) ??
    Array.from({length: DAYS_AHEAD}, (_, day) => hourOn(now, hour, day)).map(
      at => ({
        at,
        weekday: weekdayOf(at, zone),
      }),
    );
  const units = [...selectSerialsBySite(state).keys()].flatMap(site =>
    selectCheckedSerials(state, site),
  );
  for (const serial of units) {
    const {hours = [], days = []} = selectSchedule(state, serial) ?? {};
    for (const hour of hours) {
      const list = timesAt(hour);
      times.set(hour, list);
      list.forEach(({at, weekday}, day) => {
        if (
          days.includes(weekday) &&
          !(day === 0 && selectRoundCheck(state, serial, at))
        ) {
          due
            .set(at, due.get(at) ?? [])
            .get(at)
            ?.push(serial);
        }
      });
    }
  }
  return [...due].map(([at, serials]) => ({
    id: `check/${at}`,
    at,
    ...(serials.length > 1
      ? {serial: '', screen: 'TodaysCheck'}
      : {serial: serials[0]}),
    title: words.title,
    body: words.body(
      serials.map(serial => devices.one(state, serial)?.name ?? serial),
    ),
  }));
}

/** Null turns it off. */
export async function setReminder(
  app: AppContext,
  serials: string[],
  schedule: Schedule | null,
): Promise<void> {
  for (const serial of serials) {
    app.dispatch(
      schedule ? reminders.put(serial, schedule) : reminders.drop(serial),
    );
  }
  await (schedule ? askToNotify(app) : app.services.reminders.plan());
}

export const setSiteReminder = (
  app: AppContext,
  site: string,
  schedule: Schedule | null,
) =>
  setReminder(
    app,
    (schedule ? selectCheckedSerials : selectSerialsAt)(app.getState(), site),
    schedule,
  );
