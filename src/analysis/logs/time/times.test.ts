import fc from 'fast-check';
import {HOUR, MINUTE} from 'tools/time';
import {findZone, isoInZone} from 'tools/zone';
import {failureOf, lines, read} from '../testing/read';

const berlin = findZone('Europe/Berlin')!;
const logOf = (stamps: string[], header = 'time') =>
  lines(`${header};temp`, ...stamps.map(stamp => `${stamp};5`));
const timesOf = (stamps: string[], options?, header?) =>
  read(logOf(stamps, header), options).times;

test.each([
  '2026-03-14T15:04:05Z',
  '2026-03-14T15:04:05.000Z',
  '2026-03-14T17:04:05+02:00',
  '2026-03-14 10:04:05 -0500',
  '2026-03-14 16:04:05 CET',
  '2026/3/14 15:04:05',
  '14.03.2026 15:04:05',
  '14. 3. 2026 15.04.05',
  '14/03/26 3:04:05 PM',
  '3/14/2026, 3:04:05\u202fp.m.',
  '14.03.26 03:04:05 odp.',
  '14-Mar-2026 15:04:05',
  'March 14th, 2026 at 3:04:05 PM',
  '14. März 2026 15:04:05',
  'Sat, 14 Mar 2026 15:04:05 GMT',
  'Sat Mar 14 15:04:05 2026',
  '15:04:05 14/03/2026',
  '20260314T150405Z',
  '20260314150405',
  '2026年3月14日 15:04:05',
  '14-03-26/15:04:05',
  '2026-03-14|15:04:05',
  '2026_03_14 15:04:05',
  '14/Mar/2026:15:04:05 +0000',
  '2026:03:14 15:04:05',
  '#2026-03-14 15:04:05#',
  '(2026-03-14 15:04:05)',
  '<2026-03-14 15:04:05>',
  '2026-03-14 15h04m05s',
  '2026-03-14 150405',
  '2026/3/14 下午 3:04:05',
  '1773500645',
  '1773500645000',
  ' 1773500645.0',
])('reads %s', stamp => {
  expect(timesOf([stamp, stamp])).toEqual(
    Array(2).fill('2026-03-14T15:04:05Z'),
  );
});

test('12 AM is midnight, 12 PM noon, and 24:00 the end of the day', () => {
  expect(
    timesOf(['2026-03-14 12:05 AM', '2026-03-14 12:05 PM', '2026-03-14 24:00']),
  ).toEqual([
    '2026-03-14T00:05:00Z',
    '2026-03-14T12:05:00Z',
    '2026-03-15T00:00:00Z',
  ]);
});

test('dates alone are checked against the calendar', () => {
  const log = read(
    logOf([
      '2026-02-27',
      '2026-02-28',
      '2026-02-30',
      '2026-13-01',
      '2026-03-00',
      '2026-03-31',
    ]),
  );
  expect([log.times.map(time => time.slice(5, 10)), log.skipped]).toEqual([
    ['02-27', '02-28', '03-31'],
    3,
  ]);
});

test('a row a day is read through months of every length', () => {
  const days = Array.from({length: 800}, (_, day) =>
    new Date(Date.UTC(2023, 11, day)).toISOString().slice(0, 10),
  );
  expect(timesOf(days)).toEqual(days.map(day => `${day}T00:00:00Z`));
});

test('times that do not exist are skipped and counted', () => {
  const log = read(
    logOf([
      'never',
      '2026-02-28 10:00',
      '2026-02-28 25:00',
      '2026-02-28 10:61',
      '2026-02-30 10:00',
      '',
      '2026-03-01 10:00',
    ]),
  );
  expect([log.times.length, log.skipped]).toEqual([2, 5]);
});

