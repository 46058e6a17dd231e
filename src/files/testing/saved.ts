import {saveToMyFiles} from '../myFiles';
import {files} from '../state';

export async function save(app, fileName, content = 'a,b\n1,2\n', device = {}) {
  const result = await saveToMyFiles(app, {
    serial: 'LG-1',
    deviceName: 'Fridge',
    fileName,
    bytes: new Uint8Array(Buffer.from(content)),
    ...device,
  });
  return result.ok ? result.value : result.failure;
}

export const myFiles = app => Object.values(files.all(app.getState()));

export const myPaths = app =>
  myFiles(app)
    .map(file => file.path)
    .sort();

/** Leaves out what history keeps. */
export const pathsOnDisk = ({disk}) =>
  disk.paths().filter(path => /^(Files|Temporary)\//.test(path));
