import type {StateFromReducersMapObject} from '@reduxjs/toolkit';
import {
  certificateSchema,
  dailyCheckSchema,
  DOUBTS,
  profileSchema,
  reviewSchema,
  VERDICTS,
} from 'analysis/coldChain';
import {ruleSchema, sideSchema} from 'analysis/episodes';
import {mergeSettings, settingSchema, takeSettings} from 'monitors';
import {defineListTable, defineTable, migration} from 'storage/table';
import {z} from 'zod';
import {CHECKS_V1, NOTES_V1, SETUP_V1} from './migrations';

/** A null profile marks a probe as not in use. */
const profileSettingSchema = settingSchema.extend({
  profile: profileSchema.nullable(),
});
export type ProfileSetting = z.infer<typeof profileSettingSchema>;

export const profiles = defineListTable<'profiles', ProfileSetting>({
  name: 'profiles',
  version: 1,
  itemSchema: profileSettingSchema,
  timeOf: ({from}) => from,
  merge: mergeSettings<ProfileSetting>,
  take: takeSettings<ProfileSetting>,
  migrations: [SETUP_V1],
});

const probeReviewSchema = reviewSchema.extend({reading: z.string()});
export type ProbeReview = z.infer<typeof probeReviewSchema>;

export const reviews = defineListTable<'reviews', ProbeReview>({
  name: 'reviews',
  version: 1,
  itemSchema: probeReviewSchema,
  timeOf: ({at}) => at,
  migrations: [NOTES_V1],
});

/** Format 1 judged one probe, and its checks name none. */
const probeCheckSchema = dailyCheckSchema.extend({
  reading: z.string().optional(),
});
export type ProbeCheck = z.infer<typeof probeCheckSchema>;

/** A device's check is one item for each probe in use, all with the same time. */
export const checks = defineListTable<'checks', ProbeCheck>({
  name: 'checks',
  version: 1,
  lazy: true,
  itemSchema: probeCheckSchema,
  timeOf: ({at}) => at,
  migrations: [CHECKS_V1],
});

export const certificates = defineListTable({
  name: 'certificates',
  version: 1,
  itemSchema: certificateSchema,
  timeOf: ({savedAt}) => savedAt,
  attachments: entries => entries.flatMap(({file}) => file ?? []),
});

/** 8.5 is half past eight. */
const hourSchema = z.number().min(0).lt(24);

/** When the daily check is due, on the phone's clock: one round or two, on days counted from 0 for Monday. */
const scheduleSchema = z.object({
  hours: hourSchema.array().min(1).max(2),
  days: z.number().int().min(0).max(6).array().min(1),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** A site's schedule is stored with each of its devices, so that it goes wherever their backup goes. */
export const reminders = defineTable({
  name: 'coldChainReminders',
  version: 2,
  schema: scheduleSchema,
  merge: (mine: Schedule) => mine,
  migrations: [
    migration(
      {table: 'coldChainReminders', version: 1, schema: hourSchema},
      hour => ({
        hours: [hour],
        days: EVERY_DAY,
      }),
    ),
  ],
});

const probeSummarySchema = z.object({
  reading: z.string(),
  /** Since the last check. */
  verdict: z.enum(VERDICTS),
  /** The same up to the last reading, once that is no longer fresh. */
  lastVerdict: z.enum(VERDICTS).optional(),
  doubts: z.enum(DOUBTS).array(),
  reasons: z.string().array(),
  since: z.number(),
  outsideMs: z.number(),
  lastReadingAt: z.number().nullable(),
  /** When the last reading stops speaking for the present. */
  freshUntil: z.number().nullable(),
  /** The episode that the last reading is part of, an alarm first. */
  ongoing: z
    .object({side: sideSchema, start: z.number(), alarm: z.boolean()})
    .nullable(),
  awaitsAdvice: z.boolean().default(false),
  /** How many alarms wait for a review, and the newest of them. */
  unreviewed: z.number(),
  newestUnreviewed: z
    .object({rule: ruleSchema, start: z.number(), durationMs: z.number()})
    .nullable(),
});
export type ProbeSummary = z.infer<typeof probeSummarySchema>;

/** What lists need of each device's evaluation, so that they read no history. */
export const summaries = defineTable({
  name: 'coldChainSummaries',
  version: 1,
  derived: true,
  schema: z.object({
    /** On the device's clock. */
    evaluatedAt: z.number(),
    probes: probeSummarySchema.array(),
    lastCheck: dailyCheckSchema.pick({at: true, initials: true}).nullable(),
  }),
  migrations: [
    migration(
      {table: 'coldChainStandings', version: 1, schema: z.unknown()},
      () => ({evaluatedAt: 0, probes: [], lastCheck: null}),
    ),
  ],
});

export const reducers = {
  profiles: profiles.reducer,
  reviews: reviews.reducer,
  checks: checks.reducer,
  certificates: certificates.reducer,
  coldChainReminders: reminders.reducer,
  coldChainSummaries: summaries.reducer,
};
export const tables = [
  profiles,
  reviews,
  checks,
  certificates,
  reminders,
  summaries,
];

declare module 'runtime/context' {
  interface RootState extends StateFromReducersMapObject<typeof reducers> {}
}
