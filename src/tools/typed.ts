/**
 * A number as a person types it, with a decimal point or comma. Text such as
 * `1,200`, which is 1.2 in one country and 1200 in another, is not a number.
 */
export function parseTyped(text: string): number | undefined {
  const plain = text.trim().replace('−', '-');
  return /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/.test(plain) &&
    !/^[-+]?[1-9]\d{0,2}[.,]\d{3}$/.test(plain)
    ? Number(plain.replace(',', '.'))
    : undefined;
}

/** A number for a field, in a form that `parseTyped` reads back. */
export const typedText = (value: number) =>
  String(Number(value.toFixed(6))).replace(/^-?[1-9]\d{0,2}\.\d{3}$/, '$&0');
