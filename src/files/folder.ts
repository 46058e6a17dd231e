/** The folder behind My Files, and how a file gets into it without ever being half there. */
import type {AppContext} from 'runtime/context';
import type {Rows} from 'storage/table';
import {v4 as uuid} from 'uuid';
import {fold, freeName, safeName, typeOf} from './names';
import {fileMoves, files, type LocalFile} from './state';

export const FILES_FOLDER = 'Files';

export const folderOf = ({path}: LocalFile) =>
  path.slice(0, path.lastIndexOf('/'));

/** Changes the folder once every earlier change has ended. */
export const inTurn = <Value>(app: AppContext, change: () => Promise<Value>) =>
  app.services.files.folderQueue.add(change, {throwOnTimeout: true});

/** The folded paths of My Files. `moveIntoPlace` hands the set on, so a new file does not go through all the others. */
const listedPaths = new WeakMap<Rows<LocalFile>, Set<string>>();

/** A file that has gone missing keeps its name, so its row never shows another's bytes. */
export async function isTaken(app: AppContext, path: string) {
  const rows = files.all(app.getState());
  const paths =
    listedPaths.get(rows) ??
    new Set(Object.values(rows).map(row => fold(row.path)));
  listedPaths.set(rows, paths);
  return paths.has(fold(path)) || (await app.platform.disk.size(path)) !== null;
}

/** Asks the disk about one name at a time, since listing a long folder for each new file adds up. */
export async function freeNameIn(
  app: AppContext,
  folder: string,
  wanted: string,
) {
  const taken = new Set<string>();
  for (;;) {
    const name = freeName(wanted, taken);
    if (!(await isTaken(app, `${folder}/${name}`))) {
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
    const before = files.all(app.getState());
    const paths = file.id in before ? undefined : listedPaths.get(before);
    app.dispatch(files.put(file.id, file));
    if (paths) {
      listedPaths.set(files.all(app.getState()), paths.add(fold(file.path)));
    }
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
  downloadedAt?: number;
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
      downloadedAt: named.downloadedAt ?? Date.now(),
    });
  });
