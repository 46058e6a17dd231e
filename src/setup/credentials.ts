import type {SeenNetwork} from 'protocol/replies';
import {strings} from 'strings';

export interface Credentials {
  ssid: string;
  password: string;
}

/** A message for each field that is wrong. */
export type FieldErrors = Partial<Record<keyof Credentials, string>>;

const MAX_NAME_BYTES = 32;
const MIN_KEY_LENGTH = 8;
const MAX_KEY_LENGTH = 63;
const MAX_NETWORKS = 60;
const WEAK_BELOW_DBM = -75;
/** Radios report a hidden network's name as nothing, or as zero bytes. */
// eslint-disable-next-line no-control-regex
const NAMELESS = /^\x00*$/;

export const fitsAsName = (ssid: string) =>
  ssid !== '' && new TextEncoder().encode(ssid).length <= MAX_NAME_BYTES;

export function fitsAsKey(key: string): boolean {
  const {length} = [...key];
  return length >= MIN_KEY_LENGTH && length <= MAX_KEY_LENGTH;
}

export const hasEdgeSpace = (text: string) => text !== text.trim();

export const isWeak = (rssi: number) => rssi < WEAK_BELOW_DBM;

/** A network that the device did not list may be open or secured. */
export function checkCredentials(
  {ssid, password}: Credentials,
  listed: SeenNetwork | undefined,
): FieldErrors {
  const words = strings.setup.form;
  const errors: FieldErrors = {};
  if (!fitsAsName(ssid)) {
    errors.ssid = ssid === '' ? words.noName : words.longName;
  }
  if (password === '' ? listed?.secure : !fitsAsKey(password)) {
    errors.password = password === '' ? words.noPassword : words.badLength;
  }
  return errors;
}

/** One row for each name, at its strongest, and the strongest first. */
export function mergeNetworks(seen: readonly SeenNetwork[]): SeenNetwork[] {
  const byName = new Map<string, SeenNetwork>();
  for (const network of [...seen].sort((a, b) => b.rssi - a.rssi)) {
    if (!NAMELESS.test(network.ssid) && !byName.has(network.ssid)) {
      byName.set(network.ssid, network);
    }
  }
  return [...byName.values()].slice(0, MAX_NETWORKS);
}
