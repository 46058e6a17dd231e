import {
  formatBytes,
  formatDateTime,
  formatDuration,
  formatNumber,
} from './format';
import {findZone} from './zone';

test('a moment is written in the zone given', () => {
  expect(
    formatDateTime(Date.parse('2026-12-31T23:40Z'), findZone('+01:00')),
  ).toBe('1 Jan 2027, 00:40');
});

test.each([
  [0, '0 min'],
  [45e3, '45 s'],
  [59.8e3, '1 min'],
  [125 * 60e3, '2 h 5 min'],
  [36 * 36e5, '36 h'],
  [76 * 36e5, '3 d 4 h'],
])('%d ms is %s', (ms, text) => expect(formatDuration(ms)).toBe(text));

test.each([
  [1234567.25, 0, '1,234,567'],
  [-0.04, 1, '0.0'],
  [-18, 1, '-18.0'],
])('%d to %d places is %s', (value, places, text) =>
  expect(formatNumber(value, places)).toBe(text),
);

test.each([
  [512, '512 B'],
  [999_999, '1.0 MB'],
  [2_100_000, '2.1 MB'],
])('%d bytes is %s', (bytes, text) => expect(formatBytes(bytes)).toBe(text));
