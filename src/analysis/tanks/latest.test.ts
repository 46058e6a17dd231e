import {toSeries} from 'analysis/series';
import fc from 'fast-check';
import {runAtOnce} from 'tools/steps';
import {DAY, HOUR, MINUTE} from 'tools/time';
import {UTC} from 'tools/zone';
import {analyseTank} from '.';

const setup = {shape: 'capacity', capacityLitres: 1000} as const;
const analyse = (rows, interval) =>
  runAtOnce(
    analyseTank(
      toSeries(
        rows.map(([time]) => time),
        rows.map(([, litres]) => litres),
        interval,
      ),
      {setup, unit: 'L', zone: UTC},
    ),
  );
const spaced = (step, values, from = 0) =>
  values.map((value, at) => [from + at * step, value]);

test('the level keeps up with a delivery, whenever the readings resume', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: 300}),
      fc.integer({min: 1, max: 60}),
      fc.integer({min: 300, max: 1000}),
      (away, filling, litres) => {
        const before = spaced(10 * MINUTE, Array(145).fill(150));
        const rising = Array.from(
          {length: filling},
          (_, at) => 150 + ((litres - 150) * at) / filling,
        );
        const live = spaced(
          MINUTE,
          [...rising, litres, litres, litres],
          DAY + away * MINUTE,
        );
        const {contents} = analyse([...before, ...live], MINUTE);
        expect(Math.abs(contents.value.amount - litres)).toBeLessThan(10);
      },
    ),
    {seed: 1, numRuns: 300},
  );
});

test.each([
  [10 * MINUTE, [800, 800, 800, 120], true],
  [10 * MINUTE, [800, 800, 800, 800, 120], false],
  [10 * MINUTE, [120, 121], false],
  [12 * HOUR, [800, 800, 800, 120], false],
])(
  'readings %d ms apart, %j, are unconfirmed: %s',
  (step, values, expected) => {
    expect(analyse(spaced(step, values), step).unconfirmed).toBe(expected);
  },
);

test.each([
  [8, false],
  [2, true],
])(
  'the extremes of polls with a spike every %d minutes are unsteady: %s',
  (every, expected) => {
    const extremes = Array.from({length: 1200}, (_, at) =>
      at % (2 * every) === 5 % (2 * every) ? 100 : 700,
    );
    expect(analyse(spaced(MINUTE / 2, extremes), MINUTE).unsteady).toBe(
      expected,
    );
  },
);
