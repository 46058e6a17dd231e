import {HOUR, SECOND} from 'tools/time';
import {nextDrift} from './clock';

/** Polls five seconds apart, each with how far its reading lies from the first poll. */
const driftAfter = readings =>
  readings
    .map((readingAt, index) => ({readingAt, receivedAt: index * 5 * SECOND}))
    .reduce(
      (drift, poll, index, polls) => nextDrift(drift, polls[index - 1], poll),
      0,
    );

test('a reading that falls back and stands still is stale, not a clock that is off', () => {
  expect(driftAfter([0, -2 * HOUR, -2 * HOUR, -2 * HOUR])).toBe(0);
});

test('a clock that is set back is followed once it advances', () => {
  expect(driftAfter([0, 5 * SECOND - HOUR, 10 * SECOND - HOUR])).toBe(-HOUR);
});
