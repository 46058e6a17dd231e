import fc from 'fast-check';
import {quantile} from './numbers';

test('a quantile is the value at its place in sorted order', () => {
  fc.assert(
    fc.property(
      fc.array(fc.oneof(fc.nat(3), fc.integer()), {maxLength: 60}),
      fc.constantFrom(0, 0.25, 0.5, 0.95, 1),
      (values, share) => {
        const sorted = [...values].sort((a, b) => a - b);
        expect(quantile(values, share)).toBe(
          sorted[Math.floor((values.length - 1) * share)] ?? 0,
        );
      },
    ),
    {seed: 7, numRuns: 500},
  );
});
