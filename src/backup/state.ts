import {
  createSlice,
  type PayloadAction,
  type StateFromReducersMapObject,
} from '@reduxjs/toolkit';
import type {RestoreResult} from './restoreBackup';

/** The restore that is running, from 0 to 1, or the last one until its result has been seen. */
interface Restore {
  progress?: number;
  result?: RestoreResult;
}

const slice = createSlice({
  name: 'restore',
  initialState: {} as Restore,
  reducers: {restoreChanged: (_, {payload}: PayloadAction<Restore>) => payload},
});

export const {restoreChanged} = slice.actions;
export const reducers = {restore: slice.reducer};

declare module 'runtime/context' {
  interface RootState extends StateFromReducersMapObject<typeof reducers> {}
}
