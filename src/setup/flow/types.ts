import type {Answer} from 'devices';
import type PQueue from 'p-queue';
import type {DeviceStatus, SeenNetwork} from 'protocol/replies';
import type {Address} from 'types';
import type {Label} from '../code';
import type {SetupError} from '../error';

/** Null where a poll got no state. */
export type WifiState = DeviceStatus['wifiState'];

/** From Send to the result. `searching`: its access point went. `locating`: it said "connected". */
export type WaitStage = 'sending' | 'waiting' | 'searching' | 'locating';

export type Step =
  | {name: 'scanning'}
  /** The device answers on the phone's network already. */
  | {name: 'known'; answer: Answer}
  | {name: 'connecting'; stage: 'joining' | 'reading' | 'ready'}
  /** The phone could not reach the device, and `error` says why. */
  | {name: 'blocked'}
  | {name: 'byHand'; isChecking: boolean}
  | {name: 'form'}
  | {name: 'waiting'; stage: WaitStage; ssid: string}
  | {name: 'timedOut'; ssid: string}
  | ({name: 'done'; ssid: string} & FinishedDevice);

export interface FinishedDevice {
  serial: string;
  /** Without this it is connected, but perhaps to its earlier network. */
  isConfirmed: boolean;
  /** The signal that it reported on its access point, once connected. */
  rssi: number | null;
}

/** All that screens can see of setup. It holds no key and no password. */
export interface SetupState {
  step: Step;
  /** Why the last code, join or send failed. The next step clears it. */
  error: SetupError | null;
  label: Label | null;
  /** The code was typed, so it may hold a mistake. */
  isTyped: boolean;
  networks: SeenNetwork[];
  listing: 'running' | 'done' | 'failed';
  /** The person joined the access point, so they may also have to leave it. */
  isByHand: boolean;
  /** The network that the phone was on before it joined the device's. */
  phoneSsid: string | null;
  /** The network whose password is kept for the next device. */
  keptSsid: string | null;
  /** This device is new to the app, and has not yet been given the kept network. */
  takesKept: boolean;
  /** The devices that were set up since the person entered setup, oldest first. */
  finished: FinishedDevice[];
}

/** What is known of the network that a device had before it was sent another. */
export interface EarlierNetwork {
  /** `lost`: it could not join it. `usable`: it may go back to it, and say "connected". */
  kind: 'none' | 'lost' | 'usable';
  /** The saved address at which this phone could not reach it. */
  offlineAt?: Address;
}

/** What outlasts a session. */
export interface SharedSetup {
  /** A join waits for these, since a late leave would undo it. */
  leaving: PQueue;
  /** The devices that were sent credentials since the app started. */
  sentTo: Map<string, EarlierNetwork>;
}
