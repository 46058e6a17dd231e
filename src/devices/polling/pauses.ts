import type {AppContext} from 'runtime/context';
import type {Unsubscribe} from 'types';

/** Decides whether polling runs: while the app is on screen, and nothing has paused it. */
export function createPauses(app: AppContext) {
  const {appState} = app.platform;
  const holders = new Set<object>();
  const listeners = new Set<(polling: boolean) => void>();
  const isPolling = () =>
    !app.signal.aborted && appState.isActive() && holders.size === 0;
  let wasPolling = isPolling();

  function tellIfChanged() {
    if (wasPolling !== isPolling()) {
      wasPolling = !wasPolling;
      listeners.forEach(listener => listener(wasPolling));
    }
  }
  app.onStop(appState.onChange(tellIfChanged));

  return {
    isPolling,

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
