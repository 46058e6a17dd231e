import {strings} from 'strings';
import {MAX_COLUMNS, MAX_JSON_DEPTH, Unreadable} from './limits';
import type {Heading} from './plan';
import type {Row} from './rows';

type Fields = Record<string, unknown>;

export const isNested = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null;

export const cellOf = (value: unknown) =>
  value === null || typeof value === 'object' ? '' : String(value);

const textOf = (value: unknown) =>
  typeof value === 'string' && value !== '' ? value : undefined;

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
    if (depth > MAX_JSON_DEPTH) {
      throw new Unreadable(
        'notALog',
        strings.logs.nestedTooDeep(MAX_JSON_DEPTH),
      );
    }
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
    if (this.headings.length >= MAX_COLUMNS) {
      throw new Unreadable(
        'tooLarge',
        strings.logs.tooManyColumns(MAX_COLUMNS),
      );
    }
    this.places.set(id, this.headings.length);
    return this.headings.push(heading) - 1;
  }
}

/** The plain fields around a list, as `[path, value]`. An empty list gives an empty value. */
export function envelopeFields(value: unknown, path = ''): [string, string][] {
  return isNested(value) && !Array.isArray(value)
    ? Object.entries(value).flatMap(([field, inner]) =>
        envelopeFields(inner, path ? `${path}.${field}` : field),
      )
    : [[path, cellOf(value ?? null)]];
}
