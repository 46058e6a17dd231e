import {findZone, UTC} from 'tools/zone';
import {periodOfTrip, tripSchema} from './trip';

const at = clock => Date.parse(`2026-04-03T${clock}:00Z`);
const WHOLE = {start: at('10:00'), end: at('16:00')};

test.each([
  ['2026-04-03 11:00', '2026-04-03 11:00', 'The end must be after the start'],
  ['2026-04-03 09:59', '2026-04-03 12:00', /^The log runs from/],
  ['2026-02-30 11:00', '2026-04-03 12:00', 'Choose a date'],
  [' 11:00', '2026-04-03 12:00', 'Choose a date'],
  ['2026-04-03 11:00', '2026-04-03 ', 'Choose a time'],
])('a trip from %j to %j is refused', (from, to, message) => {
  const [start, end] = [from, to].map(text => {
    const [date, time] = text.split(' ');
    return {date, time};
  });
  const {error} = tripSchema(WHOLE, UTC).safeParse({start, end});
  expect(error.issues[0].message).toMatch(message);
});

test("a trip follows the logger's clock, and one outside the log trims nothing", () => {
  const trip = {start: at('13:00'), end: at('19:00')};
  expect(periodOfTrip(trip, WHOLE, findZone('+02:00'))).toEqual({
    start: at('11:00'),
    end: at('16:00'),
  });
  expect(periodOfTrip(trip, WHOLE, findZone('-05:00'))).toEqual(WHOLE);
});
