/** Stores what a fresh ledger says: the alerts, the alarms to review and the standing. */
import {explainVerdict, judge, type Ledger} from 'analysis/coldChain';
import {HOLD_INTERVALS, indexFrom} from 'analysis/series';
import type {AppContext, RootState} from 'runtime/context';
import {DAY} from 'tools/time';
import {announce} from './announce';
import {backlogOf, selectRecords} from './backlog';
import {selectHeld, selectSince} from './selectors';
import {
  heldAlarms,
  standings,
  type Finding,
  type Setup,
  type Standing,
} from './state';

export const NEWEST_HELD = 100;

/**
 * Keeps a device's row small: the newest alarms, those still open, and each
 * earlier day's longest, so that no correction can leave a day looking clean.
 */
function toHold(alarms: Finding[]): Finding[] {
  const longest = new Map<string, Finding>();
  for (const alarm of alarms.slice(0, -NEWEST_HELD)) {
    const day = Math.floor(alarm.start / DAY) + alarm.rule.side;
    if (alarm.durationMs > (longest.get(day)?.durationMs ?? -1)) {
      longest.set(day, alarm);
    }
  }
  const kept = new Set([...longest.values(), ...alarms.slice(-NEWEST_HELD)]);
  return alarms.filter(one => kept.has(one) || one.endedBy === 'endOfData');
}

/** How many unreviewed alarms are counted but not held. Only the whole history shows them. */
export const selectOverflow = (state: RootState, serial: string) =>
  Math.max(
    0,
    (standings.one(state, serial)?.unreviewed ?? 0) -
      selectHeld(state, serial).length,
  );

function standingOf(ledger: Ledger, since: number, now: number) {
  const judgement = judge(ledger, {start: since, end: now}, now);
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

/** With `changedFrom`, nothing before it has changed since the device was last settled. */
export function settle(
  app: AppContext,
  serial: string,
  {changes}: Setup,
  ledger: Ledger,
  {work, changedFrom}: {work: Standing['work']; changedFrom?: number},
): void {
  const now = Date.now();
  const state = app.getState();
  const {times} = ledger.series;
  const isWhole = changedFrom === undefined;
  // A new reading also settles how long the one before it held.
  const from = isWhole
    ? -Infinity
    : (times[indexFrom(times, changedFrom) - 1] ?? -Infinity);
  const before = selectHeld(state, serial);
  const overflow = selectOverflow(state, serial);
  const settled = before.filter(({end}) => end <= from);
  const records = {
    ...selectRecords(state, serial),
    held: before.filter(({end}) => end > from),
  };
  announce(app, serial, ledger, records, {
    now,
    from,
    watchedFrom: changes[0].from,
    knownBefore:
      (overflow > 0 ? before[before.length - NEWEST_HELD]?.start : undefined) ??
      -Infinity,
  });

  const {shown, absent} = backlogOf(records, ledger, now, from);
  const rest = [...absent, ...(isWhole ? toHold(shown) : shown)];
  if (JSON.stringify(rest) !== JSON.stringify(records.held)) {
    app.dispatch(heldAlarms.put(serial, [...settled, ...rest]));
  }
  app.dispatch(
    standings.put(serial, {
      ...standingOf(ledger, selectSince(state, serial, now), now),
      unreviewed:
        (isWhole ? 0 : overflow) +
        settled.length +
        absent.length +
        shown.length,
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
