import type {Handset} from './contracts';

const BUZZ_MS = 40;

export const handset: Handset = {
  isInFront: () => !document.hidden,

  onFrontChange(listener) {
    const tell = () => listener(!document.hidden);
    document.addEventListener('visibilitychange', tell);
    return () => document.removeEventListener('visibilitychange', tell);
  },

  keepAwake() {
    const request = () => navigator.wakeLock?.request().catch(() => undefined);
    let lock = request();
    // The browser drops the lock whenever the page is hidden.
    const stopWatching = handset.onFrontChange(inFront => {
      lock = inFront ? request() : lock;
    });
    return () => {
      stopWatching();
      void lock?.then(held => held?.release());
    };
  },

  buzz: () => {
    navigator.vibrate?.(BUZZ_MS);
  },
};
