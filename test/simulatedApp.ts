/** The whole app, with every service, on simulated devices and a fake clock. */
import {saveDevice} from 'devices/saved';
import {devices} from 'devices/state';
import {DirectLink, Site} from 'simulator';
import {afterTest, startTestApp} from './app';
import {installFakeClock} from './fakeClock';

const REPLY_MS = 20;

/**
 * No time goes by unless the test calls `pass(ms)` or `finish(promise)`. `now`
 * is the first moment, and `adapters` replace parts of the platform; other options are the site's.
 */
export async function startSimulatedApp({
  now = undefined,
  adapters = undefined,
  ...options
} = {}) {
  const clock = installFakeClock(now);
  afterTest(async () => {
    await clock.pass(1);
    const timersLeft = clock.countTimers();
    clock.uninstall();
    expect([timersLeft, rig.platform.mdns.active]).toEqual([0, 0]);
  });
  const site = await new Site(new DirectLink(), {
    utcOffsetMinutes: 0,
    ...options,
    delays: {reply: REPLY_MS, ...options.delays},
  }).start();
  afterTest(() => site.close());

  const rig = {
    ...(await startTestApp({site, adapters})),
    ...clock,

    /** Adds a device to the site and saves it, as Discover would. By default it is a fridge with no past. */
    async addSaved(deviceOptions = {}) {
      const device = await rig.plugIn(deviceOptions);
      saveDevice(rig.app, {info: device.info, address: device.address});
      return device;
    },
    plugIn: (deviceOptions = {}) =>
      site.add({kind: 'fridge', logDays: 0, ...deviceOptions}),
    saved: ({serial}) => devices.one(rig.app.getState(), serial),
    isOnline: ({serial}) => rig.app.getState().presence[serial],

    /** Ends the app with no chance to save, lets time go by, and starts it on what was stored. */
    async kill(downMs = 0) {
      const {storage, disk} = rig.platform;
      storage.failing = 'writes';
      disk.dieAfter({calls: 0});
      rig.stop();
      await clock.pass(downMs);
      storage.failing = false;
      disk.revive();
      const next = await startTestApp({
        site,
        adapters,
        stored: {storage, disk},
      });
      const {app, store, stop, platform} = next;
      Object.assign(rig, {app, store, stop, platform});
    },

    /** The same, after the app has left the screen and saved. */
    async restart(downMs = 0) {
      rig.platform.appState.setActive(false);
      await clock.finish(rig.app.services.storage.save());
      await rig.kill(downMs);
    },
  };
  return rig;
}

/** Gives each test of the file a fresh app, in one object that its helpers can use. */
export function simulatedAppPerTest(options = undefined) {
  let current;
  beforeEach(async () => {
    current = await startSimulatedApp(options);
  });
  return new Proxy({}, {get: (_, key) => current[key]});
}

/** Gives a function that lists the times at which a device was asked since now, for one path or any. */
export function requestsFromNow(device, path = undefined) {
  const first = device.received.length;
  return () =>
    device.received
      .slice(first)
      .filter(request => (path ?? request.path) === request.path)
      .map(({at}) => at);
}

export const gapsOf = times =>
  times.slice(1).map((time, index) => time - times[index]);
