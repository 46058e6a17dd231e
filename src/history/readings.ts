import {createSelector} from 'runtime/selector';
import {offsetAt, shifted} from 'analysis/history/calibration';
import {converter, knownUnit, withGallon} from 'analysis/units';
import type {Reading} from 'protocol/replies';
import type {RootState} from 'runtime/context';
import {HOUR} from 'tools/time';
import {outputUnit} from './plan';
import {
  selectCalibrationsInUse,
  selectChoices,
  selectSummary,
} from './selectors';

/** Fault codes are gone already: the poller blanks them, since it knows the reading before. */
export const withKnownUnit = (reading: Reading): Reading => ({
  ...reading,
  unit: knownUnit(reading.unit) ?? reading.unit,
});

const toOutputUnit = (value: number, unit: string) =>
  converter(unit, outputUnit(unit) ?? unit)?.(value) ?? value;

/** When a device's last readings were taken, by its own clock. Undefined if it never gave any. */
export function selectReadingAt(state: RootState, serial: string) {
  const stored = selectSummary(state, serial).channels.flatMap(
    ({span}) => span?.last ?? [],
  );
  return (
    state.statuses[serial]?.readingAt ??
    (stored.length > 0 ? Math.max(...stored) : undefined)
  );
}

/** The last live point of each reading. One that had stopped before the others has no value. */
const selectStoredReadings = createSelector(
  [(state: RootState, serial: string) => selectSummary(state, serial).channels],
  (channels): Reading[] => {
    const lastOf = ({span}: (typeof channels)[number]) => span?.last ?? 0;
    const newest = Math.max(...channels.map(lastOf));
    return channels
      .filter(one =>
        channels.every(
          other => other.key !== one.key || lastOf(other) <= lastOf(one),
        ),
      )
      .map(one => ({
        key: one.key,
        label: one.label,
        unit: one.unit,
        value: lastOf(one) > newest - HOUR ? one.value : null,
      }));
  },
);

/** A device's last readings in its own units, also from before the app started. */
export const selectReportedReadings = (state: RootState, serial: string) =>
  state.statuses[serial]?.readings ?? selectStoredReadings(state, serial);

/** Those readings with temperatures in °C, before any calibration. */
export const selectRawReadings = createSelector(
  [
    selectReportedReadings,
    (state: RootState, serial: string) => selectChoices(state, serial).gallon,
  ],
  (readings, gallon): Reading[] =>
    readings.map(withKnownUnit).map(({value, unit, ...names}) => ({
      ...names,
      value: value === null ? null : toOutputUnit(value, unit),
      unit: withGallon(outputUnit(unit) ?? unit, gallon),
    })),
);

/** A device's last readings as every screen and alert takes them: calibrated, and temperatures in °C. They may be old: see `selectReadingAt`. */
export const selectReadings = createSelector(
  [selectRawReadings, selectCalibrationsInUse, selectReadingAt],
  (readings, calibrations, readingAt): Reading[] =>
    readingAt === undefined || calibrations.length === 0
      ? readings
      : readings.map(reading => {
          const own = calibrations.filter(({key}) => key === reading.key);
          const offset = offsetAt(own, readingAt);
          const {value} = reading;
          return {
            ...reading,
            value: value === null ? null : shifted(value, offset),
          };
        }),
);
