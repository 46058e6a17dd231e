import {converter, GALLONS, kindOfUnit} from 'analysis/units';
import {strings} from 'strings';
import {formatNumber} from 'tools/format';
import {parseTyped} from 'tools/typed';
import type {TemperatureUnit} from 'types';

export const VOLUME_UNITS = ['L', ...GALLONS] as const;
/** Inches are written as feet and inches. */
export const LENGTH_UNITS = ['cm', 'in'] as const;

/** The units that a person reads and types. */
export interface Units {
  temperatureUnit: TemperatureUnit;
  volumeUnit: (typeof VOLUME_UNITS)[number];
  lengthUnit: (typeof LENGTH_UNITS)[number];
}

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
  /** A figure that was worked out, which is whole unless it is small: `180 L`, `5.4 L`. */
  rounded(value: number, limits?: readonly number[]): string;
  /** A limit as it was entered: `8 °C`. */
  exact(value: number): string;
  /** What a person typed in the shown unit, in the series' unit. */
  parse(text: string): number | undefined;
}

const DECIMALS = new Map([
  ['°C', 1],
  ['°F', 1],
  ['%RH', 0],
  ['cm', 1],
  ['in', 1],
  ['L', 0],
  ['US gal', 0],
  ['imp gal', 0],
]);
const METRIC = ['mm', 'cm', 'm', 'L', 'kL', 'm³'];

/** A unit that the app does not know keeps four significant digits. */
const significantDecimals = (value: number) =>
  Math.min(6, Math.max(0, 3 - Math.floor(Math.log10(Math.abs(value) || 1))));

/** A metric reader gets a device's own metric unit, since its mm or m³ suit what it measures. */
function shownUnit(own: string, units: Units | TemperatureUnit): string {
  const wanted =
    typeof units === 'string'
      ? [units]
      : [units.temperatureUnit, units.volumeUnit, units.lengthUnit];
  const unit = wanted.find(one => converter(own, one)) ?? own;
  return kindOfUnit(own) === 'level' &&
    [own, unit].every(one => METRIC.includes(one))
    ? own
    : unit;
}

/** `5'3"` for 63 */
function asFeetAndInches(value: number, places: number): string {
  const inches = Number(Math.abs(value).toFixed(places));
  const feet = inches < 12 ? '' : `${formatNumber(Math.floor(inches / 12))}'`;
  const sign = value < 0 && inches > 0 ? '-' : '';
  return `${sign}${feet}${formatNumber(inches % 12, places, 0)}"`;
}

/** iOS types curly quotes in place of straight ones. */
const FEET_AND_INCHES =
  /^(?:([\d.,]+) *(?:['‘’′]|ft|feet|foot)[ -]*)?(?:([\d.,]+) *(?:["“”″]|['‘’′]{2}|in|inch|inches)?)?$/i;

function parseInches(text: string): number | undefined {
  const [, feet, inches] = FEET_AND_INCHES.exec(text.trim()) ?? [];
  const [whole = NaN, rest = NaN] = [feet, inches].map(part =>
    parseTyped(part ?? '0'),
  );
  const isSound = feet ? whole >= 0 && rest < 12 : inches && rest >= 0;
  return isSound ? whole * 12 + rest : parseTyped(text);
}

/** For a temperature, the reader's temperature unit is all that it needs. */
export function displayOf(
  seriesUnit: string | null,
  units: Units | TemperatureUnit,
): Display {
  const own = seriesUnit ?? '';
  const unit = shownUnit(own, units);
  const decimals = DECIMALS.get(unit);
  const toShown = converter(own, unit) ?? Number;
  const fromShown = converter(unit, own) ?? Number;
  const withUnit = (value: number, places: number, fewest: number) =>
    unit === 'in'
      ? asFeetAndInches(toShown(value), places)
      : `${formatNumber(toShown(value), places, fewest)}${unit === '%' ? '' : ' '}${unit}`.trim();

  /** The usual places, or as many more as tell the value from each limit. */
  function placesFor(
    value: number,
    limits: readonly number[] = [],
    usual = decimals ?? significantDecimals(toShown(value)),
  ) {
    const digitsOf = (one: number, places: number) =>
      formatNumber(toShown(one), places);
    const standsApart = (places: number) =>
      limits.every(
        limit =>
          limit === value ||
          digitsOf(limit, places) !== digitsOf(value, places),
      );
    return [usual, usual + 1, usual + 2].find(standsApart) ?? usual;
  }
  const fewestOf = (places: number) => (decimals === undefined ? 0 : places);

  return {
    unit,
    decimals,
    toShown,
    fromShown,
    number(value, limits) {
      const places = placesFor(value, limits);
      return formatNumber(toShown(value), places, fewestOf(places));
    },
    text(value, limits) {
      if (value === null) {
        return strings.common.noReading;
      }
      const places = placesFor(value, limits);
      return withUnit(value, places, fewestOf(places));
    },
    rounded(value, limits) {
      const size = Math.abs(toShown(value));
      const usual = size >= 9.95 ? 0 : size >= 0.095 ? 1 : 2;
      return withUnit(value, placesFor(value, limits, usual), 0);
    },
    exact: value => withUnit(value, decimals === undefined ? 6 : 2, 0),
    parse(text) {
      const shown = unit === 'in' ? parseInches(text) : parseTyped(text);
      return shown === undefined ? undefined : fromShown(shown);
    },
  };
}
