import type {Attributes} from 'saxen';
import type {Steps} from 'tools/steps';
import {CellsReader} from '../cellsReader';
import {checkSize} from '../columns';
import type {Row} from '../rows';
import type {Log, LogOptions} from '../types';
import {unmistakable, type CellWriter} from './numberFormats';
import {parsePart, type Workbook} from './parts';

/** What a sheet's cells refer to by number. */
export interface Lookups {
  texts: string[];
  writers: CellWriter[];
}

/** Parses a part, and gives `onClose` each cell's value or text, without its formula or phonetic reading. */
export function parseCells(
  workbook: Workbook,
  path: string,
  onClose: (tag: string, content: string, cell: Attributes) => void,
): Steps<void> {
  let content = '';
  let cell: Attributes = {};
  let isContent = false;
  let isPhonetic = false;
  return parsePart(workbook, path, {
    open(tag, attributes) {
      isContent = tag === 'v' || tag === 't';
      isPhonetic ||= tag === 'rPh';
      if (tag === 'c' || tag === 'si') {
        cell = attributes();
        content = '';
      }
    },
    text(text) {
      content += isContent && !isPhonetic ? text : '';
    },
    close(tag) {
      isContent = false;
      isPhonetic &&= tag !== 'rPh';
      onClose(tag, content, cell);
    },
  });
}

/** `AB12` is in column 27, counted from 0. */
function columnOf(address: string): number {
  let column = 0;
  for (let at = 0; address[at] >= 'A'; at++) {
    column = column * 26 + address.charCodeAt(at) - 64;
  }
  return column - 1;
}

function textOf(content: string, cell: Attributes, {texts, writers}: Lookups) {
  switch (cell.t ?? 'n') {
    case 's':
      return texts[Number(content)] ?? '';
    case 'n':
      return writers[Number(cell.s ?? 0)]?.(content) ?? unmistakable(content);
    case 'b':
      return String(content === '1');
    default:
      return content;
  }
}

/** A sheet's log, or why it holds none. */
export function* readSheet(
  workbook: Workbook,
  path: string,
  lookups: Lookups,
  options: LogOptions,
): Steps<Log | string> {
  const rows: Row[] = [];
  let row: Row = [];
  let column = -1;
  const parsing = parseCells(workbook, path, (tag, content, cell) => {
    if (tag === 'c') {
      column = cell.r ? columnOf(cell.r) : column + 1;
      if (content !== '') {
        checkSize(0, column + 1);
        while (row.length < column) {
          row.push('');
        }
        row[column] = textOf(content, cell, lookups);
      }
    } else if (tag === 'row') {
      if (row.length > 0) {
        rows.push(row);
      }
      row = [];
      column = -1;
    }
  });
  const reader = new CellsReader(true);
  for (const progress of parsing) {
    yield* reader.add(rows.splice(0), progress);
    yield progress;
    if (reader.hasGivenUp) {
      break;
    }
  }
  return yield* reader.finish(options);
}
