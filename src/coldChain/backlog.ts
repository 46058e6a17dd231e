/** Which alarms still wait for a review, and which notes belong to what. */
import {createSelector} from '@reduxjs/toolkit';
import {
  alarmsOf,
  coversAlarm,
  markOf,
  matcher,
  unreviewed,
  type Ledger,
  type Mark,
} from 'analysis/coldChain';
import {selectPlan} from 'history/selectors';
import type {RootState} from 'runtime/context';
import {keyOf, selectHeld, selectNotes} from './selectors';
import {setups, type Finding} from './state';

const NO_LANE = -1;

export const selectRecords = createSelector(
  [
    selectNotes,
    selectHeld,
    (state: RootState, serial: string) => setups.one(state, serial)?.probe,
    (state: RootState, serial: string) => selectPlan(state, serial).columns,
  ],
  (notes, held, probe = '', columns) => ({notes, held, probe, columns}),
);

export type Records = ReturnType<typeof selectRecords>;

/** A record from another probe is kept, but must never be taken for one of this probe. */
const seenFrom = <Kept extends {probe: string; mark: Mark}>(
  {probe, columns}: Records,
  kept: Kept[],
) =>
  kept.map(one =>
    keyOf(columns, one.probe) === keyOf(columns, probe)
      ? one
      : {...one, mark: {...one.mark, lane: NO_LANE}},
  );

/** Every note, ready to be matched with a probe's excursions; by default the judged one's. */
export const reviewsOf = (records: Records, probe = records.probe) =>
  seenFrom({...records, probe}, records.notes);

export const heldMarks = (records: Records) =>
  seenFrom(
    records,
    records.held.map(alarm => ({
      alarm,
      probe: alarm.probe,
      mark: markOf(alarm),
    })),
  );

interface Backlog {
  /** In the ledger, by start. */
  shown: Finding[];
  /** Raised earlier, but not in the ledger: before its start, or since taken away. */
  absent: Finding[];
}

/** With `from`, the ledger's alarms that ended by then are not looked at. */
export function backlogOf(
  records: Records,
  ledger: Ledger,
  now: number,
  from?: number,
): Backlog {
  const alarms = alarmsOf(ledger, now, from);
  const held = heldMarks(records);
  const present = new Set(alarms.flatMap(matcher(held)));
  const missing = held.filter(one => !present.has(one));
  const absent = [...new Set(missing.map(one => one.probe))].flatMap(own => {
    const notesOn = matcher(reviewsOf(records, own));
    return missing
      .map(({alarm}) => alarm)
      .filter(alarm => alarm.probe === own && !coversAlarm(notesOn(alarm)));
  });
  const shown = unreviewed(alarms, reviewsOf(records));
  return {
    shown: shown.map(alarm => ({...alarm, probe: records.probe})),
    absent,
  };
}
