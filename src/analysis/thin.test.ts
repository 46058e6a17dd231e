import fc from 'fast-check';
import {runAtOnce} from 'tools/steps';
import {DAY, HOUR, MINUTE} from 'tools/time';
import {holdEnd, NO_READINGS, toSeries, type Series} from './series';
import {summarise, thin} from './thin';

const view = (series: Series, start: number, end: number, buckets = 100) =>
  thin(runAtOnce(summarise(series)), {start, end}, buckets);
const timesOf = ({pieces}: ReturnType<typeof thin>) =>
  pieces.map(piece => piece.map(({time}) => time));

test('the line breaks at a gap', () => {
  const series = toSeries([0, 10, 20, 500, 510], [5, 5, 5, 5, 5]);
  expect(timesOf(view(series, 0, 520))).toEqual([
    [0, 10, 20],
    [500, 510],
  ]);
});

test('the line runs on to the readings just outside the period', () => {
  const series = toSeries([0, 10, 20, 30, 40], [1, 2, 3, 4, 5]);
  expect(timesOf(view(series, 15, 25))).toEqual([[10, 20, 30]]);
  expect(timesOf(view(series, 12, 14))).toEqual([[10, 20]]);
});

test('an empty period has no line and no figures', () => {
  const nothing = {pieces: [], stats: undefined};
  expect(view(NO_READINGS, 0, 10)).toEqual(nothing);
  expect(view(toSeries([0, 10, 20, 500], [1, 2, 3, 4]), 99, 200)).toEqual(
    nothing,
  );
});

test('a one-reading spike shows once the period takes it in', () => {
  const times = Array.from({length: 48 * 60}, (_, index) => index * MINUTE);
  const spike = {time: 18 * HOUR, value: 15};
  const series = toSeries(
    times,
    times.map(time => (time === spike.time ? 15 : 5)),
  );
  expect(view(series, DAY, 2 * DAY).stats?.max.value).toBe(5);
  const week = view(series, -5 * DAY, 2 * DAY);
  expect(week.stats?.max).toEqual(spike);
  expect(week.pieces[0]).toContainEqual(spike);
});

test('a row that shares its time with a reading is drawn and counted', () => {
  const {pieces, stats} = view(toSeries([0, 10, 10, 20], [5, 12, 5, 5]), 0, 30);
  expect(stats?.max).toEqual({time: 10, value: 12});
  expect(pieces[0]).toContainEqual({time: 10, value: 12});
});

test('any view agrees with a plain pass and stays small', () => {
  const row = fc.tuple(
    fc.constantFrom(1, 2, 2, 2, 2, 2, 2, 5, 6, 40),
    fc.integer({min: -99, max: 99}),
  );
  fc.assert(
    fc.property(
      fc.array(row, {maxLength: 400, size: 'max'}),
      fc.integer({min: -20, max: 900}),
      fc.integer({min: 1, max: 2000}),
      fc.integer({min: 1, max: 12}),
      (rows, start, length, buckets) => {
        let clock = 0;
        const times = rows.map(([step]) => (clock += step));
        const values = rows.map(([, value]) => value);
        const series = toSeries(times, values, 2);
        const end = start + length;
        const {pieces, stats} = view(series, start, end, buckets);
        const held = times
          .map((time, index) => ({
            time,
            value: values[index],
            hold: Math.min(end, holdEnd(series, index)) - Math.max(start, time),
          }))
          .filter(({hold}) => hold > 0);
        expect(pieces.flat().length).toBeLessThanOrEqual(12 * buckets + 3);
        if (held.length === 0) {
          expect(stats).toBeUndefined();
          return;
        }
        const sorted = (sign: number) =>
          [...held].sort((a, b) => sign * (a.value - b.value))[0];
        expect(sorted(1)).toMatchObject(stats!.min);
        expect(sorted(-1)).toMatchObject(stats!.max);
        expect(stats!.mean).toBeCloseTo(
          held.reduce((sum, {hold, value}) => sum + hold * value, 0) /
            held.reduce((sum, {hold}) => sum + hold, 0),
        );
        if (stats!.max.time >= start) {
          expect(pieces.flat()).toContainEqual(stats!.max);
        }
      },
    ),
    {seed: 1, numRuns: 200},
  );
});
