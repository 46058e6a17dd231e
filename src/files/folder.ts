/** The folder behind My Files, and how a file gets into it without ever being half there. */
import {perApp, type AppContext} from 'store/context';
import {v4 as uuid} from 'uuid';
import {fold, freeName, safeName, typeOf} from './names';
import {fileMoves, files, type LocalFile} from './state';

export const FILES_FOLDER = 'Files';
export const PARTIAL_FOLDER = 'Partial';

export const folderOf = ({path}: LocalFile) =>
  path.slice(0, path.lastIndexOf('/'));

const line = perApp(() => ({last: Promise.resolve<unknown>(undefined)}));

/** Changes to the folder run one at a time, so that no two choose the same free name. */
export function inTurn<Value>(app: AppContext, change: () => Promise<Value>) {
  const result = line(app).last.then(change);
  line(app).last = result.catch(() => {});
  return result;
}

/** Lends a path for bytes that are not whole yet. What is left there is removed. */
export async function withPartialFile<Value>(
  app: AppContext,
  job: (path: string) => Promise<Value>,
): Promise<Value> {
  // Waits its turn, because start-up empties this folder.
  const path = await inTurn(app, async () => `${PARTIAL_FOLDER}/${uuid()}`);
  try {
    return await job(path);
  } finally {
    await app.platform.disk.remove(path).catch(() => {});
  }
}

/** Folded names. A file that has gone missing keeps its own, so its row never shows another's bytes. */
export async function namesTaken(app: AppContext, folder: string) {
  const onDisk = await app.platform.disk.list(folder);
  const rows = Object.values(files.all(app.getState()));
  return new Set(
    [
      ...onDisk.map(entry => entry.name),
      ...rows.filter(row => folderOf(row) === folder).map(row => row.fileName),
    ].map(fold),
  );
}

/** Moves bytes to `file.path` and lists them there. The plan is stored first, in case of a kill. */
export async function moveIntoPlace(
  app: AppContext,
  from: string,
  file: LocalFile,
): Promise<LocalFile> {
  app.dispatch(fileMoves.put(file.id, file));
  try {
    await app.saved();
    await app.platform.disk.move(from, file.path);
    app.dispatch(files.put(file.id, file));
  } finally {
    app.dispatch(fileMoves.drop(file.id));
  }
  return file;
}

async function folderFor(app: AppContext, deviceName: string) {
  const wanted = safeName(deviceName);
  const existing = (await app.platform.disk.list(FILES_FOLDER)).find(
    ({name}) => fold(name) === fold(wanted),
  );
  return `${FILES_FOLDER}/${existing?.name ?? wanted}`;
}

export interface NewFile {
  id?: string;
  serial: string;
  deviceName: string;
  fileName: string;
  /** The type that the device listed. */
  type?: string;
}

/** Takes a whole file into its device's folder, under a name that is free. Rejects if the disk does. */
export const addFile = (
  app: AppContext,
  from: string,
  {serial, deviceName, sizeBytes, ...named}: NewFile & {sizeBytes: number},
) =>
  inTurn(app, async () => {
    const folder = await folderFor(app, deviceName);
    const taken = await namesTaken(app, folder);
    const fileName = freeName(safeName(named.fileName), taken);
    return moveIntoPlace(app, from, {
      id: named.id ?? uuid(),
      deviceId: serial,
      deviceName,
      fileName,
      type: typeOf(fileName, named.type),
      sizeBytes,
      path: `${folder}/${fileName}`,
      downloadedAt: Date.now(),
    });
  });
