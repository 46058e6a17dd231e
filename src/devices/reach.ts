import type {CallFailure, Reply} from 'protocol/failure';
import type {DeviceInfo} from 'protocol/replies';
import type {CallOptions} from 'protocol/turns';
import type {AppContext} from 'runtime/context';
import {fail, ok} from 'tools/result';
import type {Address} from 'types';
import {devices, type Device} from './state';

export const addressOf = (device: Device | undefined): Address | undefined =>
  device?.ip ? {host: device.ip, port: device.port} : undefined;

export const isSameAddress = (one?: Address, other?: Address) =>
  one?.host === other?.host && one?.port === other?.port;

/** Something answered, but not as the protocol says. */
export const isUnreadable = (reason: CallFailure['reason']) =>
  ['refused', 'notProtocol', 'tooLarge'].includes(reason);

/** What a device said of itself, and where. */
export interface Answer {
  address: Address;
  info: DeviceInfo;
}

/** A saved device's address, once it has answered there with its own serial. */
export async function reach(
  app: AppContext,
  serial: string,
  options?: CallOptions,
): Reply<Answer> {
  const address = addressOf(devices.one(app.getState(), serial));
  if (!address) {
    return fail({reason: 'noAddress'});
  }
  const reply = await app.client.info(address, options);
  if (!reply.ok) {
    return reply;
  }
  return reply.value.serial === serial
    ? ok({address, info: reply.value})
    : fail({reason: 'otherDevice'});
}
