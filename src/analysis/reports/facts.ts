import {displayOf} from 'analysis/display';
import {audit, figuresOf, limitsOf} from 'analysis/coldChain';
import {report as text} from 'strings/report';
import {formatDateTime} from 'tools/format';
import type {Steps} from 'tools/steps';
import {DAY} from 'tools/time';
import {isoInZone} from 'tools/zone';
import type {ReportInput} from './types';

/** The judgement that every page is drawn from, and one way to write its values. */
export function* gatherFacts(input: ReportInput) {
  const {record, zone, unit, device} = input;
  const circumstances = device ? {...device, now: input.madeAt} : {};
  const {finding, ...found} = audit(record, input.period, circumstances);
  const judgement = {...finding, ...(yield* figuresOf(record.series, finding))};
  const limits = limitsOf(judgement.profiles.map(({profile}) => profile));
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
    ...input,
    ...found,
    judgement,
    circumstances,
    limits,
    offset,
    when: (time: number) =>
      formatDateTime(time, zone) + (isRepeated(time) ? ` ${offset(time)}` : ''),
    degrees: (celsius: number | null | undefined) =>
      typeof celsius === 'number'
        ? displayOf('°C', unit).text(celsius, limits)
        : text.none,
  };
}

export type Facts =
  ReturnType<typeof gatherFacts> extends Steps<infer Value> ? Value : never;
