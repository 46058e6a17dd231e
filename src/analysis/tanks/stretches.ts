import {indexFrom} from 'analysis/series';
import type {Steps} from 'tools/steps';
import {BUSY, type Noise, type Readings} from './noise';
import {type Batch, WILD} from './trace';

const JUMP_SIGMAS = 6;
/** As a share of the tank. */
const LEAST_JUMP = 0.01;
/** So many readings on each side of a jump may flicker. */
const FLICKER_READINGS = 4;

/** Readings with no jump between them: the first and last, by index, time and level. */
export interface Stretch {
  first: number;
  last: number;
  start: number;
  end: number;
  startLevel: number;
  endLevel: number;
  /** How much the level rose over the two readings after the first. */
  goesOn: number;
  noise: Noise;
  /** The jump into it went to and fro, as water cannot. So it or the one before is an echo. */
  flickers: boolean;
  /** It may be an echo even if the level does not return: at the place of other echoes, or at a new one. */
  suspect?: 'known' | 'new';
  /** The jumps into and out of it; NaN at the record's ends. */
  into: number;
  out: number;
}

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

/** Whether, with its spikes, the sensor gave the level after a jump and then the one before it again. */
function flickersAt(
  {times, levels}: Readings,
  first: number,
  raw: Readings,
  close: number,
): boolean {
  const from = indexFrom(raw.times, times[first - 1]) - FLICKER_READINGS + 1;
  const to = indexFrom(raw.times, times[first]) + FLICKER_READINGS;
  let hasJumped = false;
  for (let at = from; at < to; at++) {
    if (hasJumped && Math.abs(raw.levels[at] - levels[first - 1]) <= close) {
      return true;
    }
    hasJumped ||= Math.abs(raw.levels[at] - levels[first]) <= close;
  }
  return false;
}

/** Cuts readings at their jumps. `raw` has them with their spikes. */
export function* stretchesOf(
  readings: Readings,
  raw: Readings,
  batches: Batch[],
  size: number,
): Steps<Stretch[]> {
  const {times, levels} = readings;
  const starts: {first: number; noise: Noise}[] = [];
  for (const batch of batches) {
    findJumps(readings, batch, size, starts);
    yield 0.4;
  }
  return starts.map(({first, noise}, at): Stretch => {
    const last = (starts[at + 1]?.first ?? times.length) - 1;
    return {
      first,
      last,
      start: times[first],
      end: times[last],
      startLevel: levels[first],
      endLevel: levels[last],
      into: levels[first] - levels[first - 1],
      out: levels[last + 1] - levels[last],
      goesOn: levels[Math.min(last, first + 2)] - levels[first],
      noise,
      flickers:
        Math.abs(levels[first] - levels[first - 1]) > size * WILD &&
        flickersAt(readings, first, raw, leastJump(noise, size) * 0.6),
    };
  });
}

/** Whether a stretch is more than a single reading. */
export const rests = ({start, end}: Stretch) => end > start;

/** For a single reading on the way, as in a filling or a long draw, its smaller step. Otherwise 0. */
export function stepOf(stretch: Stretch): number {
  const {into, out} = stretch;
  return !rests(stretch) && out / into > 0.1 && out / into < 10
    ? Math.min(Math.abs(into), Math.abs(out))
    : 0;
}
