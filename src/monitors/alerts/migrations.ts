import {displayOf} from 'analysis/display';
import {sideSchema} from 'analysis/episodes';
import {migration} from 'storage/table';
import {DAY, HOUR, MINUTE} from 'tools/time';
import {z} from 'zod';
import type {Alert} from './alert';
import type {AlertFacts} from './kinds';

const alertV1 = z.object({
  condition: z.string(),
  tone: z.enum(['warning', 'alarm']),
  title: z.string(),
  /** `{0}` stands for the first figure. */
  body: z.string(),
  figures: z.array(z.object({value: z.number(), unit: z.string()})),
  at: z.number(),
  endedAt: z.number().nullable(),
  seen: z.boolean(),
});

/** Each number in a sentence, with the unit that follows it. */
const numbersIn = (text: string) =>
  [...text.matchAll(/(\d[\d,]*(?:\.\d+)?) ?(L|%|min|h|d)/g)].map(
    ([, digits, unit]) => ({
      value: Number(digits.replaceAll(',', '')),
      unit,
    }),
  );

const TIME_UNITS: Record<string, number> = {min: MINUTE, h: HOUR, d: DAY};

function factsOf({
  condition,
  tone,
  title,
  body,
  figures,
}: z.infer<typeof alertV1>): AlertFacts & {reading?: string} {
  const [area, part, ...rest] = condition.split('/');
  const [first, ...others] = figures.length > 0 ? figures : numbersIn(body);
  const side = sideSchema.safeParse(part).data;
  const beyond = first &&
    others.length > 0 && {peak: first.value, limit: others[0].value};

  if (area === 'limit' && side && beyond) {
    const label = title.replace(/ (high|low)$/, '');
    return {
      kind: 'limit',
      reading: rest.join('/'),
      figures: {...beyond, side, label, unit: first.unit},
    };
  }
  if (area === 'coldChain' && part !== 'past' && beyond) {
    return {
      kind: 'excursion',
      figures: {...beyond, side: title.endsWith('warm') ? 'high' : 'low'},
    };
  }
  if (area === 'tank' && side && beyond) {
    return {
      kind: 'tankLevel',
      figures: {...beyond, side, unit: first.unit, limitUnit: others[0].unit},
    };
  }
  if (area === 'tank' && first) {
    const flow = {amount: first.value, unit: first.unit};
    const durationMs = others.reduce(
      (sum, {value, unit}) => sum + value * (TIME_UNITS[unit] ?? 0),
      0,
    );
    return part === 'leak'
      ? {kind: 'leak', figures: flow}
      : {kind: 'fastFall', figures: {...flow, durationMs}};
  }
  if (area === 'battery' && first) {
    return {kind: 'battery', figures: {percent: first.value}};
  }
  const worded = figures.reduce(
    (text, {value, unit}, index) =>
      text.replace(`{${index}}`, displayOf(unit, '°C').text(value)),
    body,
  );
  return area === 'silent'
    ? {kind: 'silent', figures: {}}
    : {kind: 'message', figures: {tone, title, body: worded}};
}

/** Format 1 held the alarms that waited for a review, all of which had been told of. */
const heldAlarmV1 = z.object({
  probe: z.string(),
  start: z.number(),
  end: z.number(),
  rule: z.object({side: sideSchema, limitC: z.number()}),
  peak: z.object({value: z.number()}),
});

export const ALERT_MIGRATIONS = [
  migration(
    {table: 'alerts', version: 1, schema: alertV1.array()},
    (list): Alert[] =>
      list.map(old => ({
        ...factsOf(old),
        start: old.at,
        end: old.endedAt,
        seen: old.seen,
      })),
  ),
  migration(
    {table: 'coldChainAlarms', version: 1, schema: heldAlarmV1.array()},
    (list): Alert[] =>
      list.map(({probe, start, end, rule, peak}) => ({
        kind: 'excursion',
        figures: {side: rule.side, limit: rule.limitC, peak: peak.value},
        reading: probe,
        start,
        end,
        seen: true,
      })),
  ),
];
