/** Which live reading, if any, a log's column is the history of. */
import {converter} from 'analysis/units';
import type {Quantity} from 'analysis/logs/headings';

export interface JoiningColumn extends Quantity {
  name: string;
  key?: string;
  first: number;
  last: number;
  /** The person's choice: a reading's key, or null for none. */
  joins?: string | null;
}

interface JoinableReading extends Quantity {
  key: string;
  label: string;
}

/** Whether a column's values can be given in a reading's unit. */
export function canJoin(column: Quantity, reading: Quantity): boolean {
  if (column.unit === null || reading.unit === null) {
    return column.kind !== 'temperature' || column.unit === reading.unit;
  }
  const percent = (unit: string) => (unit === '%RH' ? '%' : unit);
  return !!converter(percent(column.unit), percent(reading.unit));
}

const plain = (text: string) =>
  text
    .toLowerCase()
    .replace(/[([].*?[)\]]/g, '')
    .replace(/[\s_.-]+/g, '');

/** A level with no unit could be in any; a humidity only in percent. */
const unitsAgree = (column: Quantity, reading: Quantity) =>
  canJoin(column, reading) &&
  (column.unit === null
    ? reading.unit === null || reading.kind === 'humidity'
    : reading.unit !== null);

const sharesName = (column: JoiningColumn, reading: JoinableReading) =>
  unitsAgree(column, reading) &&
  (column.key === reading.key ||
    [reading.key, reading.label].map(plain).includes(plain(column.name)));

const sharesKind = (column: JoiningColumn, reading: JoinableReading) =>
  column.kind !== 'other' &&
  column.kind === reading.kind &&
  unitsAgree(column, reading);

/**
 * For each column, the key of the reading that it joins. The person's choice
 * comes first, then a shared name, then a shared kind. A match counts only if
 * no other reading fits the column, and no column of the same days the reading.
 */
export function findJoins(
  columns: JoiningColumn[],
  readings: JoinableReading[],
): (string | null)[] {
  let joins = columns.map(column => {
    const chosen = readings.find(({key}) => key === column.joins);
    return chosen && !canJoin(column, chosen) ? null : chosen?.key;
  });
  joins = joins.map((key, index) =>
    columns[index].joins === null ? null : key,
  );
  for (const matches of [sharesName, sharesKind]) {
    const fitting = columns.map((column, index) => {
      const settled = joins[index];
      return settled === undefined
        ? readings.filter(one => matches(column, one)).map(({key}) => key)
        : [settled];
    });
    joins = joins.map((settled, index) => {
      const [key, ...more] = fitting[index];
      const {first, last} = columns[index];
      const isRival = (other: JoiningColumn, place: number) =>
        place !== index &&
        other.first <= last &&
        other.last >= first &&
        fitting[place].includes(key);
      return settled === undefined &&
        more.length === 0 &&
        !columns.some(isRival)
        ? key
        : settled;
    });
  }
  return joins.map(key => key ?? null);
}
