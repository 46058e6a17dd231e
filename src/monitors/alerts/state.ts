import {defineTable} from 'storage/table';
import {type Alert, alertSchema, isOpen, isSameEvent} from './alert';
import {ALERT_MIGRATIONS} from './migrations';

export const KEPT_PER_DEVICE = 200;

/** Newest first. The oldest ended alerts go when there are too many. */
export const trimAlerts = (list: Alert[]) =>
  [...list]
    .sort((a, b) => b.start - a.start)
    .filter((alert, index) => index < KEPT_PER_DEVICE || isOpen(alert));

/** What the person was told of, by serial. Nothing is evaluated from it. */
export const alerts = defineTable({
  name: 'alerts',
  version: 2,
  schema: alertSchema.array(),
  migrations: ALERT_MIGRATIONS,
  // Alerts hold no setting.
  take: (mine: Alert[]) => mine,
  merge: (mine: Alert[], theirs: Alert[]) =>
    trimAlerts([
      ...mine,
      ...theirs.filter(alert => !mine.some(own => isSameEvent(own, alert))),
    ]),
});
