/** For backups: the files that a device's history is derived from. Choices and calibrations are in tables. */
import {pointId} from 'analysis/series';
import type {AppContext} from 'runtime/context';
import {z} from 'zod';
import {isIntact} from './folders';
import {saveLivePoints, trackOf} from './recorder';
import {selectSummary} from './selectors';
import {commitSoon, importInto, withCopy} from './sources';
import {channelSchema, historyChanged} from './state';
import {bytesPath, originSchema, type Catalog} from './store/catalog';
import {
  appendPoints,
  byDay,
  dayOf,
  decodeFile,
  inLiveTurn,
  listDays,
  noteEdit,
  packDays,
  readDay,
} from './store/liveFiles';
import {withCatalog} from './store/open';
import {commit} from './store/publish';
import {repair} from './store/repair';
import {noteChannels} from './summary';

const liveAboutSchema = channelSchema.extend({
  kind: z.literal('live'),
  packed: z.boolean().optional(),
});

/** What a backup must keep beside each file's bytes. It is plain JSON. */
export const primaryAboutSchema = z.discriminatedUnion('kind', [
  originSchema.extend({kind: z.literal('source')}),
  liveAboutSchema,
]);

interface PrimaryFile {
  path: string;
  size: number;
  about: z.infer<typeof primaryAboutSchema>;
}

async function listPrimaryFiles(catalog: Catalog) {
  const {app, source} = catalog;
  const files = [...catalog.files.values()].map((file): PrimaryFile => ({
    path: bytesPath(catalog, file),
    size: file.length,
    about: {kind: 'source', ...originSchema.parse(file)},
  }));
  for (const channel of selectSummary(app.getState(), source).channels) {
    const days = await listDays(app, source, channel);
    for (const {path, size, packed} of [...days.values()].flat()) {
      const about = liveAboutSchema.parse({...channel, kind: 'live', packed});
      files.push({path, size, about});
    }
  }
  return files;
}

/**
 * Gives `job` a device's log files and live points, which stand still until it
 * ends. The job may read the disk, but must not wait on this device's history.
 */
export async function withPrimaryFiles<Value>(
  app: AppContext,
  serial: string,
  job: (files: PrimaryFile[]) => Promise<Value>,
): Promise<Value> {
  await saveLivePoints(app, serial);
  return withCatalog(app, serial, async catalog => {
    for (const file of [...catalog.files.values()]) {
      if (!(await isIntact(app, bytesPath(catalog, file), file.sha256))) {
        await repair(catalog, file);
      }
    }
    await commit(catalog);
    return inLiveTurn(app, serial, async () =>
      job(await listPrimaryFiles(catalog)),
    );
  });
}

/** Many times what a day of polls can leave. */
const MAX_LIVE_BYTES = 4_000_000;

async function mergePoints(
  app: AppContext,
  serial: string,
  path: string,
  {packed, ...channel}: z.infer<typeof liveAboutSchema>,
) {
  if (((await app.platform.disk.size(path)) ?? 0) > MAX_LIVE_BYTES) {
    throw new Error(`${path} is too large to be a day of live readings.`);
  }
  const theirs = (await decodeFile(app, {path, packed})).points.filter(
    ({time, value}) => time >= 0 && time <= 8e15 && Number.isFinite(value),
  );
  const days = await listDays(app, serial, channel);
  let from = Infinity;
  for (const [day, points] of byDay(theirs, ({time}) => dayOf(time))) {
    const fresh = new Map(points.map(point => [pointId(point), point]));
    for (const point of await readDay(app, serial, days.get(day))) {
      fresh.delete(pointId(point));
    }
    if (fresh.size > 0) {
      trackOf(app, serial, channel).recent = undefined;
      await noteEdit(app, serial);
      await appendPoints(app, serial, channel, [...fresh.values()]);
      fresh.forEach(({time}) => (from = Math.min(from, time)));
    }
  }
  noteChannels(app, serial, [{channel, points: theirs}]);
  if (from < Infinity) {
    app.dispatch(historyChanged({serial, cause: 'source', from}));
  }
  return from;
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
  if (about.kind === 'live') {
    const from = await inLiveTurn(app, serial, () =>
      mergePoints(app, serial, path, about),
    );
    if (about.packed && from < Infinity) {
      await packDays(app, serial, about, dayOf(from) + 1);
    }
    return;
  }
  await withCopy(app, path, copy =>
    withCatalog(app, serial, async catalog => {
      await importInto(catalog, copy, about);
      await commitSoon(catalog);
    }),
  );
}
