/** The alerts that a tank's report holds. `since` is when the tank was saved or last set up: what was over by then is no news. */
import {
  type Evaluation,
  excessOver,
  type Side,
  type Spell,
} from 'analysis/episodes';
import type {TankReport} from 'analysis/tanks';
import {alertSpells, type AlertUpdate, type FoundAlert, sideOf} from 'monitors';
import {DAY, HOUR} from 'tools/time';
import {amountAtLevel} from './levels';
import type {TankSettings} from './state';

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

/** A jump past a level that looks like an echo is told once it has stood, and as one that may be false. */
export function levelAlerts(
  evaluation: Evaluation,
  {amounts, unit, unsteadyPeriods, doubt}: TankReport,
  settings: TankSettings,
  since: number,
): AlertUpdate {
  const {levels} = settings;
  const alertOf = (
    {start, end}: Pick<Spell, 'start' | 'end'>,
    side: Side,
    peak: number,
  ): FoundAlert[] => {
    const doubtful = !!doubt && start > doubt.since;
    const figures = {
      side,
      peak,
      unit,
      limit: levels[side] ?? 0,
      limitUnit: levels.unit,
      ...(doubtful && {doubtful}),
    };
    return doubtful && !doubt.stands
      ? []
      : [{kind: 'tankLevel', start, end, figures}];
  };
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
    .flatMap(spell =>
      alertOf(spell, spell.worst.rule.side, spell.worst.peak.value),
    );
  const rise = doubt?.rise;
  if (
    rise &&
    rise.amount > (amountAtLevel(settings, 'high', unit) || Infinity) &&
    !found.some(alert => alert.end === null && sideOf(alert) === 'high')
  ) {
    found.push(...alertOf({start: rise.start, end: null}, 'high', rise.amount));
  }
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

/** The tank's other alerts wait while its sensor is unsteady, and the owner must know that. */
export function unsteadyAlerts({
  unsteady,
  unsteadyPeriods,
}: TankReport): AlertUpdate {
  const latest = unsteady ? unsteadyPeriods.slice(-1) : [];
  return {
    kind: 'unsteady',
    found: latest.map(({start}) => ({
      kind: 'unsteady',
      start,
      end: null,
      figures: {},
    })),
  };
}
