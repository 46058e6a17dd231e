import fc from 'fast-check';
import {DAY, HOUR} from 'tools/time';
import {fixedZone, UTC} from 'tools/zone';
import {certificateTerms, describeTerms} from './certificates';

const entry = (number, date, expiry, more = {}): any => ({
  ...{id: number, number, laboratory: 'Lab', date, expiry, savedAt: 0},
  ...more,
});
const MARCH = {start: Date.UTC(2026, 2), end: Date.UTC(2026, 3)};
const lines = (...entries) =>
  describeTerms(certificateTerms(entries, MARCH, UTC));

test('a report names what was in force on each of its days', () => {
  expect(lines()).toEqual(['None on record']);
  expect(lines(entry('A', '2025-03-31', '2026-03-31'))).toEqual([
    'A from Lab, dated 31 Mar 2025, valid until 31 Mar 2026',
  ]);
  expect(lines(entry('A', '2026-04-01', '2027-04-01'))).toEqual([
    'None on record',
  ]);
  expect(
    lines(
      entry('A', '2025-03-10', '2026-03-10'),
      entry('B', '2026-03-20', '2027-03-20'),
    ),
  ).toEqual([
    'A from Lab, dated 10 Mar 2025, valid until 10 Mar 2026',
    'Expired: A from Lab was valid until 10 Mar 2026. None in force from 11 Mar 2026 to 19 Mar 2026',
    'B from Lab, dated 20 Mar 2026, valid until 20 Mar 2027',
  ]);
});

test('a correction replaces an entry, and a withdrawal takes it out', () => {
  const typo = entry('A', '2026-03-05', '2062-03-05');
  const mended = {...typo, expiry: '2027-03-05'};
  expect(lines(typo, mended)).toEqual([
    'None on record from 1 Mar 2026 to 4 Mar 2026',
    'A from Lab, dated 5 Mar 2026, valid until 5 Mar 2027',
  ]);
  expect(lines(typo, {...typo, withdrawn: 'Wrong unit'})).toEqual([
    'None on record',
  ]);
});

test('the terms cover every day once, and a day is in force just if some certificate holds it', () => {
  const iso = day => new Date(day * DAY).toISOString().slice(0, 10);
  const span = fc.tuple(fc.nat(60), fc.nat(30));
  fc.assert(
    fc.property(
      fc.array(span, {maxLength: 4}),
      span,
      fc.integer({min: -12, max: 14}),
      (spans, [first, more], hours) => {
        const terms = certificateTerms(
          spans.map(([from, days], id) =>
            entry(id, iso(from), iso(from + days)),
          ),
          {
            start: first * DAY - hours * HOUR,
            end: (first + more + 1) * DAY - hours * HOUR,
          },
          fixedZone(hours * HOUR),
        );
        expect(
          terms.flatMap(({from, to, certificate, isExpired}) =>
            Array(to - from + 1).fill(!!certificate && !isExpired),
          ),
        ).toEqual(
          Array.from({length: more + 1}, (_, day) =>
            spans.some(
              ([a, days]) => a <= first + day && first + day <= a + days,
            ),
          ),
        );
      },
    ),
    {seed: 17},
  );
});
