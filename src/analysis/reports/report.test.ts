import {alarmsOf, checkFigures, PRESETS, subjectsOf} from 'analysis/coldChain';
import {above, steady, type Row} from 'analysis/coldChain/testing/build';
import {runAtOnce} from 'tools/steps';
import {DAY, HOUR, MINUTE} from 'tools/time';
import {findZone} from 'tools/zone';
import {writeReport} from '.';
import {fonts, inputOf, linesOf, START} from './testing/sample';

/** What is given of the device and of its one probe is put where it belongs. */
function read({
  device: {reviews, checks, ...about} = {} as any,
  calibrations = undefined,
  probe = undefined,
  ...input
}: any) {
  const [first] = input.probes;
  const own = {
    ...first,
    name: probe ?? first.name,
    calibrations,
    checks,
    circumstances: reviews && {reviews, now: input.madeAt},
  };
  return linesOf(
    runAtOnce(
      writeReport({...input, device: reviews && about, probes: [own]}, fonts),
    ),
  );
}
const holds = (...lines: string[]) => expect.arrayContaining(lines);

const rows = [
  ...steady(0, 120, 10, 5),
  ...steady(120, 180, 10, 12),
  ...steady(180, 1500, 10, 5),
  ...steady(1500, 1520, 10, 1),
  ...steady(1520, 2000, 10, 5),
  ...steady(2120, 2880, 10, 5),
];
const file = inputOf(rows, 2);
const [warm] = alarmsOf(file.probes[0].record);
const review = {
  ...subjectsOf([warm])[0],
  at: START + 9 * HOUR,
  initials: 'QA',
  note: 'Door (left) ajar \\ 1',
};
const device = {
  serial: 'LG-0042',
  reviews: [review],
  checks: [
    {
      ...runAtOnce(
        checkFigures(file.probes[0].record, START, {
          now: START + 9 * HOUR,
          synced: false,
          online: true,
        }),
      ),
      at: START + 9 * HOUR,
      initials: 'QB',
    },
  ],
};
const calibrations = [
  {from: START - 9 * DAY, offset: 2},
  {from: START - DAY, offset: -0.5},
];

test('a report on a device gives the verdict, its figures and its records', () => {
  const lines = read({...file, name: 'Fridge 1', device, calibrations});
  expect(lines).toEqual(
    holds(
      '2 alarms',
      '1 alarm not reviewed',
      '2 h with no readings',
      '1 h 20 min outside the range',
      'Serial LG-0042 · Fridge 1',
      '1 Oct 2026, 00:00 to 3 Oct 2026, 00:00',
      'Above 8 °C, even for one reading',
      '95.8%',
      '12.0 °C',
      '1 Oct 2026, 02:00',
      'Over 46 h of readings',
      'QA, 1 Oct 2026, 09:00: Door (left) ajar \\ 1',
      'Alarm, not reviewed',
      'Alarm (log not read first)',
      '-0.50 °C',
      `SHA-256 ${file.sources[0].sha256}`,
      'Made by Mondev 1.2.3 on 10 Nov 2026, 00:00',
      'Signature',
    ),
  );
  expect(lines).not.toContain('+2.00 °C');
});

test('in °F every temperature is converted, and an offset is only scaled', () => {
  const lines = read({...file, unit: '°F', device, calibrations});
  expect(lines).toEqual(holds('53.6 °F', '35.6 °F to 46.4 °F', '-0.90 °F'));
  expect(lines.join()).not.toContain('°C');
});

test('a lone file has no reviews or checks', () => {
  expect(read(file).join()).not.toMatch(/reviewed|Daily checks/);
});

test('a note outlives its excursion', () => {
  expect(
    read({...inputOf(steady(0, 2880, 10, 5), 2), device}).join(),
  ).toContain(review.note);
});

test('a change of limits is listed', () => {
  const changed = inputOf(rows, 2, undefined, {
    from: START + DAY,
    profile: above(20, 30),
  });
  expect(read(changed)).toEqual(
    holds('Alarm', 'Changes of limits', '2 Oct 2026, 00:00', '2 °C to 8 °C'),
  );
});

test('names print in Latin, Greek and Cyrillic, and no character is dropped', () => {
  const name = 'Łódź Ψυγείο Холодильник';
  expect(read({...file, name, probe: 'Cafe\u0301 冷\t🧊 end'})).toEqual(
    holds(name, 'Café [U+51B7] [U+1F9CA] end'),
  );
});

