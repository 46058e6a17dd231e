import Papa from 'papaparse';
import {concatBytes} from '@noble/hashes/utils.js';
import type {Steps} from 'tools/steps';
import {DAY, MINUTE} from 'tools/time';
import {isoInZone, UTC} from 'tools/zone';
import type {Zone} from 'types';
import type {Series} from './series';

export interface ExportColumn {
  header: string;
  series: Series;
  /** From the series' unit to the one that the header names. */
  convert(value: number): number;
}

const ROWS_A_STEP = 1000;
/** Tells Excel that the text is UTF-8. */
const MARK = '\ufeff';
const FORMULA = /^\s*[=+\-@\t\r]/;
/** Some spreadsheets start a cell after each of these, and then heed no quote in the middle of one. */
const INNER_FORMULA = /[;\t\r\n](?=[\s"]*[=+\-@])/g;

const asText = (cell: string | number | null) =>
  typeof cell === 'string' ? cell.replace(INNER_FORMULA, "$&'") : cell;

/** One row of CSV whose text can never run as a formula. */
export const csvLine = (cells: (string | number | null)[]) =>
  `${Papa.unparse([cells.map(asText)], {escapeFormulae: FORMULA, quotes: cell => /[;\t]/.test(String(cell))})}\r\n`;

export const csvBytes = (lines: string[]) =>
  new TextEncoder().encode(MARK + lines.join(''));

/** `isoInZone` for rising times. A date, a minute and a second are each written once and then reused. */
function stamper(zone: Zone) {
  const minutes: string[] = new Array(DAY / MINUTE);
  const seconds = new Map<number, string>();
  let offset = NaN;
  let midnight = NaN;
  let date = '';
  let ending = '';
  return (time: number) => {
    const present = zone.offsetAt(time);
    if (present !== offset || time - midnight >= DAY) {
      const text = isoInZone(time, zone);
      offset = present;
      date = text.slice(0, text.indexOf('T') + 1);
      ending = text.slice(text.endsWith('Z') ? -1 : -6);
      midnight = Date.parse(`${date}00:00:00${ending}`);
    }
    const second = (time - midnight) % MINUTE;
    const minute = (time - midnight - second) / MINUTE;
    minutes[minute] ??= isoInZone(minute * MINUTE, UTC).slice(11, 17);
    let rest = seconds.get(second);
    if (rest === undefined) {
      seconds.set(second, (rest = isoInZone(second, UTC).slice(17, -1)));
    }
    return date + minutes[minute] + rest + ending;
  };
}

/** A column, and how far it has been written. */
interface Cursor extends Series, Pick<ExportColumn, 'convert'> {
  row: number;
  conflict: number;
}

const rounded = (value: number) => Math.round(value * 1e6) / 1e6;

/** The next rows as text, which is empty at the end. */
function nextRows(cursors: Cursor[], stampOf: (time: number) => string) {
  const lines: string[] = [];
  const count = cursors.length;
  while (lines.length < ROWS_A_STEP) {
    let time = Infinity;
    for (let column = 0; column < count; column++) {
      const {times, row} = cursors[column];
      time = times[row] < time ? times[row] : time;
    }
    if (time === Infinity) {
      break;
    }
    const stamp = stampOf(time);
    let line = stamp;
    for (let column = 0; column < count; column++) {
      const cursor = cursors[column];
      const {times, values, conflicts, convert} = cursor;
      while (
        cursor.conflict < conflicts.length &&
        conflicts[cursor.conflict].time === time
      ) {
        const value = rounded(convert(conflicts[cursor.conflict++].value));
        lines.push(
          stamp +
            ','.repeat(column + 1) +
            value +
            ','.repeat(count - column - 1),
        );
      }
      line +=
        times[cursor.row] === time
          ? ',' + rounded(convert(values[cursor.row++]))
          : ',';
    }
    lines.push(line);
  }
  return [...lines, ''].join('\r\n');
}

/** A row for each time, oldest first. Rows that disagree with a reading of their time come before it. */
export function* seriesCsv(
  timeHeader: string,
  columns: ExportColumn[],
  zone: Zone,
): Steps<Uint8Array> {
  const encoder = new TextEncoder();
  const pieces = [
    csvBytes([csvLine([timeHeader, ...columns.map(({header}) => header)])]),
  ];
  const cursors = columns.map(({series, convert}) => ({
    ...series,
    convert,
    row: 0,
    conflict: 0,
  }));
  const total = cursors.reduce((sum, {times}) => sum + times.length, 0);
  const stampOf = stamper(zone);
  for (let text; (text = nextRows(cursors, stampOf));) {
    pieces.push(encoder.encode(text));
    yield cursors.reduce((sum, {row}) => sum + row, 0) / total;
  }
  return concatBytes(...pieces);
}
