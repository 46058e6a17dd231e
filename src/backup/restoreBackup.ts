import {mergePrimaryFile} from 'history/primaryFiles';
import {historyChanged} from 'history/state';
import type {AppContext} from 'runtime/context';
import {upgradeRow} from 'storage/rows';
import {rowOf} from 'storage/table';
import {withTemporaryFile} from 'storage/temporaryFiles';
import type {strings} from 'strings';
import {fail, ok} from 'tools/result';
import type {JobOptions} from 'tools/steps';
import type {Result} from 'types';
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

type Outcome = Result<
  {devices: number},
  keyof typeof strings.backup.restore.failures
>;

/** False, with nothing merged, if a row is from a later release. */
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
    } catch {
      throw new BadFile();
    }
  });
  if (upgraded.some(({length}) => length === 0)) {
    return false;
  }
  await loadRows(app, serial);
  for (const {table, row} of upgraded.flat()) {
    const mine = rowOf(app.getState(), table, serial);
    app.dispatch(
      table.put(serial, mine === undefined ? row : table.merge?.(mine, row)),
    );
  }
  return true;
}

/** Merges a backup by serial. It only adds, so it can be cut short and run again. */
export async function restoreBackup(
  app: AppContext,
  path: string,
  job: JobOptions = {},
): Promise<Outcome> {
  const {disk} = app.platform;
  const serials = new Set<string>();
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
        return (await app.services.storage.save())
          ? ok({devices: serials.size})
          : fail('notSaved');
      }
      serials.add(entry.serial);
      if (entry.kind === 'rows') {
        if (!(await mergeRows(app, entry))) {
          return fail('tooNew');
        }
        continue;
      }
      await withTemporaryFile(app, async copy => {
        await input.copyTo(copy, entry.size);
        if ((await disk.sha256(copy)) !== entry.sha256) {
          throw new BadFile();
        }
        await mergePrimaryFile(app, entry.serial, {
          path: copy,
          about: entry.about,
        });
      });
    }
  } catch (error) {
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

/** Restores the file that the person picks; undefined if they pick none. */
export const restorePicked = (
  app: AppContext,
  job: JobOptions,
): Promise<Outcome | undefined> =>
  withTemporaryFile(app, async path =>
    (await app.platform.sharing.pick(path))
      ? restoreBackup(app, path, job)
      : undefined,
  ).catch(() => fail('notSaved'));
