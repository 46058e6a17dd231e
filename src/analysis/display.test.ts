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
