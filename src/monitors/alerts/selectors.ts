import {createSelector} from 'runtime/selector';
import {devices} from 'devices';
import type {RootState} from 'runtime/context';
import {type Alert, isOpen} from './alert';
import type {AlertKind} from './kinds';
import {alerts} from './state';

/** The alerts of all saved devices: ongoing ones first, then the newest. */
export const selectAlertList = createSelector(
  [alerts.all, devices.all],
  (lists, saved) =>
    Object.values(saved)
      .flatMap(({id, name}) =>
        (lists[id] ?? []).map(alert => ({
          ...alert,
          serial: id,
          deviceName: name,
        })),
      )
      .sort(
        (a, b) => Number(isOpen(b)) - Number(isOpen(a)) || b.start - a.start,
      ),
);

export const selectUnseenCount = createSelector(
  [alerts.all, devices.all],
  (lists, saved) =>
    Object.keys(saved).reduce(
      (count, serial) =>
        count + (lists[serial]?.filter(({seen}) => !seen).length ?? 0),
      0,
    ),
);

const NONE: Alert[] = [];

export const selectOpenAlerts = (
  state: RootState,
  serial: string,
  kinds: readonly AlertKind[],
) =>
  (alerts.one(state, serial) ?? NONE).filter(
    alert => isOpen(alert) && kinds.includes(alert.kind),
  );

/** The kinds that have no panel of their own on Device Detail. */
export const PLAIN_KINDS: AlertKind[] = ['limit', 'battery', 'mains', 'silent'];
