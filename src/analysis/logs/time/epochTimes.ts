import type {Steps} from 'tools/steps';
import {DAY} from 'tools/time';
import {fixedZone, fromWall, toWall} from 'tools/zone';
import type {Zone} from 'types';
import {ROWS_PER_STEP} from '../limits';
import type {DateOrder} from '../types';
import type {DateChanges} from './timeReader';

/** Few, because asking a zone about a new week is slow. */
const ROWS_AT_A_TIME = ROWS_PER_STEP / 16;

/** The zone's offset on a day, unless its clocks change on or beside it. */
function steadyOffset(midnight: number, zone: Zone): number | undefined {
  const offset = zone.offsetAt(midnight - DAY);
  return offset === zone.offsetAt(midnight + 2 * DAY) ? offset : undefined;
}

export function isNewestFirst(walls: ArrayLike<number>): boolean {
  let balance = 0;
  for (let row = 1; row < Math.min(walls.length, 1000); row++) {
    balance += Math.sign(walls[row] - walls[row - 1]);
  }
  return balance < 0;
}

/** Where the second pass begins among the rows `from` to `to` of an hour shown twice. */
function secondPass(walls: number[], from: number, to: number): number {
  for (let at = from + 1; at < to; at++) {
    if (walls[at] < walls[at - 1]) {
      return at;
    }
  }
  // An hourly log shows the same time twice, with twice its usual rows for one time.
  const half = (to - from) / 2;
  const doubled =
    Number.isInteger(half) &&
    walls[from] === walls[to - 1] &&
    !(from > half && walls[from - 1] === walls[from - 1 - half]);
  return doubled ? from + half : to;
}

/** Gives rows near a clock change their times, telling the passes of a repeated hour apart. */
function* placeNearChanges(
  times: Float64Array,
  rows: number[],
  zone: Zone,
): Steps<void> {
  const walls = rows.map(row => times[row]);
  if (isNewestFirst(walls)) {
    rows.reverse();
    walls.reverse();
  }
  const later = (wall: number) => wall - zone.offsetAt(wall + DAY);
  let repeatedFrom = 0;
  for (let at = 0; at <= rows.length; at++) {
    const wall = walls[at];
    let repeated = false;
    if (at < rows.length) {
      const first = fromWall(wall, zone);
      repeated = later(wall) > first && toWall(later(wall), zone) === wall;
      times[rows[at]] = first;
    }
    if (!repeated) {
      for (let late = secondPass(walls, repeatedFrom, at); late < at; late++) {
        times[rows[late]] = later(walls[late]);
      }
      repeatedFrom = at + 1;
    }
    if (at % ROWS_AT_A_TIME === 0) {
      yield 1;
    }
  }
}

/** Adds `shift` to the first row's clock and those after it on the same day. Gives the row where it stopped. */
function shiftDay(
  clocks: Float64Array,
  times: Float64Array,
  row: number,
  to: number,
  dayStart: number,
  shift: number,
): number {
  const dayEnd = dayStart + DAY;
  let clock = clocks[row];
  do {
    times[row] = clock + shift;
    clock = clocks[++row];
  } while (row < to && clock >= dayStart && clock < dayEnd);
  return row;
}

/**
 * Adds each row's date to its clock, and takes off the zone's offset. Rows on
 * a day near a clock change keep their wall time, and are listed in `near`.
 */
function* applySteadyOffsets(
  clocks: Float64Array,
  {firstRows, dates, statesOffset}: DateChanges,
  order: DateOrder,
  zone: Zone,
) {
  const times = new Float64Array(clocks.length);
  const near: number[] = [];
  let earliest = Infinity;
  const applyTo = (from: number, to: number, change: number) => {
    const midnight = dates[change][order];
    const isLocal = !statesOffset[change];
    if (!isLocal && midnight === 0) {
      return times.set(clocks.subarray(from, to), from);
    }
    for (let row = from; row < to;) {
      const wall = midnight + clocks[row];
      const dayStart = Math.floor(wall / DAY) * DAY;
      const offset = isLocal ? steadyOffset(dayStart, zone) : 0;
      earliest = isLocal && wall < earliest ? wall : earliest;
      const end = shiftDay(
        clocks,
        times,
        row,
        to,
        dayStart - midnight,
        midnight - (offset ?? 0),
      );
      for (; offset === undefined && row < end; row++) {
        near.push(row);
      }
      row = end;
    }
  };
  for (let from = 0, change = 0; from < clocks.length; yield 1) {
    const stop = Math.min(clocks.length, from + ROWS_AT_A_TIME);
    while (from < stop) {
      const end = firstRows[change + 1] ?? clocks.length;
      applyTo(from, (from = Math.min(stop, end)), change);
      change += from === end ? 1 : 0;
    }
  }
  return {times, near, earliest};
}

/** Each row's time in epoch milliseconds. */
export function* toEpochTimes(
  clocks: Float64Array,
  changes: DateChanges,
  order: DateOrder,
  zone: Zone,
): Steps<Float64Array> {
  const {times, near, earliest} = yield* applySteadyOffsets(
    clocks,
    changes,
    order,
    zone,
  );
  for (const [at, row] of near.entries()) {
    // A logger that wrote in an hour which the zone skipped never changed its clock.
    if (toWall(fromWall(times[row], zone), zone) !== times[row]) {
      const fixed = fixedZone(earliest - fromWall(earliest, zone));
      return yield* toEpochTimes(clocks, changes, order, fixed);
    }
    if (at % ROWS_AT_A_TIME === 0) {
      yield 1;
    }
  }
  yield* placeNearChanges(times, near, zone);
  return times;
}
