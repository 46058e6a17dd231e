import {
  createSlice,
  type PayloadAction,
  type StateFromReducersMapObject,
} from '@reduxjs/toolkit';
import type {Episode} from 'analysis/episodes';
import {deviceRemoved} from 'devices';
import type {RootState} from 'runtime/context';
import {alerts} from './alerts/state';
import {limits} from './limits/state';

/** An episode that the latest reading is part of. */
export type Ongoing = Pick<Episode, 'start' | 'rule' | 'alarmAt'>;

interface SourceState {
  /** `due`: something has changed since. `failed`: the record could not be read. */
  status: 'due' | 'done' | 'failed';
  /** For each monitor that has a rule in force. */
  monitors: {id: string; reading: string; ongoing: Ongoing[]}[];
  /** Counts the evaluations, so that a screen can follow them. */
  revision: number;
}

const NOT_EVALUATED: SourceState = {status: 'due', monitors: [], revision: 0};

/** How each source's evaluation stands. It is not stored, so nothing is green after a start until it has been looked at. */
const slice = createSlice({
  name: 'evaluations',
  initialState: {} as Record<string, SourceState | undefined>,
  reducers: {
    evaluationDue(state, {payload: serial}: PayloadAction<string>) {
      state[serial] = {...(state[serial] ?? NOT_EVALUATED), status: 'due'};
    },
    evaluationEnded(
      state,
      {
        payload: {serial, ...result},
      }: PayloadAction<{serial: string} & Omit<SourceState, 'revision'>>,
    ) {
      state[serial] = {...result, revision: (state[serial]?.revision ?? 0) + 1};
    },
  },
  extraReducers: builder =>
    builder.addCase(deviceRemoved, (state, {payload}) => {
      delete state[payload.serial];
    }),
});

export const {evaluationDue, evaluationEnded} = slice.actions;

export const selectEvaluationState = (state: RootState, serial: string) =>
  state.evaluations[serial] ?? NOT_EVALUATED;

export const reducers = {
  evaluations: slice.reducer,
  alerts: alerts.reducer,
  alertLimits: limits.reducer,
};
export const tables = [alerts, limits];

declare module 'runtime/context' {
  interface RootState extends StateFromReducersMapObject<typeof reducers> {}
}
