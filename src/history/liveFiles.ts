/** Live points on disk: a folder for each channel, a file for each UTC day. */
import {encodeLines} from 'analysis/history/journal';
import {
  decodePoints,
  encodePoints,
  RECORD_BYTES,
  type LivePoint,
} from 'analysis/history/livePoints';
import type {AppContext} from 'runtime/context';
import {DAY} from 'tools/time';
import {
  folderOf,
  inTurn,
  readLines,
  safeName,
  setAside,
  writeWhole,
} from './folders';
import {selectSummary} from './selectors';
import {channelSchema, type Channel, type Summary} from './state';
import {updateSummary} from './summary';

const ABOUT = 'channel';

export const channelId = ({key, unit}: Channel) => `${key}\n${unit}`;

/** This file grows by a byte whenever stored points change other than at their end. */
export const editsPath = (serial: string) => `${folderOf(serial)}/liveEdits`;

export const noteEdit = (app: AppContext, serial: string) =>
  app.platform.disk.append(editsPath(serial), new Uint8Array(1));

export const dayOf = (time: number) => Math.floor(time / DAY);

export function byDay(points: LivePoint[]) {
  const days = new Map<number, LivePoint[]>();
  for (const point of points) {
    const day = days.get(dayOf(point.time)) ?? [];
    days.set(dayOf(point.time), day);
    day.push(point);
  }
  return days;
}

const channelFolder = (serial: string, channel: Channel) =>
  `${folderOf(serial)}/live/${safeName(channelId(channel))}`;

export async function listDays(
  app: AppContext,
  serial: string,
  channel: Channel,
) {
  const folder = channelFolder(serial, channel);
  return (await app.platform.disk.list(folder))
    .filter(({name}) => name !== ABOUT)
    .map(({name, size}) => ({
      day: parseInt(name, 10),
      path: `${folder}/${name}`,
      size,
    }))
    .sort((a, b) => a.day - b.day);
}

/** Call in the device's turn. A record that a kill cut short is filled up first, so the next stands whole. */
export async function appendPoints(
  app: AppContext,
  serial: string,
  {key, label, unit}: Channel,
  points: LivePoint[],
) {
  const {disk} = app.platform;
  const folder = channelFolder(serial, {key, label, unit});
  for (const [day, some] of byDay(points)) {
    const size = await disk.size(`${folder}/${day}`);
    if (size === null && (await disk.size(`${folder}/${ABOUT}`)) === null) {
      await writeWhole(
        app,
        `${folder}/${ABOUT}`,
        encodeLines([{key, label, unit}]),
      );
    }
    const torn = (size ?? 0) % RECORD_BYTES;
    if (torn > 0) {
      await disk.append(
        `${folder}/${day}`,
        new Uint8Array(RECORD_BYTES - torn),
      );
    }
    await disk.append(`${folder}/${day}`, encodePoints(some));
  }
}

/** A file's good points. A damaged file is set aside, and they go to a new one. */
export async function readPoints(
  app: AppContext,
  serial: string,
  path: string,
) {
  const {disk} = app.platform;
  const {points, damaged} = decodePoints(await disk.read(path));
  if (damaged) {
    const mend = async () => {
      const good = decodePoints(await disk.read(path)).points;
      await noteEdit(app, serial);
      await writeWhole(app, `${path}.${Date.now()}`, encodePoints(good));
      await setAside(app, serial, path);
    };
    await inTurn(app, serial, mend).catch(() => {});
  }
  return points;
}

type Noted = Channel & {times: number[]; cadence?: number};

/** Notes in the summary that channels exist, and have points at these times. */
export function noteChannels(app: AppContext, serial: string, noted: Noted[]) {
  const channels = new Map(
    selectSummary(app.getState(), serial).channels.map(one => [
      channelId(one),
      one,
    ]),
  );
  for (const {key, label, unit, times, cadence} of noted) {
    const id = channelId({key, label, unit});
    const known = channels.get(id);
    const span = times.reduce<Summary['channels'][number]['span']>(
      (seen, time) => ({
        first: Math.min(time, seen?.first ?? time),
        last: Math.max(time, seen?.last ?? time),
      }),
      known?.span ?? null,
    );
    channels.set(id, {
      key,
      label,
      unit,
      span,
      cadence: cadence ?? known?.cadence ?? 0,
    });
  }
  updateSummary(app, serial, {channels: [...channels.values()]});
}

/** Finds the channels on disk that the summary lacks, because it was damaged or never saved. */
export async function recoverChannels(app: AppContext, serial: string) {
  const {disk} = app.platform;
  const folder = `${folderOf(serial)}/live`;
  const {channels} = selectSummary(app.getState(), serial);
  const noted: Noted[] = [];
  for (const {name} of await disk.list(folder)) {
    const known = channels.find(one => safeName(channelId(one)) === name);
    const about = `${folder}/${name}/${ABOUT}`;
    const channel =
      known ?? (await readLines(app, about, channelSchema)).entries[0];
    if (!channel) {
      continue;
    }
    const days = await listDays(app, serial, channel);
    const firstKnown = dayOf(known?.span?.first ?? Infinity);
    if (days[0]?.day < firstKnown) {
      for (const {path} of [days[0], days[days.length - 1]]) {
        const {points} = decodePoints(await disk.read(path));
        noted.push({...channel, times: points.map(({time}) => time)});
      }
    }
  }
  if (noted.length > 0) {
    noteChannels(app, serial, noted);
  }
}
