/** Finds the records in a JSON document or in JSON Lines. */
import {wholeLines} from '../lines';
import type {TextChunk} from '../text';
import {envelopeFields, isNested, isObject, isTimestamp} from './fields';
import {parsed} from './parse';
import {streamedRecords, type Batch} from './stream';

/** `JSON.parse` cannot pause, and takes about 20 ms for each million characters. */
const MAX_PARSED_AT_ONCE = 1_500_000;
const RECORDS_PER_BATCH = 200;

export const REMARK = /^(?:#|\/\/|```)/;

/** A record to a line: each stands alone, so a torn one spoils no other. */
export function* lineRecords(
  chunks: Iterable<TextChunk>,
  toRecord: (line: string) => unknown,
): Generator<Batch> {
  for (const {text, progress} of wholeLines(chunks)) {
    const lines = text
      .split('\n')
      .map(line => line.trim())
      .map(line => (line.endsWith(',') ? line.slice(0, -1) : line))
      .filter(line => line !== '' && !REMARK.test(line));
    yield* inBatches({list: ''}, lines, toRecord, () => progress);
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
