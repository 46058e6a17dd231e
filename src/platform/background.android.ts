import notifee from '@notifee/react-native';
import {AppRegistry, NativeModules} from 'react-native';
import {SECOND} from 'tools/time';
import type {BackgroundService} from './contracts';
import {createEarlyEvents} from './earlyEvents';

/**
 * The native half of react-native-background-actions. Its JavaScript names the task
 * anew at each start, so a service that Android restarts after a kill would find none.
 */
const service = NativeModules.RNBackgroundActions;

const TASK = 'watch';
/** A service that Android refuses stops itself and tells nobody. */
const START_PATIENCE_MS = 10 * SECOND;

const starts = createEarlyEvents<[]>();
let endTask = () => {};
let endWaiting = () => {};

// The task only has to last: while it does, Android keeps the app's timers running.
AppRegistry.registerHeadlessTask(
  TASK,
  () => () =>
    new Promise<void>(resolve => {
      // A task outlives its service.
      endTask();
      endTask = resolve;
      endWaiting();
      starts.tell();
    }),
);

const optionsFor = (status: {title: string; body: string}) => ({
  taskName: TASK,
  taskTitle: status.title,
  taskDesc: status.body,
  taskIcon: {name: 'ic_notification', type: 'drawable'},
  // Unlike dataSync, this type has no daily limit.
  foregroundServiceType: ['connectedDevice'],
});

export const background: BackgroundService | null = {
  // It waits for the task, because stopping a service that is still starting crashes the app.
  start(status) {
    let timer: ReturnType<typeof setTimeout>;
    return new Promise<void>((resolve, reject) => {
      endWaiting = resolve;
      timer = setTimeout(
        () => reject(new Error('Android did not start the service.')),
        START_PATIENCE_MS,
      );
      service.start(optionsFor(status)).catch(reject);
    }).finally(() => clearTimeout(timer));
  },
  onStart: starts.listen,
  update: status => service.updateNotification(optionsFor(status)),
  stop() {
    // This alone ends a service that Android restarted.
    endTask();
    return service.stop();
  },
  isRestricted: () => notifee.isBatteryOptimizationEnabled(),
};
