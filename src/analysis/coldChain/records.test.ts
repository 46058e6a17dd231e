import {overlayLive} from 'analysis/history/overlay';
import {runAtOnce} from 'tools/steps';
import {MINUTE} from 'tools/time';
import {
  alarmsOf,
  alarmsToAnnounce,
  dailyCheck,
  describeRange,
  describeRule,
  explainVerdict,
  formatCoverage,
  formatTemperature,
  judge,
  markOf,
  PRESETS,
  reviewSchema,
  unreviewed,
  type Mark,
} from '.';
import {
  above,
  judgeRows,
  ledgerOf,
  minutes,
  rowsOf,
  seriesOf,
} from './testing/build';

const unreviewedAlarms = (ledger, reviews, now) =>
  unreviewed(alarmsOf(ledger, now), reviews);

const NOW = 9999 * MINUTE;
const fridge = (rows: string, profile = PRESETS['vaccine-fridge']) =>
  ledgerOf(seriesOf(rowsOf(rows), 10), profile);
const review = excursion =>
  reviewSchema.parse({
    mark: markOf(excursion),
    at: 0,
    note: 'Door ajar',
    initials: 'QA',
  });
const leftAfter = (reviewed: string, synced: string) =>
  unreviewedAlarms(
    fridge(synced),
    alarmsOf(fridge(reviewed), NOW).map(review),
    NOW,
  );

describe('a review', () => {
  test('is needed for every alarm', () => {
    expect(leftAfter('0:5', '0:5 10:9 20:5 30:1')).toHaveLength(2);
  });

  test.each([
    ['end', '0:5 10:9 20:9', '0:5 10:9 20:9 30:10 40:5'],
    ['start', '20:9 30:5', '0:5 10:12 20:9 30:5'],
  ])('outlives a sync that moves the %s', (_, before, after) => {
    expect(alarmsOf(fridge(after), NOW)).toHaveLength(1);
    expect(leftAfter(before, after)).toEqual([]);
  });

  test('does not cover the next alarm, nor one that a sync finds in its gap', () => {
    expect(leftAfter('0:9', '0:9 10:5 20:9')).toMatchObject([minutes(20, 30)]);
    expect(leftAfter('0:9 40:9', '0:9 10:5 20:15 30:5 40:9')).toMatchObject([
      minutes(20, 30),
    ]);
  });

  test('written before the alarm does not cover it', () => {
    const [early] = judge(
      fridge('0:9', above(8, 30)),
      minutes(0, 10),
    ).excursions;
    const later = fridge('0:9 10:9 20:9', above(8, 30));
    expect(unreviewedAlarms(later, [review(early)], NOW)).toHaveLength(1);
  });
});

test('a temperature that hovers at the limit is announced again only once it has cleared', () => {
  const polls = '0:8.1 10:7.9 20:8.2 30:7.8 40:8.1 50:7.4 60:8.3'.split(' ');
  const announced: Mark[] = [];
  polls.forEach((_, index) => {
    const ledger = fridge(polls.slice(0, index + 1).join(' '));
    announced.push(
      ...alarmsToAnnounce(ledger, announced, index * 10 * MINUTE).map(markOf),
    );
  });
  expect(announced.map(({moments}) => moments[0] / MINUTE)).toEqual([0, 60]);
});

test('a live alarm and its review stay when the synced log missed it', () => {
  const profile = PRESETS['vaccine-fridge'];
  const live = seriesOf(rowsOf('13:9 14:9 15:9 16:9'));
  const reviews = alarmsOf(ledgerOf(live, profile), NOW).map(review);
  const log = seriesOf(rowsOf('0:5 10:5 20:5'));
  const synced = ledgerOf(
    runAtOnce(overlayLive(log, live, (_, celsius) => celsius > 8)),
    profile,
  );
  expect(alarmsOf(synced, NOW)).toMatchObject([{start: 13 * MINUTE}]);
  expect(unreviewedAlarms(synced, reviews, NOW)).toEqual([]);
});

describe('the daily check', () => {
  const check = (at: number, synced: boolean) =>
    dailyCheck(fridge('0:1 10:4 20:7 30:5'), 10 * MINUTE, {
      at: at * MINUTE,
      initials: 'QA',
      synced,
    });

  test('records the figures since the check before', () => {
    expect(check(35, true)).toMatchObject({
      verdict: 'noAlarm',
      currentC: 5,
      minC: 4,
      maxC: 7,
    });
  });

  test('is incomplete with no sync, and takes no stale reading as current', () => {
    expect(check(35, false).verdict).toBe('incomplete');
    expect(check(99, true)).toMatchObject({
      verdict: 'incomplete',
      currentC: null,
    });
  });
});

describe('in words', () => {
  test('rules and ranges read plainly in either unit', () => {
    const who = PRESETS['who-fridge'];
    expect(who.rules.map(rule => describeRule(rule, '°C'))).toEqual([
      'At or below -0.5 °C for 1 h at a stretch',
      'At or above 8 °C for 10 h at a stretch',
    ]);
    expect(describeRange(who, '°F')).toBe('35.6 °F to 46.4 °F');
    expect(describeRange(PRESETS['food-frozen'], '°C')).toBe(
      '-18 °C or colder',
    );
  });

  test('rounding hides neither a gap nor a reading just past a limit', () => {
    expect([0.99999, 1, 0.5].map(formatCoverage)).toEqual([
      '99.9%',
      '100%',
      '50.0%',
    ]);
    expect(
      [8.04, 8, 5.04].map(each => formatTemperature(each, '°C', [8])),
    ).toEqual(['8.04 °C', '8.0 °C', '5.0 °C']);
  });

  test('the time outside the range stands beside a verdict of no alarm', () => {
    expect(
      explainVerdict(judgeRows(rowsOf('0:5 10:1 20:5'), PRESETS['who-fridge'])),
    ).toEqual(['10 min outside the range']);
  });
});
