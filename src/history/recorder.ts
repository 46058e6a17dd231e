/** Turns polls into live points, and writes them out every little while. */
import {nextDrift, POLL_GAP_MS} from 'analysis/history/clock';
import {
  cadenceOf,
  keepExtremes,
  LIVE_INTERVAL,
  type LivePoint,
} from 'analysis/history/livePoints';
import type {LiveStatus} from 'devices';
import type {AppContext} from 'runtime/context';
import {withKnownUnit} from './readings';
import {selectSummary} from './selectors';
import {channelId, type Channel} from './state';
import {
  appendPoints,
  dayOf,
  inLiveTurn,
  noteEdit,
  packDays,
} from './store/liveFiles';
import {noteChannels, updateSummary} from './summary';

/** One channel's points in memory. */
export interface Track {
  channel: Channel;
  /** Points of past minutes that are not on disk yet. */
  waiting: LivePoint[];
  /** The extremes of the latest minute, and the latest poll. */
  minute: LivePoint[];
  latest?: LivePoint;
  saved: WeakSet<LivePoint>;
  /** A point came out of order, since a clock was set back. */
  isEdited?: boolean;
  /** Every saved point from `start` on, and the one before, so that reading the present needs no disk. */
  recent?: {start: number; points: LivePoint[]};
  /** The days before this one are packed. */
  packedDay?: number;
}

/** What a device's polls have shown since the app started. */
export interface Polls {
  readingAt: number;
  receivedAt: number;
  /** By the phone's clock, since when they have come with no break. */
  unbrokenSince: number;
  spacing: number;
  cadence: number;
}

export function trackOf(app: AppContext, source: string, channel: Channel) {
  const {tracks} = app.services.history.of(source);
  const track: Track = tracks.get(channelId(channel)) ?? {
    channel,
    waiting: [],
    minute: [],
    saved: new WeakSet(),
  };
  tracks.set(channelId(channel), track);
  return track;
}

export const unsavedPoints = ({waiting, minute, latest, saved}: Track) =>
  [...new Set([...waiting, ...minute, ...(latest ? [latest] : [])])].filter(
    point => !saved.has(point),
  );

/** Writes a device's points, by default those of the running minute too. What fails stays in memory for the next time. */
export const saveLivePoints = (
  app: AppContext,
  source: string,
  pointsOf = unsavedPoints,
): Promise<void> =>
  inLiveTurn(app, source, async () => {
    for (const track of app.services.history.of(source).tracks.values()) {
      const {channel, saved} = track;
      const points = pointsOf(track).filter(point => !saved.has(point));
      if (points.length > 0) {
        if (track.isEdited) {
          await noteEdit(app, source);
          track.isEdited = false;
        }
        await appendPoints(app, source, channel, points);
        points.forEach(point => saved.add(point));
        track.recent?.points.push(...points);
      }
      track.waiting = track.waiting.filter(point => !saved.has(point));
    }
  });

/** Writes the minutes that are over, and packs the days that are. */
export async function saveFinished(app: AppContext, source: string) {
  const {tracks, polls} = app.services.history.of(source);
  const isPolled =
    Math.abs(Date.now() - (polls?.receivedAt ?? 0)) < POLL_GAP_MS;
  await saveLivePoints(app, source, track =>
    isPolled && track.waiting.length > 0 ? track.waiting : unsavedPoints(track),
  );
  for (const track of tracks.values()) {
    const today = track.latest && dayOf(track.latest.time);
    if (today !== undefined && today !== track.packedDay) {
      track.packedDay = today;
      await packDays(app, source, track.channel, today);
    }
  }
}

/** Measures how often the device takes a reading, and how far its clock is off. */
function followClock(app: AppContext, source: string, status: LiveStatus) {
  const held = app.services.history.of(source);
  const {channels, drift} = selectSummary(app.getState(), source);
  const {receivedAt, readingAt} = status;
  const before = held.polls;
  const isUnbroken =
    before && Math.abs(receivedAt - before.receivedAt) <= POLL_GAP_MS;
  const polls = {
    spacing: 0,
    cadence: channels[0]?.cadence ?? 0,
    ...before,
    receivedAt,
    readingAt,
    unbrokenSince: isUnbroken ? before.unbrokenSince : receivedAt,
  };
  if (isUnbroken && readingAt > before.readingAt) {
    polls.spacing = readingAt - before.readingAt;
    polls.cadence = cadenceOf(polls.spacing, before.spacing);
  }
  const measured = nextDrift(drift, before, status);
  if (measured !== drift) {
    updateSummary(app, source, {drift: measured});
  }
  return (held.polls = polls);
}

const minuteOf = (time: number) => time - (time % LIVE_INTERVAL);

/** Gives the earliest time that may have changed, which is Infinity if the poll brought nothing new. */
export function recordStatus(
  app: AppContext,
  serial: string,
  status: LiveStatus,
) {
  const {cadence} = followClock(app, serial, status);
  const {channels} = selectSummary(app.getState(), serial);
  const time = Math.round(status.readingAt);
  const noted = [];
  let from = Infinity;
  for (const {value, ...channel} of status.readings.map(withKnownUnit)) {
    const track = trackOf(app, serial, channel);
    const {latest} = track;
    const known = channels.find(
      ({key, unit}) => key === channel.key && unit === channel.unit,
    );
    if (value === null || (latest?.time === time && latest.value === value)) {
      noted.push(...(known ? [] : [{channel, points: []}]));
      continue;
    }
    const point = {time, value, cadence};
    const before = latest?.time ?? known?.span?.last ?? time;
    if (!latest || minuteOf(latest.time) !== minuteOf(time)) {
      track.waiting.push(...track.minute);
      track.minute = [];
      noted.push({channel, points: [point]});
    }
    track.minute = keepExtremes(track.minute, point);
    track.latest = point;
    track.isEdited ||= time < before;
    // The points of the minute before may have gone, or hold for another time.
    from = Math.min(from, time, minuteOf(before));
  }
  if (noted.length > 0) {
    noteChannels(app, serial, noted);
  }
  return from;
}
