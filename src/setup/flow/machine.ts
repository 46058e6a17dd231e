import {saveDevice} from 'devices/saved';
import {devices} from 'devices/state';
import {perApp, type AppContext} from 'runtime/context';
import {strings} from 'strings';
import {parseCode, type SetupCode} from '../code';
import {
  checkCredentials,
  type Credentials,
  type FieldErrors,
} from '../credentials';
import {setupLogOf} from '../log';
import {createObservable} from '../observable';
import {createAttempt, type Attempt} from './attempt';
import {wasSentTo} from './deliver';
import {createLabelGate} from './labelGate';
import {createNeighbours} from './neighbours';
import type {Refusal, SetupState, Step} from './types';

const SCANNING = {
  step: {name: 'scanning'},
  refusal: null,
  label: null,
  networks: [],
  listing: 'running',
  setback: null,
  isByHand: false,
  takesKept: false,
} satisfies Partial<SetupState>;

export type Setup = ReturnType<typeof createSetup>;

/** The time from entering setup to leaving it. A call that does not suit the step does nothing. */
function createSetup(app: AppContext, onlySerial: string | undefined) {
  const {appState, feedback} = app.platform;
  const log = setupLogOf(app);
  const {get, update, subscribe} = createObservable<SetupState>({
    ...SCANNING,
    phoneSsid: null,
    keptSsid: null,
    finished: [],
  });
  const gate = createLabelGate();
  const neighbours = createNeighbours(app);
  let stopListening = neighbours.listen();
  let attempt: Attempt | undefined;
  let lastCode: SetupCode | undefined;
  let kept: Credentials | undefined;
  let leftAt: Step | undefined;
  let isOpen = true;

  const isAt = (...names: Step['name'][]) =>
    isOpen && names.includes(get().step.name);
  const at = (name: Step['name'], act: () => void) => () =>
    isAt(name) ? act() : undefined;

  function keep(credentials: Credentials | undefined) {
    kept = credentials;
    update({keptSsid: credentials?.ssid ?? null});
  }

  function begin(code: SetupCode) {
    const {serial} = code;
    lastCode = code;
    stopListening();
    feedback.vibrate();
    attempt = createAttempt(app, code, {
      get,
      update,
      takeKept() {
        const credentials = get().takesKept ? kept : undefined;
        update({takesKept: false});
        return credentials;
      },
      onVerdict(credentials, worked) {
        if (worked || credentials === kept) {
          keep(worked ? credentials : undefined);
        }
      },
    });
    attempt.begin(onlySerial === undefined ? neighbours : undefined);
    const isSaved = !!devices.one(app.getState(), serial);
    update({takesKept: !isSaved && !wasSentTo(app, serial)});
  }

  function take(code: SetupCode | undefined): Refusal | undefined {
    if (!code) {
      log.add(null, strings.setup.events.unsupported);
      return {kind: 'unsupported'};
    }
    if (code.serial !== (onlySerial ?? code.serial)) {
      log.add(code.serial, strings.setup.events.otherLabel);
      return {kind: 'otherDevice', serial: code.serial};
    }
    begin(code);
    return undefined;
  }

  /** A device that is done may well stay in view while the next one is unpacked. */
  function noteRepeat(code: SetupCode | undefined): Refusal | undefined {
    const {refusal, finished} = get();
    const isLast = code !== undefined && code.serial === lastCode?.serial;
    return isLast && !refusal && !finished.includes(code.serial)
      ? {kind: 'repeat', serial: code.serial}
      : undefined;
  }

  function endAttempt() {
    attempt?.end();
    attempt = undefined;
    if (isAt('connecting', 'form', 'waiting')) {
      log.add(get().label?.serial ?? null, strings.setup.events.cancelled);
    }
  }

  /** Android's own dialogs also hide the app, so only a step that was left and found again goes on. */
  async function onAppStateChange(active: boolean) {
    const {step, isByHand} = get();
    const isReturn = active && leftAt === step;
    leftAt = active ? undefined : step;
    if (!isReturn) {
      return;
    }
    // iOS drops a network that the app joined while the app is away.
    const hasLostLink = isAt('form') && !(await attempt?.isLinked());
    if (isAt('blocked') || (hasLostLink && get().step === step)) {
      attempt?.connect(isByHand);
    }
  }

  const stops = [feedback.keepAwake(), appState.onChange(onAppStateChange)];

  return {
    get,
    subscribe,
    isOpen: () => isOpen,

    /** Takes the text of every camera frame that has one. */
    see(text: string) {
      if (!isAt('scanning')) {
        return;
      }
      const code = parseCode(text, 'scanned');
      const refusal = gate.isNew(text) ? take(code) : noteRepeat(code);
      if (refusal) {
        update({refusal});
      }
    },
    cameraStarted: gate.resume,
    type: (text: string) =>
      isAt('scanning') ? take(parseCode(text, 'typed')) : undefined,
    repeatLast: at('scanning', () => lastCode && begin(lastCode)),

    /** Saves a device that is on the network already, as it is. */
    addKnown() {
      const {step, label} = get();
      if (isOpen && step.name === 'known') {
        saveDevice(app, {...step.answer, setupSsid: label?.apSsid});
      }
    },
    connect() {
      if (isAt('known', 'blocked')) {
        attempt?.connect(false);
      }
    },
    joinByHand: at('blocked', () => attempt?.offerByHand()),
    accessPointKey: () => (isAt('byHand') ? lastCode?.apKey : undefined),
    haveJoined: at('byHand', () => attempt?.connect(true)),

    rescan: at('form', () => attempt?.rescan()),
    /** An empty password stands for the one that is kept for that network. */
    send({ssid, password}: Credentials): FieldErrors {
      const listed = get().networks.find(network => network.ssid === ssid);
      const credentials =
        listed?.secure === false
          ? {ssid, password: ''}
          : password === '' && kept?.ssid === ssid
            ? kept
            : {ssid, password};
      const errors = checkCredentials(credentials, listed);
      if (isAt('form') && !errors.ssid && !errors.password) {
        attempt?.send(credentials);
      }
      return errors;
    },
    checkAgain: at('timedOut', () => attempt?.checkAgain()),
    edit: at('timedOut', () => attempt?.edit()),
    forgetNetwork: () => keep(undefined),

    /** Cancels what is going on, or goes on from a result to the next device. */
    scanAgain() {
      if (isOpen && !isAt('scanning')) {
        endAttempt();
        gate.resume();
        stopListening = neighbours.listen();
        update(SCANNING);
      }
    },

    close() {
      if (isOpen) {
        endAttempt();
        isOpen = false;
        [stopListening, gate.clear, ...stops].forEach(stop => stop());
        kept = lastCode = undefined;
      }
    },
  };
}

/** The phone has one radio, so opening setup closes any other. */
export const setupOf = perApp(app => {
  let current: Setup | undefined;
  app.signal.addEventListener('abort', () => current?.close());
  return {
    /** With a serial, only that device's label is taken. */
    open(onlySerial?: string): Setup {
      current?.close();
      return (current = createSetup(app, onlySerial));
    },
  };
});
