import {selectSettings} from 'storage/preferences';
import type {AppContext} from 'runtime/context';
import {MINUTE, SECOND} from 'tools/time';
import {
  devices,
  presenceChanged,
  presenceForgotten,
  statusReceived,
  type LiveStatus,
} from '../state';
import {updateDevice} from '../update';

const INTERVALS_UNTIL_OFFLINE = 3;
const STORE_LAST_SEEN_MS = MINUTE;

export const intervalOf = (app: AppContext) =>
  selectSettings(app.getState()).refreshSeconds * SECOND;

export type Presence = ReturnType<typeof createPresence>;

/** Who is online. A timer takes a device offline, whatever its polls are doing. */
export function createPresence(app: AppContext) {
  const heardAt = new Map<string, number>();
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  const graceMs = () => INTERVALS_UNTIL_OFFLINE * intervalOf(app);
  const storedAt = (serial: string) =>
    devices.one(app.getState(), serial)?.lastSeenAt ?? -Infinity;
  const lastSeen = (serial: string) => heardAt.get(serial) ?? storedAt(serial);
  const isLongAgo = (serial: string) =>
    Math.abs(Date.now() - lastSeen(serial)) > graceMs();

  function storeLastSeen(serial: string) {
    const lastSeenAt = heardAt.get(serial);
    if (lastSeenAt !== undefined) {
      updateDevice(app, serial, {lastSeenAt});
    }
  }

  function goOffline(serial: string) {
    storeLastSeen(serial);
    if (app.getState().presence[serial] !== false) {
      app.dispatch(presenceChanged({serial, online: false}));
    }
  }

  function disarm(serial: string) {
    clearTimeout(timers.get(serial));
    timers.delete(serial);
  }

  /** Gives a device its three intervals, from now. */
  function expect(serial: string) {
    disarm(serial);
    timers.set(
      serial,
      setTimeout(() => goOffline(serial), graceMs()),
    );
  }

  return {
    expect,
    lastSeen,

    /** Any sign of life. The status goes first, so that an old one never looks current. */
    heard(serial: string, status?: LiveStatus) {
      const wasOnline = app.getState().presence[serial];
      heardAt.set(serial, Date.now());
      expect(serial);
      if (status) {
        app.dispatch(statusReceived({serial, status}));
      }
      if (!wasOnline) {
        app.dispatch(presenceChanged({serial, online: true}));
      }
      if (Math.abs(Date.now() - storedAt(serial)) >= STORE_LAST_SEEN_MS) {
        storeLastSeen(serial);
      }
    },

    /** A device that has not answered lately has no grace to wait out. */
    missed(serial: string) {
      if (app.getState().presence[serial] === undefined && isLongAgo(serial)) {
        goOffline(serial);
      }
    },

    /** Takes nobody offline until they are expected again. */
    rest() {
      [...timers.keys()].forEach(disarm);
      [...heardAt.keys()].forEach(storeLastSeen);
    },

    drop(serial: string) {
      disarm(serial);
      heardAt.delete(serial);
    },

    /** What was true before the app went to the background is not shown as current. */
    forgetStale() {
      const stale = Object.entries(app.getState().presence)
        .filter(([serial, online]) => online && isLongAgo(serial))
        .map(([serial]) => serial);
      if (stale.length > 0) {
        app.dispatch(presenceForgotten(stale));
      }
    },
  };
}
