import type {Period} from 'types';
import {countedMs, delayOf, type Episode, type Evaluation} from '../episodes';
import {isWrapped} from '../noReading';
import {indexFrom, type Series} from '../series';
import {countWhile, touching} from '../spans';
import type {Criteria} from './profiles';

/** A probe's whole record, evaluated. The verdict on any period follows from this alone. */
export type Evaluated = Criteria & Evaluation;

/** An episode of an alarm rule. It is always whole, also where it crosses the edge of a period. */
export interface Excursion extends Episode {
  /** Which rule, followed through changes of profile. With one profile, its index. */
  ruleIndex: number;
  /** The time of the gaps inside it. */
  unknownMs: number;
  /** How many rows inside it disagree with another of their time. */
  conflicts: number;
  alarm: boolean;
  /** No alarm, but one if the gaps inside it or next to it were out too. */
  possibleAlarm: boolean;
}

/** The time that no reading covers just before and just after an episode. */
function unknownAround(
  {evidence: {span, gaps}}: Evaluated,
  {start, end}: Episode,
  period: Period,
) {
  const before = start === span?.start ? Math.max(0, start - period.start) : 0;
  const after = end === span?.end ? Math.max(0, period.end - end) : 0;
  return touching(gaps, {start: start - 1, end: end + 1})
    .filter(gap => gap.end === start || gap.start === end)
    .reduce((sum, gap) => sum + gap.end - gap.start, before + after);
}

export function toExcursion(
  probe: Evaluated,
  episode: Episode,
  ruleIndex: number,
  period: Period = episode,
): Excursion {
  const {start, end, durationMs, alarmAt, rule} = episode;
  const unknownMs = end - start - durationMs;
  const conflictsBefore = (time: number) =>
    countWhile(probe.evidence.conflicts, row => row.time < time);
  return {
    ...episode,
    ruleIndex,
    unknownMs,
    conflicts: conflictsBefore(end) - conflictsBefore(start),
    alarm: alarmAt !== null,
    possibleAlarm:
      alarmAt === null &&
      countedMs(episode) + unknownMs + unknownAround(probe, episode, period) >=
        delayOf(rule),
  };
}

/** Every excursion that touches a period, by start. */
export function excursionsIn(probe: Evaluated, period: Period): Excursion[] {
  const [first = [], ...others] = probe.episodes
    .slice(0, probe.alarmRules)
    .map((episodes, ruleIndex) =>
      touching(episodes, period).map(one =>
        toExcursion(probe, one, ruleIndex, period),
      ),
    )
    .filter(({length}) => length > 0);
  return others.length === 0
    ? first
    : first
        .concat(...others)
        .sort((a, b) => a.start - b.start || a.ruleIndex - b.ruleIndex);
}

/** Every alarm in the record, by start. */
export const alarmsOf = (probe: Evaluated) =>
  excursionsIn(probe, {start: -Infinity, end: Infinity}).filter(
    ({alarm}) => alarm,
  );

const IMPOSSIBLE_JUMP_C = 40;

/** Whether the peak is one wild reading, such as a probe's 85 °C at power-on, or a frozen one that has lost its sign. It is still judged. */
export function isSuspectPeak({times, values}: Series, {peak, rule}: Episode) {
  const index = indexFrom(times, peak.time);
  const neighbours = [values[index - 1], values[index + 1]].filter(
    value => value !== undefined,
  );
  const isJump =
    neighbours.length > 0 &&
    [rule.limit, ...neighbours].every(
      other => Math.abs(peak.value - other) > IMPOSSIBLE_JUMP_C,
    );
  return (
    times[index] === peak.time && (isJump || isWrapped(values, index, '°C'))
  );
}
