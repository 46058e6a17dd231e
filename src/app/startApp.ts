import {
  configureStore,
  createListenerMiddleware,
  type Dispatch,
  type Middleware,
  Tuple,
} from '@reduxjs/toolkit';
import type {Platform} from 'platform/contracts';
import {createDeviceClient} from 'protocol/deviceClient';
import {type AppContext, type RootState, type Services} from 'runtime/context';
import {createLog} from 'runtime/log';
import {openStorage} from 'storage/load';
import type {Unsubscribe} from 'types';
import {startServices} from './services';
import {reducer, tables} from './store';

export type RunningApp = Awaited<ReturnType<typeof startApp>>;

/** Opens what is stored and starts every service, with no screen. Rejects if storage cannot be read. */
export async function startApp(platform: Platform) {
  const opened = await openStorage(platform.storage, tables);
  const lifetime = new AbortController();
  const stops: Unsubscribe[] = [];
  const log = createLog();
  const listeners = createListenerMiddleware<RootState, Dispatch>({
    onError: log.failure('A listener'),
  });
  const callbacks: ((action: unknown) => void)[] = [];
  const callBack: Middleware = () => next => action => {
    const result = next(action);
    for (const callback of callbacks) {
      try {
        callback(action);
      } catch (error) {
        log.failure('A listener')(error);
      }
    }
    return result;
  };
  const store = configureStore({
    reducer,
    // No thunks, so that a password given to a function is in no action.
    middleware: () => new Tuple(listeners.middleware, callBack),
    devTools: false,
  });
  const app: AppContext = {
    platform,
    log,
    client: createDeviceClient(platform, lifetime.signal),
    services: {} as Services,
    dispatch: store.dispatch,
    getState: store.getState,
    subscribe: store.subscribe,
    listen: listeners.startListening,
    on: ({match}, callback) =>
      callbacks.push(
        action =>
          match(action) && !lifetime.signal.aborted && callback(action.payload),
      ),
    signal: lifetime.signal,
    onStop: (...more) => stops.push(...more),
  };
  app.onStop(
    listeners.clearListeners,
    platform.onFailure((doing, error) => log.failure(doing)(error)),
  );

  startServices(app, opened);
  return {
    app,
    store,
    stop() {
      lifetime.abort();
      stops.splice(0).forEach(stop => stop());
    },
  };
}
