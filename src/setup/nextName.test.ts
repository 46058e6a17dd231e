import fc from 'fast-check';
import {nextName} from './nextName';

test.each([
  ['Fridge 3', 'Fridge 4'],
  ['Fridge 09', 'Fridge 10'],
  ['T-007', 'T-008'],
  ['Ward 3 fridge 99', 'Ward 3 fridge 100'],
  ['Room 2 (top)', 'Room 3 (top)'],
  ['Barn 2 tank A', 'Barn 2 tank B'],
  ['Barn', 'Barn 2'],
])('%s is followed by %s', (name, next) => {
  expect(nextName(name, [name])).toBe(next);
});

test('names that are taken are passed over', () => {
  expect(nextName('Fridge 3', ['Fridge 4', 'Fridge 5'])).toBe('Fridge 6');
});

test('a name that would be too long is not offered', () => {
  expect(nextName('n'.repeat(40), [])).toBeUndefined();
});

test('following the offers never repeats a name', () => {
  const unit = fc.constantFrom(...'aAYZ 019-');
  fc.assert(
    fc.property(fc.string({unit, maxLength: 14}), text => {
      const names = [`N${text}`.replace(/ +/g, ' ').trim()];
      while (names.length < 30) {
        names.push(nextName(names.at(-1), names));
      }
      expect(new Set(names).size).toBe(30);
    }),
    {seed: 1, numRuns: 300},
  );
});
