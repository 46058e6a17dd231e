import {defineListTable, migration} from 'storage/table';
import {z} from 'zod';
import {mergeSettings, settingSchema, takeSettings} from '../settings';

export const MAX_DELAY_MIN = 1440;

const rangeSchema = z.object({
  /** The series' unit when it was saved, which `low` and `high` are in. */
  unit: z.string(),
  low: z.number().nullable(),
  high: z.number().nullable(),
  delayMin: z.number().min(0).max(MAX_DELAY_MIN),
});

const limitSchema = settingSchema.extend(rangeSchema.shape);

/** A reading's alert limits from a time on. With neither side, it has none from then. */
export type Limit = z.infer<typeof limitSchema>;

export const limits = defineListTable<'alertLimits', Limit>({
  name: 'alertLimits',
  version: 1,
  itemSchema: limitSchema,
  timeOf: ({from}) => from,
  merge: mergeSettings<Limit>,
  take: takeSettings<Limit>,
  migrations: [
    migration(
      {
        table: 'limits',
        version: 1,
        schema: rangeSchema
          .extend({seriesKey: z.string(), setAt: z.number()})
          .array(),
      },
      list =>
        list.map(({seriesKey, setAt, ...range}) => ({
          ...range,
          reading: seriesKey,
          from: setAt,
        })),
    ),
  ],
});
