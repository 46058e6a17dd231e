import {addressOf, isSameAddress} from 'devices/reach';
import {devices, pollMissed} from 'devices/state';
import {noteAnswer} from 'devices/update';
import type {Watcher} from 'runtime/context';
import {addressText} from 'tools/address';
import {pause} from 'tools/steps';
import {SECOND} from 'tools/time';
import type {Address} from 'types';
import {browseOf} from './browse';
import {isLinkLocal, type Sighting} from './sightings';

/** A device may announce itself before its web server is up. */
const WAITS_MS = [SECOND, 2 * SECOND, 4 * SECOND];
const MAX_CHECKS = 256;

/** Moves a saved device to wherever its serial answers, whoever was browsing. */
export const followMoves: Watcher = app => {
  const checking = new Set<string>();
  const savedAddress = (serial: string) =>
    addressOf(devices.one(app.getState(), serial));
  const isMissing = (serial: string) => !!app.getState().misses[serial];

  async function askWhoIsAt(address: Address) {
    const ask = () =>
      app.client.info(address, {priority: 'poll', signal: app.signal});
    let reply = await ask();
    for (const waitMs of WAITS_MS) {
      if (!reply.ok && app.services.poller.isPolling()) {
        await pause(waitMs, app.signal);
        reply = app.services.poller.isPolling() ? await ask() : reply;
      }
    }
    return reply.ok && app.services.poller.isPolling()
      ? reply.value
      : undefined;
  }

  async function check(address: Address, sighting?: Sighting) {
    const key = addressText(address);
    if (checking.has(key) || checking.size >= MAX_CHECKS) {
      return;
    }
    checking.add(key);
    const info = await askWhoIsAt(address);
    checking.delete(key);
    if (!info || !devices.one(app.getState(), info.serial)) {
      return;
    }
    const before = savedAddress(info.serial);
    const hasMoved = !isSameAddress(before, address);
    if (hasMoved && isLinkLocal(address) && !isMissing(info.serial)) {
      return;
    }
    const tookAnothersPlace = Object.values(devices.all(app.getState())).some(
      other => isSameAddress(addressOf(other), address),
    );
    noteAnswer(app, {address, info}, sighting?.hostname);
    if (sighting && !hasMoved && isMissing(info.serial)) {
      void app.services.poller.pollNow(info.serial);
    }
    // Two devices that swapped are both found, even where multicast is blocked.
    if (hasMoved && before && tookAnothersPlace) {
      await check(before);
    }
  }

  function isNews({serial, address, hostname, fw}: Sighting) {
    const device =
      serial === undefined ? undefined : devices.one(app.getState(), serial);
    if (!device) {
      // Its TXT may be absent or wrong, which matters only while someone is missing.
      return Object.keys(app.getState().misses).length > 0;
    }
    return (
      isMissing(device.id) ||
      !isSameAddress(addressOf(device), address) ||
      (fw !== '' && fw !== device.firmwareVersion) ||
      (hostname !== null && hostname !== device.hostname)
    );
  }

  const stops = [
    browseOf(app).overhear(sighting => {
      if (app.services.poller.isPolling() && isNews(sighting)) {
        void check(sighting.address, sighting);
      }
    }),
    app.listen({
      actionCreator: pollMissed,
      effect: ({payload: {serial, reason}}) => {
        const address = savedAddress(serial);
        if (reason === 'otherDevice' && address) {
          void check(address);
        }
      },
    }),
  ];
  return () => stops.forEach(stop => stop());
};
