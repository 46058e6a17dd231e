import {toSeries} from 'analysis/series';
import {timeTicks} from 'analysis/timeTicks';
import fc from 'fast-check';
import {DAY, HOUR} from 'tools/time';
import {findZone} from 'tools/zone';
import {monthOf} from './calendar';
import {readingNear} from './plotGeometry';
import {shift, zoom} from './viewport';

test('zooming keeps the moment under the fingers still, and no move passes the present', () => {
  const share = fc.double({min: 0, max: 1, noNaN: true});
  fc.assert(
    fc.property(
      share,
      fc.double({min: 1, max: 50, noNaN: true}),
      (focus, factor) => {
        const period = {start: 100 * DAY, end: 101 * DAY};
        const closer = zoom(period, factor, focus, period.end);
        const under = ({start, end}) => start + (end - start) * focus;
        expect(under(closer)).toBeCloseTo(under(period), 2);
        for (const moved of [
          zoom(period, 1 / factor, focus, period.end),
          shift(closer, factor, period.end),
        ]) {
          expect(moved.end).toBeLessThan(period.end + 1);
        }
      },
    ),
    {seed: 1},
  );
});

test("ticks and months follow the zone's own clock", () => {
  const zone = findZone('Asia/Kolkata');
  const start = Date.parse('2026-03-01T17:00+05:30');
  expect(
    timeTicks({start, end: start + 23 * HOUR}, zone, 4).map(({label}) => label),
  ).toEqual(['18:00', '2 Mar', '06:00', '12:00']);
  expect(monthOf(start, zone, -1)).toEqual({
    start: Date.parse('2026-02-01T00:00+05:30'),
    end: Date.parse('2026-03-01T00:00+05:30'),
  });
});

test('the cursor reads the nearest value, and nothing in a gap', () => {
  const series = toSeries([0, 10, 20, 500, 510], [1, 2, 3, 4, 5]);
  expect(
    [-9, 8, 29, 250, 498, 900].map(time => readingNear(series, time, 3)?.value),
  ).toEqual([undefined, 2, 3, undefined, 4, undefined]);
});
