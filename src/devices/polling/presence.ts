import {SLOW_REPLY_MS} from 'protocol/deviceClient';
import type {AppContext, RootState} from 'runtime/context';
import {selectSettings} from 'storage/preferences';
import {MINUTE, SECOND} from 'tools/time';
import {
  devices,
  lastHealth,
  presenceChanged,
  presenceForgotten,
  selectLastSeenAt,
  statusReceived,
  transferMoved,
  type LiveStatus,
} from '../state';
import {updateDevice} from '../update';

const INTERVALS_UNTIL_OFFLINE = 3;
/** Only a crash needs this: the time and health are also stored whenever answers or polling stop. */
const STORE_LAST_SEEN_MS = 30 * MINUTE;

export const intervalOf = (state: RootState) =>
  state.pollsInBackground
    ? MINUTE
    : selectSettings(state).refreshSeconds * SECOND;

/** The time for which a device has been expected to answer. */
interface Silence {
  since: number;
  timer: ReturnType<typeof setTimeout>;
  hasMissed: boolean;
  isOverdue: boolean;
}

export type Presence = ReturnType<typeof createPresence>;

/** Who is online. A device goes offline after three silent intervals with a missed poll. */
export function createPresence(app: AppContext) {
  const silences = new Map<string, Silence>();

  const graceMs = () => INTERVALS_UNTIL_OFFLINE * intervalOf(app.getState());
  const ageOf = (time: number | null | undefined) =>
    Math.abs(Date.now() - (time ?? -Infinity));
  const unseenFor = (serial: string) =>
    ageOf(selectLastSeenAt(app.getState(), serial));

  function remember(serial: string) {
    const status = app.getState().statuses[serial];
    const lastSeenAt = selectLastSeenAt(app.getState(), serial);
    updateDevice(app, serial, {lastSeenAt});
    if (status) {
      const {rssi, power, batteryPct} = status;
      app.dispatch(lastHealth.put(serial, {rssi, power, batteryPct}));
    }
  }

  function goOffline(serial: string) {
    if (app.getState().presence[serial] !== false) {
      remember(serial);
      app.dispatch(presenceChanged({serial, online: false}));
    }
  }

  function drop(serial: string) {
    clearTimeout(silences.get(serial)?.timer);
    silences.delete(serial);
  }

  /** With no miss yet, its poll is waiting behind a slow call of ours, which gets its time. */
  function onOverdue(serial: string, silence: Silence) {
    silence.isOverdue = true;
    if (silence.hasMissed) {
      goOffline(serial);
    } else {
      silence.timer = setTimeout(() => goOffline(serial), SLOW_REPLY_MS);
    }
  }

  /** Counts three intervals from the start of a device's silence, or else from now. */
  function expect(serial: string) {
    const {since = Date.now(), hasMissed = false} = silences.get(serial) ?? {};
    drop(serial);
    const silence: Silence = {
      since,
      hasMissed,
      isOverdue: false,
      timer: setTimeout(
        () => onOverdue(serial, silence),
        Math.max(0, graceMs() - ageOf(since)),
      ),
    };
    silences.set(serial, silence);
  }

  return {
    expect,
    drop,

    /** A status, or bytes of a transfer. The status goes first, so that an old one never looks current. */
    heard(serial: string, status?: LiveStatus) {
      const wasOnline = app.getState().presence[serial];
      drop(serial);
      expect(serial);
      if (status) {
        app.dispatch(statusReceived({serial, status}));
      } else if (unseenFor(serial) >= SECOND) {
        app.dispatch(transferMoved({serial, at: Date.now()}));
      }
      if (!wasOnline) {
        app.dispatch(presenceChanged({serial, online: true}));
      }
      const stored = devices.one(app.getState(), serial)?.lastSeenAt;
      if (ageOf(stored) >= STORE_LAST_SEEN_MS) {
        remember(serial);
      }
    },

    /** A device that has not answered lately has no grace to wait out. */
    missed(serial: string) {
      const silence = silences.get(serial);
      const isUnknown = app.getState().presence[serial] === undefined;
      if (silence) {
        silence.hasMissed = true;
      }
      if (silence?.isOverdue || (isUnknown && unseenFor(serial) > graceMs())) {
        goOffline(serial);
      }
    },

    /** Takes nobody offline until they are expected again. */
    rest() {
      for (const serial of [...silences.keys()]) {
        drop(serial);
        remember(serial);
      }
    },

    /** What was true before the app went to the background is not shown as current. */
    forgetStale() {
      const stale = Object.entries(app.getState().presence)
        .filter(([serial, online]) => online && unseenFor(serial) > graceMs())
        .map(([serial]) => serial);
      if (stale.length > 0) {
        app.dispatch(presenceForgotten(stale));
      }
    },
  };
}
