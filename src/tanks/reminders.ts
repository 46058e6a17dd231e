import {devices} from 'devices';
import type {Reminder} from 'monitors';
import type {RootState} from 'runtime/context';
import {strings} from 'strings';
import {HOUR} from 'tools/time';
import {localZone, startOfDay} from 'tools/zone';
import {tankFigures} from './state';

const REMIND_AT = 9 * HOUR;

const morningOf = (time: number | null) =>
  time && startOfDay(time, localZone()) + REMIND_AT;

/** For the day that each tank should run low, the day to order, and the end of a filling. */
export const selectReminders = (state: RootState): Reminder[] =>
  Object.entries(tankFigures.all(state)).flatMap(([serial, figures]) => {
    const device = devices.one(state, serial);
    const times = [
      ['lowSoon', morningOf(figures.lowAt)],
      ['order', morningOf(figures.orderBy)],
      ['nearlyFull', state.tankFillings[serial]?.warnAt],
    ] as const;
    return times.flatMap(([name, at]) => {
      const {title, body} = strings.tanks.reminders[name];
      return device && at
        ? {
            id: `${serial}/tank/${name}`,
            serial,
            title: strings.alerts.noticeTitle(device.name, title),
            body,
            at,
          }
        : [];
    });
  });
