import {deviceRemoved, devices} from 'devices/state';
import type {Watcher} from 'runtime/context';
import {strings} from 'strings';
import {DAY} from 'tools/time';
import {selectSummary} from 'history/selectors';
import {syncEnded} from 'history/state';
import {selectIsWatched} from './monitors';
import {quietly} from './alerts';

const OVERDUE_MS = 3 * DAY;
const NOTICE = 'overdueSync';

/** Keeps one reminder, for the watched device that falls overdue next: phones allow only a few. */
export const watchOverdueSync: Watcher = app => {
  const {notifier, appState} = app.platform;
  const plan = () => {
    const state = app.getState();
    const [next] = Object.values(devices.all(state))
      .filter(({id}) => selectIsWatched(state, id))
      .map(({id, name, addedAt}) => ({
        id,
        name,
        at: (selectSummary(state, id).lastSyncAt ?? addedAt) + OVERDUE_MS,
      }))
      .filter(({at}) => at > Date.now())
      .sort((a, b) => a.at - b.at);
    const {title, body} = strings.alerts.overdue;
    quietly(
      next
        ? notifier.schedule(
            {id: NOTICE, serial: next.id, title, body: body(next.name)},
            next.at,
          )
        : notifier.cancel(NOTICE),
    );
  };
  const stops = [
    app.listen({actionCreator: syncEnded, effect: plan}),
    app.listen({actionCreator: deviceRemoved, effect: plan}),
    appState.onChange(plan),
  ];
  return () => stops.forEach(stop => stop());
};
