/**
 * A sensor may rest on a false echo for hours. The readings are cut at their
 * jumps into stretches, and of all ways to pass over some as echoes, the one
 * that leaves the calmest level is taken. Judging each jump alone would take
 * the true level between two echoes for an echo.
 */
import {indexFrom} from 'analysis/series';
import type {Steps} from 'tools/steps';
import {DAY, HOUR} from 'tools/time';
import {BUSY, type Noise, type Readings} from './noise';
import {type Batch, type Echo, STANDS_FOR, WILD} from './trace';

const JUMP_SIGMAS = 6;
/** As a share of the tank. */
const LEAST_JUMP = 0.01;
/** By this share of its jump, an echo may wander and the level may miss its return. */
const SLACK = 1 / 3;
const LONGEST_ECHO = 2 * DAY;
const LONGEST_SMALL_ECHO = 12 * HOUR;
/** So many wrong readings in a row are an echo, however far apart they lie. */
const LONE_READINGS = 2;
const MOST_STRETCHES = 30;
/** Passing over this much time weighs as much as the jump that it spares. */
const TIME_FOR_A_JUMP = 4 * DAY;
/** For so long before and after an echo, its level is known to be one. */
const KNOWN_FOR = 14 * DAY;

/** Readings with no jump between them: the first and last, by index, time and level. */
interface Stretch {
  first: number;
  last: number;
  start: number;
  end: number;
  startLevel: number;
  endLevel: number;
  /** How much the level rose over the two readings after the first. */
  goesOn: number;
  noise: Noise;
  /** The longest that the sensor is known to have rested on a false echo at this level. */
  knownEcho: number;
}

/** The stretches, from and up to, that one echo spans. */
type Skip = [number, number];

export const leastJump = ({sigma, step}: Noise, size: number) =>
  Math.max(sigma * JUMP_SIGMAS, step * 1.5, size * LEAST_JUMP);

/** Adds the readings of a batch that follow a jump. */
function findJumps(
  {times, levels}: Readings,
  {from, to, noise}: Batch,
  size: number,
  starts: {first: number; noise: Noise}[],
): void {
  const up = leastJump(noise, size);
  const down = -up;
  const busyRate = noise.fallRate * BUSY;
  let before = from > 0 ? levels[from - 1] : -Infinity;
  for (let at = from; at < to; at++) {
    const level = levels[at];
    const move = level - before;
    if (
      move > up ||
      (move < down && move < down - busyRate * (times[at] - times[at - 1]))
    ) {
      starts.push({first: at, noise});
    }
    before = level;
  }
}

/** Whether the level jumps away after one stretch and back, at another, to where it would have been. */
function isUndone(all: Stretch[], [from, to]: Skip, size: number): boolean {
  const [before, first, last, after] = [
    all[from - 1],
    all[from],
    all[to - 1],
    all[to],
  ];
  const away = first.startLevel - before.endLevel;
  const back = after.startLevel - last.endLevel;
  const slack = Math.min(Math.abs(away), Math.abs(back)) * SLACK;
  const time = after.start - before.end;
  const gain = after.startLevel - before.endLevel;
  const length = last.end - first.start;
  const isFar = Math.abs(away) > size * WILD;
  // One step of a filling or of a long draw is no place that the level returns to.
  const rests = ({start, end}: Stretch, at: number) =>
    end > start || at === 0 || at === all.length - 1;
  return (
    gain <= slack &&
    gain >= -slack - before.noise.fallRate * BUSY * time &&
    rests(before, from - 1) &&
    rests(after, to) &&
    after.goesOn <= slack &&
    away * back < 0 &&
    (isFar || length <= LONGEST_SMALL_ECHO) &&
    // Water that moves between the two jumps is real, as between a draw and the pump.
    (Math.abs(last.endLevel - first.startLevel) <= slack ||
      (isFar && length < STANDS_FOR)) &&
    all
      .slice(from, to)
      .every(
        ({endLevel}) =>
          Math.abs(endLevel - before.endLevel) <= Math.abs(away) / SLACK,
      )
  );
}

/**
 * Whether stretches lie at the level of other echoes, which gives them away
 * where the level changed meanwhile or the record ends. A fall at the end of
 * the record is never passed over, because it may be a burst.
 */
