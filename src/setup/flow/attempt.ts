import {type Answer, devices, saveDevice} from 'devices';
import type {DeviceInfo} from 'protocol/replies';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import {addressText} from 'tools/address';
import {throwIfCancelled} from 'tools/steps';
import type {SetupCode} from '../code';
import {mergeNetworks, type Credentials} from '../credentials';
import {reasonOf, SetupError, type SetupErrorReason} from '../error';
import {createAccessPoint} from './accessPoint';
import type {NearbyDevices} from './nearbyDevices';
import {askStateBefore, sendCredentials} from './sendCredentials';
import type {SetupState, SharedSetup, Step, WaitStage} from './types';
import {
  isOnNewNetwork,
  locate,
  waitForJoin,
  type PendingJoin,
} from './waitForJoin';

const {events} = strings.setup;

/** The errors that the form can put right. After any other, the phone has to join again. */
const FORM_ERRORS: SetupErrorReason[] = [
  'inService',
  'httpError',
  'notReceived',
  'wrong_password',
  'no_ap',
  'failed',
];

/** What an attempt needs from its session. */
interface Session {
  get(): SetupState;
  update(change: Partial<SetupState>): void;
  /** Credentials to send without showing the form. It gives them at most once. */
  takeKept(): Credentials | undefined;
  onTried(credentials: Credentials, worked: boolean): void;
}

export type Attempt = ReturnType<typeof createAttempt>;

