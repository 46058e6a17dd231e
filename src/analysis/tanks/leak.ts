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
  mean(
    nights
      .filter(night => night.verdict !== 'uneven')
      .slice(-NIGHTS_IN_RATE)
      .map(night => night.perHour),
  );

/** Each rate is given half a standard error, or noise alone would part them. */
const showLeak = (nights: Covered[]) =>
  nights.length === NIGHTS_RUNNING &&
  nights.every(night => night.verdict === 'falling') &&
  Math.max(...nights.map(({perHour, error}) => perHour - error / 2)) <=
    Math.min(...nights.map(({perHour, error}) => perHour + error / 2)) *
      RATES_AGREE;

/**
 * The nights since a leak showed, if it still does. One doubtful night does
 * not end it; a clearly slower night does, as do three with no steady fall.
 */
function leakingNights(covered: Covered[]): Covered[] {
  let run: Covered[] = [];
  covered.forEach((night, at) => {
    const latest = covered.slice(Math.max(0, at + 1 - NIGHTS_RUNNING), at + 1);
    const goesOn =
      run.length > 0 &&
      night.perHour + 2 * night.error >= rateOf(run) / RATES_AGREE &&
      latest.some(({verdict}) => verdict === 'falling');
    run = goesOn ? [...run, night] : showLeak(latest) ? latest : [];
  });
  return run;
}

export function checkLeak(nights: Night[], asOf: number): Figure<LeakCheck> {
  const covered = nights.filter(
    (night): night is Covered => 'perHour' in night,
  );
  const recent = covered.filter(night => night.end > asOf - WEEK);
  if (covered.length < NIGHTS_RUNNING || recent.length === 0) {
    return fail('tooFewNights');
  }
  const run = leakingNights(covered);
  return ok({
    possible: run.length ? {perHour: rateOf(run), since: run[0].start} : null,
    detectablePerHour: quantile(
      recent.map(night => night.detectablePerHour),
      0.5,
    ),
  });
}
