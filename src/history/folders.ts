/** Where history lies on disk, and how its files are written and checked. */
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import {decodeLines} from 'analysis/history/journal';
import type {AppContext} from 'runtime/context';
import {damageFound} from 'storage/health';
import {withTemporaryFile} from 'storage/temporaryFiles';
import {runInSlices} from 'tools/steps';
import {v4 as uuid} from 'uuid';
import type {ZodType} from 'zod';

const ROOT = 'history/v1';

/** A folder's name for any text, also on disks that ignore case. */
export const hashedName = (text: string) =>
  bytesToHex(sha256(utf8fromStringLoose(text))).slice(0, 24);

export const folderOf = (serial: string) => `${ROOT}/${hashedName(serial)}`;

/** Replaces a file. After a kill it is the old one, the new one or missing, but never a part. */
export const writeWhole = (app: AppContext, path: string, bytes: Uint8Array) =>
  withTemporaryFile(app, async temporary => {
    await app.platform.disk.write(temporary, bytes);
    await app.platform.disk.remove(path);
    await app.platform.disk.move(temporary, path);
  });

/** Moves a damaged file out of the way, if it is there at all, and says so. */
export async function setAside(app: AppContext, serial: string, path: string) {
  const {disk} = app.platform;
  if ((await disk.size(path)) !== null) {
    const name = `${uuid()}-${path.split('/').pop()}`;
    await disk.move(path, `${folderOf(serial)}/damaged/${name}`);
  }
  app.log.add(serial, `${path} was damaged or missing`);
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

export async function isIntact(app: AppContext, path: string, hash: string) {
  const {disk} = app.platform;
  return (await disk.size(path)) !== null && (await disk.sha256(path)) === hash;
}
