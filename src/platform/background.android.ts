import notifee from '@notifee/react-native';
import service from 'react-native-background-actions';
import type {BackgroundService} from './contracts';

/** The library's task only has to last: while it does, Android keeps the app's timers running and holds a wake lock. */
const untilStopped = () => new Promise<void>(() => {});

export const background: BackgroundService | null = {
  start: ({title, body}) =>
    service.start(untilStopped, {
      taskName: 'watch',
      taskTitle: title,
      taskDesc: body,
      taskIcon: {name: 'ic_notification', type: 'drawable'},
      // Unlike dataSync, this type has no daily limit.
      foregroundServiceType: ['connectedDevice'],
    }),
  update: ({title, body}) =>
    service.updateNotification({taskTitle: title, taskDesc: body}),
  stop: () => service.stop(),
  isRestricted: () => notifee.isBatteryOptimizationEnabled(),
};
