/** The native side of notifee. The library's own validation runs above it. */
import {emit, isAndroid, system} from './system';

const [PRESS, ACTION_PRESS] = [1, 2];
const [ALL, DISPLAYED] = [0, 1];

const defaults = () => ({
  shown: new Map<string, any>(),
  scheduled: new Map<string, {notification: any; trigger: any}>(),
  channels: new Set<string>(),
  /** Android lets a person turn off one channel, and still calls the app authorized. */
  blocked: new Set<string>(),
  /** The notification whose tap started the app. */
  initial: null as any,
});

export const tray = {
  ...defaults(),
  reset: () => {
    Object.assign(tray, defaults());
  },
  pressAction(id: string) {
    const notification = tray.shown.get(id);
    const [{pressAction}] = notification.android.actions;
    emit('app.notifee.notification-event', {
      type: ACTION_PRESS,
      detail: {notification, pressAction},
    });
  },
  tap(id: string) {
    const notification = tray.shown.get(id);
    // On Android a notification opens the app only if it has a press action.
    if (!isAndroid || notification.android.pressAction) {
      emit('app.notifee.notification-event', {
        type: PRESS,
        detail: {notification},
      });
    }
  },
};

const settings = async () => ({
  authorizationStatus: system.granted.has('notifications')
    ? 1
    : Number(isAndroid || system.prompts.includes('notifications')) - 1,
  android: {},
  ios: {},
});

async function cancel(id: string, kind: number) {
  if (kind === ALL || kind === DISPLAYED) {
    tray.shown.delete(id);
  }
  if (kind !== DISPLAYED) {
    tray.scheduled.delete(id);
  }
}

export const NotifeeApiModule = {
  ANDROID_API_LEVEL: 36,
  addListener() {},
  removeListeners() {},
  getNotificationSettings: settings,
  requestPermission() {
    system.ask('notifications');
    return settings();
  },
  isChannelBlocked: async id => tray.blocked.has(id),
  isBatteryOptimizationEnabled: async () => true,
  getInitialNotification: async () =>
    tray.initial && {notification: tray.initial},
  createChannel: async ({id}) => {
    tray.channels.add(id);
  },
  async displayNotification(notification) {
    if (!isAndroid || tray.channels.has(notification.android.channelId)) {
      tray.shown.set(notification.id, notification);
    }
  },
  createTriggerNotification: async (notification, trigger) => {
    tray.scheduled.set(notification.id, {notification, trigger});
  },
  cancelAllNotificationsWithIds: ([id], kind) => cancel(id, kind),
  cancelNotification: id => cancel(id, ALL),
  getTriggerNotificationIds: async () => [...tray.scheduled.keys()],
  cancelTriggerNotification: id => cancel(id, 2),
};
