import {Platform} from 'react-native';
import {routeToDevices, routeToInternet} from './binding';
import type {Network, NetworkState} from './contracts';
import {onDefaultRouteChange, readWifiLink} from './wifiLink';

/** The OS reports only the default network's changes, and Wi-Fi may not be that one. */
const LOOK_EVERY_MS = Platform.OS === 'android' ? 3000 : 10000;

async function current(): Promise<NetworkState> {
  const {ip, subnet} = await readWifiLink();
  return {onWifi: ip !== null, ip, subnet};
}

export const network: Network = {
  current,
  onChange(listener) {
    let last: string | undefined;
    let isListening = true;
    const look = async () => {
      const {ip, subnet, ssid} = await readWifiLink();
      const seen = JSON.stringify([ip, subnet, ssid]);
      const isChange = last !== undefined && seen !== last;
      last = seen;
      if (isChange && isListening) {
        listener({onWifi: ip !== null, ip, subnet});
      }
    };
    void look();
    const timer = setInterval(look, LOOK_EVERY_MS);
    const stopListening = onDefaultRouteChange(look);
    return () => {
      isListening = false;
      clearInterval(timer);
      stopListening();
    };
  },
  async deviceOrigin({host, port}) {
    await routeToDevices();
    return `http://${host}:${port}`;
  },
  internetUrl: url => url,
  withInternet: routeToInternet,
};
