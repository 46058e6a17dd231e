import {MINUTE} from 'tools/time';
import type {Period} from 'types';
import {z} from 'zod';

export const sideSchema = z.enum(['high', 'low']);

export const ruleSchema = z.object({
  side: sideSchema,
  /** In the unit of the series. */
  limit: z.number(),
  limitItselfIsOut: z.boolean(),
  delayMin: z.number().min(0),
  /** Whether the delay is of one episode, or of all of them added up. */
  mode: z.enum(['single', 'cumulative']),
});

export type Rule = z.infer<typeof ruleSchema>;
export type Side = Rule['side'];

export const SIDES = ['low', 'high'] as const;

/** A rule that a reading on the limit keeps. */
export const beyond = (side: Side, limit: number, delayMin = 0): Rule => ({
  side,
  limit,
  limitItselfIsOut: false,
  delayMin,
  mode: 'single',
});

/** How far a value lies on the wrong side of another. Below zero if on the right side. */
export const excessOver = (value: number, other: number, side: Side) =>
  side === 'high' ? value - other : other - value;

export const isOut = (value: number, {side, limit, limitItselfIsOut}: Rule) =>
  value === limit ? limitItselfIsOut : excessOver(value, limit, side) > 0;

export const delayOf = (rule: Rule) => Math.round(rule.delayMin * MINUTE);

/** A time in which one rule applies, or none. */
export interface RulePeriod extends Period {
  rule?: Rule;
  /** How far inside the limit a reading must come to clear the condition. */
  margin: number;
}

/** One rule followed through every change of settings, so that its timer runs on. It covers all time. */
export type Timeline = RulePeriod[];

/** A difference in limit counts for most, then one in mode, then in delay. */
const difference = (a: Rule, b: Rule) =>
  Math.abs(a.limit - b.limit) * 1e12 +
  (a.mode === b.mode ? 0 : 1e6) +
  Math.abs(a.delayMin - b.delayMin);

/**
 * Takes settings in order of time, each in force until the next. A rule takes
 * over from the most alike rule on its side in the setting before.
 */
export function timelinesOf(
  settings: readonly {
    start: number;
    rules: Rule[];
    marginOf(rule: Rule): number;
  }[],
): Timeline[] {
  const timelines: Timeline[] = [];
  settings.forEach(({start, rules, marginOf}, index) => {
    const end = settings[index + 1]?.start ?? Infinity;
    const periodOf = (rule?: Rule) => ({
      start,
      end,
      rule,
      margin: rule ? marginOf(rule) : 0,
    });
    const pairs = timelines
      .flatMap(timeline => {
        const before = timeline[timeline.length - 1].rule;
        return rules.flatMap((rule, place) =>
          before?.side === rule.side
            ? {timeline, place, cost: difference(before, rule)}
            : [],
        );
      })
      .sort((a, b) => a.cost - b.cost || a.place - b.place);
    const successors = new Map<Timeline, Rule>();
    const placed = new Set<number>();
    for (const {timeline, place} of pairs) {
      if (!successors.has(timeline) && !placed.has(place)) {
        successors.set(timeline, rules[place]);
        placed.add(place);
      }
    }
    timelines.forEach(timeline =>
      timeline.push(periodOf(successors.get(timeline))),
    );
    for (const rule of rules.filter((_, place) => !placed.has(place))) {
      timelines.push([
        {start: -Infinity, end: start, margin: 0},
        periodOf(rule),
      ]);
    }
  });
  return timelines;
}
