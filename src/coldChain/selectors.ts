/** What the store alone says about a device's cold chain. */
import {createSelector} from '@reduxjs/toolkit';
import type {DailyCheck} from 'analysis/coldChain';
import type {PlannedColumn} from 'history/plan';
import {
  selectPlan,
  selectSeries,
  selectSummary,
  selectSync,
} from 'history/selectors';
import type {RootState} from 'runtime/context';
import {DAY} from 'tools/time';
import {checks, heldAlarms, notes, setups} from './state';

const NONE: never[] = [];

/** Undefined unless the device is being judged. */
export function selectSetup(state: RootState, serial: string) {
  const setup = setups.one(state, serial);
  return setup?.stopped ? undefined : setup;
}

export const selectProfile = (state: RootState, serial: string) =>
  selectSetup(state, serial)?.changes.slice(-1)[0].profile;

export const selectNotes = (state: RootState, serial: string) =>
  notes.one(state, serial) ?? NONE;

export const selectHeld = (state: RootState, serial: string) =>
  heldAlarms.one(state, serial) ?? NONE;

export const selectChecks = (state: RootState, serial: string): DailyCheck[] =>
  checks.one(state, serial) ?? NONE;

export const selectLastCheck = (
  state: RootState,
  serial: string,
): DailyCheck | undefined => selectChecks(state, serial).slice(-1)[0];

/** A log's column keeps being the same probe when it joins a live reading. */
export const keyOf = (columns: PlannedColumn[], probe: string) =>
  columns.find(({id}) => `log:${id}` === probe)?.seriesKey ?? probe;

export const selectKeyOf = (state: RootState, serial: string, probe: string) =>
  keyOf(selectPlan(state, serial).columns, probe);

export const selectHasLog = (state: RootState, serial: string, key: string) =>
  selectPlan(state, serial).columns.some(({seriesKey}) => seriesKey === key);

/** The temperatures that could be judged. Those that can be at once, from a log, come first. */
export const selectProbes = createSelector([selectPlan], ({list, columns}) => {
  const rank = ({key, unit}: (typeof list)[number]) =>
    unit === null ? 2 : Number(!columns.some(one => one.seriesKey === key));
  return list
    .filter(({kind}) => kind === 'temperature')
    .sort((a, b) => rank(a) - rank(b));
});

export function selectProbe(state: RootState, serial: string) {
  const probe = setups.one(state, serial)?.probe;
  return probe === undefined
    ? undefined
    : selectSeries(state, serial, selectKeyOf(state, serial, probe));
}

/** Why there can be no verdict, if so. */
export function selectObstacle(state: RootState, serial: string) {
  const probe = selectProbe(state, serial);
  if (probe?.kind !== 'temperature') {
    return 'noProbe';
  }
  return probe.unit === '°C' ? undefined : 'unit';
}

/** Whether the log is known to begin where its readings on this phone do. */
function hasWholeLog(
  state: RootState,
  serial: string,
  key: string,
  now: number,
) {
  const {failure, question} = selectSync(state, serial);
  return (
    selectPlan(state, serial).columns.some(
      ({seriesKey, first}) => seriesKey === key && first <= now,
    ) &&
    failure === null &&
    question?.about !== 'dateOrder' &&
    selectSummary(state, serial).oversized === undefined
  );
}

/**
 * Where the present verdict starts: at the last check that saw the log. Before
 * any, it takes in the last day and all the time since a profile was picked.
 */
export function selectSince(state: RootState, serial: string, now: number) {
  // A check that is dated ahead of the clock vouches for nothing yet.
  const check = selectChecks(state, serial)
    .filter(({at, synced}) => synced && at <= now)
    .pop();
  const probe = selectProbe(state, serial);
  const firstReading =
    probe && hasWholeLog(state, serial, probe.key, now)
      ? probe.first
      : -Infinity;
  return (
    check?.at ??
    Math.min(
      setups.one(state, serial)?.changes[0].from ?? now,
      Math.max(now - DAY, firstReading),
      now,
    )
  );
}

/** Those of the newest note or check, on any device. */
export const selectLastInitials = (state: RootState) =>
  [...Object.values(notes.all(state)), ...Object.values(checks.all(state))]
    .flatMap((list): {at: number; initials: string}[] => list.slice(-1))
    .sort((a, b) => b.at - a.at)[0]?.initials ?? '';
