import {
  addressOf,
  devices,
  isOldReading,
  isSameAddress,
  statusReceived,
} from 'devices';
import type {AppContext} from 'runtime/context';
import {HOUR, MINUTE, SECOND} from 'tools/time';
import type {Address} from 'types';
import {selectDeviceTime, selectSummary} from './selectors';
import {syncEnded} from './state';
import {startSync} from './sync';

const SYNC_EVERY_MS = 15 * MINUTE;
const LONGEST_WAIT_MS = 16 * SYNC_EVERY_MS;
/** What a device is asked to send while polls cover all that is monitored. */
const IDLE_BYTES_AN_HOUR = 1_000_000;
/** After giving way to the person, a sync goes on this much later. */
const RESUME_MS = MINUTE;
/** Long enough for the first polls and the first screen to come first. */
const SETTLE_MS = 2 * SECOND;
const DEVICES_AT_ONCE = 3;
/** A sync that takes longer no longer keeps others waiting. */
const SLOW_MS = 10 * SECOND;

/** A phone's clock can be set back, and a wait must not stretch by that. */
const isOver = (since: number, ms: number) =>
  Math.abs(Date.now() - since) >= ms;

/** Whether polls have given every monitored reading since the last sync. */
function pollsCover(app: AppContext, serial: string, lastSyncAt: number) {
  const {history} = app.services;
  const state = app.getState();
  const status = state.statuses[serial];
  const keys = history.monitoredKeys?.(serial) ?? [];
  return (
    (history.of(serial).polls?.unbrokenSince ?? Infinity) <= lastSyncAt &&
    !!status &&
    !isOldReading(status, selectDeviceTime(state, serial, Date.now())) &&
    keys.every(key =>
      status.readings.some(one => one.key === key && one.value !== null),
    )
  );
}

/** Syncs devices that are being polled and are due, the longest unsynced first. */
export function startAutoSync(app: AppContext): void {
  const waits = new Map<
    string,
    {since: number; ms: number; failures: number; address?: Address}
  >();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const addressNow = (serial: string) =>
    addressOf(devices.one(app.getState(), serial));
  const lastSyncAt = (serial: string) =>
    selectSummary(app.getState(), serial).lastSyncAt ?? 0;

  function isDue(serial: string) {
    const wait = waits.get(serial);
    const since = lastSyncAt(serial);
    const {newestBytes} = selectSummary(app.getState(), serial);
    return (
      isOver(since, SYNC_EVERY_MS) &&
      app.getState().presence[serial] === true &&
      !app.services.history.syncs.has(serial) &&
      (!wait ||
        isOver(wait.since, wait.ms) ||
        !isSameAddress(wait.address, addressNow(serial))) &&
      (isOver(since, (newestBytes / IDLE_BYTES_AN_HOUR) * HOUR) ||
        !pollsCover(app, serial, since))
    );
  }

  function startDue() {
    timer = undefined;
    const busy = [...app.services.history.syncs.values()].filter(
      ({startedAt}) => !isOver(startedAt, SLOW_MS),
    );
    if (app.services.poller.isPolling()) {
      Object.keys(devices.all(app.getState()))
        .filter(isDue)
        .sort((a, b) => lastSyncAt(a) - lastSyncAt(b))
        .slice(0, Math.max(0, DEVICES_AT_ONCE - busy.length))
        .forEach(serial => startSync(app, serial, 'sync'));
    }
  }

  app.on(statusReceived, ({serial}) => {
    if (!timer && isDue(serial)) {
      timer = setTimeout(startDue, SETTLE_MS);
    }
  });
  app.listen({
    actionCreator: syncEnded,
    effect({payload: {serial, ending, address}}) {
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
      waits.set(serial, {since: Date.now(), ms, failures, address});
      clearTimeout(timer);
      timer = setTimeout(startDue, 0);
    },
  });
  app.onStop(() => clearTimeout(timer));
}
