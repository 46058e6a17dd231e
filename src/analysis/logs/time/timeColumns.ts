import {countClockParts, hasBareClock} from './clockParts';
import {parseOffset} from './clocks';
import {fromSerialDays} from './dates';
import {namesBookkeeping, namesTime, opensTable, wordsOf} from '../headings';
import {textAt, type Row} from '../rows';
import {parseTimestamp} from './timestamps';

/** Where a row's time is written. */
export interface TimeSource {
  columns: number[];
  /** Makes one timestamp of a row, unless its cell is one as it stands. */
  compose?: (row: Row) => string;
}

const ROWS_SAMPLED = 16;
const BARE_CLOCK = /^(?:\d{1,6}|\d+[.,h]\d+)$/;
const PARTS = [
  /^#?(?:year|yy|yyyy|yr|jahr)$/,
  /^(?:month|mon?|monat|mm)$/,
  /^(?:day|dd|tag)$/,
  /^(?:hours?|hh|hr|stunde)$/,
  /^(?:minutes?|min|mm)$/,
  /^(?:seconds?|sec|ss)$/,
];

/** By its looks alone: rows whose clock cannot be read must not all land on midnight. */
const isClock = (cell: string) =>
  /^\D{0,4}\d\d?(?::\d|[.-][0-5]\d[.-][0-5]\d$)/.test(cell);

const mostly = (cells: string[], test: (cell: string) => unknown) =>
  cells.filter(test).length * 2 >= Math.max(cells.length, 1);

const cellsOf = (rows: Row[], column: number) =>
  rows.map(row => textAt(row, column));

/** Year, month, day and so on, each under its own header. */
export function timeInParts(names: string[]): TimeSource | undefined {
  const words = names.map(wordsOf);
  // The first `mm` is the month, and one right after the hour is the minute.
  const places: number[] = [];
  for (const part of PARTS) {
    const isFree = (at: number) =>
      words[at] !== 'mm' || places.length === 1 || at === places[3] + 1;
    places.push(words.findIndex((word, at) => part.test(word) && isFree(at)));
  }
  if (places.slice(0, 3).includes(-1)) {
    return undefined;
  }
  const clock = words.indexOf('time');
  return {
    columns: [...places, clock].filter(place => place >= 0),
    compose(row) {
      const [year, month, day, ...rest] = places.map(place =>
        place < 0 ? '00' : (row[place] ?? '').trim().padStart(2, '0'),
      );
      return `${year}-${month}-${day} ${clock < 0 ? rest.join(':') : row[clock]}`;
    },
  };
}

/** A spreadsheet's count of days. Only a header that says "date" tells it from a reading. */
export const isSerialDate = (cell = '', name = '') =>
  /^[3-6]\d{4}(?:[.,]\d+)?\s*$/.test(cell) &&
  (/date|datum/i.test(name) ||
    (/[.,]\d{4}/.test(cell) && /^time(?:stamp)?$/i.test(name.trim())));

function serialSource(column: number, clock?: number): TimeSource {
  return {
    columns: clock === undefined ? [column] : [column, clock],
    compose(row) {
      const cell = row[column];
      if (!isSerialDate(cell, 'date')) {
        return '';
      }
      const days = Number(cell.replace(',', '.'));
      const iso = new Date(fromSerialDays(days)).toISOString();
      return clock === undefined
        ? iso.slice(0, 19)
        : iso.slice(0, 11) + row[clock];
    },
  };
}

/**
 * The column of clocks that belongs to a column of dates: the nearest, looking
 * right first. Figures such as `0930` count only under a header such as `Time`.
 */
function clockColumn(
  rows: Row[],
  names: string[],
  date: number,
  width: number,
) {
  const nearest = Array.from({length: width}, (_, column) => column)
    .sort((a, b) => Math.abs(a - date - 0.1) - Math.abs(b - date - 0.1))
    .slice(1, 9);
  return (
    nearest.find(column => mostly(cellsOf(rows, column), isClock)) ??
    nearest.find(
      column =>
        opensTable(names[column] ?? '') &&
        mostly(cellsOf(rows, column), cell => BARE_CLOCK.test(cell)),
    )
  );
}

function withClock(rows: Row[], date: number, clock: number): TimeSource {
  const half = mostly(cellsOf(rows, clock + 1), cell => /^[ap]m$/i.test(cell));
  const midnights = cellsOf(rows, date).some(cell => cell.includes(':'));
  const clocks = cellsOf(rows, clock);
  const longest = Math.max(...clocks.map(cell => cell.length));
  // A spreadsheet drops the zeros before `0930`.
  const figures = mostly(clocks, cell => /^\d+$/.test(cell))
    ? Math.max(4, longest + (longest % 2))
    : 0;
  return {
    columns: half ? [date, clock, clock + 1] : [date, clock],
    compose(row) {
      const day = row[date] ?? '';
      const cell = row[clock] ?? '';
      const time = figures && cell ? cell.trim().padStart(figures, '0') : cell;
      // Without its clock a row has no time; it must not land on midnight.
      return time.length < 4
        ? ''
        : (midnights ? day.replace(/[ T]\d\d?:.*/, '') : day) +
            ' ' +
            (half ? time + row[clock + 1] : time);
    },
  };
}

