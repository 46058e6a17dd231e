/** Turns polls into live points, and writes them out every little while. */
import {
  cadenceOf,
  keepExtremes,
  LIVE_INTERVAL,
  type LivePoint,
} from 'analysis/history/livePoints';
import {HOLD_INTERVALS} from 'analysis/series';
import type {LiveStatus} from 'devices/state';
import {withKnownUnit} from './readings';
import {perApp, type AppContext} from 'runtime/context';
import {inTurn} from './folders';
import {appendPoints, channelId, noteChannels} from './liveFiles';
import {selectSummary} from './selectors';
import {historyChanged, type Channel} from './state';

/** Polls further apart than this mean that the phone was not watching. */
const WATCH_MS = HOLD_INTERVALS * LIVE_INTERVAL;

interface Track {
  channel: Channel;
  /** Points of past minutes that are not on disk yet. */
  waiting: LivePoint[];
  /** The extremes of the latest minute. */
  minute: LivePoint[];
  written: WeakSet<LivePoint>;
  latest?: LivePoint;
}

interface Watch {
  tracks: Map<string, Track>;
  receivedAt: number;
  readingAt: number;
  spacing: number;
  cadence: number;
}

export const watches = perApp(() => new Map<string, Watch>());

const unwritten = ({waiting, minute, latest, written}: Track) =>
  [...new Set([...waiting, ...minute, ...(latest ? [latest] : [])])].filter(
    point => !written.has(point),
  );

export function pendingPoints(
  app: AppContext,
  serial: string,
  channel: Channel,
) {
  const track = watches(app).get(serial)?.tracks.get(channelId(channel));
  return track ? unwritten(track) : [];
}

/** Writes a device's points. What fails stays in memory for the next time. */
export const flush = (app: AppContext, serial: string) =>
  inTurn(app, serial, async () => {
    for (const track of watches(app).get(serial)?.tracks.values() ?? []) {
      const points = unwritten(track);
      if (points.length > 0) {
        await appendPoints(app, serial, track.channel, points);
        points.forEach(point => track.written.add(point));
      }
      track.waiting = track.waiting.filter(point => !track.written.has(point));
    }
  });

function follow(app: AppContext, serial: string, status: LiveStatus): Watch {
  const {receivedAt, readingAt} = status;
  const watch = watches(app).get(serial) ?? {
    tracks: new Map(),
    receivedAt: -Infinity,
    readingAt,
    spacing: 0,
    cadence: selectSummary(app.getState(), serial).channels[0]?.cadence ?? 0,
  };
  watches(app).set(serial, watch);
  const spacing = readingAt - watch.readingAt;
  if (spacing > 0 && receivedAt - watch.receivedAt <= WATCH_MS) {
    watch.cadence = cadenceOf(spacing, watch.spacing);
    watch.spacing = spacing;
  }
  return Object.assign(watch, {receivedAt, readingAt});
}

const minuteOf = ({time}: LivePoint) => Math.floor(time / LIVE_INTERVAL);

/** Says whether the point is a minute's first. */
function add(track: Track, point: LivePoint): boolean {
  const isNewMinute =
    !track.minute[0] || minuteOf(track.minute[0]) !== minuteOf(point);
  if (isNewMinute) {
    track.waiting.push(...track.minute);
    track.minute = [];
  }
  track.minute = keepExtremes(track.minute, point);
  track.latest = point;
  return isNewMinute;
}

export function recordStatus(
  app: AppContext,
  serial: string,
  status: LiveStatus,
) {
  const state = app.getState();
  const {tracks, cadence} = follow(app, serial, status);
  const time = status.readingAt;
  const noted = [];
  let from = Infinity;
  for (const {value, ...channel} of status.readings.map(withKnownUnit)) {
    const known = tracks.get(channelId(channel));
    const track: Track = known ?? {
      channel,
      waiting: [],
      minute: [],
      written: new WeakSet(),
    };
    tracks.set(channelId(channel), track);
    if (value === null) {
      noted.push(...(known ? [] : [{...channel, times: []}]));
      continue;
    }
    const {latest} = track;
    if (latest?.time === time && latest.value === value) {
      continue;
    }
    // How long the point before holds depends on this one.
    const before =
      track.minute[0]?.time ??
      selectSummary(state, serial).channels.find(
        one => channelId(one) === channelId(channel),
      )?.span?.last ??
      time;
    from = Math.min(from, time, before - (before % LIVE_INTERVAL));
    if (add(track, {time, value, cadence})) {
      noted.push({...channel, times: [time], cadence});
    }
  }
  if (noted.length > 0) {
    noteChannels(app, serial, noted);
  }
  if (from < Infinity) {
    app.dispatch(historyChanged({serial, cause: 'live', from}));
  }
}
