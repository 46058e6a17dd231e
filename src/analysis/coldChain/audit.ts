import {report as text} from 'strings/report';
import type {Period} from 'types';
import {awaitingAdvice} from './excursionRecord';
import {alarmsOf, type Evaluated, type Excursion} from './excursions';
import {indexReviews, type Review} from './reviews';
import {type Circumstances, type Finding, findVerdict} from './verdict';
import {explainVerdict} from './wording';
import {isMisdated} from './wrongClock';

/** A corrected zone, unit or offset can take an excursion away. These are the notes that it leaves. */
export function strayReviews(
  {period, excursions}: Finding,
  reviews: readonly Review[],
): Review[] {
  const placed = new Set(excursions.flatMap(indexReviews(reviews).of));
  return reviews.filter(
    review =>
      review.about !== 'standstill' &&
      !placed.has(review) &&
      review.seen.some(({at}) => at >= period.start && at < period.end),
  );
}

/** What a report says of a period: its verdict, and a device's reviews that bear on it. */
export function audit(
  probe: Evaluated,
  period: Period,
  circumstances: Circumstances,
) {
  const finding = findVerdict(probe, period, circumstances);
  const {now, reviews} = circumstances;
  const index = indexReviews(reviews ?? []);
  const awaitsReview = (excursion: Excursion) =>
    !!reviews && excursion.alarm && index.stateOf(excursion) !== 'reviewed';

  // They may belong in any gap, unless a review shows that they came before the period.
  const misdated =
    now !== undefined &&
    finding.gaps.length > 0 &&
    !isMisdated(period.start, now)
      ? alarmsOf(probe).filter(
          alarm =>
            isMisdated(alarm.start, now) &&
            (awaitsReview(alarm) ||
              index.of(alarm).some(({at}) => at >= period.start)),
        )
      : [];
  const otherNotes = strayReviews(finding, reviews ?? []);
  const counted = [
    [finding.excursions.filter(awaitsReview), text.facts.unreviewed],
    [
      awaitingAdvice(probe, reviews ?? []).filter(
        ({start, end}) => start < period.end && end > period.start,
      ),
      text.record.awaiting,
    ],
    [misdated, text.misdated.count],
    [
      otherNotes.filter(({about}) => about !== 'standstill' && about.alarm),
      text.otherNotes.count,
    ],
  ] as const;

  return {
    finding,
    reasons: [
      ...explainVerdict(finding),
      ...counted.flatMap(([{length}, say]) => (length ? say(length) : [])),
    ],
    misdated,
    otherNotes,
    reviewsOf: index.of,
    awaitsReview,
  };
}
