import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  unlink,
} from '@dr.pogodin/react-native-fs';

const APP_FOLDER = `${DocumentDirectoryPath}/Mondev`;

/** The system's path for one in the app's folder. Throws if it would lead outside. */
export function locate(path: string): string {
  if (path.split('/').includes('..') || path.includes('\0')) {
    throw new Error(`${path} is not inside the app's folder.`);
  }
  return `${APP_FOLDER}/${path}`;
}

/** Like `locate`, for a file about to be written: its folder then exists. */
export async function makeRoomFor(path: string): Promise<string> {
  const file = locate(path);
  await mkdir(file.slice(0, file.lastIndexOf('/')));
  return file;
}

/** Removes a file or folder by its system path, if it is there. */
export async function discard(file: string): Promise<void> {
  try {
    await unlink(file);
  } catch (error) {
    if (await exists(file)) {
      throw error;
    }
  }
}

/** Moves a file from elsewhere on the phone into the app's folder, replacing what is there. */
export async function takeIn(file: string, path: string): Promise<void> {
  const target = await makeRoomFor(path);
  await discard(target);
  await moveFile(file, target);
}
