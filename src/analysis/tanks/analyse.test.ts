import fc from 'fast-check';
import {toSeries} from 'analysis/series';
import {runAtOnce} from 'tools/steps';
import {DAY, HOUR, MINUTE} from 'tools/time';
import {findZone, UTC} from 'tools/zone';
import {analyseTank, NO_SETUP, type TankOptions, timeDownTo} from '.';
import {valueOf} from './testing/figures';
import {SIMULATED_TANK, START} from './testing/simulate';

const TEN = 10 * MINUTE;
const tankOf = (capacityLitres: number) =>
  ({setup: {shape: 'capacity', capacityLitres}}) as const;
const missing = (failure: string) => ({ok: false, failure});

function analyse(
  spacing: number | number[],
  values: number[],
  options: Partial<TankOptions> = {},
) {
  const times = values.map(
    (_, at) => START + (Array.isArray(spacing) ? spacing[at] : at * spacing),
  );
  return runAtOnce(
    analyseTank(toSeries(times, values), {
      ...tankOf(2500),
      unit: 'L',
      zone: UTC,
      ...options,
    }),
  );
}

/** A reading every 10 minutes, from a function of the days gone by. */
const curve = (days: number, at: (day: number) => number) =>
  Array.from({length: days * 144 + 1}, (_, index) => at(index / 144));

describe('daily readings', () => {
  test.each([tankOf(2500), {setup: NO_SETUP}])('a refill, with %j', tank => {
    const report = analyse(
      DAY,
      [2100, 2080, 2060, 2460, 2440, 2420, 2400],
      tank,
    );
    expect(report.refills).toEqual([
      {
        start: START + 2 * DAY,
        end: START + 3 * DAY,
        before: 2060,
        after: 2460,
        amount: 400,
        margin: expect.any(Number),
      },
    ]);
    expect(valueOf(report.use).perDay).toBeCloseTo(20);
    expect(valueOf(report.daysLeft)).toBeCloseTo(120);
    expect(report.days[2].used).toEqual(missing('notDrawing'));
    expect(report.leak).toEqual(missing('tooFewNights'));
  });

  test('use runs across a gap', () => {
    const days = [0, 1, 2, 12, 13].map(day => day * DAY);
    const report = analyse(days, [1000, 995, 990, 940, 935]);
    expect(valueOf(report.use).perDay).toBeCloseTo(5);
    expect(valueOf(report.daysLeft)).toBeCloseTo(187);
    expect(timeDownTo(report, 900)).toBeCloseTo(START + 20 * DAY, -3);
    expect(report.days[5]).toMatchObject({
      estimated: true,
      used: {value: expect.closeTo(5)},
    });
  });

  test('a refill in the last reading is listed', () => {
    const report = analyse(DAY, [900, 800, 700, 600, 2000]);
    expect(report.refills).toMatchObject([{amount: 1400}]);
    expect(valueOf(report.daysLeft)).toBeCloseTo(20);
  });
});

describe('spikes', () => {
  test.each([0, 1, 3, 5, 6])('one at reading %d changes nothing', at => {
    const values = Array(7).fill(800);
    values[at] = 120;
    const report = analyse(TEN, values);
    expect(valueOf(report.contents).litres).toBe(800);
    expect(report).toMatchObject({
      refills: [],
      fastFalls: [],
      unsteady: false,
      days: [{used: {value: 0}}],
      dropped: {spikes: 1},
    });
  });

  test('nor do 40 minutes of a false echo', () => {
    const values = curve(4, day => 2000 - 100 * day).fill(300, 200, 204);
    const report = analyse(TEN, values);
    expect(report.refills).toEqual([]);
    expect(valueOf(report.use).perDay).toBeCloseTo(100, 0);
  });

  test('nor does one beside a long gap', () => {
    const values = curve(4, () => 1500).fill(NaN, 200, 260);
    values[199] = values[260] = 400;
    const report = analyse(TEN, values);
    expect(report.refills).toEqual([]);
    expect(valueOf(report.use).perDay).toBe(0);
  });

  test('a steep trend at the end is no spike', () => {
    const values = [2000, 1900, 1800, 1700, 1600, 1500, 1400, 1300];
    expect(valueOf(analyse(HOUR, values).contents).litres).toBe(1300);
  });

  test('too many make the sensor unsteady, until a good week has passed', () => {
    const values = curve(20, day => 2400 - 50 * day).map((litres, at) =>
      at > 1000 && at < 1500 && at % 4 === 0 ? litres - 700 : litres,
    );
    const during = analyse(TEN, values.slice(0, 1600));
    expect(during).toMatchObject({unsteady: true, refills: [], fastFalls: []});
    expect(during.use).toEqual(missing('unsteady'));
    expect(during.daysLeft).toEqual(missing('unsteady'));
    const after = analyse(TEN, values);
    expect(after.unsteady).toBe(false);
    expect(after.days[8].used).toEqual(missing('unsteady'));
    expect(valueOf(after.use).perDay).toBeCloseTo(50, 0);
  });
});

