/** Where history lies on disk, and whose turn it is to change it. */
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import {decodeLines} from 'analysis/history/journal';
import {perApp, type AppContext} from 'store/context';
import {damageFound} from 'store/storageHealth';
import {runInSlices} from 'tools/steps';
import type {ZodType} from 'zod';

const ROOT = 'history/v1';
const INCOMING = 'history/incoming';

/** A folder's name for any text, also on disks that ignore case. */
export const safeName = (text: string) =>
  bytesToHex(sha256(utf8fromStringLoose(text))).slice(0, 24);

export const folderOf = (serial: string) => `${ROOT}/${safeName(serial)}`;

/** Clears what an earlier run left half done. */
export const clearIncoming = perApp(app =>
  app.platform.disk.remove(INCOMING).catch(() => {}),
);

const counters = perApp(() => ({files: 0}));

/** Lends a free path, and removes whatever is left there afterwards. */
export async function withTemporaryFile<Value>(
  app: AppContext,
  job: (path: string) => Promise<Value>,
): Promise<Value> {
  await clearIncoming(app);
  const path = `${INCOMING}/${counters(app).files++}`;
  try {
    return await job(path);
  } finally {
    await app.platform.disk.remove(path).catch(() => {});
  }
}

/** A file at `path` is whole, or not there at all. */
export const writeWhole = (app: AppContext, path: string, bytes: Uint8Array) =>
  withTemporaryFile(app, async temporary => {
    await app.platform.disk.write(temporary, bytes);
    await app.platform.disk.move(temporary, path);
  });

/** Moves a damaged file out of the way, if it is there at all, and says so. */
export async function setAside(app: AppContext, serial: string, path: string) {
  const {disk} = app.platform;
  if ((await disk.size(path)) !== null) {
    const name = `${Date.now()}-${counters(app).files++}-${path.split('/').pop()}`;
    await disk.move(path, `${folderOf(serial)}/damaged/${name}`);
  }
  app.dispatch(damageFound());
}

/** The entries of a journal. A missing one has none. */
export async function readLines<Entry>(
  {platform: {disk}}: AppContext,
  path: string,
  schema: ZodType<Entry>,
) {
  const isThere = (await disk.size(path)) !== null;
  const bytes = isThere ? await disk.read(path) : new Uint8Array();
  return runInSlices(decodeLines(bytes, schema));
}

const turns = perApp(() => new Map<string, Promise<unknown>>());

/** Changes to one device's folder run one at a time. */
export function inTurn<Value>(
  app: AppContext,
  serial: string,
  job: () => Promise<Value>,
): Promise<Value> {
  const result = (turns(app).get(serial) ?? Promise.resolve()).then(job);
  turns(app).set(
    serial,
    result.catch(() => {}),
  );
  return result;
}
