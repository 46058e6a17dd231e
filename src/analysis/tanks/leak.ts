import {fail, ok} from 'tools/result';
import type {Period} from 'types';
import {WEEK} from './noise';
import {mean, quantile} from './numbers';
import type {Figure, LeakCheck, Night, NightFit} from './types';

const NIGHTS_RUNNING = 3;
const RATES_AGREE = 1.5;
const NIGHTS_IN_RATE = 7;

type Covered = Period & NightFit;

const rateOf = (nights: Covered[]) =>
  mean(nights.slice(-NIGHTS_IN_RATE).map(night => night.perHour));

/** Each rate is given half a standard error, or noise alone would part them. */
const showLeak = (nights: Covered[]) =>
  nights.length === NIGHTS_RUNNING &&
  nights.every(night => night.verdict === 'falling') &&
  Math.max(...nights.map(({perHour, error}) => perHour - error / 2)) <=
    Math.min(...nights.map(({perHour, error}) => perHour + error / 2)) *
      RATES_AGREE;

/**
 * The nights since a leak showed, if it still does. A night with a draw
 * neither shows a leak nor breaks the streak. One doubtful night does not end a
 * leak, but a clearly slower one does.
 */
function leakingNights(covered: Covered[]): Covered[] {
  const calm: Covered[] = [];
  let streak: Covered[] = [];
  for (const night of covered) {
    const isCalm = night.verdict !== 'uneven';
    if (isCalm) {
      calm.push(night);
    }
    const latest = calm.slice(-NIGHTS_RUNNING);
    const goesOn =
      streak.length > 0 &&
      night.perHour + 2.5 * night.error >= rateOf(streak) / RATES_AGREE &&
      latest.some(({verdict}) => verdict === 'falling');
    if (!goesOn) {
      streak = isCalm && showLeak(latest) ? latest : [];
    } else if (isCalm) {
      streak.push(night);
    }
  }
  return streak;
}

export function checkLeak(nights: Night[], asOf: number): Figure<LeakCheck> {
  const covered = nights.filter(
    (night): night is Covered => 'perHour' in night,
  );
  const recent = covered.filter(night => night.end > asOf - WEEK);
  if (covered.length < NIGHTS_RUNNING || recent.length === 0) {
    return fail('tooFewNights');
  }
  const streak = leakingNights(covered);
  return ok({
    possible: streak.length
      ? {perHour: rateOf(streak), since: streak[0].start}
      : null,
    detectablePerHour: quantile(
      recent.map(night => night.detectablePerHour),
      0.5,
    ),
  });
}
