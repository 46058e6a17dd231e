import type {Steps} from 'tools/steps';
import {DAY} from 'tools/time';
import {fixedZone, fromWall, toWall} from 'tools/zone';
import type {Zone} from 'types';
import type {Order} from './dates';
import {ROWS_PER_STEP} from './limits';
import type {DateRuns} from './timeReader';

/** Asking a zone about a new week costs about as much as this many rows. */
const ROWS_PER_LOOKUP = 64;
const NEAR_CHANGE_COST = 16;

interface Stretch {
  from: number;
  to: number;
  midnight: number;
  statesOffset: boolean;
}

/** Calls `visit` for each stretch of rows with one date, pausing as the work adds up. */
function* eachStretch(
  runs: DateRuns,
  order: Order,
  rowCount: number,
  visit: (stretch: Stretch) => void,
): Steps<void> {
  const size = ROWS_PER_STEP / NEAR_CHANGE_COST;
  let work = 0;
  for (let run = 0; run < runs.dates.length; run++) {
    const end = runs.firstRows[run + 1] ?? rowCount;
    for (let from = runs.firstRows[run]; from < end; from += size) {
      const to = Math.min(end, from + size);
      const midnight = runs.dates[run][order];
      visit({from, to, midnight, statesOffset: runs.statesOffset[run]});
      work += to - from + ROWS_PER_LOOKUP;
      if (work >= ROWS_PER_STEP / 4) {
        work = 0;
        yield 1;
      }
    }
  }
}

/** The zone's offset on a day, unless its clocks change on or beside it. */
function steadyOffset(midnight: number, zone: Zone): number | undefined {
  const offset = zone.offsetAt(midnight - DAY);
  return offset === zone.offsetAt(midnight + 2 * DAY) ? offset : undefined;
}

function isNewestFirst(walls: ArrayLike<number>): boolean {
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

/** Gives rows near a clock change their moments, telling the passes of a repeated hour apart. */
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
    if (at % (ROWS_PER_STEP / NEAR_CHANGE_COST) === 0) {
      yield 1;
    }
  }
}

/** A logger that wrote in an hour which the zone skipped never changed its clock. */
function* clockOfLogger(
  clocks: Float64Array,
  runs: DateRuns,
  order: Order,
  zone: Zone,
): Steps<Zone> {
  let earliest = Infinity;
  let ignoresChanges = false;
  yield* eachStretch(runs, order, clocks.length, stretch => {
    const {from, to, midnight, statesOffset} = stretch;
    if (statesOffset) {
      return;
    }
    earliest = Math.min(
      earliest,
      midnight + clocks[from],
      midnight + clocks[to - 1],
    );
    if (steadyOffset(midnight, zone) === undefined) {
      ignoresChanges ||= clocks.subarray(from, to).some(clock => {
        const wall = midnight + clock;
        return toWall(fromWall(wall, zone), zone) !== wall;
      });
    }
  });
  return ignoresChanges ? fixedZone(earliest - fromWall(earliest, zone)) : zone;
}

/** Turns each row's clock into epoch milliseconds, in place. */
export function* toMoments(
  times: Float64Array,
  runs: DateRuns,
  order: Order,
  deviceZone: Zone,
): Steps<void> {
  const zone = yield* clockOfLogger(times, runs, order, deviceZone);
  const nearChange: number[] = [];
  yield* eachStretch(runs, order, times.length, stretch => {
    const {from, to, midnight, statesOffset} = stretch;
    const offset = statesOffset ? 0 : steadyOffset(midnight, zone);
    shift(times, from, to, midnight - (offset ?? 0));
    for (let row = from; offset === undefined && row < to; row++) {
      nearChange.push(row);
    }
  });
  yield* placeNearChanges(times, nearChange, zone);
}

function shift(times: Float64Array, from: number, to: number, by: number) {
  for (let row = from; row < to; row++) {
    times[row] += by;
  }
}
