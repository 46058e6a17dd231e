import type {Steps} from 'tools/steps';
import type {Period} from 'types';
import {holdEnd, type Point, type Series} from '../series';
import {inStretches} from '../seriesOrder';
import {holdingWithin} from '../thin';
import {mktApplies, type ProfilePeriod} from './profiles';

const KELVIN = 273.15;
/** ΔH/R, in kelvin. */
const ACTIVATION = 10_000;

/** All null if no reading holds in the period. */
export interface Figures {
  /** Either may be a reading from before the period that holds into it. */
  min: Point | null;
  max: Point | null;
  meanC: number | null;
  /** Also null for food and frozen profiles. */
  mktC: number | null;
}

/** The figures of a period of a series in °C, weighted by time. */
export function* figuresOf(
  series: Series,
  {period, profiles}: {period: Period; profiles: ProfilePeriod[]},
): Steps<Figures> {
  const {times, values, intervals} = series;
  const {from, to} = holdingWithin(series, period);
  if (from >= to) {
    return {min: null, max: null, meanC: null, mktC: null};
  }
  let min = {time: times[from], value: values[from]};
  let max = min;
  const sums = {held: 0, area: 0, decay: 0};

  yield* inStretches(to - from, (first, last) => {
    let {held, area, decay} = sums;
    for (let index = from + first; index < from + last; index++) {
      const time = times[index];
      const value = values[index];
      let hold = times[index + 1] - time;
      if (!(hold <= intervals[index]) || index === from || index === to - 1) {
        hold =
          Math.min(holdEnd(series, index), period.end) -
          Math.max(time, period.start);
      }
      held += hold;
      area += hold * value;
      decay += hold * Math.exp(-ACTIVATION / (value + KELVIN));
      if (value < min.value) {
        min = {time, value};
      } else if (value > max.value) {
        max = {time, value};
      }
    }
    Object.assign(sums, {held, area, decay});
  });
  for (const row of series.conflicts.filter(
    ({time}) => time >= times[from] && time <= times[to - 1],
  )) {
    min = row.value < min.value ? row : min;
    max = row.value > max.value ? row : max;
  }

  // Rounding must not put the mean of a steady 8 °C above 8 °C.
  const bound = (mean: number) =>
    Math.min(max.value, Math.max(min.value, mean));
  return {
    min,
    max,
    meanC: bound(sums.area / sums.held),
    mktC: profiles.every(({profile}) => mktApplies(profile))
      ? bound(-ACTIVATION / Math.log(sums.decay / sums.held) - KELVIN)
      : null,
  };
}
