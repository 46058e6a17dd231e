import type {RootState} from 'runtime/context';
import {alertsMonitor} from './monitor';
import {coldChainMonitor} from 'coldChain/monitor';
import {boundsAt, type Bounds, type Glance} from './useCase';
import {tanksMonitor} from 'tanks/monitor';

const MONITORS = [coldChainMonitor, tanksMonitor, alertsMonitor];

export const selectGlances = (state: RootState, serial: string): Glance[] =>
  MONITORS.flatMap(monitor => monitor.glance(state, serial) ?? []);

const selectAllBounds = (state: RootState, serial: string, key: string) =>
  MONITORS.map(monitor => monitor.bounds(state, serial, key));

/** The limits on a series at a moment, from every use case. */
export const selectBounds = (
  state: RootState,
  serial: string,
  seriesKey: string,
  time: number,
): Bounds[] =>
  selectAllBounds(state, serial, seriesKey).flatMap(
    bounds => boundsAt(bounds, time) ?? [],
  );

/** A test of whether a calibrated value is on or beyond any limit of its time. */
export function selectReachesLimit(
  state: RootState,
  serial: string,
  seriesKey: string,
) {
  const all = selectAllBounds(state, serial, seriesKey).filter(
    bounds => bounds.length > 0,
  );
  return (time: number, value: number) =>
    all.some(bounds => {
      const {low, high} = boundsAt(bounds, time) ?? {};
      return value <= (low ?? -Infinity) || value >= (high ?? Infinity);
    });
}

export const selectIsWatched = (state: RootState, serial: string) =>
  MONITORS.some(monitor => monitor.watches(state, serial));

/** Every limit on a series, with the time in which it held. */
export const selectLimitLines = (
  state: RootState,
  serial: string,
  seriesKey: string,
) =>
  selectAllBounds(state, serial, seriesKey).flatMap(bounds =>
    bounds.flatMap(({from, low, high}, index) => {
      const during = {
        start: index ? from : -Infinity,
        end: bounds[index + 1]?.from ?? Infinity,
      };
      return [low, high].flatMap(value =>
        value === null ? [] : {value, during},
      );
    }),
  );
