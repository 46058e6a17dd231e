import {appState} from './appState.web';
import type {Feedback} from './contracts';
import {reportFailure} from './failures';

const VIBRATION_MS = 40;

export const feedback: Feedback = {
  keepAwake() {
    const request = () =>
      navigator.wakeLock
        ?.request()
        .catch(reportFailure('Keeping the screen on'));
    let lock = request();
    // The browser drops the lock whenever the page is hidden.
    const unsubscribe = appState.onChange(active => {
      lock = active ? request() : lock;
    });
    return () => {
      unsubscribe();
      void lock?.then(held => held?.release());
    };
  },

  vibrate: () => {
    navigator.vibrate?.(VIBRATION_MS);
  },
};
