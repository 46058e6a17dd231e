/** What a report says, before any of it is drawn. */
import {displayOf} from 'analysis/display';
import {
  audit,
  certificateTerms,
  describeTerms,
  describeVerdict,
  figuresOf,
  limitsOf,
  VERDICTS,
  worstVerdict,
} from 'analysis/coldChain';
import {clip} from 'analysis/spans';
import {certificates as words} from 'strings/certificates';
import {report as text} from 'strings/report';
import {formatDateTime} from 'tools/format';
import {asPart, type Steps} from 'tools/steps';
import {DAY} from 'tools/time';
import {isoInZone} from 'tools/zone';
import type {Period, Zone} from 'types';
import type {ReportInput, ReportProbe} from './types';

/** One way to write times. */
export function clockOf(zone: Zone) {
  const offset = (time: number) =>
    `UTC${isoInZone(time, zone).match(/[+-]\d\d:\d\d$/)?.[0] ?? ''}`;
  /** Whether the clock shows this time twice, on the night that it goes back. */
  const isRepeated = (time: number) => {
    const shift = zone.offsetAt(time - DAY) - zone.offsetAt(time + DAY);
    return (
      shift > 0 && zone.offsetAt(time - shift) !== zone.offsetAt(time + shift)
    );
  };
  return {
    offset,
    when: (time: number) =>
      formatDateTime(time, zone) + (isRepeated(time) ? ` ${offset(time)}` : ''),
  };
}

/** What was in force in a period, where the logger is known. */
function certifiedIn(
  {certificates, stints, zone}: ReportInput,
  period: Period,
) {
  const parts = stints
    ? stints
        .filter(({start, end}) => start < period.end && end > period.start)
        .map(stint => ({
          name: text.facts.serial(stint.serial),
          terms: certificateTerms(
            stint.certificates,
            clip(period, stint),
            zone,
          ),
        }))
    : certificates && [
        {name: '', terms: certificateTerms(certificates, period, zone)},
      ];
  return {
    certificateLines: parts?.flatMap(({name, terms}) =>
      describeTerms(terms).map(line => (name ? text.named(name, line) : line)),
    ),
    hadExpired: !!parts?.some(({terms}) =>
      terms.some(({isExpired}) => isExpired),
    ),
  };
}

function* gatherProbe(input: ReportInput, {name, ...probe}: ReportProbe) {
  const {record, circumstances = {}, retiredAt = Infinity} = probe;
  const {withdrawals = [], withdrawnAlerts = []} = probe;
  const period = {...input.period, end: Math.min(input.period.end, retiredAt)};
  const {finding, reasons, ...found} = audit(record, period, circumstances);
  const judgement = {...finding, ...(yield* figuresOf(record.series, finding))};
  const limits = limitsOf(judgement.profiles.map(({profile}) => profile));
  const certified = certifiedIn(input, judgement.period);
  const corrections = [
    [withdrawals, text.withdrawals.count],
    [withdrawnAlerts, text.withdrawnAlerts.count],
  ] as const;
  return {
    ...input,
    ...probe,
    ...found,
    ...certified,
    ...clockOf(input.zone),
    probe: name,
    period,
    judgement,
    circumstances,
    limits,
    reasons: [
      ...reasons,
      ...corrections.flatMap(([{length}, say]) => (length ? say(length) : [])),
      ...(certified.hadExpired ? [words.report.hadExpired] : []),
    ],
    degrees: (celsius: number | null | undefined) =>
      typeof celsius === 'number'
        ? displayOf('°C', input.unit).text(celsius, limits)
        : text.none,
  };
}

type ValueOf<Work> = Work extends Steps<infer Value> ? Value : never;

/** The judgement that one probe's pages are drawn from. */
export type Facts = ValueOf<ReturnType<typeof gatherProbe>>;

/** Each probe's facts, worst first, and the verdict on them all. */
export function* gatherReport(input: ReportInput) {
  const {unjudged = []} = input;
  const probes: Facts[] = [];
  for (const probe of input.probes) {
    probes.push(yield* asPart(gatherProbe(input, probe), 0, 0));
  }
  const rank = ({judgement}: Facts) => VERDICTS.indexOf(judgement.verdict);
  probes.sort((a, b) => rank(a) - rank(b));
  const hasSeveral =
    probes.length + unjudged.filter(({why}) => why !== 'notInUse').length > 1;
  const periods = probes.map(({judgement}) => judgement.period);
  const period = {
    start: Math.min(...periods.map(({start}) => start)),
    end: Math.max(...periods.map(({end}) => end)),
  };
  const certified = certifiedIn(input, period);
  return {
    ...input,
    ...clockOf(input.zone),
    probes,
    hasSeveral,
    period,
    ...certified,
    verdict: worstVerdict(probes.map(({judgement}) => judgement.verdict)),
    doubts: [...new Set(probes.flatMap(({judgement}) => judgement.doubts))],
    reasons: hasSeveral
      ? [
          ...probes.map(({probe, judgement}) =>
            text.named(probe, describeVerdict(judgement)),
          ),
          ...unjudged.map(({name, why}) =>
            text.named(name, text.unjudged[why]),
          ),
          ...(certified.hadExpired ? [words.report.hadExpired] : []),
        ]
      : probes[0].reasons,
  };
}

export type Report = ValueOf<ReturnType<typeof gatherReport>>;
