import {devices, statusReceived} from 'devices/state';
import type {NetworkState} from 'platform/contracts';
import type {Watcher} from 'runtime/context';
import {strings} from 'strings';
import {MINUTE} from 'tools/time';
import {selectIsWatched} from './monitors';
import {clearAlert, quietly, raiseAlert} from './alerts';

const BATTERY_LOW_PCT = 20;
const BATTERY_FINE_PCT = 30;
const SILENT_MS = 30 * MINUTE;

export const watchBatteries: Watcher = app =>
  app.listen({
    actionCreator: statusReceived,
    effect: ({payload: {serial, status}}) => {
      const {power, batteryPct} = status;
      const words = strings.alerts.battery;
      if (power === 'mains' || (batteryPct ?? 0) >= BATTERY_FINE_PCT) {
        clearAlert(app, serial, 'battery');
      } else if (batteryPct !== null && batteryPct <= BATTERY_LOW_PCT) {
        raiseAlert(app, serial, {
          condition: 'battery',
          tone: 'warning',
          title: words.title,
          body: words.body(batteryPct),
        });
      }
    },
  });

/**
 * Silence counts only while the app is in front, and only for a device that has
 * answered since the phone last changed network, so leaving the site raises nothing.
 */
export const watchSilence: Watcher = app => {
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
  const check = () => {
    const state = app.getState();
    for (const [serial, at] of heardAt) {
      if (
        appState.isActive() &&
        Date.now() - Math.max(at, activeSince) >= SILENT_MS &&
        !state.presence[serial] &&
        devices.one(state, serial) &&
        selectIsWatched(state, serial)
      ) {
        raiseAlert(app, serial, {
          condition: 'silent',
          tone: 'warning',
          ...strings.alerts.silent,
        });
      }
    }
  };

  quietly(network.current().then(notePlace));
  const timer = setInterval(check, MINUTE);
  const stops = [
    () => clearInterval(timer),
    network.onChange(notePlace),
    appState.onChange(() => {
      activeSince = Date.now();
      quietly(network.current().then(notePlace));
    }),
    app.listen({
      actionCreator: statusReceived,
      effect: ({payload: {serial}}) => {
        heardAt.set(serial, Date.now());
        clearAlert(app, serial, 'silent');
      },
    }),
  ];
  return () => stops.forEach(stop => stop());
};
