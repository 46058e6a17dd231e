import {createHash} from 'node:crypto';
import {get} from 'node:http';
import type {IncomingMessage} from 'node:http';
import type {Disk} from 'platform/contracts';
import {createMemoryDisk as createPlainDisk} from 'platform/memory';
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

/** A `Disk` in memory that can fill up, or die in the middle of a write. */
export function createMemoryDisk({capacity = 2 ** 32} = {}) {
  const {disk: plain, files, contentOf, usedBytes} = createPlainDisk();
  let bytesToLive = Infinity;
  let callsToLive = Infinity;
  let dead = false;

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

  async function put(path: string, bytes: Uint8Array, keep: boolean) {
    beginChange();
    const replaced = keep ? 0 : (files.get(path)?.length ?? 0);
    const room = Math.max(0, disk.capacity - usedBytes() + replaced);
    const length = Math.min(bytes.length, room, bytesToLive);
    const write = keep ? plain.append : plain.write;
    const written = write(check(path), bytes.subarray(0, length));
    const isCut = length < bytes.length;
    bytesToLive -= length;
    disk.bytesWritten += length;
    dead = isCut && bytesToLive === 0;
    await written;
    if (isCut) {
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
    usedBytes,
    /** Every file's path, sorted. */
    paths: () => [...files.keys()].sort(),
    text: (path: string) => Buffer.from(contentOf(path)).toString(),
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
    async read(path, start, length) {
      alive();
      const bytes = await plain.read(check(path), start, length);
      disk.bytesRead += bytes.length;
      return bytes;
    },
    write: (path, bytes) => put(path, bytes, false),
    append: (path, bytes) => put(path, bytes, true),
    async move(from, to) {
      beginChange();
      await plain.move(check(from), check(to));
    },
    async remove(path) {
      beginChange();
      await plain.remove(check(path));
    },
    async size(path) {
      alive();
      return plain.size(check(path));
    },
    async list(folder) {
      alive();
      return plain.list(folder && check(folder));
    },
    async freeBytes() {
      alive();
      return Math.max(0, disk.capacity - usedBytes());
    },
    async asRequestBody(path) {
      alive();
      return plain.asRequestBody(check(path));
    },
    async sha256(path) {
      alive();
      return createHash('sha256')
        .update(contentOf(check(path)))
        .digest('hex');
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
        await put(path, new Uint8Array(), false);
        try {
          for await (const chunk of reply) {
            await put(path, chunk, true);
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
