import type {Reply} from 'protocol/failure';
import type {DeviceStatus} from 'protocol/replies';
import type {CallOptions} from 'protocol/turns';
import type {AppContext} from 'runtime/context';
import {fail} from 'tools/result';
import {addressOf, reach} from '../reach';
import {devices} from '../state';
import {noteAnswer} from '../update';

interface Options extends CallOptions {
  /** This serial gave the last reply from its address. */
  isConfirmed: boolean;
}

/**
 * A saved device's status, proved to be its own. A reply that names no device
 * counts only between two answers from the right serial.
 */
export async function askStatus(
  app: AppContext,
  serial: string,
  {isConfirmed, ...options}: Options,
): Reply<DeviceStatus> {
  if (!isConfirmed) {
    const before = await reach(app, serial, options);
    if (!before.ok) {
      return before;
    }
    if (!options.signal?.aborted) {
      noteAnswer(app, before.value);
    }
  }
  const address = addressOf(devices.one(app.getState(), serial));
  if (!address) {
    return fail({reason: 'noAddress'});
  }
  const status = await app.client.status(address, options);
  if (!status.ok || status.value.deviceId === serial) {
    return status;
  }
  if (status.value.deviceId) {
    return fail({reason: 'otherDevice'});
  }
  const after = await reach(app, serial, options);
  return after.ok ? status : after;
}
