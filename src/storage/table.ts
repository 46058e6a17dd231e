import {createAction, type Reducer, type UnknownAction} from '@reduxjs/toolkit';
import {checksumOf} from 'tools/checksum';
import type {ZodType} from 'zod';

export type Rows<Row> = Readonly<Record<string, Row>>;

/** Turns a row of an earlier version, perhaps of another table, into one of today. */
export interface Migration<Row> {
  table: string;
  version: number;
  /** Throws if the row does not fit that version. */
  convert(row: unknown): Row;
}

export const migration = <Old, Row>(
  from: {table: string; version: number; schema: ZodType<Old>},
  convert: (row: Old) => Row,
): Migration<Row> => ({
  ...from,
  convert: row => convert(from.schema.parse(row)),
});

export interface Attachment {
  name: string;
  sha256: string;
}

interface TableOptions<Name extends string, Row> {
  /** The key in the store, and the start of each stored row's key. */
  name: Name;
  /** Raise it, with a migration, whenever the shape of a row changes. */
  version: number;
  migrations?: Migration<Row>[];
  /** It can be deleted and comes back the same, so it is saved only now and then. */
  derived?: boolean;
  /** Its rows stay when their source's records are deleted. */
  lasting?: boolean;
  /** For rows that belong in a backup, by serial: joins this phone's row and the backup's. */
  merge?(mine: Row, theirs: Row): Row;
  /**
   * This phone's row once the person takes the backup's settings, at `now` on the
   * device's clock. Without it a list gains all items, and other rows merge the other way round.
   */
  take?(mine: Row, theirs: Row, now: number): Row;
  /** The files that belong to a row. They go into a backup with it. */
  attachments?(row: Row): Attachment[];
}

/** Any table, whatever its rows. */
export interface Table extends TableOptions<string, unknown> {
  schema: ZodType;
  put(id: string, row: unknown): UnknownAction;
  drop(id: string): UnknownAction;
  /** Given where each row is a list whose items are stored one by one. */
  list?: {
    lazy: boolean;
    itemSchema: ZodType;
    idOf(item: object): string;
    union(one: object[], other: object[]): object[];
  };
}

/** Stored rows by table, at start-up. */
export const rowsLoaded =
  createAction<Record<string, Rows<unknown>>>('storage/rowsLoaded');

/** A part of the store that survives a restart, with each row saved on its own. */
export function defineTable<Name extends string, Row>(
  options: TableOptions<Name, Row> & {schema: ZodType<Row>},
) {
  const {name} = options;
  const put = createAction(`${name}/put`, (id: string, row: Row) => ({
    payload: {id, row},
  }));
  const drop = createAction<string>(`${name}/drop`);

  const types = new Set<string>([put.type, drop.type, rowsLoaded.type]);
  const reducer: Reducer<Rows<Row>> = (rows = {}, action) => {
    // Every poll passes every table, and `match` is slower than this.
    if (!types.has(action.type)) {
      return rows;
    }
    if (put.match(action)) {
      return {...rows, [action.payload.id]: action.payload.row};
    }
    if (drop.match(action) && Object.hasOwn(rows, action.payload)) {
      const rest = {...rows};
      delete rest[action.payload];
      return rest;
    }
    return rowsLoaded.match(action)
      ? ((action.payload[name] as Rows<Row> | undefined) ?? rows)
      : rows;
  };

  type State = {[Key in Name]: Rows<Row>};
  const all = (state: State): Rows<Row> => state[name];
  const one = (state: State, id: string): Row | undefined =>
    Object.hasOwn(all(state), id) ? all(state)[id] : undefined;
  return {...options, reducer, put, drop, all, one};
}

const NO_ITEMS: never[] = [];

/**
 * A table with a list for each source. Items never change, and each is stored
 * under a key of its own, so damage loses one at most. Two phones' lists unite.
 */
export function defineListTable<Name extends string, Item extends object>({
  itemSchema,
  timeOf,
  lazy = false,
  ...options
}: TableOptions<Name, Item[]> & {
  itemSchema: ZodType<Item>;
  /** Lists are kept in this order. */
  timeOf(item: Item): number;
  /** It grows without end, so a source's list is read only by `storage.load`. */
  lazy?: boolean;
}) {
  const ids = new WeakMap<Item, string>();
  function idOf(item: Item): string {
    // Parsing puts the fields in one order, wherever the item was made.
    const id =
      ids.get(item) ??
      `${timeOf(item)}-${checksumOf(JSON.stringify(itemSchema.parse(item)))}`;
    ids.set(item, id);
    return id;
  }
  const union = (one: Item[], other: Item[]) =>
    [
      ...new Map([...other, ...one].map(item => [idOf(item), item])).values(),
    ].sort((a, b) => timeOf(a) - timeOf(b) || (idOf(a) < idOf(b) ? -1 : 1));

  const table = defineTable({
    merge: union,
    ...options,
    schema: itemSchema.array(),
  });
  type State = Parameters<typeof table.all>[0];
  const of = (state: State, id: string): Item[] =>
    table.one(state, id) ?? NO_ITEMS;
  return {
    ...table,
    list: {lazy, itemSchema, idOf, union},
    of,
    /** The action that adds items to a source's list. */
    add: (state: State, id: string, ...items: Item[]) =>
      table.put(id, union(of(state, id), items)),
  };
}

/** The rows of any table, for code that treats every table alike. */
export const rowsOf = (state: object, {name}: Table) =>
  (state as Record<string, Rows<unknown>>)[name];

export const rowOf = (state: object, table: Table, id: string) =>
  Object.hasOwn(rowsOf(state, table), id)
    ? rowsOf(state, table)[id]
    : undefined;
