import {runAtOnce} from 'tools/steps';
import {HOUR, MINUTE} from 'tools/time';
import {findZone, UTC} from 'tools/zone';
import {
  evaluateProbe,
  isSuspectPeak,
  customProfile,
  judgeDays,
  PRESETS,
  profileSchema,
  rulesFileSchema,
} from '.';
import excursionCases from './fixtures/excursions.json';
import mktCases from './fixtures/mkt.json';
import {
  above,
  judge,
  judgeRows,
  recordOf,
  minutes,
  rowsOf,
  seriesOf,
  steady,
} from './testing/build';

const fridge = PRESETS['vaccine-fridge'];
const who = PRESETS['who-fridge'];

describe('worked cases', () => {
  test.each(excursionCases.cases)(
    '$name',
    ({series, rules, intervalMin, expected}) => {
      const profile = customProfile(rulesFileSchema.parse(rules));
      const {verdict, gaps, excursions} = judgeRows(
        series,
        profile,
        intervalMin,
      );
      expect({
        verdict,
        gaps: gaps.map(({start, end}) => [start / MINUTE, end / MINUTE]),
        excursionsPerRule: rules.map((_, index) =>
          excursions
            .filter(({ruleIndex}) => ruleIndex === index)
            .map(each => ({
              startMin: each.start / MINUTE,
              endMin: each.end / MINUTE,
              durationMin: each.durationMs / MINUTE,
              unknownMin: each.unknownMs / MINUTE,
              peakC: each.peak.value,
              endedBy: each.endedBy,
              alarm: each.alarm,
              alarmAtMin: each.alarmAt === null ? null : each.alarmAt / MINUTE,
              possibleAlarm: each.possibleAlarm,
            })),
        ),
      }).toEqual(expected);
    },
  );

  test.each(mktCases.cases)('MKT: $name', each => {
    const {mktC, meanC} = judgeRows(each.series, fridge, each.intervalMin);
    expect(mktC).toBeCloseTo(each.mktC, 5);
    expect(meanC).toBeCloseTo(each.timeWeightedMeanC, 9);
  });

  test.each(mktCases.published)('MKT as in $source', each => {
    const rows = each.weightAndTempC
      .flatMap(([weight, celsius]) => Array(weight).fill(celsius))
      .map((celsius, index) => [index, celsius] as const);
    expect(judgeRows(rows, fridge).mktC).toBeCloseTo(each.publishedC, 2);
  });
});

describe('logs from the field', () => {
  test('36 warm hours are one excursion, and an alarm on each of their days', () => {
    const rows = [
      ...steady(1200, 3360, 30, 12),
      ...steady(3360, 5760, 30, 5),
    ].map(([minute, celsius], index) => [minute, celsius + (index % 2) / 10]);
    expect(judgeRows(rows, who).excursions).toMatchObject([
      {durationMs: 36 * HOUR},
    ]);
    const days = runAtOnce(
      judgeDays(recordOf(seriesOf(rows), who), minutes(1200, 7200), UTC),
    );
    expect(days.map(day => [day.verdict, day.aboveMs / HOUR])).toEqual([
      ['alarm', 4],
      ['alarm', 24],
      ['alarm', 8],
      ['noAlarm', 0],
      ['noData', 0],
    ]);
  });

  test('a logger that falls silent while warm leaves the excursion open', () => {
    const record = recordOf(seriesOf(rowsOf('0:5 10:9 20:9 30:9')), who);
    expect(judge(record, minutes(0, 4350), 4350 * MINUTE)).toMatchObject({
      verdict: 'incomplete',
      asOf: null,
      noDataSince: 40 * MINUTE,
      excursions: [
        {durationMs: 30 * MINUTE, endedBy: 'endOfData', possibleAlarm: true},
      ],
    });
  });

  test('the peak of a freeze is its lowest reading, and 0 is a reading', () => {
    expect(
      judgeRows(rowsOf('0:4 10:1 20:-3 30:0 40:4'), fridge).excursions,
    ).toMatchObject([{peak: {value: -3}, durationMs: 30 * MINUTE}]);
  });

  test('a gap makes a good log incomplete', () => {
    expect(
      judgeRows(rowsOf('0:5 10:5 20:5 500:5 510:5'), fridge),
    ).toMatchObject({
      verdict: 'incomplete',
      coveredMs: 50 * MINUTE,
      coverage: 50 / 520,
    });
  });

  test('a slower interval is no gap, and a freeze after it is timed in full', () => {
    const rows = [
      ...steady(0, 600, 1, 5),
      ...steady(600, 700, 10, 5),
      ...steady(700, 820, 10, -2),
      ...steady(820, 900, 10, 5),
    ];
    expect(judgeRows(rows, who)).toMatchObject({
      gaps: [],
      excursions: [{durationMs: 120 * MINUTE, alarm: true}],
    });
  });

  test('a lone 85 °C is an alarm, marked suspect', () => {
    const rows = [5, 85, 5.1, null, null, 5].map(
      (celsius, index) => [index * 10, celsius] as const,
    );
    const marks = given =>
      judgeRows(given, fridge).excursions.map(each => [
        each.alarm,
        isSuspectPeak(seriesOf(given), each),
      ]);
    expect(marks(rows)).toEqual([[true, true]]);
    expect(marks(rowsOf('0:5 10:60 20:85 30:5'))).toEqual([[true, false]]);
    expect(marks(rowsOf('0:5 10:637 20:638 30:637'))).toEqual([[true, true]]);
  });

  test.each([
    ['0:5 10:5 20:5 30:x 40:x', 'incomplete'],
    ['0:x 10:x 20:5 30:5 40:5', 'incomplete'],
    ['0:x 10:5 20:5 30:5 40:x', 'noAlarm'],
  ])('a probe that fails at an end of the log: %s is %s', (rows, verdict) => {
    expect(judgeRows(rowsOf(rows), fridge).verdict).toBe(verdict);
  });

  test('a warm row is not hidden by a later row with the same time', () => {
    const rows = rowsOf('0:5 10:12 20:5 10:5 20:5 30:5');
    expect(judgeRows(rows, fridge)).toMatchObject({
      verdict: 'alarm',
      max: {value: 12},
      meanC: 5,
    });
    expect(judgeRows(rows, who)).toMatchObject({
      verdict: 'incomplete',
      conflicts: [{time: 10 * MINUTE, value: 12}],
    });
    expect(judgeRows(rowsOf('0:5 10:6 10:5'), who).verdict).toBe('noAlarm');
  });

  test('the day that the clocks go back is covered for 25 hours', () => {
    const start = Date.UTC(2026, 9, 24, 22) / MINUTE;
    const record = recordOf(seriesOf(steady(start, start + 1500, 10, 5)), who);
    const days = judgeDays(
      record,
      minutes(start, start + 1500),
      findZone('Europe/Berlin')!,
    );
    expect(runAtOnce(days)).toMatchObject([
      {coveredMs: 25 * HOUR, coverage: 1},
    ]);
  });
});

