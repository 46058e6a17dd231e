import {kindOfUnit, knownUnit} from 'analysis/units';
import {strings} from 'strings';
import type {Steps} from 'tools/steps';
import type {Zone} from 'types';
import {statedOrder} from './dateOrder';
import type {Order} from './dates';
import {
  namesBookkeeping,
  namesPlainValue,
  namesTime,
  quantityOf,
  wordsOf,
} from './headings';
import {MAX_COLUMNS, Unreadable} from './limits';
import {statedZone, unitFromNotes, unitNotes} from './notes';
import {isNumber, marksOf, type Mark, type Marks} from './numbers';
import type {Row} from './rows';
import {parseStamp} from './stamps';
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

const SENSOR =
  /^(?:entity|sensor|device|probe|channel|logger|tank|metric|parameter|variable|quantity|topic|field|key|serial)(?: (?:id|name|no|number))?$/;
const SENSOR_BESIDE_VALUE = /^(?:name|label|type|id|location|measurement|tag)$/;
const UNIT = /^(?:.* )?(?:units?|uom|einheit|unit of measurement)$/;

/** Row numbers: 1, 2, 3 in front of the time. */
const counts = (cells: string[]) =>
  cells.length > 1 &&
  cells.every(cell => /^\s*\d+\s*$/.test(cell)) &&
  cells.every(
    (cell, row) => row === 0 || Math.abs(+cell - +cells[row - 1]) === 1,
  ) &&
  new Set(cells).size === cells.length;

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
    const kind = kindOfUnit(knownUnit(cells[column][0]) ?? '');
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
  if (headings.length > MAX_COLUMNS) {
    throw new Unreadable('tooLarge', strings.logs.tooManyColumns(MAX_COLUMNS));
  }
  const names = headings.map(({name}) => name);
  const time = sample.time ?? findTimeSource(rows, names);
  if (!time) {
    return undefined;
  }
  const cells = names.map((_, column) =>
    rows.map(row => (row[column] ?? '').trim()),
  );
  const hasPlainValue = names.some(namesPlainValue);
  const sensors: number[] = [];
  const unitColumns: number[] = [];
  const candidates: {index: number; marks: Marks}[] = [];
  for (const [index, name] of names.entries()) {
    yield 0;
    const words = wordsOf(name);
    const own = cells[index];
    const isText = own.every(cell => cell && !isNumber(cell));
    if (
      time.columns.includes(index) ||
      (namesTime(name) && own.some(parseStamp))
    ) {
      continue;
    }
    if (
      UNIT.test(words)
        ? isText && own.some(cell => hasPlainValue || knownUnit(cell))
        : !name && own.every(knownUnit)
    ) {
      unitColumns.push(index);
    } else if (
      SENSOR.test(words)
        ? isText ||
          (/ (?:id|no|number)$|^serial$/.test(words) && own.every(Boolean))
        : isText &&
          hasPlainValue &&
          SENSOR_BESIDE_VALUE.test(words) &&
          (words !== 'id' || new Set(own).size < own.length)
    ) {
      sensors.push(index);
    } else if (
      !namesBookkeeping(name) &&
      !(
        index < time.columns[0] &&
        counts(own) &&
        !hasPlainValue &&
        quantityOf(name).kind === 'other'
      )
    ) {
      candidates.push({index, marks: marksOf(own)});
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
