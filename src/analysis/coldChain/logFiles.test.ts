import {runAtOnce} from 'tools/steps';
import {MINUTE} from 'tools/time';
import {evaluateProbe, findVerdict, joinLogs, PRESETS} from '.';

function verdictOf(minutes: number[], skipped: number) {
  const times = Float64Array.from(minutes, minute => minute * MINUTE);
  const {series, period} = joinLogs([
    {times, values: times.map(() => 5), unit: '°C', skipped},
  ]);
  const changes = [{from: 0, profile: PRESETS['vaccine-fridge']}];
  return findVerdict(runAtOnce(evaluateProbe(series, changes)), period).verdict;
}

test.each([
  ['one torn row', [0, 10, 20, 30, 40, 50, 60], 1, 'noAlarm'],
  [
    'torn rows that fit between the others',
    [0, 10, 30, 40, 50, 70, 80],
    2,
    'noAlarm',
  ],
  [
    'rows that a reset clock left with no time',
    [0, 10, 20, 30, 40, 50, 60],
    2,
    'incomplete',
  ],
])('a log with %s', (_, minutes, skipped, verdict) =>
  expect(verdictOf(minutes, skipped)).toBe(verdict),
);
