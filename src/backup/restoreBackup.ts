import {mergePrimaryFile} from 'monitoring/history/primaryFiles';
import {historyChanged} from 'monitoring/history/state';
import type {AppContext} from 'store/context';
import {rowOf} from 'store/parts';
import {withTemporaryFile} from 'store/temporaryFiles';
import type {strings} from 'strings';
import {fail, ok} from 'tools/result';
import type {JobOptions} from 'tools/steps';
import type {Result} from 'types';
import {
  decodeEntry,
  deviceTables,
  FORMAT,
  MAX_ENTRY_BYTES,
  TITLE,
} from './format';
import {BadFile, gzipReader} from './gzipFile';

type Outcome = Result<
  {devices: number},
  keyof typeof strings.backup.restore.failures
>;

function mergeRows(
  app: AppContext,
  serial: string,
  rows: Record<string, unknown>,
) {
  const changes = deviceTables
    .filter(({name}) => rows[name] !== undefined)
    .map(table => {
      const theirs = table.schema.safeParse(rows[table.name]);
      if (!theirs.success) {
        throw new BadFile();
      }
      const mine = rowOf(app.getState(), table.name, serial);
      return table.put(
        serial,
        mine === undefined ? theirs.data : table.merge?.(mine, theirs.data),
      );
    });
  changes.forEach(change => app.dispatch(change));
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
    if (title !== TITLE + FORMAT) {
      return fail(title.startsWith(TITLE) ? 'tooNew' : 'notABackup');
    }
    isBackup = true;
    for (;;) {
      const entry = decodeEntry(await input.line(MAX_ENTRY_BYTES));
      if (entry.kind === 'end') {
        return (await app.saved())
          ? ok({devices: serials.size})
          : fail('notSaved');
      }
      serials.add(entry.serial);
      if (entry.kind === 'rows') {
        mergeRows(app, entry.serial, entry.rows);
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
