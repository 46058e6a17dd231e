import {type Answer, type Device, isSupported, saveDevice} from 'devices';
import {explain} from 'protocol/failure';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import {withTimeout} from 'tools/abort';
import {fail, ok} from 'tools/result';
import {SECOND} from 'tools/time';
import type {Address, Result} from 'types';
import {findOnNetwork} from './findOnNetwork';

const FIND_MOVED_MS = 5 * SECOND;

interface Target {
  address: Address;
  hostname?: string | null;
  /** The device that the person chose, if it has answered. It is looked for if it has moved since. */
  serial?: string;
}

/** Reads a device's info and saves it. The failure is a message for the person. */
export async function addDeviceAt(
  app: AppContext,
  {address, hostname, serial}: Target,
  signal = app.signal,
): Promise<Result<Device, string>> {
  const save = (answer: Answer & Pick<Target, 'hostname'>) =>
    isSupported(answer.info.family)
      ? ok(saveDevice(app, answer))
      : fail(strings.discovery.unsupportedFamily);

  const reply = await app.client.info(address, {signal});
  if (reply.ok && (serial === undefined || reply.value.serial === serial)) {
    return save({info: reply.value, address, hostname});
  }
  const moved =
    serial &&
    (await withTimeout(FIND_MOVED_MS, signal, limit =>
      findOnNetwork(app, serial, limit),
    ));
  return moved
    ? save(moved)
    : fail(explain(reply.ok ? {reason: 'otherDevice'} : reply.failure));
}
