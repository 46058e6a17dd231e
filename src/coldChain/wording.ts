import {displayOf} from 'analysis/display';
import {
  adviseOn,
  describeLimit,
  describeRange,
  describeRule,
  rangeRules,
  explainVerdict,
  VERDICT_TONES,
  type Finding,
  limitsOf,
  type Excursion,
  type Profile,
} from 'analysis/coldChain';
import type {Standstill} from 'analysis/episodes';
import deepEqual from 'fast-deep-equal';
import {strings} from 'strings';
import {
  formatClock,
  formatDate,
  formatDateTime,
  formatDay,
  formatDuration,
} from 'tools/format';
import {DAY} from 'tools/time';
import {startOfDay} from 'tools/zone';
import type {Period, TemperatureUnit, Zone} from 'types';

const words = strings.coldChain;
const NEEDS_YEAR = 300 * DAY;

/** `09:40` today, `5 Jan, 09:40` before, and with the year when that could be in doubt. */
export function formatMoment(time: number, zone: Zone, now: number): string {
  if (Math.abs(now - time) > NEEDS_YEAR) {
    return formatDateTime(time, zone);
  }
  return startOfDay(time, zone) === startOfDay(now, zone)
    ? formatClock(time, zone)
    : `${formatDay(time, zone)}, ${formatClock(time, zone)}`;
}

/** `Above 8 °C for 2 h 5 min` */
export const describeExcursion = (
  {rule, durationMs}: Pick<Excursion, 'rule' | 'durationMs'>,
  unit: TemperatureUnit,
) =>
  words.excursion.lasted(describeLimit(rule, unit), formatDuration(durationMs));

/** `Above 8 °C for 2 h, peak 11.0 °C`, for each alarm. */
export const describeAlarms = (alarms: Excursion[], unit: TemperatureUnit) =>
  alarms
    .map(one =>
      words.excursion.brief(
        describeExcursion(one, unit),
        describePeak(one, unit),
      ),
    )
    .join('; ');

/** `Stood at 4.62 °C for 3 d` */
export const describeStandstill = (
  {value, start, end}: Standstill,
  unit: TemperatureUnit,
) =>
  words.stuck.stood(
    displayOf('°C', unit).exact(value),
    formatDuration(end - start),
  );

export const describePeak = ({peak, rule}: Excursion, unit: TemperatureUnit) =>
  displayOf('°C', unit).text(peak.value, [rule.limit]);

/** `6 Jan 2027` or `1 Jan 2027 to 6 Jan 2027`, up to today at most. */
export function describeDays({start, end}: Period, zone: Zone, now = Infinity) {
  const first = formatDate(start, zone);
  const last = formatDate(Math.max(start, Math.min(end - 1, now)), zone);
  return first === last ? first : strings.report.span(first, last);
}

export const degreesOrNone = (
  celsius: number | null,
  unit: TemperatureUnit,
  profile: Profile | undefined,
) =>
  celsius === null
    ? strings.report.none
    : displayOf('°C', unit).text(celsius, limitsOf(profile ? [profile] : []));

export const verdictWords = (judgement: Finding) => ({
  tone: VERDICT_TONES[judgement.verdict],
  title: strings.report.verdict[judgement.verdict],
  lines: [...explainVerdict(judgement), ...adviseOn(judgement)],
});

export const nameOfProfile = (profile: Pick<Profile, 'id'> | null) =>
  profile
    ? strings.report.profile[profile.id].name
    : strings.report.unjudged.notInUse;

/** `2 °C to 8 °C. Alarm on any reading outside.` */
export function describeProfile(profile: Profile, unit: TemperatureUnit) {
  const range = describeRange(profile, unit);
  return deepEqual(profile.rules, rangeRules(profile))
    ? words.profile.anyReading(range)
    : words.profile.withRules(
        range,
        profile.rules.map(rule =>
          (rule.delayMin ? describeRule : describeLimit)(rule, unit),
        ),
      );
}
