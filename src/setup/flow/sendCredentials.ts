import {addressOf, devices} from 'devices';
import {explain} from 'protocol/failure';
import type {AppContext, RootState} from 'runtime/context';
import {strings} from 'strings';
import {throwIfCancelled} from 'tools/steps';
import type {Credentials} from '../credentials';
import {SetupError} from '../error';
import type {AccessPoint} from './accessPoint';
import {createStateReader} from './stateReader';
import type {EarlierNetwork, SharedSetup, WifiState} from './types';

const STATE_TRIES = 3;

const {events} = strings.setup;

/** The device that is being set up, and the phone's link to it. */
export interface Target {
  app: AppContext;
  sentTo: SharedSetup['sentTo'];
  serial: string;
  apSsid: string;
  accessPoint: AccessPoint;
}

/** The device's state before it is sent anything. Much depends on it, so a lost poll is repeated. */
export async function askStateBefore(
  {accessPoint}: Target,
  signal: AbortSignal,
): Promise<WifiState> {
  for (let tries = 0; tries < STATE_TRIES; tries++) {
    const state = await accessPoint.wifiState(signal);
    throwIfCancelled(signal);
    if (state !== null) {
      return state === 'gone' ? null : state;
    }
  }
  return null;
}

function earlierNetworkOf(
  state: RootState,
  serial: string,
  before: WifiState,
  remembered: EarlierNetwork | undefined,
): EarlierNetwork {
  const saved = devices.one(state, serial);
  const isOnline = state.presence[serial];
  const offlineAt = isOnline === false ? addressOf(saved) : undefined;
  const hasFailed = ['wrong_password', 'no_ap', 'failed'].includes(`${before}`);
  const isNew = before === 'idle' && !saved;
  const earlier = remembered ?? {
    kind: isNew ? 'none' : hasFailed ? 'lost' : 'usable',
    offlineAt,
  };
  if (isOnline) {
    return {kind: 'usable'};
  }
  const mayBeConnected = before === 'connected' || before === null;
  return mayBeConnected ? {...earlier, kind: 'usable'} : earlier;
}

/**
 * Posts once, straight after the network and the serial were checked. A lost
 * reply is no failure, since the device may have changed channel before it answered.
 */
export async function sendCredentials(
  target: Target,
  credentials: Credentials,
  signal: AbortSignal,
) {
  const {app, sentTo, serial, accessPoint} = target;
  const before = await askStateBefore(target, signal);
  const {address} = await accessPoint.verify(signal);
  const isJoined = await accessPoint.isJoined();
  throwIfCancelled(signal);
  if (!isJoined) {
    throw new SetupError('silent');
  }

  const remembered = sentTo.get(serial);
  const earlier = earlierNetworkOf(app.getState(), serial, before, remembered);
  // Until it is known to have turned these down, it may have a network.
  sentTo.set(serial, {kind: 'usable'});

  app.log.add(serial, events.sending(before));
  const reply = await app.client.sendWifi(address, credentials, {signal});
  throwIfCancelled(signal);
  if (!reply.ok && reply.failure.reason === 'refused') {
    app.log.add(serial, events.refused(reply.failure.status));
    sentTo.set(serial, earlier);
    throw new SetupError('httpError', explain(reply.failure));
  }
  app.log.add(serial, reply.ok ? events.accepted : events.unanswered);
  const reader = createStateReader({
    before,
    isUntouched: before === 'idle' && !remembered,
    mayFallBack: earlier.kind === 'usable',
    isAcknowledged: reply.ok,
  });
  return {earlier, reader};
}
