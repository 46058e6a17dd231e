/** How a device's clock stands to the phone's, and which zone its log is written in. */
import {HOLD_INTERVALS} from 'analysis/series';
import {FIRST_REAL_DATE, HOUR, MINUTE, SECOND} from 'tools/time';
import {fromWall, toWall} from 'tools/zone';
import type {Zone} from 'types';
import {LIVE_INTERVAL} from './livePoints';

/** Polls further apart than this mean that the phone was not watching. */
export const POLL_GAP_MS = HOLD_INTERVALS * LIVE_INTERVAL;
/** A device may take this long to publish a reading. */
const LAG_MS = 30 * SECOND;

interface Poll {
  readingAt: number;
  receivedAt: number;
}

/**
 * How far the device's clock is ahead of the phone's, after one more poll. No
 * reading is from the future, so any poll can raise it. Only a reading that has
 * advanced since the poll before can lower it: any other may be a stale one.
 */
export function nextDrift(drift: number, before: Poll | undefined, poll: Poll) {
  const least = poll.readingAt - poll.receivedAt;
  const wait = poll.receivedAt - (before?.receivedAt ?? -Infinity);
  const isNew =
    poll.readingAt > (before?.readingAt ?? Infinity) &&
    wait >= 0 &&
    wait <= POLL_GAP_MS;
  return least > drift || (isNew && drift > least + wait + LAG_MS)
    ? least
    : drift;
}

/** No two zones are further apart, so a larger distance says nothing about zones. */
const WIDEST_MS = 26 * HOUR;
const SLACK_MS = 10 * MINUTE;

interface Evidence {
  /** As read in the first of the zones. */
  newestRow: number;
  interval: number;
  /** A later row is being written. */
  waits: boolean;
  /** By the device's clock: when it last wrote the file, and last took a reading. */
  modifiedAt: number | null;
  readingAt: number | null;
}

/** The first zone in which the newest row was written when the device says so. */
export function findFittingZone(
  zones: Zone[],
  {newestRow, interval, waits, modifiedAt, readingAt}: Evidence,
): Zone | 'none' | 'noEvidence' {
  const hasDate = (modifiedAt ?? 0) >= FIRST_REAL_DATE;
  const moments = [
    {time: hasDate ? modifiedAt : null, lag: waits ? interval : 0},
    // Between slow rows the present fits several zones, and the file's date only one.
    {time: hasDate && interval > HOUR / 2 ? null : readingAt, lag: interval},
  ].flatMap(({time, lag}) =>
    time !== null && Math.abs(time - newestRow) < WIDEST_MS ? {time, lag} : [],
  );
  const wall = toWall(newestRow, zones[0]);
  const fits = (zone: Zone) => {
    const row = zone === zones[0] ? newestRow : fromWall(wall, zone);
    return moments.some(
      ({time, lag}) => time >= row - SLACK_MS && time <= row + lag + SLACK_MS,
    );
  };
  return moments.length === 0 ? 'noEvidence' : (zones.find(fits) ?? 'none');
}
