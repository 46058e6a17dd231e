import {Platform} from 'react-native';
import Zeroconf, {type Engine, type Service} from 'react-native-zeroconf';
import {isIpv4} from 'tools/address';
import type {Mdns, ServiceRecord} from './contracts';

/**
 * How long an engine must have been stopped. A scan that starts while the last is
 * stopping finds nothing, and DNSSD exits 5 s after a stop even if it is in use again.
 */
const REST_MS = {NSD: 500, DNSSD: 6000};
/** How long Android's own browser may stay silent before DNSSD is tried too. */
const NSD_SILENCE_MS = 3000;
/** The errors that mean a scan never began. Others concern one service, or a stop. */
const SCAN_FAILED = /^(Starting service discovery|Exception During Scan)/;

/** There is one native browser, and every instance would hear its events. */
const browser = new Zeroconf();
const stoppedAt = {NSD: -Infinity, DNSSD: -Infinity};
let stopBrowsing = () => {};
/** DNSSD has found a service in a browse in which NSD found none. */
let isNsdDeaf = false;

/** Scans once the engine has rested, until the returned function is called. */
function scan(engine: Engine): () => void {
  let isScanning = false;
  const begin = () => {
    isScanning = true;
    browser.scan('mondev', 'tcp', 'local.', engine);
  };
  const rest = REST_MS[engine] - Math.max(0, Date.now() - stoppedAt[engine]);
  const timer = rest > 0 ? setTimeout(begin, rest) : undefined;
  if (timer === undefined) {
    begin();
  }
  return () => {
    clearTimeout(timer);
    if (isScanning) {
      isScanning = false;
      stoppedAt[engine] = Date.now();
      browser.stop(engine);
    }
  };
}

function toRecord(service: Service): ServiceRecord {
  const {name, host = '', port, addresses = [], txt = {}} = service;
  // Android puts an IP address or the service's name where the host belongs.
  const hostname = host === name ? null : /^(.+\.local)\.?$/i.exec(host)?.[1];
  return {name, hostname: hostname ?? null, port, addresses, txt};
}

/**
 * NSD gives one address for a service, maybe IPv6, and on some phones nothing at all.
 * DNSSD can crash when it is restarted, so an empty network alone does not start it.
 */
function scanWithFallback(thorough: boolean): () => void {
  let stopDnssd: (() => void) | undefined;
  let hasNsdFound = false;
  let hasResolved = false;
  const fallBack = () => (stopDnssd ??= scan('DNSSD'));
  const timer = setTimeout(
    () => !hasResolved && (thorough || isNsdDeaf) && fallBack(),
    NSD_SILENCE_MS,
  );
  browser
    // DNSSD has no such event.
    .on('found', () => {
      hasNsdFound = true;
      isNsdDeaf = false;
    })
    .on('resolved', ({addresses = []}) => {
      hasResolved = true;
      isNsdDeaf = !hasNsdFound;
      if (!addresses.some(isIpv4)) {
        fallBack();
      }
    })
    .on('error', ({message}) => SCAN_FAILED.test(message) && fallBack());
  const stopNsd = scan('NSD');
  return () => {
    clearTimeout(timer);
    stopNsd();
    stopDnssd?.();
  };
}

export const mdns: Mdns = {
  browse(onRecord, options) {
    stopBrowsing();
    browser.on('resolved', service => onRecord(toRecord(service)));
    const stopScan =
      Platform.OS === 'android'
        ? scanWithFallback(!!options?.thorough)
        : scan('NSD');
    const stop = () => {
      if (stopBrowsing === stop) {
        stopBrowsing = () => {};
        browser.removeAllListeners();
        stopScan();
      }
    };
    stopBrowsing = stop;
    return stop;
  },
};
