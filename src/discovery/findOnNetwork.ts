import {addressOf, isSameAddress, type Answer} from 'devices/reach';
import {devices} from 'devices/state';
import {noteAnswer} from 'devices/update';
import type {AppContext} from 'runtime/context';
import {addressText} from 'tools/address';
import {SECOND} from 'tools/time';
import type {Address} from 'types';
import {browseOf} from './browse';

const ASK_AGAIN_MS = SECOND / 2;
/** Long enough for Android to try both of its mDNS engines. */
const BROWSE_AFRESH_MS = 8 * SECOND;
const MAX_LEADS = 256;

export interface Found extends Answer {
  hostname: string | null;
}

/**
 * Resolves as soon as a serial answers, at its saved address or one that mDNS
 * gives, and with undefined when the signal fires. A saved device takes the
 * address. With `setupSsid`, an answer on that access point does not count.
 */
export function findOnNetwork(
  app: AppContext,
  serial: string,
  signal: AbortSignal,
  setupSsid?: string,
): Promise<Found | undefined> {
  return new Promise(resolve => {
    if (signal.aborted || app.signal.aborted) {
      return resolve(undefined);
    }
    const search = new AbortController();
    const leads = new Map<string, Omit<Found, 'info'>>();
    const asking = new Set<string>();

    const isAccessPoint = async (address: Address) =>
      setupSsid !== undefined &&
      (await app.platform.wifi.accessPointAddresses(setupSsid)).some(one =>
        isSameAddress(one, address),
      );

    async function ask(lead: Omit<Found, 'info'>) {
      const key = addressText(lead.address);
      if (asking.has(key) || (!leads.has(key) && leads.size >= MAX_LEADS)) {
        return;
      }
      leads.set(key, lead);
      asking.add(key);
      const reply = (await isAccessPoint(lead.address))
        ? undefined
        : await app.client.info(lead.address, {signal: search.signal});
      asking.delete(key);
      if (!reply?.ok || search.signal.aborted) {
        return;
      }
      if (reply.value.serial === serial) {
        const found = {...(leads.get(key) ?? lead), info: reply.value};
        noteAnswer(app, found, found.hostname);
        finish(found);
      } else {
        leads.delete(key);
      }
    }

    function askAll() {
      leads.forEach(ask);
      const address = addressOf(devices.one(app.getState(), serial));
      if (address) {
        void ask({address, hostname: null});
      }
    }

    function finish(found?: Found) {
      search.abort();
      stopBrowsing();
      timers.forEach(timer => clearInterval(timer));
      signal.removeEventListener('abort', giveUp);
      app.signal.removeEventListener('abort', giveUp);
      resolve(found);
    }

    const giveUp = () => finish();
    const browse = browseOf(app);
    const stopBrowsing = browse.search(({address, hostname, ...claims}) => {
      // A TXT serial may be wrong, so every record is asked unless it names a saved device.
      const isAnother =
        claims.serial !== undefined &&
        claims.serial !== serial &&
        isSameAddress(
          address,
          addressOf(devices.one(app.getState(), claims.serial)),
        );
      if (!isAnother) {
        void ask({address, hostname});
      }
    });
    const timers = [
      setInterval(askAll, ASK_AGAIN_MS),
      setInterval(browse.restart, BROWSE_AFRESH_MS),
    ];
    signal.addEventListener('abort', giveUp);
    app.signal.addEventListener('abort', giveUp);
    askAll();
  });
}
