import {mdnsOf, networkOf, wifiOf} from 'app/samples/siteLinks';
import type {
  JoinFailure,
  Mdns,
  Network,
  NetworkState,
  ServiceRecord,
  Wifi,
} from 'platform/contracts';
import {fail} from 'tools/result';
import {pause} from 'tools/steps';
import type {Site} from 'simulator';
import {createListeners} from './listeners';

export function createMdns(site: Site) {
  const injected = createListeners<ServiceRecord>();
  const controls = {
    /** Multicast is blocked, or the local network is denied. */
    blocked: false,
    /** Browses started so far, and those not yet stopped. */
    browses: 0,
    active: 0,
    /** Reports any record to the browses that are running. */
    report: injected.tell,
  };
  const calls: Mdns = {
    browse(onRecord) {
      let running = true;
      const hear = (record: ServiceRecord) =>
        running && !controls.blocked && onRecord(record);
      const stops = [
        mdnsOf(site).browse(hear),
        injected.add(record => Promise.resolve(record).then(hear)),
      ];
      controls.browses++;
      controls.active++;
      return () => {
        controls.active -= Number(running);
        running = false;
        stops.forEach(stop => stop());
      };
    },
  };
  return Object.assign(controls, calls);
}

export function createWifi(site: Site) {
  const plain = wifiOf(site);
  let leaves = 0;
  const controls = {
    /** Every join fails this way while it is set. */
    failure: null as JoinFailure | null,
    /** How long the OS takes over a join. */
    joinMs: 0,
    /** Whether the OS tells the app the network's name. */
    tellsSsid: true,
    /** The networks that the app asked to join, oldest first. */
    joins: [] as string[],
    isBound: () => site.phone.bound,
    /** The person joins in the phone's settings; the app must still `adopt`. */
    joinByHand: (ssid: string, key: string) =>
      site.join(ssid, key, {byHand: true}),
  };
  const calls: Wifi = {
    ...plain,
    async join(ssid, key) {
      const leavesBefore = leaves;
      controls.joins.push(ssid);
      if (controls.joinMs) {
        await pause(controls.joinMs);
      }
      if (controls.failure || !site.phone.onWifi) {
        return fail(controls.failure ?? 'wifiOff');
      }
      return leaves === leavesBefore ? plain.join(ssid, key) : fail('refused');
    },
    leave(ssid) {
      leaves++;
      return plain.leave(ssid);
    },
    currentSsid: async () => (controls.tellsSsid ? plain.currentSsid() : null),
  };
  return Object.assign(controls, calls);
}

export function createNetwork(site: Site) {
  const changes = createListeners<NetworkState>();
  let override: Partial<NetworkState> = {};

  function state(): NetworkState {
    const {onWifi, ip, subnet} = site.phoneNetwork();
    return {onWifi, ip, subnet, ...(site.phone.reachesSite && override)};
  }

  let told = JSON.stringify(state());
  function tellIfChanged() {
    if (told !== (told = JSON.stringify(state()))) {
      changes.tell(state());
    }
  }
  site.onPhoneMove(tellIfChanged);

  const calls: Network = {
    ...networkOf(site),
    current: async () => state(),
    onChange: changes.add,
  };
  return {
    ...calls,
    /** Off Wi-Fi the site's devices are out of reach. `ip` and `subnet` are only reported. */
    set({onWifi = site.phone.onWifi, ...reported}: Partial<NetworkState>) {
      override = {...override, ...reported};
      site.phone.update(onWifi ? {onWifi} : {onWifi, joined: null});
    },
  };
}
