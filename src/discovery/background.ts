import {devices} from 'devices';
import type {AppContext} from 'runtime/context';
import {MINUTE, SECOND} from 'tools/time';
import type {Unsubscribe} from 'types';
import type {Browser} from './browser';

const FIRST_WAIT_MS = 10 * SECOND;
const LONGEST_WAIT_MS = 2 * MINUTE;
/** Devices that drop out together share one restart. */
const DEBOUNCE_MS = SECOND;

/**
 * Browses once when the app comes to the front or the network changes, and for
 * as long as a saved device is missing. The browse keeps running, so that no
 * announcement is lost, and is restarted less and less often.
 */
export function startBackgroundDiscovery(app: AppContext, browser: Browser) {
  const {poller} = app.services;
  const missing = () => Object.keys(app.getState().misses);
  let stopBrowsing: Unsubscribe | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasAskedLately = false;

  function stop() {
    clearTimeout(timer);
    stopBrowsing?.();
    stopBrowsing = undefined;
  }

  function restartIn(waitMs: number, nextWaitMs = 2 * waitMs) {
    clearTimeout(timer);
    timer = setTimeout(() => {
      hasAskedLately = waitMs === DEBOUNCE_MS;
      if (missing().length === 0) {
        return stop();
      }
      browser.restart();
      restartIn(Math.min(nextWaitMs, LONGEST_WAIT_MS));
    }, waitMs);
  }

  function start() {
    if (poller.isPolling() && Object.keys(devices.all(app.getState())).length) {
      stopBrowsing ??= browser.start();
      hasAskedLately = true;
      restartIn(FIRST_WAIT_MS);
    }
  }

  app.listen({
    predicate: (_, state, before) => state.misses !== before.misses,
    effect(_, {getOriginalState}) {
      const before = getOriginalState().misses;
      const isNewlyMissing = missing().some(serial => !before[serial]);
      if (isNewlyMissing && !stopBrowsing) {
        start();
      } else if (isNewlyMissing && !hasAskedLately) {
        hasAskedLately = true;
        restartIn(DEBOUNCE_MS, FIRST_WAIT_MS);
      } else if (missing().length === 0 && !hasAskedLately) {
        stop();
      }
    },
  });
  app.onStop(
    app.platform.network.onChange(start),
    poller.onPollingChange(polling => (polling ? start() : stop())),
    stop,
  );
  start();
}
