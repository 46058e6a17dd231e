import type {Kind} from 'types';
import {converter} from './units';

/** What loggers write for a sensor that is out of range or absent. */
const HIGH_FAULT_CODE = 7999;
const FAULT_CODES = [HIGH_FAULT_CODE, -7999, -888.88, -9999];
/** A DS18B20 probe gives the first when unplugged, the second just after power-on. */
const UNPLUGGED_C = -127;
const POWER_ON_C = 85;
const COLDEST_C = -200;
/** A reading this close beside one of those two shows that it is a real temperature. */
const NEAR_C = 15;
/** The warmest that a temperature fault reads in any unit: -127 °C in kelvin. */
const KELVIN_UNPLUGGED = 146.15;

/** A temperature with no stated unit is tested as °C. */
const celsiusFrom = (unit: string | null) =>
  converter(unit ?? '°C', '°C') ?? ((value: number) => value);

const isNear = (celsius: number, mark: number) =>
  celsius !== mark && Math.abs(celsius - mark) <= NEAR_C;

/**
 * Whether a number stands for "no reading". `beside` is a real reading next to
 * it in time, if there is one: a freezer cooling through -127 °C is believed.
 */
export function isNoReading(
  value: number,
  kind: Kind,
  unit: string | null,
  beside = NaN,
): boolean {
  if (!Number.isFinite(value) || FAULT_CODES.includes(value)) {
    return true;
  }
  if (kind !== 'temperature') {
    return false;
  }
  const toCelsius = celsiusFrom(unit);
  const celsius = toCelsius(value);
  return (
    celsius < COLDEST_C ||
    (celsius === UNPLUGGED_C && !isNear(toCelsius(beside), UNPLUGGED_C))
  );
}

const lowestSafeIn = (unit: string | null) =>
  unit === 'K' ? KELVIN_UNPLUGGED : UNPLUGGED_C;

/** Whether numbers within these extremes can include a "no reading" at all. */
export const mayHoldFaults = (
  lowest: number,
  highest: number,
  unit: string | null,
) => lowest <= lowestSafeIn(unit) || highest >= HIGH_FAULT_CODE;

/** Turns each "no reading" among the rows `from` to `to` of a column into NaN. */
export function blankNoReadings(
  values: Float64Array,
  kind: Kind,
  unit: string | null,
  from = 0,
  to = values.length,
): void {
  const lowestSafe = lowestSafeIn(unit);
  let first = from;
  while (first > 0 && first < to && values[first] === values[first - 1]) {
    first++;
  }
  for (let row = first; row < to; row++) {
    const value = values[row];
    if (value <= lowestSafe || value >= HIGH_FAULT_CODE) {
      // Equal rows stand or fall together, by the readings on either side of them.
      let end = row + 1;
      while (values[end] === value) {
        end++;
      }
      if (
        isNoReading(value, kind, unit, values[row - 1]) &&
        isNoReading(value, kind, unit, values[end])
      ) {
        values.fill(NaN, row, end);
      }
      row = end - 1;
    }
  }
}

/**
 * Whether a temperature looks like a probe's power-on value: exactly 85 °C,
 * with the readings around it far away. It is kept and judged, but marked.
 */
export function isSuspect(
  values: ArrayLike<number>,
  index: number,
  unit: string | null,
): boolean {
  const toCelsius = celsiusFrom(unit);
  if (toCelsius(values[index]) !== POWER_ON_C) {
    return false;
  }
  const around = [-3, -2, -1, 1, 2, 3]
    .map(step => toCelsius(values[index + step]))
    .filter(celsius => !Number.isNaN(celsius) && celsius !== POWER_ON_C);
  return (
    around.length > 0 && !around.some(celsius => isNear(celsius, POWER_ON_C))
  );
}
