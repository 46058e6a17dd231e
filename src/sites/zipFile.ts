import {concatBytes} from '@noble/hashes/utils.js';
import {Zip, ZipDeflate} from 'fflate';
import {fold, freeName, safeName} from 'files';
import type {Disk} from 'platform/contracts';
import {runInSlices} from 'tools/steps';

/** Holds the latest ZIP file only, until it is shared. */
const FOLDER = 'Outbox';
const DISK_BYTES = 256 * 1024;
const DEFLATE_BYTES = 16 * 1024;

/** A ZIP file that is written a piece at a time, so neither memory nor the thread is held. Any text will do as a name. */
export async function startZip(
  disk: Disk,
  fileName: string,
  signal: AbortSignal,
) {
  const path = `${FOLDER}/${safeName(fileName)}`;
  const ready: Uint8Array[] = [];
  const taken = new Set<string>();
  const zip = new Zip((error, piece) => {
    if (error) {
      throw error;
    }
    ready.push(piece);
  });
  const store = () => disk.append(path, concatBytes(...ready.splice(0)));
  await disk.remove(FOLDER);

  function* deflate(entry: ZipDeflate, bytes: Uint8Array) {
    for (let at = 0; at < bytes.length; at += DEFLATE_BYTES) {
      entry.push(bytes.subarray(at, at + DEFLATE_BYTES));
      yield at / bytes.length;
    }
  }

  async function add(
    name: string,
    size: number,
    read: (at: number, length: number) => Uint8Array | Promise<Uint8Array>,
  ) {
    const entry = new ZipDeflate(freeName(safeName(name), taken), {level: 1});
    taken.add(fold(entry.filename));
    zip.add(entry);
    for (let at = 0; at < size; at += DISK_BYTES) {
      const bytes = await read(at, Math.min(DISK_BYTES, size - at));
      await runInSlices(deflate(entry, bytes), {signal});
      await store();
    }
    entry.push(new Uint8Array(0), true);
  }

  return {
    addBytes: (name: string, bytes: Uint8Array) =>
      add(name, bytes.length, (at, length) => bytes.subarray(at, at + length)),
    addFile: (name: string, file: {path: string; size: number}) =>
      add(name, file.size, (at, length) => disk.read(file.path, at, length)),
    async end() {
      zip.end();
      await store();
      return {path, mimeType: 'application/zip'};
    },
  };
}
