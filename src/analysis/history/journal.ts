/** Append-only lines of JSON, each with a checksum. */
import {utf8fromStringLoose, utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {checksumOf} from 'tools/checksum';
import type {Steps} from 'tools/steps';
import type {ZodType} from 'zod';

const FORMAT = 1;
const CLOSE = ';';

/** Every line opens with its line break, so it stands clear of a torn one. */
export function* encodeLines(entries: unknown[]): Steps<Uint8Array> {
  let text = '';
  for (const [index, entry] of entries.entries()) {
    const json = JSON.stringify({format: FORMAT, entry});
    text += `\n${json}\t${checksumOf(json)}${CLOSE}`;
    yield index / entries.length;
  }
  return utf8fromStringLoose(text);
}

/** Lines that a kill cut short are skipped; any other bad line counts as damage. */
export function* decodeLines<Entry>(
  bytes: Uint8Array,
  schema: ZodType<Entry>,
): Steps<{entries: Entry[]; damaged: boolean}> {
  const entries: Entry[] = [];
  let damaged = bytes.length > 0 && bytes[0] !== 10;
  for (let start = 1, end = 0; start < bytes.length; start = end + 1) {
    end = bytes.indexOf(10, start);
    end = end < 0 ? bytes.length : end;
    const line = utf8toStringLoose(bytes.subarray(start, end));
    const [json, check = ''] = line.split('\t');
    if (check.length > 8 || /[0-9a-f]{8};$/.test(line.slice(-9))) {
      const stored = check === checksumOf(json) + CLOSE && JSON.parse(json);
      const entry = stored?.format === FORMAT && schema.safeParse(stored.entry);
      if (entry && entry.success) {
        entries.push(entry.data);
      } else {
        damaged = true;
      }
    }
    yield start / bytes.length;
  }
  return {entries, damaged};
}
