import type {KeyValueStorage} from 'platform/contracts';
import type {BadRow, ReadRows} from './load';
import {encodeRow, keyOf} from './rows';
import {type Rows, rowsOf, type Table} from './table';

const SET_ASIDE = 'damaged';

/** Each value of a row that has a key of its own. */
const valuesOf = (
  {name, list}: Table,
  id: string,
  row: unknown,
): [string, unknown][] =>
  list
    ? (row as object[]).map(item => [keyOf(name, id, list.idOf(item)), item])
    : [[keyOf(name, id), row]];

/** Knows what storage holds, and writes what differs. Run one `write` at a time. */
export function createSaver(
  storage: KeyValueStorage,
  tables: readonly Table[],
) {
  /** By key. */
  const stored = new Map<string, unknown>();
  /** By table, as they were at the last write. */
  const written: Record<string, Rows<unknown>> = {};
  /** Rows of a later release, which are neither overwritten nor removed. */
  const untouchable = new Set<string>();
  const outdated = new Set<string>();
  const damaged = new Set<BadRow>();

  function changesOf(table: Table, rows: Rows<unknown>) {
    const before = written[table.name] ?? {};
    const differing = (one: Rows<unknown>, other: Rows<unknown>) =>
      one === other
        ? []
        : Object.keys(one)
            .filter(id => one[id] !== other[id])
            .flatMap(id => valuesOf(table, id, one[id]));
    const present = new Map(differing(rows, before));
    return {
      changed: [...present].filter(([key, value]) => stored.get(key) !== value),
      gone: differing(before, rows)
        .map(([key]) => key)
        .filter(key => !present.has(key)),
    };
  }

  return {
    /** Takes note of rows that were read. */
    found({current, outdatedKeys, newer, ...rest}: ReadRows) {
      for (const {table, id, row} of current) {
        valuesOf(table, id, row).forEach(([key, value]) =>
          stored.set(key, value),
        );
      }
      outdatedKeys.forEach(key => outdated.add(key));
      newer.forEach(({key}) => untouchable.add(key));
      rest.damaged.forEach(row => damaged.add(row));
    },

    /** All that is new is written in one step before anything goes, so a kill loses nothing. */
    async write(state: object) {
      const setAside = [...damaged];
      const entries: Record<string, string> = {};
      const values = new Map<string, unknown>();
      const gone = setAside.map(({key}) => key);
      for (const {key, text} of setAside) {
        entries[`${SET_ASIDE}/${Date.now()}/${key}`] = text;
      }
      for (const table of tables) {
        const changes = changesOf(table, rowsOf(state, table));
        changes.gone.forEach(key => gone.push(key));
        for (const [key, value] of changes.changed) {
          if (!untouchable.has(key)) {
            entries[key] = encodeRow(table.version, value);
            values.set(key, value);
          }
        }
      }

      if (Object.keys(entries).length > 0) {
        await storage.write(entries);
      }
      values.forEach((value, key) => stored.set(key, value));
      tables.forEach(table => (written[table.name] = rowsOf(state, table)));
      setAside.forEach(row => damaged.delete(row));
      // What cannot be removed now stays on this list for the next write.
      gone.forEach(key => outdated.add(key));
      values.forEach((_, key) => outdated.delete(key));
      const removed = [...outdated].filter(key => !untouchable.has(key));
      removed.forEach(key => stored.delete(key));
      if (removed.length > 0) {
        await storage.remove(removed);
      }
      removed.forEach(key => outdated.delete(key));
    },
  };
}
