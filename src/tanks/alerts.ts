/** The alerts that a tank's report holds. `since` is when the tank was saved or last set up: what was over by then is no news. */
import {type Evaluation, excessOver, type Spell} from 'analysis/episodes';
import type {TankReport} from 'analysis/tanks';
import {alertSpells, type AlertUpdate, type FoundAlert} from 'monitors';
import {DAY, HOUR} from 'tools/time';
import type {Levels} from './state';

/** A report lists a week's falls, and may have only the end of one that began before. */
const FALLS_WHOLE_FOR = 6 * DAY;

/** A level that is out again this soon was cleared only by a stray reading, or is no news. */
const SAME_SPELL_WITHIN = HOUR;

function joinClose(spells: Spell[]): Spell[] {
  const joined: Spell[] = [];
  for (const spell of spells) {
    const before: Spell | undefined = joined[joined.length - 1];
    if (
      before &&
      spell.start - (before.end ?? spell.start) < SAME_SPELL_WITHIN
    ) {
      const {peak, rule} = spell.worst;
      before.end = spell.end;
      if (excessOver(peak.value, before.worst.peak.value, rule.side) > 0) {
        before.worst = spell.worst;
      }
    } else {
      joined.push({...spell});
    }
  }
  return joined;
}

const wholeSince = (...times: number[]) => new Map([['', Math.max(...times)]]);

export function levelAlerts(
  evaluation: Evaluation,
  {amounts, unit, unsteadyPeriods}: TankReport,
  levels: Levels,
  since: number,
): AlertUpdate {
  const found = alertSpells(evaluation)
    .flatMap(joinClose)
    .filter(
      ({start, end}) =>
        end === null ||
        (end > since &&
          !unsteadyPeriods.some(
            period => period.start < end && period.end > start,
          )),
    )
    .map(({start, end, worst: {rule, peak}}): FoundAlert => ({
      kind: 'tankLevel',
      start,
      end,
      figures: {
        side: rule.side,
        peak: peak.value,
        unit,
        limit: levels[rule.side] ?? rule.limit,
        limitUnit: levels.unit,
      },
    }));
  return {kind: 'tankLevel', found, since: wholeSince(since, amounts.times[0])};
}

/** A sudden drop that was undone is left out, which withdraws its alert. */
export function fallAlerts(
  {fastFalls, unit, asOf}: TankReport,
  since: number,
): AlertUpdate {
  const found = fastFalls
    .filter(({undone, ongoing, end}) => !undone && (ongoing || end > since))
    .map(({start, end, amount, ongoing, sudden}): FoundAlert => ({
      kind: 'fastFall',
      start,
      end: ongoing ? null : end,
      figures: {amount, unit, durationMs: end - start, ...(sudden && {sudden})},
    }));
  return {
    kind: 'fastFall',
    found,
    since: wholeSince(since, (asOf ?? Infinity) - FALLS_WHOLE_FOR),
  };
}

/** With too few nights to tell, an alert stays as it was. */
export function leakAlerts({leak, unit}: TankReport): AlertUpdate[] {
  if (!leak.ok) {
    return [];
  }
  const {possible} = leak.value;
  const found: FoundAlert[] = possible
    ? [
        {
          kind: 'leak',
          start: possible.since,
          end: null,
          figures: {amount: possible.perHour, unit},
        },
      ]
    : [];
  return [{kind: 'leak', found}];
}
