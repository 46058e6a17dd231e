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
/** A reading within this share of a fault code shows the same of that code. */
const NEAR_SHARE = 0.05;
/** A logger that drops the sign of a 16-bit count writes -18 °C as one of these less 18. */
const WRAPS = [655.36, 4096, 6553.6];
const COLDEST_WRAPPED = 100;
/** How many rows away the reading before a wrapped one is looked for. */
const WRAP_REACH = 50;
/** The warmest that a temperature fault reads in any unit: -127 °C in kelvin. */
const KELVIN_UNPLUGGED = 146.15;

/** A temperature with no stated unit is tested as °C. */
const celsiusFrom = (unit: string | null) =>
  converter(unit ?? '°C', '°C') ?? ((value: number) => value);

const isNear = (celsius: number, mark: number) =>
  Math.abs(celsius - mark) <= NEAR_C;

/**
 * Whether a number stands for "no reading". `beside` is a believed reading next
 * to it in time, if there is one: a tank that drains through 7,999 L is
 * believed, and so is a freezer that cools through -127 °C.
 */
export function isNoReading(
  value: number,
  kind: Kind,
  unit: string | null,
  beside = NaN,
): boolean {
  if (!Number.isFinite(value)) {
    return true;
  }
  if (kind === 'temperature') {
    const toCelsius = celsiusFrom(unit);
    const celsius = toCelsius(value);
    if (celsius < COLDEST_C || celsius === UNPLUGGED_C) {
      return celsius < COLDEST_C || !isNear(toCelsius(beside), UNPLUGGED_C);
    }
  }
  return (
    FAULT_CODES.includes(value) &&
    !(Math.abs(beside - value) <= Math.abs(value) * NEAR_SHARE)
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
    if (
      (value <= lowestSafe || value >= HIGH_FAULT_CODE) &&
      isNoReading(value, kind, unit)
    ) {
      // Equal rows stand or fall together, by the readings on either side of them.
      let end = row + 1;
      while (values[end] === value) {
        end++;
      }
      const sides = [values[row - 1], values[end]].filter(Number.isFinite);
      const isFar = (side: number) => isNoReading(value, kind, unit, side);
      // A tank may rest at 7,999 L and then be filled. Other sensors pass the
      // code on their way out of range, so both sides must be close.
      if (sides.every(isFar) || (kind === 'other' && sides.some(isFar))) {
        values.fill(NaN, row, end);
      }
      row = end - 1;
    }
  }
}

/** A frozen reading with its sign lost, unless the readings rose to it step by step. */
export function isWrapped(
  values: ArrayLike<number>,
  index: number,
  unit: string | null,
): boolean {
  const toCelsius = celsiusFrom(unit);
  const celsiusAt = (row: number) => toCelsius(values[row]);
  const celsius = celsiusAt(index);
  const wrap = WRAPS.find(
    top => celsius < top && celsius > top - COLDEST_WRAPPED,
  );
  if (wrap === undefined) {
    return false;
  }
  const isSameSide = (row: number) =>
    celsiusAt(row) < wrap && celsiusAt(row) > wrap - COLDEST_WRAPPED;
  return [-1, 1].every(step => {
    let row = index;
    while (isSameSide(row) && Math.abs(row - index) < WRAP_REACH) {
      row += step;
    }
    return isSameSide(row) || !(celsiusAt(row) > wrap / 2);
  });
}

/**
 * Whether a temperature looks like a probe's fault: its power-on value of
 * exactly 85 °C with the readings around it far away, or a frozen reading that
 * has wrapped round to 637 °C. It is kept and judged, but marked.
 */
export function isSuspect(
  values: ArrayLike<number>,
  index: number,
  unit: string | null,
): boolean {
  const toCelsius = celsiusFrom(unit);
  if (toCelsius(values[index]) !== POWER_ON_C) {
    return isWrapped(values, index, unit);
  }
  const around = [-3, -2, -1, 1, 2, 3]
    .map(step => toCelsius(values[index + step]))
    .filter(celsius => !Number.isNaN(celsius) && celsius !== POWER_ON_C);
  return (
    around.length > 0 && !around.some(celsius => isNear(celsius, POWER_ON_C))
  );
}
