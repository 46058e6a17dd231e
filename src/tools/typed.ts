/** Thousands in one country and a fraction in another: `1,200`, `2,125` or `2.500`. Nobody writes 2.5 the last way. */
const AMBIGUOUS = /^[-+]?[1-9]\d{0,2}(,\d{3}|\.\d\d0)$/;

/** A number as a person types it, with a decimal point or comma. */
export function parseTyped(text: string): number | undefined {
  const plain = text.trim().replace('−', '-');
  return /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/.test(plain) && !AMBIGUOUS.test(plain)
    ? Number(plain.replace(',', '.'))
    : undefined;
}

/** A number for a field, in a form that `parseTyped` reads back. */
export const typedText = (value: number) => String(Number(value.toFixed(6)));
