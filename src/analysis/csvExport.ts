import Papa from 'papaparse';
import {concatBytes} from '@noble/hashes/utils.js';
import type {Steps} from 'tools/steps';
import {isoInZone} from 'tools/zone';
import type {Zone} from 'types';
import type {Series} from './series';

export interface ExportColumn {
  header: string;
  series: Series;
  /** From the series' unit to the one that the header names. */
  convert(value: number): number;
}

const ROWS_A_STEP = 500;
/** Tells Excel that the text is UTF-8. */
const MARK = '\ufeff';
const FORMULA = /^\s*[=+\-@\t\r]/;

/** One row of CSV whose text can never run as a formula. */
export const csvLine = (cells: (string | number | null)[]) =>
  `${Papa.unparse([cells], {escapeFormulae: FORMULA})}\r\n`;

export const csvBytes = (lines: string[]) =>
  new TextEncoder().encode(MARK + lines.join(''));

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
  const next = columns.map(() => ({row: 0, conflict: 0}));
  const total = columns.reduce((sum, {series}) => sum + series.times.length, 0);
  const cell = (column: number, value: number) =>
    Math.round(columns[column].convert(value) * 1e6) / 1e6;
  let lines = '';
  for (let written = 1; ; written++) {
    const time = Math.min(
      ...columns.map(
        ({series}, column) => series.times[next[column].row] ?? Infinity,
      ),
    );
    if (time === Infinity || written % ROWS_A_STEP === 0) {
      pieces.push(encoder.encode(lines));
      lines = '';
      if (time === Infinity) {
        break;
      }
      yield next.reduce((sum, {row}) => sum + row, 0) / total;
    }
    const stamp = isoInZone(time, zone);
    const cells = columns.map(({series}, column) => {
      const at = next[column];
      while (series.conflicts[at.conflict]?.time === time) {
        const value = cell(column, series.conflicts[at.conflict++].value);
        lines += `${stamp},${columns.map((_, own) => (own === column ? value : ''))}\r\n`;
      }
      return series.times[at.row] === time
        ? cell(column, series.values[at.row++])
        : '';
    });
    lines += `${stamp},${cells}\r\n`;
  }
  return concatBytes(...pieces);
}
