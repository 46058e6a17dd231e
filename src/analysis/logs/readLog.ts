import {strings} from 'strings';
import {fail, ok} from 'tools/result';
import type {Steps} from 'tools/steps';
import type {Result} from 'types';
import {readDelimited} from './delimited';
import {readJson} from './json';
import {lineRecords, listedRecords, parseRecord} from './jsonRecords';
import {MAX_LOG_BYTES, Unreadable} from './limits';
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
  bytes: Uint8Array,
  options: LogOptions,
): Steps<Log | undefined> {
  const decoded = decodeChunks(bytes);
  const first = decoded.next().value;
  if (!first || (first.progress === 1 && first.text.trim() === '')) {
    throw new Unreadable('notALog', strings.logs.empty);
  }
  yield 0;
  const chunks = (function* (): Generator<TextChunk> {
    yield first;
    yield* decoded;
  })();
  if (isJsonLines(first.text)) {
    return yield* readJson(lineRecords(chunks), options);
  }
  if (!JSON_START.test(first.text)) {
    return yield* readDelimited(chunks, options);
  }
  const log = yield* readJson(listedRecords(chunks), options);
  // JSON Lines with one line so far is a document with no list of times.
  const lone = {list: 0, envelope: '', records: [first.text], progress: 1};
  return log ?? (first.progress === 1 ? yield* readJson([lone], options) : log);
}

/** Reads a logger's file, whatever its shape. Run it with `runInSlices` or `runAtOnce`. */
export function* readLog(
  bytes: Uint8Array,
  options: LogOptions,
): Steps<Result<Log, LogFailure>> {
  if (bytes.length > MAX_LOG_BYTES) {
    return fail({reason: 'tooLarge', message: strings.logs.tooLarge});
  }
  try {
    const steps = readAnyShape(bytes, options);
    let step = steps.next();
    for (let progress = 0; !step.done; step = steps.next()) {
      progress = Math.max(progress, step.value * READING_SHARE);
      yield progress;
    }
    const log = step.value;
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
