import {placeLabels} from './axisLabels';

const place = (...times) =>
  placeLabels(
    times.map(time => ({time, label: 'Oct 2026'})),
    Number,
    300,
  ).map(({x}) => Math.round(x));

test('a label at the edge moves inside, unless it would touch the one before', () => {
  expect(place(100, 200, 298)).toEqual([100, 200, 273]);
  expect(place(100, 234, 298)).toEqual([100, 234]);
});
