import {strings} from 'strings';
import {fail, ok} from 'tools/result';
import {asPart, type Steps} from 'tools/steps';
import type {Result} from 'types';
import {readDelimited} from './delimited';
import {readJson} from './json';
import {lineRecords, listedRecords, parseRecord, REMARK} from './jsonRecords';
import {MAX_LOG_BYTES, Unreadable} from './limits';
import {mendLineEnds} from './lines';
import {decodeChunks, type TextChunk} from './text';
import type {Log, LogFailure, LogOptions} from './types';

export {MAX_LOG_BYTES};

const JSON_START = /^\s*(?:\{\s*["}]|\[\s*(?:[{[\]]|$))/;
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

function* readAnyShape(
  text: Iterable<TextChunk>,
  options: LogOptions,
): Steps<Log | undefined> {
  const decoded = (function* () {
    yield* text;
  })();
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
  if (isJsonLines(body)) {
    return yield* readJson(lineRecords(chunksFrom(body)), options);
  }
  if (!JSON_START.test(body)) {
    return yield* readDelimited(chunksFrom(first.text), options);
  }
  const log = yield* readJson(listedRecords(chunksFrom(body)), options);
  // JSON Lines with one line so far is a document with no list of times.
  const lone = {list: 0, envelope: '', records: [body], progress};
  const isRecord = progress === 1 && !/\[\s*["\d]/.test(body);
  return log ?? (isRecord ? yield* readJson([lone], options) : log);
}

/** Reads a log that is already text. */
export function* readText(
  text: Iterable<TextChunk>,
  options: LogOptions,
): Steps<Result<Log, LogFailure>> {
  try {
    const log = yield* asPart(readAnyShape(text, options), 0, READING_SHARE);
    if (!log?.times.length) {
      return fail({reason: 'notALog', message: strings.logs.noTimes});
    }
    return log.columns.length > 0
      ? ok(log)
      : fail({reason: 'notALog', message: strings.logs.noReadings});
  } catch (error) {
    if (error instanceof Unreadable) {
      return fail({reason: error.reason, message: error.message});
    }
    throw error;
  }
}

/** Reads a logger's file, whatever its shape. Run it with `runInSlices` or `runAtOnce`. */
export function* readLog(
  bytes: Uint8Array,
  options: LogOptions,
): Steps<Result<Log, LogFailure>> {
  return bytes.length > MAX_LOG_BYTES
    ? fail({reason: 'tooLarge', message: strings.logs.tooLarge})
    : yield* readText(decodeChunks(bytes), options);
}
