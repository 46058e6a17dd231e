/** Format 1 kept one probe for a device, and one row for all its notes or checks. */
import {
  dailyCheckSchema,
  profileSchema,
  reviewSchema,
  rulesFileSchema,
} from 'analysis/coldChain';
import {sideSchema} from 'analysis/episodes';
import {migration} from 'storage/table';
import {z} from 'zod';

const setupV1 = z.object({
  probe: z.string(),
  stopped: z.boolean(),
  changes: z
    .object({
      from: z.number(),
      profile: z.object({...profileSchema.shape, rules: rulesFileSchema}),
    })
    .array()
    .min(1),
});

export const SETUP_V1 = migration(
  {table: 'coldChainSetups', version: 1, schema: setupV1},
  ({probe, changes, stopped}) => {
    // The order of saving decided, whatever the clock said.
    let last = -Infinity;
    return [...changes, ...(stopped ? [{from: last, profile: null}] : [])].map(
      ({from, profile}) => ({
        reading: probe,
        from: (last = Math.max(from, last + 1)),
        profile,
      }),
    );
  },
);

const noteV1 = reviewSchema
  .pick({at: true, note: true, initials: true})
  .extend({
    probe: z.string(),
    mark: z.object({
      lane: z.number(),
      side: sideSchema,
      moments: z.number().array(),
      alarm: z.boolean(),
    }),
  });

export const NOTES_V1 = migration(
  {table: 'coldChainNotes', version: 1, schema: noteV1.array()},
  notes =>
    notes.map(({probe, mark: {lane, side, alarm, moments}, ...signed}) => ({
      ...signed,
      reading: probe,
      about: {ruleIndex: lane, side, alarm},
      seen: [...new Set(moments)].map(at => ({at})),
    })),
);

export const CHECKS_V1 = migration(
  {
    table: 'coldChainChecks',
    version: 1,
    schema: dailyCheckSchema.omit({upTo: true}).array(),
  },
  checks => checks.map(check => ({...check, upTo: check.at})),
);
