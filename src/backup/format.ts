/** The entries of a backup, as docs/storage.md describes them. */
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import {MAX_LOG_BYTES} from 'analysis/logs/limits';
import {siteSchema} from 'devices';
import {MAX_ATTACHMENT_BYTES} from 'files';
import {isFileSource, primaryAboutSchema} from 'history';
import {serialSchema} from 'protocol/replies';
import type {AppContext} from 'runtime/context';
import {z} from 'zod';
import {BadFile} from './gzipFile';

export const FORMAT = 2;
export const TITLE = 'Mondev backup ';
export const MAX_ENTRY_BYTES = 8_000_000;
const DIGEST_LENGTH = 64;

/** The tables whose rows belong to one device and go with it. */
export const deviceTables = (app: AppContext) =>
  app.services.storage.tables.filter(({merge}) => merge);

/** Also reads the device's lazy rows into the store. */
export const loadRows = (app: AppContext, serial: string) =>
  Promise.all(
    deviceTables(app).map(table => app.services.storage.load(table, serial)),
  );

const entrySchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('rows'),
    serial: serialSchema.or(z.string().refine(isFileSource)),
    rows: z.record(z.string(), z.unknown()),
    /** Of each table. Format 1 states none, since all were at 1. */
    versions: z.record(z.string(), z.number()).optional(),
  }),
  z.object({
    kind: z.literal('file'),
    serial: serialSchema,
    about: primaryAboutSchema,
    size: z.number().int().min(0).max(MAX_LOG_BYTES),
    sha256: z.string(),
  }),
  z.object({
    kind: z.literal('myFile'),
    file: z.object({
      id: z.string().regex(/^[\w-]{1,64}$/),
      deviceId: z.string(),
      deviceName: z.string(),
      fileName: z.string(),
      type: z.string(),
      downloadedAt: z.number(),
    }),
    size: z.number().int().min(0),
    sha256: z.string(),
  }),
  z.object({
    kind: z.literal('attachment'),
    name: z.string(),
    size: z.number().int().min(1).max(MAX_ATTACHMENT_BYTES),
    sha256: z.string(),
  }),
  z.object({
    kind: z.literal('site'),
    id: z.string().regex(/^[\w-]{1,64}$/),
    details: siteSchema,
  }),
  z.object({kind: z.literal('end')}),
]);
export type Entry = z.infer<typeof entrySchema>;

export const lineOf = (text: string) => new TextEncoder().encode(`${text}\n`);

export function encodeEntry(entry: Entry): Uint8Array {
  const json = JSON.stringify(entry);
  return lineOf(
    `${bytesToHex(sha256(new TextEncoder().encode(json)))} ${json}`,
  );
}

export function decodeEntry(line: Uint8Array): Entry {
  const text = new TextDecoder().decode(line);
  try {
    if (text.startsWith(bytesToHex(sha256(line.subarray(DIGEST_LENGTH + 1))))) {
      return entrySchema.parse(JSON.parse(text.slice(DIGEST_LENGTH)));
    }
  } catch (cause) {
    throw new BadFile(String(cause));
  }
  throw new BadFile('An entry does not match its checksum.');
}
