import {within} from 'analysis/series';
import {report as text} from 'strings/report';
import type {Period} from 'types';
import type {Excursion} from './excursions';
import {judge, type Judgement} from './judge';
import type {Ledger} from './ledger';
import {
  alarmsOf,
  coversAlarm,
  matcher,
  strayReviews,
  type Review,
} from './records';
import {explainVerdict} from './wording';
import {isMisdated} from './wrongClock';

export interface DeviceRecords {
  reviews: readonly Review[];
  /** Alarms that were raised and never reviewed, and that the ledger no longer shows. */
  withdrawn?: readonly Excursion[];
}

/** What a report says of a period: its readings, and a device's records that bear on them. */
export function audit(
  ledger: Ledger,
  period: Period,
  now: number,
  device?: DeviceRecords,
) {
  const read = judge(ledger, period, device && now);
  const reviews = device?.reviews ?? [];
  const reviewsOf = matcher(reviews);
  const awaitsReview = (excursion: Excursion) =>
    !!device && excursion.alarm && !coversAlarm(reviewsOf(excursion));
  const withdrawn = (device?.withdrawn ?? []).filter(
    ({start, end}) => start < period.end && end > period.start,
  );
  // They may belong in any gap, unless a review shows that they came before the
  // period. It does not if the clock was reset again and wrote the same times twice.
  const misdated = (
    device && read.gaps.length > 0 && !isMisdated(period.start, now)
      ? alarmsOf(ledger, now)
      : []
  ).filter(
    alarm =>
      isMisdated(alarm.start, now) &&
      (reviewsOf(alarm).every(({at}) => at >= period.start) ||
        within(ledger.series, alarm).conflicts.length > 0),
  );
  const otherNotes = strayReviews(read, reviews);
  const judgement: Judgement =
    read.verdict === 'noAlarm' && withdrawn.length > 0
      ? {...read, verdict: 'incomplete'}
      : read;
  const counted = [
    [read.excursions.filter(awaitsReview), text.facts.unreviewed],
    [misdated, text.misdated.count],
    [withdrawn, text.withdrawn.count],
    [otherNotes.filter(({mark}) => mark.alarm), text.otherNotes.count],
  ] as const;
  return {
    judgement,
    reasons: [
      ...explainVerdict(judgement),
      ...counted.flatMap(([{length}, say]) => (length ? say(length) : [])),
    ],
    withdrawn,
    misdated,
    otherNotes,
    reviewsOf,
    awaitsReview,
  };
}
