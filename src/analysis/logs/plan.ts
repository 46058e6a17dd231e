import {kindOfUnit, knownUnit} from 'analysis/units';
import {strings} from 'strings';
import type {Steps} from 'tools/steps';
import type {Zone} from 'types';
import {checkSize} from './columns';
import {statedOrder} from './time/dateOrder';
import type {DateOrder} from './types';
import {
  namesPlainValue,
  quantityOf,
  withoutSiblingLetter,
  wordsOf,
} from './headings';
import {Unreadable} from './limits';
import {statedZone, unitFromNotes, unitNotes} from './notes';
import {isNumber, marksOf, type Mark, type Marks} from './numbers';
import {mayTellSensors, roleOf} from './roles';
import {textAt, type Row} from './rows';
import {findTimeSource, type TimeSource} from './time/timeColumns';

const LABELS_TRIED = 6;

export interface Heading {
  /** Empty where the file gives none. */
  name: string;
  unit?: string;
  key?: string;
}

export interface ValueColumn extends Heading {
  index: number;
  /** The words that say what it measures. */
  subject: string;
  /** The column whose cells give this one's unit, row by row. */
  unitColumn?: number;
  thousands: Mark[];
}

export interface LabelColumn {
  index: number;
  /** Its header says that it names the sensor. Otherwise only the rows can show that. */
  isNamed: boolean;
}

/** What each column of a table is for. */
export interface Plan {
  time: TimeSource;
  values: ValueColumn[];
  /** Columns that may say which sensor a row belongs to, the likeliest first. */
  labels: LabelColumn[];
  zone?: Zone;
  order?: DateOrder;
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
    return delimiter && delimiter !== ',' ? [',', '.'] : [','];
  }
  if (decimals.size === 0 && delimiter === ',' && own.unclear?.includes(',')) {
    throw new Unreadable(
      'ambiguous',
      strings.logs.commaUnclear(name, own.unclear),
    );
  }
  return [];
}

/**
 * Ties each column of units to values: those that its header names, as
 * `TempUnit` does, or else those of its kind, or else its neighbour.
 */
function attachUnits(
  values: ValueColumn[],
  unitColumns: number[],
  names: string[],
  cells: string[][],
) {
  const filled = values.filter(({index}) => cells[index].some(isNumber));
  for (const column of unitColumns) {
    const stem = wordsOf(names[column]).replace(
      / ?(?:units?|uom|einheit).*/,
      '',
    );
    const kind = kindOfUnit(cells[column].map(knownUnit).find(Boolean) ?? '');
    const free = filled.filter(value => value.unitColumn === undefined);
    const byName = free.filter(
      ({name}) => stem !== '' && ` ${wordsOf(name)}`.includes(` ${stem}`),
    );
    const alike = free.filter(
      ({subject}) =>
        namesPlainValue(subject) ||
        (kind !== 'other' && quantityOf(subject).kind === kind),
    );
    const open = free.filter(
      ({subject, unit}) => !quantityOf(subject, unit).unit,
    );
    const near = open.filter(
      ({index, subject}) =>
        Math.abs(index - column) === 1 &&
        !(stem !== '' && /units?$/.test(wordsOf(names[column]))) &&
        (kind === 'other' ||
          ['other', kind].includes(quantityOf(subject).kind)),
    );
    const choices = [
      byName,
      unitColumns.length === 1 || stem
        ? alike.filter(one => open.includes(one))
        : [],
      near.slice(0, 1),
      alike.slice(0, alike.length === 1 ? 1 : 0),
    ];
    for (const value of choices.find(some => some.length > 0) ?? []) {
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
  const rowsPerTime = stamps.lastIndexOf(stamps[0]) + 1;
  const isRegular =
    stamps.length >= 4 * rowsPerTime &&
    stamps.every(
      (stamp, row) => (stamp === stamps[row - 1]) === row % rowsPerTime > 0,
    );
  const around = {
    hasPlainValue: names.some(namesPlainValue),
    repeatsTimes: new Set(stamps).size * 3 <= stamps.length * 2,
    rowsPerTime: isRegular ? rowsPerTime : 1,
    numeric: cells.flatMap((own, index) =>
      !time.columns.includes(index) && own.some(isNumber) ? index : [],
    ),
  };
  const named: number[] = [];
  const unnamed: number[] = [];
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
      named.push(index);
    } else if (
      !time.columns.includes(index) &&
      mayTellSensors(name, cells[index])
    ) {
      unnamed.push(index);
    }
    if (role === 'value') {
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
    const subject = withoutSiblingLetter(name, names);
    const unit =
      headings[index].unit ||
      (quantityOf(subject).unit
        ? undefined
        : unitFromNotes(name, noted, candidates.length === 1));
    const thousands = thousandsMarks({name, unit}, marks, decimals, delimiter);
    values.push({index, name, subject, key, unit, thousands});
  }
  if (unitColumns.length > 0) {
    attachUnits(values, unitColumns, names, cells);
  }
  const isText = (index: number) => !cells[index].every(isNumber);
  const timeHeading = time.columns
    .map(column => `${names[column] ?? ''} ${headings[column]?.unit ?? ''}`)
    .join(' ')
    .slice(0, 200);
  return {
    time,
    values,
    labels: [
      ...named.map(index => ({index, isNamed: true})),
      ...[...unnamed.filter(isText), ...unnamed.filter(index => !isText(index))]
        .slice(0, LABELS_TRIED)
        .map(index => ({index, isNamed: false})),
    ],
    zone: statedZone(timeHeading, notes),
    order:
      statedOrder(timeHeading) ??
      statedOrder(notes.filter(note => /format/i.test(note)).join('\n')),
  };
}
