import {audit, formatTemperature, limitsOf} from 'analysis/coldChain';
import {report as text} from 'strings/report';
import {formatDateTime} from 'tools/format';
import {DAY} from 'tools/time';
import {isoInZone} from 'tools/zone';
import type {ReportInput} from './types';

/** The judgement that every page is drawn from, and one way to write its values. */
export function gatherFacts(input: ReportInput) {
  const {ledger, zone, unit, device} = input;
  const found = audit(ledger, input.period, input.madeAt, device);
  const limits = limitsOf(found.judgement.terms.map(({profile}) => profile));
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
    now: device && input.madeAt,
    limits,
    offset,
    when: (time: number) =>
      formatDateTime(time, zone) + (isRepeated(time) ? ` ${offset(time)}` : ''),
    degrees: (celsius: number | null | undefined) =>
      typeof celsius === 'number'
        ? formatTemperature(celsius, unit, limits)
        : text.none,
  };
}

export type Facts = ReturnType<typeof gatherFacts>;
