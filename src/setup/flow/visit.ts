import {isSameAddress, isUnreadable, type Answer} from 'devices/reach';
import type {DeviceStatus} from 'protocol/replies';
import {perApp, type AppContext} from 'runtime/context';
import {strings} from 'strings';
import {addressText} from 'tools/address';
import {fail, ok} from 'tools/result';
import {pause} from 'tools/steps';
import {SECOND} from 'tools/time';
import type {Address, Result} from 'types';
import type {SetupCode} from '../code';
import type {Note, Obstacle, Unreached} from './types';
import {unlessAborted, within} from './within';

const ASK_EVERY_MS = SECOND / 2;
/** Long enough for an address to be leased, and for iOS's prompt to be answered. */
const READ_PATIENCE_MS = 15 * SECOND;
/** A link that was up and has dropped either returns quickly or needs a new join. */
const RECHECK_PATIENCE_MS = 5 * SECOND;

const events = strings.setup.events;

/** A join waits for the last leave, which would otherwise undo it. */
const departureOf = perApp(() => ({done: Promise.resolve()}));

type Reached = Result<Answer, Unreached>;
type Entered = Result<Answer, Obstacle | 'byHandOnly'>;
export type Visit = ReturnType<typeof createVisit>;

/** The phone's stay on one device's access point. Only this holds the label's key. */
export function createVisit(app: AppContext, code: SetupCode, note: Note) {
  const {wifi, network, permissions} = app.platform;
  const {serial, apSsid, apKey} = code;
  const departure = departureOf(app);
  let resumePolling: (() => void) | undefined;
  let lastAddress: Address | undefined;

  const addresses = async () =>
    resumePolling ? wifi.accessPointAddresses(apSsid) : [];

  const isAt = async (address: Address | undefined) =>
    (await addresses()).some(one => isSameAddress(one, address));

  /** Asks every likely address at once and then twice a second, none waiting for another. */
  const reach = (patienceMs: number, outer: AbortSignal) =>
    within(patienceMs, outer, async (signal): Promise<Reached> => {
      const asking = new Set<string>();
      const answered = new AbortController();
      let reached: Reached = fail('silent');
      signal.addEventListener('abort', () => answered.abort());

      async function ask(address: Address) {
        const key = addressText(address);
        if (asking.has(key)) {
          return;
        }
        asking.add(key);
        const reply = await app.client.info(address, {signal});
        asking.delete(key);
        if (answered.signal.aborted) {
          return;
        }
        if (reply.ok) {
          const isOurs = reply.value.serial === serial;
          lastAddress = isOurs ? address : lastAddress;
          reached = isOurs
            ? ok({address, info: reply.value})
            : fail('otherDevice');
          answered.abort();
        } else if (isUnreadable(reply.failure.reason)) {
          // A device that is still starting may yet answer properly.
          reached = fail('unreadable');
        }
      }

      while (!signal.aborted && !answered.signal.aborted) {
        (await addresses()).forEach(ask);
        await pause(ASK_EVERY_MS, answered.signal);
      }
      return reached;
    });

  async function join(signal: AbortSignal) {
    const {onWifi} = await network.current();
    const joined = signal.aborted
      ? undefined
      : await unlessAborted(wifi.join(apSsid, apKey), signal);
    const failure = joined?.ok ? undefined : (joined?.failure ?? 'refused');
    return failure === 'refused' && !onWifi ? 'perhapsWifiOff' : failure;
  }

  /** The OS can report a join that did not happen, and iOS denies the local network silently. */
  async function explainSilence(): Promise<Obstacle> {
    if (!(await network.current()).onWifi) {
      return 'perhapsWifiOff';
    }
    if (!permissions.guardsLocalNetwork) {
      return 'silent';
    }
    return (await wifi.currentSsid()) === apSsid ? 'localNetwork' : 'refused';
  }

  return {
    /** Gets on the access point, and succeeds once the label's serial has answered there. */
    async enter(
      isByHand: boolean,
      signal: AbortSignal,
      onJoined?: () => void,
    ): Promise<Entered> {
      await departure.done;
      if (signal.aborted) {
        return fail('refused');
      }
      resumePolling ??= app.services.poller.pause();
      note(isByHand ? events.adopting : events.joining);
      const failure = await (isByHand ? wifi.adopt(apSsid) : join(signal));
      if (failure || signal.aborted) {
        return fail(failure || 'refused');
      }
      note(events.joined);
      onJoined?.();
      const reached = await reach(READ_PATIENCE_MS, signal);
      if (reached.ok) {
        const {address, info} = reached.value;
        note(events.answered(addressText(address), info.model, info.fw));
      } else if (reached.failure === 'silent' && !isByHand) {
        return fail(await explainSilence());
      }
      return reached;
    },

    /** Checks the network and the serial again. */
    recheck: async (signal: AbortSignal): Promise<Reached> =>
      resumePolling ? reach(RECHECK_PATIENCE_MS, signal) : fail('silent'),

    /** Whether the phone is still on the network where the device last answered. */
    isThere: () => isAt(lastAddress),

    isAccessPoint: (address: Address) => isSameAddress(address, lastAddress),

    /** The device's own `wifiState`, or null if this poll got none. */
    async wifiState(
      signal: AbortSignal,
    ): Promise<DeviceStatus['wifiState'] | 'gone'> {
      const address = lastAddress;
      if (!address || !(await isAt(address))) {
        return 'gone';
      }
      return askWifiState(app, serial, address, signal);
    },

    /** Safe at any moment, also during a join. */
    leave(): Promise<void> {
      const resume = resumePolling;
      resumePolling = undefined;
      if (resume) {
        note(events.leaving);
        departure.done = wifi.leave(apSsid).finally(resume);
      }
      return departure.done;
    },
  };
}

/** Null unless the reply is known to come from this serial. */
export async function askWifiState(
  {client}: AppContext,
  serial: string,
  address: Address,
  signal: AbortSignal,
): Promise<DeviceStatus['wifiState']> {
  const status = await client.status(address, {signal});
  if (!status.ok) {
    return null;
  }
  const {deviceId, wifiState} = status.value;
  if (deviceId) {
    return deviceId === serial ? wifiState : null;
  }
  const info = await client.info(address, {signal});
  return info.ok && info.value.serial === serial ? wifiState : null;
}
