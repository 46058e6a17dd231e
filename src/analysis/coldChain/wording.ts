import {converter} from 'analysis/units';
import {report as text} from 'strings/report';
import {formatDuration, formatNumber} from 'tools/format';
import type {TemperatureUnit} from 'types';
import type {Excursion} from './excursions';
import type {Judgement} from './judge';
import type {Profile} from './profiles';
import {addsUpExcursions, delayOf, type Rule} from './rules';
import {spansClockReset} from './wrongClock';

const toFahrenheit = converter('°C', '°F');

export const inUnit = (celsius: number, unit: TemperatureUnit) =>
  unit === '°F' && toFahrenheit ? toFahrenheit(celsius) : celsius;

/** `5.0 °C`. Give the limits, and 8.04 is not rounded onto a limit of 8. */
export function formatTemperature(
  celsius: number,
  unit: TemperatureUnit,
  limitsC: readonly number[] = [],
): string {
  const value = inUnit(celsius, unit);
  const readsAsLimit = (decimals: number) =>
    limitsC.some(
      limit =>
        limit !== celsius &&
        formatNumber(inUnit(limit, unit), decimals) ===
          formatNumber(value, decimals),
    );
  const decimals = [1, 2, 3].find(places => !readsAsLimit(places)) ?? 1;
  return `${formatNumber(value, decimals)} ${unit}`;
}

/** `8 °C` or `-0.5 °C` */
export const formatLimit = (celsius: number, unit: TemperatureUnit) =>
  `${Number(inUnit(celsius, unit).toFixed(2))} ${unit}`;

/** Every limit of the profiles, for `formatTemperature` and for charts. */
export const limitsOf = (profiles: readonly Profile[]): number[] => [
  ...new Set(
    profiles
      .flatMap(({minC, maxC, rules}) => [
        minC,
        maxC,
        ...rules.map(rule => rule.limitC),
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
    limit === null ? null : formatLimit(limit, unit),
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
    formatLimit(rule.limitC, unit),
  );

/** `At or above 8 °C for 10 h at a stretch` */
export function describeRule(rule: Rule, unit: TemperatureUnit): string {
  const limit = describeLimit(rule, unit);
  if (delayOf(rule) === 0) {
    return text.rule.atOnce(limit);
  }
  const delay = formatDuration(delayOf(rule));
  return addsUpExcursions(rule)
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

/** What stands beside every verdict: `40 min outside the range`. */
function describeTimeOutside({verdict, outsideMs}: Judgement): string {
  if (verdict === 'noData') {
    return text.reason.noData;
  }
  return outsideMs > 0
    ? text.reason.outside(formatDuration(outsideMs))
    : text.reason.neverOutside;
}

/** The reasons for a verdict, gravest first, with the time outside the range last. */
export function explainVerdict(judgement: Judgement): string[] {
  const {verdict, excursions, gaps, conflicts, period, coveredMs} = judgement;
  const alarms = excursions.filter(({alarm}) => alarm).length;
  const possible = excursions.filter(each => each.possibleAlarm).length;
  const missing = formatDuration(period.end - period.start - coveredMs);
  const reasons = [
    alarms > 0 && text.reason.alarms(alarms),
    possible > 0 && text.reason.possibleAlarms(possible),
    gaps.length > 0 && text.reason.gaps(missing),
    spansClockReset(period) && text.reason.clockReset,
    judgement.clockIsAhead && text.reason.clockAhead,
    conflicts.length > 0 && text.reason.conflicts(conflicts.length),
  ].filter(reason => reason !== false);
  return [
    ...(verdict === 'noData' ? [] : reasons),
    describeTimeOutside(judgement),
  ];
}
