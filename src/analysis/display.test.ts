import fc from 'fast-check';
import {displayOf} from './display';

test.each([
  [8, '°C', '°F', '46.4 °F'],
  [46.4, '°F', '°C', '8.0 °C'],
  [2500.4, 'L', '°F', '2,500 L'],
  [0.03125, 'bar', '°C', '0.03125 bar'],
  [1200, 'ppm', '°C', '1,200 ppm'],
  [0, '', '°C', '0'],
  [null, '°C', '°C', 'No reading'],
])('%s %s for a reader of %s is "%s"', (value, unit, preferred, text) =>
  expect(displayOf(unit, preferred).text(value)).toBe(text),
);

test.each([
  [8.04, '°C', '°C', 8, '8.04 °C'],
  [8.002, '°C', '°C', 8, '8.002 °C'],
  [8, '°C', '°C', 8, '8.0 °C'],
  [8.02, '°C', '°F', 8, '46.44 °F'],
  [799.7, 'L', '°C', 800, '799.7 L'],
  [1013.25, 'hPa', '°C', 1013, '1,013.3 hPa'],
])(
  '%s %s is not rounded onto its limit',
  (value, unit, preferred, limit, text) =>
    expect(displayOf(unit, preferred).text(value, [limit])).toBe(text),
);

const METRIC = {temperatureUnit: '°C', volumeUnit: 'L', lengthUnit: 'cm'};
const US = {temperatureUnit: '°F', volumeUnit: 'US gal', lengthUnit: 'in'};

test.each([
  [1000, 'L', US, '264 US gal'],
  [1000, 'L', {...US, volumeUnit: 'imp gal'}, '220 imp gal'],
  [2, 'm³', US, '528 US gal'],
  [2.125, 'm³', METRIC, '2.125 m³'],
  [100, 'US gal', METRIC, '379 L'],
  [100, 'gal', METRIC, '100 gal'],
  [160.02, 'cm', US, `5'3"`],
  [182.87, 'cm', US, `6'0"`],
  [-3.81, 'cm', US, '-1.5"'],
  [63, 'in', METRIC, '160.0 cm'],
  [2.5, 'mm', METRIC, '2.5 mm'],
])('%s %s in the units %j is %s', (value, unit, units, text) =>
  expect(displayOf(unit, units).text(value)).toBe(text),
);

test.each([
  [2480.4, 'L', [], '2,480 L'],
  [5.44, 'L', [], '5.4 L'],
  [0.034, '%', [], '0.03%'],
  [0, '%', [], '0%'],
  [19.6, '%', [20], '19.6%'],
])('%s %s that was worked out', (value, unit, limits, text) =>
  expect(displayOf(unit, METRIC).rounded(value, limits)).toBe(text),
);

test.each([
  ...[`5'3"`, `5' 3`, '5’3”', '5 ft 3 in', `5'-3''`, '63', '63"', `5.25'`].map(
    text => [text, 160.02],
  ),
  ['-1', -2.54],
  ...['', `'`, `5'13"`, '5 3', `3"5'`, `5..1'`, '160 cm'].map(text => [
    text,
    undefined,
  ]),
])('%s typed as feet and inches is %s cm', (text, cm) =>
  expect(displayOf('cm', US).parse(text)).toBe(cm),
);

test('a length reads back from how it is written', () => {
  const {exact, parse} = displayOf('cm', US);
  fc.assert(
    fc.property(fc.double({min: 0, max: 10_000, noNaN: true}), cm => {
      expect(parse(exact(cm))).toBeCloseTo(cm, 1);
    }),
    {seed: 1},
  );
});
