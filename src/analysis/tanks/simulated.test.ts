import {runAtOnce} from 'tools/steps';
import {DAY, HOUR, MINUTE} from 'tools/time';
import {fixedZone, UTC} from 'tools/zone';
import {analyseTank, type TankOptions} from '.';
import {overlap} from './numbers';
import {valueOf} from './testing/figures';
import {
  type Scenario,
  SIMULATED_TANK,
  simulateTank,
  START,
} from './testing/simulate';

const SEEDS = [501, 502, 503, 504, 505];
const DAY_MINUTES = DAY / MINUTE;

function run(
  seed: number,
  scenario: Scenario,
  more: Partial<TankOptions> = {},
) {
  const truth = simulateTank(seed, scenario);
  const options = {setup: SIMULATED_TANK, unit: 'cm', zone: UTC, ...more};
  return {truth, report: runAtOnce(analyseTank(truth.series, options))};
}

const SENSORS: [string, Scenario][] = [
  ['every 10 minutes', {}],
  ['every minute', {spacing: () => 1}],
  ['irregular', {spacing: (_, random) => 2 + random() * 40}],
  [
    'changing interval',
    {spacing: minute => [60, 1, 10][Math.floor(minute / 5000) % 3]},
  ],
  ['in whole cm', {stepCm: 1}],
  ['in whole percent', {stepCm: 2}],
  ['with 1 cm of noise', {noiseCm: 1}],
];

describe.each(SENSORS)('readings %s', (_, sensor) => {
  test.each(SEEDS)('give the true use, refills and level (%d)', seed => {
    const {truth, report} = run(seed, sensor);
    const {perDay} = valueOf(report.usedIn({start: 0, end: Infinity}));
    expect(Math.abs(perDay / truth.usedPerDay - 1)).toBeLessThan(0.07);
    expect(
      truth.inflows.filter(each => !overlap(each, report.refills)),
    ).toEqual([]);
    expect(
      report.refills.filter(each => !overlap(each, truth.inflows)),
    ).toEqual([]);
    expect(
      Math.abs(valueOf(report.contents).amount - truth.litresAtEnd),
    ).toBeLessThan(30);
    expect(valueOf(report.leak).possible).toBeNull();
    expect(report).toMatchObject({fastFalls: [], unsteady: false});
  });

  test.each(SEEDS)('give no days left for an unused tank (%d)', seed => {
    const {report} = run(seed, {...sensor, demand: 0});
    expect(report.daysLeft).toEqual({ok: false, failure: 'withinNoise'});
    expect(report.refills).toEqual([]);
  });
});

describe.each(SEEDS)('seed %d', seed => {
  test('echoes for hours leave the use and the refills true', () => {
    const {truth, report} = run(seed, {echoes: 3});
    const {perDay} = valueOf(report.usedIn({start: 0, end: Infinity}));
    expect(Math.abs(perDay / truth.usedPerDay - 1)).toBeLessThan(0.05);
    expect(report.refills).toHaveLength(truth.inflows.length);
    expect(report.unsteadyPeriods).toEqual([]);
  });

  test('a leak shows with its rate and its nights', () => {
    const {report} = run(seed, {leak: () => 5});
    const {possible, detectablePerHour} = valueOf(report.leak);
    expect(possible?.perHour).toBeCloseTo(5, 0);
    expect(detectablePerHour).toBeCloseTo(2.5);
    const falling = report.nights.filter(night => night.verdict === 'falling');
    expect(falling.length).toBeGreaterThan(8);
    expect(falling[0].start % DAY).toBe(HOUR);
  });

  test('a leak needs three nights, and ends when it is mended', () => {
    const from = (day: number, to: number) => (minute: number) =>
      minute > day * DAY_MINUTES && minute < to * DAY_MINUTES ? 5 : 0;
    for (const leak of [from(12, 14), from(0, 12)]) {
      expect(valueOf(run(seed, {leak}).report.leak).possible).toBeNull();
    }
  });

  test('draws at night are no leak', () => {
    expect(valueOf(run(seed, {nightDraws: 3}).report.leak).possible).toBeNull();
  });

  test('a tap left running at 60 L an hour is a fast fall', () => {
    const leak = (minute: number) => (minute > 9 * DAY_MINUTES - 420 ? 60 : 0);
    expect(
      run(seed, {days: 9, gaps: 0, demand: 0.6, leak}).report.fastFalls.pop()
        ?.ongoing,
    ).toBe(true);
  });

  test('a burst pipe is a fast fall within the hour', () => {
    const burstAt = 5 * DAY_MINUTES - 50;
    const leak = (minute: number) => (minute > burstAt ? 600 : 0);
    const [fastFall] = run(seed, {days: 5, demand: 0.3, gaps: 0, leak}).report
      .fastFalls;
    expect(fastFall?.ongoing).toBe(true);
    expect(Math.abs(fastFall!.start - START - burstAt * MINUTE)).toBeLessThan(
      HOUR,
    );
    expect(fastFall?.perHour).toBeGreaterThan(400);
  });
});

test('quiet hours are local, and may cross midnight', () => {
  const {report} = run(
    501,
    {leak: () => 5},
    {
      setup: {...SIMULATED_TANK, quietHours: {from: '22:00', to: '02:00'}},
      zone: fixedZone(-3 * HOUR),
    },
  );
  expect(report.nights.map(night => night.start % DAY)).toEqual(
    Array(14).fill(HOUR),
  );
  expect(valueOf(report.leak).possible).not.toBeNull();
});
