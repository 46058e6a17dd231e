import {whenAborted, withTimeout} from 'tools/abort';
import {DEVICE_PORT} from 'tools/address';
import {fail, ok} from 'tools/result';
import {MINUTE} from 'tools/time';
import settings from '../../build-settings.json';
import {bindForSetup, holdForSetup} from './binding';
import type {Wifi} from './contracts';
import {forgetNetwork, joinNetwork} from './joinNetwork';
import {readWifiLink} from './wifiLink';

/** Includes the time that the person takes over the system's prompts. */
const JOIN_PATIENCE_MS = 2 * MINUTE;

/** The time from a join or an adoption until the network is left. */
interface SetupLink {
  ssid: string;
  /** The OS names a network that the app joined, so no name then means another network. */
  isNamed: boolean;
  ending: AbortController;
}

let current: SetupLink | null = null;

function beginLink(ssid: string): SetupLink {
  current?.ending.abort();
  current = {ssid, isNamed: false, ending: new AbortController()};
  return current;
}

/** The first address of the phone's subnet, where an access point puts itself. */
function firstHost(ip: string, subnet: string): string {
  const mask = subnet.split('.').map(Number);
  return ip
    .split('.')
    .map((part, index) => (Number(part) & mask[index]) + (index === 3 ? 1 : 0))
    .join('.');
}

const unquoted = (ssid: string) => ssid.replaceAll('"', '');

export const wifi: Wifi = {
  async join(ssid, key) {
    const mine = beginLink(ssid);
    const {signal} = mine.ending;
    await holdForSetup(true);
    if (signal.aborted) {
      return fail('refused');
    }
    const joining = joinNetwork(ssid, key, signal);
    // iOS keeps its prompt up after a leave, and joins if the person then agrees.
    void joining.then(() => (current ? undefined : forgetNetwork(ssid)));
    const outcome = await withTimeout(JOIN_PATIENCE_MS, signal, limit =>
      Promise.race([
        joining,
        whenAborted(limit).then(() => 'refused' as const),
      ]),
    );
    if (signal.aborted) {
      return fail('refused');
    }
    if (outcome !== 'joined' && outcome !== 'perhaps') {
      await wifi.leave(ssid);
      return fail(outcome);
    }
    mine.isNamed = outcome === 'joined';
    await bindForSetup();
    return ok(undefined);
  },

  async adopt(ssid) {
    beginLink(ssid);
    await holdForSetup(true);
    if ((await readWifiLink()).ip !== null) {
      await bindForSetup();
    }
  },

  async accessPointAddresses(ssid) {
    const link = await readWifiLink();
    const isElsewhere =
      link.ssid === null
        ? current?.isNamed
        : unquoted(link.ssid) !== unquoted(ssid);
    // A link that dropped and came back is a new network to Android, so bind each time.
    if (link.ip === null || isElsewhere || !(await bindForSetup())) {
      return [];
    }
    const hosts = new Set([
      firstHost(link.ip, link.subnet ?? '255.255.255.0'),
      settings.accessPointHost,
    ]);
    return [...hosts]
      .filter(host => host !== '' && host !== link.ip)
      .map(host => ({host, port: DEVICE_PORT}));
  },

  async leave(ssid) {
    // Android forgets whichever network it joined last, whatever name it is given.
    if (current !== null && current.ssid !== ssid) {
      return;
    }
    current?.ending.abort();
    current = null;
    await forgetNetwork(ssid);
    await holdForSetup(current !== null);
  },

  currentSsid: async () => (await readWifiLink()).ssid,
};
