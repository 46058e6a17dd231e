import {Platform} from 'react-native';
import {PERMISSIONS, RESULTS, requestMultiple} from 'react-native-permissions';
import WifiManager from 'react-native-wifi-reborn';
import type {JoinFailure} from './contracts';
import {readWifiLink} from './wifiLink';
import {reportFailure} from './failures';

/** `perhaps`: the library could not confirm it, and only the device's answer will tell. */
export type JoinOutcome = 'joined' | 'perhaps' | JoinFailure;

/**
 * The library's own timer outlives a join that was left, and would then end
 * the next one. So it is set to the most seconds that it can hold.
 */
const NEVER_SECONDS = 2_000_000;

const ANDROID_OUTCOMES = new Map<unknown, JoinOutcome>([
  ['locationPermissionMissing', 'locationDenied'],
  ['locationServicesOff', 'locationOff'],
  ['couldNotEnableWifi', 'wifiOff'],
  ['android10ImmediatelyDroppedConnection', 'perhaps'],
]);

/** The library's own message, after it has watched for the network's name for 10 s. */
const IOS_GAVE_UP = /^Unable to connect to /;

const codeOf = (error: unknown) => (error as {code?: unknown} | null)?.code;

/** Android throws on other names and keys, and takes a key of spaces for an open network. */
const suitsAndroid = (ssid: string, key: string) =>
  /^[ -~]{8,63}$/.test(key) &&
  key.trim() !== '' &&
  new TextEncoder().encode(ssid).length <= 32;

async function joinOnAndroid(
  ssid: string,
  key: string,
  signal: AbortSignal,
): Promise<JoinOutcome> {
  if (!suitsAndroid(ssid, key)) {
    return 'byHandOnly';
  }
  const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} = PERMISSIONS.ANDROID;
  try {
    const answers = await requestMultiple([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
    ]);
    if (answers[ACCESS_FINE_LOCATION] !== RESULTS.GRANTED) {
      return 'locationDenied';
    }
    if (signal.aborted) {
      return 'refused';
    }
    await WifiManager.connectToProtectedWifiSSID({
      ssid,
      password: key,
      timeout: NEVER_SECONDS,
    });
    return 'joined';
  } catch (error) {
    return ANDROID_OUTCOMES.get(codeOf(error)) ?? 'refused';
  }
}

async function joinOnIos(
  ssid: string,
  key: string,
  signal: AbortSignal,
): Promise<JoinOutcome> {
  const before = await readWifiLink();
  if (signal.aborted) {
    return 'refused';
  }
  try {
    await WifiManager.connectToProtectedSSIDOnce(ssid, key, false, true);
    return 'joined';
  } catch (error) {
    const {ip} = await readWifiLink();
    const hasFailed =
      IOS_GAVE_UP.test((error as Error).message) && ip === before.ip;
    // The code also stands for a phone that is on the network already.
    return codeOf(error) === 'unableToConnect' && ip !== null && !hasFailed
      ? 'perhaps'
      : 'refused';
  }
}

/** Asks the OS to join. It never rejects, and may never settle once the network is left. */
export const joinNetwork: typeof joinOnIos = (...request) =>
  (Platform.OS === 'android' ? joinOnAndroid : joinOnIos)(...request);

/** Android's `disconnect` would leave the library holding on to the dead network. */
export async function forgetNetwork(ssid: string): Promise<void> {
  await (
    Platform.OS === 'android'
      ? WifiManager.isRemoveWifiNetwork(ssid)
      : WifiManager.disconnectFromSSID(ssid)
  ).catch(reportFailure('Leaving a setup network'));
}
