import type {NetworkState} from 'platform/contracts';
import type {AppContext} from 'runtime/context';
import {startBackgroundDiscovery} from './background';
import {createBrowser, type Browser} from './browser';
import {followAddresses} from './follow';
import {wifiChanged} from './state';

declare module 'runtime/context' {
  interface Services {
    discovery: Browser;
  }
}

function trackWifi(app: AppContext) {
  const {network, appState} = app.platform;
  const store = ({onWifi}: NetworkState) => {
    if (app.getState().onWifi !== onWifi) {
      app.dispatch(wifiChanged(onWifi));
    }
  };
  const read = () =>
    network.current().then(store, app.log.failure('Reading the network'));
  app.onStop(
    network.onChange(store),
    appState.onChange(active => active && read()),
  );
  void read();
}

/** Browses mDNS for the whole app, and keeps saved devices' addresses current. */
export function createDiscoveryService(app: AppContext): Browser {
  const browser = createBrowser(app);
  trackWifi(app);
  followAddresses(app, browser);
  startBackgroundDiscovery(app, browser);
  return browser;
}
