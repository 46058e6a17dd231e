import {concatBytes} from '@noble/hashes/utils.js';
import {Zip, ZipDeflate} from 'fflate';
import {fold, freeName, safeName} from 'files';
import type {Disk} from 'platform/contracts';
import type {AppContext} from 'runtime/context';
import {withTemporaryFile} from 'storage/temporaryFiles';
import {runInSlices, throwIfCancelled} from 'tools/steps';

/** Holds the latest ZIP file only, until it is shared. */
const FOLDER = 'Outbox';
const DISK_BYTES = 256 * 1024;
const DEFLATE_BYTES = 16 * 1024;

export class DiskFull extends Error {
  override name = 'DiskFull';
}

/** A name, or its folders and then the name. Any text will do for each. */
type EntryName = string | string[];

function startZip(disk: Disk, path: string, signal: AbortSignal) {
  const ready: Uint8Array[] = [];
  const taken = new Set<string>();
  const zip = new Zip((error, piece) => {
    if (error) {
      throw error;
    }
    ready.push(piece);
  });

  async function store() {
    const bytes = concatBytes(...ready.splice(0));
    try {
      await disk.append(path, bytes);
    } catch (error) {
      throw (await disk.freeBytes()) < bytes.length ? new DiskFull() : error;
    }
  }

  function* deflate(entry: ZipDeflate, bytes: Uint8Array) {
    for (let at = 0; at < bytes.length; at += DEFLATE_BYTES) {
      entry.push(bytes.subarray(at, at + DEFLATE_BYTES));
      yield at / bytes.length;
    }
  }

  async function add(
    name: EntryName,
    size: number,
    read: (at: number, length: number) => Uint8Array | Promise<Uint8Array>,
  ) {
    const wanted = [name].flat().map(safeName).join('/');
    const entry = new ZipDeflate(freeName(wanted, taken), {level: 1});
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
    addBytes: (name: EntryName, bytes: Uint8Array) =>
      add(name, bytes.length, (at, length) => bytes.subarray(at, at + length)),
    addFile: (name: EntryName, file: {path: string; size: number}) =>
      add(name, file.size, (at, length) => disk.read(file.path, at, length)),
    end() {
      zip.end();
      return store();
    },
  };
}

export type ZipWriter = Omit<ReturnType<typeof startZip>, 'end'>;

/** Writes a ZIP file a piece at a time, so neither memory nor the thread is held. A failure or a cancel leaves none. */
export const writeZip = (
  app: AppContext,
  fileName: string,
  signal: AbortSignal,
  fill: (zip: ZipWriter) => Promise<void>,
) =>
  withTemporaryFile(app, async partial => {
    const {disk} = app.platform;
    const path = `${FOLDER}/${safeName(fileName)}`;
    throwIfCancelled(signal);
    await disk.remove(FOLDER);
    const zip = startZip(disk, partial, signal);
    await fill(zip);
    await zip.end();
    throwIfCancelled(signal);
    await disk.move(partial, path);
    return {path, mimeType: 'application/zip'};
  });
