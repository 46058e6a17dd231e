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
  /** A value in the series' unit, as digits alone: `4.5`. Give the limits, and 8.04 is not rounded onto 8. */
  number(value: number, limits?: readonly number[]): string;
  /** The same with its unit: `4.5 °C`. */
  text(value: number | null, limits?: readonly number[]): string;
  /** A limit as it was entered: `8 °C`. */
  exact(value: number): string;
}

const DECIMALS = new Map([
  ['°C', 1],
  ['°F', 1],
  ['%RH', 0],
  ['cm', 1],
  ['L', 0],
]);

/** A unit that the app does not know keeps four significant digits. */
const significantDecimals = (value: number) =>
  Math.min(6, Math.max(0, 3 - Math.floor(Math.log10(Math.abs(value) || 1))));

const withoutZeros = (digits: string) =>
  digits.includes('.') ? digits.replace(/\.?0+$/, '') : digits;

export function displayOf(
  seriesUnit: string | null,
  temperatureUnit: TemperatureUnit,
): Display {
  const own = seriesUnit ?? '';
  const unit = kindOfUnit(own) === 'temperature' ? temperatureUnit : own;
  const decimals = DECIMALS.get(unit);
  const toShown = converter(own, unit) ?? Number;
  const withUnit = (digits: string) =>
    `${digits}${unit === '%' ? '' : ' '}${unit}`.trim();

  function number(value: number, limits: readonly number[] = []) {
    const usual = decimals ?? significantDecimals(toShown(value));
    const digitsOf = (one: number, places: number) =>
      formatNumber(toShown(one), places);
    const standsApart = (places: number) =>
      limits.every(
        limit =>
          limit === value ||
          digitsOf(limit, places) !== digitsOf(value, places),
      );
    const digits = digitsOf(
      value,
      [usual, usual + 1, usual + 2].find(standsApart) ?? usual,
    );
    return decimals === undefined ? withoutZeros(digits) : digits;
  }

  return {
    unit,
    decimals,
    toShown,
    fromShown: converter(unit, own) ?? Number,
    number,
    text: (value, limits) =>
      value === null
        ? strings.common.noReading
        : withUnit(number(value, limits)),
    exact: value =>
      withUnit(
        withoutZeros(
          formatNumber(toShown(value), decimals === undefined ? 6 : 2),
        ),
      ),
  };
}
