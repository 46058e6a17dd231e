import {strings} from 'strings';
import {formatDuration} from 'tools/format';
import {fail, ok} from 'tools/result';
import {MINUTE} from 'tools/time';
import {parseTyped, typedText} from 'tools/typed';
import type {Result} from 'types';
import type {Display} from 'analysis/display';
import {MAX_DELAY_MIN, type Limit} from './state';

const words = strings.alerts.form;

export type LimitForm = Record<'low' | 'high' | 'delayMin', string>;

export function formOf(limit: Limit | undefined, display: Display): LimitForm {
  const side = (value: number | null = null) =>
    value === null ? '' : typedText(display.toShown(value));
  return {
    low: side(limit?.low),
    high: side(limit?.high),
    delayMin: String(limit?.delayMin ?? 0),
  };
}

export function readForm(
  form: LimitForm,
  display: Display,
): Result<Pick<Limit, keyof LimitForm>, Partial<LimitForm>> {
  const errors: Partial<LimitForm> = {};
  const [low, high] = (['low', 'high'] as const).map(side => {
    const value = display.parse(form[side]);
    if (value === undefined && form[side].trim()) {
      errors[side] = strings.common.notANumber;
    }
    return value ?? null;
  });
  if (low !== null && high !== null && low >= high) {
    errors.low = words.order;
  }
  const delayMin = parseTyped(form.delayMin.trim() || '0') ?? -1;
  if (delayMin < 0 || delayMin > MAX_DELAY_MIN) {
    errors.delayMin = words.badDelay;
  }
  return Object.keys(errors).length ? fail(errors) : ok({low, high, delayMin});
}

export function describeLimit(
  limit: Limit | undefined,
  display: Display,
): string {
  if (!limit) {
    return words.none;
  }
  const {low, high, delayMin} = limit;
  const sides = [
    high === null ? [] : words.over(display.text(high)),
    low === null ? [] : words.under(display.text(low), high === null),
  ];
  return words.summary(
    sides.flat(),
    delayMin ? formatDuration(delayMin * MINUTE) : undefined,
  );
}
