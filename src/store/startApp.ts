import {
  configureStore,
  Tuple,
  type Middleware,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {Platform} from 'platform/contracts';
import {createDeviceClient} from 'protocol/deviceClient';
import {rowsLoaded} from 'tools/table';
import {SECOND} from 'tools/time';
import type {AppContext, Watcher} from './context';
import {asTables, reducer, tables} from './parts';
import {createSaver, loadTables} from './persistence';
import {damageFound, saveEnded} from './storageHealth';
import {clearTemporaryFiles} from './temporaryFiles';
import {watchers as allWatchers} from './watchers';

const SAVE_AGAIN_MS = 10 * SECOND;

export type RunningApp = Awaited<ReturnType<typeof startApp>>;

/** Opens what is stored and starts the watchers. Rejects if storage cannot be read. */
export async function startApp(
  platform: Platform,
  watchers: readonly Watcher[] = allWatchers,
) {
  let onLateDamage: (() => void) | undefined;
  const loaded = await loadTables(platform.keyValues, tables, () =>
    onLateDamage?.(),
  );
  const save = createSaver(platform.keyValues, tables, loaded);
  const lifetime = new AbortController();

  const listeners = new Set<(action: UnknownAction) => void>();
  const tell: Middleware = () => next => action => {
    const result = next(action);
    listeners.forEach(listener => listener(action as UnknownAction));
    return result;
  };
  const store = configureStore({
    reducer,
    middleware: () => new Tuple(tell),
    devTools: false,
  });
  store.dispatch(rowsLoaded(loaded.tables));
  loaded.damaged.forEach(() => store.dispatch(damageFound()));

  const currentTables = () => asTables(store.getState());
  const app: AppContext = {
    platform,
    client: createDeviceClient(platform, lifetime.signal),
    dispatch: store.dispatch,
    getState: store.getState,
    subscribe: store.subscribe,
    signal: lifetime.signal,
    on(kind, listener) {
      const filter = (action: UnknownAction) =>
        kind.match(action) && listener(action);
      listeners.add(filter);
      return () => listeners.delete(filter);
    },
    async saved() {
      const worked = await save(currentTables);
      if (worked === store.getState().storageHealth.unsaved) {
        store.dispatch(saveEnded(worked));
      }
      return worked;
    },
  };

  // Not at once, as a lazy row is often first read during a render.
  onLateDamage = () => {
    void app.saved().then(() => store.dispatch(damageFound()));
  };

  let seen = currentTables();
  const saveOnChange = store.subscribe(() => {
    const before = seen;
    seen = currentTables();
    if (tables.some(({name}) => seen[name] !== before[name])) {
      void app.saved();
    }
  });
  const saveAgain = setInterval(() => {
    if (store.getState().storageHealth.unsaved) {
      void app.saved();
    }
  }, SAVE_AGAIN_MS);
  void app.saved();
  void clearTemporaryFiles(app);

  const stops = watchers.map(watch => watch(app));
  return {
    app,
    store,
    stop() {
      lifetime.abort();
      stops.forEach(stop => stop());
      saveOnChange();
      clearInterval(saveAgain);
    },
  };
}
