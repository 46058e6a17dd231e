import {statusSchema} from 'protocol/replies';
import {DAY, HOUR, MINUTE} from 'tools/time';
import {toLiveStatus} from './liveStatus';

const NOW = Date.UTC(2026, 4, 4, 9);
const live = (fields, before = undefined) =>
  toLiveStatus(statusSchema.parse({readings: [], ...fields}), NOW, before);

test.each([
  ['1970-01-01T00:00:00Z', NOW, true],
  ['2000-01-01T00:07:00Z', NOW, true],
  [NOW + 365 * DAY, NOW, true],
  [NOW + 3 * DAY, NOW + 3 * DAY, false],
  [NOW + MINUTE, NOW + MINUTE, false],
  [undefined, NOW, false],
  [NOW - 2 * HOUR, NOW - 2 * HOUR, false],
])('a reading taken at %s', (stated, readingAt, clockIsWrong) => {
  expect(live({readingAt: stated})).toMatchObject({readingAt, clockIsWrong});
});

test.each([
  [-127, '°C', null],
  [-9999, 'cm', null],
  [-127, 'mV', -127],
  [-18, '°C', -18],
  [0, '°C', 0],
])('%d %s reads as %s', (value, unit, expected) => {
  const {readings} = live({readings: [{key: 'a', value, unit}]});
  expect(readings[0].value).toBe(expected);
});

test('a freezer that cools through -127 °C is believed', () => {
  const at = value => ({readings: [{key: 't', value, unit: '°C'}]});
  expect(live(at(-127), live(at(-126))).readings[0].value).toBe(-127);
});

test.each(['°C', 'C', 'degC'])(
  'an unplugged probe is no reading in %s',
  unit => {
    const readings = [{key: 't', label: 'T', value: -127, unit}];
    expect(
      toLiveStatus({readings, readingAt: null}, 0).readings[0].value,
    ).toBeNull();
  },
);
