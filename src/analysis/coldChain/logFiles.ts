import {mergePieces} from 'analysis/history/merge';
import {STEP_READINGS} from 'analysis/history/pieces';
import {borrowIntervals} from 'analysis/history/shortFiles';
import {HOLD_INTERVALS, toSeries, type Series} from 'analysis/series';
import {converter} from 'analysis/units';
import {runAtOnce, type Steps} from 'tools/steps';
import type {Period} from 'types';

/** How many rows the spacing of the readings leaves room for. */
function* missedRows({times, intervals}: Series): Steps<number> {
  let missed = 0;
  for (let index = 1; index < times.length; index++) {
    const steps = (times[index] - times[index - 1]) / intervals[index - 1];
    missed += Math.max(0, Math.round(steps) - 1);
    if (index % STEP_READINGS === 0) {
      yield 1;
    }
  }
  return missed;
}

/** What is known of the rows of one column, in one file or several. */
export interface RowCounts {
  /** The times of the earliest and latest row, with a reading or without. */
  first: number;
  last: number;
  /** Rows with no reading, and rows with no valid time. */
  unreadable: number;
  skipped: number;
}

/**
 * The period that log files cover. Rows with no reading at either end are a
 * gap, bar the one missed row that is always allowed.
 */
export function* periodOfLog(series: Series, rows: RowCounts): Steps<Period> {
  const {times, intervals} = series;
  const final = times.length - 1;
  if (final < 0) {
    return {start: rows.first, end: rows.last + 1};
  }
  const edge = (index: number, row: number) =>
    Math.abs(times[index] - row) > (HOLD_INTERVALS - 1) * intervals[index]
      ? row
      : times[index];
  // Rows that fit nowhere between the others, as after a clock reset, are time unjudged.
  const unplaced =
    rows.skipped > 1
      ? rows.skipped -
        Math.max(0, (yield* missedRows(series)) - rows.unreadable)
      : 0;
  return {
    start: edge(0, rows.first),
    end:
      edge(final, rows.last) +
      intervals[final] * (1 + (unplaced > 1 ? unplaced : 0)),
  };
}

/** One file's column, in file order and with NaN for "no reading". */
export interface LogRows {
  times: Float64Array;
  values: Float64Array;
  /** One of temperature. */
  unit: string;
  /** How many more had no valid time. */
  skipped?: number;
}

/**
 * Files as one series in °C, joined as Sync joins them: the later file stands
 * where two disagree, and a short one takes the interval of those around it.
 */
export function joinLogs(files: LogRows[], interval?: number) {
  const counts: RowCounts = {
    first: Infinity,
    last: -Infinity,
    unreadable: 0,
    skipped: 0,
  };
  const parts = files.map(({times, values, unit, skipped = 0}, index) => {
    const convert = converter(unit, '°C');
    if (!convert) {
      throw new RangeError(`${unit} is no unit of temperature.`);
    }
    counts.skipped += skipped;
    for (let row = 0; row < times.length; row++) {
      counts.first = Math.min(counts.first, times[row]);
      counts.last = Math.max(counts.last, times[row]);
      counts.unreadable += Number(Number.isNaN(values[row]));
    }
    const piece = toSeries(
      times,
      unit === '°C' ? values : values.map(convert),
      interval,
    );
    const final = piece.times.length - 1;
    return {
      piece,
      id: String(index),
      group: '',
      rows: times.length,
      first: piece.times[0],
      last: piece.times[final],
      interval: piece.intervals[final],
    };
  });
  const filled = parts
    .filter(({piece}) => piece.times.length > 0)
    .sort((a, b) => a.last - b.last);
  const borrowed = borrowIntervals(filled);
  for (const {id, piece} of filled.filter(part => borrowed.has(part.id))) {
    piece.intervals.fill(borrowed.get(id) ?? 0);
  }
  const series =
    filled.length === 1
      ? filled[0].piece
      : runAtOnce(mergePieces(filled.map(({piece}) => piece)));
  const rows =
    counts.first <= counts.last ? counts : {...counts, first: 0, last: 0};
  return {
    series,
    period: runAtOnce(periodOfLog(series, rows)),
    unreadable: counts.unreadable,
  };
}
