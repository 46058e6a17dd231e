import {strings} from 'strings';
import {checkSize} from '../columns';
import {MAX_JSON_DEPTH, Unreadable} from '../limits';
import type {Heading} from '../plan';
import {MAX_TEXT_LENGTH, type Row} from '../rows';
import {parseTimestamp} from '../time/timestamps';

type Fields = Record<string, unknown>;

export const isNested = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null;

export const isObject = (value: unknown): value is Fields =>
  isNested(value) && !Array.isArray(value);

export const cellOf = (value: unknown) =>
  value === null || typeof value === 'object' ? '' : String(value);

const textOf = (value: unknown) =>
  typeof value === 'string' && value !== ''
    ? value.slice(0, MAX_TEXT_LENGTH)
    : undefined;

export function checkDepth(depth: number): void {
  if (depth > MAX_JSON_DEPTH) {
    throw new Unreadable('notALog', strings.logs.nestedTooDeep(MAX_JSON_DEPTH));
  }
}

/** Lays JSON records out as rows, with a column for each field met so far. */
export class FieldTable {
  readonly headings: Heading[] = [];
  private readonly places = new Map<string, number>();

  rowOf(record: Fields): Row {
    const row: Row = [];
    this.fill(row, record, '', 1);
    return row;
  }

  private fill(row: Row, fields: Fields, path: string, depth: number): void {
    checkDepth(depth);
    for (const field of Object.keys(fields)) {
      const value = fields[field];
      const name = path + field;
      if (!isNested(value)) {
        this.put(
          row,
          this.places.get(name) ?? this.addColumn(name, {name}),
          value,
        );
      } else if (!this.putReading(row, value, name, Array.isArray(fields))) {
        this.fill(row, value, `${name}.`, depth + 1);
      }
    }
  }

  /** `{key, label, value, unit}` is one column, wherever in its list it stands. */
  private putReading(
    row: Row,
    fields: Fields,
    path: string,
    listed: boolean,
  ): boolean {
    const key = textOf(fields.key);
    const unit = textOf(fields.unit);
    const label =
      textOf(fields.label) ??
      textOf(fields.name) ??
      key ??
      textOf(fields.type) ??
      textOf(fields.id);
    if (
      !(listed
        ? label && ('value' in fields || key)
        : unit && 'value' in fields) ||
      isNested(fields.value)
    ) {
      return false;
    }
    const name = listed && label ? label : path;
    const id = `\n${listed ? (key ?? name) : path}\n${unit}`;
    this.put(
      row,
      this.places.get(id) ?? this.addColumn(id, {name, unit, key}),
      fields.value ?? null,
    );
    return true;
  }

  private put(row: Row, column: number, value: unknown): void {
    while (row.length < column) {
      row.push('');
    }
    row[column] = cellOf(value);
  }

  private addColumn(id: string, heading: Heading): number {
    checkSize(0, this.headings.length + 1);
    this.places.set(id, this.headings.length);
    const name = heading.name.slice(0, MAX_TEXT_LENGTH);
    return this.headings.push({...heading, name}) - 1;
  }
}

/** The fields around a list, as `[path, value]`. */
export function envelopeFields(
  value: unknown,
  path: string[] = [],
): [string, unknown][] {
  checkDepth(path.length);
  return isObject(value)
    ? Object.entries(value).flatMap(([field, inner]) =>
        envelopeFields(inner, [...path, field]),
      )
    : [[path.join('.'), value]];
}

export const isTimestamp = (value: unknown) =>
  parseTimestamp(cellOf(value)) !== null;
const isTimedList = (value: unknown): value is unknown[] =>
  Array.isArray(value) &&
  isObject(value[0]) &&
  !('key' in value[0]) &&
  Object.values(value[0]).some(isTimestamp);

/** A record that holds a list of timed records stands for those, each with its names. */
export function innerRecords(record: unknown): unknown[] {
  if (!isObject(record)) {
    return isTimedList(record) ? record : [record];
  }
  const list = Object.values(record).find(isTimedList);
  if (!list) {
    return [record];
  }
  const names = Object.fromEntries(
    Object.entries(record).filter(
      ([, value]) => textOf(value) && !isTimestamp(value),
    ),
  );
  return list.map(inner => (isObject(inner) ? {...names, ...inner} : inner));
}
