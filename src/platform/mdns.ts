import {Platform} from 'react-native';
import Zeroconf, {type Engine, type Service} from 'react-native-zeroconf';
import {isIpv4} from 'tools/address';
import type {Mdns, ServiceRecord} from './contracts';

/** A scan that starts while the last one is still stopping finds nothing. */
const REST_MS = 500;
/** How long Android's own browser gets to give every service an IPv4 address. */
const NSD_PATIENCE_MS = 3000;
/** The errors that mean a scan never began. Others concern one service, or a stop. */
const SCAN_FAILED = /^(Starting service discovery|Exception During Scan)/;

/** There is one native browser, and every instance would hear its events. */
const browser = new Zeroconf();
const stoppedAt = {NSD: -Infinity, DNSSD: -Infinity};
let stopBrowsing = () => {};

/** Scans once the engine has rested, until the returned function is called. */
function scan(engine: Engine): () => void {
  let isScanning = false;
  const begin = () => {
    isScanning = true;
    browser.scan('mondev', 'tcp', 'local.', engine);
  };
  const rest = Math.min(REST_MS, stoppedAt[engine] + REST_MS - Date.now());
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

/** NSD gives one address for a service, maybe IPv6, and on some phones nothing at all. */
function scanWithFallback(): () => void {
  const hasIpv4 = new Map<string, boolean>();
  let stopScan = () => {};
  let hasFallenBack = false;
  const fallBack = () => {
    if (!hasFallenBack) {
      hasFallenBack = true;
      clearInterval(review);
      stopScan();
      stopScan = scan('DNSSD');
    }
  };
  const review = setInterval(() => {
    if (hasIpv4.size === 0 || [...hasIpv4.values()].includes(false)) {
      fallBack();
    }
  }, NSD_PATIENCE_MS);
  browser
    .on('found', name => hasIpv4.set(name, hasIpv4.get(name) ?? false))
    .on('resolved', ({name, addresses = []}) => {
      if (addresses.some(isIpv4)) {
        hasIpv4.set(name, true);
      }
    })
    .on('error', ({message}) => SCAN_FAILED.test(message) && fallBack());
  stopScan = scan('NSD');
  return () => {
    clearInterval(review);
    stopScan();
  };
}

export const mdns: Mdns = {
  browse(onRecord) {
    stopBrowsing();
    browser.on('resolved', service => onRecord(toRecord(service)));
    const stopScan =
      Platform.OS === 'android' ? scanWithFallback() : scan('NSD');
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
