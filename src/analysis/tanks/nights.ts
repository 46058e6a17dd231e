import {indexFrom} from 'analysis/series';
import {DAY, HOUR} from 'tools/time';
import {fromWall, toWall} from 'tools/zone';
import type {Period, Zone} from 'types';
import type {TracePoint} from './trace';
import type {Gauge} from './gauge';
import {DRAWING, type Balance} from './balance';
import type {Rise} from './inflow';
import {WEEK} from './noise';
import type {Smoothed} from './points';
import {mean, overlap, quantile} from './numbers';
import type {Night, NightFit} from './types';

const NIGHTS = 21;
const FEWEST_POINTS = 4;
const FEWEST_SWINGS = 4;
/** The share of the quiet hours that readings must span. */
const LEAST_COVER = 0.6;
const LEAST_FALL_CM = 1;
/** Stands in for 1 cm where the tank's shape is unknown. */
const LEAST_FALL_SHARE = 0.005;
const MOST_SCATTER = 1.5;
/** A fall of this many times its scatter is straighter than three draws can make it. */
const STRAIGHT_FALL = 12;
/** In variances: by how much one sudden drop must fit better than a line. */
const DROP_MARGIN = 4;

/** The part of the levels' squared spread that the best single step explains. */
function explainedByDrop(offsets: number[]): number {
  const count = offsets.length;
  let best = 0;
  for (let before = 1, sum = 0; before < count; before++) {
    sum += offsets[before - 1];
    best = Math.max(best, (sum * sum * count) / (before * (count - before)));
  }
  return best;
}

const dot = (a: number[], b: number[]) =>
  a.reduce((sum, value, at) => sum + value * b[at], 0);

/** A leak is a straight line. A draw is a step, which a line also half fits. */
function fitNight(
  points: TracePoint[],
  {start, end}: Period,
  {amountAt, depthAt}: Gauge,
  size: number,
  /** How far the reading rises with each day's warmth, and so falls as it cools. */
  swing: number,
): NightFit {
  const shares = points.map(({time}) => (time - start) / (end - start));
  const middle = mean(shares);
  const level = mean(points.map(point => point.level));
  const xs = shares.map(share => share - middle);
  const ys = points.map(point => point.level - level);
  const fall = -dot(xs, ys) / dot(xs, xs);
  const explained = fall * fall * dot(xs, xs);
  const scatter = Math.sqrt(
    Math.max(0, dot(ys, ys) - explained) / (points.length - 2),
  );
  const {sigma, step} = points[0].noise;
  const readings = mean(points.map(point => point.weight));
  const spread = Math.max(scatter, sigma / Math.sqrt(readings));
  const error = spread / Math.sqrt(dot(xs, xs));

  const nudge = size / 1000;
  const slope = (curve: (of: number) => number) =>
    (curve(level + nudge) - curve(level - nudge)) / (2 * nudge);
  const leastFall =
    (depthAt ? LEAST_FALL_CM / slope(depthAt) : size * LEAST_FALL_SHARE) +
    swing / 2;
  const hourly = (slope(amountAt) * HOUR) / (end - start);

  const isFalling = fall >= leastFall * 0.999 && fall >= 2 * error;
  const isDrop = explainedByDrop(ys) - explained > DROP_MARGIN * spread ** 2;
  // A sensor that averages wanders by more than its noise from one reading to the next.
  const hiddenFall =
    scatter >= MOST_SCATTER * sigma ? STRAIGHT_FALL * scatter : -Infinity;
  const isUneven = fall < hiddenFall || (isFalling && isDrop);
  return {
    verdict: isUneven ? 'uneven' : isFalling ? 'falling' : 'level',
    perHour: fall * hourly,
    error: error * hourly,
    detectablePerHour:
      Math.max(leastFall, 2 * step, 3 * error, hiddenFall) * hourly,
    from: amountAt(level + fall * middle),
    to: amountAt(level - fall * (1 - middle)),
  };
}

interface History {
  smoothed: Smoothed;
  balance: Balance;
  swings: Rise[];
  unsteady: Period[];
}

/** What each of the last nights showed in its quiet hours, oldest first. */
export function studyNights(
  {
    smoothed: {points, size},
    balance: {times, states},
    swings,
    unsteady,
  }: History,
  gauge: Gauge,
  quiet: {start: number; length: number},
  zone: Zone,
): Night[] {
  function study(night: Period): Night {
    const from = indexFrom(times, night.start);
    const to = indexFrom(times, night.end + 1);
    if (overlap(night, unsteady) > 0) {
      return {...night, verdict: 'unsteady'};
    }
    if (
      to - from < FEWEST_POINTS ||
      times[to - 1] - times[from] < (night.end - night.start) * LEAST_COVER
    ) {
      return {...night, verdict: 'uncovered'};
    }
    const gains = swings
      .filter(each => Math.abs(times[each.to.at] - night.start) < WEEK)
      .map(each => each.to.level - each.from.level);
    const swing = gains.length < FEWEST_SWINGS ? 0 : quantile(gains, 0.5);
    return states.subarray(from + 1, to).every(state => state === DRAWING)
      ? {
          ...night,
          ...fitNight(points.slice(from, to), night, gauge, size, swing),
        }
      : {...night, verdict: 'notDrawing'};
  }

  const last = times[times.length - 1];
  const today = Math.floor(toWall(last, zone) / DAY);
  const nights: Night[] = [];
  for (let day = today - NIGHTS; day <= today; day++) {
    const wall = day * DAY + quiet.start;
    const start = fromWall(wall, zone);
    const end = fromWall(wall + quiet.length, zone);
    // A night is judged once it is over, so that its verdict does not waver.
    if (end > times[0] && end <= last) {
      nights.push(study({start, end}));
    }
  }
  return nights;
}
