import {
  createSlice,
  type PayloadAction,
  type StateFromReducersMapObject,
} from '@reduxjs/toolkit';
import {defineListTable, defineTable} from 'storage/table';
import {z} from 'zod';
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

/** When each device was last in a backup that this phone made and shared. Another phone's says nothing of this one's records. */
export const lastBackups = defineTable({
  name: 'lastBackups',
  version: 1,
  schema: z.number(),
});

/** One row, from the start of a restore to its end, so that the next start knows of one that was killed. */
export const restoreUnderWay = defineTable({
  name: 'restoreUnderWay',
  version: 1,
  schema: z.literal(true),
});

/** Who deleted a device's cold chain records, and when. */
export const deletions = defineListTable({
  name: 'deletions',
  version: 1,
  lasting: true,
  itemSchema: z.object({
    at: z.number(),
    name: z.string(),
    initials: z.string(),
  }),
  timeOf: ({at}) => at,
});

export const reducers = {
  deletions: deletions.reducer,
  restore: slice.reducer,
  lastBackups: lastBackups.reducer,
  restoreUnderWay: restoreUnderWay.reducer,
};
export const tables = [deletions, lastBackups, restoreUnderWay];

declare module 'runtime/context' {
  interface RootState extends StateFromReducersMapObject<typeof reducers> {}
}
