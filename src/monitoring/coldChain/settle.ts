/** Stores what a fresh ledger says: the alerts, the alarms to review and the standing. */
import {explainVerdict, judgeSinceCheck, type Ledger} from 'analysis/coldChain';
import {HOLD_INTERVALS, indexFrom} from 'analysis/series';
import type {AppContext} from 'store/context';
import type {RootState} from 'store/parts';
import {announce} from './announce';
import {backlogOf, selectRecords} from './backlog';
import {selectHeld, selectSince} from './selectors';
import {heldAlarms, standings, type Setup, type Standing} from './state';

/** Keeps a device's row small. Older alarms are then found in the history each time. */
export const MOST_HELD = 300;

export const selectOverflows = (state: RootState, serial: string) =>
  (standings.one(state, serial)?.unreviewed ?? 0) >
  selectHeld(state, serial).length;

function standingOf(ledger: Ledger, since: number | undefined, now: number) {
  const judgement = judgeSinceCheck(ledger, since, now);
  const {verdict, period, asOf, outsideMs, excursions} = judgement;
  const {times, intervals} = ledger.series;
  const last = indexFrom(times, asOf === null ? now : asOf + 0.5) - 1;
  const isOutNow = [...ledger.rangeRuns, ...ledger.ruleRuns].some(
    runs => runs[runs.length - 1]?.endedBy === 'endOfData',
  );
  const isAlarmNow = excursions.some(
    ({alarm, endedBy}) => alarm && endedBy === 'endOfData',
  );
  return {
    judgedAt: now,
    verdict,
    reasons: explainVerdict(judgement),
    since: period.start,
    outsideMs,
    lastReadingAt: last < 0 ? null : times[last],
    freshUntil:
      asOf === null
        ? null
        : Math.min(asOf, now) + HOLD_INTERVALS * intervals[last],
    ongoing: isAlarmNow ? 'alarm' : isOutNow ? 'excursion' : null,
  } satisfies Partial<Standing>;
}

export function settle(
  app: AppContext,
  serial: string,
  {changes}: Setup,
  ledger: Ledger,
  work: Standing['work'],
): void {
  const now = Date.now();
  const state = app.getState();
  const before = selectHeld(state, serial);
  announce(app, serial, ledger, {
    now,
    watchedFrom: changes[0].from,
    knownBefore: selectOverflows(state, serial)
      ? (before[before.length - MOST_HELD]?.start ?? -Infinity)
      : -Infinity,
  });

  const {shown, absent} = backlogOf(selectRecords(state, serial), ledger, now);
  const held = [...absent, ...shown.slice(-MOST_HELD)];
  if (JSON.stringify(held) !== JSON.stringify(before)) {
    app.dispatch(heldAlarms.put(serial, held));
  }
  app.dispatch(
    standings.put(serial, {
      ...standingOf(ledger, selectSince(state, serial, now), now),
      unreviewed: absent.length + shown.length,
      work,
    }),
  );
}

const UNJUDGED: Omit<Standing, 'work'> = {
  judgedAt: 0,
  verdict: 'noData',
  reasons: [],
  since: 0,
  outsideMs: 0,
  lastReadingAt: null,
  freshUntil: null,
  ongoing: null,
  unreviewed: 0,
};

export function markUnreadable(app: AppContext, serial: string): void {
  const before = standings.one(app.getState(), serial) ?? UNJUDGED;
  app.dispatch(standings.put(serial, {...before, work: 'failed'}));
}
