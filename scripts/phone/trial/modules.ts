import {setTimeout as later} from 'node:timers/promises';
import {randomBytes} from 'node:crypto';
import type {Site} from '../../../standin';
import {packageJson, type System} from '../project';
import {fileSystem, networking, type Emit} from './io';
import {WINDOW, sizeOf, type View} from './screen';

const constants = (values: object) => ({...values, getConstants: () => values});
const gives = (value?: unknown) => async () => value;

/** A method that is not named does nothing, and gives a subscription in case one is wanted. */
const lenient = (module: object) =>
  new Proxy(module, {
    get: (named, key) =>
      key in named || key === 'then'
        ? Reflect.get(named, key)
        : () => ({remove() {}}),
  });

const everyFlagAtItsDefault = new Proxy(
  {},
  {has: () => true, get: () => () => {}},
);

/** The camera's native objects. Whatever is asked of one gives another, and nothing happens. */
export const nitro: object = new Proxy(() => {}, {
  apply: () => nitro,
  set: () => true,
  get: (_, key) =>
    typeof key === 'symbol'
      ? undefined
      : key === 'version'
        ? packageJson.dependencies['react-native-nitro-modules']
        : nitro,
});

function storage() {
  const kept = new Map<string, string>();
  return {
    getKeys: async () => [...kept.keys()],
    getValues: async (_: string, keys: string[]) =>
      keys.map(key => ({key, value: kept.get(key) ?? null})),
    setValues: async (_: string, rows: {key: string; value: string}[]) =>
      rows.forEach(({key, value}) => kept.set(key, value)),
    removeValues: async (_: string, keys: string[]) =>
      keys.forEach(key => kept.delete(key)),
  };
}

/** The native modules of a phone that is on the site's Wi-Fi. */
export function nativeModules(
  system: System,
  {site, folder, emit}: {site: Site; folder: string; emit: Emit},
) {
  const allowed = gives({authorizationStatus: 1, android: {}, ios: {}});
  const modules: Record<string, object> = {
    AccessibilityInfo: {},
    AccessibilityManager: {},
    Appearance: {getColorScheme: () => 'light'},
    AppState: constants({initialAppState: 'active'}),
    DeviceEventManager: {},
    DeviceInfo: constants({Dimensions: {window: WINDOW, screen: WINDOW}}),
    ExceptionsManager: {},
    ImageLoader: {},
    IntentAndroid: {getInitialURL: gives(null), sendIntent: gives()},
    KeyboardObserver: {},
    LinkingManager: {getInitialURL: gives(null)},
    [system === 'ios' ? 'NativeAnimatedTurboModule' : 'NativeAnimatedModule']: {
      startAnimatingNode: (...args: [0, 0, 0, (end: object) => void]) =>
        later(16, {finished: true}, {ref: false}).then(args[3]),
    },
    RNLocalize: {
      getCountry: () => 'GB',
      getLocales: () => [{languageCode: 'en'}],
      getNumberFormatSettings: () => ({
        decimalSeparator: '.',
        groupingSeparator: ',',
      }),
      getTemperatureUnit: () => 'celsius',
      uses24HourClock: () => true,
      usesMetricSystem: () => true,
    },
    NativeDOMCxx: {
      getParentNode: () => null,
      measureLayout: (
        ...[view, , , done]: [View, 0, 0, (...box: number[]) => void]
      ) => done(0, 0, ...sizeOf(view)),
    },
    NativeIdleCallbacksCxx: {requestIdleCallback: setImmediate},
    NativeMicrotasksCxx: {queueMicrotask},
    NativeReactNativeFeatureFlagsCxx: everyFlagAtItsDefault,
    Networking: networking(system, site, emit),
    PlatformConstants: constants({
      Version: 36,
      osVersion: '18.0',
      reactNativeVersion: {major: 0, minor: 86, patch: 3},
    }),
    SoundManager: {},
    SourceCode: constants({scriptURL: 'file:///main.jsbundle'}),
    StatusBarManager: constants({HEIGHT: 47}),
    Vibration: {},

    NotifeeApiModule: {
      getInitialNotification: gives(null),
      getNotificationSettings: allowed,
      requestPermission: allowed,
      isChannelBlocked: gives(false),
      createChannel: gives(),
      displayNotification: gives(),
      createTriggerNotification: gives(),
      getTriggerNotificationIds: gives([]),
      cancelAllNotificationsWithIds: gives(),
    },
    ReactNativeFs: fileSystem(folder, site),
    ReactNativeKCKeepAwake: {},
    RNBackgroundActions: {
      start: gives(),
      updateNotification: gives(),
      stop: gives(),
    },
    RNSound: {
      getDirectories: () => ({}),
      prepare: (...args: [0, 0, 0, (error: null) => void]) =>
        setImmediate(args[3], null),
    },
    RNAsyncStorage: storage(),
    RNCDatePicker: {open: gives({action: 'dismissedAction'})},
    RNCTimePicker: {open: gives({action: 'dismissedAction'})},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCNetInfo: {
      getCurrentState: gives({
        type: 'wifi',
        isConnected: true,
        details: {ipAddress: '127.0.0.250', subnet: '255.0.0.0'},
      }),
    },
    RNCSafeAreaContext: constants({
      initialWindowMetrics: {
        frame: {x: 0, y: 0, ...WINDOW},
        insets: {top: 47, right: 0, bottom: 34, left: 0},
      },
    }),
    RNDocumentPicker: {
      pick: () => Promise.reject({code: 'OPERATION_CANCELED'}),
    },
    RNFileViewer: {},
    RNGestureHandlerModule: {},
    RNGetRandomValues: {
      getRandomBase64: (size: number) => randomBytes(size).toString('base64'),
    },
    RNPermissions: {
      check: gives('granted'),
      request: gives('granted'),
      requestMultiple: gives({}),
      openSettings: gives(),
    },
    RNShare: {...constants({}), open: gives({success: true})},
    RNSModule: {},
    RNZeroconf: {
      scan: () =>
        setImmediate(() =>
          site
            .adverts()
            .forEach(advert =>
              emit('RNZeroconfResolved', {...advert, host: advert.hostname}),
            ),
        ),
    },
    WifiManager: {
      forceWifiUsageWithOptions: gives(),
      connectToProtectedSSIDOnce: () => Promise.reject({code: 'userDenied'}),
      disconnectFromSSID: gives(),
      isRemoveWifiNetwork: gives(),
    },
  };
  return Object.fromEntries(
    Object.entries(modules).map(([name, module]) => [name, lenient(module)]),
  );
}
