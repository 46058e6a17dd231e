/** Turns polls into live points, and writes them out every little while. */
import {offsetAt, shifted} from 'analysis/history/calibration';
import {
  cadenceOf,
  keepExtremes,
  LIVE_INTERVAL,
  type LivePoint,
} from 'analysis/history/livePoints';
import {HOLD_INTERVALS} from 'analysis/series';
import type {LiveStatus} from 'devices/state';
import {selectReachesLimit} from 'monitors/monitors';
import {withKnownUnit, toOutputUnit} from './readings';
import {perApp, type AppContext} from 'runtime/context';
import {inTurn} from './folders';
import {appendPoints, channelId, noteChannels} from './liveFiles';
import {selectCalibrations, selectSummary} from './selectors';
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
  reachedLimit: boolean;
}

interface Watch {
  tracks: Map<string, Track>;
  receivedAt: number;
  readingAt: number;
  spacing: number;
  cadence: number;
}

export const watches = perApp(() => new Map<string, Watch>());

const unwritten = ({waiting, minute, written}: Track) =>
  [...waiting, ...minute].filter(point => !written.has(point));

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

/** Whether the point is news: a minute's first, or the first at a limit. */
function add(track: Track, point: LivePoint, reachesLimit: boolean): boolean {
  const isNewMinute =
    !track.minute[0] || minuteOf(track.minute[0]) !== minuteOf(point);
  if (isNewMinute) {
    track.waiting.push(...track.minute);
    track.minute = [];
    track.reachedLimit = false;
  }
  track.minute = keepExtremes(track.minute, point);
  const isFirstAtLimit = reachesLimit && !track.reachedLimit;
  track.reachedLimit ||= reachesLimit;
  return isNewMinute || isFirstAtLimit;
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
  let isUrgent = false;
  for (const {value, ...channel} of status.readings.map(withKnownUnit)) {
    const {key, unit} = channel;
    const known = tracks.get(channelId(channel));
    const track = known ?? {
      channel,
      waiting: [],
      minute: [],
      written: new WeakSet(),
      reachedLimit: false,
    };
    tracks.set(channelId(channel), track);
    if (value === null) {
      noted.push(...(known ? [] : [{...channel, times: []}]));
      continue;
    }
    const offset = offsetAt(selectCalibrations(state, serial, key), time);
    const shown = shifted(toOutputUnit(value, unit), offset);
    const reachesLimit = selectReachesLimit(state, serial, key)(time, shown);
    const before = track.minute[0]?.time ?? time;
    if (add(track, {time, value, cadence}, reachesLimit)) {
      noted.push({...channel, times: [time], cadence});
      from = Math.min(from, time, before - (before % LIVE_INTERVAL));
      isUrgent ||= reachesLimit;
    }
  }
  if (noted.length > 0) {
    noteChannels(app, serial, noted);
  }
  if (from < Infinity) {
    app.dispatch(historyChanged({serial, cause: 'live', from}));
  }
  if (isUrgent) {
    flush(app, serial).catch(() => {});
  }
}
