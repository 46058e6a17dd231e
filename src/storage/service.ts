import PQueue from 'p-queue';
import {type AppContext, every} from 'runtime/context';
import {MINUTE, SECOND} from 'tools/time';
import {damageFound, lostRows, newerRowFound, saveEnded} from './health';
import {byTable, type OpenedStorage, type ReadRows, readRows} from './load';
import {createSaver} from './saver';
import {rowOf, rowsLoaded, rowsOf, type Table} from './table';

const SAVE_AGAIN_MS = 10 * SECOND;
const SAVE_DERIVED_MS = 30 * MINUTE;

declare module 'runtime/context' {
  interface Services {
    storage: ReturnType<typeof createStorageService>;
  }
}

/** Puts the stored rows into the store, and from then on saves each change. */
export function createStorageService(
  app: AppContext,
  tables: readonly Table[],
  {rows, lazyKeys}: OpenedStorage,
) {
  const {storage, appState} = app.platform;
  const saver = createSaver(storage, tables);
  const queue = new PQueue({concurrency: 1});

  /** Resolves when the tables as they stand are stored, with false if that failed. */
  const save = () =>
    queue.add(
      async () => {
        const worked = await saver
          .write(app.getState())
          .then(() => true, app.log.failure('Saving'));
        if (!!worked === app.getState().storageHealth.unsaved) {
          app.dispatch(saveEnded(!!worked));
        }
        return !!worked;
      },
      {throwOnTimeout: true},
    );

  function report({damaged, newer}: ReadRows) {
    for (const {key, table, id} of damaged) {
      app.log.add(null, `The stored row ${key} was damaged, and was set aside`);
      if (!table.derived) {
        const lost = lostRows.one(app.getState(), id) ?? [];
        app.dispatch(lostRows.put(id, [...lost, table.name]));
        app.dispatch(damageFound());
      }
    }
    newer
      .filter(({table}) => !table.derived)
      .forEach(({table, id}) =>
        app.dispatch(newerRowFound({table: table.name, id})),
      );
  }

  /** Brings a source's list of a lazy table into the store. Rejects if storage cannot be read. */
  async function load(table: Table, id: string): Promise<void> {
    const name = `${table.name}/${id}`;
    const keys = lazyKeys.get(name);
    const read = keys && (await readRows(storage, tables, keys));
    if (read && lazyKeys.delete(name)) {
      saver.found(read);
      report(read);
      const row = rowOf(app.getState(), table, id) ?? [];
      const all = byTable([
        ...read.current,
        ...read.migrated,
        {table, id, row},
      ]);
      app.dispatch(table.put(id, all[table.name][id]));
    }
  }

  saver.found(rows);
  app.dispatch(rowsLoaded(byTable([...rows.current, ...rows.migrated])));
  report(rows);
  void save();

  const primary = tables.filter(({derived}) => !derived);
  app.listen({
    predicate: (_, state, before) =>
      primary.some(table => rowsOf(state, table) !== rowsOf(before, table)),
    effect() {
      void save();
    },
  });
  every(
    app,
    SAVE_AGAIN_MS,
    () => app.getState().storageHealth.unsaved && save(),
  );
  every(app, SAVE_DERIVED_MS, save);
  app.onStop(appState.onChange(active => active || save()));

  /** Deletes all that is stored for a source in the tables that go with one. */
  async function dropRows(id: string): Promise<void> {
    const own: Table[] = [
      lostRows,
      ...tables.filter(
        ({merge, derived, lasting}) => (merge || derived) && !lasting,
      ),
    ];
    const drop = (table: Table) =>
      rowOf(app.getState(), table, id) !== undefined &&
      app.dispatch(table.drop(id));
    own.forEach(drop);
    // Those of a lazy table may not have been read, and then the saver would not know of them.
    for (const table of own.filter(({list}) => list?.lazy)) {
      await load(table, id);
      await save();
      drop(table);
    }
  }

  return {tables, save, load, dropRows};
}
