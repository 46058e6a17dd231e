import type {Zone} from 'types';
import {region} from './region';
import {DAY, HOUR, MINUTE, SECOND, sinceMidnight} from './time';
import {toWall, UTC} from './zone';

// Written by arithmetic: `Intl` is slow on Hermes, and reports need any zone.
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const wallDate = (time: number, zone: Zone) => new Date(toWall(time, zone));

/** `09:40`, or `9:40 AM` */
export function formatClock(time: number, zone: Zone): string {
  const date = wallDate(time, zone);
  const hour = date.getUTCHours();
  const minute = String(date.getUTCMinutes()).padStart(2, '0');
  return region().clock === 24
    ? `${String(hour).padStart(2, '0')}:${minute}`
    : `${hour % 12 || 12}:${minute} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** A stored time of day such as `14:30`, on the local clock. */
export const formatTimeOfDay = (text: string) =>
  formatClock(sinceMidnight(text), UTC);

/** `6 Jan`, or `Jan 6` */
export function formatDay(time: number, zone: Zone): string {
  const date = wallDate(time, zone);
  const day = date.getUTCDate();
  const month = MONTHS[date.getUTCMonth()];
  return region().monthFirst ? `${month} ${day}` : `${day} ${month}`;
}

/** `Jan 2027` */
export function formatMonth(time: number, zone: Zone): string {
  const date = wallDate(time, zone);
  return `${MONTHS[date.getUTCMonth()]} ${date.getUTCFullYear()}`;
}

/** `6 Jan 2027`, or `Jan 6, 2027` */
export const formatDate = (time: number, zone: Zone) =>
  `${formatDay(time, zone)}${region().monthFirst ? ',' : ''} ${wallDate(time, zone).getUTCFullYear()}`;

/** `6 Jan 2027, 09:40` */
export const formatDateTime = (time: number, zone: Zone) =>
  `${formatDate(time, zone)}, ${formatClock(time, zone)}`;

/** `45 s`, `40 min`, `2 h 5 min` or `3 d 4 h` */
export function formatDuration(ms: number): string {
  if (ms > 0 && Math.round(ms / SECOND) < 60) {
    return `${Math.max(1, Math.round(ms / SECOND))} s`;
  }
  const minutes = Math.round(ms / MINUTE);
  const pair = (big: string, rest: number, unit: string) =>
    rest ? `${big} ${rest} ${unit}` : big;
  if (minutes < 60) {
    return `${minutes} min`;
  }
  if (ms < 2 * DAY) {
    return pair(`${Math.floor(minutes / 60)} h`, minutes % 60, 'min');
  }
  const hours = Math.round(ms / HOUR);
  return pair(`${Math.floor(hours / 24)} d`, hours % 24, 'h');
}

/** `2,500.0` or `2.500,0`, with `decimals` places, less any zeros after the first `fewest`. Never `-0`. */
export function formatNumber(
  value: number,
  decimals = 0,
  fewest = decimals,
): string {
  const {decimalMark, groupMark} = region();
  const [whole, places = ''] = Math.abs(value).toFixed(decimals).split('.');
  const fraction =
    fewest < decimals ? places.replace(/0+$/, '').padEnd(fewest, '0') : places;
  const digits =
    whole.replace(/\B(?=(\d{3})+$)/g, groupMark) +
    (fraction && decimalMark + fraction);
  return value < 0 && /[1-9]/.test(digits) ? `-${digits}` : digits;
}

/** `512 B`, `20 KB` or `2.1 MB` */
export function formatBytes(bytes: number): string {
  if (bytes < 1000) {
    return `${bytes} B`;
  }
  if (bytes < 999_500) {
    return `${formatNumber(bytes / 1e3)} KB`;
  }
  return bytes < 1e9
    ? `${formatNumber(bytes / 1e6, 1)} MB`
    : `${formatNumber(bytes / 1e9, 1)} GB`;
}

/** `1 file` or `3 files` */
export const counted = (count: number, noun: string) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;
