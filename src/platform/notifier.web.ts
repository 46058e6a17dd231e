import {MINUTE} from 'tools/time';
import type {Notice, Notifier, Tap} from './contracts';

const tapListeners = new Set<(tap: Tap) => void>();
const showing = new Map<string, Notification>();
const timers = new Map<string, ReturnType<typeof setTimeout>>();

const isSupported = 'Notification' in window;
const isAllowed = () => isSupported && Notification.permission === 'granted';

function show({id, title, body, serial, screen}: Notice): void {
  if (!isAllowed()) {
    return;
  }
  const notification = new Notification(title, {body, tag: id});
  notification.onclick = () => {
    window.focus();
    notification.close();
    tapListeners.forEach(listener => listener({serial, screen}));
  };
  showing.set(id, notification);
}

/** Looks at the clock every minute, as a long timer stands still while the computer sleeps. */
function showAt(notice: Notice, at: number): void {
  clearTimeout(timers.get(notice.id));
  const wake = () => {
    if (Date.now() < at) {
      return showAt(notice, at);
    }
    show(notice);
    timers.delete(notice.id);
  };
  timers.set(notice.id, setTimeout(wake, Math.min(at - Date.now(), MINUTE)));
}

/** A page can notify only while it is open. */
export const notifier: Notifier = {
  isAllowed: async () => isAllowed(),
  ask: async () =>
    isSupported && (await Notification.requestPermission()) === 'granted',
  show: async notice => show(notice),
  schedule: async (notice, at) => showAt(notice, at),
  scheduledIds: async () => [...timers.keys()],
  async cancel(id) {
    clearTimeout(timers.get(id));
    timers.delete(id);
    showing.get(id)?.close();
    showing.delete(id);
  },
  onAction: () => () => {},
  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
