import {addressOf, type Answer} from 'devices/reach';
import {devices} from 'devices/state';
import {browseOf} from 'discovery/browse';
import type {AppContext} from 'runtime/context';
import {addressText} from 'tools/address';
import {SECOND} from 'tools/time';
import type {Address} from 'types';
import {within} from './within';

const ANSWER_MS = SECOND;
const MAX_KNOWN = 1000;

export type Neighbours = ReturnType<typeof createNeighbours>;

/** Who is on the phone's network, learned while the person aims, so that a new device waits for nothing. */
export function createNeighbours(app: AppContext) {
  const leads = new Map<string, Address>();
  const asked = new Set<string>();

  async function learn(address: Address, signal: AbortSignal) {
    asked.add(addressText(address));
    const reply = await app.client.info(address, {signal, priority: 'poll'});
    if (reply.ok) {
      leads.set(reply.value.serial, address);
    }
  }

  return {
    /** The browse also makes iOS ask for the local network before the join needs it. */
    listen() {
      const listening = new AbortController();
      const stop = browseOf(app).search(({serial, address}) => {
        if (leads.size + asked.size >= MAX_KNOWN) {
          return;
        }
        if (serial !== undefined) {
          leads.set(serial, address);
        } else if (!asked.has(addressText(address))) {
          void learn(address, listening.signal);
        }
      });
      return () => {
        listening.abort();
        stop();
      };
    },

    async ask(serial: string, outer: AbortSignal): Promise<Answer | undefined> {
      const state = app.getState();
      const saved = addressOf(devices.one(state, serial));
      const address = (state.presence[serial] && saved) || leads.get(serial);
      if (!address) {
        return undefined;
      }
      const reply = await within(ANSWER_MS, outer, signal =>
        app.client.info(address, {signal}),
      );
      return reply.ok && reply.value.serial === serial
        ? {address, info: reply.value}
        : undefined;
    },
  };
}
