import {
  createAction,
  lruMemoize,
  type Reducer,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {ZodType} from 'zod';

export type Rows<Row> = Readonly<Record<string, Row>>;

export interface TableSpec<Name extends string, Row> {
  /** The key in the store and the prefix of each stored row's key. */
  name: Name;
  schema: ZodType<Row>;
  /**
   * Given for a table whose ids are serials and whose rows belong in a backup:
   * joins this phone's row and the backup's, losing nothing of either.
   */
  merge?(mine: Row, theirs: Row): Row;
  /** Its rows grow without end and no list needs them, so long ones are read on first use. */
  lazy?: boolean;
}

/** Stands in the state for a stored row that has not been read yet. */
export class Unread {
  private known?: {row: unknown};

  /** `read` gives undefined for a damaged row. */
  constructor(private readonly read: () => unknown) {}

  static open<Row>(row: Row): Row | undefined {
    return row instanceof Unread
      ? ((row.known ??= {row: row.read()}).row as Row | undefined)
      : row;
  }
}

const openAll = <Row>(rows: Rows<Row>): Rows<Row> =>
  Object.fromEntries(
    Object.entries(rows).flatMap(([id, stored]) => {
      const row = Unread.open(stored);
      return row === undefined ? [] : [[id, row]];
    }),
  );

/** Stored rows by table, at start-up. */
export const rowsLoaded =
  createAction<Record<string, Rows<unknown>>>('storage/rowsLoaded');

/** A part of the store that survives a restart, with each row saved on its own. */
export function createTable<Name extends string, Row>(
  spec: TableSpec<Name, Row>,
) {
  type State = {[Key in Name]: Rows<Row>};
  const put = createAction(`${spec.name}/put`, (id: string, row: Row) => ({
    payload: {id, row},
  }));
  const drop = createAction<string>(`${spec.name}/drop`);

  const reducer: Reducer<Rows<Row>> = (rows = {}, action) => {
    if (put.match(action)) {
      return {...rows, [action.payload.id]: action.payload.row};
    }
    if (drop.match(action)) {
      const rest = {...rows};
      delete rest[action.payload];
      return rest;
    }
    return rowsLoaded.match(action)
      ? ((action.payload[spec.name] as Rows<Row> | undefined) ?? rows)
      : rows;
  };

  const stored = (state: State): Rows<Row> => state[spec.name];
  const open = lruMemoize(openAll<Row>);
  const all = spec.lazy ? (state: State) => open(stored(state)) : stored;
  const one = (state: State, id: string): Row | undefined =>
    Object.hasOwn(stored(state), id)
      ? Unread.open(stored(state)[id])
      : undefined;

  return {...spec, reducer, put, drop, all, one};
}

/** Any table, whatever its rows. */
export interface Table extends TableSpec<string, unknown> {
  put(id: string, row: unknown): UnknownAction;
}
