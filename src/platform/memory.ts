/** Storage and a disk that are gone with the process. */
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import type {Disk, KeyValueStorage} from './contracts';

export const createMemoryStorage = (
  entries = new Map<string, string>(),
): KeyValueStorage => ({
  keys: async () => [...entries.keys()],
  async read(keys) {
    const wanted = new Set(keys);
    return Object.fromEntries([...entries].filter(([key]) => wanted.has(key)));
  },
  write: async changed =>
    Object.entries(changed).forEach(([key, text]) => entries.set(key, text)),
  remove: async keys => keys.forEach(key => entries.delete(key)),
});

const ROOM = 2 ** 32;
const EMPTY = new Uint8Array();

const parentsOf = (path: string) =>
  [...path.matchAll(/\//g)].map(({index}) => path.slice(0, index));

/** All of a `Disk` but `download`, which needs a network. */
export function createMemoryDisk() {
  /** Each is the start of a buffer that may have room for appending. */
  const files = new Map<string, Uint8Array>();
  const folders = new Set<string>();
  let used = 0;

  const sizeOf = (path: string) => files.get(path)?.length ?? 0;
  const within = (path: string) =>
    [...folders, ...files.keys()].filter(
      other => other === path || other.startsWith(`${path}/`),
    );

  function contentOf(path: string): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: ${path}`);
    }
    return bytes;
  }

  function makeRoomFor(path: string) {
    const parents = parentsOf(path);
    if (folders.has(path) || parents.some(parent => files.has(parent))) {
      throw new Error(`EISDIR: a file and a folder clash at ${path}`);
    }
    parents.forEach(parent => folders.add(parent));
  }

  function put(path: string, start: Uint8Array, bytes: Uint8Array) {
    makeRoomFor(path);
    const size = start.length + bytes.length;
    const fits = size <= start.buffer.byteLength;
    const buffer = fits ? start.buffer : new ArrayBuffer(size + start.length);
    const whole = new Uint8Array(buffer, 0, size);
    whole.set(fits ? EMPTY : start);
    whole.set(bytes, start.length);
    used += size - sizeOf(path);
    files.set(path, whole);
  }

  const disk: Omit<Disk, 'download'> = {
    read: async (path, start = 0, length = Infinity) =>
      contentOf(path).slice(start, start + length),
    write: async (path, bytes) => put(path, EMPTY, bytes),
    append: async (path, bytes) => put(path, files.get(path) ?? EMPTY, bytes),
    async move(from, to) {
      if (!files.has(from) && !folders.has(from)) {
        throw new Error(`ENOENT: ${from}`);
      }
      if (files.has(to) || folders.has(to)) {
        throw new Error(`EEXIST: ${to}`);
      }
      makeRoomFor(to);
      for (const path of within(from)) {
        const moved = to + path.slice(from.length);
        if (folders.delete(path)) {
          folders.add(moved);
        } else {
          files.set(moved, contentOf(path)).delete(path);
        }
      }
    },
    async remove(target) {
      for (const path of within(target)) {
        used -= sizeOf(path);
        files.delete(path);
        folders.delete(path);
      }
    },
    size: async path => files.get(path)?.length ?? null,
    async list(folder) {
      const prefix = folder ? `${folder}/` : '';
      return [...folders, ...files.keys()]
        .filter(path => path.startsWith(prefix))
        .filter(path => !path.includes('/', prefix.length))
        .map(path => ({
          name: path.slice(prefix.length),
          isFolder: folders.has(path),
          size: sizeOf(path),
        }));
    },
    freeBytes: async () => ROOM - used,
    sha256: async path => bytesToHex(sha256(contentOf(path))),
    asRequestBody: async path => contentOf(path).slice().buffer,
  };
  return {disk, files, contentOf, usedBytes: () => used};
}
