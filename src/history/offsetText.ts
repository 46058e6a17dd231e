import type {Display} from 'analysis/display';
import {formatNumber} from 'tools/format';

/** An offset with its sign, as a difference in the shown unit: 1 °C is `+1.8 °F`. */
export function offsetText(offset: number, {toShown, unit}: Display): string {
  const digits = formatNumber(toShown(offset) - toShown(0), 3, 1);
  const sign = offset > 0 && /[1-9]/.test(digits) ? '+' : '';
  return `${sign}${digits} ${unit}`.trim();
}
