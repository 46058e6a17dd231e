import type {KeyValues} from 'platform/contracts';
import {checksumOf} from 'tools/checksum';
import {oneAtATime} from 'tools/oneAtATime';
import {Unread, type Rows, type TableSpec} from 'tools/table';
import {z} from 'zod';

/** Raise this with a migration whenever a stored row changes its shape. */
const FORMAT = 1;
const SET_ASIDE = 'damaged';
/** In characters: about a month of daily checks. */
const LONG_ROW = 4000;

type Tables = Record<string, Rows<unknown>>;
type Specs = readonly TableSpec<string, unknown>[];

const envelope = z.object({format: z.literal(FORMAT), row: z.unknown()});

/** A row as it is stored. Without the checksum, a limit of 8 could turn into 9 unseen. */
export function encodeRow(row: unknown): string {
  const json = JSON.stringify({format: FORMAT, row});
  return `${json}\t${checksumOf(json)}`;
}

function readRow(text: string, schema: z.ZodType): unknown {
  const [json, checksum] = text.split('\t');
  try {
    return checksum === checksumOf(json)
      ? schema.parse(envelope.parse(JSON.parse(json)).row)
      : undefined;
  } catch {
    return undefined;
  }
}

/**
 * Reads every table. A row that cannot be read is kept whole under another
 * key, so that no later save overwrites it.
 */
export async function loadTables(
  keyValues: KeyValues,
  specs: Specs,
  onDamage = () => {},
) {
  const byName = new Map(specs.map(spec => [spec.name, spec]));
  const tables: Record<string, Record<string, unknown>> = {};
  /** Waits to be set aside. A lazy row joins it when it is first used. */
  const damaged: [string, string][] = [];
  for (const [key, text] of Object.entries(await keyValues.readAll())) {
    const [name] = key.split('/', 1);
    const spec = byName.get(name);
    if (!spec) {
      continue;
    }
    const read = () => {
      const row = readRow(text, spec.schema);
      if (row === undefined) {
        damaged.push([key, text]);
        onDamage();
      }
      return row;
    };
    const row = spec.lazy && text.length > LONG_ROW ? new Unread(read) : read();
    if (row !== undefined) {
      (tables[name] ??= {})[key.slice(name.length + 1)] = row;
    }
  }
  return {tables, damaged};
}

/** Saves the rows that changed, one write at a time. What fails is written with the next. */
export function createSaver(
  keyValues: KeyValues,
  specs: Specs,
  loaded: Awaited<ReturnType<typeof loadTables>>,
) {
  let stored: Tables = loaded.tables;
  const inTurn = oneAtATime();

  async function write(tables: Tables) {
    const entries: Record<string, string> = {};
    const gone = new Set<string>();
    const damaged = [...loaded.damaged];
    for (const [key, text] of damaged) {
      entries[`${SET_ASIDE}/${Date.now()}/${key}`] = text;
      gone.add(key);
    }
    for (const {name} of specs) {
      const before = stored[name] ?? {};
      const rows = tables[name];
      if (rows === before) {
        continue;
      }
      Object.keys(before).forEach(id => gone.add(`${name}/${id}`));
      for (const [id, row] of Object.entries(rows)) {
        gone.delete(`${name}/${id}`);
        if (row !== before[id]) {
          entries[`${name}/${id}`] = encodeRow(row);
        }
      }
    }
    if (Object.keys(entries).length > 0) {
      await keyValues.write(entries);
    }
    if (gone.size > 0) {
      await keyValues.remove([...gone]);
    }
    stored = tables;
    loaded.damaged.splice(0, damaged.length);
  }

  return (current: () => Tables) =>
    inTurn(() => write(current())).then(
      () => true,
      () => false,
    );
}
