/** For backups: the files that a device's history is derived from. Choices and calibrations are in a table. */
import {decodePoints, type LivePoint} from 'analysis/history/livePoints';
import type {AppContext} from 'runtime/context';
import {withTemporaryFile} from 'storage/temporaryFiles';
import {strings} from 'strings';
import {z} from 'zod';
import {withCatalog} from './archive';
import {bytesPath, originSchema, type Catalog} from './catalog';
import {checkBytes} from './derive';
import {inTurn} from './folders';
import {
  appendPoints,
  byDay,
  listDays,
  noteChannels,
  noteEdit,
} from './liveFiles';
import {flush} from './recorder';
import {salvage} from './salvage';
import {selectSummary} from './selectors';
import {takeCopy} from './sources';
import {channelSchema, historyChanged, type Channel} from './state';

/** What a backup must keep beside each file's bytes. It is plain JSON. */
export const primaryAboutSchema = z.discriminatedUnion('kind', [
  originSchema.extend({kind: z.literal('source')}),
  channelSchema.extend({kind: z.literal('live')}),
]);
type PrimaryAbout = z.infer<typeof primaryAboutSchema>;

interface PrimaryFile {
  path: string;
  size: number;
  about: PrimaryAbout;
}

/** `spare` is a folder for what is salvaged from damaged sources. */
async function listPrimaryFiles(catalog: Catalog, spare: string) {
  const {app, serial, sources} = catalog;
  const files: PrimaryFile[] = [];
  for (const source of [...sources.values()]) {
    const {sha256, length: size, name, modifiedAt, joined} = source;
    const about = {kind: 'source', name, modifiedAt, joined} as const;
    if (await checkBytes(catalog, source)) {
      files.push({path: bytesPath(catalog, sha256), size, about});
      continue;
    }
    const bytes = await salvage(catalog, source);
    if (bytes) {
      const path = `${spare}/${sha256}`;
      await app.platform.disk.write(path, bytes);
      files.push({
        path,
        size: bytes.length,
        about: {...about, name: strings.history.salvaged(name)},
      });
    }
  }
  const {channels} = selectSummary(app.getState(), serial);
  for (const {key, label, unit} of channels) {
    const about = {kind: 'live', key, label, unit} as const;
    for (const {path, size} of await listDays(app, serial, about)) {
      files.push({path, size, about});
    }
  }
  return files;
}

/**
 * Gives `job` a device's source files and live points, which stand still until
 * it ends. The job may read the disk, but must not wait on this device's history.
 */
export async function withPrimaryFiles<Value>(
  app: AppContext,
  serial: string,
  job: (files: PrimaryFile[]) => Promise<Value>,
): Promise<Value> {
  await flush(app, serial);
  return withCatalog(app, serial, catalog =>
    withTemporaryFile(app, async spare =>
      job(await listPrimaryFiles(catalog, spare)),
    ),
  );
}

/** Many times what a day of polls can leave. */
const MAX_LIVE_BYTES = 4_000_000;

const idOf = ({time, value}: LivePoint) => `${time} ${value}`;

async function mergePoints(
  app: AppContext,
  serial: string,
  channel: Channel,
  path: string,
) {
  const {disk} = app.platform;
  if (((await disk.size(path)) ?? 0) > MAX_LIVE_BYTES) {
    throw new Error(`${path} is too large to be a day of live readings.`);
  }
  const theirs = decodePoints(await disk.read(path)).points.filter(
    ({time, value}) => time >= 0 && time <= 8e15 && Number.isFinite(value),
  );
  const files = await listDays(app, serial, channel);
  let from = Infinity;
  for (const [day, points] of byDay(theirs)) {
    const fresh = new Map(points.map(point => [idOf(point), point]));
    for (const file of files.filter(one => one.day === day)) {
      decodePoints(await disk.read(file.path)).points.forEach(point =>
        fresh.delete(idOf(point)),
      );
    }
    if (fresh.size > 0) {
      await noteEdit(app, serial);
    }
    await appendPoints(app, serial, channel, [...fresh.values()]);
    fresh.forEach(({time}) => (from = Math.min(from, time)));
  }
  noteChannels(app, serial, [
    {...channel, times: theirs.map(({time}) => time)},
  ]);
  if (from < Infinity) {
    app.dispatch(historyChanged({serial, cause: 'source', from}));
  }
}

/**
 * Adds one such file, from any phone, to a device's history. Nothing is lost or
 * doubled, however often and in whatever order. The file at `path` stays. Merge
 * the tables first, so that the device's clock is known. Rejects on a full disk.
 */
export async function mergePrimaryFile(
  app: AppContext,
  serial: string,
  {path, about}: Omit<PrimaryFile, 'size'>,
): Promise<void> {
  if (about.kind === 'source') {
    await takeCopy(app, serial, path, about);
  } else {
    await inTurn(app, serial, () => mergePoints(app, serial, about, path));
  }
}
