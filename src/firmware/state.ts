import {
  createAction,
  createReducer,
  type StateFromReducersMapObject,
} from '@reduxjs/toolkit';
import {deviceRemoved} from 'devices/state';
import type {CallFailure} from 'protocol/failure';
import {defineTable} from 'storage/table';
import {z} from 'zod';

/** The steps of an update, in order. */
export const STAGES = [
  'syncing',
  'downloading',
  'transferring',
  'verifying',
  'rebooting',
] as const;
export type Stage = (typeof STAGES)[number];

export type OtaFailure =
  | {
      reason:
        | 'batteryLow'
        | 'batteryUnknown'
        | 'notSynced'
        | 'unsafeUrl'
        | 'corrupt'
        | 'notOffered'
        | 'rejected'
        | 'notBack'
        | 'phoneFailed';
    }
  | {reason: 'notDownloaded' | 'notReached' | 'notSent'; call: CallFailure}
  | {reason: 'otherVersion'; running: string}
  | {reason: 'appClosed'; during: Stage};

export type OtaJob = {targetVersion: string; syncs: boolean} & (
  | {state: Stage; progressPct: number | null}
  | {state: 'done'}
  | {state: 'failed'; during: Stage; failure: OtaFailure}
);

export const isRunning = (job: OtaJob | undefined) =>
  job !== undefined && job.state !== 'done' && job.state !== 'failed';

/** Without a `job`, the device is idle again. */
export const otaJobChanged = createAction<{serial: string; job?: OtaJob}>(
  'otaJobs/changed',
);

const otaJobs = createReducer(
  {} as Record<string, OtaJob | undefined>,
  builder =>
    builder
      .addCase(otaJobChanged, (state, {payload: {serial, job}}) => {
        state[serial] = job;
      })
      .addCase(deviceRemoved, (state, {payload}) => {
        delete state[payload.serial];
      }),
);

/** Each running update by serial, stored so that the next start can tell of one that was killed. */
export const updatesUnderWay = defineTable({
  name: 'updatesUnderWay',
  version: 1,
  schema: z.object({
    targetVersion: z.string(),
    syncs: z.boolean(),
    during: z.enum(STAGES),
    at: z.number(),
  }),
});

export const reducers = {otaJobs, updatesUnderWay: updatesUnderWay.reducer};
export const tables = [updatesUnderWay];

declare module 'runtime/context' {
  interface RootState extends StateFromReducersMapObject<typeof reducers> {}
}
