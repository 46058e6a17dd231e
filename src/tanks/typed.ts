/** Between stored metric values and what a person types in their own units. */
import type {Display} from 'analysis/display';
import {optionalShownInput} from 'components/inputRules';
import {strings} from 'strings';
import {typedText} from 'tools/typed';
import {z} from 'zod';

export function fieldText(value: number | null | undefined, display: Display) {
  if (typeof value !== 'number') {
    return '';
  }
  return display.unit === 'in'
    ? display.exact(value)
    : typedText(Number(display.toShown(value).toFixed(2)));
}

/** Litres above 0, or null from a field left empty. */
export const volumeInput = (display: Pick<Display, 'parse'>) =>
  optionalShownInput(display).pipe(
    z.number().positive(strings.tanks.setup.problems.level.L).nullable(),
  );
