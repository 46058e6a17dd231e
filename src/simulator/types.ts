export interface Address {
  host: string;
  port: number;
}

/** How a request came: through the device's setup access point, or the site's Wi-Fi. */
export type Route = 'accessPoint' | 'site';

export type WifiState =
  'idle' | 'connecting' | 'connected' | 'wrong_password' | 'no_ap' | 'failed';

export interface WifiNetwork {
  ssid: string;
  /** Empty for an open network. */
  password: string;
  rssi: number;
  /** Left out of scans, but it can be joined. */
  hidden?: boolean;
  /** Devices neither see nor join it. */
  fiveGhz?: boolean;
  /** Another network than the phone's, so a device on it is out of reach. */
  apart?: boolean;
}

export interface Reading {
  key: string;
  label: string;
  /** NaN goes out as a bare `nan`, as `printf` writes it. */
  value: number | null;
  unit: string;
}

export interface ServedFile {
  name: string;
  bytes: Uint8Array;
  modifiedAt: number;
}

export interface Received {
  route: Route;
  method: string;
  /** As it was on the wire, still encoded. */
  path: string;
  headers: Record<string, string | string[] | undefined>;
  body: Uint8Array;
  at: number;
}

/** A `_mondev._tcp` service. */
export interface Advert {
  name: string;
  hostname: string;
  port: number;
  addresses: string[];
  txt: Record<string, string>;
}

/** How long things take, in milliseconds. */
export interface Delays {
  /** Before every reply. */
  reply: number;
  /** From taking credentials to the result. */
  join: number;
  /** Each of the `verifying` and `rebooting` states. */
  otaStep: number;
  /** Out of reach while restarting. */
  reboot: number;
}

export interface DeviceOptions {
  kind: 'fridge' | 'tank' | 'industrial';
  serial?: string;
  name?: string;
  /** Not yet on any Wi-Fi. */
  boxed?: boolean;
  /** Overrides of what the device says it is. */
  family?: string;
  model?: string;
  fw?: string;
  accessPoint?: {ssid?: string; key?: string};
  /** Its first address on the site network; a free one by default. */
  host?: string;
  port?: number;
  /** A number, or null for an unknown charge. Mains power if left out. */
  batteryPct?: number | null;
  rssi?: number;
  /** Days of log before the site's epoch. */
  logDays?: number;
  /** Adds a JSON, a TXT, a PDF and a one-minute CSV (2 MB on a fridge). */
  extraFiles?: boolean;
  /** A fridge warms up once, in the last night before the site's epoch. */
  excursion?: boolean;
  /** A fridge has a freezer, with a probe in each and no humidity. */
  freezer?: boolean;
  tankUnit?: 'cm' | '%' | 'L';
  /** A tank has leaked at this rate since five days before the site's epoch. */
  leakLitresPerHour?: number;
  faults?: Faults;
  delays?: Partial<Delays>;
}

export type DownloadFault =
  /** Announces the whole length, then closes the link at 40%. */
  | 'cutOff'
  /** The same with no announced length, so it ends like a whole reply. */
  | 'cutOffUnannounced'
  /** Sends 40%, then nothing. */
  | 'stalls'
  /** The listing gives five sixths of the length that is served. */
  | 'grows'
  /** A web page of the file's length, with status 200. */
  | 'html'
  /** The second half is zeros. */
  | 'halfZeros'
  | 'notFound';

type OtaFault =
  | 'refuses'
  /** Resets the link after the first bytes. */
  | 'cutOff'
  /** Takes the binary and never answers. */
  | 'stalls'
  | 'failsVerifying'
  /** Resets the link in place of the 202, then comes back updated. */
  | 'resetsAfterLastByte'
  | 'returnsWithOldVersion'
  | 'returnsAtNewAddress'
  | 'neverReturns';

/** All are off until set, and can be changed at any time. */
export interface Faults {
  /** Connections are reset, and the mDNS record goes. */
  powerOff?: boolean;
  /** Connections are taken and never answered. */
  silent?: boolean;
  /** Out of the phone's reach on the site network, mDNS included. */
  isolated?: boolean;
  /** Resets a request that arrives during another. */
  oneAtATime?: boolean;
  /** Replaces replies; only those under `badReplyPath`, if that is set. */
  badReply?: 'notJson' | 'wrongShape' | 'oversized' | 'error' | 'redirect';
  badReplyPath?: string;
  /** The origin that a redirect points to; the device itself by default. */
  redirectTo?: string;

  /** The end of every join, whatever the password. */
  wifiResult?: Exclude<WifiState, 'idle' | 'connected'>;
  /** Status replies that still give the earlier `wifiState` after credentials. */
  staleWifiPolls?: number;
  /** Otherwise at least one status reply says `connecting`. */
  skipsConnecting?: boolean;
  /** Back on its earlier network after a failed join, it says `connected`. */
  fallsBackAsConnected?: boolean;
  /** The access point goes after one `connecting`. */
  accessPointVanishes?: 'forGood' | 'whileConnecting';
  /** The phone's link to the access point drops for a while after each join. */
  linkDrop?: {afterMs: number; forMs: number};
  /** Replaces the device's Wi-Fi scan. */
  scan?: 'fails' | Array<{ssid: string; rssi: number; secure: boolean}>;

  /** The first reading is unreadable. */
  badReading?: 'nan' | 'null';
  /** `readingAt` is in 1970, or a year ahead. */
  wrongClock?: '1970' | 'future';
  /** Status keeps giving the readings of this moment. */
  frozenAt?: number;
  noDeviceId?: boolean;
  /** Status names this serial in place of its own. */
  deviceId?: string;

  record?:
    | 'absent'
    /** Stays while the device is off or out of reach, as in a cache. */
    | 'stale'
    | 'neverResolves'
    | 'ipv6First'
    | 'ipv6ThenIpv4'
    | 'ipv6Only';
  txt?: 'empty' | 'missing' | 'upperCaseKeys' | Record<string, string>;

  download?: DownloadFault;
  /** Spreads each download over this long. */
  downloadMs?: number;
  /** Lists files whose names are awkward in a URL or a path. */
  oddFileNames?: boolean;
  ota?: OtaFault;
}
