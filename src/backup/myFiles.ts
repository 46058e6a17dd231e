/** My Files in a backup. */
import {addFile, files, type LocalFile} from 'files';
import {fileSourceId, sharesFile} from 'history';
import type {AppContext} from 'runtime/context';
import {rowsOf} from 'storage/table';
import {deviceTables, type Entry} from './format';

type MyFileEntry = Extract<Entry, {kind: 'myFile'}>;

/** Undefined for a file that has gone from the disk. */
export async function entryOf(
  {platform: {disk}}: AppContext,
  file: LocalFile,
): Promise<MyFileEntry | undefined> {
  const {id, deviceId, deviceName, fileName, type, downloadedAt, path} = file;
  const size = await disk.size(path);
  return size === null
    ? undefined
    : {
        kind: 'myFile',
        file: {id, deviceId, deviceName, fileName, type, downloadedAt},
        size,
        sha256: await disk.sha256(path),
      };
}

/** The sources that these files make and that a person has said something of, such as a log's clock. */
export function sourcesOf(app: AppContext, myFiles: LocalFile[]): string[] {
  const whole = fileSourceId(...myFiles.map(({id}) => id));
  const ids = deviceTables(app).flatMap(table =>
    Object.keys(rowsOf(app.getState(), table)),
  );
  return [...new Set(ids)].filter(id => sharesFile(whole, id));
}

/** Moves a backup's file into My Files, under a name that is free, unless it is there already. */
export async function restoreMyFile(
  app: AppContext,
  {file, size}: MyFileEntry,
  path: string,
): Promise<void> {
  const {deviceId: serial, ...named} = file;
  if (!files.one(app.getState(), file.id)) {
    await addFile(app, path, {...named, serial, sizeBytes: size});
  }
}
