/** The native side of react-native-zeroconf: iOS, and Android's two engines. */
import {emit, isAndroid} from './system';

export interface Announcement {
  name: string;
  port: number;
  /** Android's own browser reports only the first. */
  addresses: string[];
  txt?: Record<string, string>;
  resolves?: boolean;
}

/** A stop takes this long, and a scan that starts meanwhile finds nothing. */
const STOPPING_MS = 200;
/** DNSSD's loop ends this long after each stop, and a new scan does not call that off. */
const LATE_EXIT_MS = 5000;

const defaults = () => ({
  services: new Map<string, Announcement>(),
  /** How Android's own browser misbehaves. */
  nsd: 'works' as 'works' | 'silent' | 'failsToStart' | 'jammed',
  /** iOS reports no error when the local network is denied. */
  isDenied: false,
  scanning: new Set<string>(),
  deaf: new Set<string>(),
  stoppedAt: {} as Record<string, number>,
  /** When the running DNSSD scan goes deaf. */
  dnssdExitsAt: Infinity,
  dnssdScans: 0,
});

function report(engine: string, service: Announcement) {
  const {name, port, addresses, txt = {}, resolves = true} = service;
  const hasExited = engine === 'DNSSD' && Date.now() >= bonjour.dnssdExitsAt;
  if (!bonjour.scanning.has(engine) || bonjour.deaf.has(engine) || hasExited) {
    return;
  }
  if (engine !== 'DNSSD') {
    emit('RNZeroconfFound', {name});
  }
  if (resolves) {
    const [first] = addresses;
    if (engine === 'iOS' && addresses.length > 1) {
      // Addresses come one by one. Only with our patch does the library pass on the later ones.
      emit('RNZeroconfResolved', {
        name,
        port,
        txt,
        host: `${name}.local.`,
        addresses: [first],
      });
    }
    emit('RNZeroconfResolved', {
      name,
      port,
      txt,
      ...{
        iOS: {host: `${name}.local.`, addresses},
        NSD: first ? {host: first, addresses: [first]} : {},
        DNSSD: {host: name, addresses},
      }[engine],
    });
  } else if (engine !== 'DNSSD') {
    emit('RNZeroconfError', 'Resolving service failed with code: 0');
  }
}

export const bonjour = {
  ...defaults(),
  reset: () => {
    Object.assign(bonjour, defaults());
  },
  /** A service appears, for the running scan and all later ones. */
  announce(service: Announcement) {
    bonjour.services.set(service.name, service);
    bonjour.scanning.forEach(engine => report(engine, service));
  },
  withdraw: (name: string) => {
    bonjour.services.delete(name);
  },
};

const complain = (message: string) =>
  Promise.resolve().then(() => emit('RNZeroconfError', message));

function stop(engine = 'iOS') {
  if (engine === 'NSD' && bonjour.nsd === 'jammed') {
    complain('Exception During Stop: listener not registered');
  } else if (bonjour.scanning.delete(engine)) {
    bonjour.stoppedAt[engine] = Date.now();
    setTimeout(() => emit('RNZeroconfStop'), STOPPING_MS);
  }
}

function scan(type, protocol, _domain, engine = 'iOS') {
  const fault = engine === 'NSD' ? bonjour.nsd : 'works';
  if (fault === 'jammed') {
    complain('Exception During Scan: listener not registered');
  } else if (fault === 'failsToStart') {
    // The listener was never registered, so every later stop throws.
    bonjour.nsd = 'jammed';
    complain('Starting service discovery failed with code: 0');
  } else {
    stop(engine);
    const isDeaf =
      `_${type}._${protocol}` !== '_mondev._tcp' ||
      fault === 'silent' ||
      (bonjour.isDenied && !isAndroid) ||
      Date.now() - bonjour.stoppedAt[engine] < STOPPING_MS;
    bonjour.deaf[isDeaf ? 'add' : 'delete'](engine);
    bonjour.scanning.add(engine);
    if (engine === 'DNSSD') {
      const exitsAt = bonjour.stoppedAt.DNSSD + LATE_EXIT_MS;
      bonjour.dnssdExitsAt = exitsAt > Date.now() ? exitsAt : Infinity;
      bonjour.dnssdScans++;
    }
    Promise.resolve().then(() =>
      bonjour.services.forEach(service => report(engine, service)),
    );
  }
}

export const RNZeroconf = {scan, stop};
