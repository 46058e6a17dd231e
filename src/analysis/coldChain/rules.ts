import {MINUTE} from 'tools/time';
import {z} from 'zod';

export const MAX_RULES = 12;
const YEAR_MIN = 366 * 24 * 60;

export const celsiusSchema = z.number().min(-200).max(1000);

export const ruleSchema = z.object({
  side: z.enum(['high', 'low']),
  limitC: celsiusSchema,
  limitItselfIsOut: z.boolean(),
  delayMin: z.number().min(0).max(YEAR_MIN),
  /** Whether the delay is of one excursion, or of all of them added up. */
  mode: z.enum(['single', 'cumulative']),
});

/** With no rule at all, every fridge would pass. */
export const rulesSchema = z.array(ruleSchema).min(1).max(MAX_RULES);

export type Rule = z.infer<typeof ruleSchema>;
export type Side = Rule['side'];

/** An alarm for any reading beyond a limit. */
export const anyReadingBeyond = (side: Side, limitC: number): Rule => ({
  side,
  limitC,
  limitItselfIsOut: false,
  delayMin: 0,
  mode: 'single',
});

export const isOut = (
  celsius: number,
  {side, limitC, limitItselfIsOut}: Rule,
) =>
  celsius === limitC
    ? limitItselfIsOut
    : side === 'high'
      ? celsius > limitC
      : celsius < limitC;

export const delayOf = (rule: Rule) => Math.round(rule.delayMin * MINUTE);

export const addsUpExcursions = (rule: Rule) => rule.mode === 'cumulative';

const CLEARING_MARGIN_C = 0.5;

/** A temperature that hovers at the limit is one trouble, and is announced once. */
export const isWellBackInside = (celsius: number, {side, limitC}: Rule) =>
  side === 'high'
    ? celsius <= limitC - CLEARING_MARGIN_C
    : celsius >= limitC + CLEARING_MARGIN_C;

const IMPOSSIBLE_JUMP_C = 40;

/** Such as the 85 °C that a common probe reports as it powers up. It is still judged. */
export const looksLikeProbeFault = (celsius: number, beside: number) =>
  celsius > beside + IMPOSSIBLE_JUMP_C || celsius < beside - IMPOSSIBLE_JUMP_C;
