import {lookup} from 'node:dns/promises';
import {BlockList} from 'node:net';
import {networkInterfaces} from 'node:os';
import {browseOn} from './browse';
import type {World} from './world';

const DEVICE_PORT = 80;

const LOCAL = new BlockList();
LOCAL.addSubnet('10.0.0.0', 8);
LOCAL.addSubnet('172.16.0.0', 12);
LOCAL.addSubnet('192.168.0.0', 16);
LOCAL.addSubnet('169.254.0.0', 16);
LOCAL.addSubnet('100.64.0.0', 10);

/** Where cloud machines keep their own services. No device is there. */
const NEVER = new BlockList();
NEVER.addRange('169.254.169.0', '169.254.170.255');
NEVER.addAddress('100.100.100.200');

const isLocal = (ip: string) => LOCAL.check(ip) && !NEVER.check(ip);

/** Wi-Fi first, then cables, then the networks of containers and tunnels. */
const rankOf = (name: string) =>
  Number(
    /^(docker|br-|virbr|vmnet|vethernet|utun|tun|tap|tailscale)/i.test(name),
  ) - Number(/^(wl|wi-?fi|en0$)/i.test(name));

function firstHostOf(ip: string, mask: string): string {
  const bits = mask.split('.').map(Number);
  const parts = ip.split('.').map((part, at) => Number(part) & bits[at]);
  parts[3]++;
  return parts.join('.');
}

/** This computer's own networks. It cannot join another, so the person must. */
export function realWorld(
  catalogUrl: string | null,
  system = {networkInterfaces, lookup: (name: string) => lookup(name, 4)},
): World {
  const links = () =>
    Object.entries(system.networkInterfaces())
      .sort(([one], [other]) => rankOf(one) - rankOf(other))
      .flatMap(([, addresses = []]) => addresses)
      .filter(({family, address}) => family === 'IPv4' && isLocal(address));

  return {
    catalogUrl,
    network() {
      const link = links().at(0);
      const [ip, subnet] = link ? [link.address, link.netmask] : [null, null];
      return {onWifi: ip !== null, ip, subnet, ssid: null};
    },
    browse: onRecord =>
      browseOn(
        links().map(({address}) => address),
        onRecord,
      ),
    async locate({host}) {
      const found = await system.lookup(host).catch(() => null);
      return found && isLocal(found.address) ? found.address : null;
    },
    join: async () => 'byHandOnly',
    adopt() {},
    accessPoints: () =>
      links()
        .map(({address, netmask}) => firstHostOf(address, netmask))
        .filter(host => links().every(({address}) => address !== host))
        .map(host => ({host, port: DEVICE_PORT})),
    leave() {},
  };
}
