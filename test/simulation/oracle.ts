/** What a probe's readings mean by the product's rules, in plain loops that share no code with the app. */
import {
  HOLD_INTERVALS,
  MARGIN_C,
  MINUTE,
  STUCK_AFTER_MS,
  type Limit,
  type Side,
  type Span,
  type Standard,
  type StandardId,
} from './standards';

export interface Reading {
  time: number;
  value: number;
  intervalMs: number;
  isPoll: boolean;
}

export type Excursion = Span & {peak: number};

/** Excursions that outlasted their delay, up to the reading that clears them. One is one piece of news. */
export interface Alarm extends Excursion {
  kind: Side | 'stuck';
  isOpen: boolean;
  excursions: Excursion[];
}

export interface Terms {
  /** Oldest first. The first covers the past too. */
  standards: {from: number; id: StandardId; standard: Standard}[];
  now: number;
  /**
   * Polls are thinned and judged about once a minute, so a delay has a few
   * minutes of doubt. `least` finds what must be an alarm, and `most` what may.
   */
  bound: 'least' | 'most';
}

// In Jest, each look at a global is slow.
const {max, min} = Math;

const DOUBT_MS = 3 * MINUTE;

function standardAt({standards}: Terms, time: number): Standard {
  let index = standards.length - 1;
  while (index > 0 && standards[index].from > time) {
    index--;
  }
  return standards[index].standard;
}

export const beyond = (side: Side, value: number, other: number) =>
  side === 'high' ? value - other : other - value;

const isOut = (side: Side, value: number, {celsius, isItselfOut}: Limit) =>
  value === celsius ? !!isItselfOut : beyond(side, value, celsius) > 0;

/**
 * Until when each reading holds: to the next of its own kind if that is near
 * enough, and otherwise for one interval. At `most`, polls count as a row's next.
 */
function holdsOf(readings: Reading[], {bound}: Terms) {
  const intervals = HOLD_INTERVALS;
  return readings.map(({time, intervalMs, isPoll}, index) => {
    const reach = time + intervals * intervalMs;
    let until = time + intervalMs;
    for (let next = index + 1; readings[next]?.time <= reach; next++) {
      const later = readings[next];
      if (later.time > time && later.isPoll === isPoll) {
        return later.time;
      }
      until = bound === 'most' ? max(until, later.time) : until;
    }
    return until;
  });
}

function alarmsOnSide(
  readings: Reading[],
  holds: number[],
  side: Side,
  terms: Terms,
) {
  const alarms: Alarm[] = [];
  const doubt = terms.bound === 'least' ? DOUBT_MS : -DOUBT_MS;
  let alarm: Alarm | undefined;
  let excursion: (Excursion & {knownMs: number}) | undefined;
  let [loggedUntil, coveredUntil] = [-Infinity, -Infinity];

  for (let index = 0; index < readings.length;) {
    const {time} = readings[index];
    let {value} = readings[index];
    let isRow = false;
    // Of readings that share a time, the worst counts.
    for (; readings[index]?.time === time; index++) {
      const one = readings[index];
      value = beyond(side, one.value, value) > 0 ? one.value : value;
      coveredUntil = max(coveredUntil, holds[index]);
      if (!one.isPoll) {
        isRow = true;
        loggedUntil = max(loggedUntil, holds[index]);
      }
    }
    const limit = standardAt(terms, time)[side];
    if (!alarm && !excursion && !(limit && isOut(side, value, limit))) {
      continue;
    }
    const clears =
      !limit || beyond(side, value, limit.celsius) <= 1e-9 - MARGIN_C;
    const isNoise = excursion && !isRow && time < loggedUntil && !clears;
    if (!limit || !(isOut(side, value, limit) || isNoise)) {
      excursion = undefined;
      if (alarm && clears) {
        alarm.isOpen = false;
        alarm = undefined;
      }
      continue;
    }

    excursion ??= {start: time, end: time, peak: value, knownMs: 0};
    excursion.end = min(
      coveredUntil,
      readings[index]?.time ?? max(terms.now, time + 1),
    );
    excursion.knownMs += excursion.end - time;
    excursion.peak =
      beyond(side, value, excursion.peak) > 0 ? value : excursion.peak;
    if (!limit.delayMs || excursion.knownMs >= limit.delayMs + doubt) {
      if (!alarm) {
        alarm = {...excursion, kind: side, isOpen: true, excursions: []};
        alarms.push(alarm);
      }
      if (alarm.excursions.at(-1) !== excursion) {
        alarm.excursions.push(excursion);
      }
      alarm.end = excursion.end;
      alarm.peak =
        beyond(side, excursion.peak, alarm.peak) > 0
          ? excursion.peak
          : alarm.peak;
    }
  }
  return alarms;
}

/** One exact value through 24 hours of readings. Time in gaps may or may not count. */
function stuckSpells(readings: Reading[], {bound}: Terms): Alarm[] {
  const spells: Alarm[] = [];
  for (let first = 0, last = 0; first < readings.length; first = ++last) {
    const {time: start, value: peak, intervalMs} = readings[first];
    let knownMs = 0;
    while (readings[last + 1]?.value === peak) {
      const step = readings[last + 1].time - readings[last++].time;
      knownMs +=
        bound === 'most' || step <= HOLD_INTERVALS * intervalMs ? step : 0;
    }
    const doubt = bound === 'least' ? 2 * intervalMs : 0;
    if (knownMs >= STUCK_AFTER_MS + doubt) {
      const span = {start, end: readings[last].time, peak};
      const isOpen = last === readings.length - 1;
      spells.push({...span, kind: 'stuck', isOpen, excursions: [span]});
    }
  }
  return spells;
}

/** Takes readings in order of time. */
export function findAlarms(readings: Reading[], terms: Terms): Alarm[] {
  const holds = holdsOf(readings, terms);
  return [
    ...alarmsOnSide(readings, holds, 'low', terms),
    ...alarmsOnSide(readings, holds, 'high', terms),
    ...stuckSpells(readings, terms),
  ];
}

/** The time that no reading holds for, or in which the readings are too far apart to be evidence. */
export function findUnobserved(readings: Reading[], terms: Terms): Span[] {
  const holds = holdsOf(readings, terms);
  const spans: Span[] = [];
  let [heldUntil, observedUntil] = [-Infinity, -Infinity];
  readings.forEach(({time, intervalMs}, index) => {
    const {longestSpacingMs} = standardAt(terms, time);
    const next = readings[index + 1]?.time;
    heldUntil = max(heldUntil, holds[index]);
    const isFrequent = intervalMs <= longestSpacingMs;
    // Polls are readings too, so they can fill in between the rows of a slow log.
    const isFilledIn = next <= heldUntil && next - time <= longestSpacingMs;
    if (isFrequent || isFilledIn) {
      if (time > observedUntil) {
        spans.push({start: observedUntil, end: time});
      }
      observedUntil = max(
        observedUntil,
        isFrequent ? holds[index] : time,
        isFilledIn ? next : time,
      );
    }
  });
  return [...spans, {start: observedUntil, end: Infinity}];
}
