import {
  createAction,
  createReducer,
  type StateFromReducersMapObject,
} from '@reduxjs/toolkit';
import {GALLONS} from 'analysis/units';
import type {CallFailure} from 'protocol/failure';
import {defineListTable, defineTable, migration} from 'storage/table';
import {findZone} from 'tools/zone';
import type {Address} from 'types';
import {z} from 'zod';
import {replacements} from './replacements';

const FILE_PREFIX = 'file:';

/** The id of the source that one file in My Files makes, or several together. */
export const fileSourceId = (...fileIds: string[]) =>
  FILE_PREFIX + fileIds.sort().join('+');

export const isFileSource = (source: string) => source.startsWith(FILE_PREFIX);

export const fileIdsOf = (source: string) =>
  source.slice(FILE_PREFIX.length).split('+');

/** Whether a source holds every file of another. */
export const sharesFile = (whole: string, part: string) =>
  isFileSource(whole) &&
  isFileSource(part) &&
  fileIdsOf(part).every(id => fileIdsOf(whole).includes(id));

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
  /** The app worked the zone out, so a backup in which a person chose one knows better. */
  zoneIsAssumed: z.boolean(),
  /** No zone that the app tried fits the device's clock, so the person is asked. */
  zoneIsUnknown: z.boolean().default(false),
  dateOrder: z.enum(['dmy', 'mdy', 'ymd']).nullable(),
  corrections: z.array(correctionSchema),
  /** What the device means by a plain `gal`. */
  gallon: z.enum(GALLONS).optional(),
  /** The names of unreadable files that are no log. */
  ignored: z.array(z.string()).default([]),
  /** The part of a file that is judged, by the logger's clock (`toWall`), so that it follows a corrected zone. */
  trip: z.object({start: z.number(), end: z.number()}).optional(),
  /** Its files open as this one log. */
  isJoined: z.boolean().optional(),
  /** The person has been shown what was read in its files. */
  wasShown: z.boolean().optional(),
});
export type Choices = z.infer<typeof choicesSchema>;

export const NO_CHOICES: Choices = {
  zone: null,
  zoneIsAssumed: true,
  zoneIsUnknown: false,
  dateOrder: null,
  corrections: [],
  ignored: [],
};

export const withCorrection = (all: Correction[], ...more: Correction[]) => [
  ...new Map([...all, ...more].map(one => [one.column, one])).values(),
];

const calibrationSchema = z.object({
  key: z.string(),
  from: z.number(),
  offset: z.number(),
  madeAt: z.number(),
  /** The first release asked for none. */
  initials: z.string().default(''),
});
export type SavedCalibration = z.infer<typeof calibrationSchema>;

const CHOICES_1 = {
  table: 'historyChoices',
  version: 1,
  schema: choicesSchema.extend({calibrations: z.array(calibrationSchema)}),
};

/** What the person has said about each source's logs. */
export const historyChoices = defineTable({
  name: 'historyChoices',
  version: 2,
  schema: choicesSchema,
  migrations: [migration(CHOICES_1, (row): Choices => row)],
  merge(mine: Choices, theirs: Choices) {
    // UTC is assumed only once the phone's own zone has failed to fit, so it rests on more evidence.
    const theirsIsSurer =
      !theirs.zoneIsAssumed || (theirs.zone === 'UTC' && !theirs.zoneIsUnknown);
    const {zone, zoneIsAssumed, zoneIsUnknown} =
      mine.zone === null || (mine.zoneIsAssumed && theirsIsSurer)
        ? theirs
        : mine;
    return {
      ...(theirs.gallon && {gallon: theirs.gallon}),
      ...mine,
      zone,
      zoneIsAssumed,
      zoneIsUnknown,
      dateOrder: mine.dateOrder ?? theirs.dateOrder,
      corrections: withCorrection(theirs.corrections, ...mine.corrections),
      ignored: [...new Set([...mine.ignored, ...theirs.ignored])],
    };
  },
});

export const isSameCalibration = (
  a: Pick<SavedCalibration, 'key' | 'madeAt'>,
  b: typeof a,
) => a.key === b.key && a.madeAt === b.madeAt;

