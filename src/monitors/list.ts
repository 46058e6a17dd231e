import {createSelector} from '@reduxjs/toolkit';
import {devices} from 'devices/state';
import {alerts, isOpen} from './state';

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
      .sort((a, b) => Number(isOpen(b)) - Number(isOpen(a)) || b.at - a.at),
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
