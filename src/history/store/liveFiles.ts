/** Live points on disk: a folder for each channel, a file for each UTC day. */
import {encodeLines} from 'analysis/history/journal';
import {
  decodePoints,
  encodePoints,
  packPoints,
  RECORD_BYTES,
  unpackPoints,
  type LivePoint,
} from 'analysis/history/livePoints';
import type {AppContext} from 'runtime/context';
import {runAtOnce} from 'tools/steps';
import {DAY} from 'tools/time';
import {v4 as uuid} from 'uuid';
import {
  folderOf,
  readLines,
  hashedName,
  setAside,
  writeWhole,
} from '../folders';
import {selectSummary} from '../selectors';
import {channelId, channelSchema, type Channel} from '../state';
import {noteChannels} from '../summary';

const ABOUT = 'channel';
const PACKED = '.packed';

/** Runs a job on a source's live files. It never waits for a sync. */
export const inLiveTurn = <Value>(
  app: AppContext,
  source: string,
  job: () => Promise<Value>,
) => app.services.history.of(source).liveTurns.add(job, {throwOnTimeout: true});

/** This file grows by a byte whenever stored points change other than at their end. */
export const editsPath = (source: string) => `${folderOf(source)}/liveEdits`;

export const noteEdit = (app: AppContext, source: string) =>
  app.platform.disk.append(editsPath(source), new Uint8Array(1));

export const dayOf = (time: number) => Math.floor(time / DAY);

export function byDay<Item>(items: Item[], dayOfItem: (item: Item) => number) {
  const days = new Map<number, Item[]>();
  for (const item of items) {
    const day = days.get(dayOfItem(item)) ?? [];
    days.set(dayOfItem(item), day);
    day.push(item);
  }
  return days;
}

const channelFolder = (source: string, channel: Channel) =>
  `${folderOf(source)}/live/${hashedName(channelId(channel))}`;

/** A channel's files by day, oldest first. */
export async function listDays(
  app: AppContext,
  source: string,
  channel: Channel,
) {
  const folder = channelFolder(source, channel);
  const files = (await app.platform.disk.list(folder))
    .filter(({name}) => name !== ABOUT)
    .map(({name, size}) => ({
      day: parseInt(name, 10),
      path: `${folder}/${name}`,
      size,
      packed: name.endsWith(PACKED),
    }))
    .sort((a, b) => a.day - b.day);
  return byDay(files, ({day}) => day);
}

interface DayFile {
  path: string;
  packed?: boolean;
}

export async function decodeFile(app: AppContext, {path, packed}: DayFile) {
  const bytes = await app.platform.disk.read(path);
  return packed ? unpackPoints(bytes) : decodePoints(bytes);
}

/** A day's good points. A damaged file is set aside, and they go to a new one. Call it in the live turn. */
export async function readDay(
  app: AppContext,
  source: string,
  files: DayFile[] = [],
) {
  let all: LivePoint[] = [];
  for (const file of files) {
    const {points, damaged} = await decodeFile(app, file);
    all = all.concat(points);
    const mend = async () => {
      await noteEdit(app, source);
      if (points.length > 0) {
        await writeWhole(app, `${file.path}.${uuid()}`, encodePoints(points));
      }
      await setAside(app, source, file.path);
    };
    if (damaged) {
      await mend().catch(app.log.failure('Mending live readings', source));
    }
  }
  return all;
}

/** Call it in the live turn. A record that a kill cut short is filled up first, so the next stands whole. */
export async function appendPoints(
  app: AppContext,
  source: string,
  channel: Channel,
  points: LivePoint[],
) {
  const {disk} = app.platform;
  const folder = channelFolder(source, channel);
  for (const [day, some] of byDay(points, ({time}) => dayOf(time))) {
    const size = await disk.size(`${folder}/${day}`);
    if (size === null && (await disk.size(`${folder}/${ABOUT}`)) === null) {
      const about = runAtOnce(encodeLines([channelSchema.parse(channel)]));
      await writeWhole(app, `${folder}/${ABOUT}`, about);
    }
    const torn = (size ?? 0) % RECORD_BYTES;
    if (torn > 0) {
      const filling = new Uint8Array(RECORD_BYTES - torn);
      await disk.append(`${folder}/${day}`, filling);
    }
    await disk.append(`${folder}/${day}`, encodePoints(some));
  }
}

/** Rewrites each day before `today` as one small file. A kill leaves points twice, which reads as once. */
export async function packDays(
  app: AppContext,
  source: string,
  channel: Channel,
  today: number,
) {
  const days = [...(await listDays(app, source, channel))].filter(
    ([day, files]) => day < today && (files.length > 1 || !files[0].packed),
  );
  for (const [day, files] of days) {
    await inLiveTurn(app, source, async () => {
      const present = (await listDays(app, source, channel)).get(day) ?? [];
      const points = await readDay(app, source, present);
      if (points.length > 0) {
        const name = `${day}.${uuid().slice(0, 8)}${PACKED}`;
        const path = `${channelFolder(source, channel)}/${name}`;
        await writeWhole(app, path, packPoints(points));
      }
      for (const {path} of files) {
        await app.platform.disk.remove(path);
      }
    });
  }
}

/** Puts what is on disk into the summary, which is saved only now and then. */
export const findChannels = (app: AppContext, source: string) =>
  inLiveTurn(app, source, async () => {
    const folder = `${folderOf(source)}/live`;
    const {channels} = selectSummary(app.getState(), source);
    for (const {name} of await app.platform.disk.list(folder)) {
      const about = `${folder}/${name}/${ABOUT}`;
      const channel =
        channels.find(one => hashedName(channelId(one)) === name) ??
        (await readLines(app, about, channelSchema)).entries[0];
      const days = channel
        ? [...(await listDays(app, source, channel)).values()].filter(files =>
            files.some(({size}) => size >= RECORD_BYTES),
          )
        : [];
      for (const files of new Set([...days.slice(0, 1), ...days.slice(-1)])) {
        const points = await readDay(app, source, files);
        noteChannels(app, source, [{channel, points}]);
      }
    }
  });