/** Takes one device from its code to its result. Each job cancels the one before it. */
export function createAttempt(
  app: AppContext,
  shared: SharedSetup,
  code: SetupCode,
  session: Session,
) {
  const {family, serial, apSsid} = code;
  const {get, update} = session;
  const accessPoint = createAccessPoint(app, shared, code);
  const target = {app, sentTo: shared.sentTo, serial, apSsid, accessPoint};
  const log = (text: string) => app.log.add(serial, text);
  const show = (step: Step, error: SetupError | null = null) =>
    update({step, error});
  let job = new AbortController();
  let sent:
    {credentials: Credentials; info: DeviceInfo; join: PendingJoin} | undefined;

  function run(work: (signal: AbortSignal) => Promise<unknown>) {
    job.abort();
    job = new AbortController();
    const {signal} = job;
    work(signal).catch((error: unknown) => {
      if (!signal.aborted) {
        log(events.stopped(reasonOf(error)));
        fail(error instanceof SetupError ? error : new SetupError('refused'));
      }
    });
  }

  function fail(error: SetupError) {
    if (!FORM_ERRORS.includes(error.reason)) {
      const isByHand = get().isByHand || error.reason === 'byHandOnly';
      void accessPoint.leave();
      update({isByHand});
      return show(
        isByHand ? {name: 'byHand', isChecking: false} : {name: 'blocked'},
        error,
      );
    }
    if (error.reason === 'wrong_password' && sent) {
      session.onTried(sent.credentials, false);
    }
    show({name: 'form'}, error);
    // A device that was given the kept network has not listed its networks yet.
    if (get().listing === 'running') {
      run(async signal => listNetworks(await verify(signal), signal));
    }
  }

  /** Undefined if the device no longer answers on its access point. */
  const verify = (signal: AbortSignal) =>
    accessPoint.verify(signal).catch((error: unknown) => {
      throwIfCancelled(signal);
      log(events.linkLost(reasonOf(error)));
      return undefined;
    });

  const verifyOrJoin = async (signal: AbortSignal) =>
    (await verify(signal)) ?? accessPoint.join(get().isByHand, signal);

  async function listNetworks(at: Answer | undefined, signal: AbortSignal) {
    const ask = (answer: Answer | undefined) =>
      answer && app.client.networks(answer.address, {signal});
    let reply = await ask(at);
    if (reply?.ok === false && reply.failure.reason === 'unreachable') {
      reply = await ask(await verify(signal));
    }
    throwIfCancelled(signal);
    if (reply?.ok) {
      const networks = mergeNetworks(reply.value);
      log(events.listed(networks.length));
      update({listing: 'done', networks});
    } else {
      log(events.notListed(reply?.failure.reason ?? 'unreachable'));
      update({listing: 'failed'});
    }
  }

  async function connect(isByHand: boolean, signal: AbortSignal) {
    update({isByHand});
    show(
      isByHand
        ? {name: 'byHand', isChecking: true}
        : {name: 'connecting', stage: 'joining'},
    );
    const answer = await accessPoint.join(isByHand, signal, () =>
      isByHand ? undefined : show({name: 'connecting', stage: 'reading'}),
    );
    show({name: 'connecting', stage: 'ready'});
    const kept = session.takeKept();
    const state = kept && (await askStateBefore(target, signal));
    if (kept && state === 'idle') {
      return send(kept, signal);
    }
    if (state) {
      throw new SetupError('inService');
    }
    await listNetworks(answer, signal);
    show({name: 'form'});
  }

  async function send(credentials: Credentials, signal: AbortSignal) {
    const onStage = (stage: WaitStage) =>
      show({name: 'waiting', stage, ssid: credentials.ssid});
    onStage('sending');
    const {info} = await verifyOrJoin(signal);
    const posted = await sendCredentials(target, credentials, signal);
    const join = {...target, ...posted, onStage, isByHand: get().isByHand};
    sent = {credentials, info, join};
    await finish(sent, signal);
  }

  async function finish(
    {credentials, info, join}: NonNullable<typeof sent>,
    signal: AbortSignal,
  ) {
    const {ssid} = credentials;
    const connected = await waitForJoin(join, signal);
    log(events.result(connected ? 'connected' : 'timedOut'));
    if (!connected) {
      void accessPoint.leave();
      return show({name: 'timedOut', ssid});
    }
    join.onStage('locating');
    const found = connected.found ?? (await locate(join, signal));
    // The device is on Wi-Fi by now, so leaving early must not lose it.
    if (!signal.aborted || !devices.one(app.getState(), serial)) {
      saveDevice(app, {info, address: null, ...found, setupSsid: apSsid});
      log(events.saved(found && addressText(found.address)));
    }
    shared.sentTo.set(serial, {kind: 'usable'});
    const isConfirmed = isOnNewNetwork(join.earlier, found);
    if (isConfirmed) {
      session.onTried(credentials, true);
    }
    const device = {serial, isConfirmed, rssi: accessPoint.rssi()};
    const others = get().finished.filter(one => one.serial !== serial);
    update({finished: [...others, device]});
    throwIfCancelled(signal);
    show({name: 'done', ssid, ...device});
  }

  return {
    /** With `nearby`, a device that is on the network already is offered as it is. */
    start: (nearby?: NearbyDevices) =>
      run(async signal => {
        log(events.codeRead);
        const step = {name: 'connecting', stage: 'joining'} as const;
        update({label: {family, serial, apSsid}, step, error: null});
        const [ssid, answer] = await Promise.all([
          app.platform.wifi.currentSsid(),
          nearby?.find(serial, signal),
        ]);
        throwIfCancelled(signal);
        if (ssid !== null && ssid !== apSsid) {
          update({phoneSsid: ssid});
        }
        if (!answer || ssid === apSsid) {
          return connect(false, signal);
        }
        log(events.known(addressText(answer.address)));
        // It has a network, which only the person may choose to replace.
        session.takeKept();
        show({name: 'known', answer});
      }),

    connect: (isByHand: boolean) => run(signal => connect(isByHand, signal)),

    offerByHand: () => fail(new SetupError('byHandOnly')),

    rescan: () =>
      run(async signal => {
        update({listing: 'running'});
        await listNetworks(await verifyOrJoin(signal), signal);
      }),

    send: (credentials: Credentials) =>
      run(signal => send(credentials, signal)),

    checkAgain: () => run(async signal => sent && finish(sent, signal)),

    isJoined: accessPoint.isJoined,

    end() {
      job.abort();
      sent = undefined;
      void accessPoint.leave();
    },
  };
}
