import {nameRule} from 'devices/names';
import {devices} from 'devices/state';
import type {RootState} from 'runtime/context';

const LAST_NUMBER = /\d{1,9}(?=\D*$)/;
const LAST_LETTER = /(?<=\s)[A-Y]$/;

/** "Fridge 09" gives "Fridge 10", "Tank A" gives "Tank B", and "Barn" gives "Barn 2". */
function increment(name: string): string {
  if (LAST_LETTER.test(name)) {
    return name.replace(LAST_LETTER, letter =>
      String.fromCharCode(letter.charCodeAt(0) + 1),
    );
  }
  return LAST_NUMBER.test(name)
    ? name.replace(LAST_NUMBER, digits =>
        String(Number(digits) + 1).padStart(digits.length, '0'),
      )
    : `${name} 2`;
}

/** The first name after `name` in its pattern that is not taken, if it is short enough. */
export function nextName(name: string, taken: readonly string[]) {
  let next = increment(name);
  while (taken.includes(next)) {
    next = increment(next);
  }
  return nameRule.safeParse(next).data;
}

/** For a device that the person has not named: the name after the last one that they gave its family in this run. */
export function selectNextName(
  state: RootState,
  serial: string,
  finished: readonly {serial: string}[],
): string | undefined {
  const own = devices.one(state, serial);
  const last = finished
    .map(one => devices.one(state, one.serial))
    .filter(device => device?.renamed && device.family === own?.family)
    .at(-1);
  const taken = Object.values(devices.all(state)).map(({name}) => name);
  return last && !own?.renamed ? nextName(last.name, taken) : undefined;
}