test.each([
  ['Date;Time;T', '14.03.2026;15:04;5'],
  ['Time;Date;T', '3:04 PM;3/14/2026;5'],
  ['Date;Time;;T', '3/14/2026;3:04;PM;5'],
  ['Date;Time;T', '2026-03-14 00:00:00;15:04;5'],
  ['Year;Month;Day;Hour;Minute;T', '2026;3;14;15;4;5'],
  ['Date;Time;T', '2026-03-14;1504;5'],
  ['Date;Time;T', '2026-03-14;15.04;5'],
  ['Date;Time;T', '20260314;150400;5'],
  ['#YY;MM;DD;hh;mm;T', '2026;03;14;15;04;5'],
  ['Date;T', '46095,627777778;5'],
  [
    'Started;Local;UTC time;T',
    '2026-01-01;2026-03-14 16:04;2026-03-14 15:04;5',
  ],
])('finds the time under %s in %s', (header, row) => {
  const log = read(lines(header, row));
  expect([log.times, log.values]).toEqual([['2026-03-14T15:04:00Z'], [[5]]]);
});

test('a row whose clock is missing or unreadable does not land on midnight', () => {
  const log = read(
    lines(
      'Date;Time;T',
      '14.03.2026;15:04;5',
      '14.03.2026;;6',
      '14.03.2026;3:04 xy.;7',
    ),
  );
  expect([log.values, log.skipped]).toEqual([[[5]], 2]);
});

describe('day or month first', () => {
  const monthly = Array.from(
    {length: 12},
    (_, month) => `01/${month + 1}/2026 08:00`,
  );

  test('twelve monthly readings are asked about, never guessed', () => {
    expect(failureOf(logOf(monthly))?.reason).toBe('dateOrderUnknown');
    expect(timesOf(monthly, {dateOrder: 'dmy'})[11]).toBe(
      '2026-12-01T08:00:00Z',
    );
    expect(timesOf(monthly, {dateOrder: 'mdy'})[11]).toBe(
      '2026-01-12T08:00:00Z',
    );
  });

  test.each([
    [
      'a late value above 12',
      ['03/04/2026 08:00', '03/13/2026 08:00'],
      'time',
      '03-04',
    ],
    [
      'a format in the header',
      ['03/04/2026 08:00'],
      'Time (MM/DD/YYYY)',
      '03-04',
    ],
    ['dots', ['03.04.2026 08:00'], 'time', '04-03'],
    [
      'midnight',
      ['03/04/2026 22:00', '03/04/2026 23:00', '04/04/2026 00:00'],
      'time',
      '04-03',
    ],
    [
      'midnight, newest first',
      ['03/05/2026 00:00', '03/04/2026 23:00', '03/04/2026 22:00'],
      'time',
      '03-05',
    ],
    [
      'midnight, year first',
      ['26-03-04 22:00', '26-03-04 23:00', '26-03-05 00:00'],
      'time',
      '03-04',
    ],
    [
      'daily rows, year first',
      ['26-03-04', '26-03-05', '26-03-06'],
      'time',
      '03-04',
    ],
    ['equal figures', ['05/05/2026 08:00'], 'time', '05-05'],
  ])('is told by %s, whatever the answer', (_, stamps, header, day) => {
    for (const dateOrder of [undefined, 'dmy', 'mdy']) {
      expect(timesOf(stamps, {dateOrder}, header)[0]).toContain(`2026-${day}`);
    }
  });

  test.each([
    [
      ['26-03-14 08:00', '26-03-14 08:10'],
      ['dmy', 'ymd'],
    ],
    [
      ['26/03/04 08:00', '26/03/09 08:00'],
      ['dmy', 'ymd'],
    ],
  ])('%j may be year first, and is asked about', (stamps, orders) => {
    expect(failureOf(logOf(stamps))).toMatchObject({
      reason: 'dateOrderUnknown',
      orders,
    });
    expect(failureOf(logOf(stamps), {dateOrder: 'mdy'})?.orders).toEqual(
      orders,
    );
    expect(timesOf(stamps, {dateOrder: 'ymd'})[0]).toMatch(/^2026-03/);
    expect(timesOf(stamps, {dateOrder: 'dmy'})[0]).toMatch(/-03-26T/);
  });

  test.each([
    [['14-03-25 08:00'], '2025-03-14'],
    [['25/03/26 08:00', '26/03/26 08:00'], '2026-03-25'],
    [['25.03.26 08:00'], '2026-03-25'],
  ])('%j is not year first', (stamps, day) => {
    expect(timesOf(stamps)[0]).toContain(day);
  });

  test('a file with both orders is refused, naming a date of each', () => {
    expect(failureOf(logOf(['13/03/2026 08:00', '03/14/2026 08:00']))).toEqual({
      reason: 'ambiguous',
      message: expect.stringMatching(/13\/03\/2026 and 03\/14\/2026/),
    });
  });
});

