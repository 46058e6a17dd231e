import {
  addressOf,
  deviceRemoved,
  devices,
  isSameAddress,
  noteAnswer,
  pollMissed,
} from 'devices';
import type {AppContext} from 'runtime/context';
import {addressText} from 'tools/address';
import {pause} from 'tools/steps';
import {SECOND} from 'tools/time';
import type {Address} from 'types';
import type {Browser} from './browser';
import {isLinkLocal, type MdnsRecord} from './records';
import {previousAddresses} from './state';

/** A device may announce itself before its web server is up. */
const RETRY_WAITS_MS = [SECOND, 2 * SECOND, 4 * SECOND];
const MAX_CHECKS = 256;

/** Moves a saved device to wherever its serial answers. */
export function followAddresses(app: AppContext, browser: Browser) {
  const {isPolling, pollNow} = app.services.poller;
  const checking = new Set<string>();
  const saved = (serial: string) => devices.one(app.getState(), serial);
  const isMissing = (serial: string) => !!app.getState().misses[serial];

  async function askInfo(address: Address) {
    const ask = () =>
      app.client.info(address, {priority: 'poll', signal: app.signal});
    let reply = await ask();
    for (const waitMs of RETRY_WAITS_MS) {
      if (!reply.ok && isPolling()) {
        await pause(waitMs, app.signal);
        reply = isPolling() ? await ask() : reply;
      }
    }
    return reply.ok && isPolling() ? reply.value : undefined;
  }

  /** Gives the serial of the saved device that answers there, which takes the address. */
  async function check(address: Address, record?: MdnsRecord) {
    const key = addressText(address);
    if (checking.has(key) || checking.size >= MAX_CHECKS) {
      return undefined;
    }
    checking.add(key);
    const info = await askInfo(address);
    checking.delete(key);
    if (!info || !saved(info.serial)) {
      return undefined;
    }
    const {serial} = info;
    const hasMoved = !isSameAddress(addressOf(saved(serial)), address);
    if (hasMoved && isLinkLocal(address) && !isMissing(serial)) {
      return undefined;
    }
    noteAnswer(app, {address, info}, record?.hostname);
    if (record && !hasMoved && isMissing(serial)) {
      void pollNow(serial);
    }
    return serial;
  }

  /**
   * Looks for a device whose address another has taken, with no multicast. Where
   * devices swapped or rotated, it is at the address that the last of them left.
   */
  async function traceSwap(serial: string) {
    const met = new Set([serial]);
    let address = addressOf(saved(serial));
    while (address) {
      const holder: string | undefined = await check(address);
      if (holder === undefined || met.has(holder)) {
        return;
      }
      met.add(holder);
      address = previousAddresses.one(app.getState(), holder);
    }
  }

  function isWorthChecking({serial, address, hostname, fw}: MdnsRecord) {
    const device = serial === undefined ? undefined : saved(serial);
    if (!device) {
      // Its TXT may be absent or wrong, which matters only while a device is missing.
      return Object.keys(app.getState().misses).length > 0;
    }
    return (
      isMissing(device.id) ||
      !isSameAddress(addressOf(device), address) ||
      (fw !== '' && fw !== device.firmwareVersion) ||
      (hostname !== null && hostname !== device.hostname)
    );
  }

  app.onStop(
    browser.subscribe(record => {
      if (isPolling() && isWorthChecking(record)) {
        void check(record.address, record);
      }
    }),
  );
  app.listen({
    actionCreator: pollMissed,
    effect: ({payload: {serial, reason}}) =>
      reason === 'otherDevice' ? traceSwap(serial) : undefined,
  });
  app.listen({
    actionCreator: devices.put,
    effect({payload: {id, row}}, {getOriginalState}) {
      const before = addressOf(devices.one(getOriginalState(), id));
      if (before && !isSameAddress(before, addressOf(row))) {
        app.dispatch(previousAddresses.put(id, before));
      }
    },
  });
  app.listen({
    actionCreator: deviceRemoved,
    effect({payload}) {
      app.dispatch(previousAddresses.drop(payload.serial));
    },
  });
}
