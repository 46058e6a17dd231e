import {type Answer, isSameAddress, isUnreadable} from 'devices';
import {createProbe} from 'discovery';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import {whenAborted, withTimeout} from 'tools/abort';
import {addressText} from 'tools/address';
import {pause, throwIfCancelled} from 'tools/steps';
import {SECOND} from 'tools/time';
import type {Address, Unsubscribe} from 'types';
import type {SetupCode} from '../code';
import {SetupError} from '../error';
import type {SharedSetup, WifiState} from './types';

const ASK_EVERY_MS = SECOND / 2;
/** Long enough for an address to be leased, and for iOS's prompt to be answered. */
const FIRST_ANSWER_MS = 15 * SECOND;
/** A link that was up and has dropped either returns quickly or needs a new join. */
const VERIFY_MS = 5 * SECOND;

const {events, details} = strings.setup;

export type AccessPoint = ReturnType<typeof createAccessPoint>;

/** The phone's link to one device's access point. Its calls throw `SetupError` or `Cancelled`. */
export function createAccessPoint(
  app: AppContext,
  {leaving}: SharedSetup,
  {serial, apSsid, apKey}: SetupCode,
) {
  const {wifi, network, permissions, feedback} = app.platform;
  const log = (text: string) => app.log.add(serial, text);
  /** From a join until the leave: resumes polling, and lets the screen sleep. */
  let releases: Unsubscribe[] | undefined;
  let lastAddress: Address | undefined;
  let rssi: number | null = null;

  const addresses = async () =>
    releases ? wifi.accessPointAddresses(apSsid) : [];

  const isJoined = async () =>
    (await addresses()).some(one => isSameAddress(one, lastAddress));

  /** Asks every likely address at once and then twice a second, none waiting for another. */
  async function askSerial(limitMs: number, parent: AbortSignal) {
    let result = new SetupError('silent') as Answer | SetupError;
    await withTimeout(limitMs, parent, async (signal, stop) => {
      const probe = createProbe(app, {signal});
      async function ask(address: Address) {
        const reply = await probe(address);
        if (reply?.ok) {
          const info = reply.value;
          result =
            info.serial === serial
              ? {address, info}
              : new SetupError(
                  'otherDevice',
                  details.serials(serial, info.serial),
                );
          stop();
        } else if (reply && isUnreadable(reply.failure.reason)) {
          // A device that is still starting may yet answer properly.
          result = new SetupError('unreadable');
        }
      }
      while (!signal.aborted) {
        (await addresses()).forEach(ask);
        await pause(ASK_EVERY_MS, signal);
      }
    });
    throwIfCancelled(parent);
    if (result instanceof SetupError) {
      throw result;
    }
    lastAddress = result.address;
    return result;
  }

  async function askSystemToJoin(signal: AbortSignal) {
    const {onWifi} = await network.current();
    throwIfCancelled(signal);
    const joined = await Promise.race([
      wifi.join(apSsid, apKey),
      whenAborted(signal),
    ]);
    if (joined?.ok === false) {
      // A refusal while on no Wi-Fi is all that iOS shows of Wi-Fi being off.
      const mayBeOff = joined.failure === 'refused' && !onWifi;
      throw new SetupError(mayBeOff ? 'perhapsWifiOff' : joined.failure);
    }
  }

  /** iOS cannot always tell whether a join happened, and denies the local network silently. */
  async function findCause(error: unknown): Promise<never> {
    if (!(error instanceof SetupError) || error.reason === 'otherDevice') {
      throw error;
    }
    const isSilent = error.reason === 'silent';
    if (isSilent && !(await network.current()).onWifi) {
      throw new SetupError('perhapsWifiOff');
    }
    if (!permissions.guardsLocalNetwork) {
      throw error;
    }
    if ((await wifi.currentSsid()) !== apSsid) {
      throw new SetupError('refused');
    }
    throw isSilent ? new SetupError('localNetwork') : error;
  }

  return {
    /** Gets on the access point, and resolves once the label's serial has answered there. */
    async join(isByHand: boolean, signal: AbortSignal, onJoined?: () => void) {
      await leaving.onIdle();
      throwIfCancelled(signal);
      releases ??= [app.services.poller.pause(), feedback.keepAwake()];
      log(isByHand ? events.joinedByHand : events.joining);
      await (isByHand ? wifi.adopt(apSsid) : askSystemToJoin(signal));
      throwIfCancelled(signal);
      log(events.joined);
      onJoined?.();
      const asking = askSerial(FIRST_ANSWER_MS, signal);
      const answer = await (isByHand ? asking : asking.catch(findCause));
      const {address, info} = answer;
      log(events.answered(addressText(address), info.model, info.fw));
      return answer;
    },

    /** Checks the network and the serial again. */
    verify: (signal: AbortSignal) =>
      askSerial(releases ? VERIFY_MS : 0, signal),

    /** Whether the phone is still on the network where the device last answered. */
    isJoined,

    isAt: (address: Address) => isSameAddress(address, lastAddress),

    /** The signal that came with the device's last "connected". */
    rssi: () => rssi,

    async wifiState(signal: AbortSignal): Promise<WifiState | 'gone'> {
      if (!lastAddress || !(await isJoined())) {
        return 'gone';
      }
      const status = await askStatus(app, serial, lastAddress, signal);
      if (status) {
        rssi = status.wifiState === 'connected' ? status.rssi : null;
      }
      return status?.wifiState ?? null;
    },

    /** Safe at any moment, also during a join. Never rejects. */
    async leave() {
      const held = releases;
      releases = undefined;
      if (held) {
        log(events.leaving);
        await leaving.add(() => wifi.leave(apSsid));
        held.forEach(release => release());
      }
      await leaving.onIdle();
    },
  };
}

/** Undefined unless the reply is known to come from this serial. */
export async function askStatus(
  {client}: AppContext,
  serial: string,
  address: Address,
  signal: AbortSignal,
) {
  const status = await client.status(address, {signal});
  if (!status.ok) {
    return undefined;
  }
  if (status.value.deviceId) {
    return status.value.deviceId === serial ? status.value : undefined;
  }
  const info = await client.info(address, {signal});
  return info.ok && info.value.serial === serial ? status.value : undefined;
}
