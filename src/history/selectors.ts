/** What the store alone says about history. Nothing here reads the disk. */
import {createSelector} from '@reduxjs/toolkit';
import type {Calibration} from 'analysis/history/calibration';
import type {RootState} from 'runtime/context';
import {findZone, localZone} from 'tools/zone';
import type {Zone} from 'types';
import {planSeries, type PlannedColumn, type SeriesInfo} from './plan';
import {
  historyChoices,
  historySummaries,
  NO_CHOICES,
  NO_SUMMARY,
  type SyncRun,
} from './state';

export type {Calibration, SeriesInfo};

export const selectChoices = (state: RootState, serial: string) =>
  historyChoices.one(state, serial) ?? NO_CHOICES;

export const selectSummary = (state: RootState, serial: string) =>
  historySummaries.one(state, serial) ?? NO_SUMMARY;

export const selectPlan = createSelector(
  [
    (state: RootState, serial: string) => selectSummary(state, serial).columns,
    (state: RootState, serial: string) => selectSummary(state, serial).channels,
    (state: RootState, serial: string) =>
      selectChoices(state, serial).corrections,
  ],
  planSeries,
);

/** Every series with a reading, live ones first. It changes about once a minute while the device is polled. */
export const selectSeriesList = (
  state: RootState,
  serial: string,
): SeriesInfo[] => selectPlan(state, serial).list;

export const selectSeries = (state: RootState, serial: string, key: string) =>
  selectSeriesList(state, serial).find(series => series.key === key);

/** The device's clock: the phone's zone when its first file was read, unless the person chose another. */
export const selectDeviceZone = createSelector(
  [(state: RootState, serial: string) => selectChoices(state, serial).zone],
  (name): Zone => (name && findZone(name)) || localZone(),
);

/** A series' offsets, oldest first, in the series' unit. Each counts from its `from`. */
export const selectCalibrations = createSelector(
  [
    (state: RootState, serial: string) =>
      selectChoices(state, serial).calibrations,
    (_state: RootState, _serial: string, key: string) => key,
  ],
  (all, key): Calibration[] => all.filter(one => one.key === key),
);

/** Something that only the person knows, and without which readings are missing or unjudged. */
export type Question =
  | {about: 'dateOrder'; fileName: string}
  | {about: 'unit'; column: PlannedColumn};

interface SyncState extends SyncRun {
  /** When a sync last ran to its end. */
  lastSyncAt: number | null;
  question: Question | null;
}

export const selectSync = createSelector(
  [
    (state: RootState, serial: string) => state.syncRuns[serial],
    selectSummary,
    selectPlan,
  ],
  (run, {lastSyncAt, unread}, {columns}): SyncState => {
    const file = unread.find(({reason}) => reason === 'dateOrderUnknown');
    const column = columns.find(
      ({kind, unit}) => kind === 'temperature' && unit === null,
    );
    return {
      progress: run?.progress ?? null,
      failure: run?.failure ?? null,
      lastSyncAt,
      question: file
        ? {about: 'dateOrder', fileName: file.name}
        : column
          ? {about: 'unit', column}
          : null,
    };
  },
);

/** A moment by the phone's clock, on the device's. */
export const selectDeviceTime = (
  _state: RootState,
  _source: string,
  phoneTime: number,
): number => phoneTime;

/** `logUnread`: a listed log is oversized, garbled, unreadable or waits for a date order. */
export type RecordDoubt = 'zoneUnknown' | 'logUnread';

/** Why the record cannot be vouched for. Any of these keeps a verdict from being green. */
export const selectRecordDoubts = createSelector(
  [
    (state: RootState, source: string) => {
      const {unread, oversized} = selectSummary(state, source);
      return unread.length > 0 || oversized !== undefined;
    },
  ],
  (isUnread): RecordDoubt[] => (isUnread ? ['logUnread'] : []),
);
