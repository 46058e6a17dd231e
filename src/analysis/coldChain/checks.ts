import type {Steps} from 'tools/steps';
import {z} from 'zod';
import {judge, type ProbeRecord} from './judge';
import {initialsSchema} from './reviews';
import {type Circumstances, DOUBTS, VERDICTS} from './verdict';

/** One probe's line of a daily check. */
export const dailyCheckSchema = z.object({
  at: z.number(),
  since: z.number(),
  /** The last reading that the signer saw. The next check starts there. */
  upTo: z.number(),
  initials: initialsSchema,
  /** False if any of the device's logs could not be read first: the check is incomplete. */
  synced: z.boolean(),
  verdict: z.enum(VERDICTS),
  /** Format 1 kept none. */
  doubts: z.enum(DOUBTS).array().optional(),
  currentC: z.number().nullable(),
  minC: z.number().nullable(),
  maxC: z.number().nullable(),
});

export type DailyCheck = z.infer<typeof dailyCheckSchema>;

/** The figures of a check made now. A stale reading, or an offline device's, is not passed off as current. */
export function* checkFigures(
  probe: ProbeRecord,
  since: number,
  {
    synced,
    online,
    ...circumstances
  }: Circumstances & {now: number; synced: boolean; online: boolean},
): Steps<Omit<DailyCheck, 'at' | 'initials'>> {
  const {now} = circumstances;
  const {period, verdict, doubts, asOf, min, max} = yield* judge(
    probe,
    {start: since, end: now},
    circumstances,
  );
  return {
    since: period.start,
    upTo: Math.min(
      now,
      Math.max(period.start, probe.latest?.time ?? period.start),
    ),
    synced,
    verdict:
      verdict === 'noAlarm' && !(synced && online) ? 'incomplete' : verdict,
    doubts,
    currentC: asOf !== null && online ? (probe.latest?.value ?? null) : null,
    minC: min?.value ?? null,
    maxC: max?.value ?? null,
  };
}
