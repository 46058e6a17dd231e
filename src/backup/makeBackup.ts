import {devices, selectSiteOf, sites} from 'devices';
import {listAttachments, type LocalFile} from 'files';
import {
  historySummaries,
  isFileSource,
  selectLoggers,
  selectSuccessors,
  withPrimaryFiles,
} from 'history';
import type {AppContext, RootState} from 'runtime/context';
import {rowOf, type Table} from 'storage/table';
import {strings} from 'strings';
import {formatDate} from 'tools/format';
import {fail, ok} from 'tools/result';
import type {JobOptions} from 'tools/steps';
import {dayText, localZone} from 'tools/zone';
import type {Result} from 'types';
import {
  deviceTables,
  encodeEntry,
  FORMAT,
  lineOf,
  loadRows,
  TITLE,
} from './format';
import {gzipWriter} from './gzipFile';
import {entryOf, sourcesOf} from './myFiles';
import {deletions} from './state';

/** Holds the latest backup only, until it is shared. */
const FOLDER = 'Backup';

export interface BackupFile {
  path: string;
  size: number;
  serials: string[];
  madeAt: number;
}

/** The saved devices, then removed ones whose history was kept or signed away. A replaced logger goes with its record. */
export const selectBackupDevices = (state: RootState) =>
  Object.keys({
    ...devices.all(state),
    ...historySummaries.all(state),
    ...deletions.all(state),
  })
    .filter(
      id =>
        devices.one(state, id) ||
        (!isFileSource(id) && selectSuccessors(state, id).length === 0),
    )
    .map(id => {
      const deleted = deletions.of(state, id);
      return {
        id,
        name:
          (devices.one(state, id) ?? deleted[deleted.length - 1])?.name ??
          strings.backup.save.removed,
        detail: [
          id,
          ...deleted.map(({at, initials}) =>
            strings.records.deletion.line(
              formatDate(at, localZone()),
              initials,
            ),
          ),
        ].join('\n'),
      };
    });

async function encodeRows(app: AppContext, serial: string) {
  await loadRows(app, serial);
  const each = <Value>(valueOf: (table: Table) => Value) =>
    Object.fromEntries(
      deviceTables(app).map(table => [table.name, valueOf(table)]),
    );
  const rows = each(table => rowOf(app.getState(), table, serial));
  return encodeEntry({
    kind: 'rows',
    serial,
    rows,
    versions: each(table => table.version),
  });
}

/** Writes the chosen devices and files to one file. A failure or a cancel leaves none. */
export async function makeBackup(
  app: AppContext,
  chosen: string[],
  {signal, onProgress, myFiles = []}: JobOptions & {myFiles?: LocalFile[]} = {},
): Promise<Result<BackupFile, 'notSaved'>> {
  const {disk} = app.platform;
  // A record's present logger goes first, so that a restore knows the others for replaced.
  const serials = [
    ...new Set([
      ...chosen,
      ...chosen.flatMap(serial => selectLoggers(app.getState(), serial)),
    ]),
  ];
  const madeAt = Date.now();
  const path = `${FOLDER}/${strings.backup.fileName(dayText(madeAt, localZone()))}`;
  /** Each device is a part of the progress, and My Files is one more. */
  const parts = serials.length + Math.sign(myFiles.length);
  try {
    await disk.remove(FOLDER);
    const out = gzipWriter(disk, path, signal);
    // With a watermark it is no backup to the real app, which so takes in no sample.
    await out.write(
      lineOf((app.platform.build.watermark ?? '') + TITLE + FORMAT),
    );
    const state = app.getState();
    for (const id of new Set(serials.map(one => selectSiteOf(state, one)))) {
      const details = sites.one(state, id);
      if (details) {
        await out.write(encodeEntry({kind: 'site', id, details}));
      }
    }
    for (const [done, serial] of serials.entries()) {
      await withPrimaryFiles(app, serial, async files => {
        await out.write(await encodeRows(app, serial));
        const total = files.reduce((sum, {size}) => sum + size, 1);
        let copied = 0;
        for (const {path: source, size, about} of files) {
          await out.write(
            encodeEntry({
              kind: 'file',
              serial,
              about,
              size,
              sha256: await disk.sha256(source),
            }),
          );
          await out.copyFrom(source, size, bytes =>
            onProgress?.(done + (copied + bytes) / total, parts),
          );
          copied += size;
        }
      });
      for (const {path: source, ...one} of await listAttachments(app, serial)) {
        await out.write(encodeEntry({kind: 'attachment', ...one}));
        await out.copyFrom(source, one.size, () =>
          onProgress?.(done + 1, parts),
        );
      }
    }
    for (const [done, file] of myFiles.entries()) {
      const entry = await entryOf(app, file);
      if (entry) {
        await out.write(encodeEntry(entry));
        await out.copyFrom(file.path, entry.size, bytes =>
          onProgress?.(
            serials.length + (done + bytes / entry.size) / myFiles.length,
            parts,
          ),
        );
      }
    }
    for (const source of sourcesOf(app, myFiles)) {
      await out.write(await encodeRows(app, source));
    }
    await out.write(encodeEntry({kind: 'end'}));
    await out.end();
    return ok({path, size: (await disk.size(path)) ?? 0, serials, madeAt});
  } catch (error) {
    const logFailure = app.log.failure('Making a backup');
    logFailure(error);
    await disk.remove(FOLDER).catch(logFailure);
    return fail('notSaved');
  }
}
