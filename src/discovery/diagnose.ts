import {
  addressOf,
  devices,
  isSameAddress,
  isUnreadable,
  noteAnswer,
  powerInWords,
  selectLastHealth,
  signalBars,
} from 'devices';
import type {NetworkState} from 'platform/contracts';
import type {CallFailure} from 'protocol/failure';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import {whenAborted, withTimeout} from 'tools/abort';
import {addressText, isIpv4} from 'tools/address';
import {SECOND} from 'tools/time';
import type {Address} from 'types';

const words = strings.discovery.why;

export const CHECKS = ['wifi', 'address', 'mdns', 'reply'] as const;
export type Cause = keyof typeof words.causes;

export interface CheckResult {
  passed: boolean;
  text: string;
}

/** Long enough for Android to try both of its mDNS engines. */
const LISTEN_MS = 5 * SECOND;

/** Undefined where either address is unknown or a name. */
function isOnSubnet(host: string, {ip, subnet}: NetworkState) {
  if (!ip || !subnet || ![host, ip, subnet].every(isIpv4)) {
    return undefined;
  }
  const [theirs, ours, mask] = [host, ip, subnet].map(text =>
    text.split('.').map(Number),
  );
  return mask.every((bits, at) => (theirs[at] & bits) === (ours[at] & bits));
}

function checkAddress(
  address: Address | undefined,
  isNear?: boolean,
): CheckResult {
  if (!address) {
    return {passed: false, text: words.noAddress};
  }
  const known = isNear ? words.addressHere : words.addressKnown;
  const say = isNear === false ? words.addressElsewhere : known;
  return {passed: isNear !== false, text: say(addressText(address))};
}

async function listenFor(app: AppContext, serial: string, signal: AbortSignal) {
  const heard: {address?: Address; anyone: boolean} = {anyone: false};
  const saved = addressOf(devices.one(app.getState(), serial));
  await withTimeout(LISTEN_MS, signal, async (limit, finish) => {
    const stop = app.services.discovery.search(({address, serial: claimed}) => {
      heard.anyone = true;
      if (claimed ? claimed === serial : isSameAddress(address, saved)) {
        heard.address = address;
        finish();
      }
    });
    await whenAborted(limit);
    stop();
  });
  return heard;
}

interface Symptoms {
  address: Address | undefined;
  isNear: boolean | undefined;
  heard: {address?: Address; anyone: boolean};
  miss: CallFailure['reason'];
}

function likeliestCause(
  app: AppContext,
  serial: string,
  {address, isNear, heard, miss}: Symptoms,
): Cause {
  const state = app.getState();
  const last = state.statuses[serial];
  const health = selectLastHealth(state, serial);
  const others = Object.keys(devices.all(state)).filter(one => one !== serial);
  const seesNobody = !heard.anyone && !others.some(one => state.presence[one]);
  const causes: [Cause, unknown][] = [
    ['addressTaken', miss === 'otherDevice'],
    ['announcedOnly', heard.address && !isUnreadable(miss)],
    ['otherNetwork', isNear === false && !heard.address],
    ['badReply', isUnreadable(miss)],
    ['allSilent', seesNobody && others.length > 0 && last],
    [
      'localNetwork',
      seesNobody && !last && app.platform.permissions.guardsLocalNetwork,
    ],
    ['neverFound', !address],
    ['allSilent', seesNobody && others.length > 0],
    ['flatBattery', health && powerInWords(health)?.tone === 'alarm'],
    ['weakSignal', health?.rssi && signalBars(health.rssi) === 1],
  ];
  return causes.find(([, fits]) => fits)?.[0] ?? 'noPower';
}

/** Makes each of `CHECKS` in turn, reports what it found, and names the likely cause. */
export async function diagnose(
  app: AppContext,
  serial: string,
  signal: AbortSignal,
  report: (result: CheckResult) => void,
): Promise<Cause> {
  const savedAddress = () => addressOf(devices.one(app.getState(), serial));
  const address = savedAddress();

  const network = await app.platform.network.current();
  const {onWifi} = network;
  report({passed: onWifi, text: onWifi ? words.onWifi : words.offWifi});
  if (!onWifi) {
    return 'offWifi';
  }

  const isNear = address && isOnSubnet(address.host, network);
  report(checkAddress(address, isNear));

  const heard = await listenFor(app, serial, signal);
  report(
    heard.address
      ? {passed: true, text: words.announced(addressText(heard.address))}
      : {passed: false, text: words.notAnnounced},
  );

  if (heard.address && !isSameAddress(heard.address, savedAddress())) {
    const reply = await app.client.info(heard.address, {signal});
    if (reply.ok && reply.value.serial === serial) {
      noteAnswer(app, {address: heard.address, info: reply.value});
    }
  }
  await app.services.poller.pollNow(serial);
  const {misses, presence} = app.getState();
  const now = savedAddress();
  if (now && presence[serial] && !misses[serial]) {
    report({passed: true, text: words.answers(addressText(now))});
    return isSameAddress(now, address) ? 'back' : 'moved';
  }
  const miss = misses[serial] ?? 'unreachable';
  const didReply = miss === 'otherDevice' || isUnreadable(miss);
  const text = didReply ? strings.common.failures[miss] : words.noAnswer;
  report({passed: false, text});
  return likeliestCause(app, serial, {address, isNear, heard, miss});
}
