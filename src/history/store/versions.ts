/** Which versions of a log file need to be kept. */
import {firstDifference} from 'analysis/history/difference';
import {checksumOfBytes} from 'analysis/history/fileBytes';
import {mergePieces} from 'analysis/history/merge';
import type {Series} from 'analysis/series';
import {runInSlices, type Steps} from 'tools/steps';
import {columnId} from '../state';
import {
  byPrecedence,
  bytesPath,
  filesWith,
  spanOf,
  waitsForDateOrder,
  type Catalog,
  type LogFile,
} from './catalog';
import {readBlocksOf} from './seriesFiles';

/** Versions that disagree all stay, and must not make every sync slower. */
const MOST_COMPARED = 4;

export const beginsWith = async (bytes: Uint8Array, file: LogFile) =>
  file.length <= bytes.length &&
  file.checksum ===
    (await runInSlices(checksumOfBytes(bytes.subarray(0, file.length))));

/** The files that may be other versions of this one: they overlap it under its name, or begin with it under any. */
function versionsOf(catalog: Catalog, file: LogFile) {
  const {first, last} = spanOf(file);
  const related = [file.name, first].flatMap(key => filesWith(catalog, key));
  return [...new Set(related)]
    .filter(other => other.sha256 !== file.sha256)
    .filter(other => spanOf(other).first <= last && spanOf(other).last >= first)
    .filter(other => waitsForDateOrder(other) === waitsForDateOrder(file))
    .sort(byPrecedence)
    .slice(-MOST_COMPARED);
}

/** A copy with no readings gives way to a new fetch of the same file, or to a later one that is no better. */
export const failedCopies = (catalog: Catalog, file: LogFile) =>
  filesWith(catalog, file.name).filter(
    old =>
      old.sha256 !== file.sha256 &&
      old.columns.length === 0 &&
      (old.modifiedAt ?? 0) <= (file.modifiedAt ?? 0) &&
      (old.problem?.reason === 'garbled' ||
        (file.problem
          ? file.problem.reason !== 'garbled'
          : old.modifiedAt === file.modifiedAt)),
  );

/** The blocks of some files' columns, by column id. */
type Contents = Map<LogFile, [id: string, pieces: Series[]][]>;

/** The first time at which two sets of files give other readings. */
function* differenceOf(
  contents: Contents,
  sets: LogFile[][],
  parts: ('values' | 'intervals')[],
): Steps<number> {
  let from = Infinity;
  const ids = [...contents.values()].flat().map(([id]) => id);
  for (const id of new Set(ids)) {
    const merged = [];
    for (const files of sets) {
      const pieces = files
        .flatMap(file => contents.get(file) ?? [])
        .flatMap(column => (column[0] === id ? column[1] : []));
      merged.push(yield* mergePieces(pieces));
    }
    from = Math.min(from, yield* firstDifference(merged[0], merged[1], parts));
  }
  return from;
}

/**
 * The files that are needless once `file` has come, perhaps itself, and the
 * earliest time that it changes. A file goes if a longer one begins with its
 * bytes, or if its versions give the same readings without it. So of a ring
 * buffer, only enough versions stay to hold each row.
 */
export async function compareVersions(
  catalog: Catalog,
  file: LogFile,
  bytes: Uint8Array,
  grownFrom?: LogFile,
): Promise<{needless: LogFile[]; from: number}> {
  const before = versionsOf(catalog, file);
  if (grownFrom && !before.includes(grownFrom) && !file.problem) {
    // Its new rows have settled how its dates are read.
    const from = Math.min(spanOf(file).first, spanOf(grownFrom).first);
    return {needless: [grownFrom], from};
  }
  if (before.length === 0) {
    return {needless: [], from: spanOf(file).first};
  }
  const all = [...before, file].sort(byPrecedence);
  const contents: Contents = new Map();
  let kept = all;
  for (const one of all) {
    const columns: [string, Series[]][] = [];
    for (const column of one.columns) {
      const pieces = await readBlocksOf(catalog, one, column.blocks);
      columns.push([columnId(column), pieces]);
    }
    contents.set(one, columns);
  }
  for (const old of before) {
    const [shorter, longer] =
      old.length < file.length ? [old, file] : [file, old];
    const start = async () =>
      longer === file
        ? bytes
        : catalog.app.platform.disk.read(
            bytesPath(catalog, old),
            0,
            file.length,
          );
    if (
      longer.problem?.reason !== 'garbled' &&
      (old === grownFrom || (await beginsWith(await start(), shorter)))
    ) {
      kept = kept.filter(one => one !== shorter);
    }
  }
  for (const one of kept) {
    const rest = kept.filter(other => other !== one);
    const mayGo =
      rest.length > 0 && (one !== file || one.problem?.reason !== 'garbled');
    if (
      mayGo &&
      (await runInSlices(differenceOf(contents, [kept, rest], ['values']))) ===
        Infinity
    ) {
      kept = rest;
    }
  }
  return {
    needless: all.filter(one => !kept.includes(one)),
    from: await runInSlices(
      differenceOf(contents, [before, kept], ['values', 'intervals']),
    ),
  };
}
