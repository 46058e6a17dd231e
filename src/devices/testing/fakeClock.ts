import {startWiredApp} from './wiredApp';

export const pass = ms => jest.advanceTimersByTimeAsync(ms);

/** Gives each test of the file a fresh wired app on a fake clock. */
export function wiredAppPerTest() {
  const rig = {} as Awaited<ReturnType<typeof startWiredApp>>;
  beforeEach(async () => {
    jest.useFakeTimers({now: Date.UTC(2026, 4, 4, 9)});
    Object.assign(rig, await startWiredApp());
  });
  afterEach(async () => {
    rig.stop();
    await pass(1);
    expect(jest.getTimerCount()).toBe(0);
    expect(rig.platform.mdns.active).toBe(0);
    jest.useRealTimers();
  });
  return rig;
}

/** The times at which a device is asked for a path, or for anything. */
export function logRequests(device, path = undefined) {
  const times = [];
  device.onRequest = asked =>
    (path ?? asked) === asked && times.push(Date.now());
  return times;
}

export const gapsOf = times =>
  times.slice(1).map((time, index) => time - times[index]);
