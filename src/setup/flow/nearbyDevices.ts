import {addressOf, type Answer, devices} from 'devices';
import type {AppContext} from 'runtime/context';
import {withTimeout} from 'tools/abort';
import {addressText} from 'tools/address';
import {SECOND} from 'tools/time';
import type {Address} from 'types';

const ANSWER_MS = SECOND;
const MAX_DEVICES = 1000;

export type NearbyDevices = ReturnType<typeof createNearbyDevices>;

/** Learns which devices are on the phone's network while the person aims, so that a new device waits for nothing. */
export function createNearbyDevices(app: AppContext) {
  const addresses = new Map<string, Address>();
  const asked = new Set<string>();

  async function askSerial(address: Address, signal: AbortSignal) {
    asked.add(addressText(address));
    const reply = await app.client.info(address, {signal, priority: 'poll'});
    if (reply.ok) {
      addresses.set(reply.value.serial, address);
    }
  }

  return {
    /** The browse also makes iOS ask for the local network before the join needs it. */
    browse() {
      const browsing = new AbortController();
      const stop = app.services.discovery.search(
        ({serial, address}) => {
          if (addresses.size + asked.size >= MAX_DEVICES) {
            return;
          }
          if (serial !== undefined) {
            addresses.set(serial, address);
          } else if (!asked.has(addressText(address))) {
            void askSerial(address, browsing.signal);
          }
        },
        {thorough: false},
      );
      return () => {
        browsing.abort();
        stop();
      };
    },

    async find(
      serial: string,
      parent: AbortSignal,
    ): Promise<Answer | undefined> {
      const state = app.getState();
      const saved = addressOf(devices.one(state, serial));
      const address =
        (state.presence[serial] && saved) || addresses.get(serial);
      if (!address) {
        return undefined;
      }
      const reply = await withTimeout(ANSWER_MS, parent, signal =>
        app.client.info(address, {signal}),
      );
      return reply.ok && reply.value.serial === serial
        ? {address, info: reply.value}
        : undefined;
    },
  };
}
