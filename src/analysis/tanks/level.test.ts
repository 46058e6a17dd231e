import fc from 'fast-check';
import {holdEnd} from 'analysis/series';
import {runAtOnce} from 'tools/steps';
import {cleanLevel, NO_SETUP} from '.';
import {atHour, ramp, readingsOf, reportOn} from './testing/curves';
import {valueOf} from './testing/figures';
import {SIMULATED_TANK, simulateTank} from './testing/simulate';

/** 120 L a day. */
const draining = (hour: number) => 1500 - 5 * hour;
const echoing =
  (level: number, ...spans: number[][]) =>
  (hour: number) =>
    spans.some(([from, to]) => hour >= from && hour < to)
      ? level
      : draining(hour);
const perDay = report => valueOf(report.use).perDay;

describe('echoes', () => {
  test('of any length, up or down, are neither refill nor use', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(100, 600, 1750, 2000),
        fc.integer({min: 30, max: 70}),
        fc.integer({min: 1, max: 20}),
        (level, from, hours) => {
          const report = reportOn(
            readingsOf(96, echoing(level, [from, from + hours])),
          );
          expect(report).toMatchObject({refills: [], unsteady: false});
          expect(perDay(report)).toBeCloseTo(120, -0.5);
          expect(report.amounts.values).not.toContain(level);
          expect(report.fastFalls.filter(fall => !fall.undone)).toEqual([]);
        },
      ),
      {seed: 3, numRuns: 40},
    );
  });

  test('the true level between two of them is kept', () => {
    const {amounts} = reportOn(
      readingsOf(96, echoing(1900, [40, 48], [51, 60])),
    );
    expect(amounts.times).toContain(atHour(50));
    expect(amounts.values).not.toContain(1900);
  });

  test('one that the record starts or ends in is known by the others', () => {
    const report = reportOn(
      readingsOf(96, echoing(1900, [0, 3], [40, 45], [92, 99])),
    );
    expect(report.refills).toEqual([]);
    expect(perDay(report)).toBeCloseTo(120, 0);
    expect(valueOf(report.contents).amount).toBeCloseTo(draining(92), -1);
  });

  test('one does not swallow the delivery that it hides', () => {
    const level = (hour: number) =>
      echoing(300, [20, 24], [60, 64])(hour) + (hour >= 64 ? 600 : 0);
    const {refills} = reportOn(readingsOf(96, level));
    expect(refills).toHaveLength(1);
    expect(Math.abs(refills[0].amount - 600)).toBeLessThan(refills[0].margin);
  });

  test('one that lies between the levels before and after a delivery does not split it', () => {
    const level = (hour: number) =>
      hour >= 60 && hour < 68
        ? 1500
        : echoing(1500, [46, 50])(hour) + (hour >= 68 ? 700 : 0);
    expect(reportOn(readingsOf(96, level)).refills).toMatchObject([
      {amount: expect.closeTo(660, -1.5)},
    ]);
  });

  test('the first of a sensor is known by its flicker, at the end of the record', () => {
    const flickering = echoing(1900, [90, 90.1], [90.3, 99]);
    const report = reportOn(readingsOf(96, flickering));
    expect(report.refills).toEqual([]);
    expect(report.doubt).toMatchObject({stands: true, rise: {amount: 1900}});
    expect(
      reportOn(readingsOf(96, echoing(1900, [90, 99]))).refills,
    ).toHaveLength(1);
  });

  test.each([
    [200, false],
    [900, true],
  ])('a fall of %d L during one is a fast fall: %s', (litres, isFast) => {
    const level = (hour: number) =>
      (hour >= 30 && hour < 34) || (hour >= 88 && hour < 94)
        ? 1900
        : 1200 - (hour >= 94 ? litres : 0);
    expect(reportOn(readingsOf(96, level)).fastFalls.length > 0).toBe(isFast);
  });

  test('a sensor that rests on them half of the time is unsteady', () => {
    const spans = Array.from({length: 14}, (_, at) => [
      at * 12 + 3,
      at * 12 + 8.5,
    ]);
    const report = reportOn(readingsOf(168, echoing(1900, ...spans)));
    expect(report).toMatchObject({
      unsteady: true,
      refills: [],
      use: {failure: 'unsteady'},
    });
  });

  test('a large draw that the pump makes good is none', () => {
    const level = (hour: number) =>
      2000 - 800 * ramp(hour % 24, 6, 7) + 800 * ramp(hour % 24, 12, 12.5);
    const report = reportOn(readingsOf(96, level));
    expect(report.refills.map(({amount}) => Math.round(amount))).toEqual([
      800, 800, 800, 800,
    ]);
    expect(report.dropped.echoes).toBe(0);
  });
});

