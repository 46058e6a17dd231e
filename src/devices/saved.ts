import type {DeviceInfo} from 'protocol/replies';
import type {AppContext} from 'runtime/context';
import {DEVICE_PORT} from 'tools/address';
import {fail, ok} from 'tools/result';
import type {Address, Result} from 'types';
import {firstName, nameRule} from './names';
import {placeNewDevice} from './placing';
import {
  deviceRemoved,
  devices,
  lastHealth,
  placements,
  type Device,
} from './state';
import {updateDevice} from './update';

interface NewDevice {
  info: DeviceInfo;
  /** Where it has just answered on the site network, or null if it has not. */
  address: Address | null;
  hostname?: string | null;
  setupSsid?: string | null;
}

/** Saves a device and polls it at once. One that is saved already, or was removed with its records kept, keeps its name. */
export function saveDevice(
  app: AppContext,
  {info, address, hostname, setupSsid}: NewDevice,
): Device {
  const before = devices.one(app.getState(), info.serial);
  const ownName = firstName(info);
  const name =
    before?.name ??
    placements.one(app.getState(), info.serial)?.lastName ??
    ownName;
  const now = Date.now();
  const device: Device = {
    id: info.serial,
    name,
    renamed: before ? before.renamed : name !== ownName || undefined,
    family: info.family.toLowerCase(),
    model: info.model,
    firmwareVersion: info.fw,
    ip: address?.host ?? null,
    port: address?.port ?? before?.port ?? DEVICE_PORT,
    hostname: hostname ?? before?.hostname ?? null,
    lastSeenAt: address ? now : (before?.lastSeenAt ?? null),
    addedAt: before?.addedAt ?? now,
    setupSsid: setupSsid ?? before?.setupSsid ?? null,
  };
  if (!before) {
    placeNewDevice(app, device.id);
  }
  app.dispatch(devices.put(device.id, device));
  void app.services.poller.pollNow(device.id);
  return device;
}

/** Sets this phone's nickname for a device. The failure is a message for the field. */
export function renameDevice(
  app: AppContext,
  serial: string,
  typed: string,
): Result<string, string> {
  const name = nameRule.safeParse(typed);
  if (!name.success) {
    return fail(name.error.issues[0].message);
  }
  updateDevice(app, serial, {name: name.data, renamed: true});
  return ok(name.data);
}

/** Its downloaded files always stay; its history and alarms unless `withRecords`. */
export function removeDevice(
  app: AppContext,
  serial: string,
  {withRecords}: {withRecords: boolean},
): void {
  const state = app.getState();
  const lastName = devices.one(state, serial)?.name;
  if (lastName && !withRecords) {
    app.dispatch(
      placements.put(serial, {...placements.one(state, serial), lastName}),
    );
  }
  app.dispatch(devices.drop(serial));
  app.dispatch(lastHealth.drop(serial));
  app.dispatch(deviceRemoved({serial, withRecords}));
  if (withRecords) {
    app.services.storage
      .dropRows(serial)
      .catch(app.log.failure('Deleting records', serial));
  }
}
