/** Reads a text file a page at a time from either end, so that a page costs the same anywhere in it. */
import {getBOMEncoding} from '@exodus/bytes/encoding-lite.js';
import {decodeText} from 'analysis/logs/text';
import type {Disk} from 'platform/contracts';

/** Several screens of rows. */
export const PAGE_BYTES = 16 * 1024;
/** A row that is longer shows in pieces. */
const LONGEST_ROW = 64 * 1024;
/** How far a page's edge may move to fall between two characters. */
const SLACK = 64;

export type Edge = 'start' | 'end';

/** What matters in finding the end of a row: quotes, and the marks that end one outside them. */
const MARKS = {
  csv: /["\n]|\r(?=[^\n])/g,
  json: /\\.|[",\n]/g,
  txt: /\n|\r(?=[^\n])/g,
};
export type TextType = keyof typeof MARKS;

export interface Source {
  disk: Pick<Disk, 'read'>;
  path: string;
  type: TextType;
  sizeBytes: number;
  /** The file's first page. */
  head: Uint8Array;
  /** Pages lead away from this edge. */
  from: Edge;
}

export interface Cursor {
  /** The byte that reading has reached. */
  at: number;
  /** The part of a row that the next page completes. */
  carry: string;
}

export const isFinished = ({from, sizeBytes}: Source, {at}: Cursor) =>
  at === (from === 'start' ? sizeBytes : 0);

/** An even place near `near` that splits no character of UTF-8 or UTF-16. */
function betweenCharacters(bytes: Uint8Array, near: number): number {
  const isLowSurrogate = (byte: number) => byte >= 0xdc && byte <= 0xdf;
  for (let at = near; at < near + SLACK - 2; at += 2) {
    const goesOn = bytes[at] >= 0x80 && bytes[at] < 0xc0;
    if (!goesOn && !bytes.subarray(at, at + 2).some(isLowSurrogate)) {
      return at;
    }
  }
  return near;
}

async function bytesAfter({disk, path, sizeBytes, head}: Source, at: number) {
  const left = sizeBytes - at;
  const read = at === 0 ? head : await disk.read(path, at, PAGE_BYTES + SLACK);
  const length =
    left <= PAGE_BYTES + SLACK ? left : betweenCharacters(read, PAGE_BYTES);
  return {bytes: read.subarray(0, length), start: at, at: at + length};
}

/** The last of them takes in the whole first page, with any header. */
async function bytesBefore({disk, path}: Source, end: number) {
  const near = end < 2 * PAGE_BYTES + SLACK ? 0 : end - PAGE_BYTES - (end % 2);
  const read = await disk.read(path, near, end - near);
  const skipped = near === 0 ? 0 : betweenCharacters(read, 0);
  const start = near + skipped;
  return {bytes: read.subarray(skipped), start, at: start};
}

/** Each page gets the file's byte-order mark, which names its encoding. */
function withMark({head}: Source, bytes: Uint8Array): Uint8Array {
  const encoding = getBOMEncoding(head);
  const mark = head.subarray(0, encoding === 'utf-8' ? 3 : encoding ? 2 : 0);
  const marked = new Uint8Array(mark.length + bytes.length);
  marked.set(mark);
  marked.set(bytes, mark.length);
  return marked;
}

/** Where whole rows end or, reading backwards, begin. After a stray quote, any row's end will do. */
function cutOf(text: string, {type, from}: Source): number {
  const byQuotes: number[][] = [[], []];
  const marks = new RegExp(MARKS[type]);
  let quotes = 0;
  for (let mark; (mark = marks.exec(text));) {
    if (mark[0] === '"') {
      quotes++;
    } else if (mark[0].length === 1) {
      byQuotes[quotes % 2].push(marks.lastIndex);
    }
  }
  const [even, odd] = byQuotes;
  const [outside, inside] =
    from === 'start'
      ? [even.at(-1) ?? 0, odd.at(-1) ?? 0]
      : (quotes % 2 ? [odd, even] : [even, odd]).map(
          ([first = text.length]) => first,
        );
  const edge = from === 'start' ? text.length : 0;
  return (
    [outside, inside].find(cut => Math.abs(cut - edge) <= LONGEST_ROW) ?? edge
  );
}

/** The next whole rows, as text. Rejects if the file cannot be read. */
export async function readPage(source: Source, cursor: Cursor) {
  const forwards = source.from === 'start';
  const read = forwards ? bytesAfter : bytesBefore;
  const {bytes, start, at} = await read(source, cursor.at);
  const fresh = decodeText(start === 0 ? bytes : withMark(source, bytes));
  const text = forwards ? cursor.carry + fresh : fresh + cursor.carry;
  if (isFinished(source, {...cursor, at})) {
    return {text, cursor: {at, carry: ''}};
  }
  const cut = cutOf(text, source);
  const [before, after] = [text.slice(0, cut), text.slice(cut)];
  return forwards
    ? {text: before, cursor: {at, carry: after}}
    : {text: after, cursor: {at, carry: before}};
}

export const readHead = (disk: Source['disk'], path: string) =>
  disk.read(path, 0, PAGE_BYTES + SLACK);
