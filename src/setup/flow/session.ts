import {devices, saveDevice} from 'devices';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import type {Unsubscribe} from 'types';
import {parseCode, type SetupCode} from '../code';
import {credentialsRule, type Credentials} from '../credentials';
import {SetupError} from '../error';
import {createAttempt, type Attempt} from './attempt';
import {createNearbyDevices} from './nearbyDevices';
import {createRepeatFilter} from './repeatFilter';
import type {SetupState, SharedSetup, Step} from './types';

const {events, details} = strings.setup;

const SCANNING = {
  step: {name: 'scanning'},
  error: null,
  label: null,
  isTyped: false,
  networks: [],
  listing: 'running',
  isByHand: false,
  takesKept: false,
} satisfies Partial<SetupState>;

export type Setup = ReturnType<typeof createSession>;

/**
 * Setup's state machine, from entering the screen to leaving it. It is outside the
 * store because it holds secrets. A call that does not suit the step does nothing.
 */
export function createSession(
  app: AppContext,
  shared: SharedSetup,
  onlySerial: string | undefined,
) {
  const {appState, feedback} = app.platform;
  const listeners = new Set<() => void>();
  const repeats = createRepeatFilter();
  const nearby = createNearbyDevices(app);
  let state: SetupState = {
    ...SCANNING,
    phoneSsid: null,
    keptSsid: null,
    finished: [],
  };
  let stopBrowsing = nearby.browse();
  let attempt: Attempt | undefined;
  let lastCode: SetupCode | undefined;
  let typedCode = '';
  let kept: Credentials | undefined;
  let hiddenAt: Step | undefined;
  let isOpen = true;

  const get = () => state;
  const isAt = (...names: Step['name'][]) =>
    isOpen && names.includes(state.step.name);
  const at = (name: Step['name'], act: () => void) => () =>
    isAt(name) ? act() : undefined;

  function update(change: Partial<SetupState>) {
    state = {...state, ...change};
    listeners.forEach(listener => listener());
  }

  function keep(credentials: Credentials | undefined) {
    kept = credentials;
    update({keptSsid: credentials?.ssid ?? null});
  }

  function startAttempt(code: SetupCode, isTyped = false) {
    const {serial} = code;
    lastCode = code;
    stopBrowsing();
    feedback.vibrate();
    attempt = createAttempt(app, shared, code, {
      get,
      update,
      takeKept() {
        const credentials = state.takesKept ? kept : undefined;
        update({takesKept: false});
        return credentials;
      },
      onTried(credentials, worked) {
        if (isOpen && (worked || credentials === kept)) {
          keep(worked ? credentials : undefined);
        }
      },
    });
    attempt.start(onlySerial === undefined ? nearby : undefined);
    const isSaved = !!devices.one(app.getState(), serial);
    update({isTyped, takesKept: !isSaved && !shared.sentTo.has(serial)});
  }

  /** Starts on a code, or gives the reason not to. */
  function takeCode(text: string, source: 'scanned' | 'typed') {
    const parsed = parseCode(text, source);
    if (!parsed.ok) {
      app.log.add(null, events.unsupported);
      const hint = source === 'typed' ? parsed.failure : 'scanned';
      return new SetupError('unsupportedCode', details.code[hint]);
    }
    const {serial} = parsed.value;
    if (onlySerial !== undefined && serial !== onlySerial) {
      app.log.add(serial, events.otherLabel);
      const name = devices.one(app.getState(), onlySerial)?.name ?? onlySerial;
      return new SetupError(
        'otherLabel',
        details.otherLabel(serial, name, onlySerial),
      );
    }
    startAttempt(parsed.value, source === 'typed');
    return undefined;
  }

  /** A finished device may well stay in view while the next is unpacked, so it gets no message. */
  function checkRepeat(text: string) {
    const parsed = parseCode(text, 'scanned');
    const serial = parsed.ok && parsed.value.serial;
    const isFinished = state.finished.some(one => one.serial === serial);
    return serial === lastCode?.serial && !state.error && !isFinished
      ? new SetupError('repeatedLabel', details.repeat(serial))
      : undefined;
  }

  function endAttempt() {
    attempt?.end();
    attempt = undefined;
    if (isAt('connecting', 'form', 'waiting')) {
      app.log.add(state.label?.serial ?? null, events.cancelled);
    }
  }

  // Android's own dialogs also hide the app, so only a step that has not changed meanwhile goes on.
  const stopListening = appState.onChange(async active => {
    const {step, isByHand} = state;
    const isReturn = active && hiddenAt === step;
    hiddenAt = active ? undefined : step;
    // iOS drops a network that the app joined while the app is away.
    const hasLostLink =
      isReturn && isAt('form') && !(await attempt?.isJoined());
    if (isReturn && (isAt('blocked') || (hasLostLink && state.step === step))) {
      attempt?.connect(isByHand);
    }
  });

  return {
    get,
    subscribe(listener: () => void): Unsubscribe {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    isOpen: () => isOpen,

    /** Takes the text of every camera frame that has one. */
    scan(text: string) {
      const error =
        isAt('scanning') &&
        (repeats.isNew(text) ? takeCode(text, 'scanned') : checkRepeat(text));
      if (error) {
        update({error});
      }
    },
    cameraStarted: repeats.resume,
    /** Gives the error of a code that is refused. */
    type(text: string) {
      typedCode = text;
      return isAt('scanning') ? takeCode(text, 'typed') : undefined;
    },
    /** What was typed last, until its device is set up. */
    typedCode: () => typedCode,
    repeatLast: at('scanning', () => lastCode && startAttempt(lastCode)),

    /** Saves a device that is on the network already, as it is. */
    addKnown() {
      const {step, label} = state;
      if (isOpen && step.name === 'known') {
        saveDevice(app, {...step.answer, setupSsid: label?.apSsid});
      }
    },
    /** Joins the device again, which leads to the form. */
    connect() {
      if (isAt('known', 'blocked', 'timedOut')) {
        attempt?.connect(state.isByHand);
      }
    },
    joinByHand: at('blocked', () => attempt?.offerByHand()),
    accessPointKey: () => (isAt('byHand') ? lastCode?.apKey : undefined),
    haveJoined: at('byHand', () => attempt?.connect(true)),

    rescan: at('form', () => attempt?.rescan()),
    /** An empty password stands for the one that is kept for that network. */
    send(typed: Credentials) {
      const {data} = credentialsRule(state).safeParse(typed);
      if (data && isAt('form')) {
        const isKept = data.password === '' && data.ssid === kept?.ssid;
        attempt?.send((isKept && kept) || data);
      }
    },
    checkAgain: at('timedOut', () => attempt?.checkAgain()),
    forgetNetwork: () => keep(undefined),

    /** Cancels what is going on, or goes on from a result to the next device. */
    scanAgain() {
      if (isOpen && !isAt('scanning')) {
        typedCode = isAt('done', 'known') ? '' : typedCode;
        endAttempt();
        repeats.resume();
        stopBrowsing = nearby.browse();
        update(SCANNING);
      }
    },

    close() {
      if (isOpen) {
        endAttempt();
        isOpen = false;
        [stopBrowsing, stopListening, repeats.clear].forEach(stop => stop());
        kept = lastCode = undefined;
        typedCode = '';
      }
    },
  };
}
