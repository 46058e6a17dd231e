/**
 * Android sends an app's traffic over mobile data when Wi-Fi has no internet,
 * unless the whole process is bound to Wi-Fi. This is the one owner of that
 * binding. iOS routes local addresses to Wi-Fi by itself.
 */
import {Platform} from 'react-native';
import WifiManager from 'react-native-wifi-reborn';
import {readDefaultRoute, readWifiLink} from './wifiLink';
import {reportFailure} from './failures';

const BIND_PATIENCE_MS = 2000;
/** No event tells of Wi-Fi that comes or goes behind mobile data, so a decision ages. */
const FRESH_MS = 2000;

let isHeldBySetup = false;
let internetJobs = 0;
let decidedAt = -Infinity;
let deciding = Promise.resolve();
let pendingBind: Promise<boolean> | null = null;

const force = (toWifi: boolean) =>
  WifiManager.forceWifiUsageWithOptions(toWifi, {noInternet: toWifi})
    .then(() => true, reportFailure('Binding to a network'))
    .then(Boolean);

/** With no Wi-Fi the library's call waits, and binds whenever some appears. */
function bind(): Promise<boolean> {
  const request = (pendingBind ??= force(true).finally(() => {
    pendingBind = null;
  }));
  return new Promise(resolve => {
    const timer = setTimeout(() => {
      resolve(false);
      void request.then(decide);
    }, BIND_PATIENCE_MS);
    void request.then(isBound => {
      clearTimeout(timer);
      resolve(isBound);
    });
  });
}

async function bindIfWifiIsBypassed(): Promise<void> {
  const [route, {ip}] = await Promise.all([readDefaultRoute(), readWifiLink()]);
  // NetInfo usually names a VPN after its carrier, so a VPN gets no rule of its own.
  const isBypassed = ip !== null && route !== 'wifi' && route !== 'ethernet';
  if (!isHeldBySetup) {
    await (isBypassed && internetJobs === 0 ? bind() : force(false));
  }
}

function decide(): Promise<void> {
  if (Platform.OS === 'android') {
    decidedAt = Date.now();
    deciding = deciding
      .then(bindIfWifiIsBypassed)
      .catch(reportFailure('Choosing a network'));
  }
  return deciding;
}

/** Resolves once a request to a device would take the right network. */
export const routeToDevices = (): Promise<void> =>
  Math.abs(Date.now() - decidedAt) < FRESH_MS ? deciding : decide();

/** Setup's binding outranks a job's, so that a password can take no other route. */
export async function routeToInternet<Value>(
  job: () => Promise<Value>,
): Promise<Value> {
  internetJobs++;
  try {
    await decide();
    return await job();
  } finally {
    internetJobs--;
    await decide();
  }
}

/** While setup holds the binding, only `bindForSetup` and a join change it. */
export function holdForSetup(isHeld: boolean): Promise<void> {
  isHeldBySetup = isHeld;
  return isHeld ? deciding : decide();
}

/** Binds to the Wi-Fi network that the phone is on, if setup is under way. False if that fails. */
export const bindForSetup = async (): Promise<boolean> =>
  Platform.OS !== 'android' || !isHeldBySetup || bind();
