import fc from 'fast-check';
import {holdEnd, toSeries, within} from './series';

const flat = times =>
  toSeries(
    times,
    times.map(() => 5),
  );

test('rows are sorted, the last of a shared time wins, and the others are kept', () => {
  const series = toSeries([20, 0, 10, 10, 10, 30], [3, 1, 9, 2, NaN, NaN]);
  expect([...series.times]).toEqual([0, 10, 20]);
  expect([...series.values]).toEqual([1, 2, 3]);
  expect(series.conflicts).toEqual([{time: 10, value: 9}]);
});

test('a changed logging interval is followed', () => {
  const times = [0, 1, 2, 3, 4, 5, 6, 7, 8, 18, 28, 38, 48, 58];
  const series = flat(times);
  expect(times.map((_, index) => holdEnd(series, index))).toEqual([
    ...times.slice(1),
    68,
  ]);
});

test('a reading holds for one interval before a gap', () => {
  expect(holdEnd(flat([0, 10, 20, 500, 510]), 2)).toBe(30);
});

test('a sensor that mostly fails leaves gaps', () => {
  const times = Array.from({length: 30}, (_, row) => row * 10);
  const values = times.map(time => (time % 100 ? NaN : 5));
  expect(holdEnd(toSeries(times, values), 0)).toBe(10);
});

test('any rows give ascending times, and periods split them without loss', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(200)), fc.nat(200), (times, cut) => {
      const series = flat(times);
      const sorted = [...new Set(times)].sort((a, b) => a - b);
      expect([
        ...within(series, {start: 0, end: cut}).times,
        ...within(series, {start: cut, end: Infinity}).times,
      ]).toEqual(sorted);
      expect(series.intervals.every(interval => interval > 0)).toBe(true);
    }),
    {seed: 1},
  );
});
