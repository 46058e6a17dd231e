import {knownUnit} from 'analysis/units';
import type {Steps} from 'tools/steps';
import {headerScore, isLabel} from './headerScore';
import {continuesName, namesTime, opensTable, wordsOf} from './headings';
import {MAX_COLUMNS} from './limits';
import {isNumber} from './numbers';
import {isBlank, SPACES, splitRows, textAt, type Row} from './rows';
import {parseTimestamp} from './time/timestamps';
import {isSerialDate, timeInParts} from './time/timeColumns';

/** Where the table lies among a file's first rows. */
export interface Layout {
  /** The row with the columns' names. */
  header?: number;
  unitsRow?: number;
  /** The first row below the header rows. */
  start: number;
  /** Some of the rows that have a time. */
  sample: Row[];
  hasNumbers: boolean;
}

/** Commas and spaces come last, because they also turn up in the numbers and dates of the others. */
const DELIMITERS = [';', '\t', '|', ',', '~', '^', SPACES];
const SAMPLE_ROWS = 48;
const HEADER_ROWS_TRIED = 12;
const CELLS_PER_STEP = 300;
/** The time is looked for among this many cells of a row, from each end. */
const TIME_REACH = 24;

/** The rows with a time, grouped by the first column that holds one; the largest group. */
function* timedRows(rows: Row[]): Steps<{column: number; places: number[]}> {
  const byColumn = new Map<number, number[]>();
  let best = {column: 0, places: [] as number[]};
  let names: Row = [];
  let partsColumn: number | undefined;
  let work = 0;
  for (let place = 0; place < rows.length; place++) {
    const row = rows[place];
    if (row.length < 2) {
      continue;
    }
    let column = row.findIndex(
      (cell, at) =>
        (at < TIME_REACH || at >= row.length - TIME_REACH) &&
        (parseTimestamp(cell) || isSerialDate(cell, names[at])),
    );
    if (
      partsColumn !== undefined &&
      /^\s*\d{4}\s*$/.test(row[partsColumn] ?? '')
    ) {
      column = partsColumn;
    }
    if (column >= 0) {
      const places = byColumn.get(column) ?? [];
      byColumn.set(column, places);
      if (places.push(place) > best.places.length) {
        best = {column, places};
      }
      if (places.length === SAMPLE_ROWS) {
        break;
      }
    } else if (
      row.length <= MAX_COLUMNS &&
      row.some(cell => /time|date|datum|year|jahr|yy/i.test(cell))
    ) {
      names = row;
      partsColumn = timeInParts(row)?.columns[0];
    }
    work += Math.min(row.length, 2 * TIME_REACH);
    if (work >= CELLS_PER_STEP) {
      work = 0;
      yield 0;
    }
  }
  return best;
}

function isUnitsRow(row: Row, time: number): boolean {
  const cells = row.map((_, column) => textAt(row, column));
  return (
    !/^\d/.test(cells[time] ?? '') &&
    !cells.some(isNumber) &&
    cells.some(
      cell =>
        continuesName(cell) || /^[([].+[)\]]$/.test(cell) || knownUnit(cell),
    )
  );
}

/** A header that was typed by hand may have another delimiter than its rows. */
function withOwnDelimiter(row: Row): Row {
  const cells = row.length === 1 ? row[0].split(/[,;\t|]/, MAX_COLUMNS) : row;
  return opensTable(cells[0] ?? '') ? cells : row;
}

/** Leaves out the rows of a shorter table, such as a summary, above the log's own header. */
function largestTable(rows: Row[], places: number[], time: number): number[] {
  const above = (place: number) => rows.slice(Math.max(0, place - 3), place);
  const heading = (row: Row) => wordsOf(textAt(row, time));
  const firstHeader = above(places[0])
    .filter(row => row.length > 1)
    .at(-1);
  const second = places.findIndex(
    (place, index) =>
      index > 0 &&
      place > places[index - 1] + 1 &&
      rows
        .slice(places[index - 1] + 1, place)
        .some(
          row =>
            row.length > 1 &&
            opensTable(heading(row)) &&
            firstHeader &&
            heading(row) !== heading(firstHeader),
        ),
  );
  return second > 0 && second * 2 < places.length
    ? places.slice(second)
    : places;
}

