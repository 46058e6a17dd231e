import {DEVICE_PORT} from 'tools/address';
import {fail, ok} from 'tools/result';
import {pause} from 'tools/steps';
import {MINUTE} from 'tools/time';
import settings from '../../build-settings.json';
import {bindForSetup, holdForSetup} from './binding';
import type {Wifi} from './contracts';
import {forgetNetwork, joinNetwork} from './joinNetwork';
import {readWifiLink} from './wifiLink';

/** Includes the time that the person takes over the system's prompts. */
const JOIN_PATIENCE_MS = 2 * MINUTE;

/** The time from a join or an adoption until the network is left. */
interface Visit {
  ssid: string;
  /** The OS names a network that the app joined, so no name then means another network. */
  isNamed: boolean;
  ending: AbortController;
}

let visit: Visit | null = null;

function beginVisit(ssid: string): Visit {
  visit?.ending.abort();
  visit = {ssid, isNamed: false, ending: new AbortController()};
  return visit;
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
    const mine = beginVisit(ssid);
    const {signal} = mine.ending;
    await holdForSetup(true);
    if (signal.aborted) {
      return fail('refused');
    }
    const joining = joinNetwork(ssid, key, signal);
    // iOS keeps its prompt up after a leave, and joins if the person then agrees.
    void joining.then(() => (visit ? undefined : forgetNetwork(ssid)));
    const waiting = new AbortController();
    signal.addEventListener('abort', () => waiting.abort());
    const outcome = await Promise.race([
      joining,
      pause(JOIN_PATIENCE_MS, waiting.signal).then(() => 'refused' as const),
    ]);
    waiting.abort();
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
    beginVisit(ssid);
    await holdForSetup(true);
    if ((await readWifiLink()).ip !== null) {
      await bindForSetup();
    }
  },

  async accessPointAddresses(ssid) {
    const link = await readWifiLink();
    const isElsewhere =
      link.ssid === null
        ? visit?.isNamed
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
    if (visit !== null && visit.ssid !== ssid) {
      return;
    }
    visit?.ending.abort();
    visit = null;
    await forgetNetwork(ssid);
    await holdForSetup(visit !== null);
  },

  currentSsid: async () => (await readWifiLink()).ssid,
};
