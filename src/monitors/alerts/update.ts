/** Keeps the alert list in step with the episodes, and notifies of each once. */
import {type Evaluation, type Spell, spellsOf} from 'analysis/episodes';
import {devices} from 'devices';
import deepEqual from 'fast-deep-equal';
import {saveLivePoints} from 'history';
import type {AppContext, RootState} from 'runtime/context';
import {selectSeriesKey} from '../settings';
import {
  type Alert,
  type FoundAlert,
  isOpen,
  isSameEvent,
  OPEN_AT_STEP,
} from './alert';
import type {AlertFacts, AlertKind} from './kinds';
import {notify} from './notify';
import {alerts, KEPT_PER_DEVICE, trimAlerts} from './state';

/** All the alerts of one kind that there now are. */
export interface AlertUpdate {
  kind: AlertKind;
  found: FoundAlert[];
  /** By reading, or by `''` for all: from when `found` is whole. An alert since then that it lacks is marked as withdrawn. */
  since?: Map<string, number>;
}

/** The newest spells of an evaluation's rules, or of its first few. */
export const alertSpells = (
  {episodes}: Evaluation,
  rules = episodes.length,
): Spell[][] =>
  episodes.slice(0, rules).map(list => spellsOf(list, KEPT_PER_DEVICE));

const limitOf = ({figures}: AlertFacts) =>
  'limit' in figures ? figures.limit : undefined;

function applyUpdate(
  list: Alert[],
  {kind, found, since}: AlertUpdate,
  now: number,
  news: Set<Alert>,
): Alert[] {
  const unmatched = new Set(list.filter(alert => alert.kind === kind));
  const current = found.map(({reviewed = false, ...episode}): Alert => {
    const candidates = [...unmatched].filter(alert =>
      isSameEvent(alert, episode),
    );
    // Two rules on one side have an alert each, and two phones may each have one for the same episode.
    const sameRule = candidates.filter(
      alert => limitOf(alert) === limitOf(episode),
    );
    const isOwnRule = (alert: Alert) =>
      found.some(
        other => limitOf(other) === limitOf(alert) && isSameEvent(alert, other),
      );
    const told =
      sameRule.length > 0
        ? sameRule
        : candidates.filter(alert => !isOwnRule(alert));
    told.forEach(alert => unmatched.delete(alert));
    // An alert that was withdrawn does not stand for an episode that went on past it.
    const isUntold = told.every(
      ({withdrawn, end}) =>
        withdrawn && (episode.end ?? Infinity) > (end ?? Infinity),
    );
    // One that has outgrown its review is told again: the signer takes it for dealt with.
    const isNews = isUntold || (!reviewed && told.some(one => one.reviewed));

    const {openAt = -Infinity, start = episode.start} = told[0] ?? {};
    const alert = {
      ...episode,
      // What was looked at may not reach back to the episode's start.
      start:
        episode.start <= (since?.get(episode.reading ?? '') ?? -Infinity)
          ? Math.min(start, episode.start)
          : episode.start,
      seen: isNews ? reviewed : told.some(({seen}) => seen),
      ...(reviewed && {reviewed}),
      ...(isOpen(episode) && {
        openAt: Math.abs(now - openAt) < OPEN_AT_STEP ? openAt : now,
      }),
    };
    if (isNews && !reviewed) {
      news.add(alert);
    }
    return alert;
  });

  const left = [...unmatched].map(({openAt, ...alert}): Alert => ({
    ...alert,
    end:
      alert.end ??
      Math.max(alert.start, Math.min(now, (openAt ?? now) + OPEN_AT_STEP)),
    ...(alert.start >= (since?.get(alert.reading ?? '') ?? Infinity) && {
      withdrawn: true,
    }),
  }));
  return [...list.filter(alert => alert.kind !== kind), ...current, ...left];
}

/** A device's alert list as the updates would leave it, and the alerts that are new in it. */
function planAlerts(
  state: RootState,
  serial: string,
  updates: AlertUpdate[],
  now: number,
) {
  const before = alerts.one(state, serial) ?? [];
  const matters = ({kind, found}: AlertUpdate) =>
    found.length > 0 || before.some(alert => alert.kind === kind);
  if (!devices.one(state, serial) || !updates.some(matters)) {
    return undefined;
  }
  const news = new Set<Alert>();
  const after = trimAlerts(
    updates.reduce(
      (list, update) => applyUpdate(list, update, now, news),
      before.map(alert =>
        alert.reading === undefined
          ? alert
          : {...alert, reading: selectSeriesKey(state, serial, alert.reading)},
      ),
    ),
  );
  return {before, after, news: after.filter(alert => news.has(alert))};
}

export async function updateAlerts(
  app: AppContext,
  serial: string,
  updates: AlertUpdate[],
  now: number,
): Promise<void> {
  let plan = planAlerts(app.getState(), serial, updates, now);
  if (plan?.news.length) {
    // The polls go first, or a kill would leave an alert with no readings behind it.
    await saveLivePoints(app, serial).catch(
      app.log.failure('Saving live readings', serial),
    );
    plan = planAlerts(app.getState(), serial, updates, now);
  }
  if (plan && !app.signal.aborted) {
    // A kill between these two repeats a notification. The other way round it would lose one.
    notify(app, serial, plan.news, plan.after);
    if (!deepEqual(plan.after, plan.before)) {
      app.dispatch(alerts.put(serial, plan.after));
    }
  }
}

/** For a condition that a detector sees begin, or an event with an `end`. While one of its kind is open, nothing changes. */
export function raiseAlert(
  app: AppContext,
  serial: string,
  facts: AlertFacts & Partial<Pick<Alert, 'start' | 'end'>>,
): void {
  const list = alerts.one(app.getState(), serial) ?? [];
  const alert = {start: Date.now(), end: null, seen: false, ...facts};
  const isKnown = list.some(
    known =>
      known.kind === alert.kind &&
      (isOpen(known) || known.start === alert.start),
  );
  if (!isKnown && devices.one(app.getState(), serial)) {
    notify(app, serial, [alert], list);
    app.dispatch(alerts.put(serial, trimAlerts([alert, ...list])));
  }
}

function changeAlerts(
  app: AppContext,
  serial: string,
  applies: (alert: Alert) => boolean,
  change: (alert: Alert) => Alert,
) {
  const list = alerts.one(app.getState(), serial);
  if (!list?.some(applies)) {
    return false;
  }
  app.dispatch(
    alerts.put(
      serial,
      list.map(alert => (applies(alert) ? change(alert) : alert)),
    ),
  );
  return true;
}

/** For a condition that a detector sees clear. Says whether one was open. */
export const endAlert = (app: AppContext, serial: string, kind: AlertKind) =>
  changeAlerts(
    app,
    serial,
    alert => alert.kind === kind && isOpen(alert),
    alert => ({...alert, end: Math.max(Date.now(), alert.start)}),
  );

export function markAlertsSeen(app: AppContext): void {
  for (const serial of Object.keys(alerts.all(app.getState()))) {
    changeAlerts(
      app,
      serial,
      ({seen}) => !seen,
      alert => ({...alert, seen: true}),
    );
  }
}
