import {devices} from 'devices/state';
import {selectSettings} from 'storage/preferences';
import type {AppContext} from 'runtime/context';
import {strings} from 'strings';
import type {TemperatureUnit} from 'types';
import {displayOf} from 'analysis/display';
import {alerts, isOpen, tidied, type Alert} from './state';

type NewAlert = Pick<Alert, 'condition' | 'tone' | 'title' | 'body'> &
  Partial<Pick<Alert, 'figures' | 'at' | 'endedAt'>>;

export const bodyOf = (
  {body, figures}: Alert,
  temperatureUnit: TemperatureUnit,
) =>
  body.replace(/\{(\d)\}/g, (mark, index: string) => {
    const figure = figures[Number(index)];
    return figure
      ? displayOf(figure.unit, temperatureUnit).text(figure.value)
      : mark;
  });

/** A notification that fails loses nothing, since every alert is in the list. */
export function quietly(call: Promise<unknown>): void {
  call.catch(() => {});
}

/** Whether two alerts tell of one event. */
export const isSameEvent = (
  one: Pick<Alert, 'condition' | 'at' | 'endedAt'>,
  known: Alert,
) =>
  known.condition === one.condition &&
  known.at <= (one.endedAt ?? Infinity) &&
  (known.at === one.at || one.at < (known.endedAt ?? Infinity));

/**
 * Lists an alert and notifies, unless its condition already has an alert that
 * is open or that overlaps it in time. Give `at` and `endedAt` for something
 * that a sync found afterwards.
 */
export function raiseAlert(
  app: AppContext,
  serial: string,
  raised: NewAlert,
): void {
  const state = app.getState();
  const device = devices.one(state, serial);
  const list = alerts.one(state, serial) ?? [];
  const alert: Alert = {
    figures: [],
    at: Date.now(),
    endedAt: null,
    seen: false,
    ...raised,
  };
  const isKnown = list.some(known => isSameEvent(alert, known));
  const next = tidied([alert, ...list]);
  if (!device || isKnown || !next.includes(alert)) {
    return;
  }
  app.dispatch(alerts.put(serial, next));
  quietly(
    app.platform.notifier.show({
      id: `${serial}/${alert.condition}`,
      serial,
      title: strings.alerts.noticeTitle(device.name, alert.title),
      body: bodyOf(alert, selectSettings(state).temperatureUnit),
    }),
  );
}

export function changeAlerts(
  app: AppContext,
  serial: string,
  applies: (alert: Alert) => boolean,
  update: (alert: Alert) => Partial<Alert>,
) {
  const list = alerts.one(app.getState(), serial);
  if (list?.some(applies)) {
    app.dispatch(
      alerts.put(
        serial,
        list.map(alert =>
          applies(alert) ? {...alert, ...update(alert)} : alert,
        ),
      ),
    );
  }
}

export const openAlertOf = (
  app: AppContext,
  serial: string,
  condition: string,
) =>
  alerts
    .one(app.getState(), serial)
    ?.find(alert => alert.condition === condition && isOpen(alert));

/** Ends a condition's open alert, so that it can be raised again. */
export const clearAlert = (
  app: AppContext,
  serial: string,
  condition: string,
  at = Date.now(),
) =>
  changeAlerts(
    app,
    serial,
    alert => alert.condition === condition && isOpen(alert),
    alert => ({endedAt: Math.max(at, alert.at)}),
  );

export function markAlertsSeen(app: AppContext): void {
  for (const serial of Object.keys(alerts.all(app.getState()))) {
    changeAlerts(
      app,
      serial,
      ({seen}) => !seen,
      () => ({seen: true}),
    );
  }
}

/** Call when the person asks for something to be watched, so the prompt makes sense. */
export const askToNotify = (app: AppContext) =>
  quietly(app.platform.notifier.ask());
