import {isNowhereNear} from 'analysis/coldChain';
import type {Display} from 'analysis/display';
import {isOut} from 'analysis/episodes';
import type {Series} from 'analysis/series';
import {optionalShownInput} from 'components/inputRules';
import {strings} from 'strings';
import {parseTyped, typedText} from 'tools/typed';
import {z} from 'zod';
import {rulesOf} from './limits';
import {type Limit, MAX_DELAY_MIN} from './state';

const words = strings.alerts.form;

export function formOf(limit: Limit | undefined, display: Display) {
  const side = (value: number | null = null) =>
    value === null ? '' : typedText(display.toShown(value));
  return {
    low: side(limit?.low),
    high: side(limit?.high),
    delayMin: typedText(limit?.delayMin ?? 0),
  };
}

export function limitSchema(display: Display) {
  const side = optionalShownInput(display);
  return z
    .object({
      low: side,
      high: side,
      delayMin: z
        .string()
        .transform(text => parseTyped(text.trim() || '0'))
        .pipe(
          z
            .number(words.badDelay)
            .min(0, words.badDelay)
            .max(MAX_DELAY_MIN, words.badDelay),
        ),
    })
    .refine(({low, high}) => low === null || high === null || low < high, {
      path: ['low'],
      error: words.order,
    });
}

/** Why limits look like a slip: the last reading breaks them, or is a temperature nowhere near them. */
export function queryOf(
  limit: Omit<Limit, 'from'>,
  recent: Series | undefined,
  label: string,
  display: Display,
): string | undefined {
  const value = recent?.values.filter(Number.isFinite).slice(-1)[0];
  if (value === undefined) {
    return undefined;
  }
  const rules = rulesOf(limit);
  return rules.some(rule => isOut(value, rule))
    ? words.beyond(label, display.text(value))
    : limit.unit === '°C' && rules.some(rule => isNowhereNear(value, rule))
      ? words.far(label, display.text(value))
      : undefined;
}
