import makeMdns from 'multicast-dns';
import type {ResponseOutgoingPacket} from 'multicast-dns';
import {once} from 'node:events';
import {isIPv4} from 'node:net';
import type {Advert} from 'simulator/types';
import {wait} from './wire';

export const SERVICE = '_mondev._tcp.local';
const TTL_SECONDS = 120;
/** Hundreds of replies at once would overflow the asker's socket. */
const BURST = 25;
const BURST_GAP_MS = 10;

function packetOf(advert: Advert): ResponseOutgoingPacket {
  const {hostname, port} = advert;
  // A DNS label has no dots here, and at most 63 bytes.
  const label = Buffer.from(advert.name.replaceAll('.', ' ')).subarray(0, 60);
  const name = `${label}.${SERVICE}`;
  const txt = Object.entries(advert.txt).map(entry => entry.join('='));
  const unique = {ttl: TTL_SECONDS, flush: true};
  return {
    answers: [
      {type: 'PTR', name: SERVICE, ttl: TTL_SECONDS, data: name},
      {type: 'SRV', name, ...unique, data: {target: hostname, port}},
      {type: 'TXT', name, ...unique, data: txt.length ? txt : ['']},
      ...advert.addresses.map(data => ({
        type: isIPv4(data) ? ('A' as const) : ('AAAA' as const),
        name: hostname,
        ...unique,
        data,
      })),
    ],
  };
}

/** An mDNS socket on the one interface that has `address`. */
export const mdnsOn = (address: string) =>
  makeMdns({
    interface: address,
    // Bound to the interface's own address, a socket would hear no multicast.
    bind: process.platform === 'linux' ? '224.0.0.251' : '0.0.0.0',
  });

/** Answers real mDNS queries, except those of other sites on loopback. */
export async function startResponder(address: string, adverts: () => Advert[]) {
  const mdns = mdnsOn(address);
  await once(mdns, 'ready');
  mdns.on('query', async ({questions}, {address: asker}) => {
    if (asker.startsWith('127.') && ![address, '127.0.0.1'].includes(asker)) {
      return;
    }
    const asked = new Set(questions.map(({name}) => name.toLowerCase()));
    const replies = adverts()
      .map(packetOf)
      .filter(({answers}) =>
        answers.some(({name}) => asked.has(name.toLowerCase())),
      );
    while (replies.length > 0) {
      replies.splice(0, BURST).forEach(packet => mdns.respond(packet));
      await wait(BURST_GAP_MS);
    }
  });
  return {
    announce: (advert: Advert) => mdns.respond(packetOf(advert)),
    close: () => new Promise<void>(resolve => mdns.destroy(resolve)),
  };
}
