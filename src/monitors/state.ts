import type {StateFromReducersMapObject} from '@reduxjs/toolkit';
import {defineTable} from 'storage/table';
import {z} from 'zod';

export const KEPT_PER_DEVICE = 200;
export const MAX_DELAY_MIN = 1440;

const alertSchema = z.object({
  /** Names what is wrong. One condition has at most one open alert. */
  condition: z.string(),
  tone: z.enum(['warning', 'alarm']),
  title: z.string(),
  /** `{0}` stands for the first figure, which is shown in the person's unit. */
  body: z.string(),
  figures: z.array(z.object({value: z.number(), unit: z.string()})),
  at: z.number(),
  endedAt: z.number().nullable(),
  seen: z.boolean(),
});
export type Alert = z.infer<typeof alertSchema>;

export const isOpen = (alert: Alert) => alert.endedAt === null;

/** Newest first. The oldest ended alerts go when there are too many. */
export const tidied = (list: Alert[]) =>
  [...list]
    .sort((a, b) => b.at - a.at)
    .filter((alert, index) => index < KEPT_PER_DEVICE || isOpen(alert));

export const alerts = defineTable({
  name: 'alerts',
  version: 1,
  schema: z.array(alertSchema),
  merge: (mine: Alert[], theirs: Alert[]) =>
    tidied([
      ...mine,
      ...theirs.filter(
        alert =>
          !mine.some(
            own =>
              own.condition === alert.condition &&
              (own.at === alert.at || (isOpen(own) && isOpen(alert))),
          ),
      ),
    ]),
});

const limitSchema = z.object({
  seriesKey: z.string(),
  label: z.string(),
  /** The series' unit, which `low` and `high` are in. */
  unit: z.string(),
  low: z.number().nullable(),
  high: z.number().nullable(),
  delayMin: z.number().min(0).max(MAX_DELAY_MIN),
  /** Readings before this moment raise nothing. */
  setAt: z.number(),
});
export type Limit = z.infer<typeof limitSchema>;

export const limits = defineTable({
  name: 'limits',
  version: 1,
  schema: z.array(limitSchema),
  merge: (mine: Limit[], theirs: Limit[]) => [
    ...mine,
    ...theirs.filter(
      limit => !mine.some(own => own.seriesKey === limit.seriesKey),
    ),
  ],
});

export const selectLimit = (
  state: Parameters<typeof limits.all>[0],
  serial: string,
  seriesKey: string,
) => limits.one(state, serial)?.find(limit => limit.seriesKey === seriesKey);

export const reducers = {alerts: alerts.reducer, limits: limits.reducer};
export const tables = [alerts, limits];

declare module 'runtime/context' {
  interface RootState extends StateFromReducersMapObject<typeof reducers> {}
}
