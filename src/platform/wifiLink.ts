import NetInfo, {type NetInfoWifiState} from '@react-native-community/netinfo';
import {Platform} from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import type {Unsubscribe} from 'types';

// Left alone, the library asks a Google server whether the internet is there.
NetInfo.configure({
  reachabilityShouldRun: () => false,
  shouldFetchWiFiSSID: true,
});

export interface WifiLink {
  ip: string | null;
  subnet: string | null;
  /** Null where the OS withholds it. Android drops every `"` from it. */
  ssid: string | null;
}

const known = (address?: string | null) =>
  address && address !== '0.0.0.0' ? address : null;

/** The phone's Wi-Fi, also while mobile data carries its other traffic. Never prompts. */
export async function readWifiLink(): Promise<WifiLink> {
  const {details} = (await NetInfo.fetch('wifi')) as NetInfoWifiState;
  // On Android NetInfo gives no address where it ends in .0 or .255.
  const ip = known(
    details.ipAddress ??
      (Platform.OS === 'android' ? await WifiManager.getIP() : null),
  );
  return {ip, subnet: ip && known(details.subnet), ssid: details.ssid ?? null};
}

/** The kind of network that traffic takes while the app is bound to none. */
export const readDefaultRoute = async (): Promise<string> =>
  (await NetInfo.fetch()).type;

export const onDefaultRouteChange = (listener: () => void): Unsubscribe =>
  NetInfo.addEventListener(listener);
