import type {Answer} from 'devices/reach';
import type {JoinFailure} from 'platform/contracts';
import type {CallFailure} from 'protocol/failure';
import type {SeenNetwork} from 'protocol/replies';
import type {Label} from '../code';

/** Why the label's serial was not heard on its access point. */
export type Unreached = 'silent' | 'unreadable' | 'otherDevice';

/** Why the phone is not talking to the device on its access point. */
export type Obstacle =
  | Exclude<JoinFailure, 'byHandOnly'>
  /** Refused while on no Wi-Fi at all, which is all that iOS shows of Wi-Fi being off. */
  | 'perhapsWifiOff'
  | 'localNetwork'
  | Unreached;

/** The device's own word on why it did not join. */
export type Rejection = 'wrong_password' | 'no_ap' | 'failed';

/** Why the form has come back. */
export type Setback =
  {kind: Rejection | 'notReceived'} | {kind: 'refused'; failure: CallFailure};

/** From Send to the result. `searching`: its access point went. `locating`: it said "connected". */
export type WaitStage = 'sending' | 'waiting' | 'searching' | 'locating';

export type Step =
  | {name: 'scanning'}
  /** The device answers on the phone's network already. */
  | {name: 'known'; answer: Answer}
  | {name: 'connecting'; stage: 'joining' | 'reading' | 'ready'}
  | {name: 'blocked'; obstacle: Obstacle}
  | {name: 'byHand'; check: 'none' | 'running' | 'silent' | 'otherDevice'}
  | {name: 'form'}
  | {name: 'waiting'; stage: WaitStage; ssid: string}
  | {name: 'timedOut'; ssid: string}
  /** Without `isConfirmed` the device answers, but perhaps on its earlier network. */
  | {name: 'done'; ssid: string; isConfirmed: boolean};

/** Why a code led nowhere. `repeat`: the last label is still in view. */
export type Refusal =
  {kind: 'unsupported'} | {kind: 'otherDevice' | 'repeat'; serial: string};

/** All that screens can see of setup. It holds no key and no password. */
export interface SetupState {
  step: Step;
  refusal: Refusal | null;
  label: Label | null;
  networks: SeenNetwork[];
  listing: 'running' | 'done' | 'failed';
  setback: Setback | null;
  /** The person joined the access point, so they may also have to leave it. */
  isByHand: boolean;
  /** The network that the phone was on before it joined the device's. */
  phoneSsid: string | null;
  /** The network whose password is held for the next device. */
  keptSsid: string | null;
  /** This device has never had a network, and has not yet been given the kept one. */
  takesKept: boolean;
  /** The serials that were set up since the person entered setup. */
  finished: string[];
}

/** Writes a line about one device to the setup log. */
export type Note = (text: string) => void;
