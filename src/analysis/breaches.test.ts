import fc from 'fast-check';
import {runAtOnce} from 'tools/steps';
import {findBreaches} from './breaches';
import {toSeries} from './series';

const find = (values, threshold) =>
  runAtOnce(
    findBreaches(
      toSeries(
        values.map((_, row) => row * 10),
        values,
        10,
      ),
      {side: 'high', limit: 8, margin: 0.5, delayMs: 0, ...threshold},
    ),
  );

test('a breach ends only past the margin', () => {
  expect(find([8.1, 7.9, 8.2, 7.8, 8.1, 7.4, 8.3])).toEqual([
    {start: 0, end: 50, peak: 8.2},
    {start: 60, end: null, peak: 8.3},
  ]);
});

test('a short time beyond the limit passes, and a gap does not fill the delay', () => {
  expect(find([9, 9, 5, 9, NaN, NaN, NaN, NaN, 9, 5], {delayMs: 30})).toEqual(
    [],
  );
  expect(find([5, 9, 11, 9, 5], {delayMs: 30})).toEqual([
    {start: 10, end: 40, peak: 11},
  ]);
});

test('with no delay every reading beyond the limit lies in exactly one breach, on either side', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({min: 5, max: 11})), values => {
      const breaches = find(values, {margin: 1.5});
      values.forEach((value, row) => {
        const around = breaches.filter(
          ({start, end}) => start <= row * 10 && row * 10 < (end ?? Infinity),
        );
        expect(value <= 8 || around.length === 1).toBe(true);
      });
      expect(
        find(
          values.map(value => -value),
          {side: 'low', limit: -8, margin: 1.5},
        ),
      ).toEqual(breaches.map(breach => ({...breach, peak: -breach.peak})));
    }),
    {seed: 1},
  );
});
