import {displayOf} from 'analysis/display';
import {
  adviseOn,
  describeLimit,
  describeOutcome,
  describeRange,
  describeRule,
  explainVerdict,
  formatCoverage,
  isSuspectPeak,
  limitsOf,
  type Judgement,
  type Profile,
} from 'analysis/coldChain';
import type {Point, Series} from 'analysis/series';
import {report as text} from 'strings/report';
import {formatDateTime, formatDuration} from 'tools/format';
import {MINUTE} from 'tools/time';
import type {Period, TemperatureUnit, Zone} from 'types';
import {jsonTime} from '../logInput';

export function toJson(
  judgement: Judgement,
  series: Series,
  profile: Profile,
  zone: Zone,
) {
  const {verdict, min, max, meanC, mktC} = judgement;
  const time = (moment?: number | null) =>
    typeof moment === 'number' ? jsonTime(moment, zone) : null;
  const span = ({start, end}: Period) => ({start: time(start), end: time(end)});
  return {
    verdict,
    doubts: judgement.doubts,
    coveragePct: judgement.coverage * 100,
    minC: min?.value ?? null,
    minAt: time(min?.time),
    maxC: max?.value ?? null,
    maxAt: time(max?.time),
    meanC,
    mktC,
    minutesOutsideRange:
      verdict === 'noData' ? null : judgement.outsideMs / MINUTE,
    period: span(judgement.period),
    gaps: judgement.gaps.map(span),
    conflicts: judgement.conflicts.map(row => ({
      at: time(row.time),
      valueC: row.value,
    })),
    rules: profile.rules.map(({side, limit, ...rule}, index) => {
      const own = judgement.excursions.filter(
        ({ruleIndex}) => ruleIndex === index,
      );
      return {
        side,
        limitC: limit,
        ...rule,
        minutesOut:
          own.reduce((sum, each) => sum + each.durationMs, 0) / MINUTE,
        alarm: own.some(({alarm}) => alarm),
        excursions: own.map(each => ({
          ...span(each),
          durationMin: each.durationMs / MINUTE,
          unknownMin: each.unknownMs / MINUTE,
          peakC: each.peak.value,
          endedBy: each.endedBy,
          alarm: each.alarm,
          alarmAt: time(each.alarmAt),
          possibleAlarm: each.possibleAlarm,
          suspect: isSuspectPeak(series, each),
        })),
      };
    }),
  };
}

const MOST_LISTED = 50;

function list(title: string, lines: string[]): string[] {
  const rest = lines.length - MOST_LISTED;
  const shown = [
    ...lines.slice(0, MOST_LISTED),
    ...(rest > 0 ? [`and ${rest} more: --json lists them all`] : []),
  ];
  return lines.length ? ['', title, ...shown.map(line => `  ${line}`)] : [];
}

export function toText(
  judgement: Judgement,
  series: Series,
  profile: Profile,
  {probe, unit, zone}: {probe: string; unit: TemperatureUnit; zone: Zone},
): string {
  const {verdict, period, min, max, meanC, mktC, excursions, gaps} = judgement;
  const {facts, figures} = text;
  const limits = limitsOf([profile]);
  const degrees = (celsius: number) =>
    displayOf('°C', unit).text(celsius, limits);
  const when = (time: number) => formatDateTime(time, zone);
  const span = ({start, end}: Period) => text.span(when(start), when(end));
  const reading = (point: Point | null) =>
    point && `${degrees(point.value)} on ${when(point.time)}`;
  const {name, basis} = text.profile[profile.id];
  const rows: [string, string | null][] = [
    [facts.probe, probe],
    [facts.period, `${span(period)} (${zone.name})`],
    [facts.profile, `${name}. ${basis}.`],
    [facts.limits, describeRange(profile, unit)],
    ...profile.rules.map((rule, index): [string, string] => [
      index ? '' : facts.rules,
      describeRule(rule, unit),
    ]),
    [figures.coverage, formatCoverage(judgement.coverage)],
    [figures.min, reading(min)],
    [figures.max, reading(max)],
    [figures.mean, meanC === null ? null : degrees(meanC)],
    [
      'MKT',
      mktC === null
        ? null
        : `${degrees(mktC)} over ${formatDuration(judgement.coveredMs)}`,
    ],
  ];
  const excursionLines = (alarm: boolean) =>
    excursions
      .filter(each => each.alarm === alarm)
      .map(each =>
        [
          span(each),
          `${describeLimit(each.rule, unit)} for ${formatDuration(each.durationMs)}, peak ${degrees(each.peak.value)}`,
          !alarm && describeOutcome(each),
          isSuspectPeak(series, each) && text.suspect,
        ]
          .filter(Boolean)
          .join('  '),
      );
  return [
    `${text.verdict[verdict]}: ${explainVerdict(judgement).join('; ')}`,
    ...adviseOn(judgement),
    '',
    ...rows.flatMap(([label, value]) =>
      value ? label.padEnd(15) + value : [],
    ),
    ...list('Alarms', excursionLines(true)),
    ...list('Other excursions', excursionLines(false)),
    ...list(
      text.gaps.title,
      gaps.map(gap => `${span(gap)}  ${formatDuration(gap.end - gap.start)}`),
    ),
  ].join('\n');
}
