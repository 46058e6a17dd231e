import {strings} from 'strings';
import {DEVICE_PORT, isIpv4, isLocalHost} from 'tools/address';
import {fail, ok} from 'tools/result';
import type {Address, Result} from 'types';
import {isPort} from './records';

const TYPED = /^(?:http:\/\/)?([a-z\d.-]{1,253}?)\.?(?::(\d+))?(?:\/.*)?$/;
/** The keypad of many countries has a comma and no point, and small displays pad with zeros. */
const DOTTED = /^\d{1,3}([.,]\d{1,3}){3}(?=$|[:/])/;

/** Longer text is refused unread. */
export const MAX_ADDRESS_LENGTH = 512;

/** An address as a person types or pastes it. The failure is a message for the field. */
export function parseAddress(text: string): Result<Address, string> {
  const {invalid, badPort} = strings.discovery.byAddress;
  if (text.length > MAX_ADDRESS_LENGTH) {
    return fail(invalid);
  }
  const plain = text
    .trim()
    .toLowerCase()
    .replace(DOTTED, ip => ip.split(/[.,]/).map(Number).join('.'));
  const [, host = '', digits] = TYPED.exec(plain) ?? [];
  const port = digits === undefined ? DEVICE_PORT : Number(digits);
  if (!isLocalHost(host)) {
    const isPublic = isIpv4(host) || /^[a-z].*\.[a-z]+$/.test(host);
    return fail(isPublic ? strings.common.failures.notLocal : invalid);
  }
  return isPort(port) ? ok({host, port}) : fail(badPort);
}
