import type {ColumnCells} from './batch';
import {addToCache} from './cache';

export type Mark = ',' | '.';

const PLAIN = /^ ?-?\d{1,20}(?:([.,])\d{1,20})?\r?$/;
const WRITTEN =
  /^[\s="']*([+−–-]?)\s?(\d{1,3}(?:[\s'’]\d{3})+(?:[.,]\d+)?|[\d.,]*\d)(e[+-]?\d+)?\s*((?:deg(?:rees?)? )?[^\s\d.,:;+"\ufffd-][^\s\d"]{0,11}[23]?|\ufffd[cf])?[\s"]*$/i;
/** Full-width figures, a spreadsheet's `(4.5)` or `4.5-` for -4.5, `°F 41`, and `5°C/41°F`. */
const UNUSUAL = /[°\uff01-\uff5e]|\d[)-]\s*$/;
const respelled = (cell: string) =>
  cell
    .normalize('NFKC')
    .replace(/^\s*(°[CF]) ?(\S+)\s*$/, '$2$1')
    .replace(/(°[CF]) ?[/(] ?[-\d.,]+ ?°[CF]\)?/, '$1')
    .replace(/^\s*(?:\(([\d.,]+)\)|([\d.,]+)-)\s*$/, '-$1$2');
const MAX_NUMBER_LENGTH = 40;
const GROUPED = {
  ',': /^[1-9]\d{0,2}(?:,\d{2,3})?(?:,\d{3}){1,2}(?:\.\d+)?$/,
  '.': /^[1-9]\d{0,2}(?:\.\d{3}){1,3}(?:,\d+)?$/,
};
/** `1,234` or `1.234`: only the rest of the file can tell which it means. */
const EITHER = /^[1-9]\d{0,2}[.,]\d{3}$/;

const matchNumber = (cell: string) =>
  cell.length > MAX_NUMBER_LENGTH
    ? null
    : (WRITTEN.exec(cell) ??
      (UNUSUAL.test(cell) ? WRITTEN.exec(respelled(cell)) : null));

function valueOf(match: RegExpExecArray, thousands?: Mark): number {
  let figures = match[2].replace(/[\s'’]/g, '');
  if (EITHER.test(figures)) {
    figures = thousands ? figures.replace(thousands, '') : figures;
  } else if (GROUPED[','].test(figures)) {
    figures = figures.replaceAll(',', '');
  } else if (GROUPED['.'].test(figures)) {
    figures = figures.replaceAll('.', '');
  }
  const size = Number(figures.replace(',', '.') + (match[3] ?? ''));
  return match[1] && match[1] !== '+' ? 0 - size : size;
}

export function isNumber(cell = ''): boolean {
  const match = matchNumber(cell);
  return match !== null && !Number.isNaN(valueOf(match));
}

/** What follows a cell's number, such as its unit. */
export const suffixOf = (cell: string) => matchNumber(cell)?.[4] ?? '';

/** What a sample of a column shows about its commas and points. */
export interface Marks {
  /** Marks that some cell can only be using for decimals. */
  decimal: Set<Mark>;
  /** A cell that could be read both ways. */
  unclear?: string;
  /** Whole numbers in the hundreds, with nothing smaller, stand beside the unclear cells. */
  hundreds: boolean;
}

export function marksOf(cells: string[]): Marks {
  const marks: Marks = {decimal: new Set(), hundreds: false};
  let small = false;
  for (const cell of new Set(cells)) {
    const figures = matchNumber(cell)?.[2] ?? '';
    const mark = /([.,])\d+$/.exec(figures)?.[1] as Mark | undefined;
    if (EITHER.test(figures)) {
      marks.unclear ??= figures;
    } else if (mark && figures.indexOf(mark) === figures.lastIndexOf(mark)) {
      marks.decimal.add(mark);
    } else if (figures) {
      marks.hundreds ||= figures.length === 3;
      small ||= figures.length < 3;
    }
  }
  marks.hundreds &&= !small && marks.decimal.size === 0;
  return marks;
}

/** Reads one column's cells as numbers, with NaN for anything else. */
export class NumberReader {
  /** Whether some number had text after it, and whether some had none. */
  hasSuffixes = false;
  hasBareNumbers = false;
  /** The extremes of the numbers met so far. */
  lowest = Infinity;
  highest = -Infinity;
  private readonly known = new Map<string | undefined, number>([
    ['', NaN],
    [undefined, NaN],
  ]);

  /** `thousands` are the marks to drop from a cell such as `1,234`. */
  constructor(private readonly thousands: Mark[]) {}

  /** Whether any cell held a number. */
  get found(): boolean {
    return this.lowest <= this.highest;
  }

  read({all, first, step, count}: ColumnCells): Float64Array {
    const values = new Float64Array(count);
    const {known} = this;
    for (let row = 0, at = first; row < count; row++, at += step) {
      const cell = all[at];
      values[row] = known.get(cell) ?? this.learn(cell);
    }
    return values;
  }

  private learn(cell: string): number {
    const value = this.parse(cell);
    this.lowest = value < this.lowest ? value : this.lowest;
    this.highest = value > this.highest ? value : this.highest;
    return addToCache(this.known, cell, value);
  }

  private parse(cell: string): number {
    const plain = PLAIN.exec(cell);
    if (plain && !this.thousands.includes(plain[1] as Mark)) {
      this.hasBareNumbers = true;
      return +(plain[1] === ',' ? cell.replace(',', '.') : cell) + 0;
    }
    const match = matchNumber(cell);
    if (!match) {
      return NaN;
    }
    this[match[4] ? 'hasSuffixes' : 'hasBareNumbers'] = true;
    return valueOf(
      match,
      this.thousands.find(mark => match[2].includes(mark)),
    );
  }
}
