import {parseTyped, typedText} from './typed';

test.each([
  ['4,5', 4.5],
  [' -18 ', -18],
  ['.5', 0.5],
  ['0,125', 0.125],
  ['2500', 2500],
  ['2,500', undefined],
  ['2.500', undefined],
  ['2,125', undefined],
  ['2.125', 2.125],
  ['1e3', undefined],
  ['', undefined],
  ['-', undefined],
])('"%s" is %s', (text, value) => expect(parseTyped(text)).toBe(value));

test.each([0, -18, 1.125, 2500, 0.001])('%d is read back from a field', value =>
  expect(parseTyped(typedText(value))).toBe(value),
);
