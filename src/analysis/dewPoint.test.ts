import {runAtOnce} from 'tools/steps';
import {dewPoint, dewPoints} from './dewPoint';
import {toSeries} from './series';

// °C, %RH and the dew point over water from CoolProp's IAPWS-95 saturation pressure.
const CASES = [
  [-20, 50, -27.761],
  [-20, 90, -21.215],
  [-18, 70, -22.134],
  [-10, 60, -16.29],
  [-10, 100, -10],
  [-5, 80, -7.91],
  [0, 50, -9.178],
  [0, 100, 0],
  [2, 85, -0.252],
  [5, 30, -11.134],
  [5, 90, 3.499],
  [8, 65, 1.83],
  [10, 70, 4.788],
  [15, 20, -7.767],
  [20, 50, 9.273],
  [20, 65, 13.228],
  [25, 80, 21.309],
  [25, 100, 25],
  [30, 35, 12.881],
  [35, 90, 33.108],
  [40, 10, 2.631],
  [40, 75, 34.708],
];

test.each(CASES)('%d °C at %d %%RH', (celsius, humidity, expected) =>
  expect(Math.abs(dewPoint(celsius, humidity) - expected)).toBeLessThan(0.1),
);

test('dry air and missing readings have no dew point, and 0 °C is a reading', () => {
  expect([dewPoint(20, 0), dewPoint(20, null), dewPoint(null, 50)]).toEqual([
    null,
    null,
    null,
  ]);
  expect(dewPoint(0, 100)).toBeCloseTo(0, 9);
});

test('there is no dew point while the humidity is unknown', () => {
  const times = [0, 10, 20, 30, 40, 50];
  const temperature = toSeries(
    times,
    times.map(() => 20),
  );
  const humidity = toSeries(times, [NaN, 100, NaN, NaN, NaN, 100]);
  expect([...runAtOnce(dewPoints(temperature, humidity)).times]).toEqual([
    10, 50,
  ]);
});