describe('the edges of a period', () => {
  const warm = recordOf(
    seriesOf(rowsOf('0:5 10:9 20:9 30:9 40:5 50:5')),
    above(8, 30),
  );

  test('a reading holds into it, and an excursion keeps its timer', () => {
    expect(judge(warm, minutes(35, 60))).toMatchObject({
      verdict: 'alarm',
      coverage: 1,
      outsideMs: 5 * MINUTE,
      max: {value: 9},
    });
    expect(judge(warm, minutes(40, 60)).verdict).toBe('noAlarm');
  });

  test('time missing at either end is a gap', () => {
    expect(judge(warm, minutes(-5, 70)).gaps).toEqual([
      minutes(-5, 0),
      minutes(60, 70),
    ]);
  });

  test.each([
    [40, 75, 'noAlarm', 50 * MINUTE],
    [40, 76, 'incomplete', null],
    [65, 70, 'noAlarm', 50 * MINUTE],
    [65, 76, 'noData', null],
  ])('from %d to now at %d is %s', (start, now, verdict, asOf) => {
    expect(judge(warm, minutes(start, now), now * MINUTE)).toMatchObject({
      verdict,
      asOf,
    });
  });

  test.each([20, 15])(
    'a warm reading at 20 counts when the phone says %d',
    now => {
      const record = recordOf(seriesOf(rowsOf('0:5 10:5 20:9')), fridge);
      expect(judge(record, minutes(0, now), now * MINUTE).verdict).toBe(
        'alarm',
      );
    },
  );

  test('an alarm is not raised before its delay has passed', () => {
    const series = seriesOf(rowsOf('0:5 10:9 20:9 30:9'));
    const at = (now: number) =>
      judge(
        runAtOnce(
          evaluateProbe(
            series,
            [{from: 0, profile: above(8, 30)}],
            now * MINUTE,
          ),
        ),
        minutes(0, 99),
        now * MINUTE,
      );
    expect([at(39).verdict, at(40).verdict]).toEqual(['noAlarm', 'alarm']);
  });

  test('a gap before the period can leave an excursion in it in doubt', () => {
    const record = recordOf(
      seriesOf(rowsOf('0:5 10:5 200:9 210:5 220:5')),
      above(8, 30),
    );
    expect(judge(record, minutes(200, 230)).verdict).toBe('incomplete');
  });
});

