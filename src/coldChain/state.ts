import type {StateFromReducersMapObject} from '@reduxjs/toolkit';
import type {Excursion} from 'analysis/coldChain/excursions';
import {VERDICTS} from 'analysis/coldChain/judge';
import {profileChangeSchema, sameProfile} from 'analysis/coldChain/profiles';
import {dailyCheckSchema, reviewSchema} from 'analysis/coldChain/records';
import {ruleSchema} from 'analysis/coldChain/rules';
import {defineTable} from 'storage/table';
import {z} from 'zod';

/** Every different item of both lists, in order of time. */
const union =
  <Item>(timeOf: (item: Item) => number) =>
  (mine: Item[], theirs: Item[]) => {
    const textOf = (item: unknown): string =>
      item && typeof item === 'object'
        ? Object.entries(item)
            .map(([key, value]) => key + textOf(value))
            .sort()
            .join()
        : JSON.stringify(item);
    const all = new Map([...theirs, ...mine].map(one => [textOf(one), one]));
    return [...all.values()].sort((a, b) => timeOf(a) - timeOf(b));
  };

const setupSchema = z.object({
  /** The key that the judged series had when it was chosen. */
  probe: z.string(),
  changes: z.array(profileChangeSchema).min(1),
  /** Nothing is judged for now, and the records stay. */
  stopped: z.boolean(),
});
export type Setup = z.infer<typeof setupSchema>;

export const setups = defineTable({
  name: 'coldChainSetups',
  version: 1,
  schema: setupSchema,
  merge: (mine: Setup, theirs: Setup) => ({
    probe: mine.probe,
    stopped: mine.stopped && theirs.stopped,
    changes: union<Setup['changes'][number]>(({from}) => from)(
      mine.changes,
      theirs.changes,
    ).filter(
      ({profile}, index, all) =>
        index === 0 || !sameProfile(profile, all[index - 1].profile),
    ),
  }),
});

const noteSchema = reviewSchema.extend({probe: z.string()});
export type Note = z.infer<typeof noteSchema>;

export const notes = defineTable({
  name: 'coldChainNotes',
  version: 1,
  schema: z.array(noteSchema),
  merge: union<Note>(({at}) => at),
});

export const checks = defineTable({
  name: 'coldChainChecks',
  version: 1,
  schema: z.array(dailyCheckSchema),
  merge: union<z.infer<typeof dailyCheckSchema>>(({at}) => at),
});

/** An excursion and the probe that showed it. */
export type Finding = Excursion & {probe: string};

const findingSchema: z.ZodType<Finding> = z.object({
  probe: z.string(),
  start: z.number(),
  end: z.number(),
  lane: z.number(),
  rule: ruleSchema,
  durationMs: z.number(),
  unknownMs: z.number(),
  peak: z.object({time: z.number(), value: z.number()}),
  lastAt: z.number(),
  endedBy: z.enum(['inRange', 'gap', 'limitsChanged', 'endOfData']),
  alarm: z.boolean(),
  alarmAt: z.number().nullable(),
  possibleAlarm: z.boolean(),
  suspect: z.boolean(),
});

/** Alarms with no review yet. Only a review takes one off, whatever becomes of the readings. */
export const heldAlarms = defineTable({
  name: 'coldChainAlarms',
  version: 1,
  schema: z.array(findingSchema),
  merge: union<Finding>(({start}) => start),
});

/** The hour of the daily check's reminder, on the phone's clock. */
export const reminders = defineTable({
  name: 'coldChainReminders',
  version: 1,
  schema: z.number().int().min(0).max(23),
  merge: (mine: number) => mine,
});

const standingSchema = z.object({
  judgedAt: z.number(),
  verdict: z.enum(VERDICTS),
  reasons: z.array(z.string()),
  since: z.number(),
  outsideMs: z.number(),
  lastReadingAt: z.number().nullable(),
  /** When the last reading stops speaking for the present. Null once it has. */
  freshUntil: z.number().nullable(),
  /** What the last reading was in the middle of. */
  ongoing: z.enum(['alarm', 'excursion']).nullable(),
  unreviewed: z.number(),
  /** `due`: the history has changed since. `failed`: it could not be read. */
  work: z.enum(['done', 'due', 'failed']),
});
export type Standing = z.infer<typeof standingSchema>;

/** The verdict since each device's last check, so that lists read no history. */
export const standings = defineTable({
  name: 'coldChainStandings',
  version: 1,
  schema: standingSchema,
});

export const reducers = {
  coldChainSetups: setups.reducer,
  coldChainNotes: notes.reducer,
  coldChainChecks: checks.reducer,
  coldChainAlarms: heldAlarms.reducer,
  coldChainReminders: reminders.reducer,
  coldChainStandings: standings.reducer,
};
export const tables = [setups, notes, checks, heldAlarms, reminders, standings];

declare module 'runtime/context' {
  interface RootState extends StateFromReducersMapObject<typeof reducers> {}
}
