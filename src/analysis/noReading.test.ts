import {blankNoReadings, isNoReading, isSuspect} from './noReading';

const blanked = (cells: number[], unit = '°C') => {
  const values = Float64Array.from(cells);
  blankNoReadings(values, 'temperature', unit);
  return [...values];
};

test.each([NaN, Infinity, 7999, -7999, -888.88, -9999])(
  '%d is no reading of any kind',
  value => {
    expect(isNoReading(value, 'level', 'L')).toBe(true);
  },
);

test('temperature faults are told in any unit, and real cold is kept', () => {
  expect(blanked([5, -127, -127, 5, -201, -196, -80, 0])).toEqual([
    5,
    NaN,
    NaN,
    5,
    NaN,
    -196,
    -80,
    0,
  ]);
  expect(blanked([41, -196.6, -127, -320, -330], '°F')).toEqual([
    41,
    NaN,
    -127,
    -320,
    NaN,
  ]);
  expect(blanked([278, 146.15, 0], 'K')).toEqual([278, NaN, NaN]);
  expect(isNoReading(-127, 'level', 'cm')).toBe(false);
});

test('a freezer that cools through -127 °C is believed', () => {
  expect(blanked([-125, -127, -127, -127, -129])).toEqual([
    -125, -127, -127, -127, -129,
  ]);
});

test('85.0 is suspect among fridge readings, but not on a stove', () => {
  const fridge = [5, 85, 5.1, NaN, NaN, 5];
  expect(fridge.map((_, row) => isSuspect(fridge, row, '°C'))).toEqual([
    false,
    true,
    false,
    false,
    false,
    false,
  ]);
  expect(isSuspect([41, 185], 1, '°F')).toBe(true);
  expect(isSuspect([60, 81, 85, 110], 2, '°C')).toBe(false);
});

test.each([
  ['level', [8100, 7999, 7999, 7900], [8100, 7999, 7999, 7900]],
  ['level', [8010, 7999, 7999, 15_000], [8010, 7999, 7999, 15_000]],
  ['level', [900, 7999, 7999, 890], [900, NaN, NaN, 890]],
  ['level', [7999, 7999, -7999], [NaN, NaN, NaN]],
  ['other', [7950, 7999, 8020], [7950, 7999, 8020]],
  ['other', [7950, 7999, 7999, 500], [7950, NaN, NaN, 500]],
  ['temperature', [-880, -888.88], [NaN, NaN]],
])('a %s of %j is judged by its neighbours', (kind, cells, kept) => {
  const values = Float64Array.from(cells);
  blankNoReadings(values, kind, null);
  expect([...values]).toEqual(kept);
});

test('a live 7,999 L is believed after a close reading, for as long as it stays', () => {
  expect(
    [8005, 7999, 900, undefined].map(before =>
      isNoReading(7999, 'level', 'L', before),
    ),
  ).toEqual([false, false, true, true]);
});

test('a freezer that wraps round to 637 °C is suspect, and a kiln is not', () => {
  const suspects = (values: number[]) =>
    values.filter((_, row) => isSuspect(values, row, '°C'));
  const wrapped = Array(200).fill(637.16);
  expect(suspects([-18.8, -19.1, ...wrapped])).toEqual(wrapped);
  expect(suspects([0.5, 4095.5, 1])).toEqual([4095.5]);
  expect(suspects([480, 540, 600, 637, 640])).toEqual([]);
});
