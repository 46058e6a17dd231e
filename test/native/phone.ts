/** The real Wi-Fi, network and mDNS adapters on a fake phone, for tests with real servers. */
import type {Network} from 'platform/contracts';
import {mdns} from 'platform/mdns';
import {network} from 'platform/network';
import {wifi} from 'platform/wifi';
import type {Address} from 'types';
import {radio} from './radio';
import {system} from './system';
import {bonjour} from './zeroconf';

interface Hooks {
  /** Where that setup network's device listens, or null if the join fails. */
  onJoin(ssid: string, key: string): Address | null | Promise<Address | null>;
  onLeave?(ssid: string): void;
  /** Where the site's router listens. It has the first address of the site's subnet. */
  router?: Address;
}

/** The first address of the subnet that the fake gives a setup network. */
const ACCESS_POINT = '127.0.7.1';
const ROUTER = '127.0.0.1';

/**
 * Starts a phone on the site's Wi-Fi with mobile data on. Its `network` has no
 * origin for an address that the phone's traffic would not reach at that moment.
 */
export function startPhone({onJoin, onLeave = () => {}, router}: Hooks) {
  [system, radio, bonjour].forEach(fake => fake.reset());
  const devices = new Map<string, Address | null>();
  radio.onLeave = onLeave;
  radio.onJoin = async (ssid, key) =>
    devices.set(ssid, await onJoin(ssid, key)).get(ssid) !== null;

  function follow(address: Address): Address | null | undefined {
    const route = radio.localRoute();
    if (route === radio.site?.ssid) {
      return address.port !== 80
        ? address
        : address.host === ROUTER
          ? router
          : null;
    }
    return route && address.host === ACCESS_POINT ? devices.get(route) : null;
  }

  const deviceOrigin: Network['deviceOrigin'] = async address => {
    await network.deviceOrigin(address);
    const server = follow(address);
    if (!server) {
      throw new Error(`The phone has no route to ${address.host}.`);
    }
    return `http://${server.host}:${server.port}`;
  };

  return {
    adapters: {wifi, mdns, network: {...network, deviceOrigin}},
    announce: bonjour.announce,
    isBound: radio.isBound,
    /** The person joins in the phone's settings. */
    async joinByHand(ssid: string, key: string) {
      if (await radio.onJoin(ssid, key)) {
        radio.joinByHand(ssid);
      }
    },
  };
}
