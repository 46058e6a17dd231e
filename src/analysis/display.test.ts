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
