/** Which network the phone is on, as far as that can be told without its name. */
import {createAction, createReducer} from '@reduxjs/toolkit';
import type {NetworkState} from 'platform/contracts';
import type {AppContext} from 'runtime/context';
import {MINUTE} from 'tools/time';

/** Wi-Fi that comes back this soon with the same address is the same network, as after a router's restart. */
const BRIEF_OUTAGE = 10 * MINUTE;

export const wifiChanged = createAction<boolean>('network/wifiChanged');
/** The phone may now be somewhere else. */
export const networkChanged = createAction('network/changed');

/** Whether the phone is on Wi-Fi; null until that is known. */
export const onWifi = createReducer(null as boolean | null, builder =>
  builder.addCase(wifiChanged, (_, {payload}) => payload),
);

export function trackNetwork(app: AppContext): void {
  const {network, appState} = app.platform;
  let last: {ip: string | null; lostAt?: number} | undefined;

  function store(next: NetworkState) {
    if (!next.onWifi) {
      last = last && {lostAt: Date.now(), ...last};
    } else {
      if (
        last &&
        (last.ip !== next.ip ||
          Date.now() - (last.lostAt ?? Infinity) > BRIEF_OUTAGE)
      ) {
        app.dispatch(networkChanged());
      }
      last = {ip: next.ip};
    }
    if (app.getState().onWifi !== next.onWifi) {
      app.dispatch(wifiChanged(next.onWifi));
    }
  }

  const read = () =>
    network.current().then(store, app.log.failure('Reading the network'));
  app.onStop(
    network.onChange(store),
    appState.onChange(active => active && read()),
  );
  void read();
}
