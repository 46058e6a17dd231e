import type {Display} from 'analysis/display';
import {strings} from 'strings';
import {parseTyped} from 'tools/typed';
import {z} from 'zod';

/** A typed number. Add its limits with `.pipe(z.number().min(0, message))`. */
export const numberInput = z
  .string()
  .transform(text => parseTyped(text))
  .pipe(z.number(strings.common.notANumber));

/** A typed number, or null from a field left empty. */
export const optionalNumberInput = z
  .string()
  .transform(text => (text.trim() ? parseTyped(text) : null))
  .pipe(z.number(strings.common.notANumber).nullable());

/** A value typed in the unit that the person reads, given in its series' unit. */
export const shownInput = (display: Display) =>
  z.string().transform(display.parse).pipe(z.number(strings.common.notANumber));
