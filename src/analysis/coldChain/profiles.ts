import {HOUR} from 'tools/time';
import type {Period, TemperatureUnit} from 'types';
import {z} from 'zod';
import {displayOf} from '../display';
import {
  beyond,
  CLOSEST_SPACING,
  excessOver,
  isOut,
  type Rule,
  ruleSchema,
  type Side,
  timelinesOf,
} from '../episodes';

export const MAX_RULES = 12;
const YEAR_MIN = 366 * 24 * 60;
/** A temperature that hovers at a limit is one alert. */
export const MARGIN_C = 0.5;

export const celsiusSchema = z.number().min(-200).max(1000);

export const alarmRuleSchema = ruleSchema.extend({
  limit: celsiusSchema,
  delayMin: z.number().min(0).max(YEAR_MIN),
});

/** With no rule at all, every fridge would pass. */
const listOfRules = <Given>(rule: z.ZodType<Rule, Given>) =>
  z.array(rule).min(1).max(MAX_RULES);

/** Rules as the command's RULES.json writes them, and as format 1 stored them. */
export const rulesFileSchema = listOfRules(
  alarmRuleSchema
    .omit({limit: true})
    .extend({limitC: celsiusSchema})
    .transform(({limitC, ...rule}) => ({...rule, limit: limitC})),
);

export const PRESET_IDS = [
  'vaccine-fridge',
  'vaccine-fridge-f',
  'who-fridge',
  'vaccine-freezer',
  'ultra-cold',
  'food-chilled',
  'food-frozen',
  'food-frozen-transport',
  'room',
] as const;

/** Stored whole, so that a later edit of a preset does not rewrite the past. */
export const profileSchema = z
  .object({
    id: z.enum([...PRESET_IDS, 'custom']),
    /** The storage range; null where it is open. */
    minC: celsiusSchema.nullable(),
    maxC: celsiusSchema.nullable(),
    rules: listOfRules(alarmRuleSchema),
  })
  .refine(({minC, maxC}) => (minC ?? -Infinity) < (maxC ?? Infinity), {
    path: ['maxC'],
  });

type PresetId = (typeof PRESET_IDS)[number];
export type Profile = z.infer<typeof profileSchema>;
/** The first of a list covers the past too; each later one counts from its time. */
export interface ProfileChange {
  from: number;
  profile: Profile;
  initials?: string;
}

type Range = Pick<Profile, 'minC' | 'maxC'>;

export const rangeRules = ({minC, maxC}: Range): Rule[] => [
  ...(minC === null ? [] : [beyond('low', minC)]),
  ...(maxC === null ? [] : [beyond('high', maxC)]),
];

const preset = (
  id: PresetId,
  minC: number | null,
  maxC: number,
  rules = rangeRules({minC, maxC}),
): Profile => ({id, minC, maxC, rules});

const atOrBeyond = (side: Side, limit: number, delayMin: number): Rule => ({
  ...beyond(side, limit, delayMin),
  limitItselfIsOut: true,
});

/** As readings are converted, so that one of exactly 46 °F is on the limit. */
const {fromShown: fromF} = displayOf('°C', '°F');

export const PRESETS: Record<PresetId, Profile> = {
  'vaccine-fridge': preset('vaccine-fridge', 2, 8),
  'vaccine-fridge-f': preset('vaccine-fridge-f', fromF(36), fromF(46)),
  'who-fridge': preset('who-fridge', 2, 8, [
    atOrBeyond('low', -0.5, 60),
    atOrBeyond('high', 8, 600),
  ]),
  'vaccine-freezer': preset('vaccine-freezer', -50, -15),
  'ultra-cold': preset('ultra-cold', -90, -60),
  'food-chilled': preset('food-chilled', null, 5),
  'food-frozen': preset('food-frozen', null, -18),
  'food-frozen-transport': preset('food-frozen-transport', null, -18, [
    beyond('high', -15),
  ]),
  room: preset('room', 20, 25, rangeRules({minC: 15, maxC: 30})),
};

/** A profile of one's own. With no range given, it lies between the tightest limits. */
export function customProfile(rules: Rule[], range?: Range): Profile {
  const tightest = (side: Side, pick: typeof Math.min) => {
    const own = rules.filter(rule => rule.side === side);
    return own.length ? pick(...own.map(rule => rule.limit)) : null;
  };
  const {minC, maxC} = range ?? {
    minC: tightest('low', Math.max),
    maxC: tightest('high', Math.min),
  };
  return {id: 'custom', minC, maxC, rules};
}

/** Those that a probe's readings alone can point to. Food is not among them: a vaccine fridge at 1 °C would pass for it. */
const LIKELY: PresetId[] = [
  'vaccine-fridge',
  'vaccine-freezer',
  'ultra-cold',
  'room',
];

/** The profile whose alarm limits hold a probe's usual temperature, if any. */
export const suggestProfile = (usualC: number, unit: TemperatureUnit) =>
  [...(unit === '°F' ? (['vaccine-fridge-f'] as const) : []), ...LIKELY]
    .map(id => PRESETS[id])
    .find(({rules}) => !rules.some(rule => isOut(usualC, rule)));

/** A vaccine freezer at -15 °C is 35 °C above its low limit. */
const FAR_C = {low: 40, high: 20};

export const isNowhereNear = (usualC: number, {side, limit}: Rule) =>
  excessOver(limit, usualC, side) > FAR_C[side];

/** Whether limits look like a slip: the probe's usual temperature breaks them, or is nowhere near them. */
export function isFarFrom(profile: Profile, usualC: number) {
  const {rules} = profile;
  return (
    [...rules, ...rangeRules(profile)].some(rule => isOut(usualC, rule)) ||
    rules.some(rule => isNowhereNear(usualC, rule))
  );
}

export const isForVaccines = ({id}: Profile) =>
  /^(vaccine|who|ultra)-/.test(id);

/** MKT models the slow decay of medicines. It says nothing of food or frozen goods. */
export const mktApplies = ({id, maxC}: Profile) =>
  !id.startsWith('food') && (maxC === null || maxC > 0);

/** Readings further apart than this are no evidence. For vaccines it is CDC's limit. */
export const longestSpacing = (profile: Profile) =>
  isForVaccines(profile) && profile.id !== 'ultra-cold'
    ? CLOSEST_SPACING
    : 2 * HOUR;

/** A profile and the time for which it is in force. */
export interface ProfilePeriod extends Period {
  profile: Profile;
  initials?: string;
}

/** What one probe is judged by. */
export interface Criteria {
  /** They follow each other and cover all time. */
  profiles: ProfilePeriod[];
  /** The alarm rules, then the ends of the storage range. */
  timelines: ReturnType<typeof timelinesOf>;
  alarmRules: number;
}

/** Takes one change or more, in order of time. */
export function criteriaOf(changes: readonly ProfileChange[]): Criteria {
  if (changes.length === 0) {
    throw new RangeError('Nothing can be judged without a profile.');
  }
  const profiles = changes
    .map(({from, ...setting}, index) => ({
      start: index === 0 ? -Infinity : from,
      end: changes[index + 1]?.from ?? Infinity,
      ...setting,
    }))
    .filter(({start, end}) => start < end);
  const follow = (rulesOf: (profile: Profile) => Rule[]) =>
    timelinesOf(
      profiles.map(({start, profile}) => ({
        start,
        rules: rulesOf(profile),
        marginOf: () => MARGIN_C,
      })),
    );
  const alarms = follow(({rules}) => rules);
  return {
    profiles,
    timelines: [...alarms, ...follow(rangeRules)],
    alarmRules: alarms.length,
  };
}
