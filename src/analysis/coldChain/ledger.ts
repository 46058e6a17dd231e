import {indexFrom, type Series} from 'analysis/series';
import {furthestValues} from 'analysis/thin';
import {asPart, type Steps} from 'tools/steps';
import type {Period} from 'types';
import {lanesOf, type Lane} from './lanes';
import {
  customProfile,
  rangeRules,
  termsOf,
  type ProfileChange,
  type Term,
} from './profiles';
import {findRuns} from './runs';
import {countWhile} from './spans';
import type {Run} from './timekeeper';
import {BLOCK, total, type Band, type Readings} from './totals';

/** A whole history, read once against its profiles. Any period is judged from this. */
export interface Ledger extends Readings {
  terms: Term[];
  /** Between readings only. */
  gaps: Period[];
  /** The excursions of each alarm rule, and those from the storage range. */
  ruleRuns: Run[][];
  rangeRuns: Run[][];
}

export interface Resume {
  ledger: Ledger;
  /** Every reading before this time is as it was, with the same interval. */
  changedFrom: number;
}

const BLOCKS_A_STEP = 32;
const TOTALS_SHARE = 0.8;

/** How many blocks still stand. None do if the limits or the earlier rows differ. */
function blocksToKeep(series: Series, terms: Term[], resume?: Resume): number {
  if (
    !resume ||
    JSON.stringify(resume.ledger.terms) !== JSON.stringify(terms)
  ) {
    return 0;
  }
  const before = resume.ledger.series.times;
  const same = Math.min(
    indexFrom(before, resume.changedFrom),
    indexFrom(series.times, resume.changedFrom),
  );
  // The last unchanged reading is read again, since the next one ends its hold.
  const kept = Math.max(0, Math.floor((same - 1) / BLOCK));
  return before[kept * BLOCK] === series.times[kept * BLOCK] ? kept : 0;
}

/** Narrower by a hair than the tightest limits, since a limit may itself be out. */
function calmBand(terms: Term[]): Band {
  const {minC, maxC} = customProfile(
    terms.flatMap(({profile}) => [...profile.rules, ...rangeRules(profile)]),
  );
  return {low: (minC ?? -Infinity) + 1e-9, high: (maxC ?? Infinity) - 1e-9};
}

/**
 * Reads a series in °C against one profile or more. With `resume`, only what
 * changed is read, and the ledger given there is left as it was.
 */
export function* buildLedger(
  series: Series,
  changes: readonly ProfileChange[],
  resume?: Resume,
): Steps<Ledger> {
  if (changes.length === 0) {
    throw new RangeError('Nothing can be judged without a profile.');
  }
  const terms = termsOf(changes);
  const count = series.times.length;
  const kept = blocksToKeep(series, terms, resume);
  const earlier = kept > 0 ? resume?.ledger : undefined;
  const changedFrom = earlier ? series.times[kept * BLOCK] : -Infinity;

  const blocks = earlier?.blocks.slice(0, kept) ?? [];
  const knownGaps = earlier?.gaps ?? [];
  const gaps = knownGaps.slice(
    0,
    countWhile(knownGaps, gap => gap.end <= changedFrom),
  );
  const calm = calmBand(terms);
  for (let from = kept * BLOCK; from < count; from += BLOCK) {
    blocks.push(total(series, from, Math.min(count, from + BLOCK), gaps, calm));
    if (blocks.length % BLOCKS_A_STEP === 0) {
      yield (TOTALS_SHARE * from) / count;
    }
  }

  const readings = {
    series,
    blocks,
    worst: {high: furthestValues(series, 1), low: furthestValues(series, -1)},
  };
  const ruleLanes = lanesOf(terms, profile => profile.rules);
  const lanes: Lane[] = [...ruleLanes, ...lanesOf(terms, rangeRules)];
  const known = earlier ? [...earlier.ruleRuns, ...earlier.rangeRuns] : [];
  const keys = lanes.map(lane => JSON.stringify(lane));
  const share = (1 - TOTALS_SHARE) / lanes.length;
  const runs: Run[][] = [];
  for (let index = 0; index < lanes.length; index++) {
    // In most profiles the alarm rules are the range itself.
    const twin = runs[keys.indexOf(keys[index])];
    const done = TOTALS_SHARE + index * share;
    const finding = findRuns(
      readings,
      lanes[index],
      known[index] ?? [],
      changedFrom,
    );
    runs.push(twin ?? (yield* asPart(finding, done, done + share)));
  }
  return {
    ...readings,
    terms,
    gaps,
    ruleRuns: runs.slice(0, ruleLanes.length),
    rangeRuns: runs.slice(ruleLanes.length),
  };
}
