/** Which alarms still wait for a review, and which notes belong to what. */
import {
  alarmsOf,
  coversAlarm,
  markOf,
  matcher,
  unreviewedAlarms,
  type Ledger,
  type Mark,
} from 'analysis/coldChain';
import type {RootState} from 'store/parts';
import {selectHeld, selectKeyOf, selectNotes} from './selectors';
import {setups, type Finding} from './state';

const NO_LANE = -1;

const sameProbe = (state: RootState, serial: string, a: string, b: string) =>
  a === b || selectKeyOf(state, serial, a) === selectKeyOf(state, serial, b);

/** A record from another probe is kept, but must never be taken for one of this probe. */
const seenFrom = <Kept extends {probe: string; mark: Mark}>(
  state: RootState,
  serial: string,
  records: Kept[],
  probe = setups.one(state, serial)?.probe ?? '',
) =>
  records.map(record =>
    sameProbe(state, serial, record.probe, probe)
      ? record
      : {...record, mark: {...record.mark, lane: NO_LANE}},
  );

/** Every note, ready to be matched with a probe's excursions; by default the judged one's. */
export const reviewsOf = (state: RootState, serial: string, probe?: string) =>
  seenFrom(state, serial, selectNotes(state, serial), probe);

export const heldMarks = (state: RootState, serial: string) =>
  seenFrom(
    state,
    serial,
    selectHeld(state, serial).map(alarm => ({
      alarm,
      probe: alarm.probe,
      mark: markOf(alarm),
    })),
  );

export interface Backlog {
  /** In the ledger, by start. */
  shown: Finding[];
  /** Raised earlier, but not in the ledger: before its start, or since taken away. */
  absent: Finding[];
}

export function backlogOf(
  state: RootState,
  serial: string,
  ledger: Ledger,
  now: number,
): Backlog {
  const probe = setups.one(state, serial)?.probe ?? '';
  const held = heldMarks(state, serial);
  const present = new Set(alarmsOf(ledger, now).flatMap(matcher(held)));
  const missing = held.filter(one => !present.has(one));
  const absent = [...new Set(missing.map(one => one.probe))].flatMap(own => {
    const notesOn = matcher(reviewsOf(state, serial, own));
    return missing
      .map(({alarm}) => alarm)
      .filter(alarm => alarm.probe === own && !coversAlarm(notesOn(alarm)));
  });
  return {
    shown: unreviewedAlarms(ledger, reviewsOf(state, serial), now).map(
      alarm => ({...alarm, probe}),
    ),
    absent,
  };
}
