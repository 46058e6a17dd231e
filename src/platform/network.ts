import {Platform} from 'react-native';
import type {Unsubscribe} from 'types';
import {routeToDevices, routeToInternet} from './binding';
import type {Network, NetworkState} from './contracts';
import {onDefaultRouteChange, readWifiLink, type WifiLink} from './wifiLink';

/** The OS reports only the default network's changes, and Wi-Fi may not be that one. */
const LOOK_EVERY_MS = Platform.OS === 'android' ? 3000 : 10000;

const toState = ({ip, subnet}: WifiLink): NetworkState => ({
  onWifi: ip !== null,
  ip,
  subnet,
});

const subscribers = new Set<{listener(state: NetworkState): void}>();
let stopWatching = () => {};

function watch(): Unsubscribe {
  let last: WifiLink | undefined;
  const look = async () => {
    const link = await readWifiLink();
    const before = last ?? link;
    last = link;
    // A name appears or goes with location access, while the network stays the same.
    const isRenamed = before.ssid && link.ssid && before.ssid !== link.ssid;
    if (isRenamed || before.ip !== link.ip || before.subnet !== link.subnet) {
      [...subscribers].forEach(({listener}) => listener(toState(link)));
    }
  };
  void look();
  const timer = setInterval(look, LOOK_EVERY_MS);
  const stopListening = onDefaultRouteChange(look);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}

export const network: Network = {
  current: async () => toState(await readWifiLink()),
  onChange(listener) {
    const subscriber = {listener};
    if (subscribers.add(subscriber).size === 1) {
      stopWatching = watch();
    }
    return () => {
      if (subscribers.delete(subscriber) && subscribers.size === 0) {
        stopWatching();
      }
    };
  },
  async deviceOrigin({host, port}) {
    await routeToDevices();
    return `http://${host}:${port}`;
  },
  internetUrl: url => url,
  withInternet: routeToInternet,
};
