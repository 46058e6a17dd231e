import {
  createAction,
  createReducer,
  type StateFromReducersMapObject,
} from '@reduxjs/toolkit';
import {defineTable} from 'storage/table';
import {z} from 'zod';

export const wifiChanged = createAction<boolean>('discovery/wifiChanged');

/** Whether the phone is on Wi-Fi; null until that is known. */
const onWifi = createReducer(null as boolean | null, builder =>
  builder.addCase(wifiChanged, (_, {payload}) => payload),
);

/** The address that each saved device had before its present one. Another device may be there now. */
export const previousAddresses = defineTable({
  name: 'previousAddresses',
  version: 1,
  derived: true,
  schema: z.object({host: z.string(), port: z.number()}),
});

export const reducers = {onWifi, previousAddresses: previousAddresses.reducer};
export const tables = [previousAddresses];

declare module 'runtime/context' {
  interface RootState extends StateFromReducersMapObject<typeof reducers> {}
}
