import {createHash} from 'node:crypto';
import {get} from 'node:http';
import type {IncomingMessage} from 'node:http';
import type {Disk, DiskEntry} from 'platform/contracts';
import {Cancelled} from 'tools/steps';
import type {JobOptions} from 'tools/steps';

function check(path: string): string {
  if (path.split('/').some(part => ['', '.', '..'].includes(part))) {
    throw new Error(`EINVAL: "${path}" is not a plain relative path`);
  }
  if (path.split('/').some(part => Buffer.byteLength(part) > 255)) {
    throw new Error(`ENAMETOOLONG: ${path}`);
  }
  return path;
}

const parentsOf = (path: string) =>
  [...path.matchAll(/\//g)].map(({index}) => path.slice(0, index));

/** A `Disk` in memory that can fill up, or die in the middle of a write. */
export function createMemoryDisk({capacity = 2 ** 32} = {}) {
  /** Each file's pieces, joined when it is next read. */
  const files = new Map<string, Buffer[]>();
  const folders = new Set<string>();
  let used = 0;
  let bytesToLive = Infinity;
  let callsToLive = Infinity;
  let dead = false;

  const sizeOf = (path: string) =>
    (files.get(path) ?? []).reduce((sum, piece) => sum + piece.length, 0);
  const within = (path: string) => (other: string) =>
    other === path || other.startsWith(`${path}/`);

  function alive() {
    if (dead) {
      throw new Error('EIO: the app was killed');
    }
  }

  function beginChange() {
    dead ||= callsToLive-- <= 0;
    alive();
    disk.changes++;
  }

  function contentOf(path: string): Buffer {
    const pieces = files.get(check(path));
    if (!pieces) {
      throw new Error(`ENOENT: ${path}`);
    }
    if (pieces.length !== 1) {
      pieces.splice(0, pieces.length, Buffer.concat(pieces));
    }
    return pieces[0];
  }

  function makeRoomFor(path: string) {
    const parents = parentsOf(check(path));
    if (folders.has(path) || parents.some(parent => files.has(parent))) {
      throw new Error(`EISDIR: a file and a folder clash at ${path}`);
    }
    parents.forEach(parent => folders.add(parent));
  }

  function put(path: string, bytes: Uint8Array, keep: boolean) {
    beginChange();
    makeRoomFor(path);
    if (!keep || !files.has(path)) {
      used -= sizeOf(path);
      files.set(path, []);
    }
    const room = Math.max(0, disk.capacity - used);
    const length = Math.min(bytes.length, room, bytesToLive);
    files.get(path)!.push(Buffer.from(bytes.subarray(0, length)));
    used += length;
    bytesToLive -= length;
    disk.bytesWritten += length;
    if (length < bytes.length) {
      dead = bytesToLive === 0;
      alive();
      throw new Error('ENOSPC: no space left on device');
    }
  }

  const controls = {
    /** Bytes that fit in all. Lower it to fill the disk. */
    capacity,
    bytesWritten: 0,
    bytesRead: 0,
    /** Writes, appends, moves and removals so far. */
    changes: 0,
    usedBytes: () => used,
    /** Every file's path, sorted. */
    paths: () => [...files.keys()].sort(),
    text: (path: string) => contentOf(path).toString(),
    isDead: () => dead,
    /** Lets this many more bytes or changes through; then every call fails. */
    dieAfter({bytes = Infinity, calls = Infinity}) {
      bytesToLive = bytes;
      callsToLive = calls;
    },
    /** Works again, with whatever had been written. */
    revive() {
      dead = false;
      controls.dieAfter({});
    },
  };

  const calls: Disk = {
    async read(path, start = 0, length = Infinity) {
      alive();
      const bytes = contentOf(path).subarray(start, start + length);
      disk.bytesRead += bytes.length;
      return new Uint8Array(bytes);
    },
    write: async (path, bytes) => put(path, bytes, false),
    append: async (path, bytes) => put(path, bytes, true),
    async move(from, to) {
      beginChange();
      if (!files.has(check(from)) && !folders.has(from)) {
        throw new Error(`ENOENT: ${from}`);
      }
      if (files.has(to) || folders.has(to)) {
        throw new Error(`EEXIST: ${to}`);
      }
      makeRoomFor(to);
      for (const path of [...files.keys()].filter(within(from))) {
        files.set(to + path.slice(from.length), files.get(path)!);
        files.delete(path);
      }
      for (const path of [...folders].filter(within(from))) {
        folders.add(to + path.slice(from.length)).delete(path);
      }
    },
    async remove(target) {
      beginChange();
      for (const path of [...files.keys(), ...folders].filter(
        within(check(target)),
      )) {
        used -= sizeOf(path);
        files.delete(path);
        folders.delete(path);
      }
    },
    async size(path) {
      alive();
      return files.has(check(path)) ? sizeOf(path) : null;
    },
    async list(folder) {
      alive();
      const prefix = folder ? `${check(folder)}/` : '';
      return [...folders, ...files.keys()]
        .filter(path => path.startsWith(prefix))
        .filter(path => !path.includes('/', prefix.length))
        .map((path): DiskEntry => ({
          name: path.slice(prefix.length),
          isFolder: folders.has(path),
          size: sizeOf(path),
        }));
    },
    async freeBytes() {
      alive();
      return Math.max(0, disk.capacity - used);
    },
    async asRequestBody(path) {
      alive();
      return new Uint8Array(contentOf(path)).buffer;
    },
    async sha256(path) {
      alive();
      return createHash('sha256').update(contentOf(path)).digest('hex');
    },
    async download(url, path, {signal, onProgress}: JobOptions) {
      if (signal?.aborted) {
        throw new Cancelled();
      }
      const request = get(url, {agent: false});
      const abort = () => request.destroy(new Cancelled());
      signal?.addEventListener('abort', abort);
      try {
        const reply = await new Promise<IncomingMessage>((resolve, reject) =>
          request.on('response', resolve).on('error', reject),
        );
        const announced = reply.headers['content-length'];
        let done = 0;
        put(path, new Uint8Array(), false);
        try {
          for await (const chunk of reply) {
            put(path, chunk, true);
            onProgress?.((done += chunk.length), Number(announced ?? 0));
          }
        } catch (error) {
          if (signal?.aborted) {
            throw new Cancelled();
          }
          // The phone's file library takes a link that closed early for a whole reply.
          if ((error as {code?: string}).code !== 'ECONNRESET') {
            throw error;
          }
        }
        return {
          status: reply.statusCode!,
          announcedBytes: announced ? Number(announced) : null,
        };
      } finally {
        signal?.removeEventListener('abort', abort);
        request.destroy();
      }
    },
  };

  const disk = Object.assign(controls, calls);
  return disk;
}

export type MemoryDisk = ReturnType<typeof createMemoryDisk>;
