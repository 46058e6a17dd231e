/** Turns alarms into alerts: one for each trouble, and never a flood. */
import {
  alarmsToAnnounce,
  clearedAt,
  isMisdated,
  type Excursion,
  type Ledger,
} from 'analysis/coldChain';
import {clearAlert, raiseAlert} from 'monitors';
import {alerts, isOpen} from 'monitors/state';
import {selectDeviceZone} from 'history/selectors';
import type {AppContext, RootState} from 'runtime/context';
import {strings} from 'strings';
import {formatDateTime, formatDuration} from 'tools/format';
import {heldMarks, reviewsOf, type Records} from './backlog';

const words = strings.coldChain.alert;
const PREFIX = 'coldChain/';

export const selectOpenAlerts = (state: RootState, serial: string) =>
  (alerts.one(state, serial) ?? []).filter(
    alert => isOpen(alert) && alert.condition.startsWith(PREFIX),
  );

function wordsFor(app: AppContext, serial: string, alarms: Excursion[]) {
  const {rule, peak, start, durationMs, endedBy} = alarms[alarms.length - 1];
  const zone = selectDeviceZone(app.getState(), serial);
  const from = formatDateTime(start, zone);
  const dated =
    endedBy === 'endOfData'
      ? words.ongoing(from)
      : words.ended(from, formatDuration(durationMs));
  const latest = isMisdated(start, Date.now()) ? words.undated : dated;
  return {
    tone: 'alarm' as const,
    title: words.title[rule.side],
    body: alarms.length > 1 ? words.more(latest, alarms.length - 1) : latest,
    figures: [peak.value, rule.limitC].map(value => ({value, unit: '°C'})),
  };
}

/**
 * Call before the alarms are held. Those that were over by `from` or began before
 * `knownBefore` have been told of, and those over by `watchedFrom` share one alert.
 */
export function announce(
  app: AppContext,
  serial: string,
  ledger: Ledger,
  records: Records,
  when: {now: number; from: number; watchedFrom: number; knownBefore: number},
): void {
  const state = app.getState();
  for (const {condition, at} of selectOpenAlerts(state, serial)) {
    const ended = clearedAt(ledger, Number(condition.slice(PREFIX.length)), at);
    if (ended !== null) {
      clearAlert(app, serial, condition, ended);
    }
  }

  const told = [...heldMarks(records), ...reviewsOf(records)];
  const news = alarmsToAnnounce(
    ledger,
    told.map(({mark}) => mark),
    when.now,
    when.from,
  )
    .filter(({start}) => start >= when.knownBefore)
    .map(alarm => ({
      ...alarm,
      cleared: clearedAt(ledger, alarm.lane, alarm.start) ?? Infinity,
    }));
  const past = news.filter(({cleared}) => cleared <= when.watchedFrom);
  if (past.length > 0) {
    raiseAlert(app, serial, {
      ...wordsFor(app, serial, past),
      condition: `${PREFIX}past`,
      at: when.watchedFrom,
      endedAt: when.watchedFrom,
    });
  }
  const recent = news.filter(({cleared}) => cleared > when.watchedFrom);
  for (const lane of new Set(recent.map(alarm => alarm.lane))) {
    const own = recent.filter(alarm => alarm.lane === lane);
    const {start, cleared} = own[own.length - 1];
    raiseAlert(app, serial, {
      ...wordsFor(app, serial, own),
      condition: PREFIX + lane,
      at: start,
      endedAt: cleared < Infinity ? cleared : null,
    });
  }
}
