import {strings} from 'strings';
import {MAX_JSON_DEPTH, MAX_LINE_LENGTH, Unreadable} from './limits';
import {wholeLines} from './lines';
import type {TextChunk} from './text';

/** Some records of one list, still as text. */
export interface Batch {
  /** Tells the lists of one file apart. */
  list: number;
  records: string[];
  /** The JSON before the list, closed so that it parses. Its last key is the list's name. */
  envelope: string;
  progress: number;
}

const [QUOTE, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] =
  Array.from('"\\[]{}', mark => mark.charCodeAt(0));

/** Names and units around a list count only within these lengths. */
const MAX_PLAIN_LIST = 4096;
const MAX_ENVELOPE = 8192;

/** An object with nothing nested or escaped in it, as most records are. */
const FLAT_RECORD = /\{[^"{}[\]]*(?:"[^"\\]*"[^"{}[\]]*)*\}/y;

/** The end of the flat record that opens at `at`, or -1. The engine finds it far faster than a loop. */
function endOfFlatRecord(text: string, at: number): number {
  FLAT_RECORD.lastIndex = at;
  return FLAT_RECORD.test(text) ? FLAT_RECORD.lastIndex - 1 : -1;
}

/** The end of the string that opens at `at`, or -1 if it goes on. */
function endOfString(text: string, at: number): number {
  for (
    let end = text.indexOf('"', at + 1);
    end >= 0;
    end = text.indexOf('"', end + 1)
  ) {
    let before = end - 1;
    while (text.charCodeAt(before) === BACKSLASH) {
      before--;
    }
    if ((end - before) % 2 === 1) {
      return end;
    }
  }
  return -1;
}

/** Follows the brackets of a JSON text to cut its outermost lists into records. */
class ListScanner {
  /** The text outside the records. */
  outside = '';
  /** Text not yet handed on, and how far into it the scan has come. */
  text = '';
  private at = 0;
  private depth = 0;
  /** The depth of the open list's own brackets; 0 while none is open. */
  private listDepth = 0;
  private list = 0;
  /** Whether the open list has held only plain values, such as the columns' names. */
  private plain = false;
  private envelope = '';

  get inRecord(): boolean {
    return this.listDepth > 0 && this.depth > this.listDepth;
  }

  scan({text: more, progress}: TextChunk): Batch[] {
    const text = this.text + more;
    const batchOf = (): Batch => ({
      list: this.list,
      envelope: this.envelope,
      records: [],
      progress,
    });
    let batch = batchOf();
    const batches = [batch];
    let {at, depth, listDepth} = this;
    let from = 0;
    for (const {length} = text; at < length; at++) {
      const code = text.charCodeAt(at);
      if (code === QUOTE) {
        const end = endOfString(text, at);
        if (end < 0) {
          break;
        }
        at = end;
      } else if (code === OPEN_OBJECT || code === OPEN_LIST) {
        if (++depth > MAX_JSON_DEPTH) {
          throw new Unreadable(
            'notALog',
            strings.logs.nestedTooDeep(MAX_JSON_DEPTH),
          );
        }
        if (listDepth === 0 && code === OPEN_LIST) {
          listDepth = depth;
          this.outside += text.slice(from, at + 1);
          this.envelope =
            this.outside.length > MAX_ENVELOPE
              ? ''
              : `${this.outside}]${'}'.repeat(depth - 1)}`;
          this.list++;
          this.plain = true;
          batches.push((batch = batchOf()));
          from = at + 1;
        } else if (listDepth > 0 && depth === listDepth + 1) {
          this.plain = false;
          from = at;
          at = Math.max(at, endOfFlatRecord(text, at) - 1);
        }
      } else if ((code === CLOSE_OBJECT || code === CLOSE_LIST) && depth > 0) {
        if (depth === listDepth) {
          listDepth = 0;
          from = this.plain && at - from <= MAX_PLAIN_LIST ? from : at;
        } else if (listDepth > 0 && depth === listDepth + 1) {
          batch.records.push(text.slice(from, at + 1));
          from = at + 1;
        }
        depth--;
      }
    }
    Object.assign(this, {depth, listDepth});
    this.plain &&= at - from <= MAX_PLAIN_LIST;
    from = listDepth > 0 && !this.inRecord && !this.plain ? at : from;
    this.text = text.slice(from);
    this.at = at - from;
    if (this.text.length + this.outside.length > MAX_LINE_LENGTH) {
      throw new Unreadable('notALog', strings.logs.lineTooLong);
    }
    return batches;
  }
}

/** The records of a JSON document's lists. A logger may never have closed the last one. */
export function* listedRecords(
  chunks: Iterable<TextChunk>,
): Generator<Batch, void, void> {
  const scanner = new ListScanner();
  let last: Batch | undefined;
  for (const chunk of chunks) {
    for (last of scanner.scan(chunk)) {
      yield last;
    }
  }
  if (last && scanner.inRecord) {
    yield {...last, records: [scanner.text]};
  }
}

export const REMARK = /^(?:#|\/\/|```)/;

/** JSON Lines: each line stands alone, so a torn one spoils no other. */
export function* lineRecords(
  chunks: Iterable<TextChunk>,
): Generator<Batch, void, void> {
  for (const {text, progress} of wholeLines(chunks)) {
    const records = text
      .split('\n')
      .map(line => line.trim())
      .map(line => (line.endsWith(',') ? line.slice(0, -1) : line))
      .filter(line => line !== '' && !REMARK.test(line));
    yield {list: 0, envelope: '', records, progress};
  }
}

/** Firmware prints a failed reading as a bare `nan`, and a comma after the last field. */
const mended = (text: string) =>
  text
    .replace(
      /([:,[]\s*)[+-]?(?:nan|inf(?:inity)?|ovf)(?=\s*[,}\]])/gi,
      '$1null',
    )
    .replace(/,(?=\s*[}\]])/g, '');

function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function parseRecord(text: string): unknown {
  const record = parsed(text);
  const better = record === undefined ? mended(text) : text;
  return better === text ? record : parsed(better);
}
