import {indexFrom, type Series} from 'analysis/series';
import type {Steps} from 'tools/steps';
import type {Kind} from 'types';
import {STEP_READINGS} from './pieces';

export interface Calibration {
  /** The first moment that the offset applies to. */
  from: number;
  /** What is added to a raw value, in the series' unit. */
  offset: number;
  /** When the person made it. Of two with the same `from`, the later counts. */
  madeAt: number;
}

export const inOrder = (a: Calibration, b: Calibration) =>
  a.from - b.from || a.madeAt - b.madeAt || a.offset - b.offset;

/** Rounding keeps 8.3 - 0.3 exactly on a limit of 8. */
export const shifted = (value: number, offset: number) =>
  offset === 0 ? value : Math.round((value + offset) * 1e9) / 1e9;

/** The offset in force at a time, from calibrations in order. */
export function offsetAt(calibrations: Calibration[], time: number): number {
  let offset = 0;
  for (let index = 0; calibrations[index]?.from <= time; index++) {
    offset = calibrations[index].offset;
  }
  return offset;
}

/** Applies each offset from its own time on. Changes the series. */
export function* calibrate(
  series: Series,
  calibrations: Calibration[],
): Steps<void> {
  const {times, values} = series;
  for (const [index, {from, offset}] of calibrations.entries()) {
    const to = indexFrom(times, calibrations[index + 1]?.from ?? Infinity);
    for (let row = indexFrom(times, from); row < to; row++) {
      values[row] = shifted(values[row], offset);
      if (row % STEP_READINGS === 0) {
        yield row / times.length;
      }
    }
  }
  series.conflicts = series.conflicts.map(({time, value}) => ({
    time,
    value: shifted(value, offsetAt(calibrations, time)),
  }));
}

/** Whether a reference is further from the sensor than a working one is ever off, so that it may be a slip. */
export function isFarOff(kind: Kind, raw: number, reference: number): boolean {
  const share = 0.2 * Math.max(Math.abs(raw), Math.abs(reference));
  const most = {temperature: 3, humidity: 10, level: share, other: share};
  return Math.abs(reference - raw) > most[kind];
}
