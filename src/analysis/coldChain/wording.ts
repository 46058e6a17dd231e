import {report as text} from 'strings/report';
import {formatDuration, formatNumber} from 'tools/format';
import type {TemperatureUnit} from 'types';
import {displayOf} from '../display';
import {delayOf, type Rule} from '../episodes';
import type {DailyCheck} from './checks';
import type {Excursion} from './excursions';
import type {Profile} from './profiles';
import {indexReviews, type Review} from './reviews';
import type {Doubt, Finding} from './verdict';
import {spansClockReset} from './wrongClock';

/** Every limit of the profiles, so that no reading is rounded onto one. */
export const limitsOf = (profiles: readonly Profile[]): number[] => [
  ...new Set(
    profiles
      .flatMap(({minC, maxC, rules}) => [
        minC,
        maxC,
        ...rules.map(rule => rule.limit),
      ])
      .filter(limit => limit !== null),
  ),
];

/** Rounded down, so that a period with a gap never reads as 100%. */
export const formatCoverage = (coverage: number) =>
  coverage >= 1
    ? '100%'
    : `${formatNumber(Math.min(999, Math.floor(coverage * 1000 + 1e-9)) / 10, 1)}%`;

/** `2 °C to 8 °C` */
export function describeRange({minC, maxC}: Profile, unit: TemperatureUnit) {
  const [min, max] = [minC, maxC].map(limit =>
    limit === null ? null : displayOf('°C', unit).exact(limit),
  );
  if (min && max) {
    return text.range.between(min, max);
  }
  if (max) {
    return text.range.upTo(max);
  }
  return min ? text.range.from(min) : text.range.open;
}

/** `At or above 8 °C` */
export const describeLimit = (rule: Rule, unit: TemperatureUnit) =>
  text.limit[rule.side][rule.limitItselfIsOut ? 'atOrBeyond' : 'beyond'](
    displayOf('°C', unit).exact(rule.limit),
  );

/** `At or above 8 °C for 10 h at a stretch` */
export function describeRule(rule: Rule, unit: TemperatureUnit): string {
  const limit = describeLimit(rule, unit);
  if (delayOf(rule) === 0) {
    return text.rule.atOnce(limit);
  }
  const delay = formatDuration(delayOf(rule));
  return rule.mode === 'cumulative'
    ? text.rule.cumulative(limit, delay)
    : text.rule.single(limit, delay);
}

/** `Alarm`, `Possible alarm` or `Too short for an alarm` */
export function describeOutcome({alarm, possibleAlarm, endedBy}: Excursion) {
  if (alarm || possibleAlarm) {
    return alarm ? text.outcome.alarm : text.outcome.possible;
  }
  return endedBy === 'endOfData' ? text.outcome.notYet : text.outcome.short;
}

/** `AB, 5 Jan 2027, 09:40: Door left open`. A note that does not cover its alarm says so first. */
export function describeReview(
  review: Review,
  when: (time: number) => string,
  excursion?: Excursion,
) {
  const {initials, at, note, stock, caseNumber, outcome} = review;
  const signed = text.excursions.review(
    initials,
    when(at),
    [
      note,
      stock && text.named(text.record.stock, stock),
      caseNumber && text.named(text.record.caseNumber, caseNumber),
      outcome && text.named(text.record.outcome, text.record.outcomes[outcome]),
    ]
      .filter(Boolean)
      .join('\n')
      .replace(/\s*\n\s*\n\s*/g, '\n\n'),
  );
  return excursion?.alarm &&
    indexReviews([review]).stateOf(excursion) !== 'reviewed'
    ? text.excursions.outgrown(signed)
    : signed;
}

/** `Incomplete (log not read first)`, for a period or a daily check. */
export function describeVerdict({
  verdict,
  synced = true,
  doubts = [],
}: Pick<DailyCheck, 'verdict' | 'doubts'> & {synced?: boolean}) {
  const whys = [
    ...(synced ? [] : [text.checks.notSynced]),
    ...(verdict === 'incomplete' ? doubts : []).map(
      doubt => text.doubts[doubt].brief,
    ),
  ];
  return text.verdict[verdict] + (whys.length ? ` (${whys.join(', ')})` : '');
}

/** What to do about each doubt. */
export const adviseOn = ({doubts}: {doubts: readonly Doubt[]}) =>
  doubts.map(doubt => text.doubts[doubt].advice);

function describeDoubt(
  doubt: Doubt,
  {period, coveredMs, gaps, sparse, stuck, conflicts}: Finding,
) {
  const {reason} = text;
  switch (doubt) {
    case 'gap':
      return gaps.length > 0
        ? reason.gaps(formatDuration(period.end - period.start - coveredMs))
        : [];
    case 'sparse':
      return reason.sparse(
        formatDuration(
          sparse.reduce((most, {spacingMs}) => Math.max(most, spacingMs), 0),
        ),
      );
    case 'stuck':
      return reason.stuck(
        formatDuration(Math.max(...stuck.map(({start, end}) => end - start))),
      );
    case 'clock':
      return spansClockReset(period) ? reason.clockReset : reason.clockAhead;
    case 'conflict':
      return reason.conflicts(conflicts.length);
    default:
      return reason[doubt];
  }
}

/** The reasons for a verdict, gravest first, with the time outside the range last. */
export function explainVerdict(finding: Finding): string[] {
  const {verdict, doubts, excursions, outsideMs} = finding;
  const {reason} = text;
  if (verdict === 'noData') {
    return [reason.noData];
  }
  const alarms = excursions.filter(({alarm}) => alarm).length;
  const possible = excursions.filter(each => each.possibleAlarm).length;
  return [
    ...(alarms > 0 ? [reason.alarms(alarms)] : []),
    ...(possible > 0 ? [reason.possibleAlarms(possible)] : []),
    ...doubts.flatMap(doubt => describeDoubt(doubt, finding)),
    outsideMs > 0
      ? reason.outside(formatDuration(outsideMs))
      : reason.neverOutside,
  ];
}