/** Finds the header and first data row. Dates and numbers among the lines above are no data. */
export function* findLayout(rows: Row[]): Steps<Layout | undefined> {
  const {column: time, places: timed} = yield* timedRows(rows);
  const places = largestTable(rows, timed, time);
  if (places.length === 0) {
    return undefined;
  }
  const typical = places
    .slice(places.length >> 1)
    .slice(-8)
    .map(place => rows[place]);
  const width = Math.min(
    Math.max(...typical.map(row => row.length)),
    2 * TIME_REACH,
  );
  const others = Array.from({length: width}, (_, column) => column).filter(
    column => column !== time,
  );
  const numeric = others.filter(column =>
    typical.some(row => isNumber(row[column])),
  );
  const times = [
    time,
    ...others.filter(
      column =>
        !numeric.includes(column) &&
        typical.some(row => parseTimestamp(textAt(row, column))),
    ),
  ];
  const isData = (row: Row) =>
    numeric.some(column => isNumber(row[column])) &&
    !numeric.some(column => column < time && isLabel(textAt(row, column)));
  const firstData = places.find(place => isData(rows[place])) ?? places[0];
  yield 0;

  let header: number | undefined;
  let best = 0;
  for (
    let place = firstData - 1, tried = 0;
    place >= 0 && tried < HEADER_ROWS_TRIED;
    place--
  ) {
    const row = (rows[place] = withOwnDelimiter(rows[place]));
    if (place < places[0] && timed.includes(place) && best > 0) {
      break;
    }
    if (!isBlank(row) && !/^\d/.test(textAt(row, time))) {
      const score = headerScore(row, times, numeric.length ? numeric : others);
      // Names with none for the time, and with figures below them, head a table of settings.
      const headsSettings =
        !row.some(namesTime) &&
        rows.slice(place + 1, places[0]).some(below => below.some(isNumber));
      if (score > best && !headsSettings) {
        best = score;
        header = place;
      }
      tried++;
      yield 0;
    }
  }

  let start = header === undefined ? places[0] : header + 1;
  let unitsRow: number | undefined;
  for (; header !== undefined && start < firstData; start++) {
    const row = rows[start];
    if (unitsRow === undefined && isUnitsRow(row, time)) {
      unitsRow = start;
    } else if (/\w/.test(textAt(row, time)) || row.some(isNumber)) {
      break;
    }
  }
  const overHeader = rows[(header ?? 0) - 1];
  if (overHeader && !textAt(overHeader, time) && isUnitsRow(overHeader, time)) {
    unitsRow ??= rows.indexOf(overHeader);
  }
  const sample = places
    .filter(place => place >= start)
    .map(place => rows[place]);
  return {header, unitsRow, start, sample, hasNumbers: numeric.length > 0};
}

export const isWellSampled = ({sample}: Layout) =>
  sample.length > SAMPLE_ROWS / 2;

/** Splits a file's first lines by the delimiter that gives the most rows with a time. */
export function* findTable(
  text: string,
  whole: boolean,
): Steps<
  {delimiter: string; rows: Row[]; rest: string; layout: Layout} | undefined
> {
  let best;
  for (const delimiter of DELIMITERS.filter(mark => text.includes(mark))) {
    const split = splitRows(text, delimiter, whole);
    yield 0;
    const layout = yield* findLayout(split.rows);
    const toBeat = best?.layout.sample.length ?? 0;
    // Spaces cut a date out of almost any line, so they must do far better.
    if (
      layout &&
      (delimiter === SPACES
        ? layout.hasNumbers && layout.sample.length > 2 * toBeat
        : layout.sample.length > toBeat)
    ) {
      best = {delimiter, layout, ...split};
    }
    if (best && isWellSampled(best.layout)) {
      break;
    }
  }
  return best;
}
