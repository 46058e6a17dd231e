import {devices} from 'devices/state';
import type {Watcher} from 'runtime/context';
import {MINUTE, SECOND} from 'tools/time';
import type {Unsubscribe} from 'types';
import {browseOf} from './browse';

const FIRST_WAIT_MS = 10 * SECOND;
const LONGEST_WAIT_MS = 2 * MINUTE;
/** Devices that drop out together share one fresh browse. */
const GATHER_MS = SECOND;

/**
 * Browses quietly: once when the app comes to the front or the network changes,
 * and for as long as a saved device is missing. It keeps listening, so that no
 * announcement is lost, and asks afresh less and less often.
 */
export const keepLookout: Watcher = app => {
  const browse = browseOf(app);
  let release: Unsubscribe | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasAskedLately = false;
  let {misses} = app.getState();

  function stop() {
    clearTimeout(timer);
    release?.();
    release = undefined;
  }

  function reviewIn(waitMs: number, thenMs = 2 * waitMs) {
    clearTimeout(timer);
    timer = setTimeout(() => {
      hasAskedLately = waitMs === GATHER_MS;
      if (Object.keys(misses).length === 0) {
        return stop();
      }
      browse.restart();
      reviewIn(Math.min(thenMs, LONGEST_WAIT_MS));
    }, waitMs);
  }

  function begin() {
    if (
      app.services.poller.isPolling() &&
      Object.keys(devices.all(app.getState())).length
    ) {
      release ??= browse.hold();
      hasAskedLately = true;
      reviewIn(FIRST_WAIT_MS);
    }
  }

  function onChange() {
    const before = misses;
    misses = app.getState().misses;
    if (misses === before) {
      return;
    }
    const missing = Object.keys(misses);
    const isNews = missing.some(serial => !before[serial]);
    if (isNews && !release) {
      begin();
    } else if (isNews && !hasAskedLately) {
      hasAskedLately = true;
      reviewIn(GATHER_MS, FIRST_WAIT_MS);
    } else if (missing.length === 0 && !hasAskedLately) {
      stop();
    }
  }

  const stops = [
    app.subscribe(onChange),
    app.platform.network.onChange(begin),
    app.services.poller.onPollingChange(polling =>
      polling ? begin() : stop(),
    ),
    stop,
  ];
  begin();
  return () => stops.forEach(each => each());
};
