/** Which stretches of readings could be a false echo. */
import {indexFrom} from 'analysis/series';
import type {Steps} from 'tools/steps';
import {DAY, HOUR} from 'tools/time';
import {BUSY} from './noise';
import {leastJump, rests, stepOf, type Stretch} from './stretches';
import {STANDS_FOR, WILD} from './trace';

/** By this share of its jump, an echo may wander and the level may miss its return. */
const SLACK = 1 / 3;
/** For an echo that is small, or after which the level does not return. */
const LONGEST_DOUBTFUL_ECHO = 12 * HOUR;
/** The most of a tank that one ordinary draw takes. */
const LARGEST_DRAW = 0.08;
/** Over a longer gap in the readings, a change need not have been sudden. */
const LONGEST_JUMP = 1.5 * HOUR;
/** For so long before and after an echo, the sensor is known to have them. */
const KNOWN_FOR = 14 * DAY;

/** The stretches, from and up to, that one echo spans. */
export type Skip = [number, number];

/** Whether the level jumps away after one stretch and back, at another, to where it would have been. */
export function isUndone(
  all: Stretch[],
  [from, to]: Skip,
  size: number,
): boolean {
  const [before, after] = [all[from - 1], all[to]];
  // A reading may be caught half way to an echo. Downward, that is how a draw looks.
  const isStray = (at: number) =>
    to - from > 1 &&
    !rests(all[at]) &&
    all[at].into * all[at].out > 0 &&
    all[at].startLevel > before.endLevel;
  const first = all[isStray(from) ? from + 1 : from];
  const last = all[isStray(to - 1) && first !== all[to - 1] ? to - 2 : to - 1];
  const away = first.startLevel - before.endLevel;
  const back = after.startLevel - last.endLevel;
  const slack = Math.min(Math.abs(away), Math.abs(back)) * SLACK;
  const time = after.start - before.end;
  const gain = after.startLevel - before.endLevel;
  const length = last.end - first.start;
  const isFar = Math.abs(away) > size * WILD;
  const isSettled = (at: number) =>
    rests(all[at]) ||
    at === 0 ||
    at === all.length - 1 ||
    (isFar && !stepOf(all[at]));
  return (
    gain <= slack &&
    gain >= -Math.max(slack, away) - before.noise.fallRate * BUSY * time &&
    isSettled(from - 1) &&
    isSettled(to) &&
    after.goesOn <= slack &&
    away * back < 0 &&
    (isFar || length <= LONGEST_DOUBTFUL_ECHO) &&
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

/** Whether two jumps look like a pump and one ordinary draw. */
function looksPumped(into: number, out: number, size: number): boolean {
  const fall = -Math.min(into, out);
  return (
    fall > 0 && fall < Math.min(size * LARGEST_DRAW, Math.max(into, out) / 2)
  );
}

/**
 * Whether stretches are echoes although the level changed meanwhile, or the
 * record ends. A fall at its end is never passed over, as it may be a burst.
 */
export function isSuspect(
  all: Stretch[],
  [from, to]: Skip,
  size: number,
): boolean {
  const resting = all.slice(from, to).filter(rests);
  const [before, last] = [all[from - 1], all[to - 1]];
  if (
    resting.length === 0 ||
    !resting.every(({suspect}) => suspect) ||
    looksPumped(resting[0].into, resting[resting.length - 1].out, size) ||
    all[from].start - before?.end > LONGEST_JUMP
  ) {
    return false;
  }
  return (
    to < all.length ||
    (rests(before) &&
      last.endLevel > before.endLevel &&
      [...resting, last].every(({suspect}) => suspect === 'known'))
  );
}

/** Marks the flat stretches that look like the echoes of the weeks around them. */
export function* markSuspects(
  all: Stretch[],
  skips: Skip[],
  size: number,
): Steps<void> {
  const echoes = skips
    .map(([from, to]) => ({
      ...all[from],
      length: all[to].start - all[from].start,
      jump: all[from].startLevel - all[from - 1].endLevel,
    }))
    .filter(
      ({jump, length}) => Math.abs(jump) > size * WILD && length >= STANDS_FOR,
    );
  const starts = echoes.map(({start}) => start);
  for (const [at, stretch] of all.entries()) {
    const {start, end, startLevel, endLevel, into, out, noise} = stretch;
    const close = leastJump(noise, size) * 1.5;
    const around = echoes
      .slice(
        indexFrom(starts, start - KNOWN_FOR),
        indexFrom(starts, start + KNOWN_FOR),
      )
      .filter(
        ({length}) =>
          end - start <= Math.max(LONGEST_DOUBTFUL_ECHO, 2 * length),
      );
    // Water that was poured in, or is about to be, is real.
    const isPoured = [all[at - 1], all[at + 1]].some(
      other =>
        other?.into > 0 &&
        (stepOf(other) > 0 || (other.start > start && other.goesOn > close)),
    );
    if (Math.abs(endLevel - startLevel) > close) {
      continue;
    }
    if (around.some(echo => Math.abs(echo.startLevel - startLevel) <= close)) {
      stretch.suspect = 'known';
    } else if (
      around.length > 0 &&
      !isPoured &&
      ![into, out].some(jump => Math.abs(jump) <= size * WILD) &&
      !(into < 0 && out < 0)
    ) {
      stretch.suspect = 'new';
    }
    if (at % 256 === 0) {
      yield 0.45;
    }
  }
}

/** When the level jumped to where it still is, if that may yet prove an echo. */
export function doubtSince(
  all: Stretch[],
  skips: Skip[],
  size: number,
): number {
  let since = Infinity;
  for (let at = all.length - 1; at > 0; at--) {
    const stretch = all[at];
    const isSkipped = skips.some(([from, to]) => at >= from && at < to);
    if (rests(stretch) && !stretch.suspect && !isSkipped) {
      break;
    }
    const isSudden = stretch.start - all[at - 1].end <= LONGEST_JUMP;
    if (
      stretch.suspect &&
      !isSkipped &&
      isSudden &&
      Math.abs(stretch.into) > size * WILD
    ) {
      since = all[at - 1].end;
    }
    if (all[all.length - 1].end - stretch.start > LONGEST_DOUBTFUL_ECHO) {
      break;
    }
  }
  return since;
}
