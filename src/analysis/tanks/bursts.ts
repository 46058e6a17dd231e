import type {Steps} from 'tools/steps';
import {
  BATCH,
  LEAST_SPIKE,
  SPIKE_SIGMAS,
  STANDS_FOR,
  type Trace,
  type TracePoint,
} from './trace';

/** Where the level is back after a jump at `at`, if that is soon; else `at`. */
function skipBurst(points: TracePoint[], before: number, at: number): number {
  const {time, level} = points[at];
  const close = Math.abs(level - before) / 3;
  for (let next = at + 1; points[next]?.time <= time + STANDS_FOR; next++) {
    if (Math.abs(points[next].level - before) < close) {
      return next;
    }
  }
  return at;
}

/** Keeps a batch of points from `at`, and gives the next to look at. */
function keepBatch(
  points: TracePoint[],
  at: number,
  leastJump: number,
  kept: TracePoint[],
): number {
  const to = Math.min(points.length, at + BATCH);
  let before = points[at - 1].level;
  for (let count = kept.length; at < to; at++) {
    let point = points[at];
    const jump =
      point.level > before ? point.level - before : before - point.level;
    if (jump > leastJump && jump > point.noise.sigma * SPIKE_SIGMAS * 1.5) {
      at = skipBurst(points, before, at);
      point = points[at];
    }
    kept[count++] = point;
    before = point.level;
  }
  return at;
}

/** Drops runs of false echoes that are too long for a median of five. */
export function* withoutBursts({points, size}: Trace): Steps<TracePoint[]> {
  const kept = points.slice(0, 1);
  for (let at = 1; at < points.length;) {
    at = keepBatch(points, at, size * LEAST_SPIKE * 2, kept);
    yield 0.6;
  }
  return kept;
}
