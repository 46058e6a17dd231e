/** The phone's side of a simulated site. */
import type {Mdns, Network, ServiceRecord, Wifi} from 'platform/contracts';
import type {Site} from 'simulator';
import {fail, ok} from 'tools/result';

export const mdnsOf = (site: Site): Mdns => ({
  browse(onRecord) {
    let isBrowsing = true;
    // A record never arrives inside the call that asks for it.
    const hear = (record: ServiceRecord) =>
      Promise.resolve().then(() => isBrowsing && onRecord(record));
    const stop = site.onAdvert(hear);
    site.adverts().forEach(hear);
    return () => {
      isBrowsing = false;
      stop();
    };
  },
});

export function wifiOf(site: Site): Wifi {
  let leaves = 0;
  return {
    async join(ssid, key) {
      const leavesBefore = leaves;
      const address = await site.join(ssid, key);
      if (address && leaves !== leavesBefore) {
        site.leave();
        return fail('refused');
      }
      return address ? ok(undefined) : fail('refused');
    },
    adopt: async () => site.bind(),
    async accessPointAddresses(ssid) {
      const address = site.accessPointAddress(ssid);
      return address ? [address] : [];
    },
    async leave() {
      leaves++;
      site.leave();
    },
    currentSsid: async () => site.phoneNetwork().ssid,
  };
}

export const networkOf = (site: Site): Network => ({
  current: async () => site.phoneNetwork(),
  onChange: listener => site.onPhoneMove(() => listener(site.phoneNetwork())),
  deviceOrigin: async ({host, port}) => `http://${host}:${port}`,
  internetUrl: url => url,
  withInternet: job => job(),
});
