import {
  createSlice,
  type PayloadAction,
  type StateFromReducersMapObject,
} from '@reduxjs/toolkit';
import type {RootState} from 'runtime/context';
import {z} from 'zod';
import {defineTable} from './table';

interface RowName {
  table: string;
  id: string;
}

const slice = createSlice({
  name: 'storageHealth',
  initialState: {unsaved: false, damaged: 0, newer: [] as RowName[]},
  reducers: {
    saveEnded(state, {payload: worked}: PayloadAction<boolean>) {
      state.unsaved = !worked;
    },
    /** Stored data could not be read, and was set aside. */
    damageFound(state) {
      state.damaged++;
    },
    damageAcknowledged(state) {
      state.damaged = 0;
    },
    /** A later release wrote this row, so it is left alone. */
    newerRowFound(state, {payload}: PayloadAction<RowName>) {
      state.newer.push(payload);
    },
  },
});

export const {saveEnded, damageFound, damageAcknowledged, newerRowFound} =
  slice.actions;

/** For each id, the table of every row that was damaged. It stays until the person has dealt with it. */
export const lostRows = defineTable({
  name: 'lostRows',
  version: 1,
  schema: z.array(z.string()),
});

/** The tables in which a source has a row that this release cannot use. */
export const selectUnusableTables = (state: RootState, id: string) => [
  ...(lostRows.one(state, id) ?? []),
  ...state.storageHealth.newer
    .filter(row => row.id === id)
    .map(row => row.table),
];

export const reducers = {
  storageHealth: slice.reducer,
  lostRows: lostRows.reducer,
};
export const tables = [lostRows];

declare module 'runtime/context' {
  interface RootState extends StateFromReducersMapObject<typeof reducers> {}
}
