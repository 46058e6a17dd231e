/** The log files behind a device's history. */
import {MAX_LOG_BYTES} from 'analysis/logs/readLog';
import type {LogFailure} from 'analysis/logs/types';
import type {AppContext} from 'runtime/context';
import {withTemporaryFile} from 'storage/temporaryFiles';
import {throwIfCancelled} from 'tools/steps';
import {localZone} from 'tools/zone';
import type {Period} from 'types';
import {admit} from './admit';
import {currentCatalog, publish, withCatalog} from './archive';
import {byPrecedence, spanOf, type Origin} from './catalog';
import {choose} from './choices';
import {selectChoices, selectPlan} from './selectors';
import {historyChanged} from './state';

const COPY_BYTES = 1 << 20;

/** Names that are worth reading as a log. */
export const mayBeLog = (name: string) =>
  !/\.(pdf|bin|zip|gz|hex|uf2|png|jpe?g|xls|html?)$/i.test(name);

/** Takes a temporary file into history, and says whether it was a log. */
export function takeFile(
  app: AppContext,
  serial: string,
  path: string,
  origin: Origin,
  signal = app.signal,
): Promise<boolean> {
  return withCatalog(app, serial, async catalog => {
    throwIfCancelled(signal);
    if (selectChoices(app.getState(), serial).zone === null) {
      choose(app, serial, {zone: localZone().name, zoneIsAssumed: true});
    }
    const {isLog, from} = await admit(catalog, path, origin, signal);
    publish(catalog);
    if (from !== undefined && from !== Infinity) {
      app.dispatch(historyChanged({serial, cause: 'source', from}));
    }
    return isLog;
  });
}

/** Takes a copy of a file, which itself stays. */
export const takeCopy = (
  app: AppContext,
  serial: string,
  path: string,
  origin: Origin,
) =>
  withTemporaryFile(app, async copy => {
    const {disk} = app.platform;
    const size = await disk.size(path);
    if (size === 0 || (size ?? 0) > MAX_LOG_BYTES) {
      return false;
    }
    for (let start = 0; start < (size ?? 1); start += COPY_BYTES) {
      await disk.append(copy, await disk.read(path, start, COPY_BYTES));
    }
    return takeFile(app, serial, copy, origin);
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
  {
    path,
    name,
    modifiedAt,
  }: {path: string; name: string; modifiedAt: number | null},
): Promise<boolean> {
  return (
    mayBeLog(name) &&
    takeCopy(app, serial, path, {name, modifiedAt, joined: false}).catch(
      () => false,
    )
  );
}

export interface SourceInfo extends Origin {
  length: number;
  sha256: string;
  /** Rows that had no valid time. */
  skipped: number;
  /** Rows of the whole file that had a time but no reading of the series asked for. */
  noReading: number;
  /** The times of its first and last reading; null if it has none. */
  span: {first: number; last: number} | null;
  /** Why it could not be read, if so. */
  problem: LogFailure | null;
}

/** The files with readings in a period, oldest first, and those that could not be read. All of them if no period is given. */
export async function listSources(
  app: AppContext,
  serial: string,
  {start, end}: Period = {start: -Infinity, end: Infinity},
  seriesKey?: string,
): Promise<SourceInfo[]> {
  const {sources} = await currentCatalog(app, serial);
  const ownColumns = selectPlan(app.getState(), serial)
    .columns.filter(column => column.seriesKey === seriesKey)
    .map(({id}) => id);
  return [...sources.values()]
    .sort(byPrecedence)
    .map(source => {
      const {name, modifiedAt, joined, length, sha256, skipped, problem} =
        source;
      const span = source.columns.length > 0 ? spanOf(source) : null;
      const noReading = source.noReading.reduce(
        (sum, [id, rows]) => sum + (ownColumns.includes(id) ? rows : 0),
        0,
      );
      return {
        name,
        modifiedAt,
        joined,
        length,
        sha256,
        skipped,
        noReading,
        span,
        problem,
      };
    })
    .filter(({span}) => !span || (span.last >= start && span.first < end));
}
