/** The native side of react-native-wifi-reborn, on each system. */
import {radio, type Link} from './radio';
import {isAndroid, nativeError, system} from './system';

const askPerson = () =>
  radio.prompt === 'stay'
    ? new Promise<boolean>(resolve => (radio.answerPrompt = resolve))
    : Promise.resolve(radio.prompt === 'accept');

function leaveIfJoined(ssid?: string) {
  if (
    radio.link?.joinedByApp &&
    (ssid ?? radio.link.ssid) === radio.link.ssid
  ) {
    radio.dropLink();
  }
}

const ios = {
  async connectToProtectedSSIDOnce(ssid, key, isWep, joinOnce) {
    if (isWep !== false || joinOnce !== true) {
      throw nativeError('invalid');
    }
    if (radio.link?.ssid === ssid) {
      // Joined by hand, its name is withheld and the system says "already associated".
      if (radio.link.joinedByApp) {
        return;
      }
      throw Object.assign(nativeError('unableToConnect'), {
        message: 'already associated.',
      });
    }
    if (!(await askPerson())) {
      throw nativeError('userDenied');
    }
    if (!radio.wifiOn || !(await radio.onJoin(ssid, key))) {
      throw Object.assign(nativeError('unableToConnect'), {
        message: `Unable to connect to /${ssid}`,
      });
    }
    radio.joinByApp(ssid);
  },
  disconnectFromSSID: async ssid => leaveIfJoined(ssid),
};

/** Android 10 and later: the library has one request, whichever join made it. */
let request: object | null = null;
let joinedNetwork: Link | null = null;

function endRequest() {
  request = null;
  leaveIfJoined();
}

radio.watch(() => {
  if (request && joinedNetwork && joinedNetwork !== radio.link) {
    [request, joinedNetwork, radio.bound] = [null, null, null];
  }
});

function joinBySpecifier(ssid, password, seconds) {
  if (/[^\0-\x7f]/.test(password) || Buffer.byteLength(ssid) > 32) {
    throw new Error('The app crashed: IllegalArgumentException');
  }
  const mine = (request = {});
  return new Promise((resolve, reject) => {
    // Nothing but the system's answer stops this timer.
    const timer: any = setTimeout(() => {
      reject(nativeError('timeoutOccurred'));
      radio.bound = null;
      endRequest();
    }, seconds * 1000);
    timer.unref?.();
    askPerson().then(async accepts => {
      const isFound =
        accepts && request === mine && (await radio.onJoin(ssid, password));
      if (request !== mine) {
        return;
      }
      clearTimeout(timer);
      if (!isFound) {
        return reject(nativeError('didNotFindNetwork'));
      }
      radio.joinByApp(ssid);
      radio.bound = joinedNetwork = radio.link;
      return radio.dropsAtOnce
        ? reject(nativeError('android10ImmediatelyDroppedConnection'))
        : resolve('connected');
    });
  });
}

function remove(ssid) {
  if (!system.granted.has('location')) {
    throw nativeError('locationPermissionMissing');
  }
  joinedNetwork = null;
  return system.androidApi >= 29 ? endRequest() : leaveIfJoined(ssid);
}

const android = {
  async connectToProtectedWifiSSID({ssid, password, timeout = 15}) {
    if (system.granted.has('location') && !radio.locationOn) {
      throw nativeError('locationServicesOff');
    }
    remove(ssid);
    if (system.androidApi >= 29) {
      if (!radio.wifiOn) {
        throw nativeError('couldNotEnableWifi');
      }
      return joinBySpecifier(ssid, password, timeout);
    }
    if (!(await radio.onJoin(ssid, password))) {
      throw nativeError('unableToConnect');
    }
    radio.joinByApp(ssid);
    return 'connected';
  },
  getIP: async () => radio.link?.ip ?? '0.0.0.0',
  isRemoveWifiNetwork: async ssid => remove(ssid),
  async forceWifiUsageWithOptions(useWifi, options) {
    if (useWifi && typeof options.noInternet !== 'boolean') {
      throw nativeError('');
    }
    while (useWifi && !joinedNetwork && !radio.link) {
      await new Promise<void>(resolve => {
        const stop = radio.watch(() => {
          stop();
          resolve();
        });
      });
    }
    radio.bound = useWifi ? (joinedNetwork ?? radio.link) : null;
  },
};

export const WifiManager = isAndroid ? android : ios;
