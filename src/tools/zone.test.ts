import fc from 'fast-check';
import {HOUR} from './time';
import {daysOf, findZone, fromWall, isoInZone, toWall} from './zone';

const berlin = findZone('Europe/Berlin');
const at = Date.parse;

test('the repeated autumn hour is written with each of its offsets', () => {
  expect(isoInZone(at('2026-10-25T00:30Z'), berlin)).toBe(
    '2026-10-25T02:30:00+02:00',
  );
  expect(isoInZone(at('2026-10-25T01:30Z'), berlin)).toBe(
    '2026-10-25T02:30:00+01:00',
  );
});

test('the day of a clock change is 23 hours long', () => {
  const period = {start: at('2026-03-28T12:00Z'), end: at('2026-03-30T12:00Z')};
  expect(daysOf(period, berlin).map(d => (d.end - d.start) / HOUR)).toEqual([
    24, 23, 24,
  ]);
});

test.each([
  ['utc', 0],
  ['+05:30', 5.5],
  ['GMT-8', -8],
  ['+15:00', undefined],
  ['Mars/Olympus', undefined],
])('zone %s', (name, hours) => {
  expect(findZone(name)?.offsetAt(0)).toBe(hours && hours * HOUR);
});

test('a wall time leads back to a moment that shows it', () => {
  const names = ['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe'];
  fc.assert(
    fc.property(
      fc.constantFrom(...names),
      fc.integer({min: 1e12, max: 2e12}),
      (name, time) => {
        const zone = findZone(name);
        const wall = toWall(time, zone);
        expect(toWall(fromWall(wall, zone), zone)).toBe(wall);
        expect(at(isoInZone(time, zone))).toBe(time);
      },
    ),
    {seed: 1},
  );
});

test.each([
  ['h12', 'Asia/Tokyo', 9],
  ['h12', 'Etc/GMT+12', -12],
  ['h12', 'Africa/Abidjan', 0],
  ['h24', 'Africa/Dakar', 0],
])('a formatter that insists on %s reads %s', (hourCycle, name, hours) => {
  const Real = Intl.DateTimeFormat;
  const spy = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, rest) => new Real(locale, {...rest, hourCycle}),
    );
  const zone = findZone(name);
  spy.mockRestore();
  expect(zone.offsetAt(at('2026-06-01T00:00Z'))).toBe(hours * HOUR);
});