describe('a sudden drop', () => {
  const upTo = (minutes: number, level = echoing(300, [72, 76])) =>
    reportOn(readingsOf(72 + minutes / 60, level, 1));

  test('is the level after three readings, and is told after 15 minutes', () => {
    expect(valueOf(upTo(1).contents).amount).toBeGreaterThan(1000);
    expect(valueOf(upTo(2).contents).amount).toBe(300);
    expect(upTo(14).fastFalls).toEqual([]);
    expect(upTo(15).fastFalls).toMatchObject([
      {end: atHour(72), sudden: true, ongoing: true, undone: false},
    ]);
  });

  test('keeps its start when it is undone', () => {
    const [{start}] = upTo(15).fastFalls;
    expect(upTo(250).fastFalls).toMatchObject([
      {start, end: atHour(76), undone: true},
    ]);
  });

  test('is told even where echoes have been before', () => {
    const report = upTo(20, echoing(300, [30, 35], [72, 76]));
    expect(valueOf(report.contents).amount).toBe(300);
    expect(report.fastFalls.map(fall => fall.undone)).toEqual([true, false]);
    expect(perDay(report)).toBeCloseTo(120, -1);
  });

  test('is one sudden drop between hourly readings too', () => {
    const {fastFalls} = reportOn(readingsOf(76, echoing(300, [72, 99]), 60));
    expect(fastFalls).toMatchObject([{start: atHour(71), sudden: true}]);
  });
});

test.each([0, 1100, 1450, 1990])(
  'a lone %d L among daily readings changes nothing',
  wrong => {
    const level = (hour: number) => (hour === 240 ? wrong : 1800 - 2 * hour);
    const report = reportOn(readingsOf(336, level, 1440));
    expect(report.refills).toEqual([]);
    expect(perDay(report)).toBeCloseTo(48);
  },
);

test('swings with the day’s warmth are no inflow, use or leak', () => {
  const level = (hour: number) =>
    1000 + 15 * Math.cos(((hour + 3) * Math.PI) / 12);
  const report = reportOn(readingsOf(240, level));
  expect(report.days.map(day => day.inflow)).toEqual(Array(11).fill(0));
  expect(perDay(report)).toBeLessThan(3);
  expect(valueOf(report.leak).possible).toBeNull();
});

describe('a sensor that wanders by 3 L over two hours', () => {
  const leakOf = (perHour: number) =>
    valueOf(
      reportOn(
        readingsOf(120, hour => 1900 - perHour * hour + 3 * Math.sin(3 * hour)),
      ).leak,
    );

  test('shows a leak that is faster than it says would show', () => {
    expect(leakOf(0).detectablePerHour).toBeLessThan(8);
    expect(leakOf(8).possible?.perHour).toBeCloseTo(8, 0);
  });

  test('does not claim to show one that its wandering hides', () => {
    expect(leakOf(4).possible).toBeNull();
    expect(leakOf(4).detectablePerHour).toBeGreaterThan(4);
  });
});

describe('a change of offset', () => {
  const depth = (hour: number) => draining(hour) / 10;
  const calibrated = (offset: number, level: (hour: number) => number) =>
    reportOn(readingsOf(120, level), {
      unit: 'cm',
      offsets: [{from: atHour(80), offset}],
    });

  test.each([12, -12, 40])('of %d cm changes only the litres', offset => {
    const report = calibrated(
      offset,
      hour => depth(hour) + (hour >= 80 ? offset : 0),
    );
    expect(report).toMatchObject({refills: [], fastFalls: []});
    expect(valueOf(report.days[3].used)).toBeCloseTo(120, 0);
    expect(valueOf(report.contents).amount).toBeCloseTo(900 + offset * 10);
    expect(report.amounts.values[0]).toBeCloseTo(1500);
  });

  test('that makes up for a moved sensor changes nothing', () => {
    const report = calibrated(-12, depth);
    expect(report.refills).toEqual([]);
    expect(perDay(report)).toBeCloseTo(120, 0);
  });
});

describe('the clean level', () => {
  test('of a tank with no shape is in its own unit, with no gap for an echo', () => {
    const metres = readingsOf(96, hour =>
      hour === 20 ? 0.1 : echoing(1900, [40, 45])(hour) / 1000,
    );
    const clean = runAtOnce(cleanLevel(metres, {setup: NO_SETUP, unit: 'm'}));
    expect(clean.times).toHaveLength(metres.times.length - 31);
    clean.times.slice(0, -1).forEach((time, at) => {
      expect(clean.values[at]).toBeCloseTo(
        draining((time - atHour(0)) / 36e5) / 1000,
      );
      expect(holdEnd(clean, at)).toBe(clean.times[at + 1]);
    });
  });

  test('is the report’s amounts and contents', () => {
    const {series} = simulateTank(501, {echoes: 4});
    const options = {setup: SIMULATED_TANK, unit: 'cm'};
    const clean = runAtOnce(cleanLevel(series, options));
    const {amounts, contents} = reportOn(series, options);
    expect(amounts.times).toEqual(clean.times);
    expect(valueOf(contents).amount).toBe(amounts.values.at(-1));
    expect(valueOf(contents).levelCm).toBe(clean.values.at(-1));
  });
});
