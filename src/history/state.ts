import {
  createAction,
  createReducer,
  type StateFromReducersMapObject,
} from '@reduxjs/toolkit';
import {inOrder, type Calibration} from 'analysis/history/calibration';
import type {CallFailure} from 'protocol/failure';
import {defineTable} from 'storage/table';
import {findZone} from 'tools/zone';
import {z} from 'zod';

export const kindSchema = z.enum(['temperature', 'humidity', 'level', 'other']);

const correctionSchema = z.object({
  /** The column's `id`. */
  column: z.string(),
  kind: kindSchema,
  unit: z.string().nullable(),
  /** A reading's key, or null for a series of its own. Absent leaves it to the app. */
  joins: z.string().nullable().optional(),
});
export type Correction = z.infer<typeof correctionSchema>;

const choicesSchema = z.object({
  /** The device's clock. Null until its first file is read. */
  zone: z
    .string()
    .refine(name => findZone(name) !== undefined)
    .nullable(),
  /** The zone is just the phone's at that time, so a backup that states one knows better. */
  zoneIsAssumed: z.boolean(),
  dateOrder: z.enum(['dmy', 'mdy', 'ymd']).nullable(),
  corrections: z.array(correctionSchema),
  calibrations: z.array(
    z.object({
      key: z.string(),
      from: z.number(),
      offset: z.number(),
      madeAt: z.number(),
    }),
  ),
});
export type Choices = z.infer<typeof choicesSchema>;

export const NO_CHOICES: Choices = {
  zone: null,
  zoneIsAssumed: true,
  dateOrder: null,
  corrections: [],
  calibrations: [],
};

const lastOfEach = <Item>(items: Item[], idOf: (item: Item) => string) => [
  ...new Map(items.map(item => [idOf(item), item])).values(),
];

export const withCorrection = (all: Correction[], ...more: Correction[]) =>
  lastOfEach([...all, ...more], ({column}) => column);

const calibrationId = (one: Calibration & {key: string}) =>
  [one.key, one.from, one.offset, one.madeAt].join('\n');

/** What the person has said about each device's logs and sensors. */
export const historyChoices = defineTable({
  name: 'historyChoices',
  version: 1,
  schema: choicesSchema,
  merge: (mine: Choices, theirs: Choices) => ({
    zone:
      mine.zoneIsAssumed && !theirs.zoneIsAssumed
        ? theirs.zone
        : (mine.zone ?? theirs.zone),
    zoneIsAssumed: mine.zoneIsAssumed && theirs.zoneIsAssumed,
    dateOrder: mine.dateOrder ?? theirs.dateOrder,
    corrections: withCorrection(theirs.corrections, ...mine.corrections),
    calibrations: lastOfEach(
      [...mine.calibrations, ...theirs.calibrations],
      calibrationId,
    ).sort(inOrder),
  }),
});

export const columnSchema = z.object({
  name: z.string(),
  /** The device's own key for the reading, where the file gives one. */
  key: z.string().optional(),
  kind: kindSchema,
  unit: z.string().nullable(),
  first: z.number(),
  last: z.number(),
});
export type Column = z.infer<typeof columnSchema>;

/** Columns of different files are one if their name and stated unit agree. */
export const columnId = ({name, unit}: Pick<Column, 'name' | 'unit'>) =>
  unit === null || name.endsWith(`(${unit})`) ? name : `${name} (${unit})`;

/** One live reading, in the unit that the device gave it. */
export const channelSchema = z.object({
  key: z.string(),
  label: z.string(),
  unit: z.string(),
});
export type Channel = z.infer<typeof channelSchema>;

export const problemSchema = z.object({
  reason: z.enum(['tooLarge', 'notALog', 'dateOrderUnknown', 'ambiguous']),
  message: z.string(),
});

const summarySchema = z.object({
  columns: z.array(columnSchema),
  channels: z.array(
    channelSchema.extend({
      span: z.object({first: z.number(), last: z.number()}).nullable(),
      cadence: z.number(),
    }),
  ),
  /** The first few log files that could not be read. */
  unread: z.array(problemSchema.extend({name: z.string()})),
  lastSyncAt: z.number().nullable(),
  /** The name of a file that the device lists and that is too large to fetch. */
  oversized: z.string().optional(),
});
export type Summary = z.infer<typeof summarySchema>;

export const NO_SUMMARY: Summary = {
  columns: [],
  channels: [],
  unread: [],
  lastSyncAt: null,
};

/** What is on disk for each device, so that lists need no read. It is rebuilt from there. */
export const historySummaries = defineTable({
  name: 'historySummaries',
  version: 1,
  schema: summarySchema,
});

interface HistoryChange {
  serial: string;
  /** A live point came; a file was taken; or anything may differ, series keys too. */
  cause: 'live' | 'source' | 'rebuilt';
  /** The earliest time that may have changed. Minus infinity for `rebuilt`. */
  from: number;
}

/** Follows every change to what `readSeries` gives, calibrations included. */
export const historyChanged = createAction<HistoryChange>('history/changed');

export interface SyncRun {
  /** From 0 to 1 while a sync runs, else null. */
  progress: number | null;
  /** Why the last sync failed. A success clears it, and a cancel sets none. */
  failure: CallFailure | null;
}

export const syncChanged = createAction<{serial: string} & SyncRun>(
  'history/syncChanged',
);

export const syncEnded = createAction<{
  serial: string;
  /** `stopped` by the person, or `gaveWay` to something else that they started. */
  ending: 'done' | 'failed' | 'stopped' | 'gaveWay';
}>('history/syncEnded');

const syncRuns = createReducer(
  {} as Record<string, SyncRun | undefined>,
  builder =>
    builder.addCase(syncChanged, (state, {payload: {serial, ...run}}) => {
      state[serial] = run;
    }),
);

export const reducers = {
  historyChoices: historyChoices.reducer,
  historySummaries: historySummaries.reducer,
  syncRuns,
};
export const tables = [historyChoices, historySummaries];

declare module 'runtime/context' {
  interface RootState extends StateFromReducersMapObject<typeof reducers> {}
}
