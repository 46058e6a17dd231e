import type {
  ActionCreatorWithPayload,
  Dispatch,
  TypedStartListening,
} from '@reduxjs/toolkit';
import type {Platform} from 'platform/contracts';
import type {DeviceClient} from 'protocol/deviceClient';
import type {Unsubscribe} from 'types';
import type {AppLog} from './log';

/** The store's state. Each folder adds its own part with `declare module`. */
export interface RootState {}

/** What the app has one of. Each folder adds its own, and `app/services.ts` makes them. */
export interface Services {}

/** All input and output of a running app. Logic takes it as its first argument. */
export interface AppContext {
  platform: Platform;
  client: DeviceClient;
  services: Services;
  log: AppLog;
  dispatch: Dispatch;
  getState(): RootState;
  /** Calls back after every change of state. */
  subscribe(listener: () => void): Unsubscribe;
  /** Adds a Redux Toolkit listener. What its effect throws goes to the log. */
  listen: TypedStartListening<RootState, Dispatch>;
  /** Calls back at once after each action of one kind, ahead of the listeners. It is for what every poll dispatches, where starting an effect would cost more than the work. */
  on<Payload>(
    creator: ActionCreatorWithPayload<Payload>,
    callback: (payload: Payload) => void,
  ): void;
  /** Fires when the app stops. */
  signal: AbortSignal;
  /** Ends these subscriptions when the app stops. */
  onStop(...stops: Unsubscribe[]): void;
}

/** Repeats a task until the app stops. */
export function every(app: AppContext, ms: number, task: () => void): void {
  const timer = setInterval(task, ms);
  app.onStop(() => clearInterval(timer));
}
