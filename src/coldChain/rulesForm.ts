/** The form for limits of one's own, as typed, and what it means. */
import {
  celsiusSchema,
  customProfile,
  alarmRuleSchema,
  type Profile,
} from 'analysis/coldChain';
import type {Rule, Side} from 'analysis/episodes';
import type {Display} from 'analysis/display';
import {strings} from 'strings';
import {fail, ok} from 'tools/result';
import {parseTyped, typedText} from 'tools/typed';
import type {Result} from 'types';

const words = strings.coldChain.rules;
export const SIDES = ['low', 'high'] as const;

export type RuleForm = Pick<Rule, 'side' | 'mode' | 'limitItselfIsOut'> & {
  limit: string;
  delay: string;
};

export interface RulesForm {
  range: Record<Side, string>;
  rules: RuleForm[];
}

export type RuleErrors = Partial<Pick<RuleForm, 'limit' | 'delay'>>;

interface RulesErrors {
  range: Partial<Record<Side, string>>;
  rules: RuleErrors[];
}

export function formOf({minC, maxC, rules}: Profile, display: Display) {
  const text = (celsius: number | null) =>
    celsius === null ? '' : typedText(display.toShown(celsius));
  return {
    range: {low: text(minC), high: text(maxC)},
    rules: rules.map(({limit, delayMin, ...rest}) => ({
      ...rest,
      limit: text(limit),
      delay: typedText(delayMin),
    })),
  } satisfies RulesForm;
}

/** A rule that sits on an end of the range moves with it. */
export const withRange = (form: RulesForm, side: Side, text: string) => ({
  range: {...form.range, [side]: text},
  rules: form.rules.map(rule =>
    rule.side === side && rule.limit === form.range[side]
      ? {...rule, limit: text}
      : rule,
  ),
});

/** A new rule watches a side that has none yet, if there is one. */
export function withNewRule({range, rules}: RulesForm): RulesForm {
  const side = rules.some(rule => rule.side === 'high') ? 'low' : 'high';
  const rule: RuleForm = {
    side,
    limit: range[side],
    delay: '0',
    mode: 'single',
    limitItselfIsOut: false,
  };
  return {range, rules: [...rules, rule]};
}

/** In °C, or else what is wrong with it. */
function readTemperature(text: string, display: Display): number | string {
  const typed = parseTyped(text);
  if (typed === undefined) {
    return strings.common.notANumber;
  }
  const celsius = celsiusSchema.safeParse(display.fromShown(typed));
  return celsius.success ? celsius.data : words.implausible;
}

export function readRule(
  {limit: typed, delay, ...rest}: RuleForm,
  display: Display,
): Result<Rule, RuleErrors> {
  const limit = readTemperature(typed, display);
  const {data: delayMin} = alarmRuleSchema.shape.delayMin.safeParse(
    parseTyped(delay.trim() || '0'),
  );
  if (typeof limit === 'string' || delayMin === undefined) {
    return fail({
      limit: typeof limit === 'string' ? limit : undefined,
      delay: delayMin === undefined ? words.badDelay : undefined,
    });
  }
  // With no delay there is nothing to add up.
  return ok({...rest, limit, delayMin, mode: delayMin ? rest.mode : 'single'});
}

export function readForm(
  form: RulesForm,
  display: Display,
): Result<Profile, RulesErrors> {
  const range: RulesErrors['range'] = {};
  const [minC, maxC] = SIDES.map(side => {
    const text = form.range[side].trim();
    const celsius = text ? readTemperature(text, display) : null;
    if (typeof celsius === 'string') {
      range[side] = celsius;
      return null;
    }
    if (text && !form.rules.some(rule => rule.side === side)) {
      range[side] = words.unwatched[side];
    }
    return celsius;
  });
  if (!form.range.low.trim() && !form.range.high.trim()) {
    range.high = words.noRange;
  } else if ((minC ?? -Infinity) >= (maxC ?? Infinity)) {
    range.low = words.order;
  }

  const read = form.rules.map(rule => readRule(rule, display));
  const errors = read.map((rule): RuleErrors => {
    if (!rule.ok) {
      return rule.failure;
    }
    const {side, limit} = rule.value;
    const takesInRange =
      side === 'high'
        ? limit <= (minC ?? -Infinity)
        : limit >= (maxC ?? Infinity);
    return takesInRange ? {limit: words.wrongSide} : {};
  });
  const rules = read.flatMap(rule => (rule.ok ? [rule.value] : []));
  return [range, ...errors].some(one => Object.keys(one).length > 0)
    ? fail({range, rules: errors})
    : ok(customProfile(rules, {minC, maxC}));
}
