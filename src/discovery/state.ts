import {
  createAction,
  createReducer,
  type StateFromReducersMapObject,
} from '@reduxjs/toolkit';

export const wifiChanged = createAction<boolean>('discovery/wifiChanged');

/** Whether the phone is on Wi-Fi; null until that is known. */
const onWifi = createReducer(null as boolean | null, builder =>
  builder.addCase(wifiChanged, (_, {payload}) => payload),
);

export const reducers = {onWifi};
export const tables = [];

declare module 'runtime/context' {
  interface RootState extends StateFromReducersMapObject<typeof reducers> {}
}