test('with no readings it says so, and claims nothing', () => {
  const lines = read(inputOf([], 2));
  expect(lines).toEqual(holds('No data', 'No readings in this period'));
  expect(lines.join()).not.toMatch(
    /No alarm|NaN|cover the whole|No reading was/,
  );
});

test('frozen goods get no MKT', () => {
  expect(read(inputOf(rows, 2, PRESETS['food-frozen']))).not.toContain(
    'Mean kinetic temperature (MKT)',
  );
});

test('a time that the clock shows twice carries its offset', () => {
  const minute = 24 * 1440 + 90;
  const night = inputOf(
    [
      [minute - 10, 5],
      [minute, 9],
      [minute + 10, 5],
    ],
    31,
  );
  expect(read({...night, zone: findZone('Europe/Berlin')!})).toContain(
    '25 Oct 2026, 02:30 UTC+01:00',
  );
});

test('a very long table keeps its alarms and says what it left out, and progress only rises', () => {
  const flicker = steady(0, 2400, 1, 5).map(([minute]): Row => [
    minute,
    minute % 2 ? 9 : 5,
  ]);
  const input = inputOf(
    [...flicker, ...steady(2400, 2440, 1, 14)],
    2,
    above(8, 30),
  );
  const steps = writeReport(input, fonts);
  let step = steps.next();
  for (let done = 0; !step.done; step = steps.next()) {
    expect(step.value).toBeGreaterThanOrEqual(done - 1e-9);
    done = step.value;
  }
  const lines = linesOf(step.value);
  expect(lines).toContain(
    'Alarm raised 2 Oct 2026, 16:29. Still out at the last reading.',
  );
  expect(lines.join()).toContain('200 more are not listed');
});

describe('alarms that the period does not hold', () => {
  const clean = inputOf(steady(0, 2880, 10, 5), 2);
  const records = {...device, reviews: [], checks: []};

  test('one dated by a reset clock is listed beside a gap, until a review predates the period', () => {
    const reset = steady(0, 30, 10, 16).map(([minute, celsius]): Row => [
      minute - START / MINUTE,
      celsius,
    ]);
    const input = inputOf(
      [...reset, ...steady(0, 600, 10, 5), ...steady(2000, 2880, 10, 5)],
      2,
    );
    const said = '1 alarm with a wrong date may belong in a gap';
    const lines = read({...input, device: records});
    expect(lines).toEqual(holds('Incomplete', said, '16.0 °C'));
    expect(lines).not.toContain('No reading was beyond an alarm limit.');

    const [subject] = subjectsOf(alarmsOf(input.probes[0].record));
    const reviewedAt = (at: number) =>
      read({
        ...input,
        device: {...records, reviews: [{...review, ...subject, at}]},
      });
    expect(reviewedAt(START + DAY)).toContain(said);
    expect(reviewedAt(START - DAY)).not.toContain(said);
  });

  test('a reviewed one is still named beside the verdict', () =>
    expect(read({...clean, device})).toContain(
      '1 review of alarms that are no longer in the readings',
    ));
});

test('a long silence does not fill pages with empty days', () => {
  const input = inputOf([[-400 * 1440, 5], ...steady(0, 1440, 10, 5)], 1);
  const period = {start: START - 400 * DAY, end: START + DAY};
  expect(read({...input, period})).toContain('Page 2 of 2');
});

test("the hash of a joined log is not passed off as that of the device's file", () => {
  const sources = [{...file.sources[0], joined: true}];
  expect(read({...file, sources}).join(' ')).toMatch(
    /those of the joined copy/,
  );
  expect(read(file).join(' ')).not.toMatch(/joined/i);
});

test('a note keeps its line breaks', () =>
  expect(
    read({
      ...file,
      device: {
        ...device,
        reviews: [{...review, note: 'Lot 1\r\nLot 2\n\n\n\nLot 3'}],
      },
    }),
  ).toEqual(holds('QA, 1 Oct 2026, 09:00: Lot 1', 'Lot 2', 'Lot 3')));

test("a device's clock drift is named", () =>
  expect(
    read({...file, device: {...device, driftMs: -15 * MINUTE}}).join(' '),
  ).toContain("The device's clock is 15 min behind the phone's."));
