/** What a call to a vaccine's maker or the programme asks for, and what came of it. */
import {report} from 'strings/report';
import {formatDuration} from 'tools/format';
import {HOUR} from 'tools/time';
import type {Period} from 'types';
import {displayOf} from '../display';
import {excessOver, isOut, SIDES} from '../episodes';
import {indexFrom} from '../series';
import {type Evaluated, type Excursion, excursionsIn} from './excursions';
import type {ProbeRecord} from './judge';
import {rangeRules} from './profiles';
import {indexReviews, type Review} from './reviews';

const text = report.record;

const totalOf = (episodes: {durationMs: number}[]) =>
  formatDuration(episodes.reduce((sum, {durationMs}) => sum + durationMs, 0));

const inBothScales = (celsius: number, limits?: number[]) =>
  (['°C', '°F'] as const)
    .map(unit => displayOf('°C', unit).text(celsius, limits))
    .join(' / ');

/** The newest reading before a time that was inside the storage range of its own time. */
function lastGoodReading(
  {series: {times, values}, profiles}: ProbeRecord,
  before: number,
) {
  for (const {start, end, profile} of [...profiles].reverse()) {
    const rules = rangeRules(profile);
    const first = indexFrom(times, start);
    for (
      let index = indexFrom(times, Math.min(before, end)) - 1;
      index >= first;
      index--
    ) {
      if (!rules.some(rule => isOut(values[index], rule))) {
        return {time: times[index], value: values[index]};
      }
    }
  }
  return undefined;
}

/** Labels and values for one excursion or more, by start. The record's series must reach back to its first reading. */
export function callFacts(
  record: ProbeRecord,
  excursions: Excursion[],
  when: (time: number) => string,
) {
  const [{start}] = excursions;
  const last = excursions.reduce((a, b) => (b.end > a.end ? b : a));
  const good = lastGoodReading(record, start);
  const unknownMs = excursions.reduce((sum, one) => sum + one.unknownMs, 0);
  const earlier = record.episodes
    .slice(record.alarmRules)
    .flatMap(episodes => episodes.filter(({end}) => end <= start));
  const peaks = SIDES.flatMap(side => {
    const own = excursions.filter(({rule}) => rule.side === side);
    return own.length === 0
      ? []
      : own.reduce((a, b) =>
          excessOver(b.peak.value, a.peak.value, side) > 0 ? b : a,
        );
  });
  return [
    [
      text.lastGood,
      good
        ? text.reading(inBothScales(good.value), when(good.time))
        : text.noGood,
    ],
    [
      text.out,
      report.span(
        when(start),
        last.endedBy === 'endOfData' ? text.stillOut : when(last.end),
      ),
    ],
    ...peaks.map(({rule, peak}) => [
      text.peak[rule.side],
      text.reading(inBothScales(peak.value, [rule.limit]), when(peak.time)),
    ]),
    [
      text.duration,
      text.lasted(
        totalOf(excursions),
        unknownMs > 0 && formatDuration(unknownMs),
      ),
    ],
    [
      text.earlier,
      text.earlierCount(
        earlier.length,
        totalOf(earlier),
        when(record.evidence.span?.start ?? start),
      ),
    ],
  ];
}

/** The excursions whose latest outcome is "Waiting for advice". A later note without an outcome closes nothing. */
export function awaitingAdvice(
  probe: Evaluated,
  reviews: readonly Review[],
): Excursion[] {
  const decided = reviews.filter(({outcome}) => outcome);
  const moments = decided
    .filter(({outcome}) => outcome === 'waiting')
    .flatMap(({seen}) => seen.map(({at}) => at));
  if (moments.length === 0) {
    return [];
  }
  const {of} = indexReviews(decided);
  const start = moments.reduce((a, b) => Math.min(a, b));
  const end = moments.reduce((a, b) => Math.max(a, b)) + 1;
  return excursionsIn(probe, {start, end}).filter(
    excursion => of(excursion).slice(-1)[0]?.outcome === 'waiting',
  );
}

/** A stretch with some time on both sides, for its chart. */
export function surroundings({start, end}: Period, now: number): Period {
  const margin = Math.max(HOUR, (end - start) / 2);
  return {
    start: start - margin,
    end: Math.min(Math.max(now, end), end + margin),
  };
}
