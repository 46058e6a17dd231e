import {
  createAction,
  createReducer,
  type StateFromReducersMapObject,
} from '@reduxjs/toolkit';
import {NO_SETUP, tankSetupSchema} from 'analysis/tanks/setup';
import type {Missing} from 'analysis/tanks/types';
import {deviceRemoved} from 'devices/state';
import {strings} from 'strings';
import {defineTable} from 'storage/table';
import {z} from 'zod';

const amountUnit = z.enum(['L', '%']);

const settingsSchema = z.object({
  setup: tankSetupSchema,
  /** A spell beyond a level that was over by then raises nothing. */
  savedAt: z.number().optional(),
  /** In percent of the volume, or in litres where the capacity is unknown. */
  levels: z.object({
    unit: amountUnit,
    low: z.number().nullable(),
    high: z.number().nullable(),
  }),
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
  version: 1,
  schema: settingsSchema,
  merge: (mine: TankSettings, theirs: TankSettings) =>
    mine.setup.shape === 'none' && theirs.setup.shape !== 'none'
      ? theirs
      : mine,
});

const figure = <Value>(value: z.ZodType<Value>) =>
  z.union([
    z.object({ok: z.literal(true), value}),
    z.object({
      ok: z.literal(false),
      failure: z.enum(Object.keys(strings.tankFindings.missing) as Missing[]),
    }),
  ]);

const figuresSchema = z.object({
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
export type TankFigures = z.infer<typeof figuresSchema>;

/** The last analysis of each tank, so that lists need no history. */
export const tankFigures = defineTable({
  name: 'tankFigures',
  version: 1,
  derived: true,
  schema: figuresSchema,
});

/** The middle one of a tank's latest polls. */
interface LiveLevel {
  value: number;
  unit: string;
  /** Too few different readings to outvote a spike. */
  lone: boolean;
}

export const liveLevelChanged = createAction<{
  serial: string;
  level: LiveLevel | undefined;
}>('tanks/liveLevelChanged');

const liveLevels = createReducer(
  {} as Record<string, LiveLevel | undefined>,
  builder =>
    builder
      .addCase(liveLevelChanged, (state, {payload}) => {
        state[payload.serial] = payload.level;
      })
      .addCase(deviceRemoved, (state, {payload}) => {
        delete state[payload.serial];
      }),
);

export const reducers = {
  tankSettings: tankSettings.reducer,
  tankFigures: tankFigures.reducer,
  liveLevels,
};
export const tables = [tankSettings, tankFigures];

declare module 'runtime/context' {
  interface RootState extends StateFromReducersMapObject<typeof reducers> {}
}
