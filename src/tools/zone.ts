import type {Period, Zone} from 'types';
import {DAY, HOUR, MINUTE, SECOND} from './time';

const two = (value: number) => String(value).padStart(2, '0');

function offsetText(offset: number): string {
  const minutes = Math.round(Math.abs(offset) / MINUTE);
  const sign = offset < 0 ? '-' : '+';
  return `${sign}${two(Math.floor(minutes / 60))}:${two(minutes % 60)}`;
}

export const fixedZone = (offset: number): Zone => ({
  name: offset === 0 ? 'UTC' : offsetText(offset),
  offsetAt: () => offset,
});

export const UTC = fixedZone(0);

/** Asking `Intl` is slow, so each week's offsets and moment of change are kept. */
function namedZone(name: string): Zone {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone: name,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  });
  const ask = (time: number) => {
    const text = formatter.format(time);
    const [month, day, year, shown, minute, second] = (
      text.match(/\d+/g) ?? []
    ).map(Number);
    // A phone's own formatter writes the text, and may not heed `hourCycle`.
    const half = /[AP](?=M)/.exec(text)?.[0];
    const hour = half ? (shown % 12) + (half === 'P' ? 12 : 0) : shown % 24;
    return Date.UTC(year, month - 1, day, hour, minute, second) - time;
  };
  const WEEK = 7 * DAY;
  const study = (week: number) => {
    let start = week * WEEK;
    let change = start + WEEK;
    const before = ask(start);
    const after = ask(change);
    while (before !== after && change - start > SECOND) {
      const middle = start + Math.floor((change - start) / SECOND / 2) * SECOND;
      if (ask(middle) === before) {
        start = middle;
      } else {
        change = middle;
      }
    }
    return {before, change, after};
  };
  const weeks = new Map<number, ReturnType<typeof study>>();
  return {
    name,
    offsetAt(time) {
      const week = Math.floor(time / WEEK);
      let known = weeks.get(week);
      if (!known) {
        known = study(week);
        weeks.set(week, known);
      }
      return time < known.change ? known.before : known.after;
    },
  };
}

const zones = new Map<string, Zone>();

/** The zone for an IANA name, `UTC` or an offset such as `+02:00`, if there is one. */
export function findZone(name: string): Zone | undefined {
  if (/^(utc|gmt|z)$/i.test(name)) {
    return UTC;
  }
  const fixed = /^(?:utc|gmt)?([+-])(\d\d?)(?::?([0-5]\d))?$/i.exec(name);
  if (fixed) {
    const size = Number(fixed[2]) * HOUR + Number(fixed[3] ?? 0) * MINUTE;
    return size > 14 * HOUR
      ? undefined
      : fixedZone(fixed[1] === '-' ? 0 - size : size);
  }
  try {
    const zone = zones.get(name) ?? namedZone(name);
    zones.set(name, zone);
    return zone;
  } catch {
    return undefined;
  }
}

let local: {zone: Zone; offset: number; minute: number} | undefined;

/** The zone that this phone or computer is in now. Asking for its name is slow on a phone. */
export function localZone(): Zone {
  const now = new Date();
  const offset = 0 - now.getTimezoneOffset() * MINUTE;
  const minute = Math.floor(now.getTime() / MINUTE);
  if (local?.offset !== offset || local.minute !== minute) {
    const {timeZone} = new Intl.DateTimeFormat().resolvedOptions();
    local = {zone: findZone(timeZone) ?? fixedZone(offset), offset, minute};
  }
  return local.zone;
}

/** What a clock shows at a moment, as milliseconds that read right in UTC. */
export const toWall = (time: number, zone: Zone) => time + zone.offsetAt(time);

/**
 * The moment at which a clock shows `wall`. A time shown twice gives the
 * first; a skipped one is read with the offset from before the change.
 */
export function fromWall(wall: number, zone: Zone): number {
  const early = wall - zone.offsetAt(wall - DAY);
  const late = wall - zone.offsetAt(wall + DAY);
  return toWall(early, zone) !== wall && toWall(late, zone) === wall
    ? late
    : early;
}

/** The local midnight that begins the day of `time`, or the day `days` later. */
export const startOfDay = (time: number, zone: Zone, days = 0) =>
  fromWall((Math.floor(toWall(time, zone) / DAY) + days) * DAY, zone);

/** Every whole local day that a period touches. */
export function daysOf({start, end}: Period, zone: Zone): Period[] {
  const days: Period[] = [];
  for (let day = startOfDay(start, zone); day < end;) {
    const next = startOfDay(day, zone, 1);
    days.push({start: day, end: next});
    day = next;
  }
  return days;
}

/** ISO 8601 with the zone's offset, such as `2026-10-25T02:30:00+02:00`. */
export function isoInZone(time: number, zone: Zone): string {
  const offset = Math.round(zone.offsetAt(time) / MINUTE) * MINUTE;
  const wall = new Date(time + offset).toISOString().replace(/(\.000)?Z$/, '');
  return wall + (offset === 0 ? 'Z' : offsetText(offset));
}

/** The local day of a moment, as `2026-10-25`. */
export const dayText = (time: number, zone: Zone) =>
  isoInZone(time, zone).slice(0, 10);
