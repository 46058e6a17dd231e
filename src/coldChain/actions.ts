/** What the person can do. Judging follows by itself. */
import {
  dailyCheck,
  markOf,
  sameProfile,
  type DailyCheck,
  type Profile,
  type Review,
} from 'analysis/coldChain';
import {askToNotify, clearAlert} from 'monitors';
import {syncNow} from 'history/sync';
import type {AppContext} from 'runtime/context';
import {selectOpenAlerts} from './announce';
import {judgeDevice} from './judging';
import {selectChecks, selectNotes, selectSince} from './selectors';
import {
  checks,
  notes,
  setups,
  standings,
  type Finding,
  type Note,
} from './state';

/** The first profile covers the past too; a later one counts from now. */
export function pickProfile(
  app: AppContext,
  serial: string,
  probe: string,
  profile: Profile,
): void {
  const before = setups.one(app.getState(), serial)?.changes ?? [];
  const current = before[before.length - 1]?.profile;
  const changes =
    current && sameProfile(current, profile)
      ? before
      : [...before, {from: Date.now(), profile}];
  app.dispatch(setups.put(serial, {probe, changes, stopped: false}));
  askToNotify(app);
}

/** A gap from while the app was closed is likely in the device's log, so that is fetched at once. */
export function fillGaps(app: AppContext, serial: string): void {
  const state = app.getState();
  const verdict = standings.one(state, serial)?.verdict;
  if (state.presence[serial] && verdict === 'incomplete') {
    void syncNow(app, serial);
  }
}

export function stopWatching(app: AppContext, serial: string): void {
  const state = app.getState();
  const setup = setups.one(state, serial);
  if (setup) {
    app.dispatch(setups.put(serial, {...setup, stopped: true}));
  }
  for (const {condition} of selectOpenAlerts(state, serial)) {
    clearAlert(app, serial, condition);
  }
}

/** One note on these excursions and no others. Resolves with whether it reached storage. */
export async function saveNote(
  app: AppContext,
  serial: string,
  excursions: Finding[],
  words: Pick<Review, 'note' | 'initials'>,
): Promise<boolean> {
  const at = Date.now();
  const byRule = new Map<string, Note>();
  for (const excursion of excursions) {
    const {probe, lane, rule, alarm, peak} = excursion;
    const id = [lane, rule.side, alarm, probe].join();
    const known = byRule.get(id);
    if (known) {
      known.mark.moments.push(peak.time);
    } else {
      byRule.set(id, {...words, at, probe, mark: markOf(excursion)});
    }
  }
  const before = selectNotes(app.getState(), serial);
  app.dispatch(notes.put(serial, [...before, ...byRule.values()]));
  await judgeDevice(app, serial);
  return app.services.storage.save();
}

/** What a check made now would record, yet to be signed; undefined if the history cannot be read. */
export async function draftCheck(
  app: AppContext,
  serial: string,
  synced: boolean,
): Promise<DailyCheck | undefined> {
  const ledger = await judgeDevice(app, serial);
  const at = Date.now();
  const since = selectSince(app.getState(), serial, at);
  return ledger && dailyCheck(ledger, since, {at, synced, initials: ''});
}

/** Resolves with whether it reached storage. */
export function saveCheck(app: AppContext, serial: string, check: DailyCheck) {
  const before = selectChecks(app.getState(), serial);
  app.dispatch(checks.put(serial, [...before, check]));
  return app.services.storage.save();
}
