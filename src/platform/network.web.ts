import {MINUTE, SECOND} from 'tools/time';
import {askHost, hostSettings} from './browser/host.web';
import {INTERNET_PATH} from './browser/hostCalls';
import type {Network, NetworkState} from './contracts';

const WATCH_MS = SECOND;
/** A restarted host has other relay ports, so none is trusted for long. */
const RELAY_KEPT_MS = MINUTE / 2;
const OFF: NetworkState = {onWifi: false, ip: null, subnet: null};

const relays = new Map<string, {origin: string; until: number}>();

async function current(): Promise<NetworkState> {
  await hostSettings;
  try {
    const {onWifi, ip, subnet} = await askHost('network');
    return {onWifi, ip, subnet};
  } catch {
    relays.clear();
    return OFF;
  }
}

export const network: Network = {
  current,

  onChange(listener) {
    let watching = true;
    let known: string | undefined;
    async function look() {
      const state = await current();
      const seen = JSON.stringify(state);
      if (watching) {
        setTimeout(look, WATCH_MS);
        if (seen !== (known ?? seen)) {
          listener(state);
        }
        known = seen;
      }
    }
    void look();
    return () => {
      watching = false;
    };
  },

  async deviceOrigin({host, port}) {
    const key = `${host}:${port}`;
    let relay = relays.get(key);
    if (!relay || relay.until < Date.now()) {
      await hostSettings;
      const origin = await askHost('relay', {host, port});
      relay = {origin, until: Date.now() + RELAY_KEPT_MS};
      relays.set(key, relay);
    }
    return relay.origin;
  },

  internetUrl: url =>
    `${location.origin}${INTERNET_PATH}?url=${encodeURIComponent(url)}`,

  withInternet: job => job(),
};
