/** Reads only the new end of a long file that has grown. */
import {concatBytes} from '@noble/hashes/utils.js';
import {readLog} from 'analysis/logs/readLog';
import type {LogOptions} from 'analysis/logs/types';
import type {Steps} from 'tools/steps';
import {LINE_FEED} from './fileBytes';
import {
  rowsOfLog,
  type ColumnRows,
  type LogRows,
  type StoredColumn,
} from './rows';

/** The reader gets this much of a file's start, and of its old end, to learn the layout from. */
const CONTEXT_BYTES = 32768;

/** Two short files: the start and the old end of a long one, and the same with its new lines. */
export function samplesOf(bytes: Uint8Array, oldLength: number) {
  const lineBefore = (at: number) => bytes.lastIndexOf(LINE_FEED, at - 1) + 1;
  const headEnd = lineBefore(CONTEXT_BYTES);
  const oldEnd = lineBefore(oldLength);
  const tailStart = lineBefore(oldEnd - CONTEXT_BYTES);
  return headEnd > 0 && oldEnd > 4 * CONTEXT_BYTES && tailStart > headEnd
    ? [oldEnd, bytes.length].map(end =>
        concatBytes(bytes.subarray(0, headEnd), bytes.subarray(tailStart, end)),
      )
    : undefined;
}

interface StoredFile {
  statesZone: boolean;
  columns: (Pick<ColumnRows, 'name' | 'kind' | 'unit'> & {last: number})[];
}

const lastReading = ({times, values}: ColumnRows) =>
  times.reduce(
    (last, time, row) =>
      time > last && !Number.isNaN(values[row]) ? time : last,
    0,
  );

/** The rows that the second sample adds, if both read as the stored file did. */
export function* addedRows(
  samples: Uint8Array[],
  stored: StoredFile,
  options: LogOptions,
): Steps<LogRows | undefined> {
  const read: LogRows[] = [];
  for (const sample of samples) {
    const log = yield* readLog(sample, options);
    if (!log.ok || log.value.columns.length !== stored.columns.length) {
      return undefined;
    }
    read.push(yield* rowsOfLog(log.value));
  }
  const [before, after] = read;
  const agrees = stored.columns.every(({name, kind, unit, last}, index) => {
    const [old, grown] = [before.columns[index], after.columns[index]];
    return (
      [old, grown].every(
        one => one.name === name && one.kind === kind && one.unit === unit,
      ) &&
      lastReading(old) === last &&
      old.times.every(
        (time, row) =>
          time === grown.times[row] &&
          Object.is(old.values[row], grown.values[row]),
      )
    );
  });
  return agrees && after.statesZone === stored.statesZone
    ? {
        ...after,
        skipped: after.skipped - before.skipped,
        columns: after.columns.map((column, index) => ({
          ...column,
          times: column.times.subarray(before.columns[index].times.length),
          values: column.values.subarray(before.columns[index].times.length),
        })),
      }
    : undefined;
}

/** A stored column as rows again, followed by new ones. Of rows that share a time the last stands, so conflicts come first. */
export function withAddedRows(
  {readings, blanks}: StoredColumn,
  added: ColumnRows,
): ColumnRows {
  const join = (...parts: ArrayLike<number>[]) => {
    const all = new Float64Array(
      parts.reduce((sum, part) => sum + part.length, 0),
    );
    parts.reduce((at, part) => {
      all.set(part, at);
      return at + part.length;
    }, 0);
    return all;
  };
  const {conflicts} = readings;
  return {
    ...added,
    times: join(
      blanks.times,
      conflicts.map(({time}) => time),
      readings.times,
      added.times,
    ),
    values: join(
      new Float64Array(blanks.times.length).fill(NaN),
      conflicts.map(({value}) => value),
      readings.values,
      added.values,
    ),
  };
}
