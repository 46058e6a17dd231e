import type {StateFromReducersMapObject} from '@reduxjs/toolkit';
import {defineTable, type Rows} from './table';
import {z} from 'zod';

const REFRESH_SECONDS = {min: 2, max: 30};

const schema = z.object({
  refreshSeconds: z
    .number()
    .int()
    .min(REFRESH_SECONDS.min)
    .max(REFRESH_SECONDS.max),
  theme: z.enum(['system', 'light', 'dark']),
  temperatureUnit: z.enum(['°C', '°F']),
});
export type Preferences = z.infer<typeof schema>;

const DEFAULTS: Preferences = {
  refreshSeconds: 5,
  theme: 'system',
  temperatureUnit: '°C',
};
const ONLY_ROW = 'app';

const table = defineTable({name: 'settings', version: 1, schema});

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