describe('zones', () => {
  const inBerlin = (day: string, clocks: string) =>
    timesOf(
      clocks.split(' ').map(clock => `${day} ${clock}`),
      {zone: berlin},
    )
      .map(time => time.slice(11, 16))
      .join(' ');

  test.each([
    ['Date Time, GMT-04:00', ''],
    ['time', 'Time zone;UTC-4\n'],
    ['time', '# Timezone: America/New_York\n'],
  ])('an offset in the header wins: %s %s', (header, above) => {
    const log = read(above + logOf(['2026-07-01 08:00'], header), {
      zone: berlin,
    });
    expect([log.times, log.statesZone]).toEqual([
      ['2026-07-01T12:00:00Z'],
      true,
    ]);
  });

  test('otherwise the device clock is used', () => {
    const log = read(logOf(['2026-01-20 08:00', '2026-07-20 08:00']), {
      zone: berlin,
    });
    expect([log.times, log.statesZone]).toEqual([
      ['2026-01-20T07:00:00Z', '2026-07-20T06:00:00Z'],
      false,
    ]);
  });

  test('a file that runs through the skipped hour keeps its first offset', () => {
    expect(inBerlin('2026-03-29', '01:30 02:00 02:30 03:00')).toBe(
      '00:30 01:00 01:30 02:00',
    );
  });

  test('a repeated row in the repeated hour stays in its pass', () => {
    expect(inBerlin('2026-10-25', '02:00 02:00 02:30 02:00 02:30')).toBe(
      '00:00 00:00 00:30 01:00 01:30',
    );
  });

  test('exported times in the repeated hour read back an hour apart', () => {
    const moments = ['2026-10-25T00:30:00Z', '2026-10-25T01:30:00Z'];
    expect(
      timesOf(moments.map(time => isoInZone(Date.parse(time), berlin))),
    ).toEqual(moments);
  });

  test('a clock that follows the changes loses and merges no row', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(Date.UTC(2026, 2, 29, 1), Date.UTC(2026, 9, 25, 1)),
        fc.constantFrom(1, 10, 15, 30, 60),
        fc.nat(59),
        fc.boolean(),
        (change, minutes, phase, newestFirst) => {
          const moments = Array.from(
            {length: 480 / minutes},
            (_, row) => change - 4 * HOUR + (row * minutes + phase) * MINUTE,
          );
          if (newestFirst) {
            moments.reverse();
          }
          const stamps = moments.map(time =>
            isoInZone(time, berlin).slice(0, 19),
          );
          expect(timesOf(stamps, {zone: berlin}).map(Date.parse)).toEqual(
            moments,
          );
        },
      ),
      {seed: 1, numRuns: 60},
    );
  });
});

test.each([
  ['Mar 14 10:00:00 2025', 'Mar 14 11:00:00 2025', 'Mar 14 11:00:00 2026'],
  ['10:00 14.03.2025', '11:00 14.03.2025', '11:00 14.03.2026'],
  ['[2025-03-14 10:00]', '[2025-03-14 11:00]', '[2026-03-14 11:00]'],
])('what follows the clock of %s counts in every row', (...stamps) => {
  expect(timesOf(stamps)).toEqual([
    '2025-03-14T10:00:00Z',
    '2025-03-14T11:00:00Z',
    '2026-03-14T11:00:00Z',
  ]);
});
