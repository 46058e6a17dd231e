import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {strings} from 'strings';
import {SECOND} from 'tools/time';
import PQueue from 'p-queue';
import type {Notice, Notifier, Tap} from './contracts';
import {createEarlyEvents} from './earlyEvents';
import {reportFailure} from './failures';

/** The library refuses a time that has passed by when it looks. */
const LEAST_NOTICE_MS = 2 * SECOND;

const CHANNEL = 'alerts';

const taps = createEarlyEvents<[Tap]>();
const actions = createEarlyEvents<[id: string]>();

function reportTap(notification?: Notification): void {
  const {serial, screen} = notification?.data ?? {};
  if (typeof serial === 'string') {
    taps.tell({serial, ...(typeof screen === 'string' && {screen})});
  }
}

async function onEvent({type, detail}: Event): Promise<void> {
  if (type === EventType.PRESS) {
    reportTap(detail.notification);
  } else if (type === EventType.ACTION_PRESS) {
    actions.tell(detail.notification?.id ?? '');
  }
}

// A tap can come before any screen is up, so these listen from the start.
notifee.onForegroundEvent(onEvent);
notifee.onBackgroundEvent(onEvent);
// iOS sends the tap that started the app as an event.
if (Platform.OS === 'android') {
  notifee
    .getInitialNotification()
    .then(
      initial => reportTap(initial?.notification),
      reportFailure('Reading the tapped notification'),
    );
}

/** Android lets a person turn off the channel alone. */
const allows = async ({authorizationStatus}: NotificationSettings) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
  !(await notifee.isChannelBlocked(CHANNEL));

async function compose(notice: Notice): Promise<Notification> {
  const {id, title, body, serial, screen, action} = notice;
  // Android reads a notification's text as HTML.
  const asText = (text: string) =>
    Platform.OS === 'android'
      ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
      : text;
  const channelId = await notifee.createChannel({
    id: CHANNEL,
    name: strings.phone.alertChannel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: asText(title),
    body: asText(body),
    data: {serial, ...(screen && {screen})},
    android: {
      channelId,
      smallIcon: 'ic_notification',
      showTimestamp: true,
      pressAction: {id: 'default'},
      ...(action && {
        actions: [{title: asText(action), pressAction: {id: 'action'}}],
      }),
    },
    ios: {sound: 'default'},
  };
}

/** Each call takes several steps, and a cancel must not overtake the notice that it cancels. */
const queue = new PQueue({concurrency: 1});

export const notifier: Notifier = {
  isAllowed: async () => allows(await notifee.getNotificationSettings()),
  ask: async () => allows(await notifee.requestPermission()),
  show: notice =>
    queue.add(async () => {
      if (await notifier.isAllowed()) {
        await notifee.cancelTriggerNotification(notice.id);
        await notifee.displayNotification(await compose(notice));
      }
    }),
  schedule: (notice, at) =>
    queue.add(async () => {
      if (!(await notifier.isAllowed())) {
        return;
      }
      const notification = await compose(notice);
      await notifee.createTriggerNotification(notification, {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(at, Date.now() + LEAST_NOTICE_MS),
        // This kind fires while the phone dozes, and needs no exact-alarm permission.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      });
    }),
  scheduledIds: () => notifee.getTriggerNotificationIds(),
  cancel: id => queue.add(() => notifee.cancelNotification(id)),
  onAction: actions.listen,
  onTap: taps.listen,
};
