import type {Address} from 'types';
import type {JoinFailure, NetworkState} from '../contracts';

/** What the page may ask of the Node host, each as `POST /host/NAME` with JSON. */
export interface HostCalls {
  /** The page has started, so no setup of an earlier one is under way. */
  start(): {catalogUrl: string | null};
  network(): NetworkState & {ssid: string | null};
  /** The origin of a loopback port that relays to the device. */
  relay(address: Address): string;
  join(network: {ssid: string; key: string}): JoinFailure | null;
  adopt(): null;
  accessPoints(network: {ssid: string}): Address[];
  leave(): null;
}

export const CALL_PATH = '/host/';
/** Server-sent events, one for each record heard. */
export const BROWSE_PATH = '/host/browse';
/** Takes the catalog's or a binary's address as `?url=`. */
export const INTERNET_PATH = '/host/internet';
