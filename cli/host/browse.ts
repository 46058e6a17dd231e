import type {Answer, Question, TxtData} from 'dns-packet';
import type {ServiceRecord} from 'platform/contracts';
import {pause} from 'tools/steps';
import {SECOND} from 'tools/time';
import type {Unsubscribe} from 'types';
import {mdnsOn, SERVICE} from '../../standin/mdns';

const MAX_SERVICES = 2000;
const SLOWEST_QUERY_MS = 30 * SECOND;

interface Service {
  fullName: string;
  target?: {hostname: string; port: number};
  txt?: ServiceRecord['txt'];
  A: string[];
  AAAA: string[];
}

const sameName = (one = '', other = '') =>
  one.toLowerCase() === other.toLowerCase();

const txtOf = (data: TxtData): ServiceRecord['txt'] =>
  Object.fromEntries(
    [data].flat().flatMap(entry => {
      const [key, ...value] = entry.toString().split('=');
      return key ? [[key, value.join('=')]] : [];
    }),
  );

/** Gathers the records of each service, which may come in any number of packets. */
export function createResolver(
  onRecord: (record: ServiceRecord) => void,
  ask: (questions: Question[]) => void,
) {
  const services = new Map<string, Service>();
  const asked = new Set<string>();

  function serviceNamed(fullName: string): Service | undefined {
    const key = fullName.toLowerCase();
    const isNew = !services.has(key) && key.endsWith(`.${SERVICE}`);
    if (isNew && services.size < MAX_SERVICES) {
      services.set(key, {fullName, A: [], AAAA: []});
    }
    return services.get(key);
  }

  function report({fullName, target, txt, A, AAAA}: Service): void {
    const missing: Question[] = [];
    if (!target) {
      missing.push({type: 'SRV', name: fullName});
    } else if (A.length === 0) {
      missing.push({type: 'A', name: target.hostname});
    }
    if (!txt) {
      missing.push({type: 'TXT', name: fullName});
    }
    const fresh = missing.filter(({type, name}) => !asked.has(type + name));
    fresh.forEach(({type, name}) => asked.add(type + name));
    if (fresh.length > 0) {
      ask(fresh);
    }
    if (target) {
      const name = fullName.slice(0, -SERVICE.length - 1);
      onRecord({name, ...target, addresses: [...A, ...AAAA], txt: txt ?? {}});
    }
  }

  return {
    /** Asks for all services, and allows asking again for what is still missing. */
    query(): void {
      asked.clear();
      ask([{type: 'PTR', name: SERVICE}]);
    },

    hear(records: Answer[]): void {
      // A lifetime of 0 says goodbye.
      const live = records.filter(record => 'ttl' in record && record.ttl);
      const touched = new Set<Service>();
      for (const record of live) {
        const service = serviceNamed(
          record.type === 'PTR' ? record.data : record.name,
        );
        if (!service) {
          continue;
        }
        touched.add(service);
        if (record.type === 'SRV') {
          const {target: hostname, port} = record.data;
          if (!sameName(hostname, service.target?.hostname)) {
            Object.assign(service, {A: [], AAAA: []});
          }
          service.target = {hostname, port};
        } else if (record.type === 'TXT') {
          service.txt = txtOf(record.data);
        }
      }
      for (const service of services.values()) {
        for (const type of ['A', 'AAAA'] as const) {
          const addresses = live.flatMap(record =>
            record.type === type &&
            sameName(record.name, service.target?.hostname)
              ? [record.data]
              : [],
          );
          if (addresses.length > 0) {
            service[type] = addresses;
            touched.add(service);
          }
        }
      }
      touched.forEach(report);
    },
  };
}

/** Browses by real mDNS on the interfaces with these addresses. */
export function browseOn(
  interfaces: string[],
  onRecord: (record: ServiceRecord) => void,
  listensTo: (sender: string) => boolean = () => true,
): Unsubscribe {
  const sockets = interfaces.map(mdnsOn);
  const resolver = createResolver(onRecord, questions =>
    sockets.forEach(socket => socket.query({questions})),
  );
  for (const socket of sockets) {
    socket.on('error', ({message}) => console.error(`mDNS: ${message}`));
    socket.on('response', ({answers, additionals}, {address}) => {
      if (listensTo(address)) {
        resolver.hear([...answers, ...additionals]);
      }
    });
  }

  const life = new AbortController();
  async function keepAsking() {
    for (let gap = SECOND; !life.signal.aborted; gap *= 2) {
      resolver.query();
      await pause(Math.min(gap, SLOWEST_QUERY_MS), life.signal);
    }
  }
  void keepAsking();

  return () => {
    life.abort();
    sockets.forEach(socket => socket.destroy());
  };
}
