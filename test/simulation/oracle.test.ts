import {findAlarms, findUnobserved} from './oracle';
import {MINUTE, STANDARDS} from './standards';

const STEP = 10 * MINUTE;

/** A row every ten minutes; null is a row with no reading. */
const rows = values =>
  values.flatMap((value, index) =>
    value === null
      ? []
      : {time: index * STEP, value, intervalMs: STEP, isPoll: false},
  );
const poll = (minute, value) => ({
  time: minute * MINUTE,
  value,
  intervalMs: MINUTE,
  isPoll: true,
});
const terms = id => ({
  standards: [{from: 0, standard: STANDARDS[id]}],
  now: Infinity,
  bound: 'least',
});
const inMinutes = ({start, end}) => [start / MINUTE, end / MINUTE];

const alarmsIn = (readings, id = 'vaccine-fridge') =>
  findAlarms(
    readings.sort((a, b) => a.time - b.time),
    terms(id),
  ).map(alarm => [alarm.kind, ...inMinutes(alarm), alarm.peak, alarm.isOpen]);

test('an alarm runs from its first reading out to the next one in', () => {
  expect(alarmsIn(rows([5, 8, 8.1, 12, 5, 1.9]))).toEqual([
    ['low', 50, 60, 1.9, true],
    ['high', 20, 40, 12, false],
  ]);
});

test('readings that hover at a limit are one alarm until one is inside by the margin', () => {
  expect(alarmsIn(rows([9, 7.6, 8.2, 7.5, 8.3, 5]))).toEqual([
    ['high', 0, 30, 9, false],
    ['high', 40, 50, 8.3, false],
  ]);
});

test('a delay counts known time only, and a gap does not restart it', () => {
  const gap = Array(6).fill(null);
  expect(alarmsIn(rows([-1, -1, ...gap, -1, -1, 5]), 'who-fridge')).toEqual([]);
  expect(
    alarmsIn(rows([-1, -1, -1, -2, ...gap, -1, -1, -1, 5]), 'who-fridge'),
  ).toEqual([['low', 0, 130, -2, false]]);
});

test('a poll that the log covers ends an excursion only if it is inside by the margin', () => {
  const frozen = rows([...Array(8).fill(-1), 5]);
  expect(alarmsIn([...frozen, poll(35, -0.2)], 'who-fridge')).toHaveLength(1);
  expect(alarmsIn([...frozen, poll(35, 0)], 'who-fridge')).toEqual([]);
});

test('of rows that share a time, the worst counts', () => {
  expect(alarmsIn([...rows([5, 12, 5]), ...rows([5, 5, 5])])).toEqual([
    ['high', 10, 20, 12, false],
  ]);
});

test('one value through a day is stuck', () => {
  expect(alarmsIn(rows([...Array(140).fill(4.62), 5]))).toEqual([]);
  expect(alarmsIn(rows([...Array(150).fill(4.62), 5]))).toEqual([
    ['stuck', 0, 1490, 4.62, false],
  ]);
});

test('two missing rows are a gap, one is not, and hourly rows are no evidence for a vaccine', () => {
  const between = (readings, id) =>
    findUnobserved(readings, terms(id)).slice(1, -1).map(inMinutes);
  expect(between(rows([5, null, 5, null, null, 5]), 'vaccine-fridge')).toEqual([
    [30, 50],
  ]);
  const hourly = [0, 1, 2].map(hour => ({
    time: hour * 6 * STEP,
    value: 4,
    intervalMs: 6 * STEP,
  }));
  expect(between(hourly, 'food-chilled')).toEqual([]);
  expect(findUnobserved(hourly, terms('vaccine-fridge'))).toEqual([
    {start: -Infinity, end: Infinity},
  ]);
});
