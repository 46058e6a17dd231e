import type {Dispatch, UnknownAction} from '@reduxjs/toolkit';
import type {Platform} from 'platform/contracts';
import type {DeviceClient} from 'protocol/deviceClient';
import type {Unsubscribe} from 'types';
import type {RootState} from './parts';

/** All input and output of a running app. Logic takes it as its first argument. */
export interface AppContext {
  platform: Platform;
  client: DeviceClient;
  dispatch: Dispatch;
  getState(): RootState;
  /** Calls back after every change of state. */
  subscribe(listener: () => void): Unsubscribe;
  /** Calls back once an action of this kind has been reduced. */
  on<Action extends UnknownAction>(
    kind: {match(action: unknown): action is Action},
    listener: (action: Action) => void,
  ): Unsubscribe;
  /** Resolves when the tables as they stand are stored, with false if that failed. */
  saved(): Promise<boolean>;
  /** Fires when the app stops. Timers and listeners end with it. */
  signal: AbortSignal;
}

/** Something that each running app has one of, made on first use. */
export function perApp<Service>(create: (app: AppContext) => Service) {
  const made = new WeakMap<AppContext, Service>();
  return (app: AppContext): Service => {
    if (!made.has(app)) {
      made.set(app, create(app));
    }
    return made.get(app) as Service;
  };
}

/** Work that runs for as long as the app does. It gives back what ends it. */
export type Watcher = (app: AppContext) => Unsubscribe;
