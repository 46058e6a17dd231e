import {strings} from 'strings';
import {fail, ok} from 'tools/result';
import {asPart, type Steps} from 'tools/steps';
import type {Result} from 'types';
import {readDelimited} from './delimited';
import {hasNamedValues, namedValuesReader} from './json/namedValues';
import {parseRecord} from './json/parse';
import {readJson} from './json/readJson';
import {documentRecords, lineRecords, REMARK} from './json/records';
import {MAX_LOG_BYTES, Unreadable} from './limits';
import {mendLineEnds} from './lines';
import {decodeChunks, type TextChunk} from './text';
import type {Log, LogFailure, LogOptions} from './types';
import {readWorkbook} from './workbook/readWorkbook';

export {MAX_LOG_BYTES};

const JSON_START = /^\s*(?:\{\s*["}]|\[\s*(?:[{[\]]|$))/;
/** Files that their first bytes give away, and what to say of each. */
const OTHER_FORMATS = [
  ['%PDF-', strings.logs.pdf],
  ['\xd0\xcf\x11\xe0', strings.logs.oldWorkbook],
  ['{\\rtf', strings.logs.markup],
  ['\x1f\x8b', strings.logs.archive],
];
const ZIP_START = 'PK\x03\x04';
/** The share of the progress that reading the text takes; the rest is for the last passes. */
const READING_SHARE = 0.99;

/** Whole records at the start of two lines, with no list opened around them. */
function isJsonLines(head: string): boolean {
  const lines = head.trimStart().split('\n', 6);
  const whole = lines.filter(
    line => /^[{[]/.test(line) && parseRecord(line.replace(/,\s*$/, '')),
  );
  return (
    whole.length >= (lines[0] === whole[0] ? 2 : 1) &&
    (lines[0] === whole[0] || !/^\s*\[|\[\s*(?:\{.*)?$|\{\s*$/.test(lines[0]))
  );
}

function* readText(bytes: Uint8Array, options: LogOptions): Steps<Log> {
  const decoded = decodeChunks(bytes);
  const first = decoded.next().value;
  if (!first || (first.progress === 1 && first.text.trim() === '')) {
    throw new Unreadable('notALog', strings.logs.empty);
  }
  const {progress} = first;
  yield 0;
  const lines = mendLineEnds(first.text).split('\n');
  const start = lines.findIndex(
    line => line.trim() !== '' && !REMARK.test(line),
  );
  const body = lines.slice(Math.max(start, 0)).join('\n');
  function* chunksFrom(opening: string): Generator<TextChunk> {
    yield {text: opening, progress};
    yield* decoded;
  }
  const records = isJsonLines(body)
    ? lineRecords(chunksFrom(body), parseRecord)
    : JSON_START.test(body)
      ? documentRecords(chunksFrom(body))
      : hasNamedValues(lines) &&
        lineRecords(chunksFrom(body), namedValuesReader());
  return yield* records
    ? readJson(records, options)
    : readDelimited(chunksFrom(first.text), options);
}

function readAnyFormat(bytes: Uint8Array, options: LogOptions): Steps<Log> {
  if (bytes.length > MAX_LOG_BYTES) {
    throw new Unreadable('tooLarge', strings.logs.tooLarge);
  }
  const start = String.fromCharCode(...bytes.subarray(0, 8));
  const other = OTHER_FORMATS.find(([mark]) => start.startsWith(mark));
  if (other) {
    throw new Unreadable('notALog', other[1]);
  }
  return (start.startsWith(ZIP_START) ? readWorkbook : readText)(
    bytes,
    options,
  );
}

/** Reads a logger's file, whatever its shape. Run it with `runInSlices` or `runAtOnce`. */
export function* readLog(
  bytes: Uint8Array,
  options: LogOptions,
): Steps<Result<Log, LogFailure>> {
  try {
    const log = yield* asPart(readAnyFormat(bytes, options), 0, READING_SHARE);
    if (log.times.length === 0) {
      return fail({reason: 'notALog', message: strings.logs.noTimes});
    }
    return log.columns.length > 0
      ? ok(log)
      : fail({reason: 'notALog', message: strings.logs.noReadings});
  } catch (error) {
    if (error instanceof Unreadable) {
      const {reason, message, orders} = error;
      return fail({reason, message, ...(orders && {orders})});
    }
    throw error;
  }
}
