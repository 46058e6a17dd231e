/** A log's rows by column, on their way to being stored. */
import type {Log, LogColumn} from 'analysis/logs/types';
import {seriesOfRows, type Series} from 'analysis/series';
import {inStretches, pickRows} from 'analysis/seriesOrder';
import type {Steps} from 'tools/steps';

/** One column's own rows, in file order, with NaN for "no reading". */
export interface ColumnRows extends Omit<LogColumn, 'ownRows'> {
  times: Float64Array;
}

export interface LogRows extends Pick<Log, 'skipped' | 'statesZone'> {
  columns: ColumnRows[];
}

/** A column as it is stored. Only the times of `blanks` mean anything. */
export interface StoredColumn {
  readings: Series;
  blanks: Series;
}

export function* rowsOfLog(log: Log): Steps<LogRows> {
  const columns: ColumnRows[] = [];
  for (const {ownRows, values, ...about} of log.columns) {
    columns.push({
      ...about,
      times: ownRows ? yield* pickRows(log.times, ownRows) : log.times,
      values: ownRows ? yield* pickRows(values, ownRows) : values,
    });
  }
  return {columns, skipped: log.skipped, statesZone: log.statesZone};
}

export function* splitRows({
  times,
  values,
}: ColumnRows): Steps<StoredColumn & {noReading: number}> {
  const blank: number[] = [];
  yield* inStretches(times.length, (from, to) => {
    for (let row = from; row < to; row++) {
      if (Number.isNaN(values[row])) {
        blank.push(times[row]);
      }
    }
  });
  return {
    readings: yield* seriesOfRows(times, values),
    blanks: yield* seriesOfRows(blank, new Float64Array(blank.length), 0),
    noReading: blank.length,
  };
}
