/** What the store alone says about history. Nothing here reads the disk. */
import {createSelector} from 'runtime/selector';
import {inOrder, type Calibration} from 'analysis/history/calibration';
import type {DateOrder} from 'analysis/logs/types';
import type {RootState} from 'runtime/context';
import {MINUTE} from 'tools/time';
import {findZone, localZone} from 'tools/zone';
import type {Zone} from 'types';
import {joinPlans, selectStints, seriesOfStint, type Stint} from './loggers';
import {replacements} from './replacements';
import {planSeries, type PlannedColumn, type SeriesInfo} from './plan';
import {
  calibrations,
  calibrationWithdrawals,
  historyChoices,
  isSameCalibration,
  type SavedCalibration,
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

/** Of a logger's own files and polls. */
export const selectOwnPlan = createSelector(
  [
    (state: RootState, serial: string) => selectSummary(state, serial).columns,
    (state: RootState, serial: string) => selectSummary(state, serial).channels,
    (state: RootState, serial: string) =>
      selectChoices(state, serial).corrections,
    (state: RootState, serial: string) => selectChoices(state, serial).gallon,
  ],
  planSeries,
);

/** The same, with the series of the loggers that it replaced. */
export function selectPlan(state: RootState, serial: string) {
  if (!replacements.one(state, serial)) {
    return selectOwnPlan(state, serial);
  }
  const stints = selectStints(state, serial);
  return joinPlans(
    stints,
    ...stints.map(stint => selectOwnPlan(state, stint.serial)),
  );
}

/** The key that a record's series has on the logger of a stint. */
export const selectKeyInStint = (
  state: RootState,
  source: string,
  stint: Stint,
  key: string,
) =>
  seriesOfStint(
    stint,
    selectOwnPlan(state, stint.serial),
    selectOwnPlan(state, source),
    key,
  )?.key;

/** Every series with a reading, live ones first. It changes about once a minute while the device is polled. */
export const selectSeriesList = (
  state: RootState,
  serial: string,
): SeriesInfo[] => selectPlan(state, serial).list;

export const selectSeries = (state: RootState, serial: string, key: string) =>
  selectSeriesList(state, serial).find(series => series.key === key);

/** The zone of the device's clock, as the app worked it out or the person chose it. */
export const selectDeviceZone = createSelector(
  [(state: RootState, serial: string) => selectChoices(state, serial).zone],
  (name): Zone => (name && findZone(name)) || localZone(),
);

/** The offsets of all of a source's series, without those that were withdrawn. */
export const selectCalibrationsInUse = createSelector(
  [
    (state: RootState, source: string) => calibrations.of(state, source),
    (state: RootState, source: string) =>
      calibrationWithdrawals.of(state, source),
  ],
  (all, withdrawals) =>
    all
      .filter(one => !withdrawals.some(other => isSameCalibration(one, other)))
      .sort(inOrder),
);

/** A series' offsets, oldest first, in the series' unit. Each counts from its `from`. */
export const selectCalibrations = createSelector(
  [
    selectCalibrationsInUse,
    (_state: RootState, _source: string, key: string) => key,
  ],
  (all, key): SavedCalibration[] => all.filter(one => one.key === key),
);

/** The offsets that a record's series is read with. A new logger starts with its own, or with 0. */
export const selectRecordCalibrations = (
  state: RootState,
  source: string,
  key: string,
) =>
  selectStints(state, source).reduce<SavedCalibration[]>((earlier, stint) => {
    const {serial, start, end} = stint;
    const ownKey = selectKeyInStint(state, source, stint, key) ?? key;
    const own = selectCalibrations(state, serial, ownKey);
    const [brought] = own.filter(({from}) => from <= start).slice(-1);
    const none = {key, offset: 0, madeAt: start, initials: ''};
    return [
      ...earlier,
      ...(brought || earlier[0] ? [{...(brought ?? none), from: start}] : []),
      ...own.filter(({from}) => from > start && from < end),
    ];
  }, []);

/** A series' withdrawn offsets for reports, oldest first. Each had counted from `calibration.from` until `at`. */
export const selectWithdrawnCalibrations = createSelector(
  [
    (state: RootState, source: string) => calibrations.of(state, source),
    (state: RootState, source: string) =>
      calibrationWithdrawals.of(state, source),
    (_state: RootState, _source: string, key: string) => key,
  ],
  (all, withdrawals, key) =>
    withdrawals.flatMap(({at, reason, initials, ...named}) => {
      const calibration = all.find(one => isSameCalibration(one, named));
      return calibration?.key === key
        ? {calibration, at, reason, initials}
        : [];
    }),
);

/** Something that only the person knows, and without which readings are missing or unjudged. */
export type Question =
  | {about: 'dateOrder'; fileName: string; orders?: DateOrder[]}
  | {about: 'zone'}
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
    selectChoices,
  ],
  (run, {lastSyncAt, unread}, {columns}, {zoneIsUnknown}): SyncState => {
    const file = unread.find(({reason}) => reason === 'dateOrderUnknown');
    const column = columns.find(
      ({kind, unit}) => kind === 'temperature' && unit === null,
    );
    return {
      progress: run?.progress ?? null,
      failure: run?.failure ?? null,
      lastSyncAt,
      question: file
        ? {about: 'dateOrder', fileName: file.name, orders: file.orders}
        : zoneIsUnknown
          ? {about: 'zone'}
          : column
            ? {about: 'unit', column}
            : null,
    };
  },
);

/** A moment by the phone's clock, on the device's. */
export const selectDeviceTime = (
  state: RootState,
  source: string,
  phoneTime: number,
): number => phoneTime + selectSummary(state, source).drift;

const SHOWN_DRIFT_MS = 2 * MINUTE;

/** How far the device's clock is ahead of the phone's, in milliseconds and negative if behind. Null unless it is over 2 minutes. */
export function selectDrift(state: RootState, source: string): number | null {
  const {drift} = selectSummary(state, source);
  return Math.abs(drift) > SHOWN_DRIFT_MS ? drift : null;
}

/** The first few logs that could not be read, and why. One that only waits for an answer is in `selectSync`. */
export const selectUnread = createSelector(
  [(state: RootState, source: string) => selectSummary(state, source).unread],
  unread => unread.filter(({reason}) => reason !== 'dateOrderUnknown'),
);

/** `logUnread`: a listed log is oversized, garbled, unreadable or waits for a date order. */
export type RecordDoubt = 'zoneUnknown' | 'logUnread';

/** Why the record cannot be vouched for. Any of these keeps a verdict from being green. */
export const selectRecordDoubts = createSelector(
  [
    (state: RootState, source: string) => {
      const {unread, oversized} = selectSummary(state, source);
      return unread.length > 0 || oversized !== undefined;
    },
    (state: RootState, source: string) =>
      selectChoices(state, source).zoneIsUnknown,
  ],
  (isUnread, zoneIsUnknown): RecordDoubt[] => [
    ...(zoneIsUnknown ? (['zoneUnknown'] as const) : []),
    ...(isUnread ? (['logUnread'] as const) : []),
  ],
);
