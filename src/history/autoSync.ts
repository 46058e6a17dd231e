import {devices, statusReceived} from 'devices/state';
import type {Watcher} from 'runtime/context';
import {MINUTE, SECOND} from 'tools/time';
import {selectSummary} from './selectors';
import {syncEnded} from './state';
import {runs, startSync} from './sync';

const SYNC_EVERY_MS = 15 * MINUTE;
const LONGEST_WAIT_MS = 16 * SYNC_EVERY_MS;
/** After giving way to the person, a sync goes on this much later. */
const RESUME_MS = MINUTE;
/** Long enough for the first polls and the first screen to come first. */
const SETTLE_MS = 2 * SECOND;
const DEVICES_AT_ONCE = 3;

/** Syncs devices that are online and due, the longest unsynced first, while the app is in front. */
export const autoSync: Watcher = app => {
  const waits = new Map<
    string,
    {since: number; ms: number; failures: number}
  >();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const lastSyncAt = (serial: string) =>
    selectSummary(app.getState(), serial).lastSyncAt ?? 0;
  // A phone's clock can be set back, and a wait must not stretch by that.
  const isOver = (since: number, ms: number) =>
    Math.abs(Date.now() - since) >= ms;
  const isDue = (serial: string) => {
    const wait = waits.get(serial);
    return (
      app.getState().presence[serial] === true &&
      !runs(app).has(serial) &&
      isOver(lastSyncAt(serial), SYNC_EVERY_MS) &&
      (!wait || isOver(wait.since, wait.ms))
    );
  };

  function startDue() {
    timer = undefined;
    if (app.platform.appState.isActive()) {
      Object.keys(devices.all(app.getState()))
        .filter(isDue)
        .sort((a, b) => lastSyncAt(a) - lastSyncAt(b))
        .slice(0, Math.max(0, DEVICES_AT_ONCE - runs(app).size))
        .forEach(serial => startSync(app, serial, 'sync'));
    }
  }
  const lookIn = (ms: number) => (timer ??= setTimeout(startDue, ms));

  const stops = [
    app.listen({
      actionCreator: statusReceived,
      effect: ({payload}) => {
        isDue(payload.serial) && lookIn(SETTLE_MS);
      },
    }),
    app.listen({
      actionCreator: syncEnded,
      effect: ({payload: {serial, ending}}) => {
        const before = waits.get(serial)?.failures ?? 0;
        const failures = {
          done: 0,
          failed: before + 1,
          stopped: before,
          gaveWay: before,
        }[ending];
        const ms = {
          done: 0,
          failed: Math.min(SYNC_EVERY_MS * 2 ** before, LONGEST_WAIT_MS),
          stopped: SYNC_EVERY_MS,
          gaveWay: RESUME_MS,
        }[ending];
        waits.set(serial, {since: Date.now(), ms, failures});
        clearTimeout(timer);
        timer = setTimeout(startDue, 0);
      },
    }),
  ];
  return () => {
    stops.forEach(stop => stop());
    clearTimeout(timer);
  };
};
