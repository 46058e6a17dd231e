import {perApp, type AppContext, type Watcher} from 'runtime/context';
import {pause} from 'tools/steps';
import type {Address, Unsubscribe} from 'types';
import {addressOf, isSameAddress} from '../reach';
import {devices, type Device} from '../state';
import {isWatching, onWatchingChange} from '../watching';
import {startPollLoop, type PollLoop} from './pollLoop';
import {createPresence, intervalOf} from './presence';

const GOLDEN_RATIO = 0.618;
/** Many devices start in groups, or their requests would hold up the first screen. */
const GROUP_SIZE = 8;
const GROUPS_APART_MS = 50;

const loopsOf = perApp(
  () => new Map<string, {loop: PollLoop; address: Address | undefined}>(),
);

/** Polls one device, or all, and resolves when each has answered or missed. */
export async function pollNow(app: AppContext, serial?: string): Promise<void> {
  const loops = loopsOf(app);
  const serials = serial === undefined ? [...loops.keys()] : [serial];
  await Promise.all(serials.map(one => loops.get(one)?.loop.now()));
}

const closelyWatchedOf = perApp(() => new Set<string>());

/** Stops a silent device from being asked less often, until the result is called. */
export function watchClosely(app: AppContext, serial: string): Unsubscribe {
  closelyWatchedOf(app).add(serial);
  if (app.getState().misses[serial]) {
    void pollNow(app, serial);
  }
  return () => closelyWatchedOf(app).delete(serial);
}

/** Keeps one poll loop for each saved device while the app is watching. */
export const pollDevices: Watcher = app => {
  const loops = loopsOf(app);
  const presence = createPresence(app);
  let saved = devices.all(app.getState());
  let intervalMs = intervalOf(app);

  function isFollowed(device: Device) {
    const running = loops.get(device.id);
    return running && isSameAddress(running.address, addressOf(device));
  }

  function follow(device: Device, ready: Promise<void>) {
    const address = addressOf(device);
    const running = loops.get(device.id);
    if (running) {
      running.loop.stop();
    } else {
      presence.expect(device.id);
    }
    const firstShare = 1 - 0.8 * ((loops.size * GOLDEN_RATIO) % 1);
    const maySlow = () => !closelyWatchedOf(app).has(device.id);
    const rhythm = {intervalMs, ready, firstShare, maySlow};
    const loop = startPollLoop(app, device.id, presence, rhythm);
    loops.set(device.id, {loop, address});
  }

  function matchSaved() {
    for (const [serial, {loop}] of loops) {
      if (!Object.hasOwn(saved, serial)) {
        loop.stop();
        loops.delete(serial);
        presence.drop(serial);
      }
    }
    if (isWatching(app)) {
      let ready = Promise.resolve();
      // The likeliest to answer ask first, as a phone opens only so many connections.
      Object.values(saved)
        .filter(device => !isFollowed(device))
        .sort((a, b) => (b.lastSeenAt ?? 0) - (a.lastSeenAt ?? 0))
        .forEach((device, place) => {
          if (place > 0 && place % GROUP_SIZE === 0) {
            ready = ready.then(() => pause(GROUPS_APART_MS, app.signal));
          }
          follow(device, ready);
        });
    }
  }

  function restart() {
    loops.forEach(({loop}) => loop.stop());
    loops.clear();
    presence.rest();
    matchSaved();
  }

  function onChange() {
    const [savedBefore, intervalBefore] = [saved, intervalMs];
    saved = devices.all(app.getState());
    intervalMs = intervalOf(app);
    if (intervalMs !== intervalBefore) {
      restart();
    } else if (saved !== savedBefore) {
      matchSaved();
    }
  }

  /** An old address of one device may be the present one of another. */
  function onTransfer(address: Address) {
    const {misses} = app.getState();
    const [holder] = [...loops]
      .filter(([, running]) => isSameAddress(running.address, address))
      .map(([serial]) => serial)
      .filter(serial => misses[serial] !== 'otherDevice')
      .sort((a, b) => presence.lastSeen(b) - presence.lastSeen(a));
    if (holder !== undefined && isWatching(app)) {
      presence.heard(holder);
    }
  }

  const stops = [
    app.subscribe(onChange),
    app.client.onTransfer(onTransfer),
    app.platform.network.onChange(() => pollNow(app)),
    app.platform.appState.onChange(active => active && presence.forgetStale()),
    onWatchingChange(app, restart),
  ];
  matchSaved();
  return () => {
    stops.forEach(stop => stop());
    restart();
  };
};
