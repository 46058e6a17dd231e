import {z} from 'zod';
import {
  anyReadingBeyond,
  celsiusSchema,
  rulesSchema,
  type Rule,
  type Side,
} from './rules';

export const PRESET_IDS = [
  'vaccine-fridge',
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
    rules: rulesSchema,
  })
  .refine(({minC, maxC}) => (minC ?? -Infinity) < (maxC ?? Infinity), {
    path: ['maxC'],
  });

export const profileChangeSchema = z.object({
  from: z.number(),
  profile: profileSchema,
});

type PresetId = (typeof PRESET_IDS)[number];
export type Profile = z.infer<typeof profileSchema>;
/** The first of a list covers the past too; each later one counts from its time. */
export type ProfileChange = z.infer<typeof profileChangeSchema>;

type Range = Pick<Profile, 'minC' | 'maxC'>;

export const rangeRules = ({minC, maxC}: Range): Rule[] => [
  ...(minC === null ? [] : [anyReadingBeyond('low', minC)]),
  ...(maxC === null ? [] : [anyReadingBeyond('high', maxC)]),
];

const preset = (
  id: PresetId,
  minC: number | null,
  maxC: number,
  rules = rangeRules({minC, maxC}),
): Profile => ({id, minC, maxC, rules});

const atOrBeyond = (side: Side, limitC: number, delayMin: number): Rule => ({
  ...anyReadingBeyond(side, limitC),
  limitItselfIsOut: true,
  delayMin,
});

export const PRESETS: Record<PresetId, Profile> = {
  'vaccine-fridge': preset('vaccine-fridge', 2, 8),
  'who-fridge': preset('who-fridge', 2, 8, [
    atOrBeyond('low', -0.5, 60),
    atOrBeyond('high', 8, 600),
  ]),
  'vaccine-freezer': preset('vaccine-freezer', -50, -15),
  'ultra-cold': preset('ultra-cold', -90, -60),
  'food-chilled': preset('food-chilled', null, 5),
  'food-frozen': preset('food-frozen', null, -18),
  'food-frozen-transport': preset('food-frozen-transport', null, -18, [
    anyReadingBeyond('high', -15),
  ]),
  room: preset('room', 20, 25, rangeRules({minC: 15, maxC: 30})),
};

/** A profile of one's own. With no range given, it lies between the tightest limits. */
export function customProfile(rules: Rule[], range?: Range): Profile {
  const tightest = (side: Side, pick: typeof Math.min) => {
    const own = rules.filter(rule => rule.side === side);
    return own.length ? pick(...own.map(rule => rule.limitC)) : null;
  };
  const {minC, maxC} = range ?? {
    minC: tightest('low', Math.max),
    maxC: tightest('high', Math.min),
  };
  return {id: 'custom', minC, maxC, rules};
}

const termsText = ({id, minC, maxC, rules}: Profile) =>
  JSON.stringify([
    id,
    minC,
    maxC,
    rules.map(one => Object.entries(one).sort()),
  ]);

export const sameProfile = (a: Profile, b: Profile) =>
  termsText(a) === termsText(b);

/** MKT models the slow decay of medicines. It says nothing of food or frozen goods. */
export const mktApplies = ({id, maxC}: Profile) =>
  !id.startsWith('food') && (maxC === null || maxC > 0);

/** A profile and the time for which it is in force. */
export interface Term {
  start: number;
  end: number;
  profile: Profile;
}

/** Terms that follow each other and cover all time. */
export function termsOf(changes: readonly ProfileChange[]): Term[] {
  // The order of saving decides, so a clock set back cannot backdate a change.
  let latest = -Infinity;
  const starts = changes.map(({from}, index) => {
    latest = Math.max(latest, from);
    return index === 0 ? -Infinity : latest;
  });
  return changes
    .map(({profile}, index) => ({
      start: starts[index],
      end: starts[index + 1] ?? Infinity,
      profile,
    }))
    .filter(({start, end}) => start < end);
}
