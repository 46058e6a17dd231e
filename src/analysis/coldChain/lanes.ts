import type {Period} from 'types';
import type {Profile, Term} from './profiles';
import type {Rule} from './rules';

/**
 * One rule followed through every change of profile, so that its timer runs on.
 * The stretches cover all time; one with no rule is a time when none applied.
 */
export type Lane = (Period & {rule?: Rule})[];

/** Unlike in limit counts for most, then in mode, then in delay. */
const unlikeness = (a: Rule, b: Rule) =>
  Math.abs(a.limitC - b.limitC) * 1e12 +
  (a.mode === b.mode ? 0 : 1e6) +
  Math.abs(a.delayMin - b.delayMin);

/** Each rule takes over from the most alike rule on its side in the profile before. */
export function lanesOf(
  terms: readonly Term[],
  rulesOf: (profile: Profile) => Rule[],
): Lane[] {
  const lanes: Lane[] = [];
  for (const {start, end, profile} of terms) {
    const rules = rulesOf(profile);
    const pairs = lanes
      .flatMap(lane => {
        const before = lane[lane.length - 1].rule;
        return rules.flatMap((rule, index) =>
          before?.side === rule.side
            ? [{lane, index, cost: unlikeness(before, rule)}]
            : [],
        );
      })
      .sort((a, b) => a.cost - b.cost || a.index - b.index);
    const heirs = new Map<Lane, Rule>();
    const placed = new Set<number>();
    for (const {lane, index} of pairs) {
      if (!heirs.has(lane) && !placed.has(index)) {
        heirs.set(lane, rules[index]);
        placed.add(index);
      }
    }
    lanes.forEach(lane => lane.push({start, end, rule: heirs.get(lane)}));
    for (const rule of rules.filter((_, index) => !placed.has(index))) {
      lanes.push([
        {start: -Infinity, end: start},
        {start, end, rule},
      ]);
    }
  }
  return lanes;
}