/** A backup adds to a calibrated reading only the earlier offsets that this phone has lost. */
function mergeCalibrations(
  mine: SavedCalibration[],
  theirs: SavedCalibration[],
) {
  const added = theirs.filter(one => {
    const own = mine.filter(({key}) => key === one.key);
    return (
      own.length === 0 ||
      (!own.some(kept => isSameCalibration(kept, one)) &&
        one.madeAt < own[own.length - 1].madeAt &&
        own.every(kept => theirs.some(other => isSameCalibration(kept, other))))
    );
  });
  return [...mine, ...added].sort((a, b) => a.madeAt - b.madeAt);
}

/** Every offset that was saved, withdrawn or not. */
export const calibrations = defineListTable({
  name: 'calibrations',
  version: 1,
  itemSchema: calibrationSchema,
  timeOf: ({madeAt}) => madeAt,
  migrations: [migration(CHOICES_1, row => row.calibrations)],
  merge: mergeCalibrations,
});

/** Each names its calibration by `key` and `madeAt`. */
export const calibrationWithdrawals = defineListTable({
  name: 'calibrationWithdrawals',
  version: 1,
  itemSchema: z.object({
    key: z.string(),
    madeAt: z.number(),
    at: z.number(),
    reason: z.string(),
    initials: z.string(),
  }),
  timeOf: ({at}) => at,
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

export const channelId = ({key, unit}: Channel) => `${key}\n${unit}`;

export const problemSchema = z.object({
  reason: z.enum([
    'tooLarge',
    'notALog',
    'dateOrderUnknown',
    'ambiguous',
    'garbled',
  ]),
  message: z.string(),
  /** With `dateOrderUnknown`, the orders that fit the file. */
  orders: z.array(z.enum(['dmy', 'mdy', 'ymd'])).optional(),
});

const summarySchema = z.object({
  columns: z.array(columnSchema),
  channels: z.array(
    channelSchema.extend({
      span: z.object({first: z.number(), last: z.number()}).nullable(),
      cadence: z.number(),
      /** The raw reading at the span's end. */
      value: z.number().nullable().default(null),
    }),
  ),
  /** The first few log files that could not be read. */
  unread: z.array(problemSchema.extend({name: z.string()})),
  lastSyncAt: z.number().nullable(),
  /** The name of a file that the device lists and that is too large to fetch. */
  oversized: z.string().optional(),
  /** The length of its newest log, which is what a sync costs. */
  newestBytes: z.number().default(0),
  /** How far the device's clock is ahead of the phone's, in milliseconds. */
  drift: z.number().default(0),
});
export type Summary = z.infer<typeof summarySchema>;

export const NO_SUMMARY: Summary = {
  columns: [],
  channels: [],
  unread: [],
  lastSyncAt: null,
  newestBytes: 0,
  drift: 0,
};

/** What is on disk for each source, so that lists need no read. It is rebuilt from there. */
export const historySummaries = defineTable({
  name: 'historySummaries',
  version: 2,
  derived: true,
  schema: summarySchema,
  migrations: [
    migration(
      {table: 'historySummaries', version: 1, schema: summarySchema},
      row => row,
    ),
  ],
});

interface HistoryChange {
  serial: string;
  /** A file was taken; or anything may differ, series keys too. */
  cause: 'source' | 'rebuilt';
  /** The earliest time that may have changed. Minus infinity for `rebuilt`. */
  from: number;
  /** It is an earlier logger's readings that changed. */
  isInherited?: boolean;
}

/** Follows every change to what `readSeries` gives, calibrations included. A poll's points come through `history.onLivePoint`. */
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
  /** Where the device was thought to be when it began. */
  address?: Address;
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
  calibrations: calibrations.reducer,
  calibrationWithdrawals: calibrationWithdrawals.reducer,
  replacements: replacements.reducer,
  syncRuns,
};
export const tables = [
  historyChoices,
  historySummaries,
  calibrations,
  calibrationWithdrawals,
  replacements,
];

declare module 'runtime/context' {
  interface RootState extends StateFromReducersMapObject<typeof reducers> {}
}
