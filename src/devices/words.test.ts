import {displayOf} from 'analysis/display';
import {powerInWords, signalInWords} from './health';
import {readingIcon, readingText} from './readingWords';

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
  ['flow', 0, '', '0'],
  ['pump_speed', 1, '', '1'],
  ['flow_switch', 0, '', 'Off'],
  ['overflow', 1, '', 'On'],
  ['water_ph', 1, '', '1'],
  ['temperature', 0, '°C', '0.0 °C'],
  ['pump', null, '', 'No reading'],
])('%s at %s %s reads "%s"', (key, value, unit, text) => {
  const reading = {key, label: key, value, unit};
  expect(readingText(reading, displayOf(unit, '°C'))).toBe(text);
});

test.each([
  ['Probe', '°C', 'thermometer'],
  ['Battery temperature', '°C', 'thermometer'],
  ['Humidity', '%RH', 'water-percent'],
  ['Line', 'bar', 'gauge'],
  ['Level', '%', 'waves'],
  ['Battery level', '%', 'battery-outline'],
  ['Main', 'L/min', 'pipe-valve'],
  ['CO2', 'ppm', 'molecule-co2'],
  ['Supply', 'V', 'flash-outline'],
  ['Window count', '', 'chart-line'],
])('%s in %s has the icon %s', (label, unit, icon) =>
  expect(readingIcon({key: 'x', label, unit, value: 5})).toBe(icon),
);
