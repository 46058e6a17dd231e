/** Finds the records in a JSON document or in JSON Lines. */
import {JSONParser, TokenType} from '@streamparser/json';
import {strings} from 'strings';
import {MAX_LINE_LENGTH, Unreadable} from '../limits';
import {wholeLines} from '../lines';
import type {TextChunk} from '../text';
import {
  checkDepth,
  envelopeFields,
  isNested,
  isObject,
  isTimestamp,
} from './fields';

/** Some records of one list. */
export interface Batch {
  /** The keys that lead to the list, joined by dots. */
  list: string;
  /** A record that could not be parsed is `undefined`. */
  records: unknown[];
  /** The document, as far as it has been read. */
  root?: unknown;
  progress: number;
}

/** `JSON.parse` is some thirty times quicker than the stream, but cannot pause. */
const MAX_PARSED_AT_ONCE = 2_000_000;
const RECORDS_PER_BATCH = 200;

export const REMARK = /^(?:#|\/\/|```)/;

/** Firmware prints a failed reading as a bare `nan`, and a comma after the last field. */
const mended = (text: string) =>
  text
    .replace(
      /([:,[]\s*)[+-]?(?:nan|inf(?:inity)?|ovf)(?=\s*(?:[,}\]]|$))/gi,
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

/** JSON Lines: each line stands alone, so a torn one spoils no other. */
export function* lineRecords(chunks: Iterable<TextChunk>): Generator<Batch> {
  for (const {text, progress} of wholeLines(chunks)) {
    const lines = text
      .split('\n')
      .map(line => line.trim())
      .map(line => (line.endsWith(',') ? line.slice(0, -1) : line))
      .filter(line => line !== '' && !REMARK.test(line));
    yield* inBatches({list: ''}, lines, parseRecord, () => progress);
    yield {list: '', records: [], progress};
  }
}

function* inBatches<Item>(
  about: Pick<Batch, 'list' | 'root'>,
  items: Item[],
  toRecord: (item: Item, index: number) => unknown,
  progressAt = (index: number) => index / items.length,
): Generator<Batch> {
  for (let from = 0; from < items.length; from += RECORDS_PER_BATCH) {
    const records = items
      .slice(from, from + RECORDS_PER_BATCH)
      .map((item, at) => toRecord(item, from + at));
    yield {...about, records, progress: progressAt(from)};
  }
}

/**
 * The records of a parsed document: those of its lists; or a list of times
 * beside lists of values; or objects under a key each; or the document itself.
 */
function* recordsIn(root: unknown): Generator<Batch> {
  const lists = envelopeFields(root).filter(
    (field): field is [string, unknown[]] => Array.isArray(field[1]),
  );
  const nested = lists.filter(([, items]) => items.some(isNested));
  const times = lists.find(([, items]) => isTimestamp(items[0]))?.[1];
  for (const [list, items] of nested) {
    yield* inBatches({list, root}, items, item => item);
  }
  if (times) {
    const columns = lists.filter(([, {length}]) => length === times.length);
    yield* inBatches({list: '\ncolumns', root}, times, (_, row) =>
      Object.fromEntries(columns.map(([name, items]) => [name, items[row]])),
    );
  } else if (nested.length === 0 && isObject(root)) {
    const entries = Object.entries(root);
    yield* entries.every(([, value]) => isObject(value)) && entries.length > 1
      ? inBatches({list: ''}, entries, ([key, fields]) => ({
          ...(isTimestamp(key) ? {time: key} : {}),
          ...(fields as object),
        }))
      : [{list: '', records: [root], progress: 1}];
  }
}

/** Takes the records of a document's outermost lists as they are parsed. */
class RecordStream {
  /** Characters since the last record. */
  unfinished = 0;
  private batches: Batch[] = [];
  /** The keys that lead to the list last met, and the document around it. */
  private path?: string[];
  private root: unknown;
  private depth = 0;
  private parser = this.newParser();

  /** A piece starts where a record may, so reading can go on there after damage. */
  write(piece: string, mayRetry = true): void {
    const before = (this.unfinished += piece.length);
    try {
      this.parser.write(piece);
    } catch (error) {
      if (error instanceof Unreadable) {
        throw error;
      }
      // Damage between two lists would put one's records into the other.
      if (!this.path || /\][^]*\[/.test(piece)) {
        throw new Unreadable('notALog', strings.logs.damagedJson);
      }
      this.depth = 0;
      this.parser = this.newParser();
      const keys = this.path.map(key => `{${JSON.stringify(key)}:`);
      this.parser.write(`${keys.join('')}[`);
      const tookNothing = this.unfinished === before;
      if (mayRetry) {
        this.add(undefined);
      }
      if (mayRetry && tookNothing) {
        this.write(piece, false);
      }
    }
  }

  /** Hands over the records so far. At the end, one that is still open was cut off. */
  take(progress: number, isEnd = false): Batch[] {
    if (isEnd && this.path && this.depth > this.path.length + 1) {
      this.add(undefined);
    }
    return this.batches.splice(0).map(batch => ({...batch, progress}));
  }

  private add(record: unknown): void {
    const list = this.path?.join('.') ?? '';
    if (this.batches[this.batches.length - 1]?.list !== list) {
      this.batches.push({list, root: this.root, records: [], progress: 0});
    }
    this.batches[this.batches.length - 1].records.push(record);
    this.unfinished = 0;
  }

  private newParser(): JSONParser {
    const parser = new JSONParser({separator: '', keepStack: true});
    parser.onToken = ({token}) => {
      if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) {
        checkDepth(++this.depth);
      } else if (
        token === TokenType.RIGHT_BRACE ||
        token === TokenType.RIGHT_BRACKET
      ) {
        this.depth--;
      }
    };
    parser.onValue = ({value, parent, stack}) => {
      if (
        Array.isArray(parent) &&
        isNested(value) &&
        !stack.some(outer => Array.isArray(outer.value))
      ) {
        parent.pop();
        this.path = stack.slice(1).map(({key}) => String(key));
        this.root = stack[1]?.value;
        this.add(value);
      }
    };
    return parser;
  }
}

