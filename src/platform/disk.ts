import {
  appendFile,
  exists,
  getFSInfo,
  hash,
  moveFile,
  read,
  readDir,
  stat,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {discard, locate, makeRoomFor} from './appFolder';
import type {Disk} from './contracts';
import {download} from './download';

/** Bytes cross to the system as base64. A piece this big converts in a frame or two. */
const PIECE_BYTES = 48 * 1024;

const pieceAt = (bytes: Uint8Array, start: number) =>
  toBase64(bytes.subarray(start, start + PIECE_BYTES));

async function store(
  path: string,
  bytes: Uint8Array,
  storeFirstPiece: typeof appendFile,
): Promise<void> {
  const file = await makeRoomFor(path);
  await storeFirstPiece(file, pieceAt(bytes, 0), 'base64');
  for (let start = PIECE_BYTES; start < bytes.length; start += PIECE_BYTES) {
    await appendFile(file, pieceAt(bytes, start), 'base64');
  }
}

/** The library's error codes differ by system and call, so this asks whether the file exists. */
async function unlessMissing<Value>(
  path: string,
  look: (file: string) => Promise<Value>,
): Promise<Value | null> {
  const file = locate(path);
  try {
    return await look(file);
  } catch (error) {
    if (await exists(file)) {
      throw error;
    }
    return null;
  }
}

export const disk: Disk = {
  async read(path, start = 0, length = Infinity) {
    const file = locate(path);
    // Android rejects a read at the end of a file, and iOS takes 0 for "the rest".
    const {size} = await stat(file);
    const bytes = new Uint8Array(Math.max(0, Math.min(length, size - start)));
    for (let done = 0; done < bytes.length;) {
      const wanted = Math.min(PIECE_BYTES, bytes.length - done);
      const piece = fromBase64(
        await read(file, wanted, start + done, 'base64'),
      );
      if (piece.length === 0) {
        throw new Error(`${path} was cut short while it was read.`);
      }
      bytes.set(piece, done);
      done += piece.length;
    }
    return bytes;
  },
  write: (path, bytes) => store(path, bytes, writeFile),
  append: (path, bytes) => store(path, bytes, appendFile),
  async move(from, to) {
    const target = await makeRoomFor(to);
    if (await exists(target)) {
      throw new Error(`${to} already exists.`);
    }
    await moveFile(locate(from), target);
  },
  remove: async path => discard(locate(path)),
  size: path => unlessMissing(path, async file => (await stat(file)).size),
  async list(folder) {
    const entries = (await unlessMissing(folder, readDir)) ?? [];
    return entries.map(entry => ({
      name: entry.name,
      isFolder: entry.isDirectory(),
      size: entry.isDirectory() ? 0 : entry.size,
    }));
  },
  freeBytes: async () => (await getFSInfo()).freeSpace,
  sha256: async path => hash(locate(path), 'sha256'),
  // React Native would turn an ArrayBuffer into one long string, and holds a Blob natively.
  asRequestBody: async path =>
    (await fetch(encodeURI(`file://${locate(path)}`))).blob(),
  download,
};
