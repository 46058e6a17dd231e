import type {Display} from 'analysis/display';
import {strings} from 'strings';
import {formatDuration} from 'tools/format';
import {MINUTE} from 'tools/time';
import type {Limit} from './state';

const words = strings.alerts.form;

export function describeLimit(
  limit: Limit | undefined,
  display: Display,
): string {
  const {low = null, high = null, delayMin} = limit ?? {};
  const sides = [
    high === null ? [] : words.over(display.text(high)),
    low === null ? [] : words.under(display.text(low), high === null),
  ].flat();
  return sides.length === 0
    ? words.none
    : words.summary(
        sides,
        delayMin ? formatDuration(delayMin * MINUTE) : undefined,
      );
}