/** How many of the columns after a date have `Hour`, `Minute` and `Second` over them. */
function countNamedParts(names: string[], date: number): number {
  let parts = 0;
  while (PARTS[3 + parts]?.test(wordsOf(names[date + 1 + parts] ?? ''))) {
    parts++;
  }
  return parts;
}

/** A date with its hour, and perhaps its minute and second, in columns beside it. */
function withHour(rows: Row[], names: string[], date: number) {
  // With a row a day, a column of hours is a reading.
  if (new Set(cellsOf(rows, date)).size === rows.length) {
    return undefined;
  }
  const named = mostly(cellsOf(rows, date + 1), cell => /^\d\d?$/.test(cell))
    ? countNamedParts(names, date)
    : 0;
  const countFrom = (first: number) =>
    countClockParts(rows, names, date, first);
  const next = Math.max(named, countFrom(date + 1));
  // Anywhere but right after the date, it takes an hour and a minute to show a clock.
  const first =
    next > 0
      ? date + 1
      : [date + 2, date - 2, date - 3].find(at => countFrom(at) > 1);
  if (first === undefined) {
    return hasBareClock(rows, names, date)
      ? withClock(rows, date, date + 1)
      : undefined;
  }
  const parts = [first, first + 1, first + 2].slice(
    0,
    next || countFrom(first),
  );
  const figures = (row: Row) =>
    [0, 1, 2].map(part =>
      part < parts.length ? row[parts[part]]?.trim() : '0',
    );
  return {
    columns: [date, ...parts],
    compose: (row: Row) => `${row[date]} ${figures(row).join(':')}`,
  };
}

/** `rows` are a few of those in `sample`. */
function rate(
  rows: Row[],
  sample: Row[],
  names: string[],
  column: number,
  width: number,
) {
  const name = names[column] ?? '';
  const cells = cellsOf(rows, column);
  const stamps = cells.flatMap(cell => parseTimestamp(cell) ?? []);
  const named = namesTime(name);
  if (stamps.length === 0) {
    return cells.some(cell => isSerialDate(cell, name))
      ? {
          source: serialSource(column, clockColumn(rows, names, column, width)),
          score: 0,
        }
      : undefined;
  }
  const inFigures = cells.every(cell => /^[\s\d]*(?:[.,]\d+)?\s*$/.test(cell));
  const clocks = stamps.some(stamp => stamp.time !== 0);
  const clock = clocks ? undefined : clockColumn(rows, names, column, width);
  const source: TimeSource =
    clock === undefined
      ? (!clocks && withHour(sample, names, column)) || {columns: [column]}
      : withClock(rows, column, clock);
  const varies =
    new Set(rows.map(row => source.compose?.(row) ?? row[column])).size > 1;
  // A serial number or a meter's total can pass for an epoch.
  if (
    inFigures &&
    !named &&
    (name ? namesBookkeeping(name) || !varies : !varies && rows.length > 1)
  ) {
    return undefined;
  }
  const score =
    (stamps.length * 2 >= rows.length ? 32 : 0) +
    (varies ? 16 : 0) +
    (clocks || clock !== undefined ? 8 : 0) +
    (inFigures && !named ? 0 : 4) +
    (stamps[0].statesOffset || /utc|gmt/i.test(name) ? 2 : 0);
  return {source, score};
}

/** Some files give each row's offset a column of its own. */
function withOffsetColumn(
  source: TimeSource,
  rows: Row[],
  names: string[],
): TimeSource {
  const {columns, compose = row => row[columns[0]]} = source;
  const column = names.findIndex(
    (name, place) =>
      /^(?:(?:utc|tz|gmt) offset|time ?zone|tz)$/.test(wordsOf(name)) &&
      mostly(cellsOf(rows, place), cell => parseOffset(cell) !== undefined),
  );
  const stamp = parseTimestamp(compose(rows[0] ?? []) ?? '');
  return column < 0 || stamp?.form !== 'dateAndClock' || stamp.statesOffset
    ? source
    : {
        columns: [...columns, column],
        compose: row => `${compose(row)} ${row[column]}`,
      };
}

/**
 * Finds the time among sample rows. Of several, it takes one that changes
 * from row to row, has a clock and states its offset.
 */
export function findTimeSource(
  sample: Row[],
  names: string[],
): TimeSource | undefined {
  const every = Math.ceil(sample.length / ROWS_SAMPLED);
  const rows = sample.filter((_, index) => index % every === 0);
  const width = Math.max(0, ...rows.map(row => row.length));
  let best: ReturnType<typeof rate>;
  for (let column = 0; column < width; column++) {
    const rated = rate(rows, sample, names, column, width);
    best = rated && rated.score > (best?.score ?? -1) ? rated : best;
  }
  const source = best?.source ?? timeInParts(names);
  return source && withOffsetColumn(source, rows, names);
}
