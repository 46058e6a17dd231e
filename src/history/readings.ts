import {createSelector} from '@reduxjs/toolkit';
import {offsetAt, shifted} from 'analysis/history/calibration';
import {converter, knownUnit} from 'analysis/units';
import type {Reading} from 'protocol/replies';
import type {RootState} from 'runtime/context';
import {outputUnit} from './plan';
import {selectChoices} from './selectors';

const NONE: Reading[] = [];

/** Fault codes are gone already: the poller blanks them, since it knows the reading before. */
export const withKnownUnit = (reading: Reading): Reading => ({
  ...reading,
  unit: knownUnit(reading.unit) ?? reading.unit,
});

export const toOutputUnit = (value: number, unit: string) =>
  converter(unit, outputUnit(unit) ?? unit)?.(value) ?? value;

/** A device's last readings with temperatures in °C, before any calibration. */
export const selectRawReadings = createSelector(
  [(state: RootState, serial: string) => state.statuses[serial]?.readings],
  (readings): Reading[] =>
    readings?.map(withKnownUnit).map(({value, unit, ...names}) => ({
      ...names,
      value: value === null ? null : toOutputUnit(value, unit),
      unit: outputUnit(unit) ?? unit,
    })) ?? NONE,
);

/** A device's last readings as every screen and alert takes them: calibrated, and temperatures in °C. */
export const selectReadings = createSelector(
  [
    selectRawReadings,
    (state: RootState, serial: string) =>
      selectChoices(state, serial).calibrations,
    (state: RootState, serial: string) => state.statuses[serial],
  ],
  (readings, calibrations, status): Reading[] =>
    !status || calibrations.length === 0
      ? readings
      : readings.map(reading => {
          const own = calibrations.filter(({key}) => key === reading.key);
          const offset = offsetAt(own, status.readingAt);
          const {value} = reading;
          return {
            ...reading,
            value: value === null ? null : shifted(value, offset),
          };
        }),
);
