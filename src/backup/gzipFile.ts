/** A gzip file, written and read a piece at a time, so neither memory nor the thread is held. */
import {Gunzip, Gzip} from 'fflate';
import type {Disk} from 'platform/contracts';
import {concatBytes} from '@noble/hashes/utils.js';
import {runInSlices, type JobOptions} from 'tools/steps';

const DISK_BYTES = 256 * 1024;
const DEFLATE_BYTES = 16 * 1024;
/** Small, because a kilobyte can inflate to a megabyte. */
const INFLATE_BYTES = 4 * 1024;
const NEWLINE = 10;
const NO_BYTES = new Uint8Array(0);

export class BadFile extends Error {}

export function gzipWriter(disk: Disk, path: string, signal?: AbortSignal) {
  const ready: Uint8Array[] = [];
  const gzip = new Gzip({level: 1, mtime: 0}, piece => ready.push(piece));
  const store = async () =>
    ready.length > 0 && disk.append(path, concatBytes(...ready.splice(0)));

  function* deflate(bytes: Uint8Array) {
    for (let at = 0; at < bytes.length; at += DEFLATE_BYTES) {
      gzip.push(bytes.subarray(at, at + DEFLATE_BYTES));
      yield at / bytes.length;
    }
  }
  async function write(bytes: Uint8Array) {
    await runInSlices(deflate(bytes), {signal});
    await store();
  }
  return {
    write,
    async copyFrom(
      source: string,
      size: number,
      onBytes: (done: number) => void,
    ) {
      for (let at = 0; at < size; at += DISK_BYTES) {
        onBytes(at);
        await write(
          await disk.read(source, at, Math.min(DISK_BYTES, size - at)),
        );
      }
    },
    async end() {
      gzip.push(NO_BYTES, true);
      await store();
    },
  };
}

/** Its calls throw `BadFile` where the bytes are not gzip, or end too soon. */
export function gzipReader(
  disk: Disk,
  path: string,
  size: number,
  {signal, onProgress}: JobOptions,
) {
  const inflated: Uint8Array[] = [];
  const gunzip = new Gunzip(piece => inflated.push(piece));
  let packed: Uint8Array = NO_BYTES;
  let atHand: Uint8Array = NO_BYTES;
  let position = 0;

  function* inflate() {
    while (
      packed.length > 0 &&
      inflated.reduce((sum, {length}) => sum + length, 0) < DISK_BYTES
    ) {
      const piece = packed.subarray(0, INFLATE_BYTES);
      packed = packed.subarray(INFLATE_BYTES);
      try {
        gunzip.push(piece, position >= size && packed.length === 0);
      } catch {
        // What came before the damage is still handed out.
        position = size;
        packed = NO_BYTES;
      }
      yield 0;
    }
    return concatBytes(...inflated.splice(0));
  }

  /** The next bytes: as many of those at hand as `wanted` says. */
  async function take(wanted: () => number) {
    while (atHand.length === 0) {
      if (packed.length === 0) {
        if (position >= size) {
          throw new BadFile();
        }
        onProgress?.(position, size);
        packed = await disk.read(path, position, DISK_BYTES);
        position += DISK_BYTES;
      }
      atHand = await runInSlices(inflate(), {signal});
    }
    const taken = atHand.subarray(0, wanted());
    atHand = atHand.subarray(taken.length);
    return taken;
  }

  return {
    async line(maxBytes: number) {
      const pieces = [];
      for (let length = 0; length <= maxBytes;) {
        const piece = await take(
          () => atHand.indexOf(NEWLINE) + 1 || atHand.length,
        );
        pieces.push(piece);
        length += piece.length;
        if (piece[piece.length - 1] === NEWLINE) {
          return concatBytes(...pieces).subarray(0, -1);
        }
      }
      throw new BadFile();
    },
    async copyTo(target: string, length: number) {
      await disk.write(target, NO_BYTES);
      for (let left = length; left > 0;) {
        const piece = await take(() => left);
        await disk.append(target, piece);
        left -= piece.length;
      }
    },
  };
}
