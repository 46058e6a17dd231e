/** A review covers what its signer saw, and nothing that became known later. */
import {DAY, MINUTE} from 'tools/time';
import {z} from 'zod';
import {excessOver, sideSchema, type Standstill} from '../episodes';
import {countWhile} from '../spans';
import type {Excursion} from './excursions';

/** An alarm that grows by either after its review needs another. */
const LONGER_MS = 30 * MINUTE;
const FURTHER_C = 1;

/**
 * An excursion as it stood when it was signed. A sync can move its start and
 * end, but `at`, a moment when it was out, stays inside it. Format 1 kept no more.
 */
const seenSchema = z.object({
  at: z.number(),
  durationMs: z.number().optional(),
  peakC: z.number().optional(),
  conflicts: z.number().optional(),
});

export const initialsSchema = z.string().trim().min(1).max(12);
export const noteSchema = z.string().trim().min(1).max(2000);

/** What the maker or the programme said. The app itself never rules on stock. */
export const OUTCOMES = ['waiting', 'keep', 'discard', 'noStock'] as const;

export const reviewSchema = z.object({
  at: z.number(),
  note: noteSchema,
  initials: initialsSchema,
  stock: noteSchema.optional(),
  caseNumber: z.string().trim().min(1).max(60).optional(),
  outcome: z.enum(OUTCOMES).optional(),
  /** Excursions of one rule, or a stretch in which the probe stood still. */
  about: z.union([
    z.object({ruleIndex: z.number(), side: sideSchema, alarm: z.boolean()}),
    z.literal('standstill'),
  ]),
  seen: z.array(seenSchema).min(1),
});

export type Review = z.infer<typeof reviewSchema>;
/** What the signer writes. */
export type Signature = Omit<Review, 'at' | 'about' | 'seen'>;
type Subject = Pick<Review, 'about' | 'seen'>;

/** What a note on these excursions covers: one review for each rule. */
export function subjectsOf(excursions: readonly Excursion[]): Subject[] {
  const byRule = new Map<string, Subject>();
  for (const {
    ruleIndex,
    rule,
    alarm,
    start,
    peak,
    durationMs,
    conflicts,
  } of excursions) {
    const id = [ruleIndex, rule.side, alarm].join();
    const subject = byRule.get(id) ?? {
      about: {ruleIndex, side: rule.side, alarm},
      seen: [],
    };
    byRule.set(id, subject);
    // The peak may be a reading from before its limit was set.
    subject.seen.push({
      at: Math.max(start, peak.time),
      durationMs,
      peakC: peak.value,
      conflicts,
    });
  }
  return [...byRule.values()];
}

export const subjectOfStandstill = ({start, end}: Standstill): Subject => ({
  about: 'standstill',
  seen: [{at: start, durationMs: end - start}],
});

export const reviewsOfStandstill = (
  reviews: readonly Review[],
  {start, end}: Standstill,
) =>
  reviews.filter(
    ({about, seen: [{at, durationMs = 0}]}) =>
      about === 'standstill' && at < end && at + durationMs > start,
  );

/** A probe that stands still for another day is in doubt again. */
export const acceptsStandstill = (
  reviews: readonly Review[],
  stretch: Standstill,
) =>
  reviewsOfStandstill(reviews, stretch).some(
    ({seen: [{at, durationMs = 0}]}) => stretch.end < at + durationMs + DAY,
  );

/** `outgrown` was reviewed, but has since proved longer or worse. */
export type ReviewState = 'reviewed' | 'outgrown' | 'unreviewed';

/** Finds the reviews of an excursion. */
export function indexReviews(reviews: readonly Review[]) {
  const all = reviews
    .flatMap(review => review.seen.map(seen => ({seen, review})))
    .sort((a, b) => a.seen.at - b.seen.at);

  const find = ({start, end, ruleIndex, rule}: Excursion) =>
    all
      .slice(
        countWhile(all, ({seen}) => seen.at < start),
        countWhile(all, ({seen}) => seen.at < end),
      )
      .flatMap(({seen, review}) => {
        const {about} = review;
        return about !== 'standstill' &&
          about.ruleIndex === ruleIndex &&
          about.side === rule.side
          ? {seen, review, wasAlarm: about.alarm}
          : [];
      });

  return {
    /** Oldest first. */
    of: (excursion: Excursion): Review[] =>
      [...new Set(find(excursion).map(({review}) => review))].sort(
        (a, b) => a.at - b.at,
      ),

    /** A note written before an excursion became an alarm is no review of that alarm. */
    stateOf(alarm: Excursion): ReviewState {
      const signed = find(alarm).filter(({wasAlarm}) => wasAlarm);
      const stillHolds = signed.some(
        ({
          seen: {durationMs, peakC = alarm.peak.value, conflicts = 0},
          review,
        }) =>
          (durationMs === undefined
            ? alarm.end - review.at
            : alarm.durationMs - durationMs) < LONGER_MS &&
          excessOver(alarm.peak.value, peakC, alarm.rule.side) < FURTHER_C &&
          (durationMs === undefined || alarm.conflicts <= conflicts),
      );
      return stillHolds
        ? 'reviewed'
        : signed.length > 0
          ? 'outgrown'
          : 'unreviewed';
    },
  };
}

export type ReviewIndex = ReturnType<typeof indexReviews>;
