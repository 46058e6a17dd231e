import {
  createAction,
  createReducer,
  type StateFromReducersMapObject,
} from '@reduxjs/toolkit';
import {NO_SETUP, tankSetupSchema} from 'analysis/tanks/setup';
import type {Filling, Missing} from 'analysis/tanks/types';
import {deviceRemoved} from 'devices';
import deepEqual from 'fast-deep-equal';
import {strings} from 'strings';
import {defineListTable, defineTable, migration} from 'storage/table';
import {z} from 'zod';

const settingsV1 = z.object({
  setup: tankSetupSchema,
  /** When the setup or a level last changed. What was over by then raises nothing. */
  savedAt: z.number().optional(),
  /** In percent of the volume, or in litres. */
  levels: z.object({
    unit: z.enum(['L', '%']),
    low: z.number().nullable(),
    high: z.number().nullable(),
  }),
});

const settingsSchema = settingsV1.extend({
  truckLitres: z.number().optional(),
  /** From an order to its delivery. */
  leadDays: z.number().optional(),
});
export type TankSettings = z.output<typeof settingsSchema>;
export type Levels = TankSettings['levels'];

/** No high level, because a rain tank is often full. */
export const DEFAULT_SETTINGS: TankSettings = {
  setup: NO_SETUP,
  levels: {unit: '%', low: 20, high: null},
};

export const tankSettings = defineTable({
  name: 'tankSettings',
  version: 2,
  schema: settingsSchema,
  migrations: [
    migration(
      {table: 'tankSettings', version: 1, schema: settingsV1},
      (old): TankSettings => old,
    ),
  ],
  /** A restore fills in what this phone was never told. */
  merge: (mine: TankSettings, theirs: TankSettings): TankSettings => ({
    ...theirs,
    ...mine,
    ...(mine.setup.shape === 'none' && {
      setup: {
        ...theirs.setup,
        ...(mine.setup.quietHours && {quietHours: mine.setup.quietHours}),
      },
    }),
  }),
  take(mine: TankSettings, theirs: TankSettings, now: number): TankSettings {
    const taken = {...mine, ...theirs, savedAt: mine.savedAt};
    return deepEqual(taken, {savedAt: undefined, ...mine})
      ? mine
      : {...taken, savedAt: now};
  },
});

const billSchema = z.object({
  /** The refill's times when the bill was entered. A later sync may move them a little. */
  start: z.number(),
  end: z.number(),
  /** Null takes an earlier entry back. */
  litres: z.number().nullable(),
  savedAt: z.number(),
});

/** What was billed for refills. The latest entry for a refill counts. */
export const tankBills = defineListTable({
  name: 'tankBills',
  version: 1,
  itemSchema: billSchema,
  timeOf: ({savedAt}) => savedAt,
});

const figure = <Value>(value: z.ZodType<Value>) =>
  z.union([
    z.object({ok: z.literal(true), value}),
    z.object({
      ok: z.literal(false),
      failure: z.enum(Object.keys(strings.tankFindings.missing) as Missing[]),
    }),
  ]);

const figuresV1 = z.object({
  asOf: z.number().nullable(),
  contents: figure(
    z.object({
      amount: z.number(),
      usable: z.number(),
      litres: z.number().nullable(),
      percent: z.number().nullable(),
      levelCm: z.number().nullable(),
      roomLitres: z.number().nullable(),
    }),
  ),
  perDay: figure(z.number()),
  daysLeft: figure(z.number()),
  unsteady: z.boolean(),
  /** When the tank should be down to its low level. */
  lowAt: z.number().nullable(),
});

const figuresSchema = figuresV1.extend({
  /** Given for a tank that is pumped daily, in place of `daysLeft`. */
  hoursLeft: z.number().nullable(),
  /** The last moment at which an order comes before the tank is low. */
  orderBy: z.number().nullable(),
  /** When there should be room for a truck's load. */
  fitsAt: z.number().nullable(),
  /** A poll within half of this from `contents` is shown with no analysis. */
  leastChange: z.number(),
});
export type TankFigures = z.infer<typeof figuresSchema>;

/** Each tank's level and estimates as of its last reading, so that lists need no history. */
export const tankFigures = defineTable({
  name: 'tankFigures',
  version: 2,
  derived: true,
  schema: figuresSchema,
  migrations: [
    migration(
      {table: 'tankFigures', version: 1, schema: figuresV1},
      (old): TankFigures => ({
        ...old,
        hoursLeft: null,
        orderBy: null,
        fitsAt: null,
        leastChange: 0,
      }),
    ),
  ],
});

/** A filling that polls show. Its times are on the phone's clock. */
export interface LiveFilling extends Filling {
  /** When to warn that the tank is nearly full. */
  warnAt: number | null;
}

export const fillingChanged = createAction<{
  serial: string;
  filling: LiveFilling | undefined;
}>('tanks/fillingChanged');

const tankFillings = createReducer(
  {} as Record<string, LiveFilling | undefined>,
  builder =>
    builder
      .addCase(fillingChanged, (state, {payload}) => {
        state[payload.serial] = payload.filling;
      })
      .addCase(deviceRemoved, (state, {payload}) => {
        delete state[payload.serial];
      }),
);

export const reducers = {
  tankSettings: tankSettings.reducer,
  tankBills: tankBills.reducer,
  tankFigures: tankFigures.reducer,
  tankFillings,
};
export const tables = [tankSettings, tankBills, tankFigures];

declare module 'runtime/context' {
  interface RootState extends StateFromReducersMapObject<typeof reducers> {}
}
