import type {IconName} from 'components';
import {strings} from 'strings';
import {formatDate, formatDuration} from 'tools/format';
import {DAY, MINUTE, SECOND} from 'tools/time';
import {localZone} from 'tools/zone';
import type {Tone} from 'types';
import type {LiveStatus} from './state';

/** A state as people read it. */
export interface InWords {
  tone: Tone;
  text: string;
  icon: IconName;
}

const BAR_FLOORS_DBM = [-80, -70, -60];
const LOW_BATTERY_PCT = 30;
const EMPTY_BATTERY_PCT = 10;
/** Longer than the 15 minutes that slow loggers leave between readings. */
const OLD_READING_MS = 30 * MINUTE;

const JUST_NOW_MS = 10 * SECOND;

const SIGNAL_ICONS = [
  'wifi-strength-1',
  'wifi-strength-2',
  'wifi-strength-3',
  'wifi-strength-4',
] as const;

/** From 1, very weak, to 4, strong. */
export const signalBars = (rssi: number) =>
  1 + BAR_FLOORS_DBM.filter(floor => rssi >= floor).length;

export function signalInWords(rssi: number): InWords {
  const bars = signalBars(rssi);
  return {
    tone: bars > 2 ? 'good' : 'warning',
    text: strings.devices.signal.levels[bars - 1],
    icon: SIGNAL_ICONS[bars - 1],
  };
}

export function powerInWords({
  power,
  batteryPct,
}: Pick<LiveStatus, 'power' | 'batteryPct'>): InWords | undefined {
  const words = strings.devices.power;
  if (power === 'mains') {
    return {tone: 'good', text: words.mains, icon: 'power-plug'};
  }
  if (batteryPct === null) {
    return power
      ? {tone: 'muted', text: words.unknown, icon: 'battery-unknown'}
      : undefined;
  }
  const percent = Math.floor(batteryPct);
  if (percent < EMPTY_BATTERY_PCT) {
    return {tone: 'alarm', text: words.empty(percent), icon: 'battery-alert'};
  }
  return percent < LOW_BATTERY_PCT
    ? {tone: 'warning', text: words.low(percent), icon: 'battery-20'}
    : {tone: 'good', text: words.good(percent), icon: 'battery-80'};
}

export function presenceInWords(
  online: boolean | undefined,
  isAway = false,
): InWords {
  const words = strings.devices.presence;
  if (isAway) {
    return {tone: 'muted', text: words.away, icon: 'map-marker-off-outline'};
  }
  if (online === undefined) {
    return {tone: 'muted', text: words.checking, icon: 'progress-clock'};
  }
  return online
    ? {tone: 'good', text: words.online, icon: 'check-circle'}
    : {tone: 'warning', text: words.offline, icon: 'wifi-off'};
}

/** `now` is by the device's clock. */
export const isOldReading = ({readingAt}: LiveStatus, now: number) =>
  now - readingAt > OLD_READING_MS;

/** `just now`, `5 min ago`, or after a week the date. */
export function timeAgo(time: number, now: number): string {
  const age = now - time;
  if (age < JUST_NOW_MS) {
    return strings.common.justNow;
  }
  return age < 7 * DAY
    ? strings.common.ago(formatDuration(age))
    : formatDate(time, localZone());
}

export function lastSeenInWords(lastSeenAt: number | null, now: number) {
  if (lastSeenAt === null) {
    return strings.devices.neverSeen;
  }
  return now - lastSeenAt < JUST_NOW_MS
    ? strings.devices.seenNow
    : strings.devices.lastSeen(timeAgo(lastSeenAt, now));
}
