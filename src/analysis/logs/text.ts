import {getBOMEncoding, TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {detect} from 'jschardet';

const CHUNK_BYTES = 16 * 1024;
const SAMPLE_BYTES = 8 * 1024;
/** With ASCII among them, a plain file is told at once, without scoring the others. */
const ENCODINGS = ['ascii', 'UTF-8', 'windows-1252', 'UTF-16LE', 'UTF-16BE'];

export interface TextChunk {
  text: string;
  /** The share of the file that has been decoded, from 0 to 1. */
  progress: number;
}

/** The zeros that a power cut leaves on a card would pass for UTF-16, which has no more than three in a row. */
function withoutZeroRuns(bytes: Uint8Array): Uint8Array {
  const sample = new Uint8Array(bytes);
  for (
    let from = sample.indexOf(0), to;
    from >= 0;
    from = sample.indexOf(0, to)
  ) {
    for (to = from; sample[to] === 0; to++) {}
    if (to - from > 3) {
      sample.fill(0x20, from, to);
    }
  }
  return sample;
}

function encodingOf(bytes: Uint8Array): string {
  const encoding =
    getBOMEncoding(bytes) ??
    detect(withoutZeroRuns(bytes.subarray(0, SAMPLE_BYTES)), {
      detectEncodings: ENCODINGS,
    }).encoding;
  // The detector writes `utf-16-le` where the decoder wants `utf-16le`.
  return encoding === null || encoding === 'ascii'
    ? 'utf-8'
    : encoding.replace('16-', '16');
}

/** A file's text, piece by piece. With `partial`, a character cut off at the end is left out. */
export function* decodeChunks(
  bytes: Uint8Array,
  {partial = false} = {},
): Generator<TextChunk, void, void> {
  const decoder = new TextDecoder(encodingOf(bytes));
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    const end = Math.min(start + CHUNK_BYTES, bytes.length);
    const stream = partial || end < bytes.length;
    yield {
      text: decoder.decode(bytes.subarray(start, end), {stream}),
      progress: end / bytes.length,
    };
  }
}

/** The whole text of a small file, or of the first part of a big one. */
export const decodeText = (bytes: Uint8Array, options?: {partial?: boolean}) =>
  Array.from(decodeChunks(bytes, options), chunk => chunk.text).join('');
