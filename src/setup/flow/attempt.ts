import type {Answer} from 'devices/reach';
import {saveDevice} from 'devices/saved';
import {devices} from 'devices/state';
import type {DeviceInfo} from 'protocol/replies';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import {addressText} from 'tools/address';
import {Cancelled, throwIfCancelled} from 'tools/steps';
import type {SetupCode} from '../code';
import {mergeNetworks, type Credentials} from '../credentials';
import {setupLogOf} from '../log';
import {deliver, noteStillBlank} from './deliver';
import type {Neighbours} from './neighbours';
import {awaitOutcome, locate, type Watch} from './outcome';
import type {Obstacle, Setback, SetupState, Step} from './types';
import {createVisit} from './visit';

const events = strings.setup.events;

export interface Owner {
  get(): SetupState;
  update(change: Partial<SetupState>): void;
  /** Credentials to send without showing the form. It gives them at most once. */
  takeKept(): Credentials | undefined;
  onVerdict(credentials: Credentials, worked: boolean): void;
}

export type Attempt = ReturnType<typeof createAttempt>;

/** One device's way from a read code to its result. A new job cancels the one before it. */
export function createAttempt(app: AppContext, code: SetupCode, owner: Owner) {
  const {family, serial, apSsid} = code;
  const label = {family, serial, apSsid};
  const note = (text: string) => setupLogOf(app).add(serial, text);
  const visit = createVisit(app, code, note);
  const show = (step: Step) => owner.update({step});
  let job = new AbortController();
  let lastSend: ((signal: AbortSignal) => Promise<void>) | undefined;

  function run(work: (signal: AbortSignal) => Promise<unknown>) {
    job.abort();
    job = new AbortController();
    const {signal} = job;
    work(signal).catch((error: unknown) => {
      // What a native call throws is dropped, as it may quote the key.
      if (!(error instanceof Cancelled) && !signal.aborted) {
        block('refused');
      }
    });
  }

  function block(obstacle: Obstacle | 'byHandOnly') {
    note(events.blocked(obstacle));
    void visit.leave();
    if (obstacle === 'byHandOnly') {
      owner.update({isByHand: true, step: {name: 'byHand', check: 'none'}});
    } else if (owner.get().isByHand) {
      const check = obstacle === 'otherDevice' ? obstacle : 'silent';
      show({name: 'byHand', check});
    } else {
      show({name: 'blocked', obstacle});
    }
  }

  /** If it fails, it shows why and ends the job. */
  async function enter(signal: AbortSignal, onJoined?: () => void) {
    const entered = await visit.enter(owner.get().isByHand, signal, onJoined);
    throwIfCancelled(signal);
    if (!entered.ok) {
      block(entered.failure);
      throw new Cancelled();
    }
    return entered.value;
  }

  async function reenter(signal: AbortSignal) {
    const checked = await visit.recheck(signal);
    throwIfCancelled(signal);
    return checked.ok ? checked.value : enter(signal);
  }

  async function listNetworks({address}: Answer, signal: AbortSignal) {
    owner.update({listing: 'running'});
    let reply = await app.client.networks(address, {signal});
    if (!reply.ok && reply.failure.reason === 'unreachable') {
      const again = await visit.recheck(signal);
      reply = again.ok
        ? await app.client.networks(again.value.address, {signal})
        : reply;
    }
    throwIfCancelled(signal);
    if (reply.ok) {
      const networks = mergeNetworks(reply.value);
      note(events.listed(networks.length));
      owner.update({listing: 'done', networks});
    } else {
      note(events.notListed(reply.failure.reason));
      owner.update({listing: 'failed'});
    }
  }

  async function connect(isByHand: boolean, signal: AbortSignal) {
    const reading = () => show({name: 'connecting', stage: 'reading'});
    owner.update({
      isByHand,
      step: isByHand
        ? {name: 'byHand', check: 'running'}
        : {name: 'connecting', stage: 'joining'},
    });
    const answer = await enter(signal, isByHand ? undefined : reading);
    show({name: 'connecting', stage: 'ready'});
    const kept = owner.takeKept();
    if (kept) {
      return send(kept, signal);
    }
    await listNetworks(answer, signal);
    show({name: 'form'});
  }

  async function backToForm(setback: Setback | null, signal: AbortSignal) {
    owner.update({setback, step: {name: 'form'}});
    if (owner.get().listing === 'running') {
      const checked = await visit.recheck(signal);
      throwIfCancelled(signal);
      await (checked.ok
        ? listNetworks(checked.value, signal)
        : owner.update({listing: 'failed'}));
    }
  }

  async function send(credentials: Credentials, signal: AbortSignal) {
    const {ssid} = credentials;
    const onStage: Watch['onStage'] = stage =>
      show({name: 'waiting', stage, ssid});
    owner.update({setback: null});
    onStage('sending');
    const {info} = await reenter(signal);
    const sent = await deliver(app, {serial, visit, note, credentials}, signal);
    if (!sent.ok) {
      const {failure} = sent;
      return typeof failure === 'string'
        ? block(failure)
        : backToForm({kind: 'refused', failure}, signal);
    }
    const {isByHand} = owner.get();
    const watch = {app, label, visit, note, onStage, isByHand, ...sent.value};
    lastSend = next => conclude(watch, credentials, info, next);
    return lastSend(signal);
  }

  async function conclude(
    watch: Watch,
    credentials: Credentials,
    info: DeviceInfo,
    signal: AbortSignal,
  ) {
    const {ssid} = credentials;
    const outcome = await awaitOutcome(watch, signal);
    throwIfCancelled(signal);
    note(events.outcome(outcome.kind));
    if (outcome.kind === 'timedOut') {
      void visit.leave();
      return show({name: 'timedOut', ssid});
    }
    if (outcome.kind !== 'connected' && outcome.kind !== 'found') {
      const isSure =
        outcome.kind === 'notReceived' || watch.evidence.isCertain();
      if (watch.isBlank && isSure) {
        noteStillBlank(app, serial);
      }
      if (outcome.kind === 'wrong_password') {
        owner.onVerdict(credentials, false);
      }
      return backToForm(outcome, signal);
    }

    const isConfirmed = outcome.kind === 'connected' || watch.isBlank;
    if (isConfirmed) {
      owner.onVerdict(credentials, true);
    }
    watch.onStage('locating');
    const found =
      outcome.kind === 'found' ? outcome.found : await locate(watch, signal);
    // The device is on Wi-Fi by now, so leaving early must not lose it.
    if (!signal.aborted || !devices.one(app.getState(), serial)) {
      saveDevice(app, {info, address: null, ...found, setupSsid: apSsid});
      note(events.saved(found && addressText(found.address)));
    }
    owner.update({finished: [...new Set([...owner.get().finished, serial])]});
    throwIfCancelled(signal);
    show({name: 'done', ssid, isConfirmed});
  }

  return {
    /** With `neighbours`, a device that is on the network already is offered as it is. */
    begin: (neighbours?: Neighbours) =>
      run(async signal => {
        note(events.codeRead);
        owner.update({label, step: {name: 'connecting', stage: 'joining'}});
        const [ssid, answer] = await Promise.all([
          app.platform.wifi.currentSsid(),
          neighbours?.ask(serial, signal),
        ]);
        throwIfCancelled(signal);
        if (ssid !== null && ssid !== apSsid) {
          owner.update({phoneSsid: ssid});
        }
        if (!answer || ssid === apSsid) {
          return connect(false, signal);
        }
        note(events.known(addressText(answer.address)));
        // It has a network, which only the person may choose to replace.
        owner.takeKept();
        show({name: 'known', answer});
      }),

    connect: (isByHand: boolean) => run(signal => connect(isByHand, signal)),

    offerByHand() {
      job.abort();
      block('byHandOnly');
    },

    rescan: () =>
      run(async signal => {
        owner.update({listing: 'running'});
        await listNetworks(await reenter(signal), signal);
      }),

    send: (credentials: Credentials) =>
      run(signal => send(credentials, signal)),

    checkAgain: () => run(async signal => lastSend?.(signal)),

    edit: () => run(signal => backToForm(null, signal)),

    isLinked: visit.isThere,

    end() {
      job.abort();
      lastSend = undefined;
      void visit.leave();
    },
  };
}
