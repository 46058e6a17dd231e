import {
  createAction,
  createReducer,
  type StateFromReducersMapObject,
} from '@reduxjs/toolkit';
import {createSelector} from 'runtime/selector';
import {deviceRemoved, devices} from 'devices';
import type {CallFailure} from 'protocol/failure';
import type {RootState} from 'runtime/context';
import {defineTable} from 'storage/table';
import {z} from 'zod';
import {isSameVersion} from './rules';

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
  | {reason: 'notDownloaded' | 'notReached' | 'refused'; call: CallFailure}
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

/** A device's update. One that came back late, with the new version, was updated after all. */
export const selectOtaJob = createSelector(
  [
    (state: RootState, serial: string) => state.otaJobs[serial],
    (state: RootState, serial: string) =>
      devices.one(state, serial)?.firmwareVersion ?? '',
  ],
  (job, current): OtaJob | undefined =>
    job?.state === 'failed' && isSameVersion(current, job.targetVersion)
      ? {...job, state: 'done'}
      : job,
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
