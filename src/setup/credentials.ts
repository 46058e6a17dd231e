import type {SeenNetwork} from 'protocol/replies';
import {strings} from 'strings';
import {z} from 'zod';

export interface Credentials {
  ssid: string;
  password: string;
}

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

/** iOS can turn typed quotes and hyphens into these. */
export const hasSmartPunctuation = (text: string) => /[‘’“”–—]/.test(text);

export const isWeak = (rssi: number) => rssi < WEAK_BELOW_DBM;

/** The Wi-Fi form's rules. An open network gets no password, and one that is not listed may be either. */
export function credentialsRule(known: {
  networks: SeenNetwork[];
  keptSsid: string | null;
}) {
  const words = strings.setup.form;
  const isSecure = (ssid: string) =>
    known.networks.find(network => network.ssid === ssid)?.secure;
  const onPassword = (message: string) => ({path: ['password'], message});
  return z
    .object({
      ssid: z.string().min(1, words.noName).refine(fitsAsName, words.longName),
      password: z.string(),
    })
    .overwrite(typed =>
      isSecure(typed.ssid) === false ? {...typed, password: ''} : typed,
    )
    .refine(
      ({ssid, password}) =>
        password !== '' || !isSecure(ssid) || ssid === known.keptSsid,
      onPassword(words.noPassword),
    )
    .refine(
      ({password}) => password === '' || fitsAsKey(password),
      onPassword(words.badLength),
    );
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
