import {displayOf} from 'analysis/display';
import {spellsOf, stuckStretches} from 'analysis/episodes';
import {overlayLive} from 'analysis/history/overlay';
import {runAtOnce} from 'tools/steps';
import {MINUTE} from 'tools/time';
import {
  alarmsOf,
  checkFigures,
  describeRange,
  describeRule,
  explainVerdict,
  formatCoverage,
  indexReviews,
  PRESETS,
  reviewSchema,
  subjectOfStandstill,
  subjectsOf,
} from '.';
import {
  above,
  judge,
  judgeRows,
  minutes,
  recordOf,
  rowsOf,
  seriesOf,
  steady,
} from './testing/build';

const VACCINE = PRESETS['vaccine-fridge'];
const fridge = (rows: string, profile = VACCINE) =>
  recordOf(seriesOf(rowsOf(rows), 10), profile);
const sign = subject =>
  reviewSchema.parse({...subject, at: 0, note: 'Door ajar', initials: 'QA'});
const statesAfter = (seen, record) =>
  alarmsOf(record).map(indexReviews(subjectsOf(seen).map(sign)).stateOf);

describe('a review', () => {
  test.each([
    [
      'is needed for every alarm',
      '0:5',
      '0:5 10:9 20:5 30:1',
      ['unreviewed', 'unreviewed'],
    ],
    [
      'outlives a sync that moves the end',
      '0:5 10:9 20:9',
      '0:5 10:9 20:9 30:9.5 40:5',
      ['reviewed'],
    ],
    [
      'outlives a sync that moves the start',
      '20:9 30:5',
      '0:5 10:9.5 20:9 30:5',
      ['reviewed'],
    ],
    [
      'does not cover the next alarm',
      '0:9',
      '0:9 10:5 20:9',
      ['reviewed', 'unreviewed'],
    ],
    [
      'does not cover one that a sync finds in its gap',
      '0:9 40:8.5',
      '0:9 10:5 20:15 30:5',
      ['reviewed', 'unreviewed'],
    ],
    [
      'does not cover 30 minutes more',
      '0:8.3',
      '0:8.3 10:8.3 20:8.3 30:8.3 40:5',
      ['outgrown'],
    ],
    ['does not cover 1 °C further', '0:8.3', '0:8.3 10:9.4 20:5', ['outgrown']],
    [
      'does not cover rows that a reset clock wrote over the same times',
      '0:9 10:9.2',
      '0:9 10:9.2 0:9.1 10:9',
      ['outgrown'],
    ],
  ])('%s', (_, seen, later, states) =>
    expect(statesAfter(alarmsOf(fridge(seen)), fridge(later))).toEqual(states),
  );

  test('written before the alarm does not cover it', () => {
    const {excursions} = judge(fridge('0:9', above(8, 30)), minutes(0, 10));
    expect(
      statesAfter(excursions, fridge('0:9 10:9 20:9', above(8, 30))),
    ).toEqual(['unreviewed']);
  });

  test('covers an alarm that a lowered limit began between two readings', () => {
    const record = recordOf(
      seriesOf(rowsOf('0:9 10:5 20:7 30:6.5')),
      above(8, 0),
      {from: 25 * MINUTE, profile: above(6, 0)},
    );
    expect(statesAfter(alarmsOf(record), record)).toEqual([
      'reviewed',
      'reviewed',
    ]);
  });

  test('of a live alarm stays when the synced log missed it', () => {
    const live = seriesOf(rowsOf('13:9 14:9 15:9 16:9'));
    const synced = recordOf(
      runAtOnce(overlayLive(seriesOf(rowsOf('0:5 10:5 20:5')), live)),
      VACCINE,
    );
    expect(statesAfter(alarmsOf(recordOf(live, VACCINE)), synced)).toEqual([
      'reviewed',
    ]);
  });

  test('accepts a probe that stood still, for one more day', () => {
    const still = hours =>
      recordOf(seriesOf(steady(0, hours * 60, 10, 4.62)), VACCINE);
    const reviews = stuckStretches(still(30).evidence)
      .map(subjectOfStandstill)
      .map(sign);
    const verdicts = [30, 53, 55].map(
      hours =>
        judge(still(hours), minutes(0, hours * 60), undefined, {reviews})
          .verdict,
    );
    expect(verdicts).toEqual(['noAlarm', 'noAlarm', 'incomplete']);
  });
});

describe('alarms are one spell', () => {
  const startsOf = record =>
    spellsOf(record.episodes[1], 9).map(({start}) => start / MINUTE);

  test('until the temperature has cleared the limit', () =>
    expect(
      startsOf(fridge('0:8.1 10:7.9 20:8.2 30:7.8 40:8.1 50:7.4 60:8.3')),
    ).toEqual([0, 60]));

  test('or has kept inside it for a day', () =>
    expect(
      startsOf(
        recordOf(
          seriesOf([[0, 8.1], ...steady(10, 1460, 10, 7.8), [1460, 15]]),
          VACCINE,
        ),
      ),
    ).toEqual([0, 1460]));
});

test('polls that flicker round a limit do not restart a delay that the log runs through', () => {
  const log = seriesOf(steady(0, 60, 10, 8.2));
  const watched = celsius =>
    recordOf(
      runAtOnce(
        overlayLive(log, seriesOf(rowsOf(`24:8.2 25:${celsius} 26:8.2`))),
      ),
      above(8, 50),
    );
  expect([7.9, 7.4].map(celsius => alarmsOf(watched(celsius)).length)).toEqual([
    1, 0,
  ]);
});

describe('the daily check', () => {
  const check = (at: number, facts = {}) =>
    runAtOnce(
      checkFigures(fridge('0:1 10:4 20:7 30:5'), 10 * MINUTE, {
        now: at * MINUTE,
        synced: true,
        online: true,
        ...facts,
      }),
    );

  test('records the figures since the check before, and the last reading that it saw', () => {
    expect(check(35)).toMatchObject({
      verdict: 'noAlarm',
      currentC: 5,
      minC: 4,
      maxC: 7,
      upTo: 30 * MINUTE,
    });
  });

  test('is incomplete with no sync', () =>
    expect(check(35, {synced: false}).verdict).toBe('incomplete'));

  test('takes neither a stale reading nor an offline device as current', () => {
    const unknown = {verdict: 'incomplete', currentC: null, upTo: 30 * MINUTE};
    expect([check(99), check(35, {online: false})]).toMatchObject([
      unknown,
      unknown,
    ]);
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
      [8.04, 8, 5.04].map(each => displayOf('°C', '°C').text(each, [8])),
    ).toEqual(['8.04 °C', '8.0 °C', '5.0 °C']);
  });

  test('the time outside the range stands beside a verdict of no alarm', () => {
    expect(
      explainVerdict(judgeRows(rowsOf('0:5 10:1 20:5'), PRESETS['who-fridge'])),
    ).toEqual(['10 min outside the range']);
  });
});