describe('inflow', () => {
  test.each([1, 6, 30])(
    '1,000 L of rain over %d h is not set against use',
    hours => {
      const rain = (day: number) =>
        Math.min(1, Math.max(0, ((day - 4) * 24) / hours)) * 1000;
      const values = curve(8, day => 15000 - 300 * day + rain(day));
      const report = analyse(TEN, values, tankOf(22500));
      expect(valueOf(report.use).perDay).toBeCloseTo(300, -1);
      expect(report.refills).toEqual([]);
      expect(report.days.some(day => day.inflow > 500)).toBe(true);
    },
  );

  test('use is not scaled up over time spent full', () => {
    const values = curve(7, day => Math.min(2500, 2500 - 100 * (day - 3.5)));
    const {use, days} = analyse(TEN, values);
    expect(valueOf(use).perDay).toBeCloseTo(50, 0);
    expect(days.slice(2, 5).map(day => Math.round(valueOf(day.used)))).toEqual([
      0, 50, 100,
    ]);
  });

  test('a tank that a pump tops up every 6 hours', () => {
    const values = curve(5, day => 2000 - 600 * ((day * 4 + 1e-9) % 1));
    const report = analyse(TEN, values.slice(0, -1));
    expect(report.refills).toHaveLength(19);
    expect(valueOf(report.use).perDay / 2400).toBeCloseTo(1, 1);
  });
});

describe('figures that cannot be given', () => {
  const falling = (days: number) => curve(days, day => 2000 - 100 * day);

  test('too short', () => {
    expect(analyse(TEN, falling(0.5)).use).toEqual(missing('tooShort'));
    const twoDays = analyse(TEN, falling(2));
    expect(valueOf(twoDays.use).perDay).toBeCloseTo(100, 0);
    expect(twoDays.daysLeft).toEqual(missing('tooShort'));
    expect(valueOf(analyse(TEN, [700]).contents).litres).toBe(700);
  });

  test('too old, while the past stays', () => {
    const report = analyse(TEN, falling(5), {now: START + 8 * DAY});
    expect(report.contents).toEqual(missing('tooOld'));
    expect(report.daysLeft).toEqual(missing('tooOld'));
    expect(timeDownTo(report, 0)).toBeNull();
    expect(valueOf(report.days[1].used)).toBeCloseTo(100, 0);
  });

  test('outside the tank, for good or lately', () => {
    expect(analyse(TEN, [9000, 9000]).contents).toEqual(missing('outOfRange'));
    const lately = analyse(TEN, falling(2).fill(9000, -20));
    expect(lately.contents).toEqual(missing('outOfRange'));
    expect(lately.dropped.outOfRange).toBe(20);
  });

  test('no readings, or no shape', () => {
    expect(analyse(TEN, []).use).toEqual(missing('noReadings'));
    expect(analyse(TEN, [5], {unit: 'cm'}).use).toEqual(missing('needsShape'));
  });
});

test('days left counts only what is above the outlet', () => {
  const setup = {...SIMULATED_TANK, outletCm: 20, sensorToBottomCm: 230};
  const distances = curve(5, day => 80 + 10 * day);
  const report = analyse(TEN, distances, {setup, unit: 'cm'});
  expect(valueOf(report.contents).litres).toBeCloseTo(1000);
  expect(valueOf(report.daysLeft)).toBeCloseTo(8, 1);
});

test('percent with no setup gives percent a day', () => {
  const values = curve(5, day => Math.round(90 - 6 * day));
  const report = analyse(TEN, values, {setup: NO_SETUP, unit: '%'});
  expect(report.unit).toBe('%');
  expect(valueOf(report.use).perDay).toBeCloseTo(6, 1);
  expect(valueOf(report.daysLeft)).toBeCloseTo(10, 0);
});

test('rows follow local days through a clock change', () => {
  const values = curve(30, day => 2400 - 48 * day);
  const {days} = analyse(TEN, values, {zone: findZone('Europe/Berlin')});
  const short = days.filter(day => day.end - day.start === 23 * HOUR);
  expect(short).toHaveLength(1);
  expect(valueOf(short[0].used)).toBeCloseTo(46, 0);
  expect(days.filter(day => day.partial)).toHaveLength(2);
});

test('whatever the readings, figures are finite and never negative', () => {
  const reading = fc.tuple(
    fc.constantFrom(1000, MINUTE, TEN, HOUR, 7 * HOUR, DAY, 9 * DAY),
    fc.oneof(
      fc.integer({min: -500, max: 3000}),
      fc.integer({min: 990, max: 1010}),
    ),
  );
  const readings = fc.array(reading, {maxLength: 120, size: 'max'});
  fc.assert(
    fc.property(readings, fc.boolean(), (given, hasSetup) => {
      let time = 0;
      const report = analyse(
        given.map(([spacing]) => (time += spacing)),
        given.map(([, litres]) => litres),
        hasSetup ? {} : {setup: NO_SETUP},
      );
      const figures = [
        report.use.ok ? report.use.value.perDay : 0,
        report.daysLeft.ok ? report.daysLeft.value : 0,
        report.contents.ok ? report.contents.value.amount : 0,
        ...report.fastFalls.map(fall => fall.perHour),
        ...report.refills.map(refill => refill.margin),
        report.filling?.perHour ?? 0,
        report.pumping?.hoursLeft ?? 0,
        ...report.days.map(day => (day.used.ok ? day.used.value : 0)),
        ...report.refills.map(({start, end}) => end - start - 1),
        ...report.amounts.values,
      ];
      expect(
        figures.filter(value => !(value >= 0 && value < Infinity)),
      ).toEqual([]);
    }),
    {seed: 7, numRuns: 300},
  );
});
