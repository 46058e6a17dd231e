import {perApp, type AppContext} from 'runtime/context';
import type {Unsubscribe} from 'types';

const suspensionsOf = perApp(() => ({
  holders: new Set<object>(),
  listeners: new Set<() => void>(),
}));

/** Whether devices are polled and looked for: in front, and not on a setup network. */
export const isWatching = (app: AppContext) =>
  !app.signal.aborted &&
  app.platform.appState.isActive() &&
  suspensionsOf(app).holders.size === 0;

export function onWatchingChange(
  app: AppContext,
  listener: (watching: boolean) => void,
): Unsubscribe {
  const {listeners} = suspensionsOf(app);
  let last = isWatching(app);
  const check = () => {
    if (last !== isWatching(app)) {
      last = !last;
      listener(last);
    }
  };
  listeners.add(check);
  const stopListening = app.platform.appState.onChange(check);
  return () => {
    listeners.delete(check);
    stopListening();
  };
}

/**
 * For while the phone is on a setup access point: stops polls and quiet
 * browsing, and nobody goes offline for it. Gives back what resumes them.
 */
export function suspendWatching(app: AppContext): () => void {
  const {holders, listeners} = suspensionsOf(app);
  const holder = {};
  const tell = () => listeners.forEach(listener => listener());
  holders.add(holder);
  tell();
  return () => {
    holders.delete(holder);
    tell();
  };
}
