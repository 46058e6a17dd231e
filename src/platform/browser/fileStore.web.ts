import {openDB, type DBSchema, type IDBPTransaction} from 'idb';
import {v4 as uuid} from 'uuid';

/**
 * Files in IndexedDB, cut into blocks so that a ranged read or an append touches
 * only its own. Blocks hang on an id, so a move rewrites none of them.
 */
interface Schema extends DBSchema {
  files: {key: string; value: StoredFile};
  blocks: {key: [id: string, index: number]; value: Uint8Array};
}

interface StoredFile {
  path: string;
  id: string;
  size: number;
}

const STORES = ['files', 'blocks'] as const;
type Change = IDBPTransaction<Schema, typeof STORES, 'readwrite'>;

const BLOCK = 64 * 1024;

const database = openDB<Schema>('mondev-files', 1, {
  upgrade(created) {
    created.createObjectStore('files', {keyPath: 'path'});
    created.createObjectStore('blocks');
  },
});

/** `0` is the character after `/`. */
const under = (folder: string) =>
  folder ? IDBKeyRange.bound(`${folder}/`, `${folder}0`, false, true) : null;

/** Makes all of a change or none, and resolves once it is stored. */
async function change(job: (within: Change) => Promise<void>): Promise<void> {
  const within = (await database).transaction(STORES, 'readwrite');
  await Promise.all([job(within), within.done]);
}

/** The file at a path, or all files in the folder there. */
async function filesAt(within: Change, path: string): Promise<StoredFile[]> {
  const files = within.objectStore('files');
  const file = await files.get(path);
  return file ? [file] : files.getAll(under(path));
}

const dropBlocks = (within: Change, {id}: StoredFile) =>
  within
    .objectStore('blocks')
    .delete(IDBKeyRange.bound([id, 0], [id, Infinity]));

export const findFile = async (path: string) =>
  (await database).get('files', path);

export const filesUnder = async (folder: string) =>
  (await database).getAll('files', under(folder));

export async function readFile(path: string, start = 0, length = Infinity) {
  const within = (await database).transaction(STORES);
  const file = await within.objectStore('files').get(path);
  if (!file) {
    throw new Error(`There is no file ${path}.`);
  }
  const end = Math.min(file.size, start + length);
  const bytes = new Uint8Array(Math.max(0, end - start));
  if (bytes.length > 0) {
    const range = IDBKeyRange.bound(
      [file.id, Math.floor(start / BLOCK)],
      [file.id, Math.floor((end - 1) / BLOCK)],
    );
    let filled = 0;
    for (const block of await within.objectStore('blocks').getAll(range)) {
      const from = (start + filled) % BLOCK;
      const part = block.subarray(from, from + bytes.length - filled);
      bytes.set(part, filled);
      filled += part.length;
    }
  }
  return bytes;
}

export const writeFile = (
  path: string,
  bytes: Uint8Array,
  mode: 'replace' | 'append',
) =>
  change(async within => {
    const files = within.objectStore('files');
    const blocks = within.objectStore('blocks');
    const old = await files.get(path);
    if (old && mode === 'replace') {
      await dropBlocks(within, old);
    }
    const {id, size} = old && mode === 'append' ? old : {id: uuid(), size: 0};
    let index = Math.floor(size / BLOCK);
    let tail = size % BLOCK ? await blocks.get([id, index]) : undefined;
    const puts: Array<Promise<unknown>> = [];
    for (let done = 0; done < bytes.length; tail = undefined) {
      const kept = tail?.length ?? 0;
      const part = bytes.subarray(done, done + BLOCK - kept);
      const block = new Uint8Array(kept + part.length);
      block.set(tail ?? []);
      block.set(part, kept);
      puts.push(blocks.put(block, [id, index++]));
      done += part.length;
    }
    puts.push(files.put({path, id, size: size + bytes.length}));
    await Promise.all(puts);
  });

export const moveFiles = (from: string, to: string) =>
  change(async within => {
    const files = within.objectStore('files');
    const moving = await filesAt(within, from);
    if (moving.length === 0) {
      throw new Error(`There is no file ${from}.`);
    }
    if ((await filesAt(within, to)).length > 0) {
      throw new Error(`${to} already exists.`);
    }
    await Promise.all(
      moving.flatMap(file => [
        files.delete(file.path),
        files.put({...file, path: to + file.path.slice(from.length)}),
      ]),
    );
  });

export const removeFiles = (path: string) =>
  change(async within => {
    await Promise.all(
      (await filesAt(within, path)).flatMap(file => [
        within.objectStore('files').delete(file.path),
        dropBlocks(within, file),
      ]),
    );
  });
