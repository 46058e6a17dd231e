/** Conditions that show in a device's replies and not in its readings. */
import {devices, statusReceived} from 'devices/state';
import type {NetworkState} from 'platform/contracts';
import {type AppContext, every} from 'runtime/context';
import {MINUTE} from 'tools/time';
import {endAlert, raiseAlert} from './update';

const BATTERY_LOW_PCT = 20;
const BATTERY_FINE_PCT = 30;
const SILENT_MS = 30 * MINUTE;

function detectLowBattery(app: AppContext) {
  app.listen({
    actionCreator: statusReceived,
    effect({payload: {serial, status}}) {
      const {power, batteryPct} = status;
      if (power === 'mains' || (batteryPct ?? 0) >= BATTERY_FINE_PCT) {
        endAlert(app, serial, 'battery');
      } else if (batteryPct !== null && batteryPct <= BATTERY_LOW_PCT) {
        raiseAlert(app, serial, {
          kind: 'battery',
          figures: {percent: batteryPct},
        });
      }
    },
  });
}

/**
 * Silence counts only while the app is on screen, and only for a device that has
 * answered since the phone last changed network, so leaving the site raises nothing.
 */
function detectSilence(app: AppContext) {
  const {network, appState} = app.platform;
  const heardAt = new Map<string, number>();
  let activeSince = Date.now();
  let place: string | undefined;

  const notePlace = ({onWifi, ip}: NetworkState) => {
    const next = `${onWifi} ${ip}`;
    if (place !== undefined && next !== place) {
      heardAt.clear();
    }
    place = next;
  };
  const findPlace = () =>
    network.current().then(notePlace, app.log.failure('Reading the network'));

  void findPlace();
  app.onStop(
    network.onChange(notePlace),
    appState.onChange(() => {
      activeSince = Date.now();
      void findPlace();
    }),
  );
  app.listen({
    actionCreator: statusReceived,
    effect({payload: {serial}}) {
      heardAt.set(serial, Date.now());
      endAlert(app, serial, 'silent');
    },
  });
  every(app, MINUTE, () => {
    const state = app.getState();
    for (const [serial, at] of heardAt) {
      if (
        appState.isActive() &&
        Date.now() - Math.max(at, activeSince) >= SILENT_MS &&
        !state.presence[serial] &&
        devices.one(state, serial) &&
        app.services.monitors.isMonitored(state, serial)
      ) {
        raiseAlert(app, serial, {kind: 'silent', figures: {}, start: at});
      }
    }
  });
}

export function startDetectors(app: AppContext): void {
  detectLowBattery(app);
  detectSilence(app);
}
