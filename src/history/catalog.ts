/** The list of a device's source files and what was derived from them. */
import {encodeLines} from 'analysis/history/journal';
import type {AppContext} from 'runtime/context';
import {z} from 'zod';
import {folderOf, readLines, setAside} from './folders';
import {columnSchema, problemSchema} from './state';

const hash = z.string().regex(/^[0-9a-f]{64}$/);

export const originSchema = z.object({
  name: z.string(),
  modifiedAt: z.number().nullable(),
  /** Pieced together from versions of a file that drops its oldest rows. */
  joined: z.boolean(),
});
export type Origin = z.infer<typeof originSchema>;

const sourceSchema = originSchema.extend({
  sha256: hash,
  length: z.number(),
  /** The zone and date order that it was read with. */
  readWith: z.string(),
  problem: problemSchema.nullable(),
  skipped: z.number(),
  /** Rows with a time but no reading, for each column that has any, by its id. */
  noReading: z.array(z.tuple([z.string(), z.number()])),
  /** The SHA-256 of its series file. */
  series: hash.nullable(),
  columns: z.array(
    columnSchema.extend({
      blocks: z.array(
        z.tuple([z.number(), z.number(), z.number(), z.number()]),
      ),
    }),
  ),
  /** Its bytes were damaged. Its series stand until the file is fetched again. */
  lost: z.boolean(),
});
export type Source = z.infer<typeof sourceSchema>;

/** A file as the device listed it when it was last fetched. */
const fetchedSchema = z.object({
  name: z.string(),
  sizeBytes: z.number(),
  modifiedAt: z.number().nullable(),
  at: z.number(),
  /** How many fetches in a row found no log in it. */
  misses: z.number(),
});
export type Fetched = z.infer<typeof fetchedSchema>;

const changeSchema = z.object({
  source: sourceSchema.optional(),
  drops: z.array(hash).optional(),
  fetched: fetchedSchema.optional(),
  fetchAgain: z.literal(true).optional(),
});
type Change = z.infer<typeof changeSchema>;

export interface Catalog {
  app: AppContext;
  serial: string;
  folder: string;
  sources: Map<string, Source>;
  fetched: Map<string, Fetched>;
  lines: number;
}

export const bytesPath = ({folder}: Catalog, sha256: string) =>
  `${folder}/sources/${sha256}`;

export const originPath = (catalog: Catalog, sha256: string) =>
  `${bytesPath(catalog, sha256)}.origin`;

export const seriesPath = (
  {folder}: Catalog,
  {sha256, series}: Pick<Source, 'sha256' | 'series'>,
) => `${folder}/series/${sha256.slice(0, 16)}-${series?.slice(0, 16)}`;

/** The times of a source's first and last reading; a span of nothing if it has none. */
export const spanOf = ({columns}: Pick<Source, 'columns'>) => ({
  first: Math.min(...columns.map(({first}) => first)),
  last: Math.max(...columns.map(({last}) => last)),
});

const dateOf = (source: Source) =>
  source.modifiedAt ?? Math.max(0, spanOf(source).last);

/** Earlier first, and the same on every phone. Where files disagree, the later wins. */
export const byPrecedence = (a: Source, b: Source) =>
  dateOf(a) - dateOf(b) ||
  Math.max(0, spanOf(a).last) - Math.max(0, spanOf(b).last) ||
  (a.sha256 < b.sha256 ? -1 : 1);

function apply(catalog: Catalog, {source, drops, fetched, fetchAgain}: Change) {
  drops?.forEach(sha256 => catalog.sources.delete(sha256));
  if (source) {
    catalog.sources.set(source.sha256, source);
  }
  if (fetched) {
    catalog.fetched.set(fetched.name, fetched);
  }
  if (fetchAgain) {
    catalog.fetched.clear();
  }
  catalog.lines++;
}

/** Writes the catalog afresh, without the lines that later ones undid. */
async function shorten(catalog: Catalog) {
  const {disk} = catalog.app.platform;
  const path = `${catalog.folder}/catalog`;
  const changes: Change[] = [
    ...[...catalog.sources.values()].map(source => ({source})),
    ...[...catalog.fetched.values()].map(fetched => ({fetched})),
  ];
  await disk.write(`${path}.new`, new Uint8Array());
  for (let from = 0; from < changes.length; from += 50) {
    await disk.append(
      `${path}.new`,
      encodeLines(changes.slice(from, from + 50)),
    );
  }
  await disk.remove(path);
  await disk.move(`${path}.new`, path);
  catalog.lines = changes.length;
}

const SPARE_LINES = 8;

/** A change counts once its line is whole on disk. */
export async function record(catalog: Catalog, change: Change) {
  const {app, folder, sources, fetched} = catalog;
  if (catalog.lines > 2 * (sources.size + fetched.size) + SPARE_LINES) {
    await shorten(catalog);
  }
  await app.platform.disk.append(`${folder}/catalog`, encodeLines([change]));
  apply(catalog, change);
}

export async function loadCatalog(app: AppContext, serial: string) {
  const {disk} = app.platform;
  const folder = folderOf(serial);
  const path = `${folder}/catalog`;
  if ((await disk.size(`${path}.new`)) !== null) {
    await ((await disk.size(path)) === null
      ? disk.move(`${path}.new`, path)
      : disk.remove(`${path}.new`));
  }
  const catalog: Catalog = {
    app,
    serial,
    folder,
    sources: new Map(),
    fetched: new Map(),
    lines: 0,
  };
  const {entries, damaged} = await readLines(app, path, changeSchema);
  if (damaged) {
    // A missing line may have undone any other, so all is read again from the sources.
    await setAside(app, serial, path);
  } else {
    entries.forEach(change => apply(catalog, change));
  }
  return catalog;
}
