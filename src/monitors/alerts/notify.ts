import {createAction} from '@reduxjs/toolkit';
import type {Tone} from 'types';
import {isMisdated} from 'analysis/coldChain';
import {devices} from 'devices';
import {selectDeviceZone} from 'history';
import type {AppContext, RootState} from 'runtime/context';
import {selectSettings} from 'storage/preferences';
import {strings} from 'strings';
import {formatDateTime, formatDuration} from 'tools/format';
import {type Alert, overlaps, sharesSide} from './alert';
import {type AlertKind, describeAlert, sideOf} from './kinds';

const words = strings.alerts;

/** Call when the person asks for something to be monitored, so that the prompt makes sense. */
export function askToNotify(app: AppContext): Promise<void> {
  return app.platform.notifier
    .ask()
    .then(
      () => app.services.reminders.plan({afresh: true}),
      app.log.failure('Asking to notify'),
    );
}

/** When a reading was out, which matters for an alert that a sync finds long after. */
function describeTime(state: RootState, serial: string, {start, end}: Alert) {
  const from = formatDateTime(start, selectDeviceZone(state, serial));
  if (isMisdated(start, Date.now())) {
    return words.undated;
  }
  return end === null
    ? words.since(from)
    : words.lasted(from, formatDuration(end - start));
}

export const alertNotified = createAction<{
  serial: string;
  kind: AlertKind;
  tone: Tone;
  title: string;
}>('alerts/notified');

/** A notification about a device. A later one with the same id replaces it. */
export function show(
  app: AppContext,
  serial: string,
  id: string,
  {title, body}: {title: string; body: string},
): void {
  const name = devices.one(app.getState(), serial)?.name ?? serial;
  app.platform.notifier
    .show({id, serial, title: words.noticeTitle(name, title), body})
    .catch(app.log.failure('Notifying', serial));
}

/** One notification for each side of each reading, however many episodes and rules it stands for. `news` is newest first. */
export function notify(
  app: AppContext,
  serial: string,
  news: Alert[],
  all: Alert[],
): void {
  const state = app.getState();
  const groups = new Map<string, Alert[]>();
  for (const alert of news) {
    // A limit beside a profile is the earlier warning, and says nothing new once there is an alarm.
    const isOutdone =
      alert.kind === 'limit' &&
      all.some(
        other =>
          other.kind === 'excursion' &&
          overlaps(alert, other) &&
          sharesSide(alert, other),
      );
    const id = [serial, alert.kind, alert.reading, sideOf(alert)]
      .filter(Boolean)
      .join('/');
    if (!isOutdone) {
      groups.set(id, [...(groups.get(id) ?? []), alert]);
    }
  }
  for (const [id, [newest, ...others]] of groups) {
    const {tone, title, body} = describeAlert(newest, selectSettings(state));
    const earlier = others.filter(alert => !overlaps(alert, newest)).length;
    const parts = [
      body,
      sideOf(newest) && describeTime(state, serial, newest),
      earlier > 0 && words.earlier(earlier),
    ];
    show(app, serial, id, {title, body: parts.filter(Boolean).join(' ')});
    app.dispatch(alertNotified({serial, kind: newest.kind, tone, title}));
  }
}
