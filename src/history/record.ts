/** What other folders may do with a source's record, beside reading and syncing it. */
import type {AppContext} from 'runtime/context';
import type {JobOptions} from 'tools/steps';
import {startFromDevice} from './choices';
import {folderOf, hashedName} from './folders';
import {selectStints} from './loggers';
import {
  selectCalibrationsInUse,
  selectChoices,
  selectOwnPlan,
} from './selectors';
import {
  fileSourceId,
  historyChoices,
  historySummaries,
  sharesFile,
  tables,
} from './state';
import {replaceFiles} from './store/catalog';
import {dayOf, editsPath, inLiveTurn} from './store/liveFiles';
import {currentCatalog, withCatalog} from './store/open';
import {parseFile} from './store/parse';
import {commit} from './store/publish';
import {MAX_LOG_BYTES} from 'analysis/logs/limits';
import {strings} from 'strings';

export {saveLivePoints} from './recorder';

/** Stays the same, across restarts too, while `readSeries` can only have gained live points at its end. */
export async function recordVersion(app: AppContext, source: string) {
  const parts = [];
  for (const {serial, replacement} of selectStints(app.getState(), source)) {
    parts.push(await ownVersion(app, serial), JSON.stringify(replacement));
  }
  return parts.join('');
}

async function ownVersion(app: AppContext, source: string): Promise<string> {
  const edits = await app.platform.disk.size(editsPath(source));
  const {files, cache} = await currentCatalog(app, source);
  cache.version ??= hashedName(
    [...files.values()]
      .map(
        one => `${one.sha256} ${one.modifiedAt} ${one.series} ${!one.problem}`,
      )
      .sort()
      .join(),
  );
  const state = app.getState();
  const {columns, channels, list} = selectOwnPlan(state, source);
  return hashedName(
    JSON.stringify([
      cache.version,
      edits,
      selectChoices(state, source).corrections,
      selectCalibrationsInUse(state, source).map(one => [
        one.key,
        one.from,
        one.offset,
      ]),
      columns.map(({id, seriesKey}) => `${id} ${seriesKey}`).sort(),
      channels
        .flatMap(({seriesKey, span}) =>
          span ? `${seriesKey} ${dayOf(span.first)}` : [],
        )
        .sort(),
      list.map(({key, unit}) => `${key} ${unit}`).sort(),
    ]),
  );
}

/** A file in My Files. */
export interface SourceFile {
  id: string;
  path: string;
  fileName: string;
  /** The device that it was downloaded from. */
  deviceId?: string | null;
}

/**
 * Makes one file, or several together, a source, and gives its id. The bytes
 * stay where they are, so call it each time before showing the file. Why one
 * cannot be read is in `selectUnread`, and an open question in `selectSync`.
 * Rejects with `Cancelled`, or when the disk fails.
 */
export async function openFileSource(
  app: AppContext,
  given: SourceFile | SourceFile[],
  {signal, onProgress}: JobOptions = {},
): Promise<string> {
  const {disk} = app.platform;
  const wanted = [given].flat();
  const source = fileSourceId(...wanted.map(({id}) => id));
  startFromDevice(app, source, wanted.find(one => one.deviceId)?.deviceId);
  const hashes = await Promise.all(wanted.map(({path}) => disk.sha256(path)));
  await withCatalog(app, source, async catalog => {
    for (const [index, {path, fileName: name}] of wanted.entries()) {
      const sha256 = hashes[index];
      const known = catalog.files.get(sha256);
      if (!known) {
        const isTooLarge = ((await disk.size(path)) ?? 0) > MAX_LOG_BYTES;
        const file = await parseFile(catalog, {
          name,
          modifiedAt: null,
          hasZeros: true,
          sha256,
          path,
          bytes: isTooLarge ? new Uint8Array() : await disk.read(path),
          signal,
          onProgress: done => onProgress?.(index + done, wanted.length),
        });
        if (isTooLarge) {
          file.problem = {reason: 'tooLarge', message: strings.logs.tooLarge};
        }
        replaceFiles(catalog, [], [file]);
      } else if (known.path !== path || known.name !== name) {
        replaceFiles(catalog, [], [{...known, path, name}], Infinity);
      }
    }
    const gone = [...catalog.files.values()].filter(
      ({sha256}) => !hashes.includes(sha256),
    );
    if (gone.length > 0) {
      replaceFiles(catalog, gone, []);
    }
    await commit(catalog);
  });
  return source;
}

async function deleteOne(app: AppContext, source: string) {
  const held = app.services.history.of(source);
  const forget = () => {
    tables.forEach(table => app.dispatch(table.drop(source)));
    held.tracks.clear();
    held.polls = undefined;
  };
  forget();
  await app.services.history.syncs.get(source)?.result;
  await held.fileTurns.add(() =>
    inLiveTurn(app, source, async () => {
      // A file that was being imported has put the rows back.
      forget();
      held.catalog = undefined;
      await app.platform.disk.remove(folderOf(source));
    }),
  );
}

/** Deletes a source's history, choices and calibrations. With a file's source go those that it is part of; the file itself stays. */
export async function deleteSource(app: AppContext, source: string) {
  const state = app.getState();
  const others = Object.keys({
    ...historyChoices.all(state),
    ...historySummaries.all(state),
  }).filter(other => sharesFile(other, source));
  await Promise.all(
    [...new Set([source, ...others])].map(one => deleteOne(app, one)),
  );
}
