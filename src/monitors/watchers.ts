import {deviceRemoved} from 'devices/state';
import type {Watcher} from 'runtime/context';
import {alerts, limits} from './state';
import {watchBatteries, watchSilence} from './watchDevices';
import {watchLiveLimits, watchLoggedLimits} from './watchLimits';
import {watchOverdueSync} from './watchOverdue';

const forgetRemoved: Watcher = app =>
  app.listen({
    actionCreator: deviceRemoved,
    effect: ({payload: {serial, withRecords}}) => {
      if (withRecords) {
        app.dispatch(alerts.drop(serial));
        app.dispatch(limits.drop(serial));
      }
    },
  });

export const alertsWatchers = [
  forgetRemoved,
  watchBatteries,
  watchSilence,
  watchLiveLimits,
  watchLoggedLimits,
  watchOverdueSync,
];
