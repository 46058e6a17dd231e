import {fromWall, toWall} from 'tools/zone';
import type {Period, Zone} from 'types';

/** The local month that holds `time`, or the one `months` later. */
export function monthOf(time: number, zone: Zone, months = 0): Period {
  const date = new Date(toWall(time, zone));
  const first = (later: number) =>
    fromWall(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + later), zone);
  return {start: first(months), end: first(months + 1)};
}

/** 0 for Monday. */
export const weekdayOf = (time: number, zone: Zone) =>
  (new Date(toWall(time, zone)).getUTCDay() + 6) % 7;
