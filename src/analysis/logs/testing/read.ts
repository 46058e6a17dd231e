import {runAtOnce} from 'tools/steps';
import {UTC} from 'tools/zone';
import {rowsOf} from '../columns';
import {readLog} from '../readLog';
import type {LogOptions} from '../types';

export const attempt = (
  file: string | Uint8Array,
  options: Partial<LogOptions> = {},
) =>
  runAtOnce(
    readLog(typeof file === 'string' ? Buffer.from(file) : file, {
      zone: UTC,
      ...options,
    }),
  );

/** A log in plain arrays, with times as `2026-03-04T10:00:00Z`. */
export function read(file: string | Uint8Array, options?: Partial<LogOptions>) {
  const result = attempt(file, options);
  if (!result.ok) {
    throw new Error(result.failure.message);
  }
  const log = result.value;
  return {
    ...log,
    times: Array.from(log.times, time =>
      new Date(time).toISOString().replace('.000', ''),
    ),
    names: log.columns.map(({name}) => name),
    kinds: log.columns.map(({kind, unit}) => `${kind} ${unit}`),
    values: log.columns.map(column => [...rowsOf(log, column).values]),
  };
}

export function failureOf(
  file: string | Uint8Array,
  options?: Partial<LogOptions>,
) {
  const result = attempt(file, options);
  return result.ok ? undefined : result.failure;
}

export const lines = (...rows: string[]) => `${rows.join('\n')}\n`;

/** The time of row `index` of a log with a row every ten minutes. */
export const stamp = (index: number) =>
  new Date(Date.UTC(2026, 2, 14, 0, index * 10))
    .toISOString()
    .replace('.000', '');

/** A table with these cells after each row's time. */
export const table = (
  header: string,
  rows: (string | number)[],
  delimiter = ',',
) =>
  lines(
    `time${delimiter}${header}`,
    ...rows.map((row, index) => stamp(index) + delimiter + row),
  );
