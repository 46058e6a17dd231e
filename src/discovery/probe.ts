import type {CallOptions} from 'protocol/turns';
import type {AppContext} from 'runtime/context';
import {addressText} from 'tools/address';
import type {Address} from 'types';

/**
 * Makes a function that asks an address for `/api/info`. It gives undefined
 * while that address is being asked already, and once the signal has fired.
 */
export function createProbe(app: AppContext, options: CallOptions) {
  const pending = new Set<string>();
  return async (address: Address) => {
    const key = addressText(address);
    if (pending.has(key)) {
      return undefined;
    }
    pending.add(key);
    const reply = await app.client.info(address, options);
    pending.delete(key);
    return options.signal?.aborted ? undefined : reply;
  };
}
