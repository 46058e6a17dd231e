import {
  addressOf,
  type Answer,
  devices,
  isSameAddress,
  noteAnswer,
} from 'devices';
import type {AppContext} from 'runtime/context';
import {childController, whenAborted} from 'tools/abort';
import {addressText} from 'tools/address';
import {SECOND} from 'tools/time';
import type {Address} from 'types';
import {createProbe} from './probe';

const ASK_AGAIN_MS = SECOND / 2;
const BROWSE_AGAIN_MS = 8 * SECOND;
const MAX_CANDIDATES = 256;

export interface FoundDevice extends Answer {
  hostname: string | null;
}
type Candidate = Omit<FoundDevice, 'info'>;

/**
 * Resolves as soon as a serial answers, at its saved address or one that mDNS
 * gives, and with undefined when the signal fires. A saved device takes the
 * address. With `setupSsid`, an answer on that access point does not count.
 */
export async function findOnNetwork(
  app: AppContext,
  serial: string,
  signal: AbortSignal,
  setupSsid?: string,
): Promise<FoundDevice | undefined> {
  const {discovery} = app.services;
  const search = childController(signal, app.signal);
  if (search.signal.aborted) {
    return undefined;
  }
  const probe = createProbe(app, {signal: search.signal});
  const candidates = new Map<string, Candidate>();
  const savedAddress = (id: string) =>
    addressOf(devices.one(app.getState(), id));
  let found: FoundDevice | undefined;

  const isAccessPoint = async (address: Address) =>
    setupSsid !== undefined &&
    (await app.platform.wifi.accessPointAddresses(setupSsid)).some(one =>
      isSameAddress(one, address),
    );

  async function ask(candidate: Candidate) {
    const {address} = candidate;
    const key = addressText(address);
    if (!candidates.has(key) && candidates.size >= MAX_CANDIDATES) {
      return;
    }
    candidates.set(key, candidate);
    const reply = !(await isAccessPoint(address)) && (await probe(address));
    if (!reply || !reply.ok) {
      return;
    }
    if (reply.value.serial === serial) {
      found = {...(candidates.get(key) ?? candidate), info: reply.value};
      noteAnswer(app, found, found.hostname);
      search.abort();
    }
    candidates.delete(key);
  }

  function askAll() {
    candidates.forEach(ask);
    const address = savedAddress(serial);
    if (address) {
      void ask({address, hostname: null});
    }
  }

  const stopBrowsing = discovery.search(({address, hostname, ...txt}) => {
    // A TXT serial may be wrong, so every record is asked unless it names a saved device.
    const isAnother =
      txt.serial !== undefined &&
      txt.serial !== serial &&
      isSameAddress(address, savedAddress(txt.serial));
    if (!isAnother) {
      void ask({address, hostname});
    }
  });
  const timers = [
    setInterval(askAll, ASK_AGAIN_MS),
    setInterval(() => discovery.restart(), BROWSE_AGAIN_MS),
  ];
  askAll();
  await whenAborted(search.signal);
  stopBrowsing();
  timers.forEach(timer => clearInterval(timer));
  return found;
}
