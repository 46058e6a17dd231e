import {devices, sites} from 'devices';
import {keepAttachment} from 'files';
import {
  historyChanged,
  isFileSource,
  mergePrimaryFile,
  selectSuccessors,
} from 'history';
import type {AppContext} from 'runtime/context';
import {upgradeRow} from 'storage/rows';
import {rowOf} from 'storage/table';
import {withTemporaryFile} from 'storage/temporaryFiles';
import type {strings} from 'strings';
import {fail, ok} from 'tools/result';
import {Cancelled, type JobOptions} from 'tools/steps';
import type {Result} from 'types';
import {findDifference, type Difference} from './differences';
import {
  decodeEntry,
  deviceTables,
  type Entry,
  FORMAT,
  loadRows,
  MAX_ENTRY_BYTES,
  TITLE,
} from './format';
import {BadFile, gzipReader} from './gzipFile';
import {restoreMyFile} from './myFiles';

export type RestoreResult = Result<
  {devices: number; removed: number; files: number; differences: Difference[]},
  keyof typeof strings.backup.restore.failures
>;

/** Gives what differs. Undefined, with nothing merged, if a row is from a later release. */
async function mergeRows(
  app: AppContext,
  {serial, rows, versions}: Extract<Entry, {kind: 'rows'}>,
) {
  const upgraded = Object.entries(rows).map(([name, row]) => {
    try {
      return upgradeRow(deviceTables(app), name, {
        version: versions?.[name] ?? 1,
        row,
      });
    } catch (cause) {
      throw new BadFile(`${name}: ${cause}`);
    }
  });
  if (upgraded.some(({length}) => length === 0)) {
    return undefined;
  }
  await loadRows(app, serial);
  return upgraded.flat().flatMap(({table, row}) => {
    const mine = rowOf(app.getState(), table, serial);
    app.dispatch(
      table.put(serial, mine === undefined ? row : table.merge?.(mine, row)),
    );
    return mine === undefined ? [] : findDifference(app, table, serial, row);
  });
}

/** Merges a backup by serial. It only adds, so it can be cut short and run again. */
export async function restoreBackup(
  app: AppContext,
  path: string,
  job: JobOptions = {},
): Promise<RestoreResult> {
  const {disk} = app.platform;
  const serials = new Set<string>();
  const differences: Difference[] = [];
  let files = 0;
  let isBackup = false;
  try {
    const input = gzipReader(disk, path, (await disk.size(path)) ?? 0, job);
    const title = new TextDecoder().decode(await input.line(2 * TITLE.length));
    if (!title.startsWith(TITLE)) {
      return fail('notABackup');
    }
    if (!(Number(title.slice(TITLE.length)) <= FORMAT)) {
      return fail('tooNew');
    }
    isBackup = true;
    for (;;) {
      const entry = decodeEntry(await input.line(MAX_ENTRY_BYTES));
      if (entry.kind === 'end') {
        const state = app.getState();
        // A replaced logger counts as the device that has its record now.
        const records = new Set(
          [...serials].map(serial =>
            devices.one(state, serial)
              ? serial
              : (selectSuccessors(state, serial)[0] ?? serial),
          ),
        );
        const saved = [...records].filter(id => devices.one(state, id)).length;
        return (await app.services.storage.save())
          ? ok({
              devices: saved,
              removed: records.size - saved,
              files,
              differences,
            })
          : fail('notSaved');
      }
      if (entry.kind === 'site') {
        if (!sites.one(app.getState(), entry.id)) {
          app.dispatch(sites.put(entry.id, entry.details));
        }
        continue;
      }
      if (entry.kind === 'rows') {
        const found = await mergeRows(app, entry);
        if (!found) {
          return fail('tooNew');
        }
        if (!isFileSource(entry.serial)) {
          serials.add(entry.serial);
          differences.push(...found);
        }
        continue;
      }
      await withTemporaryFile(app, async copy => {
        await input.copyTo(copy, entry.size);
        if ((await disk.sha256(copy)) !== entry.sha256) {
          throw new BadFile();
        }
        if (entry.kind === 'myFile') {
          await restoreMyFile(app, entry, copy);
          files++;
        } else if (entry.kind === 'attachment') {
          await keepAttachment(app, entry, copy);
        } else {
          await mergePrimaryFile(app, entry.serial, {
            path: copy,
            about: entry.about,
          });
        }
      });
    }
  } catch (error) {
    app.log.failure('Restoring')(error);
    if (error instanceof Cancelled) {
      return fail('stopped');
    }
    return fail(
      error instanceof BadFile
        ? isBackup
          ? 'damaged'
          : 'notABackup'
        : 'notSaved',
    );
  } finally {
    serials.forEach(serial =>
      app.dispatch(historyChanged({serial, cause: 'rebuilt', from: -Infinity})),
    );
  }
}
