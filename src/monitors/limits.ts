import {isBeyond, type Breach, type Threshold} from 'analysis/breaches';
import {converter} from 'analysis/units';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import {MINUTE} from 'tools/time';
import {logKey} from 'history/plan';
import {selectPlan} from 'history/selectors';
import {
  askToNotify,
  changeAlerts,
  clearAlert,
  isSameEvent,
  raiseAlert,
} from './alerts';
import {historyChanged} from 'history/state';
import {limits, type Alert, type Limit} from './state';

const SIDES = ['high', 'low'] as const;
const MARGINS = new Map([
  ['°C', 0.5],
  ['%RH', 2],
  ['%', 2],
]);
const MARGIN_SHARE = 0.02;

export const conditionOf = (seriesKey: string, side: Threshold['side']) =>
  `limit/${side}/${seriesKey}`;

export function thresholdsOf(limit: Limit): Threshold[] {
  const width = (limit.high ?? Infinity) - (limit.low ?? -Infinity);
  return SIDES.flatMap(side => {
    const value = limit[side];
    if (value === null) {
      return [];
    }
    const margin = Math.min(
      MARGINS.get(limit.unit) ?? Math.abs(value) * MARGIN_SHARE,
      width / 4,
    );
    return {side, limit: value, margin, delayMs: limit.delayMin * MINUTE};
  });
}

/** Raises a breach, or brings the alert that it already has up to date: its peak, and when it really ended. */
export function raiseBreach(
  app: AppContext,
  serial: string,
  {seriesKey, label, unit, setAt}: Limit,
  threshold: Threshold,
  {start, end, peak}: Breach,
) {
  const {side, limit} = threshold;
  const words = strings.alerts.limit;
  const alert = {
    condition: conditionOf(seriesKey, side),
    tone: 'alarm',
    title: words[side](label),
    body: (side === 'high' ? words.above : words.below)('{0}', '{1}'),
    figures: [peak, limit].map(value => ({value, unit})),
    at: start,
    endedAt: end,
  } as const;
  const isWorse = ({figures}: Alert) =>
    isBeyond({...threshold, limit: figures[0].value}, peak);
  const endsSooner = ({at, endedAt}: Alert) =>
    end !== null && at < end && end < (endedAt ?? Infinity);
  changeAlerts(
    app,
    serial,
    known =>
      (known.endedAt ?? Infinity) > setAt &&
      isSameEvent(alert, known) &&
      (isWorse(known) || endsSooner(known)),
    known => ({
      figures: isWorse(known) ? alert.figures : known.figures,
      endedAt: endsSooner(known) ? end : known.endedAt,
    }),
  );
  raiseAlert(app, serial, alert);
}

const clearAlerts = (app: AppContext, serial: string, seriesKey: string) =>
  SIDES.forEach(side => clearAlert(app, serial, conditionOf(seriesKey, side)));

/** Sets a reading's limits from now on. With neither side it removes them. */
export function setLimit(
  app: AppContext,
  serial: string,
  limit: Omit<Limit, 'setAt'>,
): void {
  const others = (limits.one(app.getState(), serial) ?? []).filter(
    ({seriesKey}) => seriesKey !== limit.seriesKey,
  );
  const isSet = SIDES.some(side => limit[side] !== null);
  clearAlerts(app, serial, limit.seriesKey);
  app.dispatch(
    limits.put(
      serial,
      isSet ? [...others, {...limit, setAt: Date.now()}] : others,
    ),
  );
  // Which live readings a series keeps depends on its limits.
  app.dispatch(historyChanged({serial, cause: 'rebuilt', from: -Infinity}));
  if (isSet) {
    askToNotify(app);
  }
}

/** Keeps limits in force when their column joins a live reading, or their series changes its unit. */
export function followSeries(app: AppContext, serial: string): void {
  const before = limits.one(app.getState(), serial) ?? [];
  const {columns, list} = selectPlan(app.getState(), serial);
  const after = before.map(limit => {
    const seriesKey =
      columns.find(({id}) => logKey(id) === limit.seriesKey)?.seriesKey ??
      limit.seriesKey;
    const series = list.find(({key}) => key === seriesKey);
    const unit = series?.unit ?? '';
    const convert = converter(limit.unit, unit);
    const holder = before.find(one => one.seriesKey === seriesKey);
    if (
      !series ||
      !convert ||
      (holder && (holder !== limit || unit === limit.unit))
    ) {
      return limit;
    }
    const [low, high] = [limit.low, limit.high].map(value =>
      value === null ? null : convert(value),
    );
    clearAlerts(app, serial, limit.seriesKey);
    const {label} = series;
    return {...limit, seriesKey, label, unit, low, high, setAt: Date.now()};
  });
  if (after.some((limit, index) => limit !== before[index])) {
    app.dispatch(limits.put(serial, after));
  }
}