/** For a document that is large, damaged, or still being written. */
function* streamedRecords(chunks: Iterable<TextChunk>): Generator<Batch> {
  const stream = new RecordStream();
  const write = (text: string) =>
    mended(text)
      .split(/(?=\{)/)
      .forEach(piece => stream.write(piece));
  let rest = '';
  for (const {text, progress} of chunks) {
    // Cut before a comma, so that `mended` never meets half a word.
    const end = text.lastIndexOf(',');
    if (end >= 0) {
      write(rest + text.slice(0, end));
    }
    rest = end >= 0 ? text.slice(end) : rest + text;
    if (stream.unfinished + rest.length > MAX_LINE_LENGTH) {
      throw new Unreadable('notALog', strings.logs.lineTooLong);
    }
    yield* stream.take(progress);
    yield {list: '', records: [], progress};
  }
  write(rest);
  yield* stream.take(1, true);
}

/** The records of a JSON document. A logger may never have closed its list. */
export function* documentRecords(
  chunks: Generator<TextChunk>,
): Generator<Batch> {
  const head: TextChunk[] = [];
  let length = 0;
  while (length <= MAX_PARSED_AT_ONCE) {
    const next = chunks.next();
    if (next.done) {
      const root = parsed(head.map(({text}) => text).join(''));
      return yield* root === undefined
        ? streamedRecords(head)
        : recordsIn(root);
    }
    head.push(next.value);
    length += next.value.text.length;
    yield {list: '', records: [], progress: 0};
  }
  yield* streamedRecords(
    (function* () {
      yield* head;
      yield* chunks;
    })(),
  );
}
