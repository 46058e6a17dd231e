import {converter, knownUnit} from './units';

test.each([
  ['US gal', 3.785411784],
  ['gallons (US)', 3.785411784],
  ['Imp. gallons', 4.54609],
  ['UK gal', 4.54609],
  ['kL', 1000],
  ['m³', 1000],
])('one %s is %d L', (text, litres) => {
  expect(converter(knownUnit(text), 'L')(1)).toBeCloseTo(litres, 6);
});

test.each([
  ['mWS', 100],
  ['mH₂O', 100],
  ['inH2O', 2.54],
  ['feet', 30.48],
])('one %s is %d cm', (text, cm) => {
  expect(converter(knownUnit(text), 'cm')(1)).toBeCloseTo(cm, 6);
});

test('a plain gallon converts to nothing', () => {
  expect(knownUnit('Gallons')).toBe('gal');
  expect(converter('gal', 'L')).toBeUndefined();
});
