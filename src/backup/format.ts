/** The entries of a backup, as docs/backup.md describes them. */
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import {MAX_LOG_BYTES} from 'analysis/logs/limits';
import {primaryAboutSchema} from 'monitoring/history/primaryFiles';
import {serialSchema} from 'protocol/replies';
import {tables} from 'store/parts';
import {z} from 'zod';
import {BadFile} from './gzipFile';

export const FORMAT = 1;
export const TITLE = 'Mondev backup ';
export const MAX_ENTRY_BYTES = 8_000_000;
const DIGEST_LENGTH = 64;

/** The tables whose rows belong to one device and go with it. */
export const deviceTables = tables.filter(({merge}) => merge);

const entrySchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('rows'),
    serial: serialSchema,
    rows: z.record(z.string(), z.unknown()),
  }),
  z.object({
    kind: z.literal('file'),
    serial: serialSchema,
    about: primaryAboutSchema,
    size: z.number().int().min(0).max(MAX_LOG_BYTES),
    sha256: z.string(),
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
  } catch {}
  throw new BadFile();
}
