import {
  createAction,
  createReducer,
  type StateFromReducersMapObject,
} from '@reduxjs/toolkit';
import type {AppContext, RootState} from 'runtime/context';
import {defineTable} from 'storage/table';
import {z} from 'zod';

const schema = z.object({
  /** The person has asked for the background service. */
  enabled: z.boolean(),
  /** It is offered only once. */
  offered: z.boolean(),
  /** What sounds until a person silences it, newest last. It is stored, so a kill silences nothing. */
  sounding: z.object({serial: z.string(), text: z.string()}).array(),
});

type Watch = z.infer<typeof schema>;

const ONLY_ROW = 'app';
const DEFAULTS: Watch = {enabled: false, offered: false, sounding: []};

const table = defineTable({name: 'watch', version: 1, schema});

export const selectWatch = (state: RootState) =>
  table.one(state, ONLY_ROW) ?? DEFAULTS;

export function changeWatch(app: AppContext, change: Partial<Watch>): void {
  app.dispatch(
    table.put(ONLY_ROW, {...selectWatch(app.getState()), ...change}),
  );
}

/** The ways in which watch is being kept now. */
const NOT_RUNNING = {inBackground: false, onScreen: false};

export const runningChanged = createAction<Partial<typeof NOT_RUNNING>>(
  'watch/runningChanged',
);

const watchRunning = createReducer(NOT_RUNNING, builder =>
  builder.addCase(runningChanged, (state, {payload}) => ({
    ...state,
    ...payload,
  })),
);

export const selectIsWatching = ({watchRunning: running}: RootState) =>
  running.inBackground || running.onScreen;

export const reducers = {watch: table.reducer, watchRunning};
export const tables = [table];

declare module 'runtime/context' {
  interface RootState extends StateFromReducersMapObject<typeof reducers> {}
}
