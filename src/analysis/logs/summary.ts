import type {Kind} from 'types';
import type {Log, LogColumn} from './types';

export interface ColumnSummary {
  name: string;
  kind: Kind;
  unit: string | null;
  count: number;
  /** Rows of this series that held no reading. */
  noReading: number;
  min: number | null;
  max: number | null;
  /** The plain mean, not weighted by time. */
  mean: number | null;
}

export interface LogSummary {
  rows: number;
  skipped: number;
  /** The earliest and latest time, in epoch milliseconds. */
  first: number;
  last: number;
  series: ColumnSummary[];
}

function extent(values: Float64Array) {
  let min = Infinity;
  let max = -Infinity;
  let sum = 0;
  let missing = 0;
  for (let row = 0, {length} = values; row < length; row++) {
    const value = values[row];
    // Most values pass the first test. NaN alone fails both.
    if (!(value >= min && value <= max)) {
      if (!(value < min || value > max)) {
        missing++;
        continue;
      }
      min = value < min ? value : min;
      max = value > max ? value : max;
    }
    sum += value;
  }
  return {min, max, sum, count: values.length - missing};
}

function summarizeColumn(column: LogColumn): ColumnSummary {
  const {name, kind, unit, values, ownRows} = column;
  const {min, max, sum, count} = extent(values);
  const figures = count
    ? {min, max, mean: Math.min(max, Math.max(min, sum / count))}
    : {min: null, max: null, mean: null};
  return {
    name,
    kind,
    unit,
    count,
    noReading: (ownRows ?? values).length - count,
    ...figures,
  };
}

export function summarizeLog({times, columns, skipped}: Log): LogSummary {
  let first = Infinity;
  let last = -Infinity;
  for (let row = 0, {length} = times; row < length; row++) {
    const time = times[row];
    if (time > last) {
      last = time;
    }
    if (time < first) {
      first = time;
    }
  }
  return {
    rows: times.length,
    skipped,
    first,
    last,
    series: columns.map(summarizeColumn),
  };
}
