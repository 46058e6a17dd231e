/** A row as it is stored: see docs/storage.md. */
import {checksumOf} from 'tools/checksum';
import {z} from 'zod';
import type {Table} from './table';

const envelope = z.object({format: z.number().int().min(1), row: z.unknown()});

/** Without the checksum, a limit of 8 could turn into 9 unseen. */
export function encodeRow(version: number, row: unknown): string {
  const json = JSON.stringify({format: version, row});
  return `${json}\t${checksumOf(json)}`;
}

/** Throws if the text is damaged. */
export function decodeRow(text: string) {
  const [json, checksum] = text.split('\t');
  if (checksum !== checksumOf(json)) {
    throw new Error('The checksum does not match.');
  }
  const {format, row} = envelope.parse(JSON.parse(json));
  return {version: format, row};
}

export const keyOf = (table: string, id: string, item?: string) =>
  item ? `${table}:${item}/${id}` : `${table}/${id}`;

export function parseKey(key: string) {
  const [head] = key.split('/', 1);
  const [table, item] = head.split(':');
  return {table, id: key.slice(head.length + 1), isItem: item !== undefined};
}

/** The tables that take rows stored under a name: its own, and those that took it over. */
export const tablesFor = (tables: readonly Table[], name: string) =>
  tables.filter(
    table =>
      table.name === name || table.migrations?.some(one => one.table === name),
  );

/**
 * What a row of some version is in today's tables. It is nothing for a row from
 * a later release. Throws if the row does not fit its version.
 */
export function upgradeRow(
  tables: readonly Table[],
  name: string,
  {version, row}: {version: number; row: unknown},
) {
  return tables.flatMap(table =>
    table.name === name && table.version === version
      ? [{table, row: table.schema.parse(row), isCurrent: true}]
      : (table.migrations ?? [])
          .filter(one => one.table === name && one.version === version)
          .map(one => ({
            table,
            row: table.schema.parse(one.convert(row)),
            isCurrent: false,
          })),
  );
}
