/** The phone's networks, and NetInfo's native side. Every address is a loopback one. */
import {emit, isAndroid, system} from './system';

/** One stay on a network. Joining the same name again makes a new link. */
export interface Link {
  ssid: string;
  ip: string;
  subnet: string;
  hasInternet: boolean;
  joinedByApp?: boolean;
}

const SITE = {
  ssid: 'Site',
  ip: '127.0.0.50',
  subnet: '255.255.255.0',
  hasInternet: true,
};
const SETUP = {ip: '127.0.7.23', subnet: '255.255.255.0', hasInternet: false};

const defaults = () => ({
  wifiOn: true,
  locationOn: true,
  mobileData: true,
  /** NetInfo names a VPN only where it has no carrier to name, as on Android 8. */
  vpn: null as 'named' | 'asCarrier' | null,
  /** The network that the phone returns to by itself. */
  site: {...SITE} as Link | null,
  link: {...SITE} as Link | null,
  /** The link that the Android process is bound to. It may have gone since. */
  bound: null as Link | null,
  /** Whether the system's join prompt is answered, or stays up for `answerPrompt`. */
  prompt: 'accept' as 'accept' | 'decline' | 'stay',
  answerPrompt: (_accept: boolean) => {},
  /** Decides whether a network of this name is in range and takes this key. */
  onJoin: (_ssid: string, _key: string): boolean | Promise<boolean> => true,
  /** Told when the phone goes off a setup network, for any reason. */
  onLeave: (_ssid: string) => {},
  /** Some Android phones report a join and then cannot confirm it. */
  dropsAtOnce: false,
});

const watchers = new Set<() => void>();

export const radio = {
  ...defaults(),
  reset: () => {
    Object.assign(radio, defaults());
  },

  /** Puts the phone on a network, or on none. */
  moveTo(link: Link | null) {
    const {link: before} = radio;
    const route = defaultRoute();
    radio.link = link && {...link};
    if (before && before.ssid !== radio.site?.ssid) {
      radio.onLeave(before.ssid);
    }
    [...watchers].forEach(watcher => watcher());
    // NetInfo watches only the default network.
    if (route === 'wifi' || defaultRoute() !== route) {
      emit('netInfo.networkStatusDidChange', stateOf());
    }
  },
  startVpn(vpn: 'named' | 'asCarrier') {
    radio.vpn = vpn;
    emit('netInfo.networkStatusDidChange', stateOf());
  },
  joinByHand: (ssid: string) => radio.moveTo({...SETUP, ssid}),
  joinByApp: (ssid: string) =>
    radio.moveTo({...SETUP, ssid, joinedByApp: true}),
  /** The phone loses its network and returns to the site's. */
  dropLink: () => radio.moveTo(radio.site),
  watch(watcher: () => void) {
    watchers.add(watcher);
    return () => watchers.delete(watcher);
  },

  isBound: () => radio.bound !== null,
  /** The Wi-Fi network that a request to a local address would travel on now. */
  localRoute(): string | null {
    const {link, bound} = radio;
    const takesWifi = bound ? bound === link : defaultRoute() === 'wifi';
    return link && (takesWifi || !isAndroid) ? link.ssid : null;
  },
  reachesInternet: () =>
    radio.bound
      ? radio.bound === radio.link && radio.bound.hasInternet
      : radio.mobileData || Boolean(radio.link?.hasInternet),
};

function defaultRoute() {
  const {link, mobileData, vpn} = radio;
  // Android never makes a network that an app asked for the default one.
  const isOwn = isAndroid && system.androidApi >= 29 && link?.joinedByApp;
  if (vpn === 'named') {
    return 'vpn';
  }
  if (link && !isOwn && (link.hasInternet || !mobileData)) {
    return 'wifi';
  }
  return mobileData ? 'cellular' : 'none';
}

let tellsSsid = isAndroid;

function ssidDetails({link, locationOn} = radio) {
  const mayLocate = locationOn && system.granted.has('location');
  if (isAndroid) {
    return link && mayLocate ? {ssid: link.ssid.replaceAll('"', '')} : {};
  }
  const isNamed = link && (mayLocate || link.joinedByApp);
  return tellsSsid ? {ssid: isNamed ? link.ssid : null} : {};
}

/** Android's side goes through a BigInteger, which drops a last byte that only repeats the sign. */
function losesAddress(ip = '') {
  const [, , third, last] = ip.split('.').map(Number);
  return isAndroid && last === (third < 128 ? 0 : 255);
}

function stateOf(asked?: string) {
  const type = asked ?? defaultRoute();
  const {ip = '0.0.0.0', subnet = '0.0.0.0'} = radio.link ?? {};
  const details = {
    ...(!losesAddress(ip) && {ipAddress: ip, subnet}),
    ...ssidDetails(),
  };
  return {
    type,
    isConnected: isAndroid
      ? defaultRoute() !== 'none'
      : type === defaultRoute(),
    details: type === 'wifi' ? details : {},
    ...(isAndroid && {isInternetReachable: radio.reachesInternet()}),
  };
}

export const RNCNetInfo = {
  configure: options => {
    tellsSsid = 'shouldFetchWiFiSSID' in options;
  },
  getCurrentState: async (asked?: string) => stateOf(asked),
  addListener() {},
  removeListeners() {},
};
