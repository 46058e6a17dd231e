/** What a report says, before any of it is drawn. */
import {displayOf} from 'analysis/display';
import {
  audit,
  describeVerdict,
  figuresOf,
  limitsOf,
  VERDICTS,
  worstVerdict,
} from 'analysis/coldChain';
import {report as text} from 'strings/report';
import {formatDateTime} from 'tools/format';
import {asPart, type Steps} from 'tools/steps';
import {DAY} from 'tools/time';
import {isoInZone} from 'tools/zone';
import type {Zone} from 'types';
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

function* gatherProbe(input: ReportInput, {name, ...probe}: ReportProbe) {
  const {record, circumstances = {}, retiredAt = Infinity} = probe;
  const {withdrawals = [], withdrawnAlerts = []} = probe;
  const period = {...input.period, end: Math.min(input.period.end, retiredAt)};
  const {finding, reasons, ...found} = audit(record, period, circumstances);
  const judgement = {...finding, ...(yield* figuresOf(record.series, finding))};
  const limits = limitsOf(judgement.profiles.map(({profile}) => profile));
  const corrections = [
    [withdrawals, text.withdrawals.count],
    [withdrawnAlerts, text.withdrawnAlerts.count],
  ] as const;
  return {
    ...input,
    ...probe,
    ...found,
    ...clockOf(input.zone),
    probe: name,
    period,
    judgement,
    circumstances,
    limits,
    reasons: [
      ...reasons,
      ...corrections.flatMap(([{length}, say]) => (length ? say(length) : [])),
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
  return {
    ...input,
    ...clockOf(input.zone),
    probes,
    hasSeveral,
    period: {
      start: Math.min(...periods.map(({start}) => start)),
      end: Math.max(...periods.map(({end}) => end)),
    },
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
        ]
      : probes[0].reasons,
  };
}

export type Report = ValueOf<ReturnType<typeof gatherReport>>;
