/** Makes a file's bytes or its series again from the other. */
import {seriesCsv} from 'analysis/csvExport';
import {encodeLines} from 'analysis/history/journal';
import {concat} from 'analysis/history/pieces';
import {withTemporaryFile} from 'storage/temporaryFiles';
import {strings} from 'strings';
import {runInSlices} from 'tools/steps';
import {UTC} from 'tools/zone';
import {isIntact, setAside} from '../folders';
import {columnId} from '../state';
import {
  bytesPath,
  columnsOf,
  originPath,
  originSchema,
  replaceFiles,
  seriesPath,
  type Catalog,
  type LogFile,
  type Origin,
} from './catalog';
import {currentReadWith, parseFile} from './parse';
import {isSeriesIntact, readBlocksOf, SeriesMissing} from './seriesFiles';

/** Notes a file's origin, and then moves its bytes into the source's folder if a path is given. */
export async function storeBytes(
  catalog: Catalog,
  file: Origin & {sha256: string},
  path?: string,
) {
  const {disk} = catalog.app.platform;
  await disk.append(
    originPath(catalog, file.sha256),
    await runInSlices(encodeLines([originSchema.parse(file)])),
  );
  if (path) {
    await disk.remove(bytesPath(catalog, file));
    await disk.move(path, bytesPath(catalog, file));
  }
}

/** A file's stored readings as a new log file. It goes once the device has given them again. */
async function recover(catalog: Catalog, lost: LogFile): Promise<LogFile> {
  const {app} = catalog;
  const columns = [];
  for (const column of columnsOf(lost)) {
    const pieces = await readBlocksOf(catalog, lost, column.blocks);
    const series = await runInSlices(concat(pieces));
    columns.push({header: columnId(column), series, convert: Number});
  }
  const bytes = await runInSlices(
    seriesCsv(strings.history.recoveredTime, columns, UTC),
  );
  return withTemporaryFile(app, async path => {
    await app.platform.disk.write(path, bytes);
    const {name, modifiedAt} = lost;
    const sha256 = await app.platform.disk.sha256(path);
    const origin = {name, modifiedAt, recovered: true, sha256};
    const file = await parseFile(catalog, {...origin, bytes});
    await storeBytes(catalog, origin, path);
    return file;
  });
}

/** Checks a file's bytes and series, and makes again whatever is damaged, missing or read with other choices. */
export async function repair(catalog: Catalog, file: LogFile) {
  const {app, source, files, fetched} = catalog;
  const {disk} = app.platform;
  if (files.get(file.sha256) !== file) {
    return;
  }
  const path = bytesPath(catalog, file);
  const hasSeries = !file.series || (await isSeriesIntact(catalog, file));
  if (!hasSeries && (await disk.size(seriesPath(catalog, file))) !== null) {
    await setAside(app, source, seriesPath(catalog, file));
  }
  if (await isIntact(app, path, file.sha256)) {
    if (!hasSeries || file.readWith !== currentReadWith(catalog)) {
      const bytes = await disk.read(path);
      const fresh = {...file, bytes, signal: app.signal};
      replaceFiles(catalog, [file], [await parseFile(catalog, fresh)]);
    }
  } else if (file.path) {
    // It has moved in My Files, and comes back when it is next opened there.
    replaceFiles(catalog, [file], []);
  } else {
    const canRecover = hasSeries && columnsOf(file).length > 0;
    const recovered = canRecover ? [await recover(catalog, file)] : [];
    await setAside(app, source, path);
    fetched.clear();
    replaceFiles(catalog, [file], recovered);
  }
}

/** Runs a job that reads series, and once more after repairing those that it missed. Call it in the source's turn. */
export const withRepair = <Value>(
  catalog: Catalog,
  job: (isRetry: boolean) => Promise<Value>,
) =>
  job(false).catch(async error => {
    if (!(error instanceof SeriesMissing)) {
      throw error;
    }
    for (const file of error.files) {
      await repair(catalog, file);
    }
    return job(true);
  });
