/** The form for limits of one's own, as typed, and what it means. */
import {
  alarmRuleSchema,
  celsiusSchema,
  customProfile,
  type Profile,
} from 'analysis/coldChain';
import type {Display} from 'analysis/display';
import {SIDES} from 'analysis/episodes';
import {optionalShownInput} from 'components/inputRules';
import {strings} from 'strings';
import {parseTyped, typedText} from 'tools/typed';
import {z} from 'zod';

const words = strings.coldChain.rules;

/** In °C, or null from an empty field. */
const temperatureInput = (display: Display) =>
  optionalShownInput(display).refine(
    celsius => celsiusSchema.nullable().safeParse(celsius).success,
    words.implausible,
  );

/** One rule. It gives null while it follows an end of the range that is empty. */
export const ruleInput = (display: Display) =>
  alarmRuleSchema
    .pick({side: true, mode: true, limitItselfIsOut: true})
    .extend({
      limit: temperatureInput(display),
      delay: z
        .string()
        .transform(text => parseTyped(text.trim() || '0') ?? -1)
        .refine(
          minutes => alarmRuleSchema.shape.delayMin.safeParse(minutes).success,
          words.badDelay,
        ),
      /** It moves with its end of the range, until its own limit or side is changed. */
      followsRange: z.boolean(),
    })
    .refine(({limit, followsRange}) => limit !== null || followsRange, {
      path: ['limit'],
      error: strings.common.notANumber,
    })
    .transform(({side, limit, limitItselfIsOut, delay, mode}) =>
      limit === null
        ? null
        : // With no delay there is nothing to add up.
          {
            side,
            limit,
            limitItselfIsOut,
            delayMin: delay,
            mode: delay ? mode : 'single',
          },
    );

export const rulesInput = (display: Display) =>
  z
    .object({
      range: z.object({
        low: temperatureInput(display),
        high: temperatureInput(display),
      }),
      rules: ruleInput(display).array(),
    })
    .transform(({range, rules}, context) => {
      const refuse = (message: string, ...path: (string | number)[]) =>
        context.addIssue({code: 'custom', message, path});
      const [low, high] = [range.low ?? -Infinity, range.high ?? Infinity];
      if (range.low === null && range.high === null) {
        refuse(words.noRange, 'range', 'high');
      } else if (low >= high) {
        refuse(words.order, 'range', 'low');
      }
      for (const side of SIDES) {
        if (range[side] !== null && !rules.some(rule => rule?.side === side)) {
          refuse(words.unwatched[side], 'range', side);
        }
      }
      rules.forEach((rule, index) => {
        if (
          rule &&
          (rule.side === 'high' ? rule.limit <= low : rule.limit >= high)
        ) {
          refuse(words.wrongSide, 'rules', index, 'limit');
        }
      });
      return customProfile(
        rules.filter(rule => rule !== null),
        {minC: range.low, maxC: range.high},
      );
    });

export type RulesForm = z.input<ReturnType<typeof rulesInput>>;
export type RuleForm = RulesForm['rules'][number];

export function formOf(
  {minC, maxC, rules}: Profile,
  display: Display,
): RulesForm {
  const text = (celsius: number | null) =>
    celsius === null ? '' : typedText(display.toShown(celsius));
  return {
    range: {low: text(minC), high: text(maxC)},
    rules: rules.map(({limit, delayMin, ...rest}) => ({
      ...rest,
      limit: text(limit),
      delay: typedText(delayMin),
      followsRange: limit === (rest.side === 'low' ? minC : maxC),
    })),
  };
}

export const isUnused = ({followsRange, limit}: RuleForm) =>
  followsRange && !limit.trim();

/** A new rule watches a side that has none yet, if there is one. */
export function newRule({range, rules}: RulesForm): RuleForm {
  const side = rules.some(rule => rule.side === 'high') ? 'low' : 'high';
  return {
    side,
    limit: range[side],
    delay: '0',
    mode: 'single',
    limitItselfIsOut: false,
    followsRange: !!range[side].trim(),
  };
}
