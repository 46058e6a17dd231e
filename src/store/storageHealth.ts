import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'storageHealth',
  initialState: {unsaved: false, damaged: 0},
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
  },
});

export const storageHealth = slice.reducer;
export const {saveEnded, damageFound, damageAcknowledged} = slice.actions;
