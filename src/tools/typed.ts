import {region} from './region';

/**
 * Thousands in one country and a fraction in another: `1,500` or `1.500`. Only
 * the local decimal mark before digits that need all three places, as in 2.125, is clear.
 */
export function isAmbiguous(text: string): boolean {
  const [, mark, last] =
    /^[-+−]?[1-9]\d{0,2}([.,])\d\d(\d)$/.exec(text.trim()) ?? [];
  return !!mark && (mark !== region().decimalMark || last === '0');
}

/** A number as a person types it, with a decimal point or comma. */
export function parseTyped(text: string): number | undefined {
  const plain = text.trim().replace('−', '-');
  return /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/.test(plain) && !isAmbiguous(plain)
    ? Number(plain.replace(',', '.'))
    : undefined;
}

/** A number for a field, in a form that `parseTyped` reads back. */
export const typedText = (value: number) =>
  String(Number(value.toFixed(6))).replace('.', region().decimalMark);
