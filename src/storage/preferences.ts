import type {StateFromReducersMapObject} from '@reduxjs/toolkit';
import {LENGTH_UNITS, VOLUME_UNITS} from 'analysis/display';
import {defineTable, migration, type Rows} from './table';
import {z} from 'zod';

const REFRESH_SECONDS = {min: 2, max: 30};

const schemaV1 = z.object({
  refreshSeconds: z
    .number()
    .int()
    .min(REFRESH_SECONDS.min)
    .max(REFRESH_SECONDS.max),
  theme: z.enum(['system', 'light', 'dark']),
  temperatureUnit: z.enum(['°C', '°F']),
});
const schema = schemaV1.extend({
  volumeUnit: z.enum(VOLUME_UNITS),
  lengthUnit: z.enum(LENGTH_UNITS),
  fileOrder: z.enum(['date', 'name']).default('date'),
});
export type Preferences = z.infer<typeof schema>;

const DEFAULTS: Preferences = {
  refreshSeconds: 5,
  theme: 'system',
  temperatureUnit: '°C',
  volumeUnit: 'L',
  lengthUnit: 'cm',
  fileOrder: 'date',
};
const ONLY_ROW = 'app';

const table = defineTable({
  name: 'settings',
  version: 2,
  schema,
  migrations: [
    migration(
      {table: 'settings', version: 1, schema: schemaV1},
      (old): Preferences => ({...DEFAULTS, ...old}),
    ),
  ],
});

type State = {settings: Rows<Preferences>};

export const selectSettings = (state: State) =>
  table.one(state, ONLY_ROW) ?? DEFAULTS;

export const settingsChanged = (state: State, change: Partial<Preferences>) =>
  table.put(ONLY_ROW, {...selectSettings(state), ...change});

export const reducers = {settings: table.reducer};
export const tables = [table];

declare module 'runtime/context' {
  interface RootState extends StateFromReducersMapObject<typeof reducers> {}
}
