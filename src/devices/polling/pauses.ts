import type {AppContext} from 'runtime/context';
import type {Unsubscribe} from 'types';
import {backgroundPollingChanged} from '../state';

/** Decides whether polling runs: while the app is on screen or is asked to go on behind it, and nothing has paused it. */
export function createPauses(app: AppContext) {
  const {appState} = app.platform;
  const holders = new Set<object>();
  const listeners = new Set<(polling: boolean) => void>();
  /** Says which devices are polled while the app is off screen. */
  let inBackground: ((serial: string) => boolean) | undefined;
  const isPolling = () =>
    !app.signal.aborted &&
    (appState.isActive() || !!inBackground) &&
    holders.size === 0;
  let wasPolling = isPolling();

  function tellIfChanged() {
    const isBehind = !appState.isActive() && !!inBackground;
    if (app.getState().pollsInBackground !== isBehind) {
      app.dispatch(backgroundPollingChanged(isBehind));
    }
    if (wasPolling !== isPolling()) {
      wasPolling = !wasPolling;
      listeners.forEach(listener => listener(wasPolling));
    }
  }
  app.onStop(appState.onChange(tellIfChanged));

  return {
    isPolling,
    isPolled: (serial: string) =>
      isPolling() && (appState.isActive() || !!inBackground?.(serial)),

    /** Goes on polling some devices, once a minute, when the app leaves the screen. Undefined ends that. */
    pollInBackground(which: typeof inBackground): void {
      inBackground = which;
      tellIfChanged();
    },

    onPollingChange(listener: (polling: boolean) => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /**
     * For while the phone is on a setup network: stops polling, and nobody goes
     * offline for it. Gives back what resumes it.
     */
    pause(): () => void {
      const holder = {};
      holders.add(holder);
      tellIfChanged();
      return () => {
        holders.delete(holder);
        tellIfChanged();
      };
    },
  };
}
