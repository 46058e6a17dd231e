/** Adds a log file to a source. All that is new is on disk before anything old goes. */
import {findZeros, looksLikeReadings} from 'analysis/history/fileBytes';
import deepEqual from 'fast-deep-equal';
import {runInSlices} from 'tools/steps';
import {fitZone} from '../choices';
import {isIntact} from '../folders';
import {
  bytesPath,
  byPrecedence,
  originSchema,
  replaceFiles,
  filesWith,
  spanOf,
  waitsForDateOrder,
  type Catalog,
  type Fetched,
  type LogFile,
  type Origin,
} from './catalog';
import {parseFile} from './parse';
import {repair, storeBytes, withRepair} from './repair';
import {beginsWith, compareVersions, failedCopies} from './versions';

export interface ImportOptions {
  signal?: AbortSignal;
  /** It has just come from the device, which gave this `readingAt` if the file is its newest. */
  fromDevice?: {readingAt: number | null};
}

const outcomeOf = ({problem, waits, hasZeros}: LogFile): Fetched['outcome'] =>
  problem && problem.reason !== 'dateOrderUnknown'
    ? 'unread'
    : waits
      ? 'waits'
      : hasZeros
        ? 'hasZeros'
        : 'read';

/** The same bytes again can bring a later date, and show that their end is as the device holds it. */
async function importKnown(
  catalog: Catalog,
  known: LogFile,
  origin: Origin,
  {signal, fromDevice}: ImportOptions,
) {
  const {disk} = catalog.app.platform;
  const isLater = (origin.modifiedAt ?? -1) > (known.modifiedAt ?? -1);
  let file = isLater
    ? {...known, name: origin.name, modifiedAt: origin.modifiedAt}
    : known;
  const hasZeros =
    known.problem?.reason === 'garbled' && (!!fromDevice || origin.hasZeros);
  if (hasZeros || (known.waits && !origin.growing)) {
    file = await parseFile(catalog, {
      ...file,
      growing: known.growing && origin.growing,
      hasZeros: known.hasZeros || hasZeros,
      bytes: await disk.read(bytesPath(catalog, known)),
      signal,
    });
  }
  if (!deepEqual(originSchema.parse(file), originSchema.parse(known))) {
    await storeBytes(catalog, file);
    replaceFiles(catalog, [known], [file], spanOf(file).first);
  }
  const failed = failedCopies(catalog, file);
  if (failed.length > 0) {
    replaceFiles(catalog, failed, [], Infinity);
  }
  return outcomeOf(file);
}

/** Makes the file at `path` part of the source, moving it if it is kept. */
export async function importFile(
  catalog: Catalog,
  path: string,
  origin: Origin,
  options: ImportOptions = {},
): Promise<Fetched['outcome']> {
  const {app, source, files} = catalog;
  const {disk} = app.platform;
  const {signal, fromDevice} = options;
  const sha256 = await disk.sha256(path);
  const known = files.get(sha256);
  if (known && (await isIntact(app, bytesPath(catalog, known), sha256))) {
    return importKnown(catalog, known, origin, options);
  }
  if (known) {
    await repair(catalog, known);
  }
  const bytes = await disk.read(path);
  const [latest] = filesWith(catalog, origin.name)
    .filter(one => !one.problem || waitsForDateOrder(one))
    .sort(byPrecedence)
    .reverse();
  const unparsed = {
    ...origin,
    // Some loggers fill a new file with zeros, and write over them.
    hasZeros:
      origin.hasZeros ||
      (latest?.hasZeros && (await runInSlices(findZeros(bytes))) >= 0),
    sha256,
    bytes,
    signal,
    grownFrom: latest && (await beginsWith(bytes, latest)) ? latest : undefined,
  };
  let file = await withRepair(catalog, isRetry =>
    parseFile(
      catalog,
      isRetry ? {...unparsed, grownFrom: undefined} : unparsed,
    ),
  );
  if (fromDevice && fitZone(app, source, file, fromDevice.readingAt)) {
    catalog.dropped.push(file);
    file = await parseFile(catalog, unparsed);
  }
  const failed = failedCopies(catalog, file);
  if (file.problem?.reason === 'notALog' && !looksLikeReadings(bytes)) {
    if (failed.length > 0) {
      replaceFiles(catalog, failed, [], Infinity);
    }
    return 'noLog';
  }
  const {needless, from} = await withRepair(catalog, () =>
    compareVersions(catalog, file, bytes, unparsed.grownFrom),
  );
  const isKept = !needless.includes(file);
  if (isKept && path !== bytesPath(catalog, file)) {
    await storeBytes(catalog, file, path);
  }
  replaceFiles(catalog, [...failed, ...needless], isKept ? [file] : [], from);
  return outcomeOf(file);
}
