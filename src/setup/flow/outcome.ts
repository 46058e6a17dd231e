import {findOnNetwork, type Found} from 'discovery/findOnNetwork';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import {pause, throwIfCancelled} from 'tools/steps';
import {SECOND} from 'tools/time';
import type {Label} from '../code';
import type {Evidence} from './evidence';
import type {Note, Rejection, WaitStage} from './types';
import {askWifiState, type Visit} from './visit';
import {within} from './within';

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

const events = strings.setup.events;

export type Outcome =
  /** The device's own fresh word, which holds no address. */
  | {kind: 'connected'}
  /** It gave no word, and answers on the phone's network. */
  | {kind: 'found'; found: Found}
  | {kind: Rejection | 'notReceived'}
  | {kind: 'timedOut'};

export interface Watch {
  app: AppContext;
  label: Label;
  visit: Visit;
  evidence: Evidence;
  isByHand: boolean;
  /** It has no earlier network to fall back to, so being found proves the new one. */
  isBlank: boolean;
  note: Note;
  onStage(stage: WaitStage): void;
}

/** Leaves the access point and looks for the serial on the phone's own network. */
async function findOnSite({app, label, visit}: Watch, signal: AbortSignal) {
  if (!signal.aborted) {
    await visit.leave();
  }
  for (;;) {
    const found = await findOnNetwork(app, label.serial, signal, label.apSsid);
    // A phone that joined by hand stays on the access point until it is moved.
    if (!found || !visit.isAccessPoint(found.address)) {
      return found;
    }
    await pause(POLL_MS, signal);
  }
}

/** The address of a device that has said it is connected. */
export const locate = (watch: Watch, signal: AbortSignal) =>
  within(SEARCH_MS, signal, limit => findOnSite(watch, limit));

/** Undefined once the access point has gone, or has nothing more to tell. */
async function pollAccessPoint(
  {visit, evidence, note}: Watch,
  signal: AbortSignal,
): Promise<Outcome | undefined> {
  for (let misses = 0; misses < MISSES_UNTIL_GONE && !signal.aborted;) {
    const nextPoll = pause(POLL_MS, signal);
    const state = await visit.wifiState(signal);
    if (state === 'gone' || signal.aborted) {
      break;
    }
    note(state ? events.state(state) : events.missed);
    const kind = evidence.weigh(state);
    if (kind) {
      return kind === 'unchanged' ? undefined : {kind};
    }
    misses = state ? 0 : misses + 1;
    await nextPoll;
  }
  return undefined;
}

/** A device that had a network may not have left it yet, or may be back on it. */
async function searchSite(
  watch: Watch,
  signal: AbortSignal,
): Promise<Outcome | undefined> {
  const {app, label, evidence, isBlank} = watch;
  for (;;) {
    const found = await findOnSite(watch, signal);
    if (!found || isBlank) {
      return found && {kind: 'found', found};
    }
    const state = await askWifiState(app, label.serial, found.address, signal);
    const kind = evidence.weigh(state);
    // "connected" there is as true of the old network as of the new.
    if (kind && kind !== 'unchanged' && state !== 'connected') {
      return {kind};
    }
    if (state !== null && state !== 'connecting' && evidence.isRipe()) {
      return {kind: 'found', found};
    }
    await pause(POLL_MS, signal);
  }
}

/** Rejoins only once, because each join puts a system prompt in front of the person. */
async function follow(watch: Watch, signal: AbortSignal) {
  const {visit, isByHand, note, onStage} = watch;
  const poll = () => {
    onStage('waiting');
    return pollAccessPoint(watch, signal);
  };
  const search = (ms: number) => {
    note(events.searching);
    onStage('searching');
    return within(ms, signal, limit => searchSite(watch, limit));
  };
  const rejoin = async () => {
    const entered = await within(REJOIN_MS, signal, limit =>
      visit.enter(isByHand, limit),
    );
    return entered.ok && !signal.aborted ? poll() : undefined;
  };
  const ways = [
    poll,
    () => search(SEARCH_MS),
    rejoin,
    () => search(CONFIRM_MS),
  ];
  for (const way of ways) {
    const outcome = signal.aborted ? undefined : await way();
    if (outcome) {
      return outcome;
    }
  }
  return undefined;
}

/** What became of the credentials. Throws `Cancelled`. */
export async function awaitOutcome(
  watch: Watch,
  signal: AbortSignal,
): Promise<Outcome> {
  for (;;) {
    const startedAt = Date.now();
    const outcome = await within(CONFIRM_MS, signal, limit =>
      follow(watch, limit),
    );
    throwIfCancelled(signal);
    if (outcome || Date.now() - startedAt < CONFIRM_MS + OVERSLEPT_MS) {
      return outcome ?? {kind: 'timedOut'};
    }
  }
}
