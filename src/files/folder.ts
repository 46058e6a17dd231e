/** The folder behind My Files, and how a file gets into it without ever being half there. */
import type {AppContext} from 'runtime/context';
import {v4 as uuid} from 'uuid';
import {fold, freeName, safeName, typeOf} from './names';
import {fileMoves, files, type LocalFile} from './state';

export const FILES_FOLDER = 'Files';

export const folderOf = ({path}: LocalFile) =>
  path.slice(0, path.lastIndexOf('/'));

/** Changes the folder once every earlier change has ended. */
export const inTurn = <Value>(app: AppContext, change: () => Promise<Value>) =>
  app.services.files.folderQueue.add(change, {throwOnTimeout: true});

/** Folded names. A file that has gone missing keeps its own, so its row never shows another's bytes. */
export const namesListed = (app: AppContext, folder: string) =>
  new Set(
    Object.values(files.all(app.getState()))
      .filter(row => folderOf(row) === folder)
      .map(row => fold(row.fileName)),
  );

export const isOnDisk = async (app: AppContext, path: string) =>
  (await app.platform.disk.size(path)) !== null;

/** Asks the disk about one name at a time, since listing a long folder for each new file adds up. */
export async function freeNameIn(
  app: AppContext,
  folder: string,
  wanted: string,
) {
  const taken = namesListed(app, folder);
  for (;;) {
    const name = freeName(wanted, taken);
    if (!(await isOnDisk(app, `${folder}/${name}`))) {
      return name;
    }
    taken.add(fold(name));
  }
}

/** Moves bytes to `file.path` and lists them there. The plan is stored first, in case of a kill. */
export async function moveIntoPlace(
  app: AppContext,
  from: string,
  file: LocalFile,
): Promise<LocalFile> {
  app.dispatch(fileMoves.put(file.id, file));
  try {
    await app.services.storage.save();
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
    const fileName = await freeNameIn(app, folder, safeName(named.fileName));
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
