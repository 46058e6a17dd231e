/** Conditions that show in a device's replies and not in its readings. */
import {
  devices,
  lastHealth,
  type LiveStatus,
  selectIsHere,
  selectLastSeenAt,
  statusReceived,
  wifiChanged,
} from 'devices';
import {strings} from 'strings';
import {type AppContext, every} from 'runtime/context';
import {MINUTE} from 'tools/time';
import {show} from './notify';
import {endAlert, raiseAlert} from './update';

const BATTERY_LOW_PCT = 20;
const BATTERY_FINE_PCT = 30;
const SILENT_MS = 30 * MINUTE;

function detectLowBattery(
  app: AppContext,
  serial: string,
  {power, batteryPct}: LiveStatus,
) {
  if (power === 'mains' || (batteryPct ?? 0) >= BATTERY_FINE_PCT) {
    endAlert(app, serial, 'battery');
  } else if (batteryPct !== null && batteryPct <= BATTERY_LOW_PCT) {
    raiseAlert(app, serial, {kind: 'battery', figures: {percent: batteryPct}});
  }
}

/** A device that never had mains has lost none. */
function detectMainsLoss(
  app: AppContext,
  serial: string,
  {rssi, power, batteryPct}: LiveStatus,
) {
  const before = lastHealth.one(app.getState(), serial)?.power;
  if (power === null || power === before) {
    return;
  }
  app.dispatch(lastHealth.put(serial, {rssi, power, batteryPct}));
  if (power === 'mains' && endAlert(app, serial, 'mains')) {
    show(app, serial, `${serial}/mains`, strings.alerts.mains.restored);
  } else if (before === 'mains') {
    raiseAlert(app, serial, {kind: 'mains', figures: {}});
  }
}

/** Silence counts only while a device is polled and its site is here, so leaving the site raises nothing. */
function detectSilence(app: AppContext) {
  const {poller, monitors} = app.services;
  let listeningSince = Date.now();
  /** When each device that is here, and has not answered, was first missed. */
  let missedSince = new Map<string, number>();
  const startAfresh = () => {
    listeningSince = Date.now();
  };
  app.onStop(poller.onPollingChange(startAfresh));
  app.listen({actionCreator: wifiChanged, effect: startAfresh});

  every(app, MINUTE, () => {
    const state = app.getState();
    const here = Object.keys(devices.all(state)).filter(
      serial => state.onWifi && selectIsHere(state, serial),
    );
    missedSince = new Map(
      here
        .filter(serial => !state.answeredHere[serial])
        .map(serial => [serial, missedSince.get(serial) ?? Date.now()]),
    );
    for (const serial of here) {
      const start =
        selectLastSeenAt(state, serial) ??
        missedSince.get(serial) ??
        Date.now();
      const since = Math.max(
        start,
        listeningSince,
        missedSince.get(serial) ?? 0,
      );
      if (
        !state.presence[serial] &&
        Date.now() - since >= SILENT_MS &&
        poller.isPolled(serial) &&
        monitors.isMonitored(state, serial)
      ) {
        raiseAlert(app, serial, {kind: 'silent', figures: {}, start});
      }
    }
  });
}

export function startDetectors(app: AppContext): void {
  app.listen({
    // Most replies say nothing new of the power, and follow another.
    predicate: (
      action,
      _,
      before,
    ): action is ReturnType<typeof statusReceived> => {
      if (!statusReceived.match(action)) {
        return false;
      }
      const {serial, status} = action.payload;
      const last = before.presence[serial]
        ? before.statuses[serial]
        : undefined;
      return (
        last?.power !== status.power ||
        last.batteryPct !== status.batteryPct ||
        status.receivedAt - last.receivedAt > MINUTE
      );
    },
    effect({payload: {serial, status}}) {
      endAlert(app, serial, 'silent');
      detectLowBattery(app, serial, status);
      detectMainsLoss(app, serial, status);
    },
  });
  detectSilence(app);
}
