import type {Steps} from 'tools/steps';
import {holdEnd, type Series} from './series';

// The Magnus formula over water, with Sonntag's coefficients.
const B = 17.62;
const C = 243.12;
const ROWS_A_STEP = 8192;

/** In °C. Dry air and an impossible humidity have none. */
export function dewPoint(
  celsius: number | null,
  humidityPct: number | null,
): number | null {
  if (
    celsius === null ||
    !humidityPct ||
    humidityPct < 0 ||
    humidityPct > 105
  ) {
    return null;
  }
  const gamma =
    Math.log(Math.min(humidityPct, 100) / 100) + (B * celsius) / (C + celsius);
  return (C * gamma) / (B - gamma);
}

/** The dew point at each temperature reading (in °C) for which a humidity holds. */
export function* dewPoints(
  temperature: Series,
  humidity: Series,
): Steps<Series> {
  const rows = temperature.times.length;
  const [times, values, intervals] = [0, 1, 2].map(
    () => new Float64Array(rows),
  );
  let count = 0;
  let held = -1;
  for (let row = 0; row < rows; row++) {
    const time = temperature.times[row];
    while (humidity.times[held + 1] <= time) {
      held++;
    }
    const value =
      held >= 0 && holdEnd(humidity, held) > time
        ? dewPoint(temperature.values[row], humidity.values[held])
        : null;
    if (value !== null) {
      times[count] = time;
      values[count] = value;
      intervals[count++] = temperature.intervals[row];
    }
    if (row % ROWS_A_STEP === 0) {
      yield row / rows;
    }
  }
  return {
    times: times.subarray(0, count),
    values: values.subarray(0, count),
    intervals: intervals.subarray(0, count),
    conflicts: [],
  };
}
