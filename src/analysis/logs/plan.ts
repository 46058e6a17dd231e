import {kindOfUnit, knownUnit} from 'analysis/units';
import {strings} from 'strings';
import type {Steps} from 'tools/steps';
import type {Zone} from 'types';
import {checkSize} from './columns';
import {statedOrder} from './dateOrder';
import type {Order} from './dates';
import {namesPlainValue, quantityOf} from './headings';
import {Unreadable} from './limits';
import {statedZone, unitFromNotes, unitNotes} from './notes';
import {isNumber, marksOf, type Mark, type Marks} from './numbers';
import {roleOf} from './roles';
import {textAt, type Row} from './rows';
import {findTimeSource, type TimeSource} from './timeColumns';

export interface Heading {
  /** Empty where the file gives none. */
  name: string;
  unit?: string;
  key?: string;
}

export interface ValueColumn extends Heading {
  index: number;
  /** The column whose cells give this one's unit, row by row. */
  unitColumn?: number;
  thousands: Mark[];
}

/** What each column of a table is for. */
export interface Plan {
  time: TimeSource;
  values: ValueColumn[];
  /** Columns that say which sensor a row belongs to. */
  sensors: number[];
  zone?: Zone;
  order?: Order;
}

interface Sample {
  headings: Heading[];
  rows: Row[];
  notes: string[];
  /** None for JSON. */
  delimiter?: string;
  /** Given where it was found among earlier rows. */
  time?: TimeSource;
}

/** The marks that a column's cells such as `1,234` use for thousands. */
function thousandsMarks(
  {name, unit}: Heading,
  own: Marks,
  fileDecimals: Set<Mark>,
  delimiter?: string,
): Mark[] {
  const {kind} = quantityOf(name, unit);
  if (kind === 'temperature' || kind === 'humidity') {
    return [];
  }
  const decimals = own.decimal.size > 0 ? own.decimal : fileDecimals;
  if (decimals.size === 1) {
    return decimals.has('.') ? [','] : delimiter ? ['.'] : [];
  }
  if (own.hundreds) {
    return delimiter === ';' ? [',', '.'] : [','];
  }
  if (decimals.size === 0 && delimiter === ',' && own.unclear?.includes(',')) {
    throw new Unreadable(
      'ambiguous',
      strings.logs.commaUnclear(name, own.unclear),
    );
  }
  return [];
}

/** Ties each column of units to the values of its kind, or else to its neighbour. */
function attachUnits(
  values: ValueColumn[],
  unitColumns: number[],
  cells: string[][],
) {
  const open = values.filter(
    ({name, unit, index}) =>
      !quantityOf(name, unit).unit && cells[index].some(isNumber),
  );
  for (const column of unitColumns) {
    const kind = kindOfUnit(cells[column].map(knownUnit).find(Boolean) ?? '');
    const free = open.filter(value => value.unitColumn === undefined);
    const alike = free.filter(
      ({name}) =>
        namesPlainValue(name) ||
        (kind !== 'other' && quantityOf(name).kind === kind),
    );
    const near = free.filter(({index}) => Math.abs(index - column) === 1);
    for (const value of unitColumns.length === 1 && alike.length
      ? alike
      : near.slice(0, 1)) {
      value.unitColumn = column;
    }
  }
}

/** Works out from a table's first rows how to read all of them. None if they have no time. */
export function* makePlan(sample: Sample): Steps<Plan | undefined> {
  const {headings, rows, notes, delimiter} = sample;
  checkSize(0, headings.length);
  const names = headings.map(({name}) => name);
  const time = sample.time ?? findTimeSource(rows, names);
  if (!time) {
    return undefined;
  }
  const cells = names.map((_, column) => rows.map(row => textAt(row, column)));
  const stamps = rows.map(row =>
    time.columns.map(column => row[column]).join(),
  );
  const around = {
    hasPlainValue: names.some(namesPlainValue),
    repeatsTimes: new Set(stamps).size * 3 <= stamps.length * 2,
  };
  const sensors: number[] = [];
  const unitColumns: number[] = [];
  const candidates: {index: number; marks: Marks}[] = [];
  for (const [index, name] of names.entries()) {
    yield 0;
    const role = time.columns.includes(index)
      ? 'ignored'
      : roleOf(name, index, cells[index], around);
    if (role === 'unit') {
      unitColumns.push(index);
    } else if (role === 'sensor') {
      sensors.push(index);
    } else if (role === 'value') {
      candidates.push({index, marks: marksOf(cells[index])});
    }
  }

  const decimals = new Set(candidates.flatMap(({marks}) => [...marks.decimal]));
  const noted = unitNotes(notes);
  const values: ValueColumn[] = [];
  for (const {index, marks} of candidates) {
    yield 0;
    const {key} = headings[index];
    const name = names[index] || strings.logs.unnamedColumn(index + 1);
    const unit =
      headings[index].unit ||
      (quantityOf(name).unit
        ? undefined
        : unitFromNotes(name, noted, candidates.length === 1));
    const thousands = thousandsMarks({name, unit}, marks, decimals, delimiter);
    values.push({index, name, key, unit, thousands});
  }
  if (unitColumns.length > 0) {
    attachUnits(values, unitColumns, cells);
  }
  const timeHeading = time.columns
    .map(column => `${names[column] ?? ''} ${headings[column]?.unit ?? ''}`)
    .join(' ')
    .slice(0, 200);
  return {
    time,
    values,
    sensors,
    zone: statedZone(timeHeading, notes),
    order:
      statedOrder(timeHeading) ??
      statedOrder(notes.filter(note => /format/i.test(note)).join('\n')),
  };
}
