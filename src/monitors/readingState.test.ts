import {displayOf} from 'analysis/display';
import {selectBounds} from './monitors';
import {HOUR} from 'tools/time';
import {powerInWords, signalInWords} from 'devices/health';
import {readingText} from 'devices/readingWords';
import {selectVerdict} from './readingState';

jest.mock('./monitors', () => ({selectBounds: jest.fn()}));

test.each([
  [-60, 'Strong signal'],
  [-61, 'Good signal'],
  [-71, 'Weak signal'],
  [-81, 'Very weak signal'],
])('%d dBm is "%s"', (rssi, text) => {
  expect(signalInWords(rssi).text).toBe(text);
});

test.each([
  ['mains', 5, 'Mains power'],
  ['battery', 30, 'Battery good, 30%'],
  ['battery', 29.9, 'Battery low, 29%'],
  ['battery', 0, 'Battery almost empty, 0%'],
  ['battery', null, 'On battery, charge unknown'],
  [null, null, undefined],
])('%s power at %s is "%s"', (power, batteryPct, text) => {
  expect(powerInWords({power, batteryPct})?.text).toBe(text);
});

test.each([
  ['pump', 1, '', 'On'],
  ['relay_2', 0, '', 'Off'],
  ['door_count', 1, '', '1'],
  ['water_ph', 1, '', '1'],
  ['temperature', 0, '°C', '0.0 °C'],
  ['pump', null, '', 'No reading'],
])('%s at %s %s reads "%s"', (key, value, unit, text) => {
  const reading = {key, label: key, value, unit};
  expect(readingText(reading, displayOf(unit, '°C'))).toBe(text);
});

test.each([
  [5, true, 0, 'good', 'In range'],
  [8, true, 0, 'warning', 'At the limit'],
  [8.1, true, 0, 'alarm', 'Above limit'],
  [2.5, true, 0, 'alarm', 'Below limit'],
  [5, true, 2, 'warning', '2 h old'],
  [9, false, 1, 'muted', '1 h old'],
])(
  '%d °C, online %s, %d h old is %s: %s',
  (value, online, hours, tone, word) => {
    selectBounds.mockReturnValue([
      {low: 2, high: 8},
      {low: 3, high: null},
    ]);
    const state = {statuses: {A: {readingAt: 0}}, presence: {A: online}};
    const verdict = selectVerdict(state, 'A', {key: 't', value}, hours * HOUR);
    expect(verdict).toEqual({tone, word});
  },
);
