import {converter, kindOfUnit} from 'analysis/units';
import {strings} from 'strings';
import {formatNumber} from 'tools/format';
import type {TemperatureUnit} from 'types';

/** How values of one unit are shown to this person. */
export interface Display {
  unit: string;
  decimals: number | undefined;
  /** From the series' unit to the shown one, and back. */
  toShown(value: number): number;
  fromShown(value: number): number;
  /** A value in the series' unit, as digits alone: `4.5`. */
  number(value: number): string;
  /** The same with its unit: `4.5 °C`. */
  text(value: number | null): string;
}

const DECIMALS = new Map([
  ['°C', 1],
  ['°F', 1],
  ['%RH', 0],
  ['cm', 1],
  ['L', 0],
]);

/** A unit that the app does not know keeps up to four significant digits. */
function anyNumber(value: number): string {
  const magnitude = Math.floor(Math.log10(Math.abs(value) || 1));
  const text = formatNumber(value, Math.min(6, Math.max(0, 3 - magnitude)));
  return text.includes('.') ? text.replace(/\.?0+$/, '') : text;
}

export function displayOf(
  seriesUnit: string | null,
  temperatureUnit: TemperatureUnit,
): Display {
  const own = seriesUnit ?? '';
  const unit = kindOfUnit(own) === 'temperature' ? temperatureUnit : own;
  const decimals = DECIMALS.get(unit);
  const toShown = converter(own, unit) ?? Number;
  const number = (value: number) =>
    decimals === undefined
      ? anyNumber(toShown(value))
      : formatNumber(toShown(value), decimals);
  return {
    unit,
    decimals,
    toShown,
    fromShown: converter(unit, own) ?? Number,
    number,
    text: value =>
      value === null
        ? strings.common.noReading
        : `${number(value)} ${unit}`.trim(),
  };
}
