import {isSameAddress} from 'devices';
import {findOnNetwork, type FoundDevice} from 'discovery';
import {strings} from 'strings';
import {withTimeout} from 'tools/abort';
import {pause, throwIfCancelled} from 'tools/steps';
import {SECOND} from 'tools/time';
import {reasonOf, SetupError, type SetupErrorReason} from '../error';
import {askStatus} from './accessPoint';
import type {Target} from './sendCredentials';
import type {StateReader} from './stateReader';
import type {EarlierNetwork, WaitStage} from './types';

const POLL_MS = 2 * SECOND;
const CONFIRM_MS = 45 * SECOND;
/** The device changes channel as it joins, so a few polls are always lost. */
const MISSES_UNTIL_GONE = 4;
/** For the phone to get back on its own Wi-Fi, and the device to announce itself there. */
const SEARCH_MS = 15 * SECOND;
/** Android looks for a missing network for longer than the whole wait. */
const REJOIN_MS = 15 * SECOND;
/** A timer this late means that the system had the app asleep. */
const OVERSLEPT_MS = 5 * SECOND;

const {events} = strings.setup;

/** A device that has been sent credentials. */
export interface PendingJoin extends Target {
  reader: StateReader;
  earlier: EarlierNetwork;
  isByHand: boolean;
  onStage(stage: WaitStage): void;
}

/** With no `found`, the device said "connected" on its access point, which gives no address. */
type Connected = {found?: FoundDevice};

function joinFailed(
  {sentTo, serial, reader, earlier}: PendingJoin,
  reason: SetupErrorReason,
) {
  if (reason === 'notReceived' || reader.isCertain()) {
    sentTo.set(serial, earlier);
  }
  return new SetupError(reason);
}

/** Leaves the access point and looks for the serial on the phone's own network. */
async function findOnSite(
  {app, serial, apSsid, accessPoint}: Target,
  signal: AbortSignal,
) {
  if (!signal.aborted) {
    await accessPoint.leave();
  }
  for (;;) {
    const found = await findOnNetwork(app, serial, signal, apSsid);
    // A phone that joined by hand stays on the access point until it is moved.
    if (!found || !accessPoint.isAt(found.address)) {
      return found;
    }
    await pause(POLL_MS, signal);
  }
}

/** Undefined once the access point has gone, or has nothing more to tell. */
async function pollAccessPoint(
  join: PendingJoin,
  signal: AbortSignal,
): Promise<Connected | undefined> {
  join.onStage('waiting');
  for (let misses = 0; misses < MISSES_UNTIL_GONE && !signal.aborted;) {
    const nextPoll = pause(POLL_MS, signal);
    const state = await join.accessPoint.wifiState(signal);
    if (state === 'gone' || signal.aborted) {
      break;
    }
    join.app.log.add(join.serial, state ? events.state(state) : events.missed);
    const result = join.reader.read(state);
    if (result === 'connected' || result === 'unchanged') {
      return result === 'connected' ? {} : undefined;
    }
    if (result) {
      throw joinFailed(join, result);
    }
    misses = state ? 0 : misses + 1;
    await nextPoll;
  }
  return undefined;
}

/** A device that had a network may not have left it yet, or may be back on it. */
async function searchSite(
  join: PendingJoin,
  signal: AbortSignal,
): Promise<Connected | undefined> {
  const {app, serial, reader, earlier} = join;
  app.log.add(serial, events.searching);
  join.onStage('searching');
  for (;;) {
    const found = await findOnSite(join, signal);
    if (!found || earlier.kind === 'none') {
      return found && {found};
    }
    const status = await askStatus(app, serial, found.address, signal);
    const state = status?.wifiState ?? null;
    const result = reader.read(state);
    const isConnected = result === 'connected' || result === 'unchanged';
    if (result && !isConnected && state !== 'connected') {
      throw joinFailed(join, result);
    }
    if (state !== null && state !== 'connecting' && !reader.mayBeLeftover()) {
      return {found};
    }
    await pause(POLL_MS, signal);
  }
}

async function rejoin(join: PendingJoin, signal: AbortSignal) {
  const {app, serial, accessPoint, isByHand} = join;
  const answer = await withTimeout(REJOIN_MS, signal, limit =>
    accessPoint.join(isByHand, limit),
  ).catch(error => app.log.add(serial, events.notRejoined(reasonOf(error))));
  return answer && !signal.aborted ? pollAccessPoint(join, signal) : undefined;
}

/** Rejoins only once, because each join puts a system prompt in front of the person. */
async function tryEachWay(join: PendingJoin, signal: AbortSignal) {
  const ways = [
    () => pollAccessPoint(join, signal),
    () => withTimeout(SEARCH_MS, signal, limit => searchSite(join, limit)),
    () => rejoin(join, signal),
    () => searchSite(join, signal),
  ];
  for (const way of ways) {
    const connected = signal.aborted ? undefined : await way();
    if (connected) {
      return connected;
    }
  }
  return undefined;
}

/** Undefined after 45 s. Throws the device's own failure as a `SetupError`, or `Cancelled`. */
export async function waitForJoin(join: PendingJoin, signal: AbortSignal) {
  for (;;) {
    const startedAt = Date.now();
    const connected = await withTimeout(CONFIRM_MS, signal, limit =>
      tryEachWay(join, limit),
    );
    throwIfCancelled(signal);
    if (connected) {
      return connected;
    }
    if (Date.now() - startedAt < CONFIRM_MS + OVERSLEPT_MS) {
      // If it joins late, it will say "connected" before the next send.
      if (join.reader.hasBegun()) {
        join.sentTo.set(join.serial, {kind: join.earlier.kind});
      }
      return undefined;
    }
  }
}

/** The address of a device that has said it is connected. */
export const locate = (target: Target, signal: AbortSignal) =>
  withTimeout(SEARCH_MS, signal, limit => findOnSite(target, limit));

/**
 * Whether a connected device is on the new network. It has no other, or it was
 * out of this phone's reach and now answers at another address.
 */
export const isOnNewNetwork = (
  {kind, offlineAt}: EarlierNetwork,
  found: FoundDevice | undefined,
) =>
  kind !== 'usable' ||
  (!!offlineAt && !!found && !isSameAddress(offlineAt, found.address));
