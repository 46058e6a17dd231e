import {devices} from 'devices/state';
import type {Reminder} from 'monitors/useCase';
import type {RootState} from 'runtime/context';
import {strings} from 'strings';
import {HOUR} from 'tools/time';
import {localZone, startOfDay} from 'tools/zone';
import {tankFigures} from './state';

const REMIND_AT = 9 * HOUR;

/** For the day that each tank should run low. */
export function lowSoonReminders(state: RootState): Reminder[] {
  const {title, body} = strings.tanks.lowSoon;
  return Object.entries(tankFigures.all(state)).flatMap(([serial, {lowAt}]) => {
    const device = devices.one(state, serial);
    return device && lowAt !== null
      ? {
          id: `${serial}/tank/lowSoon`,
          serial,
          title: strings.alerts.noticeTitle(device.name, title),
          body,
          at: startOfDay(lowAt, localZone()) + REMIND_AT,
        }
      : [];
  });
}
