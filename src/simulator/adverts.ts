import type {SimulatedDevice} from './device';
import type {Advert} from './types';

const LINK_LOCAL = 'fe80::1';

function txtOf({
  faults,
  serial,
  family,
  model,
  fw,
}: SimulatedDevice): Advert['txt'] {
  switch (faults.txt) {
    case undefined:
      return {serial, family, model, fw};
    case 'missing':
      return {};
    case 'empty':
      return {serial: '', family: '', model: '', fw: ''};
    case 'upperCaseKeys':
      return {SERIAL: serial, Family: family, MODEL: model, FW: fw};
    default:
      return faults.txt;
  }
}

/** What a browse hears of a device, in order. */
export function advertsOf(device: SimulatedDevice): Advert[] {
  const {record} = device.faults;
  if (!device.onSite && record !== 'stale') {
    return [];
  }
  const {host, port} = device.address;
  const addressLists = {
    absent: [],
    neverResolves: [[]],
    ipv6First: [[LINK_LOCAL, host]],
    ipv6ThenIpv4: [[LINK_LOCAL], [host]],
    ipv6Only: [[LINK_LOCAL]],
    stale: [[host]],
    plain: [[host]],
  }[record ?? 'plain'];
  return addressLists.map(addresses => ({
    name: device.name,
    hostname: `mondev-${device.serial.toLowerCase().replace(/[^a-z\d]/g, '-')}.local`,
    port,
    addresses,
    txt: txtOf(device),
  }));
}
