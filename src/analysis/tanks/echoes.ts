/**
 * A sensor may rest on a false echo for hours. The readings are cut at their
 * jumps into stretches, and of all ways to pass over some as echoes, the one
 * that leaves least to explain is taken. Judging each jump alone would take
 * the true level between two echoes for an echo.
 */
import type {Steps} from 'tools/steps';
import {DAY, HOUR} from 'tools/time';
import {
  doubtSince,
  isSuspect,
  isUndone,
  markSuspects,
  type Skip,
} from './echoRules';
import {BUSY, type Readings} from './noise';
import {leastJump, rests, stepOf, type Stretch, stretchesOf} from './stretches';
import {type Batch, type Echo, WILD} from './trace';

const LONGEST_ECHO = 2 * DAY;
/** So many wrong readings in a row are an echo, however far apart they lie. */
const LONE_READINGS = 2;
const MOST_STRETCHES = 30;
/** Passing over this much time weighs as much as the jump that it spares. */
const TIME_FOR_A_JUMP = 4 * DAY;
/** Use or filling that would be passed over weighs this many times its size. */
const DRIFT_WEIGHT = 8;
/** As shares of the tank: what it weighs to believe a jump that flickers, and a suspect that has stood still for long. */
const FLICKER_WEIGHT = 0.5;
const TRUST_WEIGHT = {known: 1, new: 0.5};
const LONG_STILL = 6 * HOUR;

/**
 * How unlikely a change of the true level after a stretch is. Small draws are
 * everyday. Setting off counts extra, so one change is likelier than two.
 */
function costOfChange(
  rise: number,
  from: Stretch | undefined,
  size: number,
): number {
  const setOff = from && rests(from) ? size * WILD * 2 : 0;
  const far = Math.abs(rise) > size * WILD ? Math.abs(rise) / 2 + setOff : 0;
  return Math.max(0, rise) + far;
}

/** How unlikely it is that water rose at once to or from a suspect's level, where nobody drew on it. */
function costOfTrust(rise: number, from: Stretch, to: Stretch, size: number) {
  const weightOf = ({suspect, start, end}: Stretch) =>
    suspect
      ? TRUST_WEIGHT[suspect] * Math.min(1, (end - start) / LONG_STILL)
      : 0;
  const isPoured = from.last + 1 === to.first && (stepOf(from) || stepOf(to));
  return rise > (size * WILD) / 2 && !isPoured
    ? size * (weightOf(to) + weightOf(from) / 2)
    : 0;
}

/** The echoes whose removal leaves the least to explain, by dynamic programming. */
function* chooseSkips(all: Stretch[], size: number): Steps<Skip[]> {
  const {abs} = Math;
  const count = all.length;
  // For each stretch, and for the end: the least cost up to it, and the first stretch passed over before it.
  const costs = new Float64Array(count + 1);
  const skipsFrom = new Int32Array(count + 1);
  for (let to = 1; to <= count; to++) {
    const after: Stretch | undefined = all[to];
    const last = all[to - 1];
    skipsFrom[to] = to;
    costs[to] = costs[to - 1];
    if (after) {
      costs[to] +=
        costOfChange(last.out, last, size) +
        costOfTrust(last.out, last, after, size) +
        (after.flickers ? size * FLICKER_WEIGHT : 0);
    }
    // An echo goes nowhere, so what looks like use or filling counts against it.
    let drift = 0;
    let [low, high] = [Infinity, -Infinity];
    let steps = after ? Math.min(stepOf(after), size * WILD) * 2 : 0;
    for (let from = to - 1; from >= 0 && to - from <= MOST_STRETCHES; from--) {
      const before: Stretch | undefined = all[from - 1];
      const first = all[from];
      if (
        !(before ?? after) ||
        (last.end - first.start > LONGEST_ECHO &&
          last.last - first.first >= LONE_READINGS)
      ) {
        break;
      }
      const jump = first === last ? 0 : first.out;
      const isFar = abs(jump) > size * WILD;
      drift += first.endLevel - first.startLevel + (isFar ? 0 : jump);
      steps += Math.min(stepOf(first), size * WILD);
      low = Math.min(low, first.startLevel);
      high = Math.max(high, first.startLevel);
      const level = before?.endLevel ?? after.startLevel;
      const time = (after?.start ?? last.end) - first.start;
      const gain = (after?.startLevel ?? level) - level;
      const use = Math.min(
        Math.max(0, -gain),
        first.noise.fallRate * BUSY * time,
      );
      const cost =
        (before ? costs[from - 1] : 0) +
        costOfChange(gain + use, before, size) +
        (before && after ? costOfTrust(gain + use, before, after, size) : 0) +
        Math.max(high - level, level - low) *
          Math.min(1, time / TIME_FOR_A_JUMP) +
        Math.max(0, abs(drift) - leastJump(first.noise, size)) * DRIFT_WEIGHT +
        steps;
      if (
        cost < costs[to] &&
        ((before && after && isUndone(all, [from, to], size)) ||
          isSuspect(all, [from, to], size))
      ) {
        costs[to] = cost;
        skipsFrom[to] = from;
      }
    }
    if (to % 128 === 0) {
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

/** The false echoes among readings that are free of spikes, each with its readings from and up to. `raw` has the spikes too. */
export function* findEchoes(
  readings: Readings,
  raw: Readings,
  batches: Batch[],
  size: number,
): Steps<{echoes: (Echo & {from: number; to: number})[]; doubtSince: number}> {
  const all = yield* stretchesOf(readings, raw, batches, size);
  let skips = yield* chooseSkips(all, size);
  if (skips.length > 0 || all.some(({flickers}) => flickers)) {
    yield* markSuspects(all, skips, size);
    skips = yield* chooseSkips(all, size);
  }
  const echoes = skips.map(([from, to]) => ({
    from: all[from].first,
    to: all[to - 1].last + 1,
    start: all[from - 1]?.end ?? all[from].start,
    first: all[from].start,
    end: all[to]?.start ?? all[to - 1].end,
    before: all[from - 1]?.endLevel ?? all[to].startLevel,
    level: all[from].startLevel,
  }));
  return {echoes, doubtSince: doubtSince(all, skips, size)};
}
