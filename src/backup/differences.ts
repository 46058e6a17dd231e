/** Where a backup's settings differ from those that this phone kept. */
import {historyChanged, selectDeviceTime} from 'history';
import type {AppContext} from 'runtime/context';
import {rowOf, type Table} from 'storage/table';
import {deviceTables} from './format';

export interface Difference {
  serial: string;
  table: string;
  /** The backup's row. */
  theirs: unknown;
}

/** The same text for the same content, in whatever order its items and fields come. */
function contentOf(value: unknown): string {
  if (typeof value !== 'object' || value === null) {
    return JSON.stringify(value);
  }
  const parts = Array.isArray(value)
    ? value.map(contentOf)
    : Object.entries(value).flatMap(([name, field]) =>
        field === undefined ? [] : `${name}:${contentOf(field)}`,
      );
  return `(${parts.sort()})`;
}

/** This phone's row as it would be with the backup's settings. */
function taken(app: AppContext, table: Table, {serial, theirs}: Difference) {
  const state = app.getState();
  const mine = rowOf(state, table, serial);
  if (mine === undefined) {
    return theirs;
  }
  if (table.take) {
    return table.take(
      mine,
      theirs,
      selectDeviceTime(state, serial, Date.now()),
    );
  }
  return table.list
    ? table.list.union(mine as object[], theirs as object[])
    : table.merge?.(theirs, mine);
}

/** Whether a row that has been merged still holds a setting that this phone did not take. */
export function findDifference(
  app: AppContext,
  table: Table,
  serial: string,
  theirs: unknown,
): Difference[] {
  const difference = {serial, table: table.name, theirs};
  const mine = rowOf(app.getState(), table, serial);
  const other = taken(app, table, difference);
  // A list only gains items, and may be too long to compare in a frame.
  const differs = table.list
    ? (other as object[]).length > (mine as object[]).length
    : contentOf(other) !== contentOf(mine);
  return differs ? [difference] : [];
}

export function takeDifference(app: AppContext, difference: Difference): void {
  const {serial} = difference;
  for (const table of deviceTables(app)) {
    if (table.name === difference.table) {
      app.dispatch(table.put(serial, taken(app, table, difference)));
      app.dispatch(historyChanged({serial, cause: 'rebuilt', from: -Infinity}));
    }
  }
}
