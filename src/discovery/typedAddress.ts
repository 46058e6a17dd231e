import {strings} from 'strings';
import {DEVICE_PORT, isIpv4, isLocalHost} from 'tools/address';
import {fail, ok} from 'tools/result';
import type {Address, Result} from 'types';
import {isPort} from './sightings';

const TYPED = /^(?:http:\/\/)?([a-z\d.-]{1,253}?)\.?(?::(\d+))?(?:\/.*)?$/;
/** The numeric keypad of many countries has a comma and no point. */
const WITH_COMMAS = /^\d+(,\d+){3}/;

/** An address as a person types or pastes it. The failure is a message for the field. */
export function parseAddress(text: string): Result<Address, string> {
  const plain = text
    .trim()
    .toLowerCase()
    .replace(WITH_COMMAS, ip => ip.replace(/,/g, '.'));
  const [, host = '', digits] = TYPED.exec(plain) ?? [];
  const port = digits === undefined ? DEVICE_PORT : Number(digits);
  const {invalid, badPort} = strings.discovery.byAddress;
  if (!isLocalHost(host)) {
    const isPublic = isIpv4(host) || /^[a-z].*\.[a-z]+$/.test(host);
    return fail(isPublic ? strings.common.failures.notLocal : invalid);
  }
  return isPort(port) ? ok({host, port}) : fail(badPort);
}
