import type {ServiceRecord} from 'platform/contracts';
import {serialSchema} from 'protocol/replies';
import {isIpv4} from 'tools/address';
import type {Address} from 'types';

const MAX_ADDRESSES = 4;
const MAX_TEXT = 200;

/** What mDNS claims about one address. Only the device's answer proves it. */
export interface MdnsRecord {
  address: Address;
  hostname: string | null;
  name: string;
  serial: string | undefined;
  family: string;
  model: string;
  fw: string;
}

/** An address that a device gave itself because no router gave it one. */
export const isLinkLocal = ({host}: Address) => host.startsWith('169.254.');

export const isPort = (port: number) =>
  Number.isInteger(port) && port > 0 && port < 65536;

/** One record for each usable IPv4 address of a service. */
export function recordsOf(service: ServiceRecord): MdnsRecord[] {
  const {port, hostname} = service;
  const txt = new Map(
    Object.entries(service.txt).map(([key, value]) => [
      key.toLowerCase(),
      value,
    ]),
  );
  const read = (key: string) => (txt.get(key) ?? '').slice(0, MAX_TEXT);
  const addresses = [...new Set(service.addresses)]
    .filter(host => isIpv4(host) && isPort(port))
    .map(host => ({host, port}));
  const routed = addresses.filter(address => !isLinkLocal(address));
  return (routed.length > 0 ? routed : addresses)
    .slice(0, MAX_ADDRESSES)
    .map(address => ({
      address,
      hostname,
      name: service.name,
      serial: serialSchema.safeParse(read('serial')).data,
      family: read('family'),
      model: read('model'),
      fw: read('fw'),
    }));
}
