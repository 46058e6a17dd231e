import {isAnyOf} from '@reduxjs/toolkit';
import type {Reading} from 'protocol/replies';
import type {AppContext, RootState} from 'runtime/context';
import {pause} from 'tools/steps';
import type {Address, Unsubscribe} from 'types';
import {addressOf, isSameAddress} from '../reach';
import {devices, placements, selectLastSeenAt, type Device} from '../state';
import {networkChanged, trackNetwork, wifiChanged} from '../network';
import {followSites} from '../placing';
import {selectIsAway} from '../sites';
import {selectWaitsForSite} from './away';
import {createPauses} from './pauses';
import {startPollLoop, type PollLoop} from './pollLoop';
import {createPresence, intervalOf} from './presence';

const GOLDEN_RATIO = 0.618;
/** Many devices start in groups, or their requests would hold up the first screen. */
const GROUP_SIZE = 8;
const GROUPS_APART_MS = 50;

declare module 'runtime/context' {
  interface Services {
    poller: ReturnType<typeof createPollerService>;
  }
}

/** Keeps one poll loop for each saved device, and knows who is online. `selectLastReadings` reaches back before this start of the app. */
export function createPollerService(
  app: AppContext,
  selectLastReadings: (state: RootState, serial: string) => Reading[],
) {
  const loops = new Map<string, {loop: PollLoop; address?: Address}>();
  const steady = new Set<string>();
  const presence = createPresence(app);
  trackNetwork(app);
  app.onStop(
    app.platform.appState.onChange(active => active && presence.forgetStale()),
  );
  const pauses = createPauses(app);

  /** Polls one device, or all that may be here, and resolves when each has answered or missed. It asks nobody while polling is paused. */
  async function pollNow(serial?: string): Promise<void> {
    const state = app.getState();
    const serials =
      serial === undefined
        ? [...loops.keys()].filter(one => !selectWaitsForSite(state, one))
        : [serial];
    await Promise.all(serials.map(one => loops.get(one)?.loop.now()));
  }

  /** Stops a silent device from being asked less often, until the result is called. */
  function pollSteadily(serial: string): Unsubscribe {
    steady.add(serial);
    if (app.getState().misses[serial]) {
      void pollNow(serial);
    }
    return () => steady.delete(serial);
  }

  function hasLoop(device: Device) {
    const running = loops.get(device.id);
    return running && isSameAddress(running.address, addressOf(device));
  }

  function startLoop(device: Device, ready: Promise<void>, place = loops.size) {
    loops.get(device.id)?.loop.stop();
    presence.expect(device.id);
    const loop = startPollLoop(app, device.id, presence, {
      intervalMs: intervalOf(app.getState()),
      ready,
      firstShare: 1 - 0.8 * ((place * GOLDEN_RATIO) % 1),
      maySlow: () => !steady.has(device.id),
      lastReadings: () => selectLastReadings(app.getState(), device.id),
    });
    loops.set(device.id, {loop, address: addressOf(device)});
  }

  function matchSaved() {
    const saved = devices.all(app.getState());
    for (const [serial, {loop}] of loops) {
      if (!Object.hasOwn(saved, serial)) {
        loop.stop();
        loops.delete(serial);
        presence.drop(serial);
      }
    }
    if (pauses.isPolling()) {
      let ready = Promise.resolve();
      // The likeliest to answer ask first, as a phone opens only so many connections.
      Object.values(saved)
        .filter(device => !hasLoop(device) && pauses.isPolled(device.id))
        .sort((a, b) => (b.lastSeenAt ?? 0) - (a.lastSeenAt ?? 0))
        .forEach((device, place) => {
          if (place > 0 && place % GROUP_SIZE === 0) {
            ready = ready.then(() => pause(GROUPS_APART_MS, app.signal));
          }
          startLoop(device, ready);
        });
    }
  }

  function stopLoops() {
    loops.forEach(({loop}) => loop.stop());
    loops.clear();
  }

  function stopPolling() {
    stopLoops();
    presence.rest();
  }

  /** An old address of one device may be the present one of another. */
  function onTransfer(address: Address) {
    const state = app.getState();
    const lastSeenAt = (serial: string) => selectLastSeenAt(state, serial) ?? 0;
    const [holder] = [...loops]
      .filter(([, running]) => isSameAddress(running.address, address))
      .map(([serial]) => serial)
      .filter(serial => state.misses[serial] !== 'otherDevice')
      .sort((a, b) => lastSeenAt(b) - lastSeenAt(a));
    if (holder !== undefined) {
      presence.heard(holder);
    }
  }

  app.listen({
    predicate: (_, state, before) => intervalOf(state) !== intervalOf(before),
    effect() {
      stopLoops();
      // Those that are not polled behind the screen do not go offline for it.
      Object.keys(devices.all(app.getState()))
        .filter(serial => !pauses.isPolled(serial))
        .forEach(presence.drop);
      matchSaved();
    },
  });
  app.listen({
    predicate: (_, state, before) => devices.all(state) !== devices.all(before),
    effect: matchSaved,
  });
  app.onStop(
    app.client.onTransfer(onTransfer),
    app.platform.network.onChange(() => pollNow()),
    pauses.onPollingChange(polling => (polling ? matchSaved() : stopPolling())),
    stopPolling,
  );
  followSites(app, pollNow);
  // No long rest outlasts a move, since a site's first few devices may be the dead ones.
  app.listen({
    matcher: isAnyOf(networkChanged, wifiChanged),
    effect() {
      const state = app.getState();
      Object.values(devices.all(state))
        .filter(({id}) => loops.has(id) && selectWaitsForSite(state, id))
        .forEach((device, place) =>
          startLoop(device, Promise.resolve(), place),
        );
    },
  });
  app.listen({
    actionCreator: placements.put,
    effect: ({payload: {id}}, {getOriginalState}) =>
      selectIsAway(getOriginalState(), id) && !selectIsAway(app.getState(), id)
        ? pollNow(id)
        : undefined,
  });
  matchSaved();

  return {...pauses, pollNow, pollSteadily};
}
