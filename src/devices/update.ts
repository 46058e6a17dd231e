import type {AppContext} from 'runtime/context';
import type {Answer} from './reach';
import {devices, type Device} from './state';

/** Changes a saved device. Nothing is written for a removed one, or for no change. */
export function updateDevice(
  app: AppContext,
  serial: string,
  change: Partial<Device>,
): void {
  const device = devices.one(app.getState(), serial);
  const fields = Object.keys(change) as (keyof Device)[];
  if (device && fields.some(field => device[field] !== change[field])) {
    app.dispatch(devices.put(serial, {...device, ...change}));
  }
}

/** Takes a saved device's address, model and firmware from its own answer. */
export const noteAnswer = (
  app: AppContext,
  {address, info}: Answer,
  hostname?: string | null,
) =>
  updateDevice(app, info.serial, {
    ip: address.host,
    port: address.port,
    firmwareVersion: info.fw,
    ...(info.model && {model: info.model}),
    ...(hostname && {hostname}),
  });
