import {isMisdated} from 'analysis/coldChain';
import {devices} from 'devices/state';
import {selectDeviceZone} from 'history/selectors';
import type {AppContext, RootState} from 'runtime/context';
import {selectSettings} from 'storage/preferences';
import {strings} from 'strings';
import {formatDateTime, formatDuration} from 'tools/format';
import {type Alert, overlaps, sharesSide} from './alert';
import {describeAlert, sideOf} from './kinds';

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
    const {title, body} = describeAlert(newest, selectSettings(state));
    const earlier = others.filter(alert => !overlaps(alert, newest)).length;
    app.platform.notifier
      .show({
        id,
        serial,
        title: words.noticeTitle(
          devices.one(state, serial)?.name ?? serial,
          title,
        ),
        body: [
          body,
          sideOf(newest) && describeTime(state, serial, newest),
          earlier > 0 && words.earlier(earlier),
        ]
          .filter(Boolean)
          .join(' '),
      })
      .catch(app.log.failure('Notifying', serial));
  }
}
