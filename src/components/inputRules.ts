import type {Display} from 'analysis/display';
import {strings} from 'strings';
import {isAmbiguous, parseTyped, typedText} from 'tools/typed';
import {z} from 'zod';

/** What to say beside a field whose text is no number. */
export const whyNoNumber = (text: string) =>
  isAmbiguous(text)
    ? strings.common.ambiguousNumber(
        text.trim().replace(/[.,]/, ''),
        typedText(Number(text.replace(',', '.').replace('−', '-'))),
      )
    : strings.common.notANumber;

/** A value typed in the unit that the person reads, given in its series' unit. Null from a field left empty. */
export const optionalShownInput = ({parse}: Pick<Display, 'parse'>) =>
  z.string().transform((text, context) => {
    const value = text.trim() ? parse(text) : null;
    if (value === undefined) {
      context.addIssue({code: 'custom', message: whyNoNumber(text)});
      return z.NEVER;
    }
    return value;
  });

/** The same for a field that must be filled. */
export const shownInput = (display: Pick<Display, 'parse'>) =>
  optionalShownInput(display).pipe(z.number({error: () => whyNoNumber('')}));

/** A typed number. Add its limits with `.pipe(z.number().min(0, message))`. */
export const numberInput = shownInput({parse: parseTyped});

export const optionalNumberInput = optionalShownInput({parse: parseTyped});

/** The day in a `DateField` that must be filled. */
export const dateInput = z.iso.date(strings.common.noDate);

/** The time in a `TimeField` that must be filled. */
export const timeInput = z.iso.time(strings.common.noTime);
