import {FAMILIES} from 'devices/families';
import {serialSchema} from 'protocol/replies';
import {fitsAsKey, fitsAsName} from './credentials';

/** What a label says that may be shown. */
export interface Label {
  family: string;
  serial: string;
  apSsid: string;
}

export interface SetupCode extends Label {
  apKey: string;
}

/** About twice the longest valid code. Longer text is refused unread. */
export const MAX_CODE_LENGTH = 512;

const SCANNED = /^DEV1;F:([^;]+);S:([^;]+);AP:(.*?);K:(.*)$/;
const TYPED = new RegExp(SCANNED, 'i');
const WRAPPING = /^\ufeff|[\r\n]+$/g;
// eslint-disable-next-line no-control-regex
const CONTROL = /[\x00-\x1f\x7f]/;

/** A typed code may have spaces around it, and any case outside its values. */
export function parseCode(
  text: string,
  source: 'scanned' | 'typed',
): SetupCode | undefined {
  if (text.length > MAX_CODE_LENGTH) {
    return undefined;
  }
  const isTyped = source === 'typed';
  const parts = isTyped
    ? TYPED.exec(text.trim())
    : SCANNED.exec(text.replace(WRAPPING, ''));
  if (!parts || CONTROL.test(parts[0])) {
    return undefined;
  }
  const [, named, serial, apSsid, apKey] = parts;
  const family = isTyped ? named.toLowerCase() : named;
  const isValid =
    FAMILIES.some(({id}) => id === family) &&
    serialSchema.safeParse(serial).success &&
    fitsAsName(apSsid) &&
    fitsAsKey(apKey);
  return isValid ? {family, serial, apSsid, apKey} : undefined;
}
