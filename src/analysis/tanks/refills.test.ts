import fc from 'fast-check';
import {toSeries} from 'analysis/series';
import {HOUR, MINUTE, SECOND} from 'tools/time';
import {NO_SETUP, timeDownTo} from '.';
import {atHour, ramp, readingsOf, reportOn} from './testing/curves';
import {valueOf} from './testing/figures';
import {SIMULATED_TANK} from './testing/simulate';

/** Drawn on from 06:00 to 22:00, and pumped full at 06:55 and 18:55 within 10 minutes. */
function pumped(hour: number): number {
  const drawn = (until: number) =>
    1400 * (Math.floor(until / 24) + ramp(until % 24, 6, 22));
  const lastFull = Math.floor((hour - 85 / 12) / 12) * 12 + 85 / 12;
  const level = 2000 - (drawn(hour + 24) - drawn(lastFull + 24));
  return (
    level + (2000 - level) * ramp(hour, lastFull + 12 - 1 / 6, lastFull + 12)
  );
}

test('a refill on a busy tank has its size and its time', () => {
  const level = (hour: number) =>
    hour < 6.9
      ? 69.6 + 5 * (6.92 - hour)
      : 69.6 +
        30.4 * ramp(hour, 83 / 12, 85 / 12) -
        8 * Math.max(0, hour - 85 / 12);
  const {refills} = reportOn(readingsOf(12, level, 5), {
    setup: NO_SETUP,
    unit: '%',
  });
  expect(refills).toMatchObject([
    {
      start: atHour(83 / 12),
      end: atHour(85 / 12),
      after: expect.closeTo(100, 0),
    },
  ]);
  const [{amount, before, after, margin}] = refills;
  expect(amount).toBe(after - before);
  expect(Math.abs(amount - 30.4)).toBeLessThan(Math.min(0.5, margin));
});

test('two loads three hours apart are two refills', () => {
  const level = (hour: number) =>
    300 + 500 * ramp(hour, 10, 10.5) + 700 * ramp(hour, 13.5, 14);
  expect(reportOn(readingsOf(20, level)).refills).toMatchObject([
    {before: 300, after: 800},
    {before: 800, after: 1500},
  ]);
});

test('use that an inflow hides is estimated, and marked so', () => {
  const level = (hour: number) => 1000 - 5 * hour + 600 * ramp(hour, 54, 66);
  const {days} = reportOn(readingsOf(96, level));
  expect(valueOf(days[2].used)).toBeCloseTo(120, -0.5);
  expect(days.slice(0, 4).map(day => day.estimated)).toEqual([
    false,
    false,
    true,
    false,
  ]);
});

test('a refill between heavy draws keeps both its corners', () => {
  const busy = [1250, 1185, 1154, 1046, 1641, 1998, 1921, 1843, 1769, 1698];
  const level = (hour: number) =>
    busy[Math.round((hour - 24) * 6)] ??
    (hour < 24 ? 1970 - 30 * hour : 1698 - 30 * (hour - 25.5));
  const {refills, dropped} = reportOn(readingsOf(48, level));
  expect(dropped).toMatchObject({spikes: 0, echoes: 0});
  expect(refills).toMatchObject([
    {start: atHour(24.5), end: atHour(24 + 5 / 6)},
  ]);
});

test('drizzle that is slower than the draws hides no use', () => {
  // 12 L is drawn every 50 minutes, and 10 L an hour drizzles through half of the fourth day.
  const level = (hour: number) =>
    1900 -
    12 * Math.floor((hour - 2.5 * ramp(hour, 83, 85.5)) * 1.2) +
    120 * ramp(hour, 78, 90) +
    Math.sin(hour * 1e3);
  const {days, refills} = reportOn(readingsOf(120, level));
  const drawn = level(72) - level(96) + 120;
  expect(refills).toEqual([]);
  expect(Math.abs(valueOf(days[3].used) - drawn)).toBeLessThan(15);
  expect(days.map(day => day.estimated).indexOf(true)).toBe(3);
});

test('a tank that is pumped twice a day has hours left, by the hours ahead', () => {
  const report = reportOn(readingsOf(96 + 20, pumped, 5));
  expect(valueOf(report.use).perDay / 1400).toBeCloseTo(1, 1);
  // The 1,920 L last for a day, the evening, the night and four hours more.
  expect(report.pumping?.timesADay).toBeCloseTo(2, 0);
  expect(Math.abs(report.pumping!.hoursLeft - 38)).toBeLessThan(1.5);
  expect(timeDownTo(report, 400)).toBeNull();
});

test('a tank is never said to run low after its outlet is dry', () => {
  const setup = {...SIMULATED_TANK, outletCm: 60};
  const report = reportOn(
    readingsOf(96, hour => 1500 - 5 * hour),
    {setup},
  );
  expect(report.pumping).toBeNull();
  expect((timeDownTo(report, 400)! - atHour(96)) / HOUR).toBeCloseTo(84, 0);
});

describe('filling', () => {
  /** 100 L a minute from 400 L, for so many minutes from the 24th hour. */
  const filled = (minutes: number) => (hour: number) =>
    400 + 100 * minutes * ramp(hour, 24, 24 + minutes / 60);

  /** A day's log, then each minute's first and last poll, and the latest. */
  function polledUntil(seconds: number, level: (hour: number) => number) {
    const end = atHour(24) + seconds * SECOND;
    const times = [...readingsOf(23.5, level).times];
    for (let minute = atHour(23.75); minute < end; minute += MINUTE) {
      times.push(...[minute, minute + 55 * SECOND].filter(time => time < end));
    }
    times.push(end);
    return toSeries(
      times,
      times.map(time => level((time - atHour(0)) / HOUR)),
      MINUTE,
    );
  }

  test('at 5% a minute gives the level, the rate and when it is full', () => {
    fc.assert(
      fc.property(fc.integer({min: 14, max: 170}), polls => {
        const report = reportOn(polledUntil(polls * 5, filled(16)));
        expect(valueOf(report.contents).amount).toBeCloseTo(
          400 + (polls * 500) / 60,
        );
        expect(report.filling?.perHour).toBeCloseTo(6000, -2);
        expect(
          Math.abs(report.filling!.fullAt! - atHour(24 + 16 / 60)),
        ).toBeLessThan(10 * SECOND);
      }),
      {seed: 5, numRuns: 60},
    );
  });

  test('ends within two minutes of the flow', () => {
    for (const seconds of [420, 600, 1500, 3000]) {
      expect(reportOn(polledUntil(seconds, filled(5))).filling).toBeNull();
    }
  });

  test('is not a single jump, nor old news', () => {
    const jump = (hour: number) => (hour < 24 ? 400 : 1400);
    for (const seconds of [5, 60, 120, 300]) {
      expect(reportOn(polledUntil(seconds, jump)).filling).toBeNull();
    }
    expect(
      reportOn(polledUntil(300, filled(16)), {now: atHour(25)}).filling,
    ).toBeNull();
  });
});
