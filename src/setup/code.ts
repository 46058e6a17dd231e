import {FAMILIES} from 'devices';
import {serialSchema} from 'protocol/replies';
import {fail, ok} from 'tools/result';
import type {Result} from 'types';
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

/** It matches as far as the code is well formed, which shows the part that is wrong. */
const SCANNED =
  /^DEV1(?:;F:([^;]*)(?:;S:([^;]*)(?:;AP:(.*?)(?:;K:(.*)|$))?)?)?/s;
const TYPED = new RegExp(SCANNED, 'is');
const WRAPPING = /^\ufeff|[\r\n]+$/g;
// eslint-disable-next-line no-control-regex
const CONTROL = /[\x00-\x1f\x7f]/;

type CodePart = 'start' | 'length' | 'family' | 'serial' | 'apSsid' | 'apKey';

/** The failure is the first part that is wrong. A typed code may have spaces around it, and any case outside its values. */
export function parseCode(
  text: string,
  source: 'scanned' | 'typed',
): Result<SetupCode, CodePart> {
  if (text.length > MAX_CODE_LENGTH) {
    return fail('length');
  }
  const isTyped = source === 'typed';
  const parts = isTyped
    ? TYPED.exec(text.trim())
    : SCANNED.exec(text.replace(WRAPPING, ''));
  if (!parts) {
    return fail('start');
  }
  const [, named = '', serial = '', apSsid = '', apKey = ''] = parts;
  const family = isTyped ? named.toLowerCase() : named;
  const code = {family, serial, apSsid, apKey};
  const checks: [keyof SetupCode, boolean][] = [
    ['family', FAMILIES.some(({id}) => id === family)],
    ['serial', serialSchema.safeParse(serial).success],
    ['apSsid', fitsAsName(apSsid)],
    ['apKey', fitsAsKey(apKey)],
  ];
  const wrong = checks.find(
    ([part, fits]) => !fits || CONTROL.test(code[part]),
  );
  return wrong ? fail(wrong[0]) : ok(code);
}
