/** Which stretches of readings could be a false echo. */
import {indexFrom} from 'analysis/series';
import type {Steps} from 'tools/steps';
import {DAY, HOUR} from 'tools/time';
import {BUSY} from './noise';
import {leastJump, rests, stepOf, type Stretch} from './stretches';
import {STANDS_FOR, WILD} from './trace';

/** By this share of its jump, an echo may wander and the level may miss its return. */
const SLACK = 1 / 3;
/** Levels within this many of the least jump are the same. */
const SAME_LEVEL = 1.5;
/** For an echo that is small, or after which the level does not return. */
const LONGEST_DOUBTFUL_ECHO = 12 * HOUR;
/** The most of a tank that one ordinary draw takes. */
const LARGEST_DRAW = 0.08;
/** Over a longer gap in the readings, a change need not have been sudden. */
const LONGEST_JUMP = 7 * HOUR;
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
  const isPouring =
    first.goesOn > slack ||
    (first.out > 0 && stepOf(first) > 0) ||
    (before.goesOn > slack && before.end - before.start < STANDS_FOR);
  return (
    gain <= slack &&
    gain >= -Math.max(slack, away) - before.noise.fallRate * BUSY * time &&
    isSettled(from - 1) &&
    isSettled(to) &&
    after.goesOn <= slack &&
    (away < 0 || !isPouring) &&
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
    (looksPumped(resting[0].into, last.out, size) &&
      !all[from].flickers &&
      !all[to]?.flickers) ||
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

/** Whether a flat stretch at no known echo's level may be an echo: it flickers, or stands between far jumps on a sensor that has echoes. */
function mayBeNewEcho(
  all: Stretch[],
  at: number,
  hasEchoes: boolean,
  size: number,
): boolean {
  const [before, stretch, after] = [all[at - 1], all[at], all[at + 1]];
  const {start, end, into, out, noise} = stretch;
  const close = leastJump(noise, size) * SAME_LEVEL;
  // Water that was poured in, or is about to be, is real.
  const isPoured =
    (before?.into > 0 && stepOf(before) > 0) ||
    (after?.into > 0 && (stepOf(after) > 0 || after.goesOn > close));
  if (stretch.flickers || (after?.flickers && !isPoured)) {
    return hasEchoes || end - start <= LONGEST_DOUBTFUL_ECHO;
  }
  // An echo that begins during a pouring ends in a jump up to water that is drawn on.
  const cutsPouring =
    into > 0 &&
    out > 0 &&
    rests(stretch) &&
    after.startLevel - after.endLevel > close / 2;
  return (
    hasEchoes &&
    (!isPoured || cutsPouring) &&
    ![into, out].some(jump => Math.abs(jump) <= size * WILD) &&
    (before?.suspect === 'known' || !(into < 0 && out < 0))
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
    const {start, end, startLevel, endLevel, noise} = stretch;
    const close = leastJump(noise, size) * SAME_LEVEL;
    const around = echoes
      .slice(
        indexFrom(starts, start - KNOWN_FOR),
        indexFrom(starts, start + KNOWN_FOR),
      )
      .filter(
        ({length}) =>
          end - start <= Math.max(LONGEST_DOUBTFUL_ECHO, 2 * length),
      );
    if (Math.abs(endLevel - startLevel) > close) {
      continue;
    }
    if (around.some(echo => Math.abs(echo.startLevel - startLevel) <= close)) {
      stretch.suspect = 'known';
    } else if (mayBeNewEcho(all, at, around.length > 0, size)) {
      stretch.suspect =
        stretch.flickers && at === all.length - 1 ? 'known' : 'new';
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