function isKnownEcho(all: Stretch[], [from, to]: Skip): boolean {
  const length = all[to - 1].end - all[from].start;
  const isOpenFall =
    to === all.length &&
    (from === 0 || all[to - 1].endLevel < all[from - 1].endLevel);
  return (
    !isOpenFall &&
    all.slice(from, to).every(({knownEcho}) => knownEcho > length / 3)
  );
}

/** The echoes whose removal leaves the least movement, by dynamic programming. */
function* chooseSkips(all: Stretch[], size: number): Steps<Skip[]> {
  const count = all.length;
  // For each stretch, and for the end: the least cost up to it, and the first stretch passed over before it.
  const costs = new Float64Array(count + 1);
  const skipsFrom = new Int32Array(count + 1);
  for (let to = 1; to <= count; to++) {
    costs[to] = Infinity;
    for (let from = to; from >= 0 && to - from <= MOST_STRETCHES; from--) {
      const before: Stretch | undefined = all[from - 1];
      const after: Stretch | undefined = all[to];
      let cost = before
        ? costs[from - 1] +
          Math.abs(before.endLevel - before.startLevel) +
          (after ? Math.abs(after.startLevel - before.endLevel) : 0)
        : 0;
      if (from < to) {
        const [first, last] = [all[from], all[to - 1]];
        if (
          last.end - first.start > LONGEST_ECHO &&
          last.last - first.first >= LONE_READINGS
        ) {
          break;
        }
        if (
          cost >= costs[to] ||
          !(
            (before && after && isUndone(all, [from, to], size)) ||
            (first.knownEcho > 0 && isKnownEcho(all, [from, to]))
          )
        ) {
          continue;
        }
        const level = before?.endLevel ?? after.startLevel;
        const time = (after?.start ?? last.end) - first.start;
        cost +=
          Math.abs(first.startLevel - level) *
          Math.min(1, time / TIME_FOR_A_JUMP);
      }
      if (cost < costs[to]) {
        costs[to] = cost;
        skipsFrom[to] = from;
      }
    }
    if (to % 256 === 0) {
      yield 0.45;
    }
  }
  const skips: Skip[] = [];
  for (let to = count; to > 0; to = skipsFrom[to] - 1) {
    if (skipsFrom[to] < to) {
      skips.push([skipsFrom[to], to]);
    }
  }
  return skips.reverse();
}

/** Marks the stretches that rest where a long and far echo did. */
function* markKnownEchoes(
  all: Stretch[],
  skips: Skip[],
  size: number,
): Steps<void> {
  const starts = all.map(({start}) => start);
  for (const [from, to] of skips) {
    const {start, startLevel: level, noise} = all[from];
    const length = all[to].start - start;
    if (Math.abs(level - all[from - 1].endLevel) > size * WILD) {
      const close = leastJump(noise, size);
      const until = indexFrom(starts, start + KNOWN_FOR);
      for (let at = indexFrom(starts, start - KNOWN_FOR); at < until; at++) {
        const other = all[at];
        if (
          Math.abs(other.startLevel - level) <= close &&
          Math.abs(other.endLevel - level) <= close
        ) {
          other.knownEcho = Math.max(other.knownEcho, length);
        }
      }
      yield 0.45;
    }
  }
}

/** The false echoes among readings that are free of spikes, each with its readings from and up to. */
export function* findEchoes(
  readings: Readings,
  batches: Batch[],
  size: number,
): Steps<(Echo & {from: number; to: number})[]> {
  const {times, levels} = readings;
  const starts: {first: number; noise: Noise}[] = [];
  for (const batch of batches) {
    findJumps(readings, batch, size, starts);
    yield 0.4;
  }
  const all = starts.map(({first, noise}, at): Stretch => {
    const last = (starts[at + 1]?.first ?? times.length) - 1;
    return {
      first,
      last,
      start: times[first],
      end: times[last],
      startLevel: levels[first],
      endLevel: levels[last],
      goesOn: levels[Math.min(last, first + 2)] - levels[first],
      noise,
      knownEcho: 0,
    };
  });
  let skips = yield* chooseSkips(all, size);
  if (skips.length > 0) {
    yield* markKnownEchoes(all, skips, size);
    skips = yield* chooseSkips(all, size);
  }
  return skips.map(([from, to]) => ({
    from: all[from].first,
    to: all[to - 1].last + 1,
    start: all[from - 1]?.end ?? all[from].start,
    first: all[from].start,
    end: all[to]?.start ?? all[to - 1].end,
    before: all[from - 1]?.endLevel ?? all[to].startLevel,
    level: all[from].startLevel,
  }));
}
