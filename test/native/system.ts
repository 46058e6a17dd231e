/** What the fakes share: the system under test, events, errors and permissions. */
import {DeviceEventEmitter, Platform} from 'react-native';

export const isAndroid = Platform.OS === 'android';

// Taken now: the getter loads a module, which a late event cannot do once its test has ended.
const events = DeviceEventEmitter;

export const emit = (name: string, payload?: unknown) =>
  events.emit(name, payload);

/** A native module's rejection, as JavaScript receives it. */
export const nativeError = (code: string, message = code) =>
  Object.assign(new Error(message), {code});

type Topic = 'camera' | 'location' | 'notifications';

const defaults = () => ({
  /** 28 is Android 9, the last that joins a network without binding to it. */
  androidApi: 36,
  granted: new Set<Topic>(),
  /** What the person answers when asked. They may grant only a rough location. */
  answer: 'allow' as 'allow' | 'deny' | 'roughly',
  prompts: [] as Topic[],
  settingsOpened: 0,
  isKeptAwake: false,
});

export const system = {
  ...defaults(),
  reset: () => {
    Object.assign(system, defaults());
  },
  ask(topic: Topic): boolean {
    if (!system.granted.has(topic)) {
      system.prompts.push(topic);
      if (system.answer === 'allow') {
        system.granted.add(topic);
      }
    }
    return system.granted.has(topic);
  },
};

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const CAMERA = `${Platform.OS}.permission.CAMERA`;

export const RNPermissions = {
  check: async (name: string) =>
    name === CAMERA && system.granted.has('camera') ? 'granted' : 'denied',
  request: async (name: string) =>
    name === CAMERA && system.ask('camera') ? 'granted' : 'blocked',
  async requestMultiple(names: string[]) {
    // Android 12 ignores a request for precise location that lacks the rough one.
    const isFine =
      names.includes(FINE) && names.includes(COARSE) && system.ask('location');
    return {
      [FINE]: isFine ? 'granted' : 'denied',
      [COARSE]: isFine || system.answer === 'roughly' ? 'granted' : 'denied',
    };
  },
  openSettings: async () => {
    system.settingsOpened++;
  },
};

export const ReactNativeKCKeepAwake = {
  activate: () => {
    system.isKeptAwake = true;
  },
  deactivate: () => {
    system.isKeptAwake = false;
  },
};
