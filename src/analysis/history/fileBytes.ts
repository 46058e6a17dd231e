/** What a log file's bytes show before they are read as rows. */
import {inStretches} from 'analysis/seriesOrder';
import type {Steps} from 'tools/steps';

export const LINE_FEED = 10;
const RETURN = 13;
/** No text has this many zero bytes in a row, in any encoding. */
const ZERO_RUN = 16;
const SAMPLE_BYTES = 4096;

/** FNV-1a. Given the checksum of the bytes before these, it is that of both. */
export function* checksumOfBytes(
  bytes: Uint8Array,
  before = 0x811c9dc5 | 0,
): Steps<number> {
  let checksum = before;
  yield* inStretches(bytes.length, (from, to) => {
    let sum = checksum;
    for (let index = from; index < to; index++) {
      sum = Math.imul(sum ^ bytes[index], 0x01000193);
    }
    checksum = sum;
  });
  return checksum;
}

const isWorkbook = (bytes: Uint8Array) =>
  bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] === 3;

const sampleOf = (bytes: Uint8Array) =>
  String.fromCharCode(...bytes.subarray(0, SAMPLE_BYTES).filter(Boolean));

/** Where a text's first run of zero bytes begins, or -1. */
export function* findZeros(bytes: Uint8Array): Steps<number> {
  let found = -1;
  const stride = ZERO_RUN / 2;
  const count = isWorkbook(bytes) ? 0 : Math.ceil(bytes.length / stride);
  yield* inStretches(count, (from, to) => {
    for (let at = from * stride; at < to * stride && found < 0; at += stride) {
      let [start, end] = [at, at];
      while (bytes[end] === 0 && end - at < ZERO_RUN) {
        end++;
      }
      while (end > at && bytes[start - 1] === 0) {
        start--;
      }
      found = end - start >= ZERO_RUN ? start : -1;
    }
  });
  return found;
}

/** The text without a last line that has no line end. A closing bracket shows by itself that JSON is whole. */
export function wholeLines(bytes: Uint8Array): Uint8Array {
  const end = Math.max(bytes.lastIndexOf(LINE_FEED), bytes.lastIndexOf(RETURN));
  const rest = sampleOf(bytes.subarray(Math.max(end, bytes.length - 64)));
  if (end < 0 || isWorkbook(bytes) || /^\s*$|[\]}]\s*$/.test(rest)) {
    return bytes;
  }
  // In UTF-16 a zero byte may belong to the line end.
  return bytes.subarray(
    0,
    end + (end % 2 === 0 && bytes[end + 1] === 0 ? 2 : 1),
  );
}

export const isWebPage = (bytes: Uint8Array) =>
  /^\W*<(!doctype|html|head|body|h1|title)/i.test(sampleOf(bytes));

/** Tells a log that cannot be read from a note or a file of settings: most of its lines are mostly numbers. */
export function looksLikeReadings(bytes: Uint8Array): boolean {
  const text = sampleOf(bytes);
  const lines = text.split(/[\r\n]+|\},/).filter(line => line.trim());
  const rows = lines.filter(
    line =>
      (line.match(/\d+/g)?.length ?? 0) >= 2 &&
      !/[a-z]{3,} [a-z]{3,}/i.test(line),
  );
  // eslint-disable-next-line no-control-regex
  const isBinary = /[\x01-\x08\x0e-\x19]/.test(text);
  return isBinary || (rows.length >= 2 && rows.length >= lines.length / 2);
}
