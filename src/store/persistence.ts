import type {KeyValues} from 'platform/contracts';
import {checksumOf} from 'tools/checksum';
import {oneAtATime} from 'tools/oneAtATime';
import type {Rows, TableSpec} from 'tools/table';
import {z} from 'zod';

/** Raise this with a migration whenever a stored row changes its shape. */
const FORMAT = 1;
const SET_ASIDE = 'damaged';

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
export async function loadTables(keyValues: KeyValues, specs: Specs) {
  const schemas = new Map(specs.map(({name, schema}) => [name, schema]));
  const tables: Record<string, Record<string, unknown>> = {};
  const damaged: [string, string][] = [];
  for (const [key, text] of Object.entries(await keyValues.readAll())) {
    const [name] = key.split('/', 1);
    const schema = schemas.get(name);
    const row = schema && readRow(text, schema);
    if (row !== undefined) {
      (tables[name] ??= {})[key.slice(name.length + 1)] = row;
    } else if (schema) {
      damaged.push([key, text]);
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
  let {damaged} = loaded;
  const inTurn = oneAtATime();

  async function write(tables: Tables) {
    const entries: Record<string, string> = {};
    const gone = new Set<string>();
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
    damaged = [];
  }

  return (current: () => Tables) =>
    inTurn(() => write(current())).then(
      () => true,
      () => false,
    );
}
