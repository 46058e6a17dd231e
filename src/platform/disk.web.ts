import {bytesToHex} from '@noble/hashes/utils.js';
import {
  filesUnder,
  findFile,
  moveFiles,
  readFile,
  removeFiles,
  writeFile,
} from './browser/fileStore.web';
import type {Disk, DiskEntry} from './contracts';
import {reportFailure} from './failures';

// Without this the browser may clear the history when it runs short of room.
void navigator.storage.persist();

export const disk: Disk = {
  read: readFile,
  write: (path, bytes) => writeFile(path, bytes, 'replace'),
  append: (path, bytes) => writeFile(path, bytes, 'append'),
  move: moveFiles,
  remove: removeFiles,
  size: async path => (await findFile(path))?.size ?? null,

  async list(folder) {
    const entries = new Map<string, DiskEntry>();
    for (const {path, size} of await filesUnder(folder)) {
      const [name, inside] = path
        .slice(folder ? folder.length + 1 : 0)
        .split('/');
      const isFolder = inside !== undefined;
      entries.set(name, {name, isFolder, size: isFolder ? 0 : size});
    }
    return [...entries.values()];
  },

  async freeBytes() {
    const {quota = 0, usage = 0} = await navigator.storage.estimate();
    return Math.max(0, quota - usage);
  },

  asRequestBody: async path => new Blob([await readFile(path)]),

  async sha256(path) {
    const digest = await crypto.subtle.digest('SHA-256', await readFile(path));
    return bytesToHex(new Uint8Array(digest));
  },

  async download(url, path, {signal, onProgress}) {
    const reply = await fetch(url, {signal, cache: 'no-store'});
    const announced = reply.headers.get('Content-Length');
    const reader = reply.body?.getReader();
    try {
      await disk.write(path, new Uint8Array());
      let done = 0;
      for (let piece; (piece = (await reader?.read())?.value);) {
        await disk.append(path, piece);
        done += piece.length;
        onProgress?.(done, Number(announced));
      }
    } finally {
      // After a failed write the device would go on sending.
      reader?.cancel().catch(reportFailure('Ending a download'));
    }
    return {
      status: reply.status,
      announcedBytes: announced === null ? null : Number(announced),
    };
  },
};
