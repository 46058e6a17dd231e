/** The log files behind a source's record. */
import {MAX_LOG_BYTES} from 'analysis/logs/limits';
import {clip} from 'analysis/spans';
import type {AppContext} from 'runtime/context';
import {withTemporaryFile} from 'storage/temporaryFiles';
import {pause, throwIfCancelled} from 'tools/steps';
import {DAY, FIRST_REAL_DATE, SECOND} from 'tools/time';
import {localZone} from 'tools/zone';
import type {Period} from 'types';
import {choose} from './choices';
import {selectStints} from './loggers';
import {
  selectChoices,
  selectDeviceTime,
  selectKeyInStint,
  selectPlan,
} from './selectors';
import {columnId} from './state';
import {
  columnsOf,
  filesInOrder,
  spanOf,
  type Catalog,
  type LogFile,
  type Origin,
} from './store/catalog';
import {importFile, type ImportOptions} from './store/importFile';
import {currentCatalog, withCatalog} from './store/open';
import {commit} from './store/publish';

const COPY_BYTES = 1 << 20;

/** Names that are worth reading as a log. */
export const mayBeLog = (name: string) =>
  !/\.(pdf|bin|zip|gz|hex|uf2|png|jpe?g|xls|html?)$/i.test(name);

export const hasNoDate = ({modifiedAt}: Pick<Origin, 'modifiedAt'>) =>
  (modifiedAt ?? 0) < FIRST_REAL_DATE;

/** Whether the device may still be writing a file, by its date. */
export const mayBeGrowing = (
  app: AppContext,
  serial: string,
  file: Pick<Origin, 'modifiedAt'>,
) =>
  hasNoDate(file) ||
  selectDeviceTime(app.getState(), serial, Date.now()) -
    (file.modifiedAt ?? 0) <
    DAY;

/** Imports a temporary file into a device's history. Its first file fixes the device's zone. */
export function importInto(
  catalog: Catalog,
  path: string,
  origin: Origin,
  {signal = catalog.app.signal, ...options}: ImportOptions = {},
) {
  const {app, source} = catalog;
  throwIfCancelled(signal);
  if (selectChoices(app.getState(), source).zone === null) {
    choose(app, source, {zone: localZone().name, zoneIsAssumed: true});
  }
  return importFile(catalog, path, origin, {...options, signal});
}

/** Saving costs more the more files there are, so a long list is saved after every tenth part. */
export async function commitNowAndThen(catalog: Catalog) {
  if (catalog.unsaved > (catalog.files.size - 50) / 10) {
    await commit(catalog);
  }
}

async function commitOnceQuiet(catalog: Catalog) {
  const {app, source} = catalog;
  for (let seen; seen !== catalog.unsaved;) {
    seen = catalog.unsaved;
    await pause(SECOND, app.signal);
  }
  catalog.lateCommit = undefined;
  await withCatalog(app, source, commit);
}

/** The same where nothing says which file is the last: the rest is saved once none has come for a second. */
export async function commitSoon(catalog: Catalog) {
  await commitNowAndThen(catalog);
  const {app, source} = catalog;
  if (catalog.unsaved > 0) {
    catalog.lateCommit ??= commitOnceQuiet(catalog).catch(
      app.log.failure('Saving history', source),
    );
  }
}

/** Lends a copy of a file, unless it is empty or too large to be a log. */
export const withCopy = <Value>(
  app: AppContext,
  path: string,
  job: (copy: string) => Promise<Value>,
) =>
  withTemporaryFile(app, async copy => {
    const {disk} = app.platform;
    const size = await disk.size(path);
    if (size === 0 || (size ?? 0) > MAX_LOG_BYTES) {
      return undefined;
    }
    for (let start = 0; start < (size ?? 1); start += COPY_BYTES) {
      await disk.append(copy, await disk.read(path, start, COPY_BYTES));
    }
    return job(copy);
  });

/**
 * Adds a file that the person downloaded to its device's history. The file is
 * copied, and `name` and `modifiedAt` are as the device listed them. Resolves
 * with whether it was taken: not if it is no log or does not fit, in which case
 * a later sync fetches it. Never rejects.
 */
export async function takeDownloadedFile(
  app: AppContext,
  serial: string,
  {path, ...file}: {path: string; name: string; modifiedAt: number | null},
): Promise<boolean> {
  const {name, modifiedAt} = file;
  const origin = {name, modifiedAt, growing: mayBeGrowing(app, serial, file)};
  const take = (copy: string) =>
    withCatalog(app, serial, async catalog => {
      const outcome = await importInto(catalog, copy, origin, {
        fromDevice: {readingAt: null},
      });
      await commitSoon(catalog);
      return outcome !== 'noLog';
    });
  const failure = app.log.failure('Adding a download to history', serial);
  return mayBeLog(name) && !!(await withCopy(app, path, take).catch(failure));
}

export interface SourceInfo extends Pick<
  LogFile,
  'name' | 'modifiedAt' | 'length' | 'sha256' | 'skipped' | 'problem'
> {
  /** The hash is not that of a file on the device: see `Origin`. */
  joined: boolean;
  recovered: boolean;
  /** Rows of the whole file that had a time but no reading of the series asked for. */
  noReading: number;
  /** The times of the first and last row of that series, with a reading or without. */
  rows: {first: number; last: number};
  /** The times of its first and last reading; null if it has none. */
  span: {first: number; last: number} | null;
}

/** The files with readings in a period, oldest first, and those that could not be read. All of them if no period is given. */
export async function listSources(
  app: AppContext,
  source: string,
  period: Period = {start: -Infinity, end: Infinity},
  seriesKey?: string,
): Promise<SourceInfo[]> {
  const lists = [];
  for (const stint of selectStints(app.getState(), source)) {
    const part = clip(period, stint);
    const key =
      seriesKey && selectKeyInStint(app.getState(), source, stint, seriesKey);
    if (part.start < part.end) {
      lists.push(await listOwnSources(app, stint.serial, part, key));
    }
  }
  return [...new Map(lists.flat().map(one => [one.sha256, one])).values()];
}

/** Those of one logger. */
export async function listOwnSources(
  app: AppContext,
  source: string,
  {start, end}: Period = {start: -Infinity, end: Infinity},
  seriesKey?: string,
): Promise<SourceInfo[]> {
  const files = filesInOrder(await currentCatalog(app, source));
  const ownColumns = selectPlan(app.getState(), source)
    .columns.filter(column => column.seriesKey === seriesKey)
    .map(({id}) => id);
  return files
    .map(file => {
      const {name, modifiedAt, length, sha256, skipped, problem} = file;
      const own = file.columns.filter(column =>
        ownColumns.includes(columnId(column)),
      );
      const blocks = own.flatMap(column => [
        ...column.blocks,
        ...column.blanks,
      ]);
      return {
        name,
        modifiedAt,
        length,
        sha256,
        skipped,
        problem,
        joined: !!file.joined,
        recovered: !!file.recovered,
        noReading: own.reduce((sum, {noReading}) => sum + noReading, 0),
        rows: {
          first: Math.min(...blocks.map(([first]) => first)),
          last: Math.max(...blocks.map(([, last]) => last)),
        },
        span: columnsOf(file).length > 0 ? spanOf(file) : null,
      };
    })
    .filter(({span}) => !span || (span.last >= start && span.first < end));
}
