import {isSupported} from 'devices/families';
import {saveDevice} from 'devices/saved';
import type {Device} from 'devices/state';
import {explain} from 'protocol/failure';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import {fail, ok} from 'tools/result';
import type {Address, Result} from 'types';

interface Target {
  address: Address;
  hostname?: string | null;
  /** The device that the person chose, where it has answered here before. */
  serial?: string;
}

/** Reads a device's info and saves it. The failure is a message for the person. */
export async function addDeviceAt(
  app: AppContext,
  {address, hostname, serial}: Target,
  signal?: AbortSignal,
): Promise<Result<Device, string>> {
  const reply = await app.client.info(address, {signal});
  if (!reply.ok) {
    return fail(explain(reply.failure));
  }
  const info = reply.value;
  if (serial !== undefined && info.serial !== serial) {
    return fail(explain({reason: 'otherDevice'}));
  }
  return isSupported(info.family)
    ? ok(saveDevice(app, {info, address, hostname}))
    : fail(strings.discovery.unsupportedFamily);
}
