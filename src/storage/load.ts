import type {KeyValueStorage} from 'platform/contracts';
import {decodeRow, parseKey, tablesFor, upgradeRow} from './rows';
import type {Table} from './table';

/** A stored row that could not be used. */
export interface BadRow {
  key: string;
  text: string;
  table: Table;
  id: string;
}

/** Reads stored rows into today's shape. It writes nothing. */
export async function readRows(
  storage: KeyValueStorage,
  tables: readonly Table[],
  keys: string[],
) {
  const current: {table: Table; id: string; row: unknown}[] = [];
  const migrated: typeof current = [];
  const outdatedKeys: string[] = [];
  const damaged: BadRow[] = [];
  const newer: BadRow[] = [];

  for (const [key, text] of Object.entries(await storage.read(keys))) {
    const {table: name, id, isItem} = parseKey(key);
    const takers = tablesFor(tables, name);
    const stored = {key, text, table: takers[0], id};
    try {
      const {version, row} = decodeRow(text);
      const upgraded = upgradeRow(takers, name, {
        version,
        row: isItem ? [row] : row,
      });
      if (upgraded.length === 0) {
        // An earlier version of what is derived needs no migration.
        if (version < stored.table.version && stored.table.derived) {
          outdatedKeys.push(key);
        } else {
          newer.push(stored);
        }
      } else if (upgraded[0].isCurrent) {
        current.push({...upgraded[0], id});
      } else {
        migrated.push(...upgraded.map(one => ({...one, id})));
        outdatedKeys.push(key);
      }
    } catch {
      damaged.push(stored);
    }
  }
  return {current, migrated, outdatedKeys, damaged, newer};
}

export type ReadRows = Awaited<ReturnType<typeof readRows>>;

/**
 * Rows by table and id. A row that is there twice was met by a migration that
 * was cut short, or comes from two earlier tables. The first given is the newer.
 */
export function byTable(rows: ReadRows['current']) {
  const grouped = new Map<Table, Map<string, unknown[]>>();
  for (const {table, id, row} of rows) {
    const ofTable = grouped.get(table) ?? new Map<string, unknown[]>();
    const ofId = ofTable.get(id) ?? [];
    grouped.set(table, ofTable.set(id, ofId));
    ofId.push(row);
  }
  const join = ({list, merge}: Table, found: unknown[]) =>
    list
      ? list.union(found.flat() as object[], [])
      : found.reduce((first, next) => merge?.(first, next) ?? first);
  return Object.fromEntries(
    [...grouped].map(([table, ofTable]) => [
      table.name,
      Object.fromEntries(
        [...ofTable].map(([id, found]) => [id, join(table, found)]),
      ),
    ]),
  );
}

/** Reads every table but the lazy ones, whose keys it lists. Rejects if storage cannot be read. */
export async function openStorage(
  storage: KeyValueStorage,
  tables: readonly Table[],
) {
  const lazyNames = new Set(
    tables.filter(({list}) => list?.lazy).map(({name}) => name),
  );
  const eager: string[] = [];
  /** By `table/id`. */
  const lazyKeys = new Map<string, string[]>();
  const allKeys = await storage.keys();
  for (const key of allKeys) {
    const {table, id} = parseKey(key);
    if (lazyNames.has(table)) {
      const keys = lazyKeys.get(`${table}/${id}`) ?? [];
      lazyKeys.set(`${table}/${id}`, keys);
      keys.push(key);
    } else if (tablesFor(tables, table).length > 0) {
      eager.push(key);
    }
  }
  return {
    rows: await readRows(storage, tables, eager),
    lazyKeys,
    isEmpty: allKeys.length === 0,
  };
}

export type OpenedStorage = Awaited<ReturnType<typeof openStorage>>;
