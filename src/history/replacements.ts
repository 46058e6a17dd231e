import {defineListTable} from 'storage/table';
import {z} from 'zod';

const replacementSchema = z.object({
  /** The logger that was taken out. */
  serial: z.string(),
  model: z.string(),
  /** The moment of the change, on that logger's clock and on the next one's. */
  until: z.number(),
  from: z.number(),
  /** Pairs of its series' keys and the next logger's, where they differ. */
  keys: z.tuple([z.string(), z.string()]).array(),
  madeAt: z.number(),
  initials: z.string(),
});
export type Replacement = z.infer<typeof replacementSchema>;

/** By the serial of the present logger: those before it, oldest first. */
export const replacements = defineListTable({
  name: 'replacements',
  version: 1,
  itemSchema: replacementSchema,
  timeOf: ({from}) => from,
});
