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

/** Where two phones recorded the same change, one logger follows itself, and this phone's entry stays. */
function merge(mine: Replacement[], theirs: Replacement[]) {
  const all = [...mine, ...theirs].sort((a, b) => a.from - b.from);
  return all.filter(
    (entry, index) =>
      mine.includes(entry) ||
      ![all[index - 1], all[index + 1]].some(
        other => other?.serial === entry.serial && mine.includes(other),
      ),
  );
}

/** By the serial of the present logger: those before it, oldest first. */
export const replacements = defineListTable({
  name: 'replacements',
  version: 1,
  itemSchema: replacementSchema,
  timeOf: ({from}) => from,
  merge,
  take: mine => mine,
});