describe('a change of profile', () => {
  const series = seriesOf([
    ...steady(0, 100, 10, 5),
    ...steady(100, 170, 10, 12),
    ...steady(170, 300, 10, 5),
  ]);
  const changed = (first, minute, profile) =>
    judge(
      recordOf(series, first, {from: minute * MINUTE, profile}),
      minutes(0, 300),
    );

  test('wider limits leave an earlier alarm standing', () => {
    expect(changed(fridge, 125, above(20, 0))).toMatchObject({
      verdict: 'alarm',
      outsideMs: 25 * MINUTE,
      excursions: [{...minutes(100, 125), endedBy: 'limitsChanged'}],
      profiles: [{profile: fridge}, {start: 125 * MINUTE}],
    });
  });

  test('the timer runs on through a change', () => {
    expect(changed(above(8, 60), 135, above(10, 60)).excursions).toMatchObject([
      {...minutes(100, 170), alarmAt: 160 * MINUTE},
    ]);
  });

  test('an excursion that is open at the change counts towards a new cumulative rule', () => {
    const record = recordOf(
      seriesOf(rowsOf('0:9 10:9 20:5 30:9 40:5')),
      above(8, 30),
      {from: 20 * MINUTE, profile: above(8, 30, 'cumulative')},
    );
    expect(judge(record, minutes(0, 50)).verdict).toBe('alarm');
  });

  test('tighter limits do not reach back', () => {
    expect(changed(above(20, 0), 200, fridge).verdict).toBe('noAlarm');
  });
});

describe('profiles', () => {
  test.each([
    ['vaccine-fridge', [2, 8], [1.9, 8.1], true],
    ['who-fridge', [-0.4, 7.9], [-0.5, 8], true],
    ['vaccine-freezer', [-50, -15], [-50.1, -14.9], false],
    ['ultra-cold', [-90, -60], [-90.1, -59.9], false],
    ['food-chilled', [-30, 5], [5.1], false],
    ['food-frozen', [-60, -18], [-17.9], false],
    ['food-frozen-transport', [-15], [-14.9], false],
    ['room', [15, 30], [14.9, 30.1], true],
  ])('%s passes %j and alarms at %j', (id, passing, failing, hasMkt) => {
    const profile = profileSchema.parse(PRESETS[id]);
    const at = (celsius: number) =>
      judgeRows(steady(0, 600, 30, celsius), profile);
    passing.forEach(celsius => expect(at(celsius).verdict).toBe('noAlarm'));
    failing.forEach(celsius => expect(at(celsius).verdict).toBe('alarm'));
    expect(at(passing[0]).mktC !== null).toBe(hasMkt);
  });

  test('a profile needs a rule and a range that is the right way up', () => {
    expect(profileSchema.safeParse({...fridge, rules: []}).success).toBe(false);
    expect(profileSchema.safeParse({...fridge, minC: 9}).success).toBe(false);
  });
});

describe('evidence for "No alarm"', () => {
  const noisy = (rows, step = 0.1) =>
    rows.map(([minute, celsius], index) => [
      minute,
      celsius + (index % 3) * step,
    ]);
  const doubtsOf = (rows, profile = fridge) => {
    const {verdict, doubts} = judgeRows(rows, profile);
    expect(verdict).toBe(doubts.length ? 'incomplete' : 'noAlarm');
    return doubts;
  };

  test.each([
    [30, 'vaccine-fridge', []],
    [60, 'vaccine-fridge', ['sparse']],
    [60, 'who-fridge', ['sparse']],
    [120, 'food-chilled', []],
    [720, 'food-chilled', ['sparse']],
  ])('a reading every %d min under %s', (step, id, doubts) =>
    expect(doubtsOf(noisy(steady(0, 4320, step, 4)), PRESETS[id])).toEqual(
      doubts,
    ),
  );

  test('one sparse night is enough, and changes no figure', () => {
    const rows = noisy([
      ...steady(0, 600, 5, 5),
      ...steady(600, 1320, 120, 5),
      ...steady(1320, 2000, 5, 5),
    ]);
    expect(doubtsOf(rows)).toEqual(['sparse']);
    expect(judgeRows(rows, fridge).coverage).toBe(1);
  });

  test.each([
    ['a fine probe for 23 hours', 0.1, 23, []],
    ['a fine probe for 25 hours', 0.1, 25, ['stuck']],
    ['a probe with half degrees for 9 days', 0.5, 216, []],
  ])('one value from %s', (_, step, hours, doubts) =>
    expect(
      doubtsOf([
        ...noisy(steady(0, 600, 10, 4), step),
        ...steady(600, 600 + hours * 60, 10, 5.5),
      ]),
    ).toEqual(doubts),
  );

  test('a probe that never moved is not known to be coarse', () =>
    expect(doubtsOf(steady(0, 4320, 10, 4.62))).toEqual(['stuck']));
});
