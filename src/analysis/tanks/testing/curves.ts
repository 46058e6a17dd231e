import {toSeries} from 'analysis/series';
import {runAtOnce} from 'tools/steps';
import {HOUR, MINUTE} from 'tools/time';
import {UTC} from 'tools/zone';
import {analyseTank, type TankOptions} from '..';
import {SIMULATED_TANK, START} from './simulate';

export const atHour = (hour: number) => START + Math.round(hour * HOUR);

/** A ramp from 0 to 1 between two hours. */
export const ramp = (hour: number, from: number, to: number) =>
  Math.min(1, Math.max(0, (hour - from) / (to - from)));

/** Readings up to an hour, so many minutes apart, from a function of the hour. */
export function readingsOf(
  hours: number,
  value: (hour: number) => number,
  minutes = 10,
) {
  const count = Math.round((hours * 60) / minutes) + 1;
  const times = Array.from(
    {length: count},
    (_, at) => START + at * minutes * MINUTE,
  );
  return toSeries(
    times,
    times.map(time => value((time - START) / HOUR)),
  );
}

/** The report on a 2,000 L tank that is read in litres. */
export const reportOn = (
  series: ReturnType<typeof toSeries>,
  options: Partial<TankOptions> = {},
) =>
  runAtOnce(
    analyseTank(series, {
      setup: SIMULATED_TANK,
      unit: 'L',
      zone: UTC,
      ...options,
    }),
  );
