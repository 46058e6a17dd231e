import {devices, nameRule, selectSiteMates} from 'devices';
import type {RootState} from 'runtime/context';
import {HOUR} from 'tools/time';

const SAME_VISIT_MS = 8 * HOUR;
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

/** The devices of its family that were set up before it, in order. Opening the first one ends a run, so those lately added at its site count too. */
export function selectEarlierDevices(
  state: RootState,
  serial: string,
  finished: readonly {serial: string}[],
) {
  const own = devices.one(state, serial);
  const saved = (serials: string[]) =>
    serials.flatMap(one => devices.one(state, one) ?? []);
  const lately = saved(selectSiteMates(state, serial))
    .filter(
      ({addedAt}) =>
        addedAt > Date.now() - SAME_VISIT_MS && addedAt < (own?.addedAt ?? 0),
    )
    .sort((a, b) => a.addedAt - b.addedAt);
  return [...lately, ...saved(finished.map(one => one.serial))].filter(
    ({id, family}) => id !== serial && family === own?.family,
  );
}

/** For a device that the person has not named: the name after the last one that they gave its family. */
export function selectNextName(
  state: RootState,
  serial: string,
  finished: readonly {serial: string}[],
): string | undefined {
  const own = devices.one(state, serial);
  const last = selectEarlierDevices(state, serial, finished)
    .filter(({renamed}) => renamed)
    .at(-1);
  const taken = Object.values(devices.all(state)).map(({name}) => name);
  return last && !own?.renamed ? nextName(last.name, taken) : undefined;
}
