import {devices} from 'devices';
import type {AppContext} from 'runtime/context';
import {v4 as uuid} from 'uuid';
import {FILES_FOLDER, folderOf} from './folder';
import {fold, safeName, typeOf} from './names';
import {fileMoves, files, filesReplaced, type LocalFile} from './state';

async function settleMoves(app: AppContext) {
  for (const file of Object.values(fileMoves.all(app.getState()))) {
    if ((await app.platform.disk.size(file.path)) !== null) {
      app.dispatch(files.put(file.id, file));
    }
    app.dispatch(fileMoves.drop(file.id));
  }
}

/** The one device that a folder belongs to. If that is unclear, the folder is a group of its own. */
function ownerOf(app: AppContext, folderName: string) {
  const state = app.getState();
  const serials = new Set([
    ...Object.values(files.all(state))
      .filter(file => folderOf(file) === `${FILES_FOLDER}/${folderName}`)
      .map(file => file.deviceId),
    ...Object.values(devices.all(state))
      .filter(({name}) => fold(safeName(name)) === fold(folderName))
      .map(({id}) => id),
  ]);
  return serials.size === 1 ? [...serials][0] : folderName;
}

async function listUnlistedFiles(app: AppContext) {
  const {disk} = app.platform;
  const rows = files.all(app.getState());
  const listed = new Set(Object.values(rows).map(({path}) => fold(path)));
  const found: Record<string, LocalFile> = {};
  const folders = await disk.list(FILES_FOLDER);
  for (const {name: deviceName} of folders.filter(one => one.isFolder)) {
    const folder = `${FILES_FOLDER}/${deviceName}`;
    let deviceId: string | undefined;
    for (const {name, size, isFolder} of await disk.list(folder)) {
      const path = `${folder}/${name}`;
      if (!isFolder && !name.startsWith('.') && !listed.has(fold(path))) {
        const id = uuid();
        found[id] = {
          id,
          deviceId: (deviceId ??= ownerOf(app, deviceName)),
          deviceName,
          fileName: name,
          type: typeOf(name),
          sizeBytes: size,
          path,
          downloadedAt: Date.now(),
        };
      }
    }
  }
  if (Object.keys(found).length > 0) {
    app.dispatch(filesReplaced({...files.all(app.getState()), ...found}));
  }
}

/**
 * Puts right what a kill or a damaged row left behind, while the first screen
 * is already in use. A step that the disk refuses waits for the next start.
 */
export async function recoverFiles(app: AppContext): Promise<void> {
  await settleMoves(app);
  await listUnlistedFiles(app);
}
