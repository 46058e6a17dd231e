/** The native side of @dr.pogodin/react-native-fs, in memory. */
import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {basename, dirname, join} from 'node:path';
import {isAndroid, nativeError} from './system';

const FONTS = join(__dirname, '../../src/assets/fonts');
const FOLDER = Symbol('folder');

const defaults = () => ({
  entries: new Map<string, Buffer | typeof FOLDER>([
    ['/documents', FOLDER],
    ['/caches', FOLDER],
  ]),
  capacity: 1e9,
  /** The longest base64 text that has crossed in one call. */
  longestCrossing: 0,
});

export const storage = {
  ...defaults(),
  reset: () => {
    Object.assign(storage, defaults());
  },
  /** The paths of all files at or below a folder. */
  files: (folder = '') =>
    below(folder).filter(path => storage.entries.get(path) !== FOLDER),
  get(path: string): Buffer {
    const entry = storage.entries.get(path);
    if (!entry || entry === FOLDER) {
      throw nativeError(entry ? 'EISDIR' : 'ENOENT', `Cannot open ${path}`);
    }
    return entry;
  },
  /** A full disk keeps the bytes that fitted. */
  put(path: string, bytes: Buffer) {
    if (storage.entries.get(dirname(path)) !== FOLDER) {
      throw nativeError('ENOENT', `No folder for ${path}`);
    }
    storage.entries.delete(path);
    const room = freeSpace();
    storage.entries.set(path, bytes.subarray(0, room));
    if (bytes.length > room) {
      throw nativeError('RNFS', 'No space left on device');
    }
  },
};

const below = (root: string) =>
  [...storage.entries.keys()].filter(path => `${path}/`.startsWith(`${root}/`));

const freeSpace = () =>
  storage.files().reduce((n, f) => n - storage.get(f).length, storage.capacity);

function cross(base64: string) {
  storage.longestCrossing = Math.max(storage.longestCrossing, base64.length);
  return base64;
}
const bytesOf = (base64: string) => Buffer.from(cross(base64), 'base64');

function describe(path: string) {
  const entry = storage.entries.get(path);
  if (!entry) {
    throw nativeError(isAndroid ? 'RNFS' : 'NSCocoaErrorDomain:260');
  }
  return entry === FOLDER
    ? {name: basename(path), path, type: '1', size: isAndroid ? 4096 : 64}
    : {name: basename(path), path, type: '0', size: entry.length};
}

function refuseToReplace(path: string) {
  if (!isAndroid && storage.entries.has(path)) {
    throw nativeError('NSCocoaErrorDomain:516');
  }
}

const font = (path: string, folder: string) =>
  readFileSync(join(FONTS, path.slice(folder.length)), 'base64');

export const fileCalls = {
  getConstants: () => ({
    DocumentDirectoryPath: '/documents',
    CachesDirectoryPath: '/caches',
    MainBundlePath: isAndroid ? undefined : '/bundle',
    FileTypeRegular: '0',
    FileTypeDirectory: '1',
  }),
  exists: async path => storage.entries.has(path),
  stat: async path => describe(path),
  async readDir(folder) {
    const {path} = describe(folder.replace(/\/$/, ''));
    return below(path)
      .filter(child => dirname(child) === path)
      .map(describe);
  },
  async mkdir(folder) {
    for (let path = folder; path !== '/'; path = dirname(path)) {
      if (Buffer.isBuffer(storage.entries.get(path))) {
        throw nativeError('RNFS', 'Directory could not be created');
      }
      storage.entries.set(path, FOLDER);
    }
  },
  async read(path, length, position) {
    const rest = storage.get(path).subarray(position);
    if (isAndroid && length > 0 && rest.length === 0) {
      throw nativeError('RNFS', 'Negative length');
    }
    const end = length === 0 && !isAndroid ? rest.length : length;
    return cross(rest.subarray(0, end).toString('base64'));
  },
  readFile: async path => font(path, '/bundle/'),
  readFileAssets: isAndroid ? async path => font(path, 'fonts/') : undefined,
  writeFile: async (path, base64) => storage.put(path, bytesOf(base64)),
  async appendFile(path, base64) {
    const before = storage.entries.has(path) ? [storage.get(path)] : [];
    storage.put(path, Buffer.concat([...before, bytesOf(base64)]));
  },
  async copyFile(from, to) {
    refuseToReplace(to);
    storage.put(to, storage.get(from));
  },
  async moveFile(from, to) {
    describe(from);
    describe(dirname(to));
    refuseToReplace(to);
    for (const path of below(from)) {
      storage.entries.set(
        to + path.slice(from.length),
        storage.entries.get(path)!,
      );
      storage.entries.delete(path);
    }
  },
  async unlink(root) {
    below(describe(root).path).forEach(path => storage.entries.delete(path));
  },
  hash: async (path, algorithm) =>
    createHash(algorithm).update(storage.get(path)).digest('hex'),
  getFSInfo: async () => ({freeSpace: freeSpace()}),
};
