import type {DeviceInfo} from 'protocol/replies';
import {strings} from 'strings';
import {z} from 'zod';
import {MAX_NAME_LENGTH, type Device} from './state';

// eslint-disable-next-line no-control-regex
const BLANKS = /[\s\x00-\x1f\x7f]+/g;

/** These would turn round the words that follow a name in a sentence. */
const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
const INVISIBLE = /^[ \u00ad\u200b-\u200f\u2060]*$/;

const oneLine = (text: string) =>
  text
    .replace(DIRECTION_CONTROLS, '')
    .replace(BLANKS, ' ')
    .replace(INVISIBLE, '')
    .trim();

const {empty, tooLong} = strings.devices.name;

export const nameRule = z
  .string()
  .transform(oneLine)
  .refine(name => name !== '', empty)
  .refine(
    name => [...name].length <= MAX_NAME_LENGTH,
    tooLong(MAX_NAME_LENGTH),
  );

/** The name that a device is saved under: its own, made to fit the rule. */
export const firstName = ({
  name,
  serial,
}: Pick<DeviceInfo, 'name' | 'serial'>) =>
  [...(oneLine(name) || oneLine(serial) || strings.devices.name.unnamed)]
    .slice(0, MAX_NAME_LENGTH)
    .join('')
    .trim();

/** Puts Fridge 2 before Fridge 10, without `Intl`, which is slow on phones. */
export const sortKey = ({name, id}: Device) =>
  `${name.toLowerCase().replace(/\d+/g, digits => digits.padStart(12, '0'))} ${id}`;
